import { Text } from '#components/atoms/Text';
import { PhotoTile } from '#screens/App/Jobs/PhotoTile';
import { TileGrid } from '#screens/App/Jobs/Tiles';

/** A line's note and photos, which open in the viewer of the record that shows them. */
export const Remarks = ({ shownBy, note, photos }) => (
  <>
    {note && (
      <Text selectable color="quiet">
        {note}
      </Text>
    )}
    {photos.length > 0 && (
      <TileGrid>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} job={shownBy} photo={photo} />
        ))}
      </TileGrid>
    )}
  </>
);
