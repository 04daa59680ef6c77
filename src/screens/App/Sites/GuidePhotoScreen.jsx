import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { PictureViewer } from '#components/organisms/PictureViewer';
import { useMediaSource } from '#hooks/media/useMedia';
import { usePhotos } from '#hooks/thread/useThread';
import { RecordGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { useCaption } from './GuidePhoto.jsx';

const Viewer = ({ guide, firstId }) => {
  const { t } = useTranslation('thread');
  const { records, isLoading } = usePhotos(guide);
  const [id, setId] = useState(firstId);
  const index = records.findIndex((each) => each.id === id);
  const photo = records[index];
  const caption = useCaption(photo);
  const source = useMediaSource(photo?.storage_key, photo?.upload_state === 'uploaded');
  if (!photo) return <UnavailableScreen state={isLoading ? 'loading' : 'missing'} />;

  const footer = caption && (
    <ActionBar>
      <Text>{caption}</Text>
    </ActionBar>
  );
  return (
    <Screen
      title={t('photo')}
      subtitle={t('position', { index: index + 1, total: records.length })}
      footer={footer}
    >
      <PictureViewer
        key={id}
        source={source}
        label={caption ?? t('photo')}
        placeholder={t('pictureComing')}
        onSwipe={(by) => setId(records[index + by]?.id ?? id)}
      />
    </Screen>
  );
};

export const GuidePhotoScreen = ({ route: { params } }) => (
  <RecordGate collection="guides" id={params.id}>
    {(guide) => <Viewer guide={guide} firstId={params.photo} />}
  </RecordGate>
);
