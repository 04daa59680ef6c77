import { titleIn } from '../reporting/categories.js';
import { suppliesOf } from '../reporting/supplies.js';
import { unique } from '../shared/values.js';

const LONGEST_PREFIX = 12;

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s!-/:-@[-`{-¿\u2010-\u2027]+/)
    .filter(Boolean);

/** A text with its case, accents and punctuation left out, to tell when two are the same name. */
export const comparableOf = (text) => wordsOf(text).join(' ');

/** The words of a text, grouped where only punctuation parts them, as in "W-9". */
const compoundsOf = (text) =>
  text
    .split(/\s+/)
    .map(wordsOf)
    .filter((words) => words.length > 0);

// Each word runs on to the end of its compound, so "W-9" is found by "w9" and by "9".
const findableWordsOf = (text) =>
  compoundsOf(text).flatMap((words) => words.map((_, at) => words.slice(at).join('')));

const prefixesOf = (word) => {
  const letters = [...word].slice(0, LONGEST_PREFIX);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
};

/** What a search looks through in a ticket or a file: what its card shows, in either language. */
export const searchTextOf = (record) =>
  unique([
    record.title ?? record.name,
    record.number,
    titleIn('es', record),
    ...suppliesOf(record).flatMap(({ name, name_es }) => [name, name_es]),
  ]).join(' ');

export const searchWordsOf = (text) => unique(findableWordsOf(text).flatMap(prefixesOf));

/** The one stored word that the server is asked for: the longest typed, as the rarest. */
export const serverWordOf = (typed) => {
  // Only a compound's first word is stored both for "W9" and for "W 9".
  const [longest] = compoundsOf(typed)
    .map(([first]) => first)
    .sort((a, b) => b.length - a.length);
  return longest ? prefixesOf(longest).at(-1) : null;
};

/** A test that every typed word starts some word of a text, whatever the case, accents and punctuation. */
export const searchFor = (typed) => {
  const compounds = compoundsOf(typed);
  if (compounds.length === 0) return () => true;
  return (text) => {
    const words = findableWordsOf(text);
    const isFound = (start) => words.some((word) => word.startsWith(start));
    return compounds.every((parts) => isFound(parts.join('')) || parts.every(isFound));
  };
};
