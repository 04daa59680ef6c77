import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';
import { stylesFor } from './IconButton.styles.js';
import { Touchable } from './Touchable.jsx';

const INK = {
  plain: 'quiet',
  header: 'onHeader',
  filled: 'onPrimary',
  outline: 'primary',
  tinted: 'primary',
  floating: 'onGold',
};

export const IconButton = ({ icon, label, kind = 'plain', badge, disabled, onPress }) => {
  const { styles, theme } = useStyles(stylesFor);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      <Icon name={icon} size={kind === 'floating' ? 22 : 19} color={theme.colors[INK[kind]]} />
      {badge > 0 && (
        <View style={styles.badge}>
          <Badge count={badge} />
        </View>
      )}
    </Touchable>
  );
};
