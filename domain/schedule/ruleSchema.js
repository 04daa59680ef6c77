import { array, number } from 'yup';
import * as field from '../input/fields.js';
import { jobSchema } from '../jobs/jobSchema.js';
import { MONTH_DAYS, REPEATS } from './recurrence.js';
import { PATTERN, canEverRun } from './rules.js';

export const patternFields = {
  repeat: field.choice(REPEATS),
  // 0 is Sunday.
  weekdays: array(number().required().integer().min(0).max(6))
    .required()
    .max(7)
    .default([])
    .when('repeat', { is: 'weekdays', then: (days) => days.min(1, { key: 'weekdays' }) }),
  month_day: field.choice(MONTH_DAYS, 'date'),
  first_on: field.calendarDate().required(field.REQUIRED),
};

export const ruleSchema = jobSchema.shape(patternFields);

/** The last day of a new series, which must leave it a day to run on, `from` or later. */
export const lastDayField = (from = '') =>
  field.calendarDate().test('runs', { key: 'neverRuns' }, (ends_on, { parent }) => {
    if (!ends_on || !ruleSchema.pick(PATTERN).isValidSync(parent)) return true;
    return canEverRun({ ...parent, changes: [] }, from);
  });
