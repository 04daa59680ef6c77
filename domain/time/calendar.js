import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is `YYYY-MM-DD`, and is the same day in every zone.

export const isCalendarDate = (day) =>
  /^(19|20)\d\d-\d\d-\d\d$/.test(day) && isValid(parseISO(day));

export const calendarDateOf = (time) => lightFormat(time, 'yyyy-MM-dd');

export const localMidnightOf = (day) => parseISO(day);

export const shiftCalendarDate = (day, days) => calendarDateOf(addDays(parseISO(day), days));

export const daysBetween = (from, to) => differenceInCalendarDays(parseISO(to), parseISO(from));
