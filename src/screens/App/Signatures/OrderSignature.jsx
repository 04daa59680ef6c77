import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { isCounted } from '#domain/kinds/photos';
import { canSignOrder, orderFingerprints, signatureOnOrder } from '#domain/signatures/orders';
import { changesSince } from '#domain/signatures/signature';
import { useUser } from '#hooks/account/useAccount';
import { useWording } from '#hooks/scope/useScope';
import { SignatureCard } from './SignatureCard.jsx';

const Signed = ({ order, photoList, checklist }) => {
  const { t } = useTranslation();
  const textOf = useWording();
  const photos = photoList.records.filter(isCounted);
  // What the phone has yet to read would look as if it had been taken away.
  const isWhole = [photoList, checklist].every((list) => !list.isLoading && !list.isPartial);
  const job = { order, checklist, photos };
  const { ids, removed } = changesSince(
    isWhole ? signatureOnOrder(job) : null,
    orderFingerprints(job),
  );
  const isChanged = ({ id }) => ids.includes(id);
  const details = [
    ids.includes('details') && t('workOrders:details'),
    ...[...checklist.tasks, ...checklist.removed].filter(isChanged).map((line) => textOf(line)),
    photos.some(isChanged) && t('thread:photos'),
    order.visits.some(isChanged) && t('reports:times'),
  ];
  return (
    <SignatureCard
      signature={order.signature}
      changes={{ ids, removed: photoList.more ? 0 : removed }}
      details={details.filter(Boolean).join('\n')}
    />
  );
};

/** An order's signature, or the offer to take one. */
export const OrderSignature = ({ order, photos, checklist }) => {
  const { t } = useTranslation('signature');
  const navigation = useNavigation();
  const canSign = canSignOrder(useUser(), order);
  const open = () => navigation.navigate('SignatureForm', { id: order.id });

  if (!order.signature)
    return canSign && <Button kind="plain" icon="signature" label={t('add')} onPress={open} />;
  return (
    <Section title={t('title')} action={canSign && { label: t('again'), onPress: open }}>
      <Signed order={order} photoList={photos} checklist={checklist} />
    </Section>
  );
};
