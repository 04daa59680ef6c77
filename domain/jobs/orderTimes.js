import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { DAY, HOUR } from '../time/durations.js';

const USUAL_SHIFT = 8 * HOUR;
const NIGHT = { from: 16, until: 4 };
export const LONGEST_ORDER_DAYS = 31;
export const LONGEST_ORDER = LONGEST_ORDER_DAYS * DAY;

export const orderDueAt = ({ scheduled_start, scheduled_end }) =>
  scheduled_end ?? scheduled_start + USUAL_SHIFT;

/** Nought for an order that has no end. */
export const plannedLengthOf = ({ scheduled_start, scheduled_end }) =>
  (scheduled_end ?? scheduled_start) - scheduled_start;

export const atClockTime = (day, { hours, minutes }) =>
  set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();

export const clockTimeOf = (time) => ({
  hours: new Date(time).getHours(),
  minutes: new Date(time).getMinutes(),
});

/** The moment nearest to `time` at which the clock shows `clockTime`. */
export const nearestClockTime = (time, clockTime) =>
  [-1, 0, 1]
    .map((days) => atClockTime(addDays(time, days), clockTime))
    .sort((a, b) => Math.abs(a - time) - Math.abs(b - time))[0];

/** A time earlier than the start's means the next day. A job of several days keeps its last day. */
export const endForPickedTime = ({ scheduled_start: start, scheduled_end: end }, clockTime) => {
  if (end - start >= DAY) return atClockTime(end, clockTime);
  const sameDay = atClockTime(start, clockTime);
  return sameDay < start ? atClockTime(addDays(start, 1), clockTime) : sameDay;
};

const crossesMidnight = (evening, morning) =>
  evening.hours >= NIGHT.from && morning.hours < NIGHT.until;

/** A night's start that is moved across midnight, either way, stays in that night. */
export const startForPickedTime = ({ scheduled_start: start, scheduled_end: end }, clockTime) => {
  const [dayBefore, sameDay, dayAfter] = [-1, 0, 1].map((days) =>
    atClockTime(addDays(start, days), clockTime),
  );
  const isOneShift = end !== null && end - start < DAY;
  if (crossesMidnight(clockTimeOf(start), clockTime)) return dayAfter;
  if (isOneShift && dayAfter < end) return dayAfter;
  // With no end, a start in the small hours may be only the time at which the form was opened.
  return isOneShift && crossesMidnight(clockTime, clockTimeOf(start)) ? dayBefore : sameDay;
};

/** The end stays, unless the start has reached it. Then the job keeps its length. */
export const endForNewStartTime = ({ scheduled_start: start, scheduled_end: end }, newStart) =>
  end !== null && end > start && newStart >= end ? newStart + (end - start) : end;

/** A job that is moved to another day takes its end along. */
export const endForNewStart = ({ scheduled_start: start, scheduled_end: end }, newStart) =>
  end && addDays(end, differenceInCalendarDays(newStart, start)).getTime();
