import { linesOf } from '../jobs/checklist.js';
import { crewChangeBetween } from '../jobs/crew.js';
import { differingFields, indexById, same, unique, without } from '../shared/values.js';
import { isOnAnotherDay } from './declining.js';
import { PLACE, TIMES } from './rules.js';

/**
 * What was changed on one order by hand. The schedule leaves these as they are.
 *
 * @typedef {object} OwnChanges
 * @property {string[]} fields Of its title, place and times.
 * @property {?number} moved_at When its start was last set.
 * @property {?{ kept_ids: string[], removed_ids: string[] }} lines Lines of its own, and those it lacks.
 * @property {?{ usual_ids: string[], removed: string[], added: { user_id: string, at: number }[] }} crew
 *   Against the crew that was usual at the time.
 */

const NONE = { fields: [], moved_at: null, lines: null, crew: null };
const LINKED = [['title'], PLACE, TIMES];

/** An order with the fields that it gains only once the schedule has had to do with it. */
export const withScheduleFields = (order) => ({
  usual_ids: order.assignee_ids,
  covers: [],
  absent_ids: [],
  declined_ids: [],
  called_off: false,
  cancel_reason: null,
  own_changes: NONE,
  ...order,
});

const idsOf = (lines) => lines.map(({ id }) => id);

/** Whoever has taken the place of someone who was let off this order is let off it too. */
export const crewChangesFor = (usual_ids, crew) => {
  if (!crew) return { usual_ids, removed: [], added: [] };
  const isAdded = (id) => crew.added.some(({ user_id }) => user_id === id);
  const change = crewChangeBetween(crew.usual_ids, usual_ids);
  const vacancies = change.removed.filter((id) => crew.removed.includes(id) && !isAdded(id));
  const successors = change.added.filter((id, index) => vacancies.includes(change.removed[index]));
  const newcomers = unique([...change.added.filter(isAdded), ...successors]);
  return {
    usual_ids,
    removed: [...without(crew.removed, change.removed), ...newcomers.slice(0, vacancies.length)],
    added: crew.added.filter(({ user_id }) => !change.removed.includes(user_id)),
  };
};

const crewAfter = ({ usual_ids, covers, assignee_ids, own_changes }, wanted, at) => {
  const crew = crewChangesFor(usual_ids, own_changes.crew);
  const { added, removed } = crewChangeBetween(assignee_ids, wanted);
  // Replacing a stand-in, or filling a gap, takes over from the person who is missing.
  const gaps = covers.filter(({ stand_in_id }) => !stand_in_id);
  const takenOver = [
    ...covers.filter(({ stand_in_id }) => removed.includes(stand_in_id)),
    ...gaps.slice(0, Math.max(added.length - removed.length, 0)),
  ];
  const off = [...removed, ...takenOver.map(({ user_id }) => user_id)];
  return {
    usual_ids,
    removed: usual_ids.filter((id) => crew.removed.includes(id) || off.includes(id)),
    added: [
      ...crew.added.filter(({ user_id }) => !off.includes(user_id) && !added.includes(user_id)),
      ...added.map((user_id) => ({ user_id, at })),
    ],
  };
};

const linesAfter = (order, checklist) => {
  const { kept_ids = [], removed_ids = [] } = order.own_changes.lines ?? {};
  const before = indexById(linesOf(order));
  const isOwn = (line) => kept_ids.includes(line.id) || !same(line, before.get(line.id));
  return {
    kept_ids: idsOf(checklist.filter(isOwn)),
    removed_ids: without(unique([...removed_ids, ...before.keys()]), idsOf(checklist)),
  };
};

/** An order's own changes once a patch has been made to it by hand, at the time `at`. */
export const ownChangesAfter = (stored, patch, at) => {
  const order = withScheduleFields(stored);
  const changed = differingFields(order, patch);
  const has = (field) => changed.includes(field);
  const { fields, moved_at, lines, crew } = order.own_changes;
  return {
    fields: unique([...fields, ...LINKED.filter((group) => group.some(has)).flat()]),
    moved_at: has('scheduled_start') ? at : moved_at,
    lines: has('checklist') && order.series_id ? linesAfter(order, patch.checklist) : lines,
    crew: has('assignee_ids') ? crewAfter(order, patch.assignee_ids, at) : crew,
  };
};

/** An order's own changes once it follows its series again in some `fields`. */
export const ownChangesWithout = ({ own_changes: own = NONE }, fields) => ({
  ...own,
  fields: without(own.fields, fields),
  ...(fields.includes('checklist') && { lines: null }),
  ...(fields.includes('assignee_ids') && { crew: null }),
});

/** A series' checklist with an order's own lines, each below the line that it stood under. */
export const withOwnLines = (scope, order) => {
  if (!order.own_changes.lines) return scope;
  const { kept_ids, removed_ids } = order.own_changes.lines;
  const present = linesOf(order);
  const own = present.filter(({ id }) => kept_ids.includes(id));
  const isNew = ({ id }) => !present.some((line) => line.id === id);
  const isDoubled = (line) => isNew(line) && own.some(({ text }) => text === line.text);
  const lines = linesOf({ checklist: scope }).filter(
    (line) => !removed_ids.includes(line.id) && !kept_ids.includes(line.id) && !isDoubled(line),
  );
  let place = 0;
  for (const line of present) {
    if (own.includes(line)) lines.splice(place, 0, line);
    place = lines.findIndex(({ id }) => id === line.id) + 1 || place;
  }
  const isAsItStands =
    lines.length === present.length &&
    lines.every((line) => present.some((other) => other.id === line.id && same(other, line)));
  return isAsItStands ? order.checklist : lines;
};

/** Has an action note what it changes on an order, when `applies` to its patch. */
export const notingOwnChanges = (action, applies = () => true) => ({
  ...action,
  plan: (change) => {
    const { record, at } = change;
    const plan = action.plan(change);
    if (!plan.patch || !applies(plan.patch)) return plan;
    const { usual_ids, covers, declined_ids } = withScheduleFields(record);
    const own_changes = ownChangesAfter(record, plan.patch, at);
    const crew = plan.patch.assignee_ids;
    const isStillMissed = ({ user_id }) =>
      without(usual_ids, own_changes.crew.removed).includes(user_id) ||
      (!crew.includes(user_id) && own_changes.crew.added.some((each) => each.user_id === user_id));
    const notes = crew && {
      usual_ids,
      covers: covers.filter(isStillMissed),
      declined_ids: declined_ids.filter((id) => crew.includes(id)),
    };
    const patch = { ...plan.patch, ...notes, own_changes, is_routine: false };
    // "I can't come" was said of the day that the job has left.
    if (isOnAnotherDay(record, { ...record, ...patch })) patch.declined_ids = [];
    return { ...plan, patch };
  },
});
