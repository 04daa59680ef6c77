import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IMPORT_LAYOUTS } from '../../domain/imports/layouts.js';
import { previewOf, workbookOf } from '../support/spreadsheets.js';

const marksOf = ({ rows }) =>
  rows.map(({ state, fault, notes }) =>
    [state, fault?.field, fault?.key, ...notes.map(({ key }) => key)].filter(Boolean).join(' '),
  );
const placesOf = ({ rows }) =>
  rows.map(({ values: { client, site } }) => [client.name, site?.name, site?.address].join('|'));
const companyWith = (name, ...sites) => ({
  clients: [{ id: 'c', name, contacts: [] }],
  sites: sites.map(([site, address]) => ({ client_id: 'c', name: site, address })),
});

test('each row is marked new, already there, or wrong and why', async () => {
  const preview = await previewOf(
    'Client,Site,Address\n,Orphan,3 Oak St\nCafé Olé,North,"1 Main St, Chicago"\nHarbor,Annex,2 Lake St\nharbor,annex,2 Lake St.\nHarbor,Dock,\nHarbor,Pier,4 Bay Rd, Chicago\nCafé Olé,South,9 Elm St',
    { existing: companyWith('CAFE OLE', ['north', '1 Main St Chicago']) },
  );
  assert.deepEqual(marksOf(preview), [
    'wrong client.name required',
    'present',
    'new',
    'present',
    'wrong site.address required',
    'wrong raggedRow',
    'new',
  ]);
  assert.equal(placesOf(preview).at(-1), 'CAFE OLE|South|9 Elm St');
});

test('an accounting export gives a client, its contact and a site at the shipping address', async () => {
  const { rows, question } = await previewOf(
    [
      'Sparkle Services,,,,,,',
      'Customer Contact List,,,,,,',
      ',Customer,Phone Numbers,Email,Full Name,Billing Address,Shipping Address',
      ',Harbor,Mobile: (312) 555-0150,joan@x.example,Joan Mercer,"PO Box 9\nChicago IL 60690","Harbor\n2 Lake St\nChicago IL 60601"',
      ',Total Wine,,,,,3 Oak St',
      ',TOTAL,,,,,',
    ].join('\r\n'),
  );
  const { client, site } = rows[0].values;
  assert.deepEqual(
    [client.name, client.phone, client.email, client.contact_name, site.name, site.address],
    [
      'Harbor',
      '(312) 555-0150',
      'joan@x.example',
      'Joan Mercer',
      '2 Lake St',
      '2 Lake St, Chicago IL 60601',
    ],
  );
  assert.deepEqual(marksOf({ rows }), ['new', 'new', 'skipped aside']);
  assert.deepEqual(question, { key: 'address', column: 4 });
});

const GUESSES = {
  'Customer #,Customer Name,Address': ',client,street',
  'Customer Type,Account No.,AccountName,Site ID,Site Name,E-mail Address': ',,client,,site,email',
  'Client,Billing Street,Billing City,Service Street 1,Service Street 2,Service City':
    'client,,,street,unit,city',
  'Client,Billing Address,City,Zip,Service Address,City,Zip': 'client,,,,street,city,zip',
  'Client,Shipping Address,Billing City': 'client,street,',
  'Client,Billing Address,City': 'client,street,city',
  'Name,Company,Fax,Alt. Phone,Main Phone': 'contact,client,,sparePhone,phone',
  'Client,Sales Rep Email,Email': 'client,,email',
  'Display Name,Company Name,First Name,Last Name': 'client,,first,last',
  'Building Name,Street Number,Street Name,Suite #,ZIP Code': 'site,house,street,unit,zip',
};

for (const [header, meanings] of Object.entries(GUESSES)) {
  test(`the headings ${header} are understood`, async () => {
    const preview = await previewOf(`${header}\n${header.replace(/[^,]+/g, 'x')}`);
    assert.equal(preview.meanings.join(), meanings);
  });
}

