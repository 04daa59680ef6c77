import { notificationSettings, settingsPathOf } from '#domain/kinds/notificationSettings';
import { updateOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

const MOST_COUNTED_UNREAD = 100;

export const notificationList = ({ id }) => ({
  path: 'notifications',
  where: equalTo({ user_id: id }),
  orderBy: ['created_at', 'desc'],
});

export const newestNotifications = (user) => ({
  ...notificationList(user),
  keep: 'newest',
  limit: 10,
});

export const unreadNotifications = (user) => ({
  ...notificationList(user),
  where: equalTo({ user_id: user.id, read: false }),
  keep: 'unread',
  limit: MOST_COUNTED_UNREAD,
});

export const ownSettings = ({ id }) => ({ path: 'notificationSettings', id, keep: 'settings' });

const updateSettings = ({ user }, values) =>
  updateOperation(
    { path: settingsPathOf(user) },
    notificationSettings.schema.pick(Object.keys(values)).validateSync(values),
  );

export const notificationOperations = {
  updateSettings,
  markRead: (context, id) => updateOperation({ path: `notifications/${id}` }, { read: true }),
  // By the newest one's own time, so that the phone's clock plays no part.
  markAllRead: (context, newest) =>
    updateSettings(context, { notifications_read_at: Math.ceil(newest.created_at) }),
};
