import { object } from 'yup';
import { UNCHANGED, applied, conflict } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isAdmin, isDeskStaff } from '../people/roles.js';

export const voidingSchema = object({ reason: field.requiredText(500) });

// A supervisor cannot be rid of a poor score that someone else gave their building.
export const canVoid = (person, inspection) =>
  isAdmin(person) || (isDeskStaff(person) && inspection.created_by === person.id);

/** Each voiding and restoring, from the earliest, as `{ by, at, reason }`. A restoring has no reason. */
export const voidLogOf = ({ void_log }) => void_log ?? [];

const voidingAction = (schema) => ({
  schema,
  allowed: canVoid,
  describe: (inspection, input = {}) => ({
    fields: ['voided'],
    values: schema.validateSync(input, { stripUnknown: true }),
    seen: { revision: voidLogOf(inspection).length },
  }),
  plan: ({ record, values: { reason = null }, seen, actor, at }) => {
    if (Boolean(record.voided) === Boolean(reason)) return UNCHANGED;
    const log = voidLogOf(record);
    if (log.length !== seen.revision) return conflict(record, ['voided']);
    const entry = { by: actor.id, at, reason };
    return applied({ voided: reason ? entry : null, void_log: [...log, entry] });
  },
});

/** Takes a mistaken inspection out of every score and report. It can still be read. */
export const makeVoid = voidingAction(voidingSchema);

export const restore = voidingAction(object());
