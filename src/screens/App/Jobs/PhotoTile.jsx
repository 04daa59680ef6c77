import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { collectionOf } from '#domain/records/paths';
import { useThumbnail, useUploadState } from '#hooks/media/useMedia';
import { PictureTile } from './Tiles.jsx';

const LOOKS = {
  uploaded: { state: 'completed', icon: 'check' },
  pending: { state: 'pending', icon: 'unsent' },
  failed: { state: 'failed', icon: 'retry' },
};

/** A photo and how its upload stands. Where phases are mixed, an uploaded one `showsPhase` instead. */
export const PhotoTile = ({ job, photo, showsPhase }) => {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const { state, progress, retry } = useUploadState(photo);
  const isByPhase = showsPhase && photo.phase && state === 'uploaded';
  const words = t(isByPhase ? `phase.${photo.phase}` : `upload.${state}`);
  const open = () =>
    navigation.navigate('Photo', { jobs: collectionOf(job.path), jobId: job.id, id: photo.id });

  return (
    <PictureTile
      {...useThumbnail(photo)}
      label={`${photo.caption ?? t('photo')}, ${words}`}
      onPress={state === 'failed' ? retry : open}
    >
      {state === 'sending' ? (
        <Progress fraction={progress} label={words} />
      ) : (
        <Pill label={words} {...(!isByPhase && LOOKS[state])} />
      )}
    </PictureTile>
  );
};
