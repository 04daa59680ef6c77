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

export const notificationOperations = {
  markRead: (context, id) => updateOperation({ path: `notifications/${id}` }, { read: true }),
  // By the newest one's own time, so that the phone's clock plays no part.
  markAllRead: ({ user }, newest) =>
    updateOperation(user, { notifications_read_at: Math.ceil(newest.created_at) }),
};
