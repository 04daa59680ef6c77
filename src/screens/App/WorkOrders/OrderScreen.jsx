import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { checklistProgressOf } from '#domain/jobs/checklist';
import { PHOTO_PHASES } from '#domain/kinds/photos';
import { canEditOrder, canWorkOrder } from '#domain/kinds/workOrders';
import { useUser } from '#hooks/account/useAccount';
import { usePlace } from '#hooks/directory/useDirectory';
import { usePhotos } from '#hooks/thread/useThread';
import { Activity } from '#screens/App/Jobs/Activity';
import { Comments } from '#screens/App/Jobs/Comments';
import { Photos } from '#screens/App/Jobs/Photos';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { OrderActions, ReportAction } from './OrderActions.jsx';
import { OrderChecklist } from './OrderChecklist.jsx';
import { OrderDetails } from './OrderDetails.jsx';
import { OrderTabs } from './OrderTabs.jsx';

const Order = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const user = useUser();
  const photos = usePhotos(order);
  const canWork = canWorkOrder(user, order);
  const { done, total } = checklistProgressOf(order);
  const edit = {
    icon: 'edit',
    label: t('edit'),
    onPress: () => navigation.navigate('OrderForm', { id: order.id }),
  };

  const tabs = {
    Details: { icon: 'info', label: t('details'), content: <OrderDetails order={order} /> },
    Checklist: {
      icon: 'task',
      label: t('checklistTab'),
      isDone: total > 0 && done === total,
      content: <OrderChecklist order={order} canTick={canWork} />,
    },
    Photos: {
      icon: 'camera',
      label: t('thread:photos'),
      isDone: photos.records.length > 0,
      content: PHOTO_PHASES.map((phase) => (
        <Photos
          key={phase}
          job={order}
          list={photos}
          phase={phase}
          title={t(`thread:phase.${phase}`)}
          canAdd={canWork}
        />
      )),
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
      actions={[canEditOrder(user, order) && edit]}
      footer={
        order.status === 'completed' ? (
          <ReportAction order={order} photos={photos} />
        ) : (
          canWork && <OrderActions order={order} photos={photos.records} />
        )
      }
    >
      <OrderTabs tabs={tabs} />
    </Screen>
  );
};

export const OrderScreen = ({ route }) => (
  <RecordGate collection="workOrders" id={route.params.id}>
    {(order) => <Order order={order} />}
  </RecordGate>
);
