import { object } from 'yup';
import { applied, conflict } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { canCorrectTimeOf } from '../jobs/permissions.js';
import { deskStaff, everyone, personIn } from '../records/readers.js';

/** What admins have set. The record `hours` holds the workweek and the usual pay period. */
export const companySettings = { readers: [everyone] };

/**
 * An approved period, under its first day: `{ first_day, last_day, zone, week_starts_on,
 * approved_by }`, its `lines`, and those that it `carried` from earlier ones. It never changes.
 */
export const approvals = { readers: [deskStaff] };

/**
 * How one person's approved period has changed since: `{ user_id, first_day, last_day }`, the
 * differences as `lines`, those that later approvals have `carried`, and how many of its visits are
 * `unchecked`. It `is_open` while anything is left to carry or check.
 */
export const carryovers = { readers: [deskStaff] };

/**
 * A `day`'s time that counts, as `time_by` each person, so that a crew picker reads no past work.
 * It follows visits for a week only, and no pay comes from it.
 */
export const workedDays = { readers: [deskStaff] };

export const answerSchema = object({ answer: field.requiredText(field.NOTE_LENGTH) });

/** Someone's word that their hours are wrong in the workweek that begins on the day `week`. */
export const concerns = {
  owner: 'user_id',
  schema: object({
    body: field.requiredText(field.NOTE_LENGTH),
    week: field.calendarDate().required(field.REQUIRED),
    // Its supervisor hears.
    site_id: field.reference(),
  }),
  initial: () => ({ status: 'open', answer: null, answered_by: null }),
  readers: [deskStaff, personIn('user_id')],
  refersTo: { site_id: 'sites' },
  entityType: 'concern',
  actions: {
    answer: {
      schema: answerSchema,
      allowed: (person, { user_id }) => canCorrectTimeOf(person, user_id),
      describe: (concern, input) => ({
        fields: ['answer'],
        values: answerSchema.validateSync(input),
        seen: {},
      }),
      plan: ({ record, values, actor }) =>
        record.status === 'open'
          ? applied({ ...values, status: 'resolved', answered_by: actor.id })
          : conflict(record, ['answer']),
    },
  },
};
