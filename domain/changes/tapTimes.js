import { DAY, MINUTE } from '../time/durations.js';

export const CLOCK_TOLERANCE = 5 * MINUTE;

// No work waits this long for a signal, so a tap that claims to have has a wrong date.
const LONGEST_WAIT = 180 * DAY;

/** When a record was made: at its tap if that can be believed, and otherwise when it arrived. */
export const madeAt = ({ tapped_at, created_at }, notBefore = -Infinity) => {
  const earliest = Math.max(created_at - LONGEST_WAIT, notBefore);
  return tapped_at >= earliest && tapped_at <= created_at ? tapped_at : created_at;
};

/** How far behind a phone's clock is, from what it read as it sent a request. Nought if near enough. */
export const clockErrorOf = (sentAt, now) =>
  Math.abs(now - sentAt) > CLOCK_TOLERANCE ? now - sentAt : 0;

/**
 * When a tap on a record happened, as `{ at, isClockWrong }`: corrected by its clock's error, and
 * never before the record existed or after the tap arrived. An impossible time becomes its arrival.
 */
export const timeOfTap = ({ tapped_at }, { record, actor, clockError, now }) => {
  // A record that this phone made offline was dated by the same clock.
  const errors = record?.created_by === actor.id ? [0, clockError] : [0];
  const births = errors.map((error) => madeAt({ ...record, tapped_at: record?.tapped_at + error }));
  const earliest = Math.max(Math.ceil(Math.min(...births)) || 0, now - LONGEST_WAIT);
  const corrected = tapped_at + clockError;
  const at = Math.min(Math.max(corrected, earliest), now);
  const isImpossible = Math.abs(at - corrected) > CLOCK_TOLERANCE;
  return { at: isImpossible ? now : at, isClockWrong: isImpossible || clockError !== 0 };
};
