import { UNCHANGED, refused } from './outcomes.js';
import { kindOf } from '../records/registry.js';

const actionOf = ({ path, action }) => {
  const actions = kindOf(path)?.actions ?? {};
  return Object.hasOwn(actions, action) ? actions[action] : null;
};

const takes = ({ schema, partial }, values) => {
  const given = Object.keys(values);
  if (!given.every((field) => Object.hasOwn(schema.fields, field))) return false;
  return (partial ? schema.pick(given) : schema).isValidSync(values, { strict: true });
};

const refusalFor = (actor, record) => {
  const wasTakenOff =
    record.past_assignee_ids?.includes(actor.id) &&
    !kindOf(record.path).responsibleFor(record).includes(actor.id);
  if (!wasTakenOff) return refused('forbidden');
  return refused('reassigned', record.changed_by?.assignee_id ?? record.changed_by?.assignee_ids);
};

/** What a phone sends to ask for a change to the record as its user sees it. */
export const describeChange = (record, action, input) => ({
  path: record.path,
  action,
  ...actionOf({ path: record.path, action }).describe(record, input),
});

/** What a permitted change does to a version of its record, at the time `at`. */
export const planChange = (change, { record, actor, at }) => {
  if (!record || record.deleted) {
    return change.action === 'delete' ? UNCHANGED : refused('missing');
  }
  return actionOf(change).plan({ record, values: change.values, seen: change.seen, actor, at });
};

/** The server's whole verdict: whether the change is well formed, permitted and still applies. */
export const judgeChange = (change, { record, parent, actor, at }) => {
  const action = actionOf(change);
  if (!action || !takes(action, change.values)) return refused('invalid');
  const exists = record && !record.deleted;
  if (exists && !action.allowed(actor, record, { values: change.values, parent })) {
    return refusalFor(actor, record);
  }
  return planChange(change, { record, actor, at });
};
