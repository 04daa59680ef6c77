import { useTranslation } from 'react-i18next';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { useAttachments } from '#hooks/media/useAttachments';
import { DraftPhoto } from '#screens/App/Jobs/DraftPhoto';
import { TileGrid } from '#screens/App/Jobs/Tiles';

export const PhotosField = () => {
  const { t } = useTranslation('thread');
  const { files, add, remove } = useAttachments('photos');
  return (
    <FieldFrame optional label={t('photos')}>
      <TileGrid group={t('photos')} onAdd={add}>
        {files.map((photo) => (
          <DraftPhoto key={photo.media} photo={photo} onRemove={() => remove(photo)} />
        ))}
      </TileGrid>
    </FieldFrame>
  );
};
