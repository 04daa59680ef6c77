import Papa from 'papaparse';

// A text that already starts with apostrophes gets one more, so that taking one off is always right.
const FORMULA_START = /^['\s]*[=+\-@]/;

// With it, Excel opens the file as UTF-8 and saves it so again.
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Any table as the text of a CSV file. `rows` are arrays of texts, numbers and nulls, headings
 * first. A text that a spreadsheet would run as a formula is written after an apostrophe.
 */
export const csvOf = (rows) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, {
    escapeFormulae: FORMULA_START,
    // Where Excel splits at semicolons, what follows one would otherwise start a cell.
    quotes: (cell) => typeof cell === 'string' && /[;\t|]/.test(cell),
  })}\r\n`;

/** A cell's text without the apostrophe that `csvOf` put before it. */
export const withoutFormulaGuard = (cell) =>
  cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
