import { object } from 'yup';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isAdmin, isDeskStaff } from '../people/roles.js';
import { same } from '../shared/values.js';

export const voidingSchema = object({ reason: field.requiredText(500) });

// A supervisor cannot be rid of a poor score that someone else gave their building.
const hasSay = (person, inspection) =>
  isAdmin(person) || (isDeskStaff(person) && inspection.created_by === person.id);

/**
 * Each voiding and restoring, from the earliest, as `{ by, by_admin, at, reason }`. A restoring has
 * no reason.
 */
export const voidLogOf = ({ void_log }) => void_log ?? [];

/** Only an admin undoes what an admin did. */
export const canVoidOrRestore = (person, inspection) =>
  voidLogOf(inspection).at(-1)?.by_admin ? isAdmin(person) : hasSay(person, inspection);

// A phone counts its own unsent turn, whose place someone else's may have taken.
const lastTurnOf = (log) => ({ revision: log.length, by: log.at(-1)?.by ?? null });

const voidingAction = (schema) => ({
  schema,
  allowed: hasSay,
  describe: (inspection, input = {}) => ({
    fields: ['voided'],
    values: schema.validateSync(input, { stripUnknown: true }),
    seen: lastTurnOf(voidLogOf(inspection)),
  }),
  plan: ({ record, values: { reason = null }, seen, actor, at }) => {
    if (Boolean(record.voided) === Boolean(reason)) return UNCHANGED;
    const log = voidLogOf(record);
    if (!same(lastTurnOf(log), seen)) return conflict(record, ['voided']);
    if (!canVoidOrRestore(actor, record)) return refused('forbidden');
    const entry = { by: actor.id, by_admin: isAdmin(actor), at, reason };
    return applied({ voided: reason ? entry : null, void_log: [...log, entry] });
  },
});

/** Takes a mistaken inspection out of every score and report. It can still be read. */
export const makeVoid = voidingAction(voidingSchema);

export const restore = voidingAction(object());
