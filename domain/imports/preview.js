import { ValidationError } from 'yup';
import { inactiveMarkOf, joined } from './cells.js';

/**
 * @typedef {object} MarkedRow
 * @property {number} line
 * @property {'new' | 'present' | 'twin' | 'wrong' | 'skipped'} state a twin waits for the user's answer
 * @property {object} values what the layout's schema takes
 * @property {{ key: string }[]} notes what was left out or assumed
 * @property {{ key: string, field?: string }} [fault] why it is wrong
 */

const onOneLine = (text) => text.replace(/ ?[\n\t]\s*/g, ' ');

const faultOf = (error) => {
  if (!ValidationError.isError(error)) throw error;
  return { ...(error.type === 'oneOf' ? { key: error.path } : error.errors[0]), field: error.path };
};

/**
 * Says what importing each row of a table would do. `meanings` has one entry a column, `existing` is
 * what the company already has. `owner` is the client of a list that names none: `{ name }`, where a
 * null name makes each building its own client.
 */
export const markRows = ({ columns, rows }, layout, { meanings, existing, owner, today }) => {
  const byMeaning = (texts) => {
    const named = Object.fromEntries(layout.meanings.map((meaning) => [meaning, '']));
    meanings.forEach((meaning, at) => {
      if (!meaning) return;
      const text = layout.multiline?.includes(meaning) ? texts[at] : onOneLine(texts[at]);
      named[meaning] = joined('\n', named[meaning], text);
    });
    return named;
  };
  const headings = byMeaning(columns.map(({ heading }) => heading));
  const used = rows
    .filter(({ cells }) => cells.some((cell, at) => cell && meanings[at]))
    .map((row) => ({ ...row, named: byMeaning(row.cells) }));
  const body = used.filter(({ isAside }) => !isAside).map(({ named }) => named);
  const read = layout.rowReader({ headings, owner, body });
  const match = layout.rowMatcher(existing);

  return used.map(({ line, cells, named, isRagged, isAside }) => {
    if (isAside) {
      const note = { key: 'aside', value: cells.find(Boolean) };
      return { line, values: {}, state: 'skipped', notes: [note] };
    }
    const { values, notes, activity = named } = read(named, line);
    const wrong = (fault) => ({ line, values, state: 'wrong', notes: [], fault });
    if (isRagged) return wrong({ key: 'raggedRow' });

    const mark = inactiveMarkOf(activity, headings, today);
    if (mark) {
      const note = { key: 'inactive', heading: headings[mark], value: activity[mark] };
      return { line, values, state: 'skipped', notes: [note] };
    }
    try {
      const valid = layout.schema.validateSync(values);
      const matched = match(valid, line, named);
      return { line, values: valid, ...matched, notes: [...notes, ...(matched.notes ?? [])] };
    } catch (error) {
      return wrong(faultOf(error));
    }
  });
};
