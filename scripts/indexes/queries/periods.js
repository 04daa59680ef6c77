import { monthOf } from '#domain/time/periods';
import { ordersIn, ticketsReportedIn } from '#repositories/periods';
import { A_DAY } from '../samples.js';

const month = monthOf(A_DAY);

export const app = (user) =>
  user.role === 'field'
    ? []
    : [ordersIn('UTC', month), ordersIn('UTC', month, 'client'), ticketsReportedIn('UTC', month)];