test('a list of buildings with no client column asks whose they are', async () => {
  const saved = 'Building,Address\nNorth,1 Main St\nSouth,2 Lake St';
  assert.deepEqual((await previewOf(saved)).question, { key: 'owner' });
  const answered = await previewOf(saved, { owner: { name: 'District 9' } });
  assert.deepEqual(
    [answered.question, ...placesOf(answered)],
    [null, 'District 9|North|1 Main St', 'District 9|South|2 Lake St'],
  );
  assert.equal(
    placesOf(await previewOf(saved, { owner: { name: null } }))[1],
    'South|South|2 Lake St',
  );
});

test('a column that looks like addresses is asked about, whatever its heading', async () => {
  for (const heading of ['Where', 'Location', '']) {
    const saved = `Client,${heading},City\nHarbor,2 Lake St,Chicago`;
    assert.deepEqual((await previewOf(saved)).question, { key: 'address', column: 1 });
    assert.equal((await previewOf(saved, { choose: { [heading]: null } })).question, null);
    assert.deepEqual(placesOf(await previewOf(saved, { choose: { [heading]: 'street' } })), [
      'Harbor|2 Lake St|2 Lake St, Chicago',
    ]);
  }
});

test('a billing address brings its own city, in place of the other or only where that is blank', async () => {
  const saved =
    'Client,Billing Street,Billing City,Shipping Street,Shipping City\nAce,1 Bill St,Gary,2 Ship St,Cicero\nBay,3 Bill St,Elgin,,';
  const addressesWith = async (meaning) =>
    (await previewOf(saved, { choose: { 'Billing Street': meaning } })).rows.map(
      ({ values, notes }) => values.site?.address ?? notes[0].key,
    );
  assert.deepEqual(await addressesWith(null), ['2 Ship St, Cicero', 'noSite']);
  assert.deepEqual(await addressesWith('street'), ['1 Bill St, Gary', '3 Bill St, Elgin']);
  assert.deepEqual(await addressesWith('spareAddress'), ['2 Ship St, Cicero', '3 Bill St, Elgin']);
});

test('a zip code that lost its zero is the same zip code', async () => {
  const existing = companyWith('Mill', ['Barn', '1 Elm St, Norwich, VT 05055']);
  const split = workbookOf({
    Sheet1: [
      ['Client', 'Site', 'Address', 'City', 'State', 'Zip'],
      ['Mill', 'Barn', '1 Elm St', 'Norwich', 'VT', 5055],
    ],
  });
  for (const saved of [split, 'Client,Site,Address\nMill,Barn,"1 Elm St, Norwich, VT 5055"'])
    assert.deepEqual(marksOf(await previewOf(saved, { existing })), ['present']);
  assert.deepEqual(placesOf(await previewOf(split)), ['Mill|Barn|1 Elm St, Norwich, VT 05055']);
});

test('a client gets the contacts of all its rows, and the sites listed under its name', async () => {
  const preview = await previewOf(
    'Client,Site,Address,Contact,Phone\nHarbor,Annex,2 Lake St,Joan,\nHarbor,Annex,2 Lake St,Raj,312-555-0151\n,Dock,4 Bay Rd,Joan,312-555-0150\nMill,Barn,1 Elm St,,',
  );
  assert.deepEqual(marksOf(preview), ['new', 'new', 'new clientAbove', 'new']);
  assert.equal(placesOf(preview)[2], 'Harbor|Dock|4 Bay Rd');
  const rows = preview.rows.map(({ values }) => values);
  const { client } = IMPORT_LAYOUTS.clients.completerOf(rows)(rows[0]);
  assert.deepEqual(
    [client.contact_name, client.phone, client.contacts],
    ['Joan', '312-555-0150', [{ name: 'Raj', position: null, phone: '312-555-0151', email: null }]],
  );
});

