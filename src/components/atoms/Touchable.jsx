import { useId } from 'react';
import { Pressable, View } from 'react-native';
import { acceptTap } from './doubleTap.js';

/**
 * A button that dims while pressed. With no `onPress` it is a plain view. It ignores the second half
 * of a double tap, unless it took the first under the same `label`, as a "Next day" button does.
 */
export const Touchable = ({ onPress, disabled, label, role = 'button', style, ...props }) => {
  const id = useId();
  const meaning = role === 'button' && label ? `${id} ${label}` : null;
  return onPress ? (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => acceptTap(event, meaning) && onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  ) : (
    <View style={style} testID={props.testID}>
      {props.children}
    </View>
  );
};
