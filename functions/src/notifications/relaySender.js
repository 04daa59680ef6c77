import { SECOND } from '../../../domain/time/durations.js';
import { CHANNELS } from '../../../domain/notifications/links.js';

// BadDeviceToken is left out: a relay set to the wrong APNs environment gives it for good tokens.
const DEAD_TOKEN = /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;

const forIos = ({ badge, silent, collapseKey }, appId) => ({
  platform: 1,
  topic: appId,
  collapse_id: collapseKey,
  badge,
  ...(!silent && { sound: 'default' }),
});

const forAndroid = ({ badge, silent, collapseKey }) => ({
  platform: 2,
  android: {
    priority: 'high',
    notification: {
      tag: collapseKey,
      notification_count: badge,
      channel_id: silent ? CHANNELS.quiet : CHANNELS.usual,
    },
  },
});

const post = (url, token, notifications) =>
  fetch(`${url.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify({ notifications }),
    signal: AbortSignal.timeout(20 * SECOND),
  });

/**
 * The PushSender for a relay that speaks gorush's format. `send` answers "sent" or "dead" (the
 * token is gone for good), and throws when it is worth trying again.
 */
export const createRelaySender = ({ url, token, appId }) => ({
  send: async (push) => {
    const entry = {
      notif_id: push.deviceId,
      tokens: [push.token],
      title: push.title,
      message: push.body,
      priority: 'high',
      // expo-notifications gives the app only what lies under `body`.
      data: { body: push.link },
      ...(push.platform === 'ios' ? forIos(push, appId) : forAndroid(push)),
    };
    const response = await post(url, token, [entry]);
    if (!response.ok) throw new Error(`The relay answered ${response.status}.`);

    // The relay says "ok" even when a send failed or its platform is switched off.
    const { counts, logs } = await response.json();
    const failure = logs?.find((log) => log.type === 'failed-push');
    if (failure && DEAD_TOKEN.test(failure.error)) return 'dead';
    if (failure) throw new Error(failure.error);
    if (!counts) throw new Error(`The relay does not send to ${push.platform}.`);
    return 'sent';
  },

  /** Throws unless the token, and only the token, gets in. gorush answers 400 to an empty list. */
  verify: async () => {
    const statusFor = async (given) => (await post(url, given, [])).status;
    for (const [what, given] of Object.entries({ 'no token': null, 'a wrong token': 'wrong' })) {
      const status = await statusFor(given);
      if (![401, 403].includes(status)) {
        throw new Error(`It answered ${status} to a request with ${what}, and must refuse that.`);
      }
    }
    const status = await statusFor(token);
    if (status !== 400) throw new Error(`It answered ${status} to the right token.`);
  },
});
