jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  ...Object.fromEntries(
    [
      'setNotificationHandler',
      'setNotificationChannelAsync',
      'getPermissionsAsync',
      'requestPermissionsAsync',
      'getDevicePushTokenAsync',
      'addPushTokenListener',
      'addNotificationReceivedListener',
      'addNotificationResponseReceivedListener',
      'getLastNotificationResponse',
      'clearLastNotificationResponse',
      'setBadgeCountAsync',
      'dismissAllNotificationsAsync',
      'scheduleNotificationAsync',
      'cancelScheduledNotificationAsync',
      'dismissNotificationAsync',
    ].map((name) => [name, jest.fn()]),
  ),
}));

jest.mock('expo-task-manager', () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, run) => tasks.set(name, run) };
});
jest.mock('expo-background-task', () => {
  const registered = new Map();
  return {
    registered,
    BackgroundTaskResult: { Success: 1, Failed: 2 },
    registerTaskAsync: async (name, options) => {
      if (!require('expo-task-manager').tasks.has(name)) throw new Error('Task is not defined.');
      registered.set(name, options);
    },
    unregisterTaskAsync: async (name) => {
      // The real one first asks the phone whether the task is registered.
      await new Promise(setImmediate);
      registered.delete(name);
    },
  };
});
jest.mock('react-native/Libraries/Settings/NativeSettingsManager', () => ({
  getConstants: () => ({ settings: {} }),
  setValues: () => {},
}));

// With the limits that the real store documents.
jest.mock('expo-secure-store', () => {
  const values = new Map();
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    return key;
  };
  return {
    values,
    getItemAsync: async (key) => values.get(checked(key)) ?? null,
    deleteItemAsync: async (key) => values.delete(checked(key)),
    setItemAsync: jest.fn(async (key, value) => {
      if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large.');
      values.set(checked(key), value);
    }),
  };
});
