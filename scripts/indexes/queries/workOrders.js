import { orderList } from '#repositories/workOrders';
import { A_DAY, combinations, matching } from '../samples.js';

export const app = (user) => [
  ...combinations({
    status: ['unfinished', 'completed'],
    assignee: [user.id],
    client: ['c'],
    day: [A_DAY],
  }).map((filters) => orderList(user, filters)),
  ...combinations({ status: ['scheduled', 'completed'], assignee: [user.id] }).map((filters) =>
    orderList(user, { ...filters, missed: true }),
  ),
  orderList(user, { ticket: 'own' }),
];

export const server = [matching('workOrders', 'series_id', 'status')];
