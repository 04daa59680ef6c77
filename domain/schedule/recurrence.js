import { remembering } from '../shared/remembering.js';
import { daysBetween, shiftCalendarDate } from '../time/calendar.js';
import { DAY } from '../time/durations.js';
import { workingDayOf } from '../time/workingDays.js';
import { calendarDateIn, clockTimeIn, momentIn } from '../time/zones.js';
import { dayAfter } from './spans.js';

export const MONTHS_APART = { monthly: 1, quarterly: 3, halfYearly: 6, yearly: 12 };
export const REPEATS = ['daily', 'weekdays', 'fortnightly', ...Object.keys(MONTHS_APART)];

/**
 * Which day of its month a job falls on: as its first does by date, by weekday, or the last such.
 * One that starts after midnight may be on the `eve` of a date instead, and so start on that date.
 */
export const MONTH_DAYS = ['date', 'eve', 'weekday', 'lastWeekday'];

/** `weekday` is 0 for Sunday, and `week` says which such weekday of its month a day is. */
export const partsOf = remembering((day) => {
  const time = new Date(day);
  const [year, month, date] = [time.getUTCFullYear(), time.getUTCMonth(), time.getUTCDate()];
  return {
    serial: time.getTime() / DAY,
    monthSerial: year * 12 + month,
    date,
    weekday: time.getUTCDay(),
    week: Math.ceil(date / 7),
    lastDate: new Date(Date.UTC(year, month + 1, 0)).getUTCDate(),
  };
});

/** Most months have no fifth Saturday, so that means the last. */
export const monthDayOf = ({ month_day, first_on }) =>
  month_day === 'weekday' && partsOf(first_on).week === 5 ? 'lastWeekday' : month_day;

/** The parts of the day by which a monthly rule knows a working day. */
export const monthPartsOf = ({ month_day }, day) =>
  partsOf(month_day === 'eve' ? dayAfter(day) : day);

const isSameDate = (day, first) => day.date === Math.min(first.date, day.lastDate);

const IS_MONTH_DAY = {
  date: isSameDate,
  eve: isSameDate,
  weekday: (day, first) => day.weekday === first.weekday && day.week === first.week,
  lastWeekday: (day, first) => day.weekday === first.weekday && day.date + 7 > day.lastDate,
};

const isMonthDay = (rule, workingDay) => {
  const [day, first] = [monthPartsOf(rule, workingDay), monthPartsOf(rule, rule.first_on)];
  return (
    (day.monthSerial - first.monthSerial) % MONTHS_APART[rule.repeat] === 0 &&
    IS_MONTH_DAY[monthDayOf(rule)](day, first)
  );
};

export const fallsOn = (rule, workingDay) => {
  if (workingDay < rule.first_on) return false;
  const [day, first] = [partsOf(workingDay), partsOf(rule.first_on)];
  if (rule.repeat === 'daily') return true;
  if (rule.repeat === 'weekdays') return rule.weekdays.includes(day.weekday);
  if (rule.repeat === 'fortnightly') return (day.serial - first.serial) % 14 === 0;
  return isMonthDay(rule, workingDay);
};

const carriedTo = remembering((zone, day, sampleDay, time) => {
  const daysOn = daysBetween(sampleDay, calendarDateIn(zone, time));
  return momentIn(zone, shiftCalendarDate(day, daysOn), clockTimeIn(zone, time));
});

/** A shift on a working day with a sample shift's clock times, whatever the clocks have done since. */
export const shiftOn = (day, { scheduled_start: start, scheduled_end: end }, zone) => {
  const carried = (time) => carriedTo(zone, day, workingDayOf(zone, start), time);
  return {
    scheduled_start: carried(start),
    // A start in the hour that spring skips moves on, and could pass its own end.
    scheduled_end: end === null ? null : Math.max(carried(start), carried(end)),
  };
};
