import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { styles } from './Badge.styles.js';
import { Text } from './Text.jsx';

const badgeTextOf = (count) => (count > 99 ? '99+' : String(count));

export const Badge = ({ count }) => {
  const { s } = useStyles(styles);
  return (
    <View style={s.badge}>
      <Text strong centered variant="caption" color="onGold">
        {badgeTextOf(count)}
      </Text>
    </View>
  );
};
