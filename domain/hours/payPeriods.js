import { number, object } from 'yup';
import * as field from '../input/fields.js';
import { spanFrom } from '../schedule/spans.js';
import { daysBetween, shiftCalendarDate } from '../time/calendar.js';
import { monthOf, weekOf } from '../time/periods.js';

const PERIOD_ON = {
  weekly: (day, { week_starts_on }) => weekOf(day, week_starts_on),
  biweekly: (day, { week_starts_on, period_starts_on }) => {
    const [first, week] = [period_starts_on, day].map(
      (each) => weekOf(each, week_starts_on).first_day,
    );
    return spanFrom(shiftCalendarDate(week, -Math.abs(daysBetween(first, week) % 14)), 14);
  },
  semimonthly: (day) => {
    const [month, the] = [monthOf(day), (date) => `${day.slice(0, 8)}${date}`];
    return day <= the(15) ? { ...month, last_day: the(15) } : { ...month, first_day: the(16) };
  },
  monthly: monthOf,
};

export const PAY_PERIODS = Object.keys(PERIOD_ON);
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export const SETTINGS_PATH = 'companySettings/hours';

export const settingsSchema = object({
  week_starts_on: number().oneOf(WEEKDAYS, field.REQUIRED).required(field.REQUIRED).default(0),
  pay_period: field.choice(PAY_PERIODS, 'weekly'),
  // Any day in the first week of any two-week period.
  period_starts_on: field
    .calendarDate()
    .when('pay_period', { is: 'biweekly', then: (day) => day.required(field.REQUIRED) }),
});

export const USUAL_SETTINGS = settingsSchema.getDefault();

/** The company's usual pay period that holds a day. */
export const payPeriodOn = (day, settings) => PERIOD_ON[settings.pay_period](day, settings);
