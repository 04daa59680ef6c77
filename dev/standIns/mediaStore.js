import { MAX_UPLOAD_BYTES, checkUploadSize } from '../../domain/files/media.js';

export const FAKE_MEDIA_FOLDER = 'fake-media';

const SLOW_STEPS = 20;

/**
 * A MediaStore on the device's own disk. It mirrors its bytes to the launcher, so that a cleaner's
 * photos also show in a supervisor's browser.
 */
export const createFakeMediaStore = ({ disk, switches, standInsUrl }) => {
  const mirrorOf = (key) => {
    if (switches.get().offline) throw new Error('Switched offline.');
    return `${standInsUrl}/media/${key}`;
  };

  return {
    upload: async (localUri, key, onProgress, signal) => {
      const { slowUploads, failingUploads, oversizeUploads } = switches.get();
      checkUploadSize(oversizeUploads ? MAX_UPLOAD_BYTES + 1 : await disk.sizeOf(localUri));
      for (let step = 0; slowUploads && step < SLOW_STEPS && !signal?.aborted; step += 1) {
        onProgress?.(step / SLOW_STEPS);
        await new Promise((resolve) => setTimeout(resolve, 500));
      }
      if (failingUploads || signal?.aborted) throw new Error('The upload failed.');

      const status = await disk.upload(localUri, mirrorOf(key), { signal });
      if (status !== 200) throw new Error(`The mirror answered ${status}.`);
      await disk.download(mirrorOf(key), `${FAKE_MEDIA_FOLDER}/${key}/bytes`, {
        signal,
        onProgress: () => {},
      });
      onProgress?.(1);
      return key;
    },

    getUrl: async (key) => mirrorOf(key),

    remove: async (key) => {
      await fetch(mirrorOf(key), { method: 'DELETE' });
      await disk.removeFolder(`${FAKE_MEDIA_FOLDER}/${key}`);
    },
  };
};
