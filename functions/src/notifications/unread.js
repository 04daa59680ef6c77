import { readAll, stamped } from '../shared/firestore.js';

export const unreadOf = (db, userId) =>
  db.collection('notifications').where('user_id', '==', userId).where('read', '==', false);

/** "Mark all read" is one write to the user’s settings, so it works offline for any number of items. */
export const markReadUpTo = async ({ db }, { before, after }) => {
  const upTo = after.notifications_read_at;
  if (!upTo || upTo === before?.notifications_read_at) return;
  const unread = await readAll(unreadOf(db, after.id));
  await Promise.all(
    unread
      .filter((notification) => notification.created_at <= upTo)
      .map(({ path }) => db.doc(path).update(stamped({ read: true }))),
  );
};
