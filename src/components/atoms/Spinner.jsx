import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStyles } from '#themes/useStyles';

export const Spinner = ({ color }) => {
  const { t } = useTranslation();
  const { colors } = useStyles().theme;
  return <ActivityIndicator aria-label={t('loading')} color={color ?? colors.primary} />;
};
