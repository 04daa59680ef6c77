import { Pressable, View } from 'react-native';

/** A button that dims while pressed. With no `onPress` it is a plain view. */
export const Touchable = ({ onPress, disabled, label, role = 'button', style, ...props }) =>
  onPress ? (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  ) : (
    <View style={style} testID={props.testID}>
      {props.children}
    </View>
  );
