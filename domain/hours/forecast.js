import { isFinal } from '../jobs/orderStatus.js';
import { visitsOf } from '../jobs/visitRecords.js';
import { blankVisitOf, hasTime, openVisitOf, visitsBy, withVisit } from '../jobs/visits.js';
import { endOf } from '../schedule/jobs.js';
import { dayAfter } from '../schedule/spans.js';
import { unique } from '../shared/values.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { weekOf } from '../time/periods.js';
import { calendarDateIn } from '../time/zones.js';
import { FULL_WEEK, hoursOf, linesOf, netLines, totalOf } from './hours.js';

/** The workweeks into which the jobs of a span can run. */
export const workweeksAround = ({ first_day, last_day }, week_starts_on) => ({
  first_day: weekOf(first_day, week_starts_on).first_day,
  last_day: weekOf(dayAfter(last_day), week_starts_on).last_day,
});

/** A job's visits once some people have worked what is left of it, as scheduled. */
const foreseenVisitsOf = (job, userIds) => {
  const withWorkBy = (order, id) => {
    const open = openVisitOf(id, job);
    if (!open && visitsBy(id, job).some(hasTime)) return order;
    const arrived_at = open?.arrived_at ?? job.scheduled_start;
    const left_at = arrived_at + endOf(job) - job.scheduled_start;
    return withVisit(order, { ...(open ?? blankVisitOf(id, job)), arrived_at, left_at });
  };
  return visitsOf(userIds.reduce(withWorkBy, job));
};

/**
 * Who would pass 40 hours by taking on the `wanted` jobs, given their `workedDays` and what they are
 * down for among `jobs`. It maps their ids to the length of their longest such week.
 */
export const longWeeksWith = (wanted, people, { jobs, workedDays, zone, week_starts_on, now }) => {
  if (wanted.length === 0) return new Map();
  const [wantedIds, everyone] = [wanted, people].map((each) => each.map(({ id }) => id));
  const isAhead = (job) => !isFinal(job) && (job.status === 'in_progress' || endOf(job) > now);
  const visits = [
    ...jobs
      .filter(({ id }) => !wantedIds.includes(id))
      .flatMap((job) => foreseenVisitsOf(job, isAhead(job) ? job.presentIds : [])),
    // A job that is still in its form has neither an id nor visits.
    ...wanted.flatMap((job, index) =>
      foreseenVisitsOf({ visits: [], ...job, id: `wanted-${index}` }, everyone),
    ),
  ];
  const weeks = unique(
    wanted
      .flatMap((job) => [job.scheduled_start, endOf(job) - 1])
      .map((time) => weekOf(calendarDateIn(zone, time), week_starts_on).first_day),
  ).sort();
  const period = { first_day: weeks[0], last_day: shiftCalendarDate(weeks.at(-1), 6) };
  const daysFrom = (some) => hoursOf(some, { ...period, zone, week_starts_on });
  const worked = workedDays.flatMap(({ day, time_by }) => {
    const week = weekOf(day, week_starts_on).first_day;
    return Object.entries(time_by).map(([user_id, on_site]) => ({
      user_id,
      week,
      on_site,
      between: 0,
      overtime: 0,
    }));
  });
  // What these jobs hold already is among what was worked.
  const lines = netLines(
    linesOf([...daysFrom(visits), ...worked], period),
    linesOf(daysFrom(jobs.flatMap(visitsOf)), period),
  );
  return new Map(
    lines
      .filter(({ week }) => weeks.includes(week))
      .map((line) => [line.user_id, totalOf([line]).total])
      .filter(([, total]) => total > FULL_WEEK)
      .sort(([, a], [, b]) => a - b),
  );
};
