import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { IMPORT_LAYOUTS, MOST_IMPORT_BYTES } from '../../domain/imports/layouts.js';
import { readWorkbook } from '../../functions/src/imports/readWorkbook.js';
import { cleaner, clerk } from '../support/records.js';
import { previewOf, tablesIn, workbookOf } from '../support/spreadsheets.js';

const valuesIn = async (saved) =>
  (await previewOf(saved)).rows
    .filter(({ state }) => state !== 'skipped')
    .map(({ values }) => values);

const CLEAN = 'Client,Site,Address\nCafé Olé,North,"1 Main St, Chicago"\nHarbor,Annex,2 Lake St\n';
const GRID = [
  ['Client', 'Site', 'Address'],
  ['Café Olé', 'North', '1 Main St, Chicago'],
  ['Harbor', 'Annex', '2 Lake St'],
];

const SAVINGS = {
  semicolons: 'Client;Site;Address\nCafé Olé;North;1 Main St, Chicago\nHarbor;Annex;2 Lake St',
  'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'no-break spaces and a ruled line': `${CLEAN.replaceAll(' ', '\u00a0')}-----`,
  'empty rows': CLEAN.replaceAll('\n', '\n\n,,\n'),
  'a title above the header': `Customer\nExported, January, 2027, by Priya\n\n${CLEAN}`,
  'a total and a remark below': `${CLEAN}Total,2,\n\n"Friday, January 8, 2027 09:00 AM"`,
  'other headings, case and order':
    ' STREET ADDRESS \tbuilding\tCustomer_Name\n1 Main St, Chicago\tNorth\t Café Olé\n2 Lake St\tAnnex\tHarbor',
  'an address in several columns':
    'Cliente,Sitio,Direccion,Ciudad\nCafé Olé,North,1 Main St,Chicago\nHarbor,Annex,2 Lake St',
  'the form of a workbook': workbookOf({ Sheet1: GRID }),
  'a cover sheet, a title and an empty first column': workbookOf({
    Cover: [['Customers'], ['Made by Priya']],
    List: [['Our buildings'], [], ...GRID.map((cells) => ['', ...cells])],
  }),
};

for (const [name, saved] of Object.entries(SAVINGS)) {
  test(`a file with ${name} reads as the clean one does`, async () =>
    assert.deepEqual(await valuesIn(saved), await valuesIn(CLEAN)));
}

test('every sheet that holds a table is offered, and rows keep their numbers', async () => {
  const saved = workbookOf({ North: GRID, Blank: [], South: [[], [], ...GRID] });
  const tables = await tablesIn(saved, IMPORT_LAYOUTS.clients);
  assert.deepEqual(
    tables.map(({ sheet, rows }) => `${sheet} ${rows[0].line}`),
    ['North 2', 'South 4'],
  );
});

/** A small file whose 1,000 cells all show one long text. */
const repetitiveWorkbook = () => {
  const parts = unzipSync(workbookOf({ Sheet1: Array(1000).fill([0]) }));
  const edited = (name, old, text) => ({
    [name]: strToU8(strFromU8(parts[name]).replaceAll(old, text)),
  });
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/sharedStrings';
  const relation = `<Relationship Id="texts" Type="${type}" Target="sharedStrings.xml"/>`;
  return zipSync({
    ...parts,
    ...edited('xl/worksheets/sheet1.xml', '<c ', '<c t="s" '),
    ...edited('xl/_rels/workbook.xml.rels', '</Relationships>', `${relation}$&`),
    'xl/sharedStrings.xml': strToU8(`<sst><si><t>${'x'.repeat(30_000)}</t></si></sst>`),
  });
};

const REFUSALS = [
  ['importEncoding', Buffer.from('Client\nPeña', 'latin1')],
  ['importEncoding', Buffer.from('Client\nHarbor', 'utf16le')],
  ['importHeader', 'Harbor,Annex,2 Lake Street\nAcme Company,North Building,3 Oak Street'],
  ['importQuotes', 'Client,Site\n"Harbor,Annex\nOther,Row'],
  ['importEmpty', 'Client,Site\n\n'],
  ['importTooLong', `Client\n${'Harbor\n'.repeat(5001)}`],
  ['importTooWide', `Client${',x'.repeat(200)}\nHarbor`],
  ['importFormat', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['importFormat', workbookOf({ Sheet1: GRID }).slice(0, 200)],
  ['importFormat', zipSync({ 'content.xml': new Uint8Array(9) })],
  [
    'importWorkbookSize',
    zipSync({ 'xl/workbook.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 }),
  ],
  ['importWorkbookSize', workbookOf({ Sheet1: Object.assign([...GRID], { 999_999: ['far'] }) })],
  ['importWorkbookSize', repetitiveWorkbook()],
];

test('a file that cannot be read rightly is refused with its cause', async () => {
  for (const [code, saved] of REFUSALS) await assert.rejects(previewOf(saved), { code });
});

test('a workbook of 5,000 rows is read whole', async () => {
  const rows = Array.from({ length: 5000 }, (_, at) => ['Peña', `Site ${at}`, `${at} Main St`]);
  const saved = workbookOf({ Sheet1: [GRID[0], ...rows] });
  const [table] = await tablesIn(saved, IMPORT_LAYOUTS.clients);
  assert.deepEqual(
    table.rows.map(({ cells }) => cells),
    rows,
  );
});

test('the server reads no workbook for field staff, and none over the limit', async () => {
  const sending = (bytes) => ({ file: Buffer.from(bytes).toString('base64') });
  await assert.rejects(readWorkbook(null, sending(workbookOf({ Sheet1: GRID })), cleaner), {
    code: 'forbidden',
  });
  await assert.rejects(readWorkbook(null, sending(new Uint8Array(MOST_IMPORT_BYTES + 1)), clerk), {
    code: 'fileTooLarge',
  });
});

test('every template imports as it is', async () => {
  for (const language of ['en', 'es']) {
    const words = JSON.parse(readFileSync(`src/i18n/locales/${language}/import.json`));
    for (const kind of Object.keys(IMPORT_LAYOUTS)) {
      const { meanings, question, rows } = await previewOf(words[kind].template, { kind });
      assert.deepEqual(
        [meanings.includes(null), question, rows[0].state, rows[0].notes],
        [false, null, 'new', []],
      );
    }
  }
});
