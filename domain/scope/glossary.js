import { comparableOf } from '../records/search.js';
import { wordingOf } from './wording.js';

/** Gives the Spanish that some `lines` have for an English text. The last to have one wins. */
export const glossaryOf = (lines) => {
  const translated = new Map(
    lines
      .filter((line) => wordingOf(line, 'es') !== line.text)
      .map(({ text, text_es }) => [text, text_es]),
  );
  const byWords = new Map([...translated].map(([text, spanish]) => [comparableOf(text), spanish]));
  return (text) => byWords.get(comparableOf(text)) ?? null;
};
