import { plannedLengthOf } from './orderTimes.js';
import { timeOnSiteOf } from './visitFlags.js';
import { hasTime, isAwaited } from './visits.js';

const LEAST_SHARE_OF_PLAN = 0.5;

export const OUTCOMES = ['done', 'missed', 'closed', 'cancelled', 'open'];

export const isTooShort = (length, order) => length < plannedLengthOf(order) * LEAST_SHARE_OF_PLAN;

// Its crew was at work with no signal, and a supervisor has since passed their time.
const wasDoneAfterAll = (order) => {
  const length = timeOnSiteOf(order);
  const wasPassed = (visit) => hasTime(visit) && visit.corrections.length > 0;
  return order.visits.some(wasPassed) && length !== null && !isTooShort(length, order);
};

/** Whether an order counts as done on the Board, for billing and to its client. */
export const wasDone = (order) =>
  order.status === 'completed' || (order.cancel_reason === 'missed' && wasDoneAfterAll(order));

/** One of `OUTCOMES`. */
export const outcomeOf = (order, now) => {
  const { status, cancel_reason, due_at } = order;
  if (wasDone(order)) return 'done';
  if (status === 'cancelled')
    return ['missed', 'closed'].includes(cancel_reason) ? cancel_reason : 'cancelled';
  return due_at < now && isAwaited(order) ? 'missed' : 'open';
};
