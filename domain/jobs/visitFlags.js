import { pick, without } from '../shared/values.js';
import { HOUR } from '../time/durations.js';
import { visitsOf } from './visitRecords.js';
import { hasTime, isOpen } from './visits.js';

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

const spanOf = (visits) => ({
  started_at: Math.min(...visits.map(({ arrived_at }) => arrived_at)),
  completed_at: Math.max(...visits.map(({ left_at }) => left_at)),
});

const isInDoubt = (visit) => isOpen(visit) || flagsOf(visit).length > 0;

const wasCorrected = ({ corrections }) => corrections.some(({ type }) => type === 'corrected');

/** When a job was worked: as Start and Complete were tapped, until a completed one's time is put right. */
export const workedSpanOf = (order) => {
  const isPutRight = order.completed_at && order.visits.some(wasCorrected);
  const visits = isPutRight ? visitsOf(order).filter(hasTime) : [];
  return visits.length > 0 && !visits.some(isInDoubt)
    ? spanOf(visits)
    : pick(order, ['started_at', 'completed_at']);
};

/** How long a completed job took, first arrival to last departure, or null if that is in doubt. */
export const timeOnSiteOf = (order) => {
  const visits = visitsOf(order).filter(hasTime);
  if (visits.length === 0) {
    const length = order.completed_at - order.started_at;
    return length > 0 && !isTooLong(length, order) ? length : null;
  }
  const { started_at, completed_at } = spanOf(visits);
  return visits.some(isInDoubt) ? null : completed_at - started_at;
};
