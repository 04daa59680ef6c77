import { View } from 'react-native';
import { useColumn } from '#themes/useColumn';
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

/** Keeps content centred on a tablet, at a readable width unless its screen is `wide`. */
export const Column = ({ style, ...props }) => <Stack style={[useColumn(), style]} {...props} />;
