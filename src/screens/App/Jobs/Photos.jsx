import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Pill } from '#components/atoms/Pill';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { collectionOf } from '#domain/records/paths';
import { useMediaSource, useUploadState } from '#hooks/media/useMedia';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { PictureTile, TileGrid } from './Tiles.jsx';

const LOOKS = {
  uploaded: { state: 'completed', icon: 'check' },
  pending: { state: 'pending', icon: 'unsent' },
  failed: { state: 'failed', icon: 'retry' },
};

export const PhotoTile = ({ job, photo }) => {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const { state, progress, retry } = useUploadState(photo);
  const source = useMediaSource(photo.storage_key, state === 'uploaded');
  const words = t(`upload.${state}`);
  const open = () =>
    navigation.navigate('Photo', { jobs: collectionOf(job.path), jobId: job.id, id: photo.id });

  return (
    <PictureTile
      source={source}
      label={`${photo.caption ?? t('photo')}, ${words}`}
      onPress={state === 'failed' ? retry : open}
    >
      {state === 'sending' ? (
        <Progress fraction={progress} label={words} />
      ) : (
        <Pill label={words} {...LOOKS[state]} />
      )}
    </PictureTile>
  );
};

/** A job's photos from one phase, or all of them when it has no phases. */
export const Photos = ({ job, list, title, phase = null, canAdd }) => {
  const { t } = useTranslation('thread');
  const { addPhotos } = useMediaIntake();
  const photos = list.records.filter((photo) => photo.phase === phase);
  const isEmpty = photos.length === 0 && !canAdd;
  return (
    <Section title={title}>
      {list.isPartial && <Text color="quiet">{t('notOnPhone')}</Text>}
      {list.more && (
        <Button
          kind="plain"
          label={t('earlierPhotos')}
          busy={list.isLoading}
          onPress={list.loadMore}
        />
      )}
      {isEmpty && !list.isPartial && !list.more && (
        <Text color="quiet">{t(list.isLoading ? 'loading' : 'noPhotos')}</Text>
      )}
      {!isEmpty && (
        <TileGrid group={title} onAdd={canAdd && ((source) => addPhotos(job, phase, source))}>
          {photos.map((photo) => (
            <PhotoTile key={photo.id} job={job} photo={photo} />
          ))}
        </TileGrid>
      )}
    </Section>
  );
};
