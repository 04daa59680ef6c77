import { TZDate, tzOffset } from '@date-fns/tz';
import { remembering } from '../shared/remembering.js';
import { DAY, MINUTE } from './durations.js';

export const isKnownZone = (zone) => !Number.isNaN(new TZDate(0, zone).getTime());

const lookUpOffset = (zone, time) => tzOffset(zone, new Date(time)) * MINUTE;
const offsetAsDayBegins = remembering((zone, day) => lookUpOffset(zone, day * DAY));

/** How far a zone's clocks are ahead of UTC. Intl is slow to say, so a day with no change asks once. */
export const offsetIn = (zone, time) => {
  const day = Math.floor(time / DAY);
  const offset = offsetAsDayBegins(zone, day);
  return offset === offsetAsDayBegins(zone, day + 1) ? offset : lookUpOffset(zone, time);
};

const clockReadingIn = (zone, time) => new Date(Number(time) + offsetIn(zone, time)).toISOString();

export const calendarDateIn = (zone, time) => clockReadingIn(zone, time).slice(0, 10);

export const clockTimeIn = (zone, time) => clockReadingIn(zone, time).slice(11, 16);

/** The moment at which a zone's clocks show `clockTime` on a calendar date. */
export const momentIn = (zone, day, clockTime) => {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, date, hours, minutes, zone).getTime();
};
