import { notificationList } from '#repositories/notifications';
import { matching } from '../samples.js';

export const app = (user) => [notificationList(user)];

export const server = [
  matching('notifications', 'user_id', 'read'),
  matching('notifications', 'user_id', 'entity_type'),
  matching('notifications', 'entity_id', 'entity_type'),
  matching('notifications', 'entity_id', 'entity_type', 'user_id'),
];