test('a contact that will not be added says so', async () => {
  const saved = `Client,Contact\n${Array.from({ length: 22 }, (_, at) => `Mill,Person ${at}`).join('\n')}`;
  assert.deepEqual(marksOf(await previewOf(saved)).slice(-2), [
    'new noSite',
    'present noSite tooManyContacts',
  ]);
  assert.equal(
    marksOf(await previewOf(saved, { existing: companyWith('Mill') }))[0],
    'present noSite clientUnchanged',
  );
});

test('a private customer is not given to the company above', async () => {
  const saved =
    'Company Name,First Name,Last Name,Street\nHarbor,Joan,Mercer,2 Lake St\n,Raj,Rao,3 Oak St';
  assert.equal(placesOf(await previewOf(saved))[1], 'Raj Rao|3 Oak St|3 Oak St');
});

test('a bad or doubled phone number or e-mail costs that cell, with a note', async () => {
  const { rows } = await previewOf(
    'Client,Address,Phone,Email\nAce,1 A St,312-555-0150 / 312-555-0151,\nBay,1 B St,3.12556E+09,nope\nCob,1 C St,555-0150 555-0151,\nDew,1 D St,Phone: 312-555-0150 Fax: 312-555-0151,N/A\nElm,1 E St,3125550150.0,Jo <JO@x.example>',
  );
  assert.deepEqual(marksOf({ rows }), ['new phone', 'new phone email', 'new phone', 'new', 'new']);
  assert.deepEqual(
    rows.map(({ values: { client } }) => [client.phone, client.email].join()),
    [',', ',', ',', '312-555-0150,', '3125550150,jo@x.example'],
  );
});

test('an inactive client is left out with the sites listed under it', async () => {
  for (const [heading, off, on] of [
    ['Status', 'Inactive', 'Active'],
    ['Active?', 'No', 'Yes'],
    ['Active', 'F', 'T'],
    ['Status', 'T', 'A'],
    ['Archived', 'TRUE', 'FALSE'],
    ['Estado', 'Inactivo', 'Activo'],
  ]) {
    const preview = await previewOf(
      `Client,Address,${heading}\nOld,1 A St,${off}\n,2 A St,\nNow,3 A St,${on}`,
    );
    assert.deepEqual(marksOf(preview), ['skipped inactive', 'skipped inactive', 'new']);
  }
});

test('a near twin of a site is asked about, but neighbours in one file are not', async () => {
  const preview = await previewOf(
    'Client,Site,Address\nHarbor,Annex,2 West Lake Street\nHarbor,The Annex,2 Lake St\nHarbor Inc,Annex,2 W Lake St\nHarbor,Tower A,5 Bay Rd\nHarbor,Tower B,5 Bay Rd\nHarbor,Tower B,5 Bay Road\nMill,Office,2 W Lake St',
    { existing: companyWith('Harbor', ['Annex', '2 W Lake St']) },
  );
  assert.deepEqual(
    preview.rows.map(({ state }) => state),
    ['twin', 'twin', 'twin', 'new', 'new', 'twin', 'new'],
  );
  assert.equal(preview.rows[0].notes[0].name, 'Harbor · Annex · 2 W Lake St');
});

test('notes on a building never become the client’s, which everyone reads', async () => {
  const notesUnder = async (heading) =>
    (await previewOf(`Client,${heading}\nMill,Ring twice`)).rows[0].values.client.notes;
  assert.deepEqual(
    await Promise.all(['Notes', 'Site notes', 'Access instructions'].map(notesUnder)),
    ['Ring twice', null, null],
  );
});

test('a wrapped name, and digits formatted as an amount, read as typed', async () => {
  const preview = await previewOf('Client,Address,Zip\n"Old\nMill",1 Elm St,"60,601.00"');
  assert.deepEqual(placesOf(preview), ['Old Mill|1 Elm St|1 Elm St, 60601']);
});
