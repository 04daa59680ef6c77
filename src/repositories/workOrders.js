import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { localMidnightOf } from '#domain/time/calendar';
import { DAY } from '#domain/time/durations';
import { UNFINISHED_ORDER_STATUSES } from '#domain/kinds/workOrders';
import { isField } from '#domain/people/roles';
import { LONGEST_ORDER } from '#domain/jobs/orderTimes';
import { readableBy } from '#domain/records/registry';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

const path = 'workOrders';
const FINISHED = ['completed', 'cancelled'];

const onCrew = ({ id }) => ['assignee_ids', 'array-contains', id];

// A supervisor creates hundreds of orders, so only field staff count what they created as their own.
const ownedBy = (user) => [
  onCrew(user),
  ...(isField(user) ? equalTo({ created_by: user.id }) : []),
];

export const ownOrders = (user) => ({
  path,
  keep: 'ownOrders',
  where: equalTo({ status: UNFINISHED_ORDER_STATUSES }),
  anyOf: ownedBy(user),
  orderBy: ['scheduled_start', 'asc'],
});

export const ownRecentOrders = (user, now) => ({
  path,
  keep: 'ownRecentOrders',
  where: [...equalTo({ status: FINISHED }), ['due_at', '>=', startOfDay(now - DAY).getTime()]],
  anyOf: ownedBy(user),
  orderBy: ['due_at', 'asc'],
});

// The lower bound changes no answer. It keeps the server from scanning years of history.
const overlapping = (day) => {
  const start = localMidnightOf(day).getTime();
  return [
    ['scheduled_start', '>=', start - LONGEST_ORDER],
    ['scheduled_start', '<=', endOfDay(start).getTime()],
    ['due_at', '>=', start],
  ];
};

/** Work to come runs from the earliest, and history from the latest. */
export const orderList = (user, { status, assignee, client, day, missed, ticket }) => {
  const isHistory = !day && (!status || FINISHED.includes(status));
  return {
    ...(assignee ? { path } : readableBy(user, path)),
    where: [
      ...equalTo({
        status: status === 'unfinished' ? UNFINISHED_ORDER_STATUSES : status,
        client_id: client,
        ticket_id: ticket,
        start_missed: missed && true,
      }),
      ...(assignee ? [onCrew({ id: assignee })] : []),
      ...(day ? overlapping(day) : []),
    ],
    orderBy: ['scheduled_start', isHistory ? 'desc' : 'asc'],
  };
};

export const orderOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  createSeries: ({ user, newId }, values) => createOperation(user, `series/${newId()}`, values),
  editOnward: (context, order, values) => [
    changeOperation(order, 'editOnward', values),
    changeOperation(order, 'assignOnward', values),
  ],
  cancelOnward: (context, order) => changeOperation(order, 'cancelOnward', { status: 'cancelled' }),
  edit: (context, order, values) => [
    changeOperation(order, 'edit', values),
    changeOperation(order, 'assign', values),
  ],
  start: (context, order) => changeOperation(order, 'move', { status: 'in_progress' }),
  locate: (context, order, { latitude, longitude }) =>
    changeOperation(order, 'locate', { start_lat: latitude, start_lng: longitude }),
  tick: (context, order, key, done) => changeOperation(order, 'tick', { key, done }),
  complete: (context, order, [photo]) =>
    changeOperation(order, 'move', { status: 'completed' }, { refs: [photo.path] }),
  cancel: (context, order) => changeOperation(order, 'move', { status: 'cancelled' }),
};
