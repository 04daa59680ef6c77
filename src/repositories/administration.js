import { newDeletionRequest } from '#domain/kinds/profiles';
import { chunksOf } from '#domain/shared/values';
import { equalTo, mostValuesIn } from './filters.js';

export const pendingDeletions = {
  path: 'deletionRequests',
  where: equalTo({ status: 'pending' }),
  orderBy: ['requested_at', 'asc'],
};

export const personnelList = { path: 'personnel', orderBy: ['payroll_id', 'asc'] };

/** The lists that between them hold the personnel records of some people. */
export const personnelOf = (ids) => {
  const all = { path: 'personnel', where: [], orderBy: ['id', 'asc'] };
  return chunksOf(mostValuesIn(all), ids).map((id) => ({ ...all, where: equalTo({ id }) }));
};

export const adminLog = { path: 'adminLog', orderBy: ['created_at', 'desc'] };

/** Account actions need a connection, so they do not go through the outbox. */
export const requestDeletion = ({ writer }, user) =>
  writer.set(`deletionRequests/${user.id}`, newDeletionRequest(user), ['requested_at']);
