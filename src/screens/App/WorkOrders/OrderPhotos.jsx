import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { canWorkOrder, isWorker } from '#domain/jobs/permissions';
import { PHOTO_PHASES, isCounted } from '#domain/kinds/photos';
import { useUser } from '#hooks/account/useAccount';
import { Photos } from '#screens/App/Jobs/Photos';

const hasNoPhotoLeft = (order, { records, isLoading, isPartial, hasFailed, more }) =>
  order.status === 'completed' &&
  !(isLoading || isPartial || hasFailed || more) &&
  !records.some(isCounted);

/** Shows on a completed order whose photos were all withdrawn, refused or removed. */
export const NoPhotoLeft = ({ order, photos }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const user = useUser();
  if (!hasNoPhotoLeft(order, photos)) return null;
  const add = { label: t('needsPhoto.yes'), onPress: () => navigation.navigate('Photos') };
  return (
    <Callout
      tone="amber"
      icon="camera"
      title={t('noPhotoLeft.title')}
      body={t('noPhotoLeft.body')}
      actions={[isWorker(user, order) && add]}
    />
  );
};

export const OrderPhotos = ({ order, photos }) => {
  const { t } = useTranslation('thread');
  const user = useUser();
  const canAdd = hasNoPhotoLeft(order, photos) ? isWorker(user, order) : canWorkOrder(user, order);
  return PHOTO_PHASES.map((phase) => (
    <Photos
      key={phase}
      job={order}
      list={photos}
      phase={phase}
      title={t(`phase.${phase}`)}
      canAdd={canAdd}
    />
  ));
};
