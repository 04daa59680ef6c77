import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './Input.styles.js';

export const Input = ({ label, lines, error, button, onBlur, ...props }) => {
  const { s, theme } = useStyles(styles);
  const [isFocused, setFocused] = useState(false);

  const leave = () => {
    setFocused(false);
    onBlur?.();
  };

  return (
    <View style={[s.box, isFocused && s.focused, error && s.invalid]}>
      <TextInput
        aria-label={label}
        multiline={Boolean(lines)}
        placeholderTextColor={theme.colors.quiet}
        cursorColor={theme.colors.primary}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[
          s.input,
          lines && [s.lines, { minHeight: theme.touch + (lines - 1) * theme.type.body.lineHeight }],
        ]}
        {...props}
      />
      {button}
    </View>
  );
};
