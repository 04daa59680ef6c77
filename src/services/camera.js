import { reloadAppAsync } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { photoResizeFor } from '#domain/files/media';
import { THUMBNAIL_SIDE } from '#domain/files/thumbnails';
import { Problem } from '#domain/shared/Problem';

const IMAGES = { mediaTypes: ['images'], quality: 1 };
const MOST_AT_ONCE = 20;
const PRINT_SIDE = 900;

const urisIn = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

// If Android destroys the app's screens behind a picker but not its process, that pick never ends,
// and expo-image-picker answers "canceled" to every later one until the app is loaded afresh.
let picker = 'free';

const pickWith = async (launch, options) => {
  if (picker === 'abandoned') {
    await reloadAppAsync();
    return [];
  }
  picker = 'open';
  return urisIn(await launch({ ...IMAGES, ...options }).finally(() => (picker = 'free')));
};

const encode = async (uri, { side, compress = 0.75, base64 = false } = {}) => {
  const decoded = ImageManipulator.manipulate(uri);
  const original = await decoded.renderAsync();
  const size = photoResizeFor(original, side);
  const image = size ? await decoded.resize(size).renderAsync() : original;
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress, base64 });
  } finally {
    // A decoded photo is tens of megabytes of native memory, which the JS collector cannot see.
    new Set([decoded, original, image]).forEach((each) => each.release());
  }
};

/** Each way to get pictures resolves with their URIs, and with none if the user backs out. */
export const camera = {
  take: async () => {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new Problem('cameraDenied');
    return pickWith(ImagePicker.launchCameraAsync).catch(() => {
      throw new Problem('cameraDenied');
    });
  },

  choose: ({ several }) =>
    pickWith(ImagePicker.launchImageLibraryAsync, {
      allowsMultipleSelection: several,
      selectionLimit: several ? MOST_AT_ONCE : 1,
      shouldDownloadFromNetwork: true,
    }).catch(() => {
      throw new Problem('unreadablePhoto', { count: 1 });
    }),

  /** What the camera returned while Android had ended the app, unless that was for memory. */
  recover: async () => {
    if (Platform.OS === 'android' && picker === 'open') picker = 'abandoned';
    return urisIn(await ImagePicker.getPendingResultAsync());
  },

  /** Always encodes afresh: that turns HEIC into JPEG, stands it upright and drops its GPS tag. */
  compress: async (uri) => (await encode(uri)).uri,

  makeThumbnail: async (uri) => (await encode(uri, { side: THUMBNAIL_SIDE, compress: 0.6 })).uri,

  /** For a printed page, which on iOS cannot refer to files. */
  shrinkForPrint: async (uri) => {
    const { base64, width, height } = await encode(uri, { side: PRINT_SIDE, base64: true });
    return { uri: `data:image/jpeg;base64,${base64}`, width, height };
  },
};
