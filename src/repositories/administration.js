import { equalTo } from './filters.js';

export const pendingDeletions = {
  path: 'deletionRequests',
  where: equalTo({ status: 'pending' }),
  orderBy: ['requested_at', 'asc'],
  whole: true,
};

export const adminLog = { path: 'adminLog', orderBy: ['created_at', 'desc'] };

/** Account actions need a connection, so they do not go through the outbox. */
export const requestDeletion = ({ writer }, { id }) =>
  writer.set(
    `deletionRequests/${id}`,
    { user_id: id, status: 'pending', processed_at: null, reason: null },
    ['requested_at'],
  );
