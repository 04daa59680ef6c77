export const THUMBNAIL_SIDE = 360;
export const MAX_THUMBNAIL_BYTES = 200 * 1024;

// No id holds a dot, so no record's key is another's thumbnail.
const SUFFIX = '.thumb.jpg';

/** Where a photo's thumbnail lies, from the photo's key in the store or its name on the disk. */
export const thumbnailKeyOf = (key) => key + SUFFIX;

/** The path of the record that a key belongs to, whether it is the thumbnail's or not. */
export const recordPathOf = (key) => (key.endsWith(SUFFIX) ? key.slice(0, -SUFFIX.length) : key);

/** Every key at which a record may have had bytes. A tombstone no longer says which. */
export const possibleKeysOf = (path) => [path, thumbnailKeyOf(path)];

/** A photo's thumbnail as `{ storage_key, size_bytes }`, or null if it was stored without one. */
export const thumbnailOf = ({ storage_key, thumbnail_bytes }) =>
  thumbnail_bytes
    ? { storage_key: thumbnailKeyOf(storage_key), size_bytes: thumbnail_bytes }
    : null;

/** What a record has in the store, smallest first, each with a `storage_key` and `size_bytes`. */
export const storedObjectsOf = (record) => [thumbnailOf(record), record].filter(Boolean);
