import { object } from 'yup';
import { UNCHANGED, applied } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isAdmin, isDeskStaff } from '../people/roles.js';

export const voidingSchema = object({ reason: field.requiredText(500) });

// A supervisor cannot be rid of a poor score that someone else gave their building.
export const canVoid = (person, inspection) =>
  isAdmin(person) || (isDeskStaff(person) && inspection.created_by === person.id);

/** Takes a mistaken inspection out of every score and report, for good. It can still be read. */
export const makeVoid = {
  schema: voidingSchema,
  allowed: canVoid,
  describe: (inspection, input) => ({
    fields: ['voided'],
    values: voidingSchema.validateSync(input),
    seen: {},
  }),
  plan: ({ record, values: { reason }, actor, at }) =>
    record.voided ? UNCHANGED : applied({ voided: { by: actor.id, at, reason } }),
};
