import { logger } from 'firebase-functions';
import { MINUTE } from '../../../domain/time/durations.js';
import { settingsPathOf, usualSettingsOf } from '../../../domain/kinds/notificationSettings.js';
import { ENTITY_TYPES, linkOf } from '../../../domain/notifications/links.js';
import { isQuietAt } from '../../../domain/notifications/quietHours.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { readAll, readRecord, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';
import { devicesOf } from './devices.js';
import { unreadOf } from './unread.js';

const MOST_TRIES = 6;

/** Takes the next try, so that a repeated event or a second sweep sends nothing meanwhile. */
const claim = (db, ref, now) =>
  retryOnContention(async () => {
    const snapshot = await ref.get();
    const { tries = 0, reached = [], next_at = now } = recordOf(snapshot) ?? {};
    if (next_at === null || next_at > now) return null;
    const attempt = {
      outcome: 'sending',
      tries: tries + 1,
      reached,
      next_at: now + 2 ** tries * 2 * MINUTE,
    };
    await writeIfUnchanged(db.batch(), snapshot, toStored(attempt)).commit();
    return attempt;
  });

const isMuted = (settings, { type, entity_type }) =>
  entity_type !== ENTITY_TYPES.profiles && settings.muted_types.includes(type);

const push = async ({ db, pushSender }, notification, settings, devices, now) => {
  const message = {
    title: notification.title,
    body: notification.body,
    link: linkOf(notification),
    collapseKey: notification.entity_id,
    badge: (await unreadOf(db, notification.user_id).count().get()).data().count,
    silent: !notification.urgent && isQuietAt(settings.quiet_hours, now),
  };
  return Promise.all(
    devices.map(async ({ id, path, token, platform }) => {
      try {
        const outcome = await pushSender.send({ ...message, deviceId: id, token, platform });
        if (outcome === 'dead') await db.doc(path).delete();
        return { id, outcome };
      } catch (error) {
        logger.warn(`A push for ${notification.path} failed: ${error.message}`);
        return { id, outcome: 'failed' };
      }
    }),
  );
};

const tryDelivery = async (server, path, attempt, now) => {
  const { db } = server;
  const notification = await readRecord(db, path);
  const person = notification && (await readRecord(db, `profiles/${notification.user_id}`));
  if (!person?.active) return { outcome: 'inactive' };
  const settings = (await readRecord(db, settingsPathOf(person))) ?? usualSettingsOf(person);
  if (isMuted(settings, notification)) return { outcome: 'muted' };
  if (!server.pushSender) return { outcome: 'no_relay' };

  const devices = await readAll(devicesOf(db, person.id));
  const unreached = devices.filter(({ id }) => !attempt.reached.includes(id));
  const results =
    unreached.length > 0 ? await push(server, notification, settings, unreached, now) : [];
  const idsThat = (outcome) =>
    results.filter((result) => result.outcome === outcome).map(({ id }) => id);
  const reached = [...attempt.reached, ...idsThat('sent')];

  if (idsThat('failed').length === 0) {
    return { reached, outcome: reached.length > 0 ? 'sent' : 'no_device' };
  }
  return attempt.tries < MOST_TRIES
    ? { reached, outcome: 'retrying', next_at: attempt.next_at }
    : { reached, outcome: 'failed' };
};

/** Pushes a stored notification to each of its user's devices, and records how that went. */
export const deliver = async (server, path, now) => {
  const ref = server.db.doc(`${path}/deliveries/push`);
  const attempt = await claim(server.db, ref, now);
  if (!attempt) return;
  await ref.update(toStored({ next_at: null, ...(await tryDelivery(server, path, attempt, now)) }));
};

export const deliverNew = async (server, { before, after }) => {
  if (!before && !after.read) await deliver(server, after.path, Date.now());
};
