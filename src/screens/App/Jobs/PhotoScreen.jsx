import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { PictureViewer } from '#components/organisms/PictureViewer';
import { borrowedPhotosOf } from '#domain/files/borrowedPhotos';
import { canCaptionPhoto, canRemovePhoto, captionSchema, takenAt } from '#domain/kinds/photos';
import { useUser } from '#hooks/account/useAccount';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useMediaSource, useThumbnail, useUploadState } from '#hooks/media/useMedia';
import { usePhotoActions, usePhotos } from '#hooks/thread/useThread';
import { RecordGate, UnavailableScreen } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ClockNote } from './ClockNote.jsx';

const Picture = ({ photo, onSwipe }) => {
  const { t } = useTranslation('thread');
  const { state } = useUploadState(photo);
  const source = useMediaSource(photo.storage_key, state === 'uploaded');
  // With no signal, the thumbnail may be all that has been seen on this phone.
  const thumbnail = useThumbnail(photo).source;
  const placeholder = t(state === 'uploaded' ? 'pictureComing' : `upload.${state}`);
  return (
    <PictureViewer
      source={source ?? thumbnail}
      label={photo.caption ?? t('photo')}
      placeholder={placeholder}
      onSwipe={onSwipe}
    />
  );
};

const Gallery = ({ job, firstId, onRemoved }) => {
  const { t } = useTranslation('thread');
  const user = useUser();
  const format = useFormat();
  const nameOf = useNames();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const actions = usePhotoActions();
  const { records: own, isLoading, more, loadMore } = usePhotos(job);
  const borrowed = borrowedPhotosOf(job);
  const isBorrowed = borrowed.some((each) => each.id === firstId);
  const records = isBorrowed ? borrowed : own;
  const [id, setId] = useState(firstId);
  const index = records.findIndex((each) => each.id === id);
  const photo = records[index];
  const hasEarlier = more && !isBorrowed;
  const needsEarlier = hasEarlier && index === 0;
  useEffect(() => void (needsEarlier && loadMore()), [needsEarlier, loadMore]);
  const editCaption = usePrompt(photo && `caption ${id}`, {
    title: t('editCaption'),
    label: t('caption'),
    yes: t('save'),
    schema: captionSchema,
    initial: photo?.caption ?? '',
    onSubmit: (values) => actions.caption(job, photo, values),
  });
  if (!photo) return <UnavailableScreen state={isLoading ? 'loading' : 'missing'} />;

  const step = (by) => setId(records[index + by]?.id ?? id);
  const remove = async () => {
    if (!(await confirm('thread:removePhoto', { danger: true }))) return;
    await actions.remove(job, photo);
    onRemoved();
  };

  const footer = (
    <ActionBar>
      <IconButton
        icon="previous"
        label={t('previousPhoto')}
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <Stack grow>
        {photo.caption && <Text centered>{photo.caption}</Text>}
        <Text
          centered
          variant="small"
          color="quiet"
        >{`${nameOf(photo.uploaded_by)} · ${format.moment(takenAt(photo))}`}</Text>
        <ClockNote centered record={photo} />
      </Stack>
      <IconButton
        icon="next"
        label={t('nextPhoto')}
        disabled={index === records.length - 1}
        onPress={() => step(1)}
      />
    </ActionBar>
  );
  return (
    <Screen
      title={t(photo.phase ? `phase.${photo.phase}` : 'photo')}
      subtitle={!hasEarlier && t('position', { index: index + 1, total: records.length })}
      footer={footer}
      actions={
        isBorrowed
          ? []
          : [
              canCaptionPhoto(user, photo, job) && {
                icon: 'edit',
                label: t('editCaption'),
                onPress: editCaption,
              },
              canRemovePhoto(user, photo, job) && {
                icon: 'remove',
                label: t('removePhoto.yes'),
                onPress: () => attempt(remove),
              },
            ]
      }
    >
      <Picture key={photo.id} photo={photo} onSwipe={step} />
    </Screen>
  );
};

export const PhotoScreen = ({ route: { params }, navigation }) => (
  <RecordGate collection={params.jobs} id={params.jobId}>
    {(job) => <Gallery job={job} firstId={params.id} onRemoved={navigation.goBack} />}
  </RecordGate>
);
