import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Input.styles.js';
import { Text } from './Text.jsx';

export const Input = ({ label, lines, error, prefix, button, onBlur, ...props }) => {
  const { styles, theme } = useStyles(stylesFor);
  const [isFocused, setFocused] = useState(false);

  const leave = () => {
    setFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
      {prefix && (
        <Text color="quiet" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        multiline={Boolean(lines)}
        placeholderTextColor={theme.colors.quiet}
        cursorColor={theme.colors.primary}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={[
          styles.input,
          prefix && styles.afterPrefix,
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
