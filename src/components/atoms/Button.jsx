import { useStyles } from '#themes/useStyles';
import { styles } from './Button.styles.js';
import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const INK = {
  primary: 'onPrimary',
  gold: 'onGold',
  danger: 'onDanger',
  outline: 'primary',
  plain: 'primary',
  caution: 'danger',
};

export const Button = ({ label, icon, kind = 'primary', large, grow, busy, disabled, onPress }) => {
  const { s, theme } = useStyles(styles);
  const color = theme.colors[INK[kind]];
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      onPress={onPress}
      style={[s.button, s[kind], large && s.large, grow && s.grow, disabled && s.disabled]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={16} color={color} />}
      <Text strong centered variant={large ? 'heading' : 'body'} color={INK[kind]}>
        {label}
      </Text>
    </Touchable>
  );
};
