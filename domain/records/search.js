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

const prefixesOf = (word) => {
  const letters = [...word].slice(0, LONGEST_PREFIX);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
};

/** What a search looks through in a ticket or a file. */
export const searchTextOf = ({ title, name, number }) => `${title ?? name ?? ''} ${number ?? ''}`;

export const searchWordsOf = (text) => unique(wordsOf(text).flatMap(prefixesOf));

/** The one stored word that the server is asked for: the longest typed, as the rarest. */
export const serverWordOf = (typed) => {
  const [longest] = wordsOf(typed).sort((a, b) => b.length - a.length);
  return longest ? prefixesOf(longest).at(-1) : null;
};

/** A test that every typed word starts some word of a text, whatever the case and accents. */
export const searchFor = (typed) => {
  const starts = wordsOf(typed);
  if (starts.length === 0) return () => true;
  return (text) => {
    const words = wordsOf(text);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  };
};
