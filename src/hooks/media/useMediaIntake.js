import { useMemo } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { subjectOf } from '#domain/records/registry';
import { useConfirm } from '#hooks/app/useConfirm';
import { usePhotoActions } from '#hooks/thread/useThread';
import { createMediaIntake } from '#sync/mediaIntake';

/**
 * A `source` is "camera", "library" or "documents". A `target` is `{ job, phase }`, or `{ route }`
 * for a form.
 */
export const useMediaIntake = () => {
  const { user, drafts } = useWorkspace();
  const { services, lock } = useApp();
  const confirm = useConfirm();
  const photos = usePhotoActions();
  const intake = useMemo(() => createMediaIntake({ ...services, user }), [services, user]);

  const pickPictures = async (source, several) => {
    const fromLibrary = () => lock.withoutLocking(() => services.camera.choose({ several }));
    if (source === 'library') return fromLibrary();
    try {
      return await lock.withoutLocking(services.camera.take);
    } catch (error) {
      if (error.code !== 'cameraDenied') throw error;
      return (await confirm('thread:cameraDenied')) ? fromLibrary() : [];
    }
  };

  const deliver = (file, { job, phase, route }) =>
    job ? photos.add(job, { ...file, phase }) : drafts.addFile(route, file);

  /** Puts what the user picks on the disk, delivers it to its target, and then tells `onFile`. */
  const collect = async (source, onFile, { several = false, target } = {}) => {
    const take = async (file) => {
      if (target) await deliver(file, target);
      await onFile?.(file);
    };
    if (source !== 'documents') {
      return intake.collectPhotos(() => pickPictures(source, several), take, target);
    }
    const document = await lock.withoutLocking(services.documents.choose);
    return document && take(await intake.storeDocument(document));
  };

  return {
    collect,

    addPhotos: (job, phase, source) => {
      const target = { job: { ...subjectOf(job), path: job.path }, phase };
      return collect(source, null, { several: true, target });
    },

    /** Delivers the pictures of a pick that outlived the app, and tells `onDelivered` where. */
    recover: (onDelivered) =>
      intake.recover(async (photo, target) => {
        await deliver(photo, target);
        onDelivered(target);
      }),
  };
};
