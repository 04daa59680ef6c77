import { Text, View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './Pill.styles.js';

export const Pill = ({ label, tone = 'grey' }) => {
  const { s, theme } = useStyles(styles);
  const { tint, text } = theme.tones[tone];
  return (
    <View style={[s.pill, { backgroundColor: tint }]}>
      <Text style={[s.label, { color: text }]}>{label}</Text>
    </View>
  );
};
