/**
 * What a change came to. The server keeps it in the change's receipt and sends it to the phone.
 * @typedef {object} Verdict
 * @property {'applied' | 'unchanged' | 'conflict' | 'refused'} outcome
 * @property {string} [reason] Why it was refused.
 * @property {string[]} [fields] Those that it lost in a conflict.
 * @property {string} [by] Who got there first.
 */

/**
 * What an action's `plan` gives: a verdict, and what to write for it.
 * @typedef {Verdict} Plan
 * @property {object} [patch] For the record itself. In a conflict it holds the fields that stand.
 * @property {boolean} [replaces] The patch is the whole record.
 * @property {object} [activity] An entry for the record's log.
 * @property {import('./writes.js').Write[]} [writes] For other records.
 * @property {string[]} [mustBeActive] Refused unless these people are active and may read it.
 * @property {boolean} [mustHavePhoto] Refused unless the record has a photo.
 */

export const VERDICT_FIELDS = ['outcome', 'reason', 'fields', 'by'];

export const applied = (patch, extras) => ({ outcome: 'applied', patch, ...extras });

export const UNCHANGED = { outcome: 'unchanged' };

export const refused = (reason, by = null) => ({ outcome: 'refused', reason, by });

export const conflict = (record, fields) => ({
  outcome: 'conflict',
  fields,
  by: fields.map((field) => record.changed_by?.[field]).find(Boolean) ?? null,
});

/** In place of a verdict: the server is there but could not give one, so the phone asks again. */
export const FAILURE = { outcome: 'failure' };

export const isLoss = ({ outcome }) => outcome === 'conflict' || outcome === 'refused';
