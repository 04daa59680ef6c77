import { newDeletionRequest } from '#domain/kinds/profiles';
import { equalTo } from './filters.js';

export const pendingDeletions = {
  path: 'deletionRequests',
  where: equalTo({ status: 'pending' }),
  orderBy: ['requested_at', 'asc'],
};

export const personnelList = { path: 'personnel', orderBy: ['payroll_id', 'asc'] };

export const adminLog = { path: 'adminLog', orderBy: ['created_at', 'desc'] };

/** Account actions need a connection, so they do not go through the outbox. */
export const requestDeletion = ({ writer }, user) =>
  writer.set(`deletionRequests/${user.id}`, newDeletionRequest(user), ['requested_at']);
