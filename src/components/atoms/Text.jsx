import { Text as NativeText } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './Text.styles.js';

/** `color` names a colour token or a tone. */
export const Text = ({ variant = 'body', color = 'text', strong, centered, style, ...props }) => {
  const { s } = useStyles(styles);
  return (
    <NativeText
      style={[s[variant], s[color], strong && s.strong, centered && s.centered, style]}
      {...props}
    />
  );
};
