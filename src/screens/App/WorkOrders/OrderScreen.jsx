import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditOrder, canWorkOrder } from '#domain/jobs/permissions';
import { isCounted } from '#domain/kinds/photos';
import { useUser } from '#hooks/account/useAccount';
import { usePlace } from '#hooks/directory/useDirectory';
import { useAsScheduled } from '#hooks/schedule/useJobs';
import { usePhotos } from '#hooks/thread/useThread';
import { useChecklist } from '#hooks/workOrders/useChecklist';
import { Activity } from '#screens/App/Jobs/Activity';
import { Comments } from '#screens/App/Jobs/Comments';
import { ReportLinks } from '#screens/App/Reporting/OrderReports';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { OrderSignature } from '#screens/App/Signatures/OrderSignature';
import { useGuideButton } from '#screens/App/Sites/GuideLinks';
import { orderActionsFor } from './OrderActions.jsx';
import { OrderChecklist } from './OrderChecklist.jsx';
import { OrderDetails } from './OrderDetails.jsx';
import { NoPhotoLeft, OrderPhotos } from './OrderPhotos.jsx';
import { OrderTabs } from './OrderTabs.jsx';

const Order = ({ order, checklist }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const user = useUser();
  const photos = usePhotos(order);
  const canWork = canWorkOrder(user, order);
  const guide = useGuideButton(order);
  const edit = {
    icon: 'edit',
    label: t('edit'),
    onPress: () => navigation.navigate('OrderForm', { id: order.id }),
  };

  const signature = (
    <OrderSignature key="signature" order={order} photos={photos} checklist={checklist} />
  );

  // Besides Details, they end the tab that Start opens.
  const reporting = order.status === 'in_progress' && <ReportLinks key="reporting" order={order} />;

  const tabs = {
    Details: {
      icon: 'info',
      label: t('details'),
      content: [
        <NoPhotoLeft key="proof" order={order} photos={photos} />,
        <OrderDetails key="details" order={order} signature={signature} />,
      ],
    },
    Checklist: {
      icon: 'task',
      label: t('checklistTab'),
      isDone: checklist.total > 0 && checklist.done === checklist.total,
      content: [
        <OrderChecklist
          key="lines"
          order={order}
          isLoading={checklist.isLoading}
          isPartial={checklist.isPartial}
          canTick={canWork}
        />,
        reporting,
      ],
    },
    Photos: {
      icon: 'camera',
      label: t('thread:photos'),
      isDone: photos.records.some(isCounted),
      content: [
        <OrderPhotos key="photos" order={order} photos={photos} />,
        signature,
        order.checklist.length === 0 && reporting,
      ],
    },
    Activity: {
      icon: 'comment',
      label: t('thread:activity'),
      content: [<Comments key="comments" job={order} />, <Activity key="log" job={order} />],
    },
  };

  return (
    <Screen
      title={order.number ? t('numbered', { number: order.number }) : t('one')}
      subtitle={usePlace(order).name}
      hasBanner={false}
      actions={[guide, canEditOrder(user, order) && edit]}
      footer={orderActionsFor(user, { order, photos, checklist })}
    >
      <OrderTabs tabs={tabs} />
    </Screen>
  );
};

// A tick shows in the checklist at once, and the tabs and buttons round it follow.
const OrderWithTicks = ({ order }) => (
  <Order order={order} checklist={useDeferredValue(useChecklist(order))} />
);

const OrderAsScheduled = ({ stored }) => <OrderWithTicks order={useAsScheduled([stored])[0]} />;

export const OrderScreen = ({ route }) => (
  <RecordGate collection="workOrders" id={route.params.id}>
    {(order) => <OrderAsScheduled stored={order} />}
  </RecordGate>
);
