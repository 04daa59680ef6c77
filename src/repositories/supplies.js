import { UNFINISHED_TICKET_STATUSES } from '#domain/kinds/tickets';
import { SUPPLIES } from '#domain/reporting/categories';
import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

export const supplyDirectory = {
  path: 'supplyItems',
  keep: DIRECTORY,
  orderBy: ['name', 'asc'],
  seldomChanges: true,
};

export const openSupplyRequests = {
  path: 'tickets',
  where: equalTo({ category: SUPPLIES, status: UNFINISHED_TICKET_STATUSES }),
  orderBy: ['created_at', 'desc'],
};

export const supplyItemOperations = {
  /** A starter has no record until it is first changed. */
  save: ({ user, newId }, item, values) =>
    item?.created_by
      ? changeOperation(item, 'edit', values)
      : createOperation(user, `supplyItems/${item?.id ?? newId()}`, values),
};
