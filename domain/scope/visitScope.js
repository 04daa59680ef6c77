import { linesOf } from '../jobs/checklist.js';
import { orderDueAt } from '../jobs/orderTimes.js';
import { shiftOn } from '../schedule/recurrence.js';
import { firstDayOf, ruleOn, runsOn } from '../schedule/rules.js';
import { dayBefore } from '../schedule/spans.js';
import { isDueAt, isPeriodic } from './frequency.js';
import { debtOf, withoutDebt } from './outcomes.js';

// After a longer gap, every line is due.
const DAYS_IN_A_QUARTER = 92;

// No order is made for such a shift.
const wasOverAtSetUp = (series, day, zone) =>
  orderDueAt(shiftOn(day, ruleOn(series, day), zone)) < series.created_at;

const visitOn = (series, day, zone) => {
  const firstDay = firstDayOf(series);
  const days = [day];
  let previous = dayBefore(day);
  while (previous >= firstDay && days.length < DAYS_IN_A_QUARTER && !runsOn(series, previous)) {
    days.push(previous);
    previous = dayBefore(previous);
  }
  return { days, previous, isFirst: previous < firstDay || wasOverAtSetUp(series, previous, zone) };
};

/** The tasks that lie under the heading at `index`. */
export const tasksUnder = (lines, index) => {
  const end = lines.findIndex(({ is_heading }, at) => at > index && is_heading);
  return lines.slice(index + 1, end === -1 ? undefined : end);
};

/**
 * The part of a rule's checklist that a series' visit on `day` has: the lines that are due, and,
 * if it is the next visit, those that were left undone. A heading goes with its lines.
 */
export const scopeOn = (series, rule, { day, today, zone }) => {
  const lines = linesOf(rule);
  if (!lines.some(isPeriodic)) return rule.checklist;
  const visit = visitOn(series, day, zone);
  const isNextAfter = ({ offered_on }) =>
    offered_on < day && (visit.previous <= offered_on || visit.previous < today);

  const taskFor = (line) => {
    if (isDueAt(line, visit)) return line;
    const debt = debtOf(series, line);
    return debt && isNextAfter(debt) ? { ...line, owed_since: debt.due_on } : null;
  };
  return lines.flatMap((line, index) => {
    if (!line.is_heading) return taskFor(line) ?? [];
    const tasks = tasksUnder(lines, index);
    return tasks.length === 0 || tasks.some(taskFor) ? line : [];
  });
};

/**
 * A checklist of one of a series' orders as a whole scope, so that making it the rule loses
 * nothing: the lines that were not due at that `order` go back where the `rule` has them.
 */
export const wholeScopeOf = (checklist, order, rule) => {
  const scope = linesOf(rule);
  if (!scope.some(isPeriodic)) return checklist;
  const knownIds = [
    ...linesOf(order).map(({ id }) => id),
    ...(order.own_changes?.lines?.removed_ids ?? []),
  ];
  const wasNotDue = (line) => isPeriodic(line) && !knownIds.includes(line.id);
  const lines = linesOf({ checklist }).map(withoutDebt);

  let place = lines.length;
  for (const [index, line] of [...scope.entries()].reverse()) {
    const at = lines.findIndex(({ id }) => id === line.id);
    if (at !== -1) place = at;
    else if ((line.is_heading ? tasksUnder(scope, index) : [line]).some(wasNotDue))
      lines.splice(place, 0, line);
  }
  return lines;
};
