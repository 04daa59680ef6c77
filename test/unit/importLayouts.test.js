import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewOf } from '../support/spreadsheets.js';

const staffIn = async (lines, ...fields) =>
  (await previewOf(lines.join('\n'), { kind: 'staff' })).rows.map(({ state, values, fault }) =>
    state === 'new' ? fields.map((field) => values[field]).join('|') : (fault?.key ?? state),
  );

const sitesIn = ({ rows }) =>
  rows.map(({ state, values: { client, site } }) =>
    state === 'new' ? [client.name, site.name, site.address].join('|') : state,
  );

test('ADP’s coded statuses, empty dates, file numbers and suffixes are understood', async () => {
  const lines = [
    'Payroll Name,Associate ID,File Number,Position Status,Termination Date',
    '"Cole, Dana",G3ABD,000102,A - Active,3/1/2021',
    '"Fox, Cy",G3ABE,000103,T - Terminated,',
    '"Diaz, Luis, Jr.",G3ABF,000104,L - Leave,00/00/0000',
    '"Smith III, John",G3ABG,000105,A - Active,',
  ];
  assert.deepEqual(await staffIn(lines, 'full_name', 'username', 'payroll_id'), [
    'Dana Cole|dana.cole|000102',
    'skipped',
    'Luis Diaz Jr.|luis.diaz|000104',
    'John Smith III|john.smith|000105',
  ]);
});

test('nobody who has left is invited, however the roster says so', async () => {
  const statuses =
    'Dismissed,Fired,Laid off,Left,In-active,Ex-employee,No longer employed,Not employed,Voluntary termination,Renunció';
  const dates = 'Dismissal date,Last Day,End Date,Date of Termination,Date Left,Exit date';
  for (const [heading, value] of [
    ...statuses.split(',').map((status) => ['Employment status', status]),
    ...dates.split(',').map((date) => [date, '2/2/26']),
  ]) {
    const lines = [`Name,${heading}`, `Cy Fox,${value}`, 'Bo Li,'];
    assert.deepEqual(await staffIn(lines, 'full_name'), ['skipped', 'Bo Li'], lines.join());
  }
});

test('where the preferred e-mail or phone is blank, another column’s is taken', async () => {
  const lines = [
    'Name,Personal email,Work email,Home phone,Work phone,Personal mobile,Email consent',
    'Ana Ruiz,ana@x.example,N/A,312-555-0100,312-555-0101,',
    'Dana Cole,dana@x.example,dana@co.example,312-555-0102,312-555-0101,312-555-0103',
    'Bo Li,,,,,,Yes',
  ];
  assert.deepEqual(await staffIn(lines, 'email', 'phone'), [
    'ana@x.example|312-555-0100',
    'dana@co.example|312-555-0103',
    '|',
  ]);
  const { rows } = await previewOf(
    'Display Name,Main Phone #s,Mobile Phone #s\nBay Dental,312-555-0100,312-555-0199\nPat Kay,,312-555-0101',
  );
  assert.deepEqual(
    rows.map(({ values }) => values.client.phone),
    ['312-555-0100', '312-555-0101'],
  );
});

test('a cleaning trade is a field role, and an unknown role is not blamed on the e-mail', async () => {
  const lines = ['Name,Role', 'Bo Li,Day Porter', 'Cy Fox,Floor Tech', 'Al Wu,Boss'];
  assert.deepEqual(await staffIn(lines, 'role'), ['field', 'field', 'role']);
});

