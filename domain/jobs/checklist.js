import { array, number, object, string } from 'yup';
import * as field from '../input/fields.js';
import { FREQUENCIES } from '../scope/frequency.js';
import { shortHash } from '../shared/shortHash.js';
import { groupBy, unique } from '../shared/values.js';
import { textOf } from './checklistText.js';
import { linesTyped } from './enteredLines.js';
import { matchLines } from './lineMatching.js';

/**
 * @typedef {object} Line One line of a checklist.
 * @property {string} id It lasts through moves and spelling corrections.
 * @property {string} text
 * @property {boolean} is_heading
 * @property {string} [text_es]
 * @property {'week' | 'month' | 'quarter'} [every] How often a repeating job has it, if not at
 *   every visit. A weekly one has `weekdays`, of which 0 is Sunday.
 * @property {string} [owed_since] On an order: the day on which it was due, and not done.
 *
 * @typedef {object} Tick A record under its order.
 * @property {string} line_id
 * @property {string} text The words that it was made on.
 * @property {string} by
 * @property {number} at
 * @property {boolean} is_late It arrived once the order was final.
 * @property {?number} undone_at With `undone_by`, set by an untick.
 */

export const MOST_LINES = 300;
// Stored lists may date from before that limit, and be as long as this.
const MOST_STORED_LINES = 2000;
export const CHECKLIST_LENGTH = 30_000;

/** Ids come from each line's words, how often those have occurred, and `salt`. */
export const withIds = (lines, salt = '') => {
  const counts = new Map();
  return lines.map((line) => {
    counts.set(line.text, (counts.get(line.text) ?? 0) + 1);
    return { id: shortHash(`${salt}${counts.get(line.text)}:${line.text}`), ...line };
  });
};

const lineSchema = object({
  id: field.reference().required(),
  text: field.requiredText(Infinity),
  is_heading: field.flag(),
  text_es: field.text(Infinity).default(undefined),
  every: string().oneOf(FREQUENCIES),
  weekdays: array(number().required().integer().min(0).max(6))
    .max(7)
    .when('every', { is: 'week', then: (days) => days.required().min(1) }),
  owed_since: field.calendarDate().default(undefined),
}).noUnknown();

const lengthOf = (lines, name) => lines.map((line) => line?.[name]).join('').length;

/** Typing may not take a list past the limit, or lengthen one that was stored past it. */
const mostLinesFor = (entered) =>
  Array.isArray(entered)
    ? MOST_STORED_LINES
    : Math.max(MOST_LINES, typingOf(entered).lines.filter(({ id }) => id).length);

/** Takes lines, or text or a Typing to read them from. */
export const checklistField = array(lineSchema)
  .transform((value) => (Array.isArray(value) ? value : withIds(linesTyped(typingOf(value)))))
  .required()
  .test('lines', (lines = [], { originalValue, createError }) => {
    const max = mostLinesFor(originalValue);
    return lines.length <= max || createError({ message: { key: 'tooManyLines', max } });
  })
  .test('length', { key: 'tooLong', max: CHECKLIST_LENGTH }, (lines = []) =>
    ['text', 'text_es'].every((name) => lengthOf(lines, name) <= CHECKLIST_LENGTH),
  )
  .test(
    'ids',
    field.REQUIRED,
    (lines = []) => unique(lines.map((line) => line?.id)).length === lines.length,
  )
  .default([]);

/** Rules cannot look inside a list, so anything in it that is not a line is passed over. */
export const linesOf = ({ checklist }) =>
  checklist.filter((line) => typeof line?.id === 'string' && typeof line.text === 'string');

export const tasksOf = (job) => linesOf(job).filter(({ is_heading }) => !is_heading);

/** What a form holds, as a Typing. It holds lines until it is typed in, and plain text is typed `over` some. */
export const typingOf = (entered, over = []) => {
  if (typeof entered?.text === 'string') return entered;
  if (!Array.isArray(entered)) return { text: String(entered ?? ''), lines: over };
  const lines = linesOf({ checklist: entered });
  return { text: textOf(lines), lines };
};

export const typedChecklistOf = (entered) => typingOf(entered).text;

/** A job's lines after an edit. A fresh `salt` keeps a new line from taking a removed one's id. */
export const reviseChecklist = (job, entered, salt) => {
  const earlier = linesOf(job);
  const typed = linesTyped(typingOf(entered, earlier));
  const matches = textOf(typed) === textOf(earlier) ? earlier : matchLines(earlier, typed);
  return withIds(
    typed.map((line, index) => (matches[index] ? { id: matches[index].id, ...line } : line)),
    salt,
  );
};

const progressOf = (tasks) => ({
  done: tasks.filter(({ ticks }) => ticks.length > 0).length,
  total: tasks.length,
});

/**
 * A checklist as it stands: its `tasks`, each with its standing `ticks` from the earliest; the same
 * in `sections` under their headings; and the ticked lines that were `removed` from it.
 */
export const checklistOf = (order, ticks) => {
  const standing = ticks.filter(({ undone_at }) => undone_at === null).sort((a, b) => a.at - b.at);
  const byLine = groupBy(standing, ({ line_id }) => line_id);
  const groups = [{ heading: null, tasks: [] }];
  for (const line of linesOf(order)) {
    if (line.is_heading) groups.push({ heading: line, tasks: [] });
    else groups.at(-1).tasks.push({ ...line, ticks: byLine.get(line.id) ?? [] });
  }
  const tasks = groups.flatMap((group) => group.tasks);
  tasks.forEach(({ id }) => byLine.delete(id));

  return {
    ...progressOf(tasks),
    tasks,
    sections: groups
      .filter((group) => group.heading || group.tasks.length > 0)
      .map((group) => ({ ...group, ...progressOf(group.tasks) })),
    removed: [...byLine].map(([id, made]) => ({ id, text: made[0].text, ticks: made })),
  };
};
