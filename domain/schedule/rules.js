import { LARGEST_CREW, changedCrew } from '../jobs/crew.js';
import { pick } from '../shared/values.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { fallsOn } from './recurrence.js';
import { dayAfter, daysOf, earliestOf, isInSpan, latestOf } from './spans.js';

/**
 * A series holds the rule that it began with, and the `changes` made to that since, in order.
 *
 * @typedef {object} RuleChange
 * @property {string} id
 * @property {string} by
 * @property {string} from The first working day that it holds for.
 * @property {object} values Fields of the rule, the crew aside.
 * @property {string[]} added With `removed`, what it does to the crew.
 * @property {boolean} [is_hand_over] It holds only while the person removed is on the crew.
 *
 * @typedef {import('./spans.js').Span & { at: number, reason: string }} Stop A pause, or the end.
 */

export const PATTERN = ['repeat', 'weekdays', 'month_day', 'first_on'];
export const PLACE = ['client_id', 'site_id'];
/** A sample shift, which gives the clock times. */
export const TIMES = ['scheduled_start', 'scheduled_end'];
export const ORDER_FIELDS = ['title', ...PLACE, ...TIMES, 'assignee_ids', 'checklist'];
export const RULE_FIELDS = [...ORDER_FIELDS, ...PATTERN];

/** How long a change or a pause stays on its series, where it can be undone, once its day has come. */
export const DAYS_REMEMBERED = 31;

/** No rule leaves a longer gap between two of its days. */
export const LONGEST_GAP = 372;

const withChange = (rule, change) => {
  if (change.is_hand_over && !rule.assignee_ids.includes(change.removed[0])) return rule;
  // A replacement takes the same place in the list, which is how an order knows whom they replaced.
  const replaced = rule.assignee_ids.map((id) => change.added[change.removed.indexOf(id)] ?? id);
  const assignee_ids = changedCrew(replaced, change).slice(0, LARGEST_CREW);
  return { ...rule, ...change.values, assignee_ids };
};

export const ruleOn = (series, day) =>
  series.changes.filter(({ from }) => from <= day).reduce(withChange, pick(series, RULE_FIELDS));

/** Its first rule, and the fields that each change has set. */
export const versionsOf = (series) => [series, ...series.changes.map(({ values }) => values)];

export const firstDayOf = (series) =>
  earliestOf(versionsOf(series).map(({ first_on }) => first_on));

/** Everyone who is on its crew on any day. */
export const peopleOf = ({ assignee_ids, changes }) => [
  ...assignee_ids,
  ...changes.flatMap(({ added }) => added),
];

export const stopsOn = ({ pauses, ends_on, ending }, day) =>
  [...(ends_on ? [{ first_day: dayAfter(ends_on), last_day: null, ...ending }] : []), ...pauses]
    .filter((stop) => isInSpan(stop, day))
    .map((stop) => ({ at: 0, reason: 'other', ...stop }));

export const runsOn = (series, day) =>
  stopsOn(series, day).length === 0 && fallsOn(ruleOn(series, day), day);

/** The last day that a series names. From then on, nothing about it changes. */
export const settledOn = ({ first_on, ends_on, changes, pauses }) =>
  latestOf([
    first_on,
    ends_on,
    ...changes.flatMap(({ from, values }) => [from, values.first_on]),
    ...pauses.flatMap(({ first_day, last_day }) => [first_day, last_day]),
  ]);

/** The days that it runs on, from `from`. It gives at least `count`, if there are that many. */
export function* runningDays(series, from, count = 1) {
  const first_day = latestOf([from, firstDayOf(series)]);
  const settled = latestOf([from, settledOn({ ...series, ends_on: null })]);
  const last_day = earliestOf([
    series.ends_on,
    series.pauses.find((pause) => pause.last_day === null)?.first_day,
    shiftCalendarDate(settled, count * LONGEST_GAP),
  ]);
  for (const day of daysOf({ first_day, last_day })) if (runsOn(series, day)) yield day;
}

export const nextDaysOf = (series, from, count = 1) => {
  const days = [];
  for (const day of runningDays(series, from, count)) if (days.push(day) === count) break;
  return days;
};

export const canEverRun = (series, from) => nextDaysOf({ ...series, pauses: [] }, from).length > 0;

/** A series' fields once what is long past has been folded into its first rule. */
export const withoutHistory = (series, today) => {
  const cutOff = shiftCalendarDate(today, -DAYS_REMEMBERED);
  const firstKept = series.changes.findIndex(({ from }) => from > cutOff);
  const past = firstKept === -1 ? series.changes : series.changes.slice(0, firstKept);
  return {
    ...ruleOn({ ...series, changes: past }, cutOff),
    changes: series.changes.slice(past.length),
    pauses: series.pauses.filter(({ last_day }) => last_day === null || last_day > cutOff),
  };
};
