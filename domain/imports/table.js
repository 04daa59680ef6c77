import Papa from 'papaparse';
import { Problem } from '../shared/Problem.js';
import { comparableOf } from '../records/search.js';
import { mapValues } from '../shared/values.js';

export const MOST_IMPORT_BYTES = 2 * 1024 * 1024;
const MOST_IMPORT_ROWS = 5000;

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 30;

const headingOf = (cell) => comparableOf(cell).replaceAll(' ', '');

// Some exports write a zip code or a phone number as a decimal.
const tidy = (cell) =>
  cell
    .normalize()
    .replaceAll('\u00a0', ' ')
    .trim()
    .replace(/^(\d+)\.0$/, '$1');

export const decodeTable = (bytes) => {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Problem('importEncoding');
  }
};

/** Each field's column in a row of headings, or -1. A field's earlier names win over its later ones. */
const columnsIn = (cells, names) => {
  const headings = cells.map(headingOf);
  return mapValues(
    names,
    (synonyms) =>
      synonyms.map((name) => headings.indexOf(headingOf(name))).find((at) => at >= 0) ?? -1,
  );
};

// A title above the header would fool any guess at the separator, so the header itself decides.
const findHeader = (text, { columns: names, isHeader }) => {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, preview: LINES_BEFORE_HEADER }).data.map((cells, index) => {
      const columns = columnsIn(cells, names);
      const found = Object.keys(columns).filter((field) => columns[field] >= 0);
      return { delimiter, cells, index, columns, found };
    }),
  );
  return candidates
    .filter(({ found }) => isHeader(found))
    .sort((a, b) => b.found.length - a.found.length)[0];
};

/**
 * A spreadsheet's rows as `{ line, cells, isRagged }`, with `cells` by field, and the headings that
 * were `ignored`. `line` is the row's number in the spreadsheet.
 */
export const readTable = (saved, layout) => {
  const text = saved.replace(/\r\n?/g, '\n');
  if (/[\0\ufffd]/.test(text)) throw new Problem('importEncoding');
  const header = findHeader(text, layout);
  if (!header) throw new Problem('importHeader', { context: layout.name });

  const used = Object.values(header.columns);
  const headings = header.cells.map(headingOf);
  const repeated = used.find((at) => at >= 0 && headings.lastIndexOf(headings[at]) !== at);
  if (repeated !== undefined)
    throw new Problem('importRepeatedColumn', { name: header.cells[repeated].trim() });

  const { data, errors } = Papa.parse(text, { delimiter: header.delimiter });
  if (errors.length > 0) throw new Problem('importQuotes', { line: errors[0].row + 1 });

  const filled = data
    .map((cells, index) => ({ cells, line: index + 1 }))
    .slice(header.index + 1)
    .filter(({ cells }) => cells.some(comparableOf) && cells.join() !== header.cells.join());
  if (filled.length > MOST_IMPORT_ROWS)
    throw new Problem('importTooLong', { rows: filled.length, limit: MOST_IMPORT_ROWS });
  if (filled.length === 0) throw new Problem('importEmpty');

  return {
    ignored: header.cells
      .filter((cell, at) => cell.trim() && !used.includes(at))
      .map((cell) => cell.trim()),
    rows: filled.map(({ cells, line }) => ({
      line,
      cells: mapValues(header.columns, (at) => tidy(cells[at] ?? '')),
      isRagged: cells.slice(header.cells.length).some((cell) => cell.trim()),
    })),
  };
};
