import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { daysBetween, localMidnightOf, shiftCalendarDate } from '../time/calendar.js';
import { calendarDateIn, clockTimeIn, momentIn } from '../time/zones.js';

const DAYS_AHEAD = 14;

const FALLS_ON = {
  daily: () => true,
  weekdays: (day, first, { weekdays }) => weekdays.includes(localMidnightOf(day).getDay()),
  fortnightly: (day, first) => daysBetween(first, day) % 14 === 0,
  monthly: (day, first) => {
    const date = localMidnightOf(day);
    return date.getDate() === Math.min(localMidnightOf(first).getDate(), getDaysInMonth(date));
  },
};

/** A shift on `day` with a sample shift's wall-clock times, whatever the clocks have done since. */
export const shiftOn = (day, { scheduled_start: start, scheduled_end: end }, zone) => {
  const scheduled_start = momentIn(zone, day, clockTimeIn(zone, start));
  if (end === null) return { scheduled_start, scheduled_end: null };
  const lastDay = shiftCalendarDate(
    day,
    daysBetween(calendarDateIn(zone, start), calendarDateIn(zone, end)),
  );
  // A start in the hour that spring skips moves on, and could pass its own end.
  return {
    scheduled_start,
    scheduled_end: Math.max(scheduled_start, momentIn(zone, lastDay, clockTimeIn(zone, end))),
  };
};

/** The days that a series should make orders for at `now`, and how far that brings it. */
export const planSeries = (series, now, zone) => {
  const [today, first] = [now, series.first_at].map((time) => calendarDateIn(zone, time));
  const horizon = [shiftCalendarDate(today, DAYS_AHEAD), first, series.made_through ?? '']
    .sort()
    .at(-1);
  const last = series.ends_on && series.ends_on < horizon ? series.ends_on : horizon;
  // Yesterday's shift may still be running. Anything earlier is not worth making.
  const from = [
    series.made_through ? shiftCalendarDate(series.made_through, 1) : first,
    shiftCalendarDate(today, -1),
  ]
    .sort()
    .at(-1);

  const days = [];
  for (let day = from; day <= last; day = shiftCalendarDate(day, 1)) {
    if (FALLS_ON[series.repeat](day, first, series)) days.push(day);
  }
  const nextAt =
    last === series.ends_on ? null : momentIn(zone, shiftCalendarDate(today, 1), '00:00');
  return { days, madeThrough: last, nextAt };
};
