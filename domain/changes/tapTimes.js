import { DAY, MINUTE } from '../time/durations.js';

export const CLOCK_TOLERANCE = 5 * MINUTE;

// Only its phone says when a tap was made, and after this long that is not taken on trust.
const USUAL_WAIT = 14 * DAY;

// No work waits this long for a signal, so a tap that claims to have has a wrong date.
export const LONGEST_WAIT = 180 * DAY;

/**
 * How far behind a phone's clock is, from what it read as it sent a request. Nought if near enough,
 * or if that reading is not known.
 */
export const clockErrorOf = (sentAt, now) =>
  Math.abs(now - (sentAt ?? now)) > CLOCK_TOLERANCE ? now - sentAt : 0;

export const isFromWrongClock = ({ sent_at, created_at }) =>
  clockErrorOf(sent_at, created_at) !== 0;

/** When a record was made: at its tap, corrected by its clock's error, or failing that when it arrived. */
export const madeAt = ({ tapped_at, sent_at, created_at }, notBefore = -Infinity) => {
  const at = tapped_at + clockErrorOf(sent_at, created_at);
  const earliest = Math.max(created_at - LONGEST_WAIT, notBefore);
  return at >= earliest && at <= created_at ? at : created_at;
};

/**
 * When a tap on a record happened, as `{ at, isClockWrong, isStale }`: corrected by its clock's error,
 * and never before the record existed or after the tap arrived. An impossible time becomes its arrival.
 */
export const timeOfTap = ({ tapped_at }, { record, clockError, now }) => {
  const earliest = Math.max(Math.ceil(madeAt(record ?? {})) || 0, now - LONGEST_WAIT);
  const corrected = tapped_at + clockError;
  const possible = Math.min(Math.max(corrected, earliest), now);
  const isImpossible = Math.abs(possible - corrected) > CLOCK_TOLERANCE;
  const at = isImpossible ? now : possible;
  return { at, isClockWrong: isImpossible || clockError !== 0, isStale: now - at > USUAL_WAIT };
};
