import { PHOTO_TYPE, checkUploadSize, mimeFor, safeFileName } from '#domain/files/media';
import { collectionOf } from '#domain/records/paths';
import { Problem } from '#domain/shared/Problem';
import { subjectOf } from '#sync/outbox/operations';
import { photoOperations } from './photos.js';

/** Takes pictures and documents from the system's pickers to the user's own folder and outbox. */
export const createMediaIntake = ({ user, outbox }, { camera, disk, storage, clock, newId }) => {
  const targetKey = `camera/${user.id}`;

  const store = async (uri, file) => {
    const size_bytes = await disk.sizeOf(uri);
    checkUploadSize(size_bytes);
    const media = `outbox/${user.id}/${newId()}/${safeFileName(file)}`;
    await disk.keep(uri, media);
    return { ...file, size_bytes, media };
  };

  const drop = ({ media }) => disk.removeFolder(collectionOf(media));

  /** Hands over each picture as it is ready, and then reports any that could not be read. */
  const storePhotos = async (uris, onPhoto) => {
    let unreadable = 0;
    // One at a time: a cheap phone has no memory for several decoded photos.
    for (const uri of uris) {
      const compressed = await camera.compress(uri).catch(() => void (unreadable += 1));
      if (!compressed) continue;
      const photo = await store(compressed, {
        name: 'photo.jpg',
        mime: PHOTO_TYPE,
        taken_at: clock.now(),
      });
      try {
        await onPhoto(photo);
      } catch (error) {
        await drop(photo);
        throw error;
      }
    }
    if (unreadable > 0) throw new Problem('unreadablePhoto', { count: unreadable });
  };

  const queuePhotos = (uris, { job, phase }) =>
    storePhotos(uris, (photo) =>
      outbox.add([photoOperations.add({ user, newId }, job, { ...photo, phase })]),
    );

  return {
    storePhotos,

    storeDocument: ({ uri, name, mimeType }) => store(uri, { name, mime: mimeFor(name, mimeType) }),

    /** Adds the pictures that `pick` gives to a job. Android may end the app while `pick` is open. */
    addPhotos: async (job, phase, pick) => {
      const target = { job: { ...subjectOf(job), path: job.path }, phase };
      await storage.setItem(targetKey, JSON.stringify(target)).catch(() => {
        throw new Problem('storageFull');
      });
      try {
        await queuePhotos(await pick(), target);
      } finally {
        await storage.removeItem(targetKey);
      }
    },

    /** Finishes an `addPhotos` that the app did not survive. Resolves with its job, if it had one. */
    recover: async () => {
      const target = JSON.parse(await storage.getItem(targetKey));
      if (!target) return null;
      const uris = await camera.recover();
      await storage.removeItem(targetKey);
      await queuePhotos(uris, target);
      return uris.length > 0 ? target.job : null;
    },
  };
};
