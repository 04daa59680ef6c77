import { strFromU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { object, string } from 'yup';
import { checkUploadSize } from '../../../domain/files/media.js';
import { IMPORT_LAYOUTS, MOST_IMPORT_BYTES } from '../../../domain/imports/layouts.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { sumOf } from '../../../domain/shared/sums.js';

const MOST_UNPACKED_BYTES = 20 * 1024 * 1024;
const MOST_CELLS = 2_000_000;

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
const ROW = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)["']/g;

const requestSchema = object({ file: string().required() }).required();

const tooLarge = () => new Problem('importWorkbookSize', { limit: MOST_UNPACKED_BYTES });

// A part is unpacked into a buffer of its stated size, so one that lies cannot outgrow the limit.
const unpack = (bytes) => {
  let total = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      total += Math.max(size, originalSize);
      if (total > MOST_UNPACKED_BYTES) throw tooLarge();
      return true;
    },
  });
};

const columnNumberOf = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

// The reader fills in every empty cell up to the farthest value, however small the file is.
const cellsSpannedBy = (part) => {
  const xml = strFromU8(part);
  let [width, height, lastRow] = [0, 0, 0];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    width = Math.max(width, columnNumberOf(letters));
    height = Math.max(height, Number(row));
  }
  for (const [, row] of xml.matchAll(ROW)) lastRow = Math.max(lastRow, Number(row));
  return Math.max(width * height, lastRow);
};

const textOf = (value) =>
  value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');

const sheetsIn = async (bytes) => {
  const parts = unpack(bytes);
  if (sumOf(Object.values(parts), cellsSpannedBy) > MOST_CELLS) throw tooLarge();
  // The reader gets only the parts that were measured.
  const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(textOf)),
  }));
};

// A file holds a text once, however many cells show it.
const lettersIn = ({ rows }) => sumOf(rows.flat(), ({ length }) => length);

/** The sheets of an .xlsx `file` in base64, as `{ name, rows }` with every cell a text. */
export const readWorkbook = async (server, request, actor) => {
  if (!Object.values(IMPORT_LAYOUTS).some(({ isOpenTo }) => isOpenTo(actor)))
    throw new Problem('forbidden');
  const bytes = Buffer.from(requestSchema.validateSync(request).file, 'base64');
  checkUploadSize(bytes.length, MOST_IMPORT_BYTES);
  const sheets = await sheetsIn(bytes).catch((error) => {
    throw error instanceof Problem ? error : new Problem('importFormat');
  });
  if (sumOf(sheets, lettersIn) > MOST_UNPACKED_BYTES) throw tooLarge();
  return { sheets };
};
