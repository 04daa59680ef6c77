import { startOfDay } from 'date-fns/startOfDay';
import { localMidnightOf } from '#domain/time/calendar';
import { DAY } from '#domain/time/durations';
import { reviseChecklist } from '#domain/jobs/checklist';
import { UNFINISHED_ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { startsForOthers } from '#domain/jobs/permissions';
import { openVisitOf } from '#domain/jobs/visits';
import { isField } from '#domain/people/roles';
import { readableBy } from '#domain/records/registry';
import { unique, without } from '#domain/shared/values';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo, mostValuesIn } from './filters.js';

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

const starting = (operator, day) =>
  day ? [['scheduled_start', operator, localMidnightOf(day).getTime()]] : [];

/** It runs forwards `from` a day or backwards from `before` one. With neither, history runs backwards. */
export const orderList = (user, { status, assignee, client, site, from, before, ticket }) => {
  const isHistory = before || (!from && (!status || FINISHED.includes(status)));
  return {
    ...(assignee ? { path } : readableBy(user, path)),
    where: [
      ...equalTo({
        status: status === 'unfinished' ? UNFINISHED_ORDER_STATUSES : status,
        // A site has one client, and asking for both would take more indexes.
        ...(site ? { site_id: site } : { client_id: client }),
        ticket_id: ticket,
      }),
      ...(assignee ? [onCrew({ id: assignee })] : []),
      ...starting('>=', from),
      ...starting('<', before),
    ],
    orderBy: ['scheduled_start', isHistory ? 'desc' : 'asc'],
  };
};

/** Whether a list that names no day opens on today. A person's work to do is shown whole, overdue too. */
export const startsFromToday = ({ status, assignee, before }) =>
  !before && !FINISHED.includes(status) && !(status === 'unfinished' && assignee);

/** How many clients or sites one list can be asked for. */
export const mostPlacesFor = (user, { status, assignee }) =>
  mostValuesIn(orderList(user, { status, assignee }));

export const orderNumbered = (user, number) => ({
  ...readableBy(user, path),
  where: equalTo({ number }),
  orderBy: ['scheduled_start', 'asc'],
});

// The server would end them too, but the phone must show it with no signal.
const leavingOthers = (user, order, heldOrders = []) =>
  heldOrders
    .filter((other) => other.id !== order.id && openVisitOf(user.id, other))
    .map((other) => changeOperation(other, 'leave', { ended_by: 'next_job' }));

export const orderOperations = {
  create: ({ user, newId }, values) => createOperation(user, `${path}/${newId()}`, values),
  edit: ({ newId }, order, { checklist = order.checklist, ...values }) => [
    changeOperation(order, 'edit', {
      ...values,
      checklist: reviseChecklist(order, checklist, newId()),
    }),
    changeOperation(order, 'assign', values),
  ],
  cover: (context, job, missing, standInId) => {
    const { day, isMade, presentIds, needsCover, clashes, ...order } = job;
    const isForeseen = order.is_routine && order.number === null;
    // They may still be on the server's version, if their absence has yet to be sent.
    const seen = { ...order, assignee_ids: unique([...order.assignee_ids, ...missing]) };
    const assignee_ids = [...without(order.assignee_ids, missing), standInId];
    return changeOperation(seen, 'assign', { assignee_ids }, isForeseen && { basis: order });
  },
  decline: (context, order, declines) => changeOperation(order, 'decline', { declines }),
  cancel: (context, order, cancel_reason) =>
    changeOperation(order, 'move', { status: 'cancelled', cancel_reason }),

  start: ({ user }, order, heldOrders) => [
    ...(startsForOthers(user, order) ? [] : leavingOthers(user, order, heldOrders)),
    changeOperation(order, 'move', { status: 'in_progress' }),
  ],
  arrive: ({ user }, order, heldOrders) => [
    ...leavingOthers(user, order, heldOrders),
    changeOperation(order, 'arrive'),
  ],
  locate: (context, order, { latitude, longitude, accuracy }) =>
    changeOperation(order, 'locate', {
      start_lat: latitude,
      start_lng: longitude,
      start_accuracy: accuracy >= 0 ? accuracy : null,
    }),
  tick: (context, order, line) => changeOperation(order, 'tick', line),
  untick: (context, order, line) => changeOperation(order, 'untick', line),
  leave: (context, order) => changeOperation(order, 'leave'),
  complete: (context, order, [photo]) =>
    changeOperation(order, 'move', { status: 'completed' }, { refs: [photo.path] }),

  markChecked: (context, order, findings) => changeOperation(order, 'markChecked', findings),
  unmarkChecked: (context, order, findings) => changeOperation(order, 'unmarkChecked', findings),
  acceptVisit: (context, order, { id, user_id }) =>
    changeOperation(order, 'acceptVisit', { visit_id: id, user_id }),
  correctVisit: (context, order, values) => changeOperation(order, 'correctVisit', values),
};
