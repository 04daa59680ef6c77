import { comparableOf } from '../records/search.js';
import { readLines, textOf } from './checklistText.js';
import { matchLines } from './lineMatching.js';

/**
 * A checklist that is being typed. Text says nothing of Spanish or of how often, so those are
 * taken from the lines that it was typed over.
 *
 * @typedef {object} Typing
 * @property {string} text
 * @property {import('./checklist.js').Line[]} lines With or without ids.
 * @property {(?string)[]} [spanish] For each line of the text, what it gets if it is new.
 */

const wordsOf = ({ text }) => comparableOf(text).split(' ');

const isRewording = (earlier, line) => {
  const [before, after] = [earlier, line].map(wordsOf);
  const shared = before.filter((word) => after.includes(word));
  return shared.length * 2 > Math.min(before.length, after.length);
};

/** A line without its id, and without the details that it does not have. */
export const bareLine = ({ text, is_heading, text_es, every, weekdays, owed_since }) => ({
  text,
  is_heading,
  ...(text_es && { text_es }),
  ...(every && { every, ...(every === 'week' && { weekdays }) }),
  ...(owed_since && { owed_since }),
});

/** The lines of a Typing. A reworded one is due as often as before, but its Spanish no longer holds. */
export const linesTyped = ({ text, lines, spanish = [] }) => {
  if (text === textOf(lines)) return lines.map(bareLine);
  const typed = readLines(text);
  const matches = matchLines(lines, typed);
  const gone = lines.filter((line) => !matches.includes(line));
  return typed.map((line, index) => {
    if (matches[index]) return bareLine({ ...matches[index], ...line });
    const { every, weekdays } = gone.find((earlier) => isRewording(earlier, line)) ?? {};
    return bareLine({ ...line, every, weekdays, text_es: spanish[index] });
  });
};
