import { randomUUID } from 'node:crypto';
import { judgeChange, lookupsToJudge } from '../../domain/changes/judging.js';
import { afterWrite, isFoundBy, writesOf } from '../../domain/changes/writes.js';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { collectionOf } from '../../domain/records/paths.js';
import { mapValues } from '../../domain/shared/values.js';
import { orderOperations } from '../../src/repositories/workOrders.js';
import { anOrder } from './records.js';

/** Answers a lookup from a Map of records by path. */
export const lookIn = (records) => (lookup) =>
  typeof lookup === 'string'
    ? (records.get(lookup) ?? null)
    : [...records.values()].filter(
        (record) => collectionOf(record.path) === lookup.path && isFoundBy(lookup, record),
      );

const jobIn = (records, path) => {
  const look = lookIn(records);
  const made = [];
  const apply = ({ change, actor, at }) => {
    const context = { record: look(path), actor, at };
    const plan = judgeChange(change, {
      ...context,
      related: mapValues(lookupsToJudge(change, context), look),
    });
    for (const write of writesOf(path, plan))
      records.set(write.path, afterWrite(look(write.path), write, at));
    made.push({ change, actor, at });
    return plan;
  };
  return {
    made,
    order: () => look(path),
    checklist: () => checklistOf(look(path), look({ path: `${path}/ticks` })),
    visits: () => look({ path: 'visits' }),
    /** Does what one of the repository's operations does, and gives the last plan. */
    tap: (actor, at, name, ...inputs) =>
      [orderOperations[name]({ user: actor, newId: randomUUID }, look(path), ...inputs)]
        .flat()
        .filter(Boolean)
        .map((change) => apply({ change: { ...change, id: randomUUID() }, actor, at }))
        .at(-1),
    /** A phone's copy of the job, which then loses its signal. */
    offline: () => jobIn(new Map(records), path),
    receive: (phone) => phone.made.splice(0).map(apply),
  };
};

/** One work order in memory, changed by the real actions. */
export const openJob = (facts, people = []) => {
  const order = anOrder(facts);
  return jobIn(new Map([order, ...people].map((record) => [record.path, record])), order.path);
};
