import { comparableOf } from '../records/search.js';

/** A line's `text`, or another of a record's fields, in Spanish if its reader wants that and it has it. */
export const wordingOf = (record, language, name = 'text') => {
  const translation = record[`${name}_${language}`];
  return (typeof translation === 'string' && translation) || record[name];
};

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
