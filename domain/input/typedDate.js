import { isCalendarDate } from '../time/calendar.js';

/** Puts in the slashes, which a number pad does not have. */
export const withSlashes = (text) =>
  text.replace(/^(\d\d)(\d)/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d)/, '$1/$2');

/** The calendar date that was typed, or null if there is no such day. `pattern` is like `DD/MM/YYYY`. */
export const readTypedDate = (text, pattern) => {
  const [, first, second, year] = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/.exec(text.trim()) ?? [];
  if (!year) return null;
  const monthAndDay = pattern.startsWith('D') ? [second, first] : [first, second];
  const day = [year, ...monthAndDay.map((part) => part.padStart(2, '0'))].join('-');
  return isCalendarDate(day) ? day : null;
};
