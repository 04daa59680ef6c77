import { Text as NativeText } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Text.styles.js';

/** `color` names a colour token or a tone. */
export const Text = ({ variant = 'body', color = 'text', strong, centered, style, ...props }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <NativeText
      style={[
        styles[variant],
        styles[color],
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};
