import { array, number } from 'yup';
import { calendarDateOf } from '../time/calendar.js';
import * as field from '../input/fields.js';
import { deskStaff } from '../records/readers.js';
import { jobSchema } from '../jobs/jobSchema.js';

export const REPEATS = ['daily', 'weekdays', 'fortnightly', 'monthly'];

export const repeatFields = {
  repeat: field.choice(REPEATS),
  // 0 is Sunday.
  weekdays: array(number().required().integer().min(0).max(6))
    .required()
    .max(7)
    .default([])
    .when('repeat', { is: 'weekdays', then: (days) => days.min(1, { key: 'weekdays' }) }),
  ends_on: field.calendarDate(),
};

/** For the form, which judges the first day in the phone's zone. */
export const endsAfterStart = {
  name: 'endsAfterStart',
  message: { key: 'endBeforeStart' },
  test: (day, { parent }) =>
    !day || !parent.repeat || day >= calendarDateOf(parent.scheduled_start),
};

/**
 * A job that repeats. Its first start fixes which days it falls on, and `scheduled_start` and
 * `scheduled_end` are a sample shift that gives the clock times.
 */
export const series = {
  owner: 'created_by',
  schema: jobSchema.shape(repeatFields),
  initial: ({ scheduled_start }) => ({ first_at: scheduled_start }),
  readers: [deskStaff],
  refersTo: { client_id: 'clients', site_id: 'sites' },
  titleField: 'title',
};
