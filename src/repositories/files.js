import { shiftCalendarDate } from '#domain/time/calendar';
import { EXPIRY_WARNING_DAYS } from '#domain/files/expiry';
import { folderFiltersOf } from '#domain/kinds/files';
import { idOf } from '#domain/records/paths';
import { isField } from '#domain/people/roles';
import { readableBy } from '#domain/records/registry';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

/** Current versions only. With `expiringAt` (a date), those that need attention then, soonest first. */
export const fileList = (
  user,
  { folder, owner = null, client, bid, category, search, expiringAt },
) => {
  const { where, ...readable } = readableBy(user, 'files');
  return {
    ...readable,
    search,
    where: [
      ...where,
      ...equalTo({ superseded: false, category, client_id: client, bid_id: bid }),
      ...(folder ? folderFiltersOf({ kind: folder, owner_id: owner }) : []),
      ...(expiringAt
        ? [['expires_on', '<=', shiftCalendarDate(expiringAt, EXPIRY_WARNING_DAYS)]]
        : []),
    ],
    orderBy: expiringAt ? ['expires_on', 'asc'] : ['created_at', 'desc'],
  };
};

export const folderList = (user, kind) => ({
  path: 'folders',
  where: equalTo({ audience: isField(user) ? 'field' : 'desk', kind, empty: false }),
  orderBy: ['updated_at', 'desc'],
});

const create = ({ user, newId }, { media, ...values }) =>
  createOperation(user, `files/${newId()}`, values, { media });

export const fileOperations = {
  create,
  edit: (context, file, values) => changeOperation(file, 'edit', values),
  remove: (context, file) => changeOperation(file, 'delete'),
  renew: (context, file, values) => {
    const { rfp_id, bid_id } = file;
    const successor = create(context, { ...values, rfp_id, bid_id, replaces_id: file.id });
    return [successor, changeOperation(file, 'renew', { successor_id: idOf(successor.path) })];
  },
};
