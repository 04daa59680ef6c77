import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { isPicture } from '#domain/files/media';
import { useLocalSource } from '#hooks/media/useMedia';
import { describeLostPart, typedTextOf } from '#i18n/describeChanges';
import { PictureTile, TileGrid } from '#screens/App/Jobs/Tiles';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './LostPart.styles.js';

export const keepsFile = ({ media, loss }) => Boolean(media) && loss.reason !== 'fileLost';

/** One thing that was not saved, with the text or the file that was kept of it. */
export const LostPart = ({ part, onShare }) => {
  const { t } = useTranslation('sync');
  const { styles } = useStyles(stylesFor);
  const source = useLocalSource(keepsFile(part) && isPicture(part.values) && part.media);
  const typed = typedTextOf(part);
  return (
    <Stack gap="xs" style={styles.input}>
      <Text strong variant="small">
        {describeLostPart(t, part)}
      </Text>
      {typed !== '' && (
        <Text selectable variant="small">
          {typed}
        </Text>
      )}
      {source && (
        <TileGrid>
          <PictureTile source={source} label={t('thread:photo')} />
        </TileGrid>
      )}
      {keepsFile(part) && (
        <Button kind="plain" icon="share" label={t('saveCopy')} onPress={onShare} />
      )}
    </Stack>
  );
};
