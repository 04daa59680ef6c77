import { HOUR, MINUTE } from '../time/durations.js';
import { isOnCrew } from './permissions.js';
import { openVisitOf, visitsBy } from './visits.js';

const EARLIEST_START = 2 * HOUR;
const SHORTEST_JOB = 5 * MINUTE;

export const isTooEarly = (order, now) =>
  order.status === 'scheduled' && order.scheduled_start - now > EARLIEST_START;

export const hasJustBegun = (order, now) => now - order.started_at < SHORTEST_JOB;

/** Why Start asks first, or null if it need not. */
export const doubtAboutStart = (person, order, now) => {
  if (!isOnCrew(person, order)) return order.assignee_ids.length > 0 ? 'forCrew' : 'noCrew';
  return isTooEarly(order, now) ? 'early' : null;
};

export const canArrive = (person, order) =>
  order.status === 'in_progress' && isOnCrew(person, order) && !openVisitOf(person.id, order);

/** Of a person's unfinished orders. One that they have left gives way to any that they can begin. */
export const nextJobOf = (person, orders, now) => {
  const waiting = orders
    .filter((order) => order.status === 'in_progress' || order.due_at >= now)
    .sort((a, b) => a.scheduled_start - b.scheduled_start);
  return (
    waiting.find((order) => openVisitOf(person.id, order)) ??
    waiting.find(
      (order) =>
        visitsBy(person.id, order).length === 0 && order.scheduled_start - now <= EARLIEST_START,
    ) ??
    waiting[0] ??
    null
  );
};
