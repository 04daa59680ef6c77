import { strToU8, zipSync } from 'fflate';
import { IMPORT_LAYOUTS } from '../../domain/imports/layouts.js';
import { markRows } from '../../domain/imports/preview.js';
import { readTables } from '../../domain/imports/table.js';
import { mapValues } from '../../domain/shared/values.js';
import { readWorkbook } from '../../functions/src/imports/readWorkbook.js';
import { clerk } from './records.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const cellOf = (value, place) =>
  typeof value === 'number'
    ? `<c r="${place}"><v>${value}</v></c>`
    : `<c r="${place}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;

const rowOf = (cells, line) =>
  `<row r="${line}">${cells.map((value, at) => cellOf(value, String.fromCharCode(65 + at) + line)).join('')}</row>`;

/** The bytes of an .xlsx file, from each sheet's name to its rows of texts and numbers. */
export const workbookOf = (sheets) => {
  const each = (write) => Object.keys(sheets).map((name, at) => write(at + 1, name));
  const parts = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each((id) => `<Relationship Id="rId${id}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${id}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      each((id, name) => [
        `xl/worksheets/sheet${id}.xml`,
        `<worksheet xmlns="${MAIN}"><sheetData>${sheets[name].map((cells, at) => rowOf(cells, at + 1)).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(mapValues(parts, (xml) => strToU8(xml)));
};

export const tablesIn = (saved, layout) =>
  readTables(Buffer.from(saved), layout, (request) => readWorkbook(null, request, clerk));

/** What the import screen shows for a file. `choose` maps a heading to the meaning that its user picks. */
export const previewOf = async (
  saved,
  { kind = 'clients', existing = {}, owner, choose = {} } = {},
) => {
  const layout = IMPORT_LAYOUTS[kind];
  const [table] = await tablesIn(saved, layout);
  const { columns } = table;
  const decided = Object.keys(choose).map((name) =>
    columns.findIndex(({ heading }) => heading === name),
  );
  const meanings = decided.reduce(
    (current, at) => layout.changeMeaning(current, at, choose[columns[at].heading], columns),
    layout.guessMeanings(columns),
  );
  return {
    meanings,
    question: layout.questionOf?.(columns, { meanings, owner, decided }) ?? null,
    rows: markRows(table, layout, { meanings, existing, owner, today: '2027-01-08' }),
  };
};
