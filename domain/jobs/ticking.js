import { array, object } from 'yup';
import { UNCHANGED, applied, refused } from '../changes/outcomes.js';
import { creating, updating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { without } from '../shared/values.js';
import { CHECKLIST_LENGTH, checklistOf } from './checklist.js';
import { isFinal } from './orderStatus.js';
import { isOrWasWorker, wasWorkerAt } from './permissions.js';

const lineSchema = object({
  line_id: field.reference().required(),
  text: field.requiredText(CHECKLIST_LENGTH),
});

export const ticksUnder = (order) => ({ path: `${order.path}/ticks` });

// A tick leaves its order alone, so that no list hears of it, until the order has a final count.
const recount = (order, before, after) => {
  if (order.status !== 'completed') return undefined;
  const gain = checklistOf(order, after).done - checklistOf(order, before).done;
  return gain === 0 ? undefined : { lines_done: (order.lines_done ?? 0) + gain };
};

export const newTick = (facts) => ({ is_late: false, undone_at: null, undone_by: null, ...facts });

export const tick = {
  schema: lineSchema,
  allowed: isOrWasWorker,
  describe: (order, { id, text }) => ({
    fields: [`tick ${id}`],
    values: { line_id: id, text },
    seen: {},
  }),
  reads: ({ record }) => (record.status === 'completed' ? { ticks: ticksUnder(record) } : {}),
  plan: ({ id, record, related, values, actor, at }) => {
    const made = newTick({ ...values, by: actor.id, at, is_late: isFinal(record) });
    const ticks = related?.ticks ?? [];
    return applied(recount(record, ticks, [...ticks, made]), {
      writes: [creating(`${ticksUnder(record).path}/${id}`, made)],
    });
  },
};

/** Undoes the ticks that its user saw on a line, their own earlier ones among them, and no other. */
export const untick = {
  schema: lineSchema.shape({ tick_ids: array(field.reference().required()).required().max(100) }),
  allowed: isOrWasWorker,
  describe: (order, { id, text, ticks }) => ({
    fields: ticks.map((each) => `untick ${each.id}`),
    values: { line_id: id, text, tick_ids: ticks.map((each) => each.id) },
    seen: {},
  }),
  reads: ({ record, values: { line_id } }) => ({
    ticks: { ...ticksUnder(record), where: { line_id } },
  }),
  plan: ({ record, related: { ticks }, values, actor, at }) => {
    const isOwn = (each) => each.by === actor.id;
    const wasSeen = (each) => values.tick_ids.includes(each.id) || (isOwn(each) && each.at <= at);
    // Nothing takes away what an order held when it became final.
    const canUndo = (each) =>
      isFinal(record) ? isOwn(each) && each.is_late : isOwn(each) || wasWorkerAt(at, actor, record);

    const seen = ticks.filter((each) => each.undone_at === null && wasSeen(each));
    if (seen.length === 0) return UNCHANGED;
    const undone = seen.filter(canUndo);
    if (undone.length === 0) {
      return isFinal(record)
        ? refused('final', record.changed_by?.status)
        : refused('reassigned', record.changed_by?.assignee_ids);
    }
    return applied(recount(record, ticks, without(ticks, undone)), {
      writes: undone.map(({ path }) => updating(path, { undone_at: at, undone_by: actor.id })),
    });
  },
};
