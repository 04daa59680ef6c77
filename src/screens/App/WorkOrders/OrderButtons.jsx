import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { canArrive, doubtAboutStart, hasJustBegun } from '#domain/jobs/nextStep';
import { isOpen } from '#domain/jobs/visits';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useOneAtATime } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useAsTimePasses } from '#hooks/app/useNow';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';

const useOpenTab = ({ id }) => {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Order', { id, screen });
};

/** Starts a job, joins it or goes back to it, and opens the tab where the work is. */
export const BeginButton = ({ order, kind, grow }) => {
  const { t } = useTranslation('workOrders');
  const [user, format, confirm] = [useUser(), useFormat(), useConfirm()];
  const actions = useOrderActions();
  const openTab = useOpenTab(order);
  const run = useOneAtATime();
  const step = order.status === 'scheduled' ? 'start' : canArrive(user, order) && 'arrive';
  const doubt = useAsTimePasses((now) => step === 'start' && doubtAboutStart(user, order, now));

  const begin = async () => {
    const start = format.moment(order.scheduled_start);
    if (doubt && !(await confirm(`workOrders:startQuestion.${doubt}`, { start }))) return;
    if (step) await actions[step](order);
    openTab(order.checklist.length > 0 ? 'Checklist' : 'Photos');
  };
  return (
    <Button
      large={!doubt}
      grow={grow}
      kind={doubt ? 'outline' : kind}
      icon={step === 'arrive' ? 'site' : 'start'}
      label={t(step || 'continue')}
      onPress={() => run(begin)}
    />
  );
};

export const CompleteButton = ({ order, photos, unticked, ...button }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const { complete } = useOrderActions();
  const openTab = useOpenTab(order);
  const confirm = useConfirm();
  const run = useOneAtATime();
  const isHasty = useAsTimePasses((now) => hasJustBegun(order, now));
  const hasCompany = order.visits.some((visit) => isOpen(visit) && visit.user_id !== user.id);

  const isSure = () => {
    const warnings = [
      unticked > 0 && isHasty && t('hasty.title'),
      hasCompany && t('endsOthersTime'),
    ];
    const warning = warnings.filter(Boolean).join('\n') || undefined;
    if (unticked > 0) return confirm('workOrders:unticked', { count: unticked, warning });
    return !isHasty || confirm('workOrders:hasty', { warning });
  };
  const completeIfSure = async () => {
    if (photos.length === 0) {
      if (await confirm('workOrders:needsPhoto')) openTab('Photos');
    } else if (await isSure()) {
      await complete(order, photos);
      showToast(t('completedToast'));
    }
  };
  return <Button label={t('complete')} onPress={() => run(completeIfSure)} {...button} />;
};

export const LeaveButton = ({ order, ...button }) => {
  const { t } = useTranslation('visits');
  const { leave } = useOrderActions();
  const run = useOneAtATime();
  const go = async () => {
    await leave(order);
    showToast(t('leftToast'));
  };
  return <Button icon="signOut" label={t('leave')} onPress={() => run(go)} {...button} />;
};
