import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { collectionOf } from '#domain/records/paths';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { PhotoTile } from './PhotoTile.jsx';
import { TileGrid } from './Tiles.jsx';

// A page draws all that it holds, so the rest are left to a list of their own.
const MOST_TILES = 12;

/** A job's latest photos from one phase, or from all when it has no phases. */
export const Photos = ({ job, list, title, phase = null, canAdd }) => {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const { addPhotos } = useMediaIntake();
  const photos = list.records.filter((photo) => photo.phase === phase);
  const isEmpty = photos.length === 0 && !canAdd && !list.isLoading;
  const seeAll = {
    label: t('seeAll'),
    onPress: () =>
      navigation.navigate('AllPhotos', { jobs: collectionOf(job.path), jobId: job.id }),
  };
  const absence = list.more ? 'noneAmongLatest' : 'noPhotos';

  return (
    <Section title={title} action={(list.more || photos.length > MOST_TILES) && seeAll}>
      {list.isPartial && <Text color="quiet">{t('notOnPhone')}</Text>}
      {isEmpty && !list.isPartial && <Text color="quiet">{t(absence)}</Text>}
      {!isEmpty && (
        <TileGrid
          group={title}
          isLoading={list.isLoading}
          onAdd={canAdd && ((source) => addPhotos(job, phase, source))}
        >
          {photos.slice(-MOST_TILES).map((photo) => (
            <PhotoTile key={photo.id} job={job} photo={photo} />
          ))}
        </TileGrid>
      )}
    </Section>
  );
};
