import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Layout.styles.js';

export const Stack = ({ gap, grow, padded, style, ...props }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <View style={[styles[gap], grow && styles.grow, padded && styles.padded, style]} {...props} />
  );
};

export const Row = ({ gap = 'sm', grow, padded, wrap, top, style, ...props }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <View
      style={[
        styles.row,
        styles[gap],
        grow && styles.grow,
        padded && styles.padded,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
      {...props}
    />
  );
};

/** Keeps content at a readable width, centred, on a tablet. */
export const Column = ({ style, ...props }) => {
  const { styles } = useStyles(stylesFor);
  return <Stack style={[styles.column, style]} {...props} />;
};
