import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Callout } from '#components/molecules/Callout';
import { isCounted } from '#domain/kinds/photos';
import { BLANK_SIGNATURE, signatureSchema } from '#domain/signatures/signature';
import { useKnown } from '#hooks/data/useRecord';
import { usePlace } from '#hooks/directory/useDirectory';
import { usePhotos } from '#hooks/thread/useThread';
import { useChecklist } from '#hooks/workOrders/useChecklist';
import { useSigning } from '#hooks/workOrders/useSigning';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { SignatureFields } from './SignatureFields.jsx';

const schema = object({ signature: signatureSchema });

const SignatureForm = ({ firstSeen }) => {
  const { t } = useTranslation('signature');
  const order = useKnown('workOrders', firstSeen.id) ?? firstSeen;
  const [photos, checklist] = [usePhotos(order), useChecklist(order)];
  const sign = useSigning(order, photos, checklist);
  const work = [
    checklist.total > 0 &&
      t('workOrders:progress', { done: checklist.done, total: checklist.total }),
    t('photos', { count: photos.records.filter(isCounted).length }),
  ];
  return (
    <FormScreen
      title={t('title')}
      subtitle={usePlace(order).name}
      schema={schema}
      values={{ signature: BLANK_SIGNATURE }}
      saveLabel={t('save')}
      onSave={({ signature }) => sign(signature)}
    >
      <Callout
        icon="order"
        title={order.title}
        body={`${work.filter(Boolean).join(' · ')}\n${t('meaning')}`}
      />
      <SignatureFields />
    </FormScreen>
  );
};

export const SignatureFormScreen = ({ route }) => (
  <FormGate collection="workOrders" id={route.params.id}>
    {(order) => <SignatureForm firstSeen={order} />}
  </FormGate>
);
