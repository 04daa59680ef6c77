import { useMemo } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useConfirm } from '#hooks/app/useConfirm';
import { createMediaIntake } from '#repositories/mediaIntake';

/** A `source` is "camera", "library", "documents", or "interrupted" for a pick that outlived the app. */
export const useMediaIntake = () => {
  const workspace = useWorkspace();
  const { services, lock } = useApp();
  const confirm = useConfirm();
  const intake = useMemo(() => createMediaIntake(workspace, services), [workspace, services]);

  const pickPictures = async (source, several) => {
    const fromLibrary = () => lock.withoutLocking(() => services.camera.choose({ several }));
    if (source === 'interrupted') return services.camera.recover();
    if (source === 'library') return fromLibrary();
    try {
      return await lock.withoutLocking(services.camera.take);
    } catch (error) {
      if (error.code !== 'cameraDenied') throw error;
      return (await confirm('thread:cameraDenied')) ? fromLibrary() : [];
    }
  };

  return {
    recover: intake.recover,

    addPhotos: (job, phase, source) =>
      intake.addPhotos(job, phase, () => pickPictures(source, true)),

    /** Puts what the user picks on the disk, for a form to queue when it is saved. */
    collect: async (source, onFile, { several = false } = {}) => {
      if (source !== 'documents')
        return intake.storePhotos(await pickPictures(source, several), onFile);
      const document = await lock.withoutLocking(services.documents.choose);
      return document && onFile(await intake.storeDocument(document));
    },
  };
};
