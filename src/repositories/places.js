import { startOfDay } from 'date-fns/startOfDay';
import { UNFINISHED_ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { UNFINISHED_TICKET_STATUSES } from '#domain/kinds/tickets';
import { readableBy } from '#domain/records/registry';
import { equalTo } from './filters.js';
import { orderList } from './workOrders.js';

// A `place` is `{ site_id }` or `{ client_id }`.

export const nextOrdersAt = (user, place, now) => ({
  ...readableBy(user, 'workOrders'),
  where: [
    ...equalTo({ ...place, status: UNFINISHED_ORDER_STATUSES }),
    ['due_at', '>=', startOfDay(now).getTime()],
  ],
  orderBy: ['due_at', 'asc'],
});

export const lastOrdersAt = (user, { site_id, client_id }) =>
  orderList(user, { site: site_id, client: client_id, status: 'completed' });

export const openTicketsAt = (user, place) => ({
  ...readableBy(user, 'tickets'),
  where: equalTo({ ...place, status: UNFINISHED_TICKET_STATUSES }),
  orderBy: ['created_at', 'desc'],
});
