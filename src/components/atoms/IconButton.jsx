import { View } from 'react-native';
import { useStyles } from '#themes/useStyles';
import { Badge } from './Badge.jsx';
import { Icon } from './Icon.jsx';
import { styles } from './IconButton.styles.js';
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
  const { s, theme } = useStyles(styles);
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[s.button, s[kind], disabled && s.disabled]}
    >
      <Icon name={icon} size={kind === 'floating' ? 22 : 19} color={theme.colors[INK[kind]]} />
      {badge > 0 && (
        <View style={s.badge}>
          <Badge count={badge} />
        </View>
      )}
    </Touchable>
  );
};
