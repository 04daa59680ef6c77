import { isField } from '#domain/people/roles';
import { spanFrom } from '#domain/schedule/spans';
import {
  irregularOrders,
  lastDoneAt,
  ordersBegunOn,
  ordersIn,
  ordersOfSeries,
  ordersOn,
} from '#repositories/schedule';
import { A_DAY } from '../samples.js';

const ZONE = 'UTC';

export const app = (user) => [
  ordersIn(spanFrom(A_DAY, 1), ZONE, user.id),
  ...(isField(user)
    ? []
    : [
        ordersBegunOn(A_DAY, ZONE),
        ordersOn(A_DAY, ZONE, 'p'),
        ordersOfSeries(A_DAY, ZONE, 's'),
        irregularOrders(A_DAY, ZONE),
        lastDoneAt(['s']),
      ]),
];

const from =
  (path, range) =>
  (field, operator = '==') => ({
    path,
    where: [
      [field, operator, null],
      [range, '>=', 0],
    ],
    orderBy: [range, 'asc'],
  });
const coming = from('workOrders', 'scheduled_start');

export const server = [
  from('workOrders', 'series_day')('series_id'),
  from('absences', 'last_day')('user_id'),
  coming('client_id'),
  coming('site_id'),
  coming('series_id'),
  coming('absent_ids', 'array-contains'),
];
