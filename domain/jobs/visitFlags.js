import { without } from '../shared/values.js';
import { HOUR } from '../time/durations.js';
import { visitsOf } from './visitRecords.js';
import { hasTime, isOpen, lastLeftAt } from './visits.js';

const LONGEST_VISIT = 16 * HOUR;
const LONGEST_OVERRUN = 3 * HOUR;

const isTooLong = (length, { scheduled_start: start, scheduled_end: end }) =>
  length > LONGEST_VISIT || (end !== null && length > end - start + LONGEST_OVERRUN);

const TESTS = {
  missing: (visit) => !hasTime(visit),
  reversed: ({ arrived_at, left_at }) => left_at !== null && left_at < arrived_at,
  long: (visit, now) =>
    hasTime(visit) && isTooLong((visit.left_at ?? now) - visit.arrived_at, visit),
  overlap: (visit) => visit.overlaps,
  clock: (visit) => visit.clock_wrong,
  late: (visit) => visit.sent_late,
  offJob: (visit) => visit.off_job,
};

/** What a supervisor has still to look at in a visit record. An open one is measured up to `now`. */
export const flagsOf = (visit, now) =>
  without(Object.keys(TESTS), visit.accepted).filter((flag) => TESTS[flag](visit, now));

const isInDoubt = (visit) => isOpen(visit) || flagsOf(visit).length > 0;

/** From the first arrival to the last departure, or null if there is none or one is in doubt. */
export const visitedSpanOf = (order) => {
  const visits = visitsOf(order).filter(hasTime);
  if (visits.length === 0 || visits.some(isInDoubt)) return null;
  return {
    started_at: Math.min(...visits.map(({ arrived_at }) => arrived_at)),
    completed_at: lastLeftAt(order),
  };
};

/** How long a completed job took, first arrival to last departure, or null if that is in doubt. */
export const timeOnSiteOf = (order) => {
  if (!order.visits.some(hasTime)) {
    const length = order.completed_at - order.started_at;
    return length > 0 && !isTooLong(length, order) ? length : null;
  }
  const span = visitedSpanOf(order);
  return span && span.completed_at - span.started_at;
};
