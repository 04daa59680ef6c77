import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { DAY, HOUR } from './durations.js';

const USUAL_SHIFT = 8 * HOUR;
export const LONGEST_ORDER_DAYS = 31;
export const LONGEST_ORDER = LONGEST_ORDER_DAYS * DAY;

export const orderDueAt = ({ scheduled_start, scheduled_end }) =>
  scheduled_end ?? scheduled_start + USUAL_SHIFT;

export const atClockTime = (day, { hours, minutes }) =>
  set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();

/** The end of a shift when only its time is picked: an earlier time means the next day. */
export const proposeEnd = (start, clockTime) => {
  const sameDay = atClockTime(start, clockTime);
  return sameDay < start ? atClockTime(addDays(start, 1), clockTime) : sameDay;
};
