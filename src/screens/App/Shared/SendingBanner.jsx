import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { SECOND } from '#domain/time/durations';
import { useHasLasted } from '#hooks/app/useHasLasted';
import { useSendingSummary } from '#hooks/sync/useOutbox';
import { useColumn } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './SendingBanner.styles.js';

const lookOf = ({ isOnline, isOutdated, troubled }) => {
  if (isOutdated || troubled > 0) return { tone: 'red', icon: 'warning' };
  return isOnline ? { tone: 'blue', icon: 'unsent' } : { tone: 'amber', icon: 'offline' };
};

const Banner = ({ summary }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { styles, theme } = useStyles(stylesFor);
  const column = useColumn();
  const { isOnline, isOutdated, waiting, troubled } = summary;
  const { tone, icon } = lookOf(summary);
  const { tint, text } = theme.tones[tone];
  const count =
    troubled > 0
      ? t('needAttention', { count: troubled })
      : waiting > 0 && t('waiting', { count: waiting });
  return (
    <Touchable onPress={() => navigation.navigate('Waiting')} style={{ backgroundColor: tint }}>
      <Row gap="md" style={[column, styles.banner]}>
        <Icon name={icon} color={text} />
        <Stack grow aria-live="polite">
          <Text strong variant="small" color={tone}>
            {[!isOnline && t('offline'), isOutdated && t('outdated.title'), count]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <Icon name="next" size={13} color={text} />
      </Row>
    </Touchable>
  );
};

export const SendingBanner = () => {
  const summary = useSendingSummary();
  const { isOnline, isOutdated, waiting, troubled } = summary;
  // On a good link a change is gone in a moment, and a banner would only make the screen jump.
  const isSlow = useHasLasted(waiting > 0, isOnline ? 4 * SECOND : 0);
  return (!isOnline || isSlow || isOutdated || troubled > 0) && <Banner summary={summary} />;
};
