import { Directory, File, Paths } from 'expo-file-system';
import { Problem } from '#domain/shared/Problem';

// Names are relative, because the documents folder moves when iOS updates the app.
const fileAt = (name) => new File(Paths.document, name);

const emptyFileAt = (name) => {
  const file = fileAt(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
};

export const disk = {
  /** Moves a file out of the cache, which the system may empty at any time. */
  keep: async (uri, name) => {
    try {
      await new File(uri).move(emptyFileAt(name));
    } catch {
      throw new Problem('storageFull');
    }
  },

  uriOf: async (name) => {
    const file = fileAt(name);
    if (!file.exists) throw new Problem('fileLost');
    return file.uri;
  },

  sizeOf: async (uri) => new File(uri).size,

  bytesOf: (uri) => new File(uri).bytes(),

  writeText: async (name, text) => emptyFileAt(name).write(text),

  removeFolder: async (name) => {
    const folder = new Directory(Paths.document, name);
    if (folder.exists) folder.delete();
  },

  download: async (url, name, { onProgress, signal }) => {
    const file = await File.downloadFileAsync(url, emptyFileAt(name), {
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(Math.max(0, bytesWritten / totalBytes)),
    });
    return file.uri;
  },

  /** Resolves with the HTTP status, whatever it is. */
  upload: async (uri, url, { headers, onProgress, signal }) => {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
  },
};
