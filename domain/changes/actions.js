import { object } from 'yup';
import { contestedFields } from './conflicts.js';
import { UNCHANGED, applied, conflict, refused } from './outcomes.js';
import { differingFields, pick, unique } from '../shared/values.js';

/**
 * One way to change a stored record.
 * @typedef {object} Action
 * @property {object} schema The values that it takes: any subset of them, when `partial`.
 * @property {Function} allowed `(person, record, { values, parent, related, at })`
 * @property {Function} describe `(record, input)` gives what the phone sends: the `values`, what its
 *   user has `seen`, and the `fields` at stake.
 * @property {Function} [reads] `({ id, record, values, seen, actor })` gives lookups by name. What
 *   they find is handed on as `related`: on the phone, as much of it as the phone holds. An action
 *   that writes other records declares this too, or the phone does not show those writes.
 * @property {Function} plan `({ id, record, related, values, seen, actor, at })` gives a Plan. The
 *   phone runs it to show a pending change, and the server runs it to make that change. The server
 *   also says `isClockWrong`, if it had to adjust `at`, and `isStale`, if that is over two weeks ago.
 */

/**
 * Sets fields, each of which conflicts only if someone else changed it. The fields of a group in
 * `linked` make sense only together, so they stand or fall as one. `planFor(patch, change)` adds
 * what follows from the fields that stand.
 */
export const editAction = ({ schema, allowed, linked = [], isFinal, planFor }) => {
  const withLinked = (fields) =>
    unique([
      ...fields,
      ...linked.filter((group) => group.some((each) => fields.includes(each))).flat(),
    ]);
  const wholeOf = (record) => pick(record, Object.keys(schema.fields));

  return {
    schema,
    allowed,
    partial: true,
    describe: (record, input) => {
      const wanted = schema.validateSync(wholeOf({ ...record, ...input }));
      const fields = withLinked(differingFields(record, wanted));
      return { fields, values: pick(wanted, fields), seen: pick(record, fields) };
    },
    plan: (change) => {
      const { record, values } = change;
      const wanted = differingFields(record, values);
      if (wanted.length === 0) return UNCHANGED;
      if (isFinal?.(record)) return refused('final', record.changed_by?.status);

      const lost = withLinked(contestedFields(change, wanted));
      const standing = wanted.filter((field) => !lost.includes(field));
      if (standing.length === 0) return conflict(record, lost);

      const patch = pick(values, standing);
      if (!schema.isValidSync(wholeOf({ ...record, ...patch }), { context: record })) {
        return refused('invalid');
      }
      const result = planFor?.(patch, change) ?? applied(patch);
      return lost.length > 0 ? { ...result, ...conflict(record, lost) } : result;
    },
  };
};

export const loggedEdit = (patch) =>
  applied(patch, { activity: { type: 'edited', fields: Object.keys(patch) } });

/**
 * Leaves a tombstone with the `kept` fields, so that a late create cannot revive the record.
 * `writesFor(change)` gives what follows for other records.
 */
export const deleteAction = ({ allowed, kept, reads, writesFor }) => ({
  schema: object(),
  allowed,
  reads,
  describe: () => ({ fields: ['deleted'], values: {}, seen: {} }),
  plan: (change) =>
    applied(
      { ...pick(change.record, kept), deleted: true },
      { replaces: true, writes: writesFor?.(change) },
    ),
});

export const canMove = (moves, from, to) => Object.hasOwn(moves, from) && moves[from].includes(to);
