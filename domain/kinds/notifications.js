import { personIn } from '../records/readers.js';

export const NOTIFICATION_TYPES = ['assignment', 'ticket_update', 'due_soon', 'overdue'];

export const isUnread = (notification, settings) =>
  !notification.read && notification.created_at > (settings.notifications_read_at ?? 0);

export const notifications = {
  owner: 'user_id',
  readers: [personIn('user_id')],
};
