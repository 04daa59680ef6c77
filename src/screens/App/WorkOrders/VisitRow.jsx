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

/** Who last checked a visit, and why. */
export const VisitReview = ({ visit }) => {
  const { t } = useTranslation('visits');
  const nameOf = useNames();
  const review = visit.corrections.at(-1);
  // Their own taps may come in after it was said that they did not work.
  if (!review || (review.type === 'removed' && hasTime(visit))) return null;
  return (
    <Text variant="caption" color="quiet">
      {[t(`reviewed.${review.type}`, { name: nameOf(review.by) }), review.reason]
        .filter(Boolean)
        .join(': ')}
    </Text>
  );
};

/** What is in doubt about a visit, and a supervisor's ways to settle that once its order is there. */
export const VisitFlags = ({ order, visit, flags }) => {
  const { t } = useTranslation('visits');
  const { styles } = useStyles(stylesFor);
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { acceptVisit } = useOrderActions();
  const canCorrect = canCorrectTimeOf(useUser(), visit.user_id);
  if (flags.length === 0) return null;

  const context = hasTime(visit) ? undefined : 'missing';
  const ways = [
    {
      label: t('correct', { context }),
      onPress: () => navigation.navigate('VisitForm', { id: visit.order_id, visit: visit.id }),
    },
    !isOpen(visit) && {
      label: t('accept', { context }),
      disabled: !order,
      onPress: () => attempt(() => acceptVisit(order, visit)),
    },
  ];
  return (
    <Stack style={styles.flags}>
      <Callout
        tone="amber"
        icon="flag"
        body={flags.map((flag) => t(`flag.${flag}`)).join('\n')}
        actions={canCorrect ? ways : []}
      />
    </Stack>
  );
};

/** One visit on its order: who and when. */
export const VisitRow = ({ order, visit }) => {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const [format, nameOf] = [useFormat(), useNames()];
  const canCorrect = canCorrectTimeOf(useUser(), visit.user_id);
  const flags = flagsOf(visit, useNow());
  const length = lengthOf(visit);
  const pencil = (
    <IconButton
      icon="edit"
      label={t('correctFor', { name: nameOf(visit.user_id) })}
      onPress={() => navigation.navigate('VisitForm', { id: order.id, visit: visit.id })}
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
        <VisitReview visit={visit} />
      </PersonRow>
      <VisitFlags order={order} visit={visit} flags={flags} />
    </Stack>
  );
};
