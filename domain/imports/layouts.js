import { clientLayout } from './clients/layout.js';
import { staffLayout } from './staff/layout.js';

/*
 * A layout is one thing that can be imported:
 *   meanings       what a column can hold; only `multiline` ones keep their line breaks, and
 *                  columns that share one arrive as a line each
 *   headings       [meaning, pattern] pairs, of which the first to fit a heading decides
 *   guessMeanings  a meaning, or null, for each of a table's columns
 *   changeMeaning  the meanings after the user has chosen one column's
 *   questionOf     what the user must settle before importing (optional)
 *   rowReader      turns each row's cells into what `schema` takes
 *   rowMatcher     says whether each valid row is new
 *   completerOf    adds to a row what other rows say of the same record (optional)
 *   schema         a row as the server takes it, `chunkSize` at a time
 */
export const IMPORT_LAYOUTS = { clients: clientLayout, staff: staffLayout };

export const MOST_IMPORT_BYTES = 2 * 1024 * 1024;
