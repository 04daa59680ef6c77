import { pick } from '../shared/values.js';
import { plannedLengthOf } from './orderTimes.js';
import { timeOnSiteOf, visitedSpanOf } from './visitFlags.js';
import { hasTime, isAwaited, lastLeftAt } from './visits.js';

const LEAST_SHARE_OF_PLAN = 0.5;

export const OUTCOMES = ['done', 'missed', 'closed', 'cancelled', 'open'];

export const isTooShort = (length, order) => length < plannedLengthOf(order) * LEAST_SHARE_OF_PLAN;

/** Whoever closed it knew of no start. */
export const wasClosedAsNoShow = ({ cancel_reason, started_at }) =>
  cancel_reason === 'missed' && !started_at;

// Its crew was at work with no signal, and a supervisor has since passed their time.
const wasDoneAfterAll = (order) => {
  const length = timeOnSiteOf(order);
  const wasPassed = (visit) => hasTime(visit) && visit.corrections.length > 0;
  return order.visits.some(wasPassed) && length !== null && !isTooShort(length, order);
};

/** Whether an order counts as done on the Board, for billing and to its client. */
export const wasDone = (order) =>
  order.status === 'completed' || (wasClosedAsNoShow(order) && wasDoneAfterAll(order));

const wasCorrected = ({ corrections }) => corrections.some(({ type }) => type === 'corrected');

const wasLeftUnfinished = (order) => order.completed_at > Math.max(order.due_at, lastLeftAt(order));

/** When a job was worked: as Start and Complete were tapped, unless its visits are known to be truer. */
export const workedSpanOf = (order) => {
  const goesByVisits = order.completed_at
    ? order.visits.some(wasCorrected) || wasLeftUnfinished(order)
    : wasDone(order);
  return (goesByVisits && visitedSpanOf(order)) || pick(order, ['started_at', 'completed_at']);
};

/** One of `OUTCOMES`. */
export const outcomeOf = (order, now) => {
  const { status, cancel_reason, due_at } = order;
  if (wasDone(order)) return 'done';
  if (status === 'cancelled')
    return ['missed', 'closed'].includes(cancel_reason) ? cancel_reason : 'cancelled';
  return due_at < now && isAwaited(order) ? 'missed' : 'open';
};
