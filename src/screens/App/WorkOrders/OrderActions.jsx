import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ActionBar } from '#components/molecules/ActionBar';
import { checklistProgressOf } from '#domain/jobs/checklist';
import { useConfirm } from '#hooks/app/useConfirm';
import { showToast, useBusy } from '#hooks/app/useFeedback';
import { useServiceReport } from '#hooks/workOrders/useServiceReport';
import { useOrderActions } from '#hooks/workOrders/useWorkOrders';

const useOpenTab = ({ id }) => {
  const navigation = useNavigation();
  return (screen) => navigation.navigate('Order', { id, screen });
};

/** Starts a job, unless it is under way already, and opens the tab where the work is. */
export const StartButton = ({ order, ...button }) => {
  const { t } = useTranslation('workOrders');
  const { start } = useOrderActions();
  const openTab = useOpenTab(order);
  const [run] = useBusy();
  const isStarted = order.status !== 'scheduled';

  const begin = async () => {
    if (!isStarted) await start(order);
    openTab(order.checklist ? 'Checklist' : 'Photos');
  };
  return (
    <Button
      large
      icon="start"
      label={t(isStarted ? 'continue' : 'start')}
      onPress={() => run(begin)}
      {...button}
    />
  );
};

const CompleteButton = ({ order, photos }) => {
  const { t } = useTranslation('workOrders');
  const { complete } = useOrderActions();
  const openTab = useOpenTab(order);
  const confirm = useConfirm();
  const [run] = useBusy();
  const { done, total } = checklistProgressOf(order);

  const finish = async () => {
    if (photos.length === 0) {
      if (await confirm('workOrders:needsPhoto')) openTab('Photos');
    } else if (done === total || (await confirm('workOrders:unticked', { count: total - done }))) {
      await complete(order, photos);
      showToast(t('completedToast'));
    }
  };
  return <Button large grow icon="done" label={t('complete')} onPress={() => run(finish)} />;
};

export const ReportAction = ({ order, photos }) => {
  const { t } = useTranslation('workOrders');
  const share = useServiceReport(order, photos);
  const [run, isBusy] = useBusy();
  return (
    <ActionBar>
      <Button
        large
        grow
        icon="share"
        label={t('report.share')}
        busy={isBusy || photos.isLoading}
        onPress={() => run(share)}
      />
    </ActionBar>
  );
};

export const OrderActions = ({ order, photos }) => (
  <ActionBar>
    {order.status === 'scheduled' ? (
      <StartButton grow order={order} />
    ) : (
      <CompleteButton order={order} photos={photos} />
    )}
  </ActionBar>
);
