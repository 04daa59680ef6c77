import { addYears } from 'date-fns/addYears';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { spanFrom } from '../schedule/spans.js';
import { Problem } from '../shared/Problem.js';
import { calendarDateOf, isCalendarDate, localMidnightOf, shiftCalendarDate } from './calendar.js';
import { workingDayStart } from './workingDays.js';
import { momentIn } from './zones.js';

/** @typedef {{ first_day: string, last_day: string }} Period The days that a report covers. */

/** The period in some input. Throws if it is none, or longer than a year. */
export const checkedPeriod = ({ first_day, last_day }) => {
  if (![first_day, last_day].every((day) => typeof day === 'string' && isCalendarDate(day)))
    throw new Problem('invalid');
  if (last_day < first_day) throw new Problem('periodReversed');
  if (last_day >= calendarDateOf(addYears(localMidnightOf(first_day), 1)))
    throw new Problem('periodTooLong');
  return { first_day, last_day };
};

export const isSamePeriod = (a, b) => a.first_day === b.first_day && a.last_day === b.last_day;

export const monthOf = (day) => ({
  first_day: `${day.slice(0, 8)}01`,
  last_day: calendarDateOf(endOfMonth(localMidnightOf(day))),
});

export const quarterOf = (day) => ({
  first_day: calendarDateOf(startOfQuarter(localMidnightOf(day))),
  last_day: calendarDateOf(endOfQuarter(localMidnightOf(day))),
});

/** `firstWeekday` counts from 0, which is Sunday. */
export const weekOf = (day, firstWeekday) =>
  spanFrom(shiftCalendarDate(day, -((localMidnightOf(day).getDay() - firstWeekday + 7) % 7)), 7);

export const midnightIn = (zone, day) => momentIn(zone, day, '00:00');

const boundsBy =
  (startOf) =>
  (zone, { first_day, last_day }) => ({
    from: startOf(zone, first_day),
    to: startOf(zone, shiftCalendarDate(last_day, 1)),
  });

/** A period's `{ from, to }`, from midnight to midnight. Hours are counted by these. */
export const boundsOf = boundsBy(midnightIn);

/** The same by working days. Jobs are counted by these. */
export const workingBoundsOf = boundsBy(workingDayStart);
