import { shortHash } from '../shared/shortHash.js';
import { pick, same } from '../shared/values.js';
import { isFinal } from './orderStatus.js';
import { wasTakenOff } from './permissions.js';

/**
 * One person's time on one job. An order holds its own in `visits`.
 * @typedef {object} Visit
 * @property {string} id
 * @property {string} user_id
 * @property {?number} arrived_at Null for a crew member who has no time on the job.
 * @property {?number} left_at
 * @property {?('leave' | 'complete' | 'next_job' | 'correction')} ended_by Their own Complete counts
 *   as "leave", and "complete" is someone else's.
 * @property {boolean} clock_wrong One of its times came from a clock that was found to be wrong.
 * @property {boolean} sent_late One of its times took over two weeks to reach the server.
 * @property {boolean} off_job It began once the job was over, or got a time once its person was off
 *   the crew or said not to have worked.
 * @property {boolean} overlaps With another of that person's.
 * @property {string[]} accepted The flags that a supervisor has passed, for these times.
 * @property {object[]} corrections Each `{ type, by, at, reason }`, and as `was` the times before.
 */

export const TIMES = ['arrived_at', 'left_at'];

export const hasTime = (visit) => visit.arrived_at !== null;
export const isOpen = (visit) => hasTime(visit) && visit.left_at === null;

/** Null until it has ended, or if it ends before it begins. */
export const lengthOf = ({ arrived_at, left_at }) =>
  left_at === null || left_at < arrived_at ? null : left_at - arrived_at;

export const visitsBy = (userId, { visits }) => visits.filter(({ user_id }) => user_id === userId);
export const openVisitOf = (userId, order) => visitsBy(userId, order).find(isOpen);

/** Nobody has come to it yet. */
export const isAwaited = ({ status, visits }) => status === 'scheduled' && !visits.some(hasTime);

/** When the last person went, or null if nobody came or someone is still there. */
export const lastLeftAt = ({ visits }) =>
  visits.some(hasTime) && !visits.some(isOpen)
    ? Math.max(...visits.map(({ left_at }) => left_at))
    : null;

/** Someone worked on it, though its status does not say so. */
export const wasWorkedAnyway = ({ status, visits }) =>
  ['scheduled', 'cancelled'].includes(status) && visits.some(hasTime);

/** A person's visit that has no times yet: the one that the order holds, or else a new one. */
export const blankVisitOf = (userId, order) => {
  const theirs = visitsBy(userId, order);
  return (
    theirs.find((visit) => !hasTime(visit)) ?? {
      id: `${userId}-${shortHash(order.id)}-${theirs.length + 1}`,
      user_id: userId,
      arrived_at: null,
      left_at: null,
      ended_by: null,
      clock_wrong: false,
      sent_late: false,
      off_job: false,
      overlaps: false,
      accepted: [],
      corrections: [],
    }
  );
};

export const withVisit = (order, visit) => ({
  ...order,
  visits: order.visits.some(({ id }) => id === visit.id)
    ? order.visits.map((each) => (each.id === visit.id ? visit : each))
    : [...order.visits, visit],
});

/** For times that come from taps. Nobody answers for those of someone who was taken off the crew. */
export const withTappedVisit = (order, visit) => {
  const before = order.visits.find(({ id }) => id === visit.id);
  const hasMoved = !before || !same(pick(before, TIMES), pick(visit, TIMES));
  const isOffJob = hasMoved && wasTakenOff(visit.user_id, order);
  return withVisit(order, isOffJob ? { ...visit, off_job: true } : visit);
};

// Below, a `tap` is `{ at, isClockWrong, isStale }`.
const retimed = (visit, times, { isClockWrong = false, isStale = false }) => ({
  ...visit,
  ...times,
  clock_wrong: visit.clock_wrong || isClockWrong,
  sent_late: visit.sent_late || isStale,
  accepted: [],
});

/**
 * Ends may arrive in any order. A person's own Leave stands over what others' taps implied, and of
 * those the earliest stands. Only another correction changes a corrected end.
 */
const endVisit = (visit, ended_by, tap) => {
  if (!hasTime(visit) || ['leave', 'correction'].includes(visit.ended_by)) return visit;
  const stands = isOpen(visit) || ended_by === 'leave' || tap.at < visit.left_at;
  return stands ? retimed(visit, { left_at: tap.at, ended_by }, tap) : visit;
};

export const withArrival = (order, userId, tap) => {
  if (visitsBy(userId, order).some((each) => isOpen(each) || each.arrived_at === tap.at))
    return order;
  const visit = retimed(blankVisitOf(userId, order), { arrived_at: tap.at }, tap);
  const wasCompletedSince = order.status === 'completed' && tap.at <= order.completed_at;
  const wasExpected = wasCompletedSince ? order.assignee_ids.includes(userId) : !isFinal(order);
  const wasStruck = visit.corrections.length > 0;
  return withTappedVisit(order, {
    ...(wasCompletedSince ? endVisit(visit, 'complete', { at: order.completed_at }) : visit),
    off_job: !wasExpected || wasStruck,
  });
};

const lastVisitOf = (userId, order) =>
  openVisitOf(userId, order) ?? visitsBy(userId, order).filter(hasTime).at(-1);

export const withDeparture = (order, userId, ended_by, tap) => {
  const visit = lastVisitOf(userId, order);
  return visit ? withTappedVisit(order, endVisit(visit, ended_by, tap)) : order;
};

/** Complete is its user's own Leave, unless they had already gone on to another job. */
export const withOwnCompletion = (order, userId, tap) => {
  const visit = lastVisitOf(userId, order);
  const hadGone = visit?.ended_by === 'next_job' && visit.left_at <= tap.at;
  return hadGone ? order : withDeparture(order, userId, 'leave', tap);
};

/** Ends every visit that had begun, and gives a blank one to each of the crew who has none. */
export const withCompletion = (order, tap) => {
  const { visits } = order.visits
    .filter((visit) => visit.arrived_at <= tap.at || tap.isClockWrong)
    .map((visit) => endVisit(visit, 'complete', tap))
    .reduce(withTappedVisit, order);
  const absent = order.assignee_ids.filter((id) => visitsBy(id, order).length === 0);
  return { ...order, visits: [...visits, ...absent.map((id) => blankVisitOf(id, order))] };
};

const overlap = (a, b) =>
  lengthOf(a) > 0 && lengthOf(b) > 0 && a.arrived_at < b.left_at && b.arrived_at < a.left_at;

/** One person's visit records, once each arrival has ended the visit before and overlaps are marked. */
export const reconciled = (visits) => {
  const byArrival = visits.filter(hasTime).sort((a, b) => a.arrived_at - b.arrived_at);
  const ended = visits.map((visit) => {
    const next = byArrival.find(
      (other) => other.order_id !== visit.order_id && other.arrived_at > visit.arrived_at,
    );
    // A doubtful time may end a visit, but does not cut short one that has an end.
    if (!next || (next.clock_wrong && !isOpen(visit))) return visit;
    return endVisit(visit, 'next_job', { at: next.arrived_at, isClockWrong: next.clock_wrong });
  });
  return ended.map((visit) => ({
    ...visit,
    overlaps: ended.some((other) => other !== visit && overlap(visit, other)),
  }));
};
