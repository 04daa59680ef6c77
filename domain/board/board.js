import { hasMissedStart } from '../jobs/orderStatus.js';
import { wasDone } from '../jobs/outcomes.js';
import { isAwaited, lastLeftAt } from '../jobs/visits.js';
import { groupBy } from '../shared/values.js';
import { MINUTE } from '../time/durations.js';
import { findingsOf } from './findings.js';

/**
 * A Job as the Board shows it.
 *
 * @typedef {object} Entry
 * @property {string} id
 * @property {import('../schedule/jobs.js').Job} job
 * @property {string} state One of `STATES`.
 * @property {object[]} findings
 * @property {boolean} isNoShow Its start is past and nobody has come.
 * @property {number} delay How long its start or its end has been awaited.
 */

/** The worst first. */
export const STATES = [
  ...['needsCover', 'noStart', 'unfinished', 'overrunning', 'toCheck'],
  ...['underWay', 'toCome', 'done', 'cancelled'],
];

// Sooner than the alerts go out, because a row on the Board wakes nobody.
const GRACE = 10 * MINUTE;

/** When it is due, or sooner if it began early. */
const expectedEndOf = ({ scheduled_start, started_at, due_at }) =>
  due_at - Math.max(0, scheduled_start - (started_at ?? scheduled_start));

const delayOf = (job, now) => {
  if (isAwaited(job)) return now - job.scheduled_start;
  return job.status === 'in_progress' ? now - expectedEndOf(job) : 0;
};

const stateOf = ({ job, findings, isNoShow, delay }, today) => {
  if (isAwaited(job)) {
    if (job.needsCover && job.day >= today) return 'needsCover';
    return isNoShow ? 'noStart' : 'toCome';
  }
  if (job.status === 'in_progress') {
    if (delay <= GRACE) return 'underWay';
    return lastLeftAt(job) ? 'unfinished' : 'overrunning';
  }
  if (findings.length > 0) return 'toCheck';
  return wasDone(job) ? 'done' : 'cancelled';
};

export const entryOf = (job, { sites, today }, now) => {
  const delay = delayOf(job, now);
  const facts = {
    job,
    delay,
    findings: findingsOf(job, sites.get(job.site_id), now),
    isNoShow: isAwaited(job) && (delay > GRACE || hasMissedStart(job)),
  };
  return { id: job.id, ...facts, state: stateOf(facts, today) };
};

/** Once a job has begun, its crew has chosen. */
export const clashesOf = (job) => (job.status === 'scheduled' ? job.clashes : []);

const hasWarning = ({ job, findings }) => findings.length > 0 || clashesOf(job).length > 0;

const worstFirst = (a, b) =>
  STATES.indexOf(a.state) - STATES.indexOf(b.state) ||
  hasWarning(b) - hasWarning(a) ||
  a.job.scheduled_start - b.job.scheduled_start;

/** A day's `entries`, their `counts` by state, and how many are `done` of the `total` to be done. */
export const boardOf = (jobs, schedule, now) => {
  const entries = jobs.map((job) => entryOf(job, schedule, now)).sort(worstFirst);
  const byState = groupBy(entries, ({ state }) => state);
  // A missed job still counts against the night. One that was called off does not.
  const owed = jobs.filter((job) => job.status !== 'cancelled' || job.cancel_reason === 'missed');
  return {
    entries,
    counts: Object.fromEntries([...byState].map(([state, { length }]) => [state, length])),
    done: owed.filter(wasDone).length,
    running: owed.filter(({ status }) => status === 'in_progress').length,
    total: owed.length,
  };
};

/** How many of some jobs lack a crew, and how many clash. */
export const troubleAmong = (jobs) => ({
  gaps: jobs.filter(({ needsCover }) => needsCover).length,
  clashes: jobs.filter((job) => clashesOf(job).length > 0).length,
});
