import { latestOf } from '../schedule/spans.js';

/**
 * What became of a periodic line the last time it was due. A series keeps these in `line_outcomes`,
 * by line id. The days are those of its orders.
 *
 * @typedef {object} Outcome
 * @property {string} due_on
 * @property {string} offered_on The last visit that had it, and is over.
 * @property {?string} done_on
 */

/** The Outcome of a line that is still to be made up, or null. */
export const debtOf = ({ line_outcomes }, { id }) =>
  line_outcomes?.[id]?.done_on === null ? line_outcomes[id] : null;

/** A line as a scope has it, without an order's mark that it came back. */
export const withoutDebt = (line) => {
  const { owed_since, ...rest } = line ?? {};
  return rest;
};

const outcomeAfter = (known, { owed_since, ticks }, day) => {
  const due_on = owed_since ?? day;
  if (known?.due_on > due_on) return known;
  const { offered_on, done_on = null } = known?.due_on === due_on ? known : {};
  const doneHere = ticks.length > 0 ? day : null;
  return {
    due_on,
    offered_on: latestOf([offered_on, day]),
    done_on: done_on === null || done_on === day ? doneHere : done_on,
  };
};

/**
 * Outcomes once the visit of `day` is over with these periodic `tasks`. A phone may send a visit
 * days late, so the order in which they are noted makes no difference.
 */
export const outcomesAfter = (outcomes, tasks, day) => ({
  ...outcomes,
  ...Object.fromEntries(
    tasks.map((task) => [task.id, outcomeAfter(outcomes?.[task.id], task, day)]),
  ),
});
