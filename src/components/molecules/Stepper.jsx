import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Stepper.styles.js';

/**
 * A day or a period between two arrows, in a header or `onCard`. `previous` and `next` are the
 * arrows' props, and `onPick` chooses any other.
 */
export const Stepper = ({ name, value, previous, next, onPick, onCard }) => {
  const { styles, theme } = useStyles(stylesFor);
  const [kind, ink] = onCard ? ['plain', 'text'] : ['header', 'onHeader'];
  return (
    <Row gap="none" style={!onCard && styles.bar}>
      <IconButton kind={kind} icon="previous" {...previous} />
      <Touchable label={`${name}: ${value}`} onPress={onPick} style={styles.label}>
        <Text strong centered color={ink}>
          {value}
        </Text>
        {onPick && <Icon name="down" size={11} color={theme.colors[ink]} />}
      </Touchable>
      <IconButton kind={kind} icon="next" {...next} />
    </Row>
  );
};
