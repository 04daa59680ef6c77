import Papa from 'papaparse';
import { withoutFormulaGuard } from '../exports/csv.js';
import { Problem } from '../shared/Problem.js';
import { unique } from '../shared/values.js';
import { meaningOfHeading } from './columns.js';
import { isSectionLabel } from './labels.js';

/**
 * @typedef {object} Table
 * @property {string} [sheet] its name in a workbook
 * @property {{ heading: string, place: number, samples: string[] }[]} columns those with any value
 * @property {{ line: number, cells: string[], isRagged: boolean, isAside: boolean }[]} rows
 *   `line` is the row's number in the spreadsheet, and `cells` has one text for each column
 */

const MOST_IMPORT_ROWS = 5000;
const MOST_COLUMNS = 200;

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_BEFORE_HEADER = 30;
const SAMPLES = 20;

const ZIP_START = [0x50, 0x4b, 3, 4];
// An .xls file, or a workbook with a password.
const OLE_START = [0xd0, 0xcf, 0x11, 0xe0];

const RULED_LINE = /^[\s\-=_*+|,;`]*$/;
const TOTAL = /^((grand |sub-?|report )?total(s|es)?|count)( for .+| general|( \w+)?:.*|[\s\d]*)$/i;
const REMARK =
  /^(#\s|(source|notes?|fuente|notas?):|(generated|exported|printed|generado)\b|(page|página) \d|end of report|\d+ (rows|records)\b|\w+day, .*\d{4})/i;

const tidy = (cell) =>
  withoutFormulaGuard(
    cell
      .normalize()
      .replace(/[\u00a0\u202f]/g, ' ')
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/\r\n?/g, '\n')
      .trim(),
  );

/** A total, a remark or a section's label: a row that is nobody. */
const isAside = (cells) => {
  const [first = '', ...rest] = cells.filter(Boolean);
  if (rest.length === 0 && (REMARK.test(first) || isSectionLabel(first))) return true;
  return TOTAL.test(first) && !rest.some((cell) => /[a-z]/i.test(cell));
};

/** The row near the top in which most headings are known: its `index`, and how many as `score`. */
const findHeader = (rows, layout) =>
  rows.slice(0, LINES_BEFORE_HEADER).reduce(
    (best, cells, index) => {
      const meanings = cells.slice(0, MOST_COLUMNS).map((cell) => meaningOfHeading(cell, layout));
      const known = unique(meanings.filter(Boolean)).length;
      // A title is one cell, so it loses to a header in which only one heading is known.
      const score = known > 0 && cells.filter((cell) => cell.trim()).length === 1 ? 0.5 : known;
      return score > best.score ? { index, score } : best;
    },
    { index: -1, score: 0 },
  );

const bestFirst = (sheets, layout) => {
  const found = sheets
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, layout) }))
    .filter(({ header }) => header.score > 0);
  if (found.length === 0) throw new Problem('importHeader', { context: layout.name });
  return found.sort((a, b) => b.header.score - a.header.score);
};

// Windows, Mac and DOS each save ñ as another byte, and nothing in the file says which did.
const decode = (bytes) => {
  const text = new TextDecoder().decode(bytes);
  if (/[\0\ufffd]/.test(text)) throw new Problem('importEncoding');
  return text.replace(/\r\n?/g, '\n');
};

const readCsv = (text, layout) => {
  // A title above the header would fool any guess at the separator, so the header itself decides.
  const [{ delimiter, header }] = bestFirst(
    SEPARATORS.map((separator) => ({
      delimiter: separator,
      rows: Papa.parse(text, { delimiter: separator, preview: LINES_BEFORE_HEADER }).data,
    })),
    layout,
  );
  const { data, errors } = Papa.parse(text, { delimiter });
  if (errors.length > 0) throw new Problem('importQuotes', { line: errors[0].row + 1 });
  return { rows: data, header };
};

const tableOf = ({ name, rows, header }) => {
  const headings = rows[header.index].map(tidy);
  const filled = rows
    .flatMap((cells, index) =>
      index <= header.index || RULED_LINE.test(cells.join(''))
        ? []
        : { cells: cells.map(tidy), line: index + 1 },
    )
    .filter(({ cells }) => cells.join() !== headings.join())
    .map((row) => ({ ...row, isAside: isAside(row.cells) }));
  const body = filled.filter((row) => !row.isAside);
  if (body.length > MOST_IMPORT_ROWS)
    throw new Problem('importTooLong', { rows: body.length, limit: MOST_IMPORT_ROWS });
  if (headings.slice(MOST_COLUMNS).some(Boolean))
    throw new Problem('importTooWide', { limit: MOST_COLUMNS });

  const columns = headings
    .slice(0, MOST_COLUMNS)
    .map((heading, at) => ({
      heading,
      place: at + 1,
      samples: body
        .map(({ cells }) => cells[at])
        .filter(Boolean)
        .slice(0, SAMPLES),
    }))
    .filter(({ samples }) => samples.length > 0);
  return {
    sheet: name,
    columns,
    rows: filled.map(({ cells, ...row }) => ({
      ...row,
      cells: columns.map(({ place }) => cells[place - 1] ?? ''),
      isRagged: cells.slice(headings.length).some(Boolean),
    })),
  };
};

const base64Of = (bytes) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

/**
 * The tables in a CSV or .xlsx file, the one that suits the layout best first. `readWorkbook` calls
 * the server's function of that name, so that phones need not carry the reader.
 */
export const readTables = async (bytes, layout, readWorkbook) => {
  const startsWith = (start) => start.every((byte, at) => bytes[at] === byte);
  if (startsWith(OLE_START)) throw new Problem('importFormat');
  const sheets = startsWith(ZIP_START)
    ? bestFirst((await readWorkbook({ file: base64Of(bytes) })).sheets, layout)
    : [readCsv(decode(bytes), layout)];
  const tables = sheets.map(tableOf).filter(({ columns }) => columns.length > 0);
  if (tables.length === 0) throw new Problem('importEmpty');
  return tables;
};
