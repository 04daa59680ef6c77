import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '#components/atoms/Card';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Touchable } from '#components/atoms/Touchable';
import { ListRow } from '#components/molecules/ListRow';
import { useMediaSource, useUploadState } from '#hooks/media/useMedia';
import { useWordings } from '#hooks/sites/useGuide';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './GuidePhoto.styles.js';

export const useCaption = (photo) => useWordings(photo, 'caption')[0]?.text;

/** The whole photo, since a crop could cut off the very keypad that it is of. */
export const GuidePicture = ({ photo, onPress }) => {
  const { t } = useTranslation('thread');
  const { styles } = useStyles(stylesFor);
  const source = useMediaSource(photo.storage_key, photo.upload_state === 'uploaded');
  const label = useCaption(photo) ?? t('photo');
  return (
    <Touchable label={onPress && label} onPress={onPress} style={styles.picture}>
      <Icon name="photo" size={32} />
      {source && (
        <Image
          source={source}
          contentFit="contain"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

export const GuidePhoto = ({ photo, onOpen, onEdit }) => {
  const { t } = useTranslation('sites');
  const { state } = useUploadState(photo);
  const title = useCaption(photo) ?? (onEdit && t('noCaption'));
  const detail = state !== 'uploaded' && t(`thread:upload.${state}`);
  return (
    <Card>
      <GuidePicture photo={photo} onPress={onOpen} />
      {(title || detail) && (
        <ListRow
          title={title}
          detail={detail}
          aside={onEdit && <IconButton icon="edit" label={t('editPhoto')} onPress={onEdit} />}
        />
      )}
    </Card>
  );
};
