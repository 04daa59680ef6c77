import { Text as NativeText } from 'react-native';
import { useStyles } from '#themes/useStyles';

/** `color` names a colour token or a tone. */
export const Text = ({ variant = 'body', color = 'text', strong, centered, style, ...props }) => {
  const { type, colors, tones } = useStyles().theme;
  return (
    <NativeText
      style={[
        type[variant],
        { color: colors[color] ?? tones[color].text, flexShrink: 1 },
        strong && { fontWeight: '600' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
};
