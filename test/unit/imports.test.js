import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { IMPORT_LAYOUTS } from '../../domain/imports/layouts.js';
import { markRows } from '../../domain/imports/preview.js';
import { decodeTable, readTable } from '../../domain/imports/table.js';

const preview = (saved, kind = 'clients', existing = []) =>
  markRows(
    readTable(decodeTable(Buffer.from(saved)), IMPORT_LAYOUTS[kind]).rows,
    IMPORT_LAYOUTS[kind],
    existing,
  );
const valuesIn = (...inputs) => preview(...inputs).map(({ values }) => values);

const CLEAN = 'Client,Site,Address\nCafé Olé,North,"1 Main St, Chicago"\nHarbor,Annex,2 Lake St\n';

const SAVINGS = {
  semicolons: 'Client;Site;Address\nCafé Olé;North;1 Main St, Chicago\nHarbor;Annex;2 Lake St',
  'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
  'no-break spaces and a ruled line': `${CLEAN.replaceAll(' ', '\u00a0')}-----`,
  'empty rows': CLEAN.replaceAll('\n', '\n\n,,\n'),
  'a title above the header': `Customer\nExported, January, 2027, by Priya\n\n${CLEAN}`,
  'other headings, case and order':
    ' STREET ADDRESS \tbuilding\tCustomer_Name\n1 Main St, Chicago\tNorth\t Café Olé\n2 Lake St\tAnnex\tHarbor',
  'an address in several columns':
    'Cliente,Sitio,Direccion,Ciudad\nCafé Olé,North,1 Main St,Chicago\nHarbor,Annex,2 Lake St',
};

for (const [name, saved] of Object.entries(SAVINGS)) {
  test(`a file with ${name} reads as the clean one does`, () =>
    assert.deepEqual(valuesIn(saved), valuesIn(CLEAN)));
}

test('each row is marked new, already there, or wrong and why', () => {
  const existing = [
    { client: { name: 'CAFE OLE' }, site: { name: 'north', address: '1 Main St Chicago' } },
  ];
  const rows = preview(
    `${CLEAN}harbor,annex,2 Lake St.\n,Orphan,3 Oak St\nHarbor,Dock,\nHarbor,Pier,4 Bay Rd, Chicago`,
    'clients',
    existing,
  );
  assert.deepEqual(
    rows.map(({ line, state, fault }) => [line, state, fault?.field, fault?.key].join(' ').trim()),
    [
      '2 present',
      '3 new',
      '4 present',
      '5 wrong client.name required',
      '6 wrong site.address required',
      '7 wrong  raggedRow',
    ],
  );
});

test('staff rows take split names and everyday words for roles, and never guess a role', () => {
  const rows = preview(
    'First name,Last name,E-Mail,Role,Language\nAna,Ruiz,ANA@x.example,Cleaner,Español\nBo,Li,bo@x.example,,\nCy,Fox,cy@x.example,Boss,',
    'staff',
  );
  assert.deepEqual(
    rows.map(({ values, state }) =>
      [values.full_name, values.email, values.role, values.language, state].join(),
    ),
    [
      'Ana Ruiz,ana@x.example,field,es,new',
      'Bo Li,bo@x.example,field,,new',
      'Cy Fox,cy@x.example,Boss,,wrong',
    ],
  );
});

const REFUSALS = [
  ['importEncoding', Buffer.from(CLEAN, 'latin1')],
  ['importEncoding', Buffer.from('Client\nHarbor', 'utf16le')],
  ['importHeader', 'Harbor,Annex,2 Lake St'],
  ['importRepeatedColumn', 'Client,Address,address\nHarbor,a,b'],
  ['importQuotes', 'Client,Site\n"Harbor,Annex\nOther,Row'],
  ['importEmpty', 'Client,Site\n\n'],
  ['importTooLong', `Client\n${'Harbor\n'.repeat(5001)}`],
];

test('a file that cannot be read rightly is refused with its cause', () => {
  for (const [code, saved] of REFUSALS) assert.throws(() => preview(saved), { code });
});

test('every template imports as it is', () => {
  for (const language of ['en', 'es']) {
    const words = JSON.parse(readFileSync(`src/i18n/locales/${language}/import.json`));
    for (const [kind, layout] of Object.entries(IMPORT_LAYOUTS)) {
      assert.deepEqual(
        [
          readTable(words[kind].template, layout).ignored,
          preview(words[kind].template, kind)[0].state,
        ],
        [[], 'new'],
      );
    }
  }
});
