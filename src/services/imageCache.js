import { File } from 'expo-file-system';
import { Image } from 'expo-image';

const find = async (key) => {
  const path = await Image.getCachePathAsync(key);
  return path && `file://${path}`;
};

/** The pictures that have been shown on this phone, by storage key. */
export const imageCache = {
  find,
  // expo-image can only clear everything. It copes with a missing file, as the system takes them too.
  remove: async (key) => {
    const uri = await find(key);
    if (!uri) return;
    new File(uri).delete();
    await Image.clearMemoryCache();
  },
  clear: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
