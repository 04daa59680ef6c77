import { SECOND } from '../../../domain/time/durations.js';
import { newsOf } from '../../../domain/notifications/audience.js';
import { hasMoved } from '../../../domain/notifications/ticketNews.js';
import { rootOf } from '../../../domain/records/paths.js';
import { createIfAbsent, readAll, readRecord } from '../shared/firestore.js';
import { composeNotifications } from './compose.js';

/** Stores a story's notifications, and resolves with their paths. */
export const tell = async (server, story) => {
  const notifications = await composeNotifications(server, story);
  await Promise.all(notifications.map(({ ref, fields }) => createIfAbsent(ref, fields)));
  return notifications.map(({ ref }) => ref.path);
};

const tellOfComment = (server, record, comment) =>
  tell(server, {
    record,
    occasion: comment.path,
    quote: comment.body,
    ...newsOf({ after: record, comment }),
  });

export const announceComment = async (server, { before, after: comment }) => {
  const record = before ? null : await readRecord(server.db, rootOf(comment.path));
  if (record?.number) await tellOfComment(server, record, comment);
};

export const announceWrite = async (server, { before, after }) => {
  await tell(server, {
    record: after,
    occasion: before ? after.updated_at : 'created',
    ...newsOf({ before, after }),
  });

  // Comments that came before the number were held back for it.
  if (before?.number === null && after.number !== null) {
    const comments = await readAll(server.db.collection(`${after.path}/comments`));
    await Promise.all(comments.map((comment) => tellOfComment(server, after, comment)));
  }
};

/** The log entries that came with a write, or all that were held back for the number it gave. */
const entriesOf = async (db, { before, after }) => {
  const log = db.collection(`${after.path}/activity`).orderBy('created_at');
  if (before.number === null) return readAll(log);
  if (!hasMoved(before, after)) return [];
  // All that a transaction writes gets one time, which is finer than a Date.
  const since = await readAll(log.startAt(new Date(Math.floor(after.updated_at))));
  return since.filter(({ created_at }) => created_at === after.updated_at);
};

/** A ticket shows only where a batch of changes left it. Its log has each move, so that is told. */
export const announceMoves = async (server, write) => {
  const { before, after } = write;
  if (!before || after.number === null) return;
  const entries = await entriesOf(server.db, write);
  // One after another, so that the newest notification is the one that is still true.
  for (const move of entries.filter(({ type }) => type === 'status')) {
    await tell(server, {
      record: after,
      occasion: move.path,
      quote: move.note,
      ...newsOf({ after, move }),
    });
  }
};

export const sendTestNotification = async (server, request, actor) => {
  if (!server.pushSender) return { outcome: 'noRelay' };
  await tell(server, {
    record: actor,
    // Taps within the same few seconds are one test.
    occasion: Math.floor(Date.now() / (5 * SECOND)),
    news: [{ type: 'assignment', event: 'test', to: [actor.id] }],
  });
  return { outcome: 'sent' };
};
