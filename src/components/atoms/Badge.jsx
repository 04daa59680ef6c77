import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Badge.styles.js';
import { Text } from './Text.jsx';

const badgeTextOf = (count) => (count > 99 ? '99+' : String(count));

export const Badge = ({ count }) => {
  const { styles } = useStyles(stylesFor);
  return (
    <View style={styles.badge}>
      <Text strong centered variant="caption" color="onGold" maxFontSizeMultiplier={1.2}>
        {badgeTextOf(count)}
      </Text>
    </View>
  );
};
