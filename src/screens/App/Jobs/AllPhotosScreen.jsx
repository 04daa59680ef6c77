import { useTranslation } from 'react-i18next';
import { RecordList } from '#components/organisms/RecordList';
import { chunksOf } from '#domain/shared/values';
import { useTitle } from '#hooks/reporting/useReporting';
import { usePhotos } from '#hooks/thread/useThread';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { PhotoTile } from './PhotoTile.jsx';
import { TileGrid, useTilesInRow } from './Tiles.jsx';

const PhotoRow = ({ record: { job, photos } }) => (
  <TileGrid>
    {photos.map((photo) => (
      <PhotoTile showsPhase key={photo.id} job={job} photo={photo} />
    ))}
  </TileGrid>
);

const AllPhotos = ({ job }) => {
  const { t } = useTranslation('thread');
  const list = usePhotos(job);
  const records = chunksOf(useTilesInRow(), [...list.records].reverse()).map((photos, index) => ({
    id: String(index),
    job,
    photos,
  }));
  return (
    <Screen title={t('photos')} subtitle={useTitle(job)}>
      <RecordList
        list={{ ...list, records }}
        Item={PhotoRow}
        empty={{ icon: 'photo', title: t('noPhotos') }}
      />
    </Screen>
  );
};

/** Every photo of a job, from the latest, fetched as it is scrolled to. */
export const AllPhotosScreen = ({ route: { params } }) => (
  <RecordGate collection={params.jobs} id={params.jobId}>
    {(job) => <AllPhotos job={job} />}
  </RecordGate>
);
