import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Button.styles.js';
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
  const { styles, theme } = useStyles(stylesFor);
  const color = theme.colors[INK[kind]];
  return (
    <Touchable
      label={label}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        styles[kind],
        large && styles.large,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? <Spinner color={color} /> : icon && <Icon name={icon} size={16} color={color} />}
      <Text strong centered variant={large ? 'heading' : 'body'} color={INK[kind]}>
        {label}
      </Text>
    </Touchable>
  );
};
