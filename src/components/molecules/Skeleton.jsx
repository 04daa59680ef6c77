import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '#components/atoms/Card';
import { Stack } from '#components/atoms/Layout';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Skeleton.styles.js';

export const Skeleton = ({ cards = 4 }) => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  return (
    <Stack accessible gap="md" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index} padded>
          {['30%', '85%', '55%'].map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
};
