import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { CHANNELS } from '#domain/notifications/links';
import { i18n } from '#i18n/i18n';
import { createTokenRegistry } from './tokenRegistry.js';

const { AndroidImportance, IosAuthorizationStatus } = Notifications;

const OPENED_KEY = 'openedPushes';
const MOST_REMEMBERED = 200;

const linkIn = ({ request: { content, trigger } }) =>
  content.data?.entity_id ? content.data : trigger?.payload?.body;

// Android 13 shows its prompt, and gives a token, only once a channel exists.
const createChannels = async () => {
  if (Platform.OS !== 'android') return;
  const create = (kind, importance) =>
    Notifications.setNotificationChannelAsync(CHANNELS[kind], {
      name: i18n.t(`notifications:channel.${kind}`),
      importance,
    });
  await Promise.all([
    create('usual', AndroidImportance.HIGH),
    create('quiet', AndroidImportance.LOW),
  ]);
};

// Android says "denied" before it has ever asked, so only `canAskAgain` tells.
const permissionIn = ({ granted, canAskAgain, ios }) => {
  if (granted || ios?.status === IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
};

// Android hands over the tap that first launched the app again whenever it restores the app.
const isFirstOpening = async (storage, id) => {
  const opened = JSON.parse(await storage.getItem(OPENED_KEY)) ?? [];
  const latest = [id, ...opened.filter((other) => other !== id)].slice(0, MOST_REMEMBERED);
  await storage.setItem(OPENED_KEY, JSON.stringify(latest));
  return !opened.includes(id);
};

/** The PushGateway on the phone's own APNs or FCM token. */
export const createPushGateway = (services) => {
  // In the foreground the app shows its own banner, and only to the push's own user.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createTokenRegistry(services),

    permission: async () => permissionIn(await Notifications.getPermissionsAsync()),

    askPermission: async () => {
      await createChannels();
      await Notifications.requestPermissionsAsync();
    },

    device: async () => {
      await createChannels();
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: type };
    },

    onNewDevice: (listener) =>
      Notifications.addPushTokenListener(({ data, type }) =>
        listener({ token: data, platform: type }),
      ),

    onReceive: (listener) =>
      Notifications.addNotificationReceivedListener((notification) => {
        const { title, body } = notification.request.content;
        listener({ title, body, link: linkIn(notification) });
      }),

    /** Also reports the tap that launched the app, which may come by both ways. */
    onOpen: (listener) => {
      const inTurn = pLimit(1);
      const open = async (response) => {
        const link = response && linkIn(response.notification);
        if (!link) return;
        Notifications.clearLastNotificationResponse();
        // On a full disk, opening twice is better than not at all.
        if (await inTurn(isFirstOpening, services.storage, link.id).catch(() => true))
          listener(link);
      };
      Notifications.addNotificationResponseReceivedListener(open);
      open(Notifications.getLastNotificationResponse());
    },

    setBadge: (count) => Notifications.setBadgeCountAsync(count),

    clear: () =>
      Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
      ]),
  };
};
