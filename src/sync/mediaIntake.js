import { PHOTO_TYPE, checkUploadSize, mimeFor, safeFileName } from '#domain/files/media';
import { MAX_THUMBNAIL_BYTES, thumbnailKeyOf } from '#domain/files/thumbnails';
import { collectionOf } from '#domain/records/paths';
import { Problem } from '#domain/shared/Problem';

/**
 * Takes pictures and documents from the system's pickers to the user's own folder. Android may end
 * the app while a picker is open, so a pick's `target`, plain data that says where its pictures
 * belong, is stored first.
 */
export const createMediaIntake = ({ user, camera, disk, storage, clock, newId, report }) => {
  const openPickKey = `camera/${user.id}`;

  const store = async (uri, file) => {
    const size_bytes = await disk.sizeOf(uri);
    checkUploadSize(size_bytes);
    const media = `outbox/${user.id}/${newId()}/${safeFileName(file)}`;
    await disk.keep(uri, media);
    return { ...file, size_bytes, media };
  };

  const removeOriginal = (uri) => disk.removePicked(uri).catch(report);

  /** Gives its size. A photo is worth more than its thumbnail, so on any failure this gives null. */
  const addThumbnail = async (media) => {
    try {
      const uri = await camera.makeThumbnail(await disk.uriOf(media));
      const size = await disk.sizeOf(uri);
      await disk.keep(uri, thumbnailKeyOf(media));
      checkUploadSize(size, MAX_THUMBNAIL_BYTES);
      return size;
    } catch {
      return null;
    }
  };

  const handOver = async (photo, onPhoto) => {
    try {
      await onPhoto({ ...photo, thumbnail_bytes: await addThumbnail(photo.media) });
    } catch (error) {
      await disk.removeFolder(collectionOf(photo.media));
      throw error;
    }
  };

  /** Hands over each picture as it is ready, and then reports any that could not be read. */
  const storePhotos = async (uris, onPhoto, timeTaken = clock.now) => {
    let unreadable = 0;
    // One at a time: a cheap phone has no memory for several decoded photos.
    for (const uri of uris) {
      const compressed = await camera.compress(uri).catch(() => void (unreadable += 1));
      const file = { name: 'photo.jpg', mime: PHOTO_TYPE, taken_at: timeTaken() };
      if (compressed) await handOver(await store(compressed, file), onPhoto);
      await removeOriginal(uri);
    }
    if (unreadable > 0) throw new Problem('unreadablePhoto', { count: unreadable });
  };

  // After a low-memory kill the picker remembers nothing, but the camera has still written its file.
  const picturesLeftSince = async (time) => {
    const pending = await camera.recover();
    return pending.length > 0 ? pending : disk.picturesPickedSince(time);
  };

  return {
    storeDocument: ({ uri, name, mimeType }) =>
      store(uri, { name, mime: mimeFor(name, mimeType) }).finally(() => removeOriginal(uri)),

    /** Hands the pictures that `pick` gives to `onPhoto`. With no target they are not recovered. */
    collectPhotos: async (pick, onPhoto, target) => {
      const openPick = JSON.stringify({ ...target, openedAt: clock.now() });
      await storage.setItem(openPickKey, openPick).catch(() => {
        throw new Problem('storageFull');
      });
      try {
        await storePhotos(await pick(), onPhoto);
      } finally {
        await storage.removeItem(openPickKey);
      }
    },

    /** Finishes a pick that the app did not survive, through `onPhoto(photo, target)`. */
    recover: async (onPhoto) => {
      const openPick = JSON.parse(await storage.getItem(openPickKey));
      if (!openPick) return;
      const { openedAt = clock.now(), ...target } = openPick;
      // Forgotten first, or a picture too large to decode would end the app at every launch.
      await storage.removeItem(openPickKey);
      const uris = await picturesLeftSince(openedAt);
      // With no target the picker is still asked, or it would stay stuck or give these to a later job.
      if (Object.keys(target).length === 0) {
        await Promise.all(uris.map(removeOriginal));
        return;
      }
      await storePhotos(
        uris,
        (photo) => onPhoto(photo, target),
        () => openedAt,
      );
    },
  };
};
