import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Selector.styles.js';

/** Looks like a text input, and opens a picker. */
export const Selector = ({ label, icon, value, placeholder, invalid, grow, onPress, onClear }) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  const shown = value || placeholder;
  return (
    <Row gap="none" style={[styles.box, invalid && styles.invalid, grow && styles.grow]}>
      <Touchable label={`${label}: ${shown}`} onPress={onPress} style={styles.button}>
        <Icon name={icon} size={15} />
        <Text color={value ? 'text' : 'quiet'}>{shown}</Text>
      </Touchable>
      {Boolean(value) && onClear && (
        <IconButton icon="close" label={t('clear', { label })} onPress={onClear} />
      )}
    </Row>
  );
};
