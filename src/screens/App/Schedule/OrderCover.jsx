import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Callout } from '#components/molecules/Callout';
import { isManager } from '#domain/people/roles';
import { canDecline, hasDeclined } from '#domain/schedule/declining';
import { asJob, missingFrom } from '#domain/schedule/jobs';
import { withScheduleFields } from '#domain/schedule/ownChanges';
import { hasLeft } from '#domain/schedule/schedule';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { useFindCover } from './useFindCover.jsx';

/** Tells desk staff who is missing from an order, and who stands in for whom. */
export const CoverCallout = ({ order }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [user, nameOf, findCover] = [useUser(), useNames(), useFindCover()];
  const { schedule } = useSchedule();
  const job = asJob(withScheduleFields(order), schedule);
  const missing = missingFrom(job);
  const left = missing.filter((id) => hasLeft(schedule, id));
  const whyOf = (id) =>
    (left.includes(id) && 'left') || (hasDeclined({ id }, job) ? 'declined' : 'away');

  const lines = [
    ...missing.map((id) => t(`missing.${whyOf(id)}`, { name: nameOf(id) })),
    ...job.covers
      .filter(({ stand_in_id }) => stand_in_id)
      .map((each) =>
        t('standsIn', { standIn: nameOf(each.stand_in_id), name: nameOf(each.user_id) }),
      ),
  ];
  if (lines.length === 0) return null;

  const [person] = left;
  const actions = [
    missing.length > 0 && { label: t('findCover'), onPress: () => findCover(job) },
    person && {
      label: t('handOver'),
      onPress: () => navigation.navigate('AbsenceForm', { person, forGood: true }),
    },
  ];
  return (
    <Callout
      tone={job.needsCover ? 'amber' : 'blue'}
      icon="people"
      title={job.needsCover && t('state.needsCover')}
      body={lines.join('\n')}
      actions={isManager(user) ? actions : []}
    />
  );
};

/** For someone who has said that they cannot come, with the way back. */
export const DeclinedCallout = ({ order }) => {
  const { t } = useTranslation('schedule');
  const [user, attempt, orders] = [useUser(), useAttempt(), useOrderActions()];
  if (!canDecline(user, order) || !hasDeclined(user, order)) return null;
  const onPress = () => attempt(() => orders.decline(order, false));
  return (
    <Callout
      tone="amber"
      icon="away"
      title={t('declined.title')}
      body={t('declined.body')}
      actions={[{ label: t('declined.undo'), kind: 'outline', onPress }]}
    />
  );
};

export const DeclineButton = ({ order }) => {
  const { t } = useTranslation('schedule');
  const [user, confirm] = [useUser(), useConfirm()];
  const [attempt, orders] = [useAttempt(), useOrderActions()];
  if (!canDecline(user, order) || hasDeclined(user, order)) return null;

  const decline = async () => {
    if (!(await confirm('schedule:decline'))) return;
    await orders.decline(order, true);
    showToast(t('declined.title'));
  };
  return (
    <Button kind="plain" icon="away" label={t('cannotCome')} onPress={() => attempt(decline)} />
  );
};
