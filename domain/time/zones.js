import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { calendarDateOf } from './calendar.js';

export const isKnownZone = (zone) => !Number.isNaN(new TZDate(0, zone).getTime());

export const calendarDateIn = (zone, time) => calendarDateOf(new TZDate(time, zone));

export const clockTimeIn = (zone, time) => lightFormat(new TZDate(time, zone), 'HH:mm');

/** The moment at which a zone's clocks show `clockTime` on a calendar date. */
export const momentIn = (zone, day, clockTime) => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, date, hours, minutes, zone).getTime();
};
