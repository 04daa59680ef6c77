import { sumsOf } from '../shared/sums.js';
import { groupBy, mapValues, pick } from '../shared/values.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { HOUR } from '../time/durations.js';
import { midnightIn, weekOf } from '../time/periods.js';
import { offsetIn } from '../time/zones.js';
import { stretchesOf } from './stretches.js';

export const FULL_WEEK = 40 * HOUR;

/**
 * Lengths of time, never rounded. The first two make the total, of which the third is a part.
 * @typedef {object} Figures
 * @property {number} on_site
 * @property {number} between Travel and breaks.
 * @property {number} overtime
 */
const FIGURES = ['on_site', 'between', 'overtime'];

export const COLUMNS = ['on_site', 'between', 'regular', 'overtime', 'total'];

/** The sum of some Figures, with a value for each of the COLUMNS. */
export const totalOf = (rows) => {
  const sums = sumsOf(rows, FIGURES);
  const total = sums.on_site + sums.between;
  return { ...sums, regular: total - sums.overtime, total };
};

const daysUpTo = (zone, firstOfWeek, last_day) => {
  const days = [];
  for (let day = firstOfWeek; day <= last_day; day = shiftCalendarDate(day, 1)) {
    days.push({
      day,
      week: days.length % 7 === 0 ? day : days.at(-1).week,
      from: days.at(-1)?.to ?? midnightIn(zone, day),
      to: midnightIn(zone, shiftCalendarDate(day, 1)),
    });
  }
  return days;
};

/**
 * The Figures of each person and day of a period, with their `user_id`, `day`, `week` and time on
 * site `by_visit`. Overtime falls on the days when it was worked, so the visits must reach back to
 * the start of the first workweek.
 */
export const hoursOf = (visits, { first_day, last_day, zone, week_starts_on }) => {
  const days = daysUpTo(zone, weekOf(first_day, week_starts_on).first_day, last_day);
  const rows = [];
  let weekSoFar = 0;

  for (const { type, from, to, visit } of stretchesOf(visits)) {
    const { user_id } = visit;
    for (const { day, week, ...bounds } of days.filter(
      (each) => each.from < to && each.to > from,
    )) {
      const last = rows.at(-1)?.user_id === user_id ? rows.at(-1) : {};
      if (last.week !== week) weekSoFar = 0;
      if (last.day !== day) rows.push({ user_id, day, week, by_visit: {}, ...sumsOf([], FIGURES) });
      const row = rows.at(-1);
      const length = Math.min(to, bounds.to) - Math.max(from, bounds.from);
      weekSoFar += length;
      if (type === 'on_site') row.by_visit[visit.id] = length;
      row[type === 'on_site' ? type : 'between'] += length;
      row.overtime += Math.max(0, Math.min(length, weekSoFar - FULL_WEEK));
    }
  }
  return rows.filter(({ day }) => day >= first_day);
};

/**
 * The Figures of one person's workweek, or of the part of it from `first_day` to `last_day`.
 * @typedef {Figures & { user_id: string, week: string, first_day: string, last_day: string }} Line
 */
const LINE_KEY = ['user_id', 'week', 'first_day', 'last_day'];

/** Lines added up by person and week, less some others. Those that come to nothing are left out. */
export const netLines = (lines, less = []) => {
  const negated = less.map((line) => ({ ...line, ...mapValues(pick(line, FIGURES), (n) => -n) }));
  return [...groupBy([...lines, ...negated], (line) => LINE_KEY.map((key) => line[key]).join())]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, alike]) => ({ ...pick(alike[0], LINE_KEY), ...sumsOf(alike, FIGURES) }))
    .filter((line) => FIGURES.some((figure) => Math.abs(line[figure]) >= 1));
};

/** What `hoursOf` gave for a period, as Lines. */
export const linesOf = (days, period) =>
  netLines(
    [...groupBy(days, ({ week }) => week)].flatMap(([week, rows]) => {
      const [, first_day] = [week, period.first_day].sort();
      const [last_day] = [shiftCalendarDate(week, 6), period.last_day].sort();
      return rows.map((row) => ({ ...row, first_day, last_day }));
    }),
  );

/** How far a zone's clocks went forward during a visit. Negative if they went back. */
export const clockChangeIn = (zone, { arrived_at, left_at }) =>
  left_at === null ? 0 : offsetIn(zone, left_at) - offsetIn(zone, arrived_at);
