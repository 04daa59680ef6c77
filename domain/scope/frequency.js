import { partsOf } from '../schedule/recurrence.js';

const FALLS_ON = {
  week: ({ weekday }, { weekdays }) => [weekdays].flat().includes(weekday),
  month: ({ date }) => date === 1,
  quarter: ({ date, monthSerial }) => date === 1 && monthSerial % 3 === 0,
};

/** What a line's `every` can be. A line without one is for every visit. */
export const FREQUENCIES = Object.keys(FALLS_ON);

export const isPeriodic = ({ every, is_heading }) => !is_heading && FREQUENCIES.includes(every);

/**
 * Whether a line is due at a visit. `days` are the visit's own, and those before it that had none,
 * so a line whose day has no visit falls on the next. A job's first visit is the first of its month.
 */
export const isDueAt = (line, { days, isFirst }) =>
  !isPeriodic(line) ||
  (isFirst && line.every !== 'week') ||
  days.some((day) => FALLS_ON[line.every](partsOf(day), line));
