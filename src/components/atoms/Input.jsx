import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Input.styles.js';

export const Input = ({ label, lines, error, button, onBlur, ...props }) => {
  const { styles, theme } = useStyles(stylesFor);
  const [isFocused, setFocused] = useState(false);

  const leave = () => {
    setFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
      <TextInput
        aria-label={label}
        multiline={Boolean(lines)}
        placeholderTextColor={theme.colors.quiet}
        cursorColor={theme.colors.primary}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[
          styles.input,
          lines && [
            styles.lines,
            { minHeight: theme.touch + (lines - 1) * theme.type.body.lineHeight },
          ],
        ]}
        {...props}
      />
      {button}
    </View>
  );
};
