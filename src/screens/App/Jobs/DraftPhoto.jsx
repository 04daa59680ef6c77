import { useTranslation } from 'react-i18next';
import { Pill } from '#components/atoms/Pill';
import { useLocalSource } from '#hooks/media/useMedia';
import { PictureTile } from './Tiles.jsx';

/** A photo that a form holds, and has yet to queue. */
export const DraftPhoto = ({ photo, onRemove }) => {
  const { t } = useTranslation('thread');
  return (
    <PictureTile
      source={useLocalSource(photo.media)}
      label={t('removePhoto.yes')}
      onPress={onRemove}
    >
      <Pill icon="close" label={t('remove')} />
    </PictureTile>
  );
};
