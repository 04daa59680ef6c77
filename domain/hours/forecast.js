import { isFinal } from '../jobs/orderStatus.js';
import { visitsOf } from '../jobs/visitRecords.js';
import { blankVisitOf, hasTime, openVisitOf, visitsBy, withVisit } from '../jobs/visits.js';
import { endOf } from '../schedule/jobs.js';
import { dayAfter } from '../schedule/spans.js';
import { unique } from '../shared/values.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { weekOf } from '../time/periods.js';
import { calendarDateIn } from '../time/zones.js';
import { hoursOf, linesOf, totalOf } from './hours.js';

/** The working days whose jobs can fall in the same workweeks as those of a span. */
export const workweeksAround = ({ first_day, last_day }, week_starts_on) => ({
  first_day: shiftCalendarDate(weekOf(first_day, week_starts_on).first_day, -1),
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
 * Who would pass 40 hours by taking on the `wanted` jobs, given what they have worked and are down
 * for among `jobs`. It maps their ids to the length of their longest such week.
 */
export const longWeeksWith = (wanted, people, { jobs, zone, week_starts_on, now }) => {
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
  return new Map(
    linesOf(hoursOf(visits, { ...period, zone, week_starts_on }), period)
      .filter(({ week, overtime }) => overtime > 0 && weeks.includes(week))
      .map((line) => [line.user_id, totalOf([line]).total])
      .sort(([, a], [, b]) => a - b),
  );
};
