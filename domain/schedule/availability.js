import { absenceOn } from './cover.js';
import { bookingsOf, doClash, placeIdOf } from './jobs.js';
import { ruleOn } from './rules.js';

/**
 * How well someone suits some jobs.
 *
 * @typedef {object} Candidate
 * @property {object} person
 * @property {object} [absence] That keeps them away on one of the days.
 * @property {object[]} busyWith Their other jobs at the same times.
 * @property {number} [longWeek] How long their workweek would be, if it would pass 40 hours.
 * @property {boolean} hasWorkedThere
 */

/** What counts against a candidate, the worst first. */
const DRAWBACKS = [
  ({ absence }) => Boolean(absence),
  ({ busyWith }) => busyWith.length > 0,
  ({ longWeek }) => Boolean(longWeek),
  ({ hasWorkedThere }) => !hasWorkedThere,
  ({ person }) => person.role !== 'field',
];

const bestFirst = (a, b) =>
  DRAWBACKS.map((applies) => applies(a) - applies(b)).find(Boolean) ??
  a.busyWith.length - b.busyWith.length;

/** `people` as candidates for the `wanted` jobs, given all `jobs` of those days and some `history`. */
export const candidatesFor = (wanted, people, { jobs, history, schedule, longWeeks }) => {
  const places = new Set(wanted.map(placeIdOf));
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const bookings = bookingsOf(jobs.filter(({ id }) => !wantedIds.has(id)));
  const rules = [...schedule.series.values()].map((series) => ruleOn(series, schedule.today));
  const familiar = new Set(
    [...rules, ...history]
      .filter((work) => places.has(placeIdOf(work)))
      .flatMap(({ assignee_ids }) => assignee_ids),
  );
  return people
    .map((person) => ({
      person,
      absence: wanted.map(({ day }) => absenceOn(schedule, person.id, day)).find(Boolean),
      busyWith: (bookings.get(person.id) ?? [])
        .map(({ job }) => job)
        .filter((other) => wanted.some((job) => doClash(job, other))),
      longWeek: longWeeks?.get(person.id),
      hasWorkedThere: familiar.has(person.id),
    }))
    .sort(bestFirst);
};
