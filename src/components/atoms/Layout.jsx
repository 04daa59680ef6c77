import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './Layout.styles.js';

export const Stack = ({ gap, grow, padded, style, ...props }) => {
  const { s } = useStyles(styles);
  return <View style={[s[gap], grow && s.grow, padded && s.padded, style]} {...props} />;
};

export const Row = ({ gap = 'sm', grow, padded, wrap, top, style, ...props }) => {
  const { s } = useStyles(styles);
  return (
    <View
      style={[
        s.row,
        s[gap],
        grow && s.grow,
        padded && s.padded,
        wrap && s.wrap,
        top && s.top,
        style,
      ]}
      {...props}
    />
  );
};

/** Keeps content at a readable width, centred, on a tablet. */
export const Column = ({ style, ...props }) => {
  const { s } = useStyles(styles);
  return <Stack style={[s.column, style]} {...props} />;
};
