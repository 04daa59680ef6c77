import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushGateway } from '#services/pushGateway';
import { createMemoryStorage } from '../support/fakes.js';

const link = { id: 'n', user_id: 'u', entity_type: 'ticket', entity_id: 't' };
const content = { title: 'Ticket #1', body: 'Assigned' };
const PAYLOADS = {
  ios: [
    {
      content: { ...content, data: link },
      trigger: { type: 'push', payload: { aps: {}, body: link } },
    },
    {
      content: { ...content, data: null },
      trigger: { type: 'push', payload: { aps: {}, body: link } },
    },
  ],
  android: [
    {
      content: { ...content, data: link },
      trigger: { type: 'push', remoteMessage: { data: { body: JSON.stringify(link) } } },
    },
  ],
};

const gateway = (storage = createMemoryStorage()) => createPushGateway({ backend: {}, storage });
const lastListenerOf = (mock) => mock.mock.calls.at(-1)[0];

beforeEach(() => jest.clearAllMocks());

test.each(PAYLOADS[Platform.OS])(
  'payload %# gives its link when it arrives, and once when it launches the app',
  async (request) => {
    const [received, opened] = [jest.fn(), jest.fn()];
    const response = { notification: { request } };
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    gateway().onReceive(received);
    gateway().onOpen(opened);
    lastListenerOf(Notifications.addNotificationReceivedListener)({ request });
    await lastListenerOf(Notifications.addNotificationResponseReceivedListener)(response);

    expect(received.mock.calls).toEqual([[{ ...content, link }]]);
    expect(opened.mock.calls).toEqual([[link]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  },
);

test('the tap that once launched the app does not open its item at a later launch', async () => {
  const [storage, opened] = [createMemoryStorage(), jest.fn()];
  const tapOn = (id) => ({ notification: { request: { content: { data: { ...link, id } } } } });
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn('launcher'));
  for (const id of ['second', 'third']) {
    gateway(storage).onOpen(opened);
    await lastListenerOf(Notifications.addNotificationResponseReceivedListener)(tapOn(id));
  }
  expect(opened.mock.calls.map(([{ id }]) => id)).toEqual(['launcher', 'second', 'third']);
});

test('Android has its two channels before the prompt', async () => {
  const channelsAtPrompt = [];
  Notifications.requestPermissionsAsync.mockImplementation(() =>
    channelsAtPrompt.push(...Notifications.setNotificationChannelAsync.mock.calls),
  );
  await gateway().askPermission();
  const channels = [
    ['work', { name: 'Work updates', importance: 6 }],
    ['quiet', { name: 'During quiet hours', importance: 4 }],
  ];
  expect(channelsAtPrompt).toEqual(Platform.OS === 'android' ? channels : []);
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 'unasked'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ granted: false, canAskAgain: true, ios: { status: 3 } }, 'granted'],
])('%j means %s', async (answer, meaning) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await gateway().permission()).toBe(meaning);
});

test('a rotated token comes from the listener’s argument, with no new fetch', () => {
  const rotated = jest.fn();
  gateway().onNewDevice(rotated);
  lastListenerOf(Notifications.addPushTokenListener)({ type: Platform.OS, data: 'new' });
  expect(rotated).toHaveBeenCalledWith({ token: 'new', platform: Platform.OS });
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
