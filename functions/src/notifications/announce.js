import { SECOND } from '../../../domain/time/durations.js';
import { newsOf } from '../../../domain/notifications/audience.js';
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
  const quote = !before?.number || before.status !== after.status ? after.resolution_note : null;
  await tell(server, {
    record: after,
    occasion: before ? after.updated_at : 'created',
    quote,
    ...newsOf({ before, after }),
  });

  // Comments that came before the number were held back for it.
  if (before?.number === null && after.number !== null) {
    const comments = await readAll(server.db.collection(`${after.path}/comments`));
    await Promise.all(comments.map((comment) => tellOfComment(server, after, comment)));
  }
};

export const sendTestNotification = (server, request, actor) =>
  tell(server, {
    record: actor,
    // Taps within the same few seconds are one test.
    occasion: Math.floor(Date.now() / (5 * SECOND)),
    news: [{ type: 'assignment', event: 'test', to: [actor.id] }],
  });
