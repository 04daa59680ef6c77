import { remembering } from '../shared/remembering.js';
import { shiftCalendarDate } from './calendar.js';
import { calendarDateIn, clockTimeIn, momentIn } from './zones.js';

// A working day runs from 04:00 to 04:00 in the company's zone, so that a night is one day.
const DAY_BEGINS = '04:00';

export const workingDayOf = remembering((zone, time) =>
  shiftCalendarDate(calendarDateIn(zone, time), clockTimeIn(zone, time) < DAY_BEGINS ? -1 : 0),
);

export const workingDayStart = remembering((zone, day) => momentIn(zone, day, DAY_BEGINS));

export const isAfterMidnight = (zone, time) =>
  workingDayOf(zone, time) !== calendarDateIn(zone, time);
