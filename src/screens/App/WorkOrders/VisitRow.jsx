import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { canCorrectTimeOf } from '#domain/jobs/permissions';
import { flagsOf } from '#domain/jobs/visitFlags';
import { hasTime, isOpen, lengthOf } from '#domain/jobs/visits';
import { useUser } from '#hooks/account/useAccount';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNow } from '#hooks/app/useNow';
import { useNames } from '#hooks/directory/useDirectory';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { describeTimes } from '#i18n/describeVisits';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './VisitRow.styles.js';

/** One visit: who, when, what is in doubt, and a supervisor's ways to settle that. */
export const VisitRow = ({ order, visit }) => {
  const { t } = useTranslation('visits');
  const { styles } = useStyles(stylesFor);
  const navigation = useNavigation();
  const [format, nameOf, attempt] = [useFormat(), useNames(), useAttempt()];
  const { acceptVisit } = useOrderActions();
  const canCorrect = canCorrectTimeOf(useUser(), visit.user_id);
  const flags = flagsOf(visit, useNow());
  const length = lengthOf(visit);
  // Their own taps may come in after it was said that they did not work.
  const review = visit.corrections
    .slice(-1)
    .find(({ type }) => type !== 'removed' || !hasTime(visit));

  const correct = () => navigation.navigate('VisitForm', { id: order.id, visit: visit.id });
  const context = hasTime(visit) ? undefined : 'missing';
  const ways = [
    { label: t('correct', { context }), onPress: correct },
    !isOpen(visit) && {
      label: t('accept', { context }),
      onPress: () => attempt(() => acceptVisit(order, visit)),
    },
  ];
  const pencil = (
    <IconButton
      icon="edit"
      label={t('correctFor', { name: nameOf(visit.user_id) })}
      onPress={correct}
    />
  );

  return (
    <Stack testID="visit">
      <PersonRow
        id={visit.user_id}
        detail={describeTimes(t, format, visit, order.started_at ?? order.scheduled_start)}
        aside={canCorrect && flags.length === 0 && pencil}
      >
        {length !== null && (
          <Text strong variant="small">
            {format.length(length)}
          </Text>
        )}
        {review && (
          <Text variant="caption" color="quiet">
            {[t(`reviewed.${review.type}`, { name: nameOf(review.by) }), review.reason]
              .filter(Boolean)
              .join(': ')}
          </Text>
        )}
      </PersonRow>
      {flags.length > 0 && (
        <Stack style={styles.flags}>
          <Callout
            tone="amber"
            icon="flag"
            body={flags.map((flag) => t(`flag.${flag}`)).join('\n')}
            actions={canCorrect ? ways : []}
          />
        </Stack>
      )}
    </Stack>
  );
};
