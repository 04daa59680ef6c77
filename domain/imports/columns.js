import { comparableOf } from '../records/search.js';

const LONGEST_HEADING = 80;
// What a column means once a better one has taken its meaning. An address may have many lines.
const RUNNERS_UP = { phone: 'sparePhone', email: 'spareEmail', unit: 'unit' };
// An e-mail, a street number or a phone number: what rows have and headings do not.
const VALUE = /@|(^|[,;\t|])\s*\d+\s|\d{3}/;

/** A pattern that finds any of these words or phrases, which are parted by bars. */
export const anyOf = (words) => new RegExp(`\\b(${words})\\b`);

/** A pattern for a heading that names one of these things: "Site", "Site name", "Nombre del sitio". */
export const nameOf = (things) =>
  new RegExp(
    `^(${things})s?$|\\b(${things})s? ?(full )?name\\b|^(name|nombre)( of| the| del?| la)* (${things})$`,
  );

export const SECOND_SURNAME = anyOf(
  '(second|2nd|maternal) (last ?name|surname)|(last ?name|surname|apellido) 2|segundo apellido|materno',
);

/** A heading as plain words: "BillingStreet2" is "billing street 2", and "Customer #" "customer number". */
export const wordsOfHeading = (heading) =>
  comparableOf(
    heading
      .replace(/\((required|optional|obligatorio|opcional)\)/i, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/([a-z])(\d)/gi, '$1 $2')
      .replaceAll('#', ' number '),
  );

/** "Display name", as our own exports head it: its cells are taken as they stand. */
export const isDisplayHeading = (heading) => anyOf('display|visible').test(wordsOfHeading(heading));

/** The meaning of the first of a layout's `headings` that fits, or null. */
export const meaningOfHeading = (heading, { headings }) => {
  if (heading.length > LONGEST_HEADING || VALUE.test(heading)) return null;
  const words = wordsOfHeading(heading);
  return headings.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
};

/** Leaves each meaning with the one column that `rankOf(at)` puts highest, or the leftmost of equals. */
export const keepBest = (meanings, rankOf) =>
  meanings.map((meaning, at) => {
    const beats = (other, rival) =>
      other === meaning && (rankOf(rival) - rankOf(at) || at - rival) > 0;
    return meanings.some(beats) ? (RUNNERS_UP[meaning] ?? null) : meaning;
  });

/** Gives a column a meaning, and takes it from the column that had it unless several may share it. */
export const withMeaning = (meanings, column, meaning) =>
  meanings.map((current, at) => {
    if (at === column) return meaning;
    return current === meaning && !Object.values(RUNNERS_UP).includes(meaning) ? null : current;
  });
