import { Image } from 'expo-image';

/** The pictures that have been shown on this phone, by storage key. */
export const imageCache = {
  find: async (key) => {
    const path = await Image.getCachePathAsync(key);
    return path && `file://${path}`;
  },
  clear: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
