import { clockTimeIn, isKnownZone } from '../time/zones.js';

export const isQuietAt = (quietHours, now) => {
  if (!quietHours || !isKnownZone(quietHours.zone)) return false;
  const { from, to, zone } = quietHours;
  const clock = clockTimeIn(zone, now);
  return from <= to ? clock >= from && clock < to : clock >= from || clock < to;
};
