import { UNCHANGED, refused } from './outcomes.js';
import { kindOf } from '../records/registry.js';

/** The most changes that one request may carry. */
export const MOST_CHANGES = 100;

export const actionOf = ({ path, action }) => {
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

const exists = (record) => Boolean(record) && !record.deleted;

const isWellFormed = (change) =>
  Boolean(actionOf(change)) && takes(actionOf(change), change.values);

const inputsOf = ({ id, values, seen, isClockWrong, isStale }) => ({
  id,
  values,
  seen,
  isClockWrong,
  isStale,
});

/** What a change needs to read besides its record, by name. */
export const lookupsOf = (change, { record, actor }) =>
  exists(record) && actionOf(change)?.reads
    ? actionOf(change).reads({ ...inputsOf(change), record, actor })
    : {};

/** The same for the server, which reads nothing for a change that is not well formed. */
export const lookupsToJudge = (change, context) =>
  actionOf(change)?.reads && isWellFormed(change) ? lookupsOf(change, context) : {};

/** What a permitted change does to a version of its record, at the time `at`. */
export const planChange = (change, { record, related, actor, at }) => {
  if (!exists(record)) return change.action === 'delete' ? UNCHANGED : refused('missing');
  return actionOf(change).plan({ ...inputsOf(change), record, related, actor, at });
};

/** The server's whole verdict: whether the change is well formed, permitted and still applies. */
export const judgeChange = (change, { record, parent, related, actor, at }) => {
  if (!isWellFormed(change)) return refused('invalid');
  const facts = { values: change.values, parent, related, at };
  if (exists(record) && !actionOf(change).allowed(actor, record, facts)) {
    return refusalFor(actor, record);
  }
  return planChange(change, { record, related, actor, at });
};
