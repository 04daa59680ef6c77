import * as Sentry from '@sentry/react-native';
import { reloadAppAsync } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Linking, Platform } from 'react-native';
import { camera } from '#services/camera';
import { startCrashReports } from '#services/crashReports';
import { fileViewer } from '#services/fileViewer';
import { location } from '#services/location';
import { neverFailing } from '#services/neverFailing';
import { otherApps } from '#services/otherApps';
import { secureStorage } from '#services/secureStorage';
import { addresses } from '../support/addresses.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-image-picker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    contentUri = 'content://a.pdf';
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: () => new Promise(() => {}),
  getLastKnownPositionAsync: jest.fn(),
}));

test('a long session is stored under Firebase’s key, and a failed write leaves the old one whole', async () => {
  const key = 'firebase:authUser:key:[DEFAULT]';
  const session = JSON.stringify({ name: 'José 😀'.repeat(600) });
  await secureStorage.setItem(key, 'first');
  await secureStorage.setItem(key, session);
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('Keychain error.'));
  await expect(secureStorage.setItem(key, 'third')).rejects.toThrow();
  expect(await secureStorage.getItem(key)).toBe(session);
  await secureStorage.removeItem(key);
  expect(jest.requireMock('expo-secure-store').values.size).toBe(0);
});

test('a keychain that cannot be read is reported, and Auth starts signed out', async () => {
  const [fault, report] = [new Error('Could not decrypt the value.'), jest.fn()];
  const unreadable = { ...secureStorage, getItem: () => Promise.reject(fault) };
  const app = initializeApp({ apiKey: 'key', projectId: addresses.projectId });
  const persistence = getReactNativePersistence(neverFailing(unreadable, report));
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, addresses.urlOf('auth'), { disableWarnings: true });
  await auth.authStateReady();
  expect(auth.currentUser).toBeNull();
  expect(report).toHaveBeenCalledWith(fault);
  await deleteApp(app);
});

test.each([
  [3000, 4000, [[{ height: 1600 }]]],
  [4000, 3000, [[{ width: 1600 }]]],
  [800, 600, []],
])(
  'a %i × %i picture is decoded once, has only its longer side set, and is always saved as JPEG',
  async (width, height, resizes) => {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `out.${format}` }),
    };
    const context = {
      resize: jest.fn(() => context),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReset().mockReturnValue(context);
    expect(await camera.compress('in.heic')).toBe('out.jpeg');
    expect(context.resize.mock.calls).toEqual(resizes);
    expect(ImageManipulator.manipulate).toHaveBeenCalledTimes(1);
    expect(context.release).toHaveBeenCalledTimes(1);
  },
);

test('a denied camera is never launched, and a failed pending result recovers nothing', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR', message: 'Failed' });
  await expect(camera.take()).rejects.toMatchObject({ code: 'cameraDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(await camera.recover()).toEqual([]);
});

test('Android restarts the app for a pick only while one that outlived its screens is open', async () => {
  let answer;
  ImagePicker.launchImageLibraryAsync
    .mockResolvedValue({ canceled: true })
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const first = camera.choose({});
  await camera.recover();
  expect(reloadAppAsync).not.toHaveBeenCalled();
  expect(await camera.choose({})).toEqual([]);
  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);

  reloadAppAsync.mockClear();
  answer({ assets: [{ uri: 'late.jpg' }] });
  expect(await first).toEqual(['late.jpg']);
  await camera.recover();
  await camera.choose({});
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a location fix that hangs gives way to a recent one, or to none', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync
    .mockResolvedValueOnce({ coords: { latitude: 1 } })
    .mockResolvedValueOnce(null);
  const fixes = Promise.all([location.find(), location.find()]);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await fixes).toEqual([{ latitude: 1 }, null]);
  jest.useRealTimers();
});

test('a file opens in Android’s viewer, and in the share sheet where there is none', async () => {
  startActivityAsync.mockRejectedValue(new Error('No activity.'));
  await fileViewer.open('file:///a.pdf', { name: 'A', mime: 'application/pdf' });
  const intent = [
    'android.intent.action.VIEW',
    { data: 'content://a.pdf', type: 'application/pdf', flags: 1 },
  ];
  expect(startActivityAsync.mock.calls).toEqual(Platform.OS === 'android' ? [intent] : []);
  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'A',
  });
});

test('the dialler gets digits alone, with a pause before an extension', async () => {
  Linking.openURL.mockResolvedValue(true);
  await otherApps.call('+1 (312) 555-0100 ext. 12');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+13125550100,12');
});

test('crash reports hold no signed URL, e-mail or console line', () => {
  startCrashReports('');
  const [[{ beforeSend, sendDefaultPii }]] = Sentry.init.mock.calls;
  const url = 'https://store.example/files/a?X-Amz-Signature=secret';
  const report = beforeSend({
    exception: { values: [{ value: `PUT ${url} failed for ana@test.example` }] },
    breadcrumbs: [
      { category: 'console', message: 'secret' },
      { type: 'http', data: { url, 'http.query': 'secret' } },
    ],
  });
  expect(JSON.stringify(report)).not.toMatch(/secret|ana@/);
  expect([report.breadcrumbs[0].data.url, sendDefaultPii]).toEqual([
    'https://store.example/files/a',
    false,
  ]);
});
