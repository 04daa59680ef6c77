import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { Problem } from '#domain/shared/Problem';

// Names are relative, because the documents folder moves when iOS updates the app.
const fileAt = (name) => new File(Paths.document, name);

const remove = (entry) => {
  if (entry.exists) entry.delete();
};

const emptyFileAt = (name) => {
  const file = fileAt(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  remove(file);
  return file;
};

// Where the pickers and converters leave their copies.
const PICKED_PICTURES = 'ImagePicker';
const COPIES = [PICKED_PICTURES, 'ImageManipulator', 'DocumentPicker', 'Print'];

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

  removeFolder: async (name) => remove(new Directory(Paths.document, name)),

  /** The URIs of the pictures that the camera or the library has left in the cache since `time`. */
  picturesPickedSince: async (time) => {
    const folder = new Directory(Paths.cache, PICKED_PICTURES);
    // The camera's file is made empty beforehand, and stays so if no photo is taken.
    return (folder.exists ? folder.list() : [])
      .filter(({ size, lastModified }) => size > 0 && lastModified >= time)
      .map(({ uri }) => uri);
  },

  removePicked: async (uri) => remove(new File(uri)),

  removeAllPicked: async () => COPIES.forEach((name) => remove(new Directory(Paths.cache, name))),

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
      // iOS's background session outlasts leaving the app, but may put off what starts after that.
      sessionType: AppState.currentState === 'background' ? 'foreground' : 'background',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    });
    return status;
  },
};