test('QuickBooks Desktop’s numbered lines make one address, and its jobs are their customer’s sites', async () => {
  const saved = [
    ',Active Status,Customer,Primary Contact,Bill to 1,Bill to 2,Bill to 3,Ship to 1,Ship to 2,Ship to 3,Ship to 4',
    ',Active,Acme,Jo Lee,Acme,1 Bill St,"Gary, IN 46402",Acme,Jo Lee,12 Lake St,"Chicago, IL 60601"',
    ',Active,Acme:North Plant,,Acme,1 Bill St,"Gary, IN 46402",North Plant,Attn: Dock,90 Mill Rd,"Elgin, IL"',
    ',Active,Studio: Yoga,,,,,3 Oak St,"Cicero, IL",,',
    ',Not-active,Old Co,,,,,1 A St,,,',
  ].join('\n');
  assert.deepEqual((await previewOf(saved)).question, { key: 'address', column: 3 });
  const preview = await previewOf(saved, { choose: { 'Bill to 1': null } });
  assert.equal(preview.question, null);
  assert.deepEqual(sitesIn(preview), [
    'Acme|12 Lake St|12 Lake St, Chicago, IL 60601',
    'Acme|North Plant|90 Mill Rd, Elgin, IL',
    'Studio: Yoga|3 Oak St|3 Oak St, Cicero, IL',
    'skipped',
  ]);
});

test('a hand-made list may abbreviate, use ditto marks and call an account lost', async () => {
  const preview = await previewOf(
    [
      'Acct,Bldg,Street Addr.,"City, State",Zip,POC,Status',
      'Ace,Main,1 A St,"Chicago, IL",60601,Bo,',
      '"""",Annex,2 A St,,,,',
      'Same,Dock,3 A St,,,,',
      'Bay,HQ,4 A St,,,,Lost',
    ].join('\n'),
  );
  assert.deepEqual(sitesIn(preview), [
    'Ace|Main|1 A St, Chicago, IL 60601',
    'Ace|Annex|2 A St',
    'Ace|Dock|3 A St',
    'skipped',
  ]);
  assert.equal(preview.rows[0].values.client.contact_name, 'Bo');
});

test('a section label is nobody, but a name alone on its row is someone', async () => {
  const labels = ['NIGHT CREW', '-- 2nd shift --', 'Supervisors:', 'Turno de noche', 'Team B'];
  const lines = [
    'Name,Position',
    ...labels,
    'Doris Day',
    'TERRY CREWS',
    'A Crews',
    'Day Crew,Porter',
  ];
  assert.deepEqual(await staffIn(lines, 'full_name'), [
    ...labels.map(() => 'skipped'),
    ...['Doris Day', 'TERRY CREWS', 'A Crews', 'Day Crew'],
  ]);
  const { rows } = await previewOf('Client,Site,Address\nNORTH ROUTE\nJ Crew\n,Store,1 A St');
  assert.deepEqual(
    rows.map(({ state, values }) => values.client?.name ?? state),
    ['skipped', 'J Crew', 'J Crew'],
  );
});

test('someone whose end date is still to come has not left', async () => {
  const statesOf = (heading, dates) =>
    staffIn([`Name,${heading}`, ...dates.map((date, at) => `Bo Li${at},"${date}"`)], 'role');
  const ahead = ['2027-01-09', '2/1/27', '31/01/2027', '12/31/9999', 'Mar 1, 2027', '1-Mar-27'];
  const past = ['2027-01-08', '1/7/2027 0:00', '12/31/99', 'Dec 30, 2026', '30-Dec-26', 'Yes'];
  assert.deepEqual(await statesOf('End date', ahead), Array(6).fill('field'));
  assert.deepEqual(await statesOf('End date', past), Array(6).fill('skipped'));
  assert.deepEqual(await statesOf('Fecha de baja', ['2/1/27', '2/3/27']), ['skipped', 'field']);
});

test('a second surname follows the first, once', async () => {
  for (const lines of [
    ['Nombre,Apellido materno,Apellido paterno', 'Ana,Soto,Ruiz'],
    ['Nombres,Primer apellido,Segundo apellido', 'Ana,Ruiz,Soto'],
    ['First name,Last name,Second last name,Preferred last name', 'Ana,Ruiz,Soto,Fox'],
    ['Full name,Surname 1,Surname 2', 'Ana Ruiz Soto,Ruiz,Soto'],
  ])
    assert.deepEqual(await staffIn(lines, 'full_name'), ['Ana Ruiz Soto'], lines[0]);
  const { rows } = await previewOf(
    'Client,First name,Last name,Second last name\nAce,Ana,Ruiz,Soto',
  );
  assert.equal(rows[0].values.client.contact_name, 'Ana Ruiz Soto');
});
