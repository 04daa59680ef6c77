import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { ActionBar } from '#components/molecules/ActionBar';
import { canArrive } from '#domain/jobs/nextStep';
import { canWorkOrder } from '#domain/jobs/permissions';
import { openVisitOf } from '#domain/jobs/visits';
import { isCounted } from '#domain/kinds/photos';
import { useBusy } from '#hooks/app/useFeedback';
import { useServiceReport } from '#hooks/workOrders/useServiceReport';
import { BeginButton, CompleteButton, LeaveButton } from './OrderButtons.jsx';

const ReportButton = ({ order, photos, checklist }) => {
  const { t } = useTranslation('workOrders');
  const share = useServiceReport(order, photos, checklist);
  const [run, isBusy] = useBusy();
  return (
    <Button
      large
      grow
      icon="share"
      label={t('report.share')}
      busy={isBusy}
      onPress={() => run(share)}
    />
  );
};

const buttonsFor = (user, { order, photos, checklist }) => {
  const isHere = Boolean(openVisitOf(user.id, order));
  // A visit can outlast its job, such as one that was cancelled under way.
  if (!canWorkOrder(user, order)) {
    if (isHere) return <LeaveButton large grow order={order} />;
    return order.status === 'completed' && <ReportButton {...{ order, photos, checklist }} />;
  }
  if (order.status === 'scheduled') return <BeginButton grow order={order} />;

  const completion = {
    order,
    photos: photos.records.filter(isCounted),
    unticked: checklist.total - checklist.done,
  };
  return canArrive(user, order) ? (
    <Stack grow gap="xs">
      <CompleteButton kind="plain" {...completion} />
      <BeginButton order={order} />
    </Stack>
  ) : (
    <>
      {isHere && <LeaveButton large kind="outline" icon={null} order={order} />}
      <CompleteButton large grow icon={isHere ? null : 'done'} {...completion} />
    </>
  );
};

/** The bar with a user's next steps on an order, or nothing if they have none. */
export const orderActionsFor = (user, job) => {
  const buttons = buttonsFor(user, job);
  return buttons && <ActionBar>{buttons}</ActionBar>;
};
