import { array } from 'yup';
import { editAction } from '../changes/actions.js';
import { applied, isLoss, refused } from '../changes/outcomes.js';
import { updating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { changedCrew, crewChangeBetween } from '../jobs/crew.js';
import { isManager } from '../people/roles.js';
import { wholeScopeOf } from '../scope/visitScope.js';
import { differingFields, mapValues, pick, same, unique, without } from '../shared/values.js';
import { workingDayOf } from '../time/workingDays.js';
import { ownChangesWithout } from './ownChanges.js';
import { shiftOn } from './recurrence.js';
import { ORDER_FIELDS, PATTERN, PLACE, TIMES, canEverRun, ruleOn } from './rules.js';
import { ruleSchema } from './ruleSchema.js';

// With the longest checklists, more would not fit in a document.
const MOST_CHANGE_BYTES = 400_000;

const LINKED = [PLACE, TIMES, PATTERN];
const ruleEdit = editAction({ schema: ruleSchema, linked: LINKED });

/** The fields in which two versions differ, with those that only make sense beside them. */
export const revisedFields = (before, after) => {
  const differing = differingFields(before, after);
  const isTouched = (group) => group.some((each) => differing.includes(each));
  return unique([...differing, ...LINKED.filter(isTouched).flat()]);
};

/** What to set on `rule` so that it changes as `before` did in becoming `after`. */
export const revisionOf = (rule, before, after) => {
  const values = pick(after, revisedFields(before, after));
  if (!values.assignee_ids) return values;
  const crew = crewChangeBetween(before.assignee_ids, after.assignee_ids);
  const fits = crew.removed.every((id) => rule.assignee_ids.includes(id));
  return fits ? { ...values, assignee_ids: changedCrew(rule.assignee_ids, crew) } : values;
};

/**
 * The ways to carry an order's edit to all later ones, each as `{ values, fields }`: what was just
 * changed, and everything in which the order is then unlike its series.
 */
export const onwardRevisionsOf = (series, order, edited, zone) => {
  const day = workingDayOf(zone, order.scheduled_start);
  // Moving a job to another day says nothing about the days of the others.
  if (day !== workingDayOf(zone, edited.scheduled_start)) return [];
  const rule = { ...ruleOn(series, day), ...shiftOn(day, ruleOn(series, day), zone) };
  const asRule = (job) => ({ ...job, checklist: wholeScopeOf(job.checklist, order, rule) });
  const [changed, everything] = [asRule(order), rule]
    .map((before) => revisionOf(rule, before, pick(asRule(edited), ORDER_FIELDS)))
    .map((values) => ({ values, fields: revisedFields(rule, values) }));
  const isMore = !same(...[changed, everything].map(({ values, fields }) => pick(values, fields)));
  const all = { ...everything, values: { ...changed.values, ...everything.values } };
  return [changed, ...(isMore ? [all] : [])].filter(({ fields }) => fields.length > 0);
};

export const fieldsOf = ({ values, added, removed }) => [
  ...Object.keys(values),
  ...(added.length + removed.length > 0 ? ['assignee_ids'] : []),
];

/** The rule to judge an edit against. What others changed meanwhile counts, from whatever day. */
const contestedRuleOf = ({ record, seen, actor }, from, values) => {
  const seenIds = [seen.change_ids].flat();
  const unseen = record.changes.filter(({ id, by }) => !seenIds.includes(id) && by !== actor.id);
  const changes = record.changes.map((each) => (unseen.includes(each) ? { ...each, from } : each));
  const outlook = ruleOn({ ...record, changes }, from);
  const authors = unseen.flatMap((each) => fieldsOf(each).map((name) => [name, each.by]));
  return {
    ...mapValues(ruleOn(record, from), (value, name) =>
      name in values && !same(outlook[name], values[name]) ? outlook[name] : value,
    ),
    changed_by: Object.fromEntries(authors),
  };
};

/** Two people who each only added to a crew do not conflict. */
const withAdditionsMerged = (change) => {
  const [theirs, mine, seen] = [change.record, change.values, change.seen].map(
    ({ assignee_ids }) => assignee_ids,
  );
  const onlyAdds = (crew) => seen.every((id) => crew.includes(id));
  if (!mine || !Array.isArray(seen) || ![theirs, mine].every(onlyAdds)) return change;
  return { ...change, record: { ...change.record, assignee_ids: seen } };
};

/** Whoever was to take over later from someone who is replaced is replaced too, or both would come. */
const crewChangeFrom = (series, from, before, after) => {
  const { added, removed } = crewChangeBetween(before, after);
  const replacementOf = (id) => added[removed.indexOf(id)];
  const successors = new Map(
    series.changes
      .filter((each) => each.from > from)
      .map((each) => crewChangeBetween(before, ruleOn(series, each.from).assignee_ids))
      .flatMap((since) => since.added.map((id, index) => [id, replacementOf(since.removed[index])]))
      .filter(([id, replacement]) => replacement && !after.includes(id)),
  );
  return { added: [...successors.values(), ...added], removed: [...successors.keys(), ...removed] };
};

const withEntry = ({ id, record, seen, actor }, from, { assignee_ids, ...values }) => {
  const crew = assignee_ids
    ? crewChangeFrom(record, from, seen.assignee_ids, assignee_ids)
    : { added: [], removed: [] };
  return [...record.changes, { id, by: actor.id, from, values, ...crew }];
};

/**
 * Changes a series' rule `from` a working day on. Made on one of its orders (`order_id`), it also has
 * that order follow the series in the fields `follows`, and without `from` starts on its own day.
 */
export const revise = {
  schema: ruleSchema.shape({
    from: field.calendarDate(),
    order_id: field.reference(),
    follows: array(field.choice(Object.keys(ruleSchema.fields))),
  }),
  partial: true,
  allowed: isManager,

  describe: (series, { from, order_id, ...input }) => {
    const { fields, values, seen } = ruleEdit.describe(ruleOn(series, from), input);
    return {
      fields,
      values: { ...values, from, ...(order_id && { order_id, follows: Object.keys(input) }) },
      seen: { ...seen, change_ids: series.changes.map(({ id }) => id) },
    };
  },

  reads: ({ values }) => (values.order_id ? { order: `workOrders/${values.order_id}` } : {}),

  plan: (change) => {
    const { record: series, related, seen } = change;
    const { from: chosenDay, order_id, follows = [], ...values } = change.values;
    const order = related?.order?.series_id === series.id ? related.order : null;
    const from = chosenDay ?? order?.series_day;
    if (!from) return refused('missing');

    const record = contestedRuleOf(change, from, values);
    const { patch, ...verdict } = ruleEdit.plan(withAdditionsMerged({ record, values, seen }));
    if (!patch && isLoss(verdict)) return verdict;

    const standing = (fields) => without(fields, verdict.fields ?? []);
    const sent = pick(values, standing(Object.keys(values)));
    const changes = patch && withEntry(change, from, sent);
    if (changes && !canEverRun({ ...series, changes }, from)) return refused('neverRuns');
    if (changes && JSON.stringify(changes).length > MOST_CHANGE_BYTES) return refused('invalid');

    const writes = order?.own_changes
      ? [updating(order.path, { own_changes: ownChangesWithout(order, standing(follows)) })]
      : [];
    return { ...applied(changes && { changes }, { writes }), ...(isLoss(verdict) && verdict) };
  },
};
