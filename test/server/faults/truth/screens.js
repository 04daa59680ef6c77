import { fileList } from '../../../../src/repositories/files.js';
import { notificationList } from '../../../../src/repositories/notifications.js';
import { doneTasks } from '../../../../src/repositories/tasks.js';
import { ticketList } from '../../../../src/repositories/tickets.js';
import { orderList } from '../../../../src/repositories/workOrders.js';
import { shownRows, totalsOf } from '../../../support/copyRig.js';

export { shownRows };

/** The lists that a user can open. Short pages, so that rows often leave them or lie beyond them. */
export const screensOf = (user) => {
  const lists = {
    'open tickets': ticketList(user, { status: 'open' }),
    'resolved tickets': ticketList(user, { status: 'resolved' }),
    'unassigned tickets': ticketList(user, { status: 'unfinished', assignee: 'nobody' }),
    'scheduled orders': orderList(user, { status: 'scheduled' }),
    'completed orders': orderList(user, { status: 'completed' }),
    files: fileList(user, {}),
    'done tasks': doneTasks(user),
    notifications: notificationList(user),
  };
  return Object.fromEntries(
    Object.entries(lists).flatMap(([name, spec]) => [
      [name, { ...spec, limit: 4 }],
      [`the count of ${name}`, totalsOf(spec)],
    ]),
  );
};

export const openScreen = ({ reads }, spec) => (spec.isTotals ? reads.count : reads.browse)(spec);

export const shownCount = ({ copy }, spec) => copy.listOf(spec)?.tally.totals?.count;
