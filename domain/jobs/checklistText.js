import { wellFormed } from '../input/unicode.js';
import { comparableOf } from '../records/search.js';

const MARKS = [
  // Bullets, arrows, shapes and boxes, and the private characters that Word's bullets paste as.
  /[•·‣⁃\u2190-\u21ff\u2500-\u25ff\u2610-\u2612\u2705\u2713-\u27bf\u2b1b\u2b1c\ue000-\uf8ff]\ufe0f?/,
  /\[[ xX]?\]/,
  /[-*+–—]+(?=\s)|[-*](?=[A-Za-zÀ-ÿ])/,
  /o(?=\t| {2})/,
  /\(?(\d{1,3}(\.\d{1,3})*|[a-z]|[ivx]{2,4})[.)](?=\s)|\(?[A-Z]\)|\d{1,3}[.)](?=[A-Za-zÀ-ÿ])/,
  /(\d{1,3}(\.\d{1,3})*|[A-Z]\.|[IVX]{2,4}\.)(?=\t)/,
];
const LEADING_MARKS = new RegExp(`^((${MARKS.map(({ source }) => source).join('|')})\\s*){1,4}`);
const HASHES = /^#+\s*/;

// Keeps a line a task, whatever it looks like.
const TASK_MARK = '[ ] ';

export const withoutMarks = (text) => text.replace(LEADING_MARKS, '').replace(/\s+/g, ' ');

const looksLikeHeading = (text) => HASHES.test(text) || text.endsWith(':');
const isInCapitals = (text) => text === text.toUpperCase() && text !== text.toLowerCase();
const headingIn = (text) => withoutMarks(text.replace(HASHES, '')).replace(/ ?:$/, '');

/** How typed or pasted text is read: `{ text, is_heading }` for each line that has words. */
export const readLines = (typed) => {
  const rows = wellFormed(typed)
    .split(/[\n\r\v\u2028\u2029]/)
    .map((row) => row.trim())
    .map((row) => ({ text: withoutMarks(row), isTask: row.startsWith(TASK_MARK) }))
    .filter(({ text }) => comparableOf(headingIn(text)) !== '');
  const mayHead = ({ text, isTask }) => !isTask && (looksLikeHeading(text) || isInCapitals(text));
  const capitalsHead = rows.some(({ text }) => !isInCapitals(text)) && mayHead(rows[0]);

  return rows.map((row) => {
    const is_heading = mayHead(row) && (capitalsHead || looksLikeHeading(row.text));
    return { text: is_heading ? headingIn(row.text) : row.text, is_heading };
  });
};

/** The text that is read as these lines. */
export const textOf = (lines) =>
  lines
    .map(({ text, is_heading }, index) => {
      if (is_heading) return `${text}:`;
      const wouldHead = isInCapitals(text) && (index === 0 || lines[0].is_heading);
      return wouldHead || looksLikeHeading(text) ? TASK_MARK + text : text;
    })
    .join('\n');
