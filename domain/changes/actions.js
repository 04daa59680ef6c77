import { object } from 'yup';
import { UNCHANGED, applied, conflict, refused } from './outcomes.js';
import { differingFields, pick, same, unique } from '../shared/values.js';

/*
 * An action is one way to change a stored record:
 *   schema    the values it takes (any subset of them, when `partial`)
 *   allowed   whether this person may
 *   describe  what the phone sends: the values, what its user saw, and the fields at stake
 *   plan      the outcome on a given version of the record. The phone runs it to show a pending
 *             change, and the server runs it to make that change.
 */

/**
 * Sets fields, each of which conflicts only if someone else changed it. `linked` fields make sense
 * only together, so they stand or fall as one.
 */
export const editAction = ({ schema, allowed, linked = [], isFinal, finish }) => {
  const withLinked = (fields) =>
    fields.some((field) => linked.includes(field)) ? unique([...fields, ...linked]) : fields;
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
      const { record, values, seen } = change;
      const wanted = differingFields(record, values);
      if (wanted.length === 0) return UNCHANGED;
      if (isFinal?.(record)) return refused('final', record.changed_by?.status);

      const lost = withLinked(wanted.filter((field) => !same(record[field], seen[field])));
      const standing = wanted.filter((field) => !lost.includes(field));
      if (standing.length === 0) return conflict(record, lost);

      const patch = pick(values, standing);
      if (!schema.isValidSync(wholeOf({ ...record, ...patch }), { context: record })) {
        return refused('invalid');
      }
      const result = finish?.(patch, change) ?? applied(patch);
      return lost.length > 0 ? { ...result, ...conflict(record, lost) } : result;
    },
  };
};

export const loggedEdit = (patch) =>
  applied(patch, { activity: { type: 'edited', fields: Object.keys(patch) } });

/** Leaves a tombstone with the `kept` fields, so that a late create cannot revive the record. */
export const deleteAction = ({ allowed, kept }) => ({
  schema: object(),
  allowed,
  describe: () => ({ fields: ['deleted'], values: {}, seen: {} }),
  plan: ({ record }) => applied({ ...pick(record, kept), deleted: true }, { replaces: true }),
});

export const canMove = (moves, from, to) => Object.hasOwn(moves, from) && moves[from].includes(to);
