import { View } from 'react-native';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { Icon } from './Icon.jsx';
import { stylesFor } from './Pill.styles.js';
import { Text } from './Text.jsx';

export const Pill = ({ label, state, icon, large }) => {
  const { styles, theme } = useStyles(stylesFor);
  const tone = toneOf(state);
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor: theme.tones[tone].tint }]}>
      {icon && <Icon name={icon} size={11} color={theme.tones[tone].text} />}
      <Text strong variant={large ? 'body' : 'caption'} color={tone}>
        {label}
      </Text>
    </View>
  );
};
