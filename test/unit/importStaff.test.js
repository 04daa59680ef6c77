import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewOf } from '../support/spreadsheets.js';

const rowsOf = async (saved, staff) =>
  (await previewOf(saved, { kind: 'staff', existing: { staff } })).rows;
const summaryOf = (rows, ...fields) =>
  rows.map(({ state, values }) => [state, ...fields.map((field) => values[field])].join());

test('staff rows take split names and everyday words for roles, and never guess a role', async () => {
  const rows = await rowsOf(
    'First name,Last name,E-Mail,Role,Language\nAna,Ruiz,ANA@x.example,Cleaner,Español\nBo,Li,bo@x.example,,\nCy,Fox,cy@x.example,Boss,',
  );
  assert.deepEqual(summaryOf(rows, 'full_name', 'email', 'role', 'language'), [
    'new,Ana Ruiz,ana@x.example,field,es',
    'new,Bo Li,bo@x.example,field,',
    'wrong,Cy Fox,cy@x.example,Boss,',
  ]);
});

test('a person is named by their name, and their number is the payroll id', async () => {
  const rows = await rowsOf(
    'Employee #,Employee,Email,Supervisor Name,Emergency Phone\n0042,"Ruiz, Ana",ana@x.example,Dana Cole,312-555-0150',
  );
  assert.deepEqual(summaryOf(rows, 'full_name', 'payroll_id', 'phone'), ['new,Ana Ruiz,0042,']);
});

test('a payroll export leaves out who was terminated, and says why', async () => {
  const rows = await rowsOf(
    'Legal First Name,Legal Last Name,Position Status,Work Contact: Work Email\nAna,Ruiz,Active,ana@x.example\nBo,Li,Terminated,bo@x.example\nCy,Fox,Leave,cy@x.example',
  );
  assert.deepEqual(summaryOf(rows, 'full_name', 'email'), [
    'new,Ana Ruiz,ana@x.example',
    'skipped,Bo Li,bo@x.example',
    'new,Cy Fox,cy@x.example',
  ]);
  assert.deepEqual(rows[1].notes, [
    { key: 'inactive', heading: 'Position Status', value: 'Terminated' },
  ]);
});

test('the status that tells who is active wins, and a leaving date counts unless they came back', async () => {
  const rows = await rowsOf(
    'Name,Pay Status,Status,Termination Date\nAna Ruiz,Hourly,Inactive,\nBo Li,Hourly,,3/1/2026\nCy Fox,Hourly,Active,3/1/2025',
  );
  assert.deepEqual(summaryOf(rows), ['skipped', 'skipped', 'new']);
});

test('the second of two people with one e-mail is wrong, and names the row of the first', async () => {
  const rows = await rowsOf(
    'Name,Email\nAna Ruiz,a@x.example\nBo Li,A@x.example\nana ruiz,a@x.example',
  );
  assert.deepEqual(summaryOf(rows), ['new', 'wrong', 'present']);
  assert.deepEqual(rows[1].fault, { key: 'sameAsRow', field: 'email', line: 2, name: 'Ana Ruiz' });
});

test('Martina Martin keeps both her names, once each', async () => {
  for (const saved of [
    'First Name,Last Name\nMartina,Martin',
    'Nombre,Apellido\nMartina,Martin',
    'Name,Last Name\nMartina Martin,Martin',
  ])
    assert.deepEqual(summaryOf(await rowsOf(saved), 'full_name'), ['new,Martina Martin']);
});

test('field staff with no e-mail get a free username, and are already there the second time', async () => {
  const saved =
    'Name,Email,Payroll ID,Role\nJosé Muñoz,,7,\nJosé Muñoz,N/A,8,\nBo Li,,,\nDana Cole,,,Supervisor';
  const other = { full_name: 'José A. Muñoz', username: 'jose.munoz' };
  const rows = await rowsOf(saved, [other]);
  const added = rows.slice(0, 3);
  assert.deepEqual(summaryOf(added, 'username'), [
    'new,jose.munoz2',
    'new,jose.munoz3',
    'new,bo.li',
  ]);
  assert.deepEqual([rows[3].state, rows[3].fault.key], ['wrong', 'deskNeedsEmail']);

  const again = await rowsOf(saved, [other, ...added.map(({ values }) => values)]);
  assert.deepEqual(summaryOf(again), ['present', 'present', 'present', 'wrong']);
});

test('a namesake is asked about, a payroll id has one holder, and an unsent invitation goes again', async () => {
  const rows = await rowsOf('Name,Email,Payroll ID\nAna Ruiz,,\nBo Li,,7\nCy Fox,cy@x.example,', [
    { full_name: 'Ana Ruiz', email: 'ana@x.example', payroll_id: '7' },
    { full_name: 'Cy Fox', email: 'cy@x.example', active: true, invitation: 'unsent' },
  ]);
  assert.deepEqual(
    rows.map(({ state, fault, notes }) => `${state} ${(fault ?? notes[0]).key}`),
    ['twin twin', 'wrong belongsTo', 'new inviteAgain'],
  );
});
