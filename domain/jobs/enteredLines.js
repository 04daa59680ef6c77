import { comparableOf } from '../records/search.js';
import { same } from '../shared/values.js';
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
 * @property {boolean} [repeats] Whether its form shows how often each line is due.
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

const frequencyOf = ({ every, weekdays }) => ({ every, weekdays });

const sharedFrequencyOf = (tasks) => {
  const [first, ...others] = tasks.map(frequencyOf);
  return others.every((other) => same(other, first)) ? first : null;
};

/** For each of the `typed` lines under a heading, how often all the earlier tasks there are due. */
const frequenciesBeside = (typed, matches) => {
  const sections = [[]];
  typed.forEach(({ is_heading }, index) =>
    is_heading ? sections.push([null]) : sections.at(-1).push(matches[index]),
  );
  return sections.flatMap((section, index) =>
    section.fill(index === 0 ? null : sharedFrequencyOf(section.filter(Boolean))),
  );
};

/**
 * The lines of a Typing. A reworded one is due as often as before, but its Spanish no longer holds.
 * A new one under "Monthly" is monthly, if all the others there are.
 */
export const linesTyped = ({ text, lines, spanish = [], repeats }) => {
  if (text === textOf(lines)) return lines.map(bareLine);
  const typed = readLines(text);
  const matches = matchLines(lines, typed);
  const gone = lines.filter((line) => !matches.includes(line));
  const beside = repeats ? frequenciesBeside(typed, matches) : [];
  return typed.map((line, index) => {
    if (matches[index]) return bareLine({ ...matches[index], ...line });
    const reworded = gone.find((earlier) => isRewording(earlier, line));
    const frequency = reworded ? frequencyOf(reworded) : !line.is_heading && beside[index];
    return bareLine({ ...line, ...frequency, text_es: spanish[index] });
  });
};
