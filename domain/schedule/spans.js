import * as field from '../input/fields.js';
import { remembering } from '../shared/remembering.js';
import { daysBetween, shiftCalendarDate } from '../time/calendar.js';

/** @typedef {{ first_day: string, last_day: ?string }} Span Working days. Null is no end. */

export const LONGEST_SPAN = 366;

export const dayAfter = remembering((day) => shiftCalendarDate(day, 1));
export const dayBefore = remembering((day) => shiftCalendarDate(day, -1));

export const latestOf = (days) => days.filter(Boolean).sort().at(-1);
export const earliestOf = (days) => days.filter(Boolean).sort()[0];

export const spanFrom = (first_day, length) => ({
  first_day,
  last_day: shiftCalendarDate(first_day, length - 1),
});

export const isInSpan = ({ first_day, last_day }, day) =>
  day >= first_day && (last_day === null || day <= last_day);

export function* daysOf({ first_day, last_day }) {
  for (let day = first_day; day <= last_day; day = dayAfter(day)) yield day;
}

const lengthIs =
  (isAcceptable) =>
  (last, { parent: { first_day } }) =>
    !last || !first_day || isAcceptable(daysBetween(first_day, last) + 1);

export const spanFields = {
  first_day: field.calendarDate().required(field.REQUIRED),
  last_day: field
    .calendarDate()
    .required(field.REQUIRED)
    .test(
      'order',
      { key: 'endBeforeStart' },
      lengthIs((days) => days >= 1),
    )
    .test(
      'length',
      { key: 'spanTooLong', max: LONGEST_SPAN },
      lengthIs((days) => days <= LONGEST_SPAN),
    ),
};
