import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './SearchField.styles.js';

export const SearchField = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const { styles, theme } = useStyles(stylesFor);
  return (
    <Row style={styles.field}>
      <Icon name="search" size={15} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.quiet}
        value={value}
        onChangeText={onChange}
        maxLength={120}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
};
