import { possibleKeysOf, thumbnailKeyOf } from '#domain/files/thumbnails';
import { abortWhenStalled } from '#utils/transfers';

/** Moves a record's bytes, and a photo's thumbnail with them. */
export const createUploading = ({ mediaStore, disk, clock }) => {
  const upload = (uri, key, controls) =>
    abortWhenStalled(clock, controls, ({ onProgress, signal }) =>
      mediaStore.upload(uri, key, onProgress, signal),
    );

  return {
    sendBytes: async ({ path, media, values }, controls) => {
      // A photo whose thumbnail is lost still goes, and is shown at its full size.
      const thumbnail =
        values.thumbnail_bytes && (await disk.uriOf(thumbnailKeyOf(media)).catch(() => null));
      const uploads = [
        upload(await disk.uriOf(media), path, controls),
        thumbnail && upload(thumbnail, thumbnailKeyOf(path), { signal: controls.signal }),
      ];
      // Side by side, as each spends most of its time on round trips. Neither outlives a failure.
      await Promise.allSettled(uploads);
      await Promise.all(uploads);
    },

    removeBytes: (path) => Promise.all(possibleKeysOf(path).map((key) => mediaStore.remove(key))),
  };
};
