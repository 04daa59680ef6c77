import { Problem } from '#domain/shared/Problem';

/** The MediaStore for the company's own store: the server signs a URL, and bytes go straight there. */
export const createSignedMediaStore = ({ backend, disk }) => {
  const sign = (intent, key) => backend.call('signMedia', { intent, key });

  return {
    upload: async (localUri, key, onProgress, signal) => {
      const { stored, url, headers } = await sign('write', key);
      if (!stored) {
        const status = await disk.upload(localUri, url, { headers, onProgress, signal });
        // Only the server's own look counts: a portal can answer 200, and a repeat gets 412.
        if (!(await sign('write', key)).stored) throw new Problem('upload', { status });
      }
      onProgress?.(1);
      return key;
    },
    getUrl: async (key) => (await sign('read', key)).url,
    remove: async (key) => {
      await sign('remove', key).catch((error) => {
        if (error.code !== 'noMediaStore') throw error;
      });
    },
  };
};
