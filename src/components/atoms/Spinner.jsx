import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

export const Spinner = ({ color, size = 18 }) => {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={color} size={size} />;
};
