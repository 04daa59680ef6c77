import { View } from 'react-native';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Chip.styles.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** One of a set of choices or, with an `icon` after its label, a button. `dot` is a state to show the colour of. */
export const Chip = ({ label, selected, icon, dot, narrow, role = 'radio', onPress }) => {
  const { styles, theme } = useStyles(stylesFor);
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      onPress={onPress}
      style={styles.target}
      {...(!icon && { role, 'aria-checked': selected })}
    >
      <View style={[styles.chip, narrow && styles.narrow, selected && styles.selected]}>
        {dot && (
          <View
            style={[
              styles.dot,
              { backgroundColor: selected ? theme.colors[ink] : theme.tones[toneOf(dot)].solid },
            ]}
          />
        )}
        <Text strong variant="small" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={11} color={theme.colors[ink]} />}
      </View>
    </Touchable>
  );
};
