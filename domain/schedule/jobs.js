import { isFinal } from '../jobs/orderStatus.js';
import { groupBy, unique, without } from '../shared/values.js';
import { HOUR } from '../time/durations.js';
import { workingDayOf } from '../time/workingDays.js';
import { absenceOn, jobKeyOf } from './cover.js';
import { hasOrderOn } from './making.js';
import { hasLeft } from './schedule.js';
import { daysOf, isInSpan, latestOf } from './spans.js';
import { wantedOn, wantedOrder } from './wanted.js';

/**
 * A job is an order as the schedule wants it, made yet or not, with:
 *
 * @typedef {object} Job
 * @property {string} day Its working day.
 * @property {boolean} isMade
 * @property {string[]} presentIds Those of its crew who are active, not away and have not declined.
 * @property {boolean} needsCover
 * @property {{ user_id: string, job_id: string }[]} clashes Where else its crew is due meanwhile.
 */

// A job with no end has no known length, so only its first hour is held against anyone.
export const endOf = ({ scheduled_start, scheduled_end }) =>
  scheduled_end ?? scheduled_start + HOUR;

export const placeIdOf = ({ site_id, client_id }) => site_id ?? client_id;

export const doClash = (a, b) =>
  placeIdOf(a) !== placeIdOf(b) && a.scheduled_start < endOf(b) && b.scheduled_start < endOf(a);

/** The orders that some series want in a span, but for those whose keys are `known`. */
export const foreseenOrders = (allSeries, { first_day, last_day }, known, schedule) => {
  const days = [...daysOf({ first_day: latestOf([first_day, schedule.today]), last_day })];
  return allSeries.flatMap((series) =>
    days.flatMap((day) => {
      const isKnown = known.has(jobKeyOf({ series_id: series.id, series_day: day }));
      const order = !isKnown && wantedOn(series, day, schedule);
      const isMade = hasOrderOn(series, day, schedule);
      return order && (isMade || order.due_at >= schedule.now) ? { ...order, isMade } : [];
    }),
  );
};

/** An order as a Job, but for its clashes. */
export const asJob = (order, schedule) => {
  const day = workingDayOf(schedule.zone, order.scheduled_start);
  const hasCome = (id) => order.visits.some(({ user_id }) => user_id === id);
  const declined = order.assignee_ids.filter(
    (id) => order.declined_ids.includes(id) && !hasCome(id),
  );
  const presentIds = without(order.assignee_ids, declined).filter(
    (id) => !hasLeft(schedule, id) && !absenceOn(schedule, id, day),
  );
  const isShort = presentIds.length === 0 || declined.length > 0;
  const needsCover = order.status === 'scheduled' && isShort;
  return { isMade: true, ...order, day, presentIds, needsCover };
};

/** Those whom a job lacks, with nobody in their place. */
export const missingFrom = ({ assignee_ids, presentIds, covers }) =>
  unique([
    ...without(assignee_ids, presentIds),
    ...covers.flatMap(({ user_id, stand_in_id }) => (stand_in_id ? [] : user_id)),
  ]);

/** Each person's unfinished jobs, as `{ user_id, job }`. */
export const bookingsOf = (jobs) =>
  groupBy(
    jobs
      .filter((job) => !isFinal(job))
      .flatMap((job) => job.presentIds.map((user_id) => ({ user_id, job }))),
    ({ user_id }) => user_id,
  );

const withClashes = (jobs) => {
  const bookings = bookingsOf(jobs);
  const clashesOf = (job) =>
    job.presentIds
      .flatMap((id) => bookings.get(id))
      .filter((other) => doClash(job, other.job))
      .map(({ user_id, job: other }) => ({ user_id, job_id: other.id }));
  return jobs.map((job) => ({ ...job, clashes: isFinal(job) ? [] : clashesOf(job) }));
};

/** Orders as jobs of a span, by their start. */
export const asJobs = (orders, span, schedule) =>
  withClashes(
    orders
      .map((order) => asJob(order, schedule))
      .filter(({ day }) => isInSpan(span, day))
      .sort((a, b) => a.scheduled_start - b.scheduled_start || (a.id < b.id ? -1 : 1)),
  );

/**
 * The jobs of a span: `orders`, and what `allSeries` want besides. The orders need include only
 * those that have begun or are not `is_routine`, since the rest are as their series want them.
 */
export const jobsIn = (span, orders, schedule, allSeries = [...schedule.series.values()]) =>
  asJobs(
    [
      ...orders.map((order) => wantedOrder(order, schedule)),
      ...foreseenOrders(allSeries, span, new Set(orders.map(jobKeyOf)), schedule),
    ],
    span,
    schedule,
  );
