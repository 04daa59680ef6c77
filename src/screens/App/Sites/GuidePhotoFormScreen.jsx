import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { TextField } from '#components/molecules/TextField';
import { captionsSchema } from '#domain/guides/writing';
import { guidePathOf } from '#domain/kinds/guides';
import { collectionOf } from '#domain/records/paths';
import { useKnown } from '#hooks/data/useRecord';
import { useGuideActions } from '#hooks/sites/useGuide';
import { usePhotoActions } from '#hooks/thread/useThread';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate, RecordGate } from '#screens/App/Shared/RecordGate';
import { GuidePicture } from './GuidePhoto.jsx';

const CaptionsForm = ({ site, photo }) => {
  const { t } = useTranslation('sites');
  const { editCaptions } = useGuideActions();
  const { remove } = usePhotoActions();
  const latest = useKnown(collectionOf(photo.path), photo.id) ?? photo;
  return (
    <FormScreen
      title={t('editPhoto')}
      subtitle={site.name}
      schema={captionsSchema}
      values={photo}
      onSave={(values) => editCaptions(site, photo, values)}
      removal={{
        label: t('removePhoto.yes'),
        question: 'sites:removePhoto',
        run: () => remove(site, latest),
      }}
    >
      <Card>
        <GuidePicture photo={latest} />
      </Card>
      <TextField optional name="caption" label={t('caption.en')} lines={2} />
      <TextField optional name="caption_es" label={t('caption.es')} lines={2} />
    </FormScreen>
  );
};

export const GuidePhotoFormScreen = ({ route: { params } }) => (
  <RecordGate collection="sites" id={params.id}>
    {(site) => (
      <FormGate collection={`${guidePathOf(site.id)}/photos`} id={params.photo}>
        {(photo) => <CaptionsForm site={site} photo={photo} />}
      </FormGate>
    )}
  </RecordGate>
);
