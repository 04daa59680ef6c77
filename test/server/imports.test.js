import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import { importRows } from '../../functions/src/imports/importRows.js';
import { staffOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';
import { openDirectServer } from '../support/directServer.js';

const company = openCompany();
await company.reset();
const { field, supervisor, office, admin } = await staffOf(company);

const importAs = (user, kind, rows) => user.api.call('importRows', { kind, rows });
const siteRow = (name, site) => ({ client: { name }, site: { name: site, address: '1 Main St' } });

test('importing twice, even at once, adds nothing the second time', async () => {
  const existing = await company.client(office, { name: 'Café Olé' });
  const rows = [
    siteRow('CAFE OLE', 'North'),
    siteRow('Harbor', 'Annex'),
    siteRow('harbor', 'Dock'),
  ];
  await Promise.all([importAs(office, 'clients', rows), importAs(supervisor, 'clients', rows)]);
  assert.deepEqual((await importAs(office, 'clients', rows)).states, Array(3).fill('present'));
  assert.deepEqual(
    [(await company.all('clients')).length, (await company.all('sites')).length],
    [2, 3],
  );
  assert.equal((await company.all('sites', ['name', '==', 'North']))[0].client_id, existing.id);
});

test('a staff row never changes someone who is already there', async () => {
  const { states } = await importAs(admin, 'staff', [
    { full_name: 'Other', email: field.email, role: 'admin' },
  ]);
  assert.deepEqual(
    [states, (await company.read(field.path)).role, await company.mails()],
    [['present'], 'field', []],
  );
});

test('wrong roles, wrong rows and oversized chunks are refused whole', async () => {
  await assert.rejects(importAs(field, 'clients', []), { code: 'forbidden' });
  for (const user of [field, supervisor, office])
    await assert.rejects(importAs(user, 'staff', []), { code: 'forbidden' });
  for (const rows of [
    [siteRow('Refused', 'A'), siteRow('', 'B')],
    Array(101).fill(siteRow('Refused', 'A')),
    null,
  ]) {
    await assert.rejects(importAs(admin, 'clients', rows), { code: 'invalid' });
  }
  assert.deepEqual(await company.all('clients', ['name', '==', 'Refused']), []);
});

test('staff with no e-mail are added once, and their payroll id stays off the profile', async () => {
  const ana = { full_name: 'Ana Ruiz', username: 'ana.ruiz', payroll_id: 'P-0042' };
  const { states } = await importAs(admin, 'staff', [
    ana,
    ana,
    { ...ana, full_name: 'Bo Li', username: 'bo.li' },
  ]);
  assert.deepEqual(states, ['added', 'present', 'wrong']);
  const [profile] = await company.all('profiles', ['username', '==', 'ana.ruiz']);
  assert.doesNotMatch(JSON.stringify(profile), /P-0042/);
  assert.equal((await company.read(`personnel/${profile.id}`)).payroll_id, 'P-0042');
});

test('an invitation that never went out is sent by the next import, once', async () => {
  const person = await company.person('field');
  await company.update(person, { invitation: 'unsent' });
  const row = { full_name: person.full_name, email: person.email };
  assert.deepEqual((await importAs(admin, 'staff', [row, row])).states, ['added', 'present']);
  assert.deepEqual(
    (await company.mails()).map(({ to }) => to),
    [person.email],
  );
});

const direct = openDirectServer('demo-imports');
const importDirectly = async (rows) =>
  (await importRows(direct.server, { kind: 'clients', rows }, office)).states;

test('a new client gets the contact of each of its rows', async () => {
  await direct.company.reset();
  await importDirectly(
    ['Joan', 'Raj'].map((contact_name) => ({ client: { name: 'Mill', contact_name } })),
  );
  const [{ contact_name, contacts }] = await direct.company.all('clients');
  assert.deepEqual([contact_name, contacts.map(({ name }) => name)], ['Joan', ['Raj']]);
});

test('a chunk reads the same however much is there, and still finds what was typed in long before', async (t) => {
  await direct.company.reset();
  const bank = await direct.company.client(office, { name: 'Bank' });
  await direct.company.site(office, bank, { name: 'Vault', address: '1 Main St' });

  const queries = t.mock.method(Query.prototype, 'get');
  const lookups = t.mock.method(Firestore.prototype, 'getAll');
  const reads = [];
  for (let chunk = 0; chunk < 4; chunk += 1) {
    [queries, lookups].forEach(({ mock }) => mock.resetCalls());
    await importDirectly(
      Array.from({ length: 100 }, (_, at) =>
        siteRow(at % 2 ? 'Bank' : `Client ${chunk} ${at}`, `Site ${chunk} ${at}`),
      ),
    );
    const answers = await Promise.all(queries.mock.calls.map(({ result }) => result));
    const lookedUp = lookups.mock.calls.flatMap((call) => call.arguments).length;
    reads.push(answers.reduce((sum, { size }) => sum + Math.max(size, 1), lookedUp));
  }
  assert.deepEqual(reads.slice(1), [58, 58, 58]);
  assert.deepEqual(await importDirectly([siteRow('Bank', 'Vault')]), ['present']);
});

test('a chunk is one commit, so a failure leaves none of it and the next try adds it all', async (t) => {
  await direct.company.reset();
  const rows = ['North', 'South'].map((name) => ({
    client: { name: 'Mill' },
    site: { name, address: '1 Main St', notes: `${name} door` },
  }));
  const commits = t.mock.method(WriteBatch.prototype, 'commit');
  commits.mock.mockImplementationOnce(() => Promise.reject(new Error('Cut off')));
  await assert.rejects(importDirectly(rows), /Cut off/);
  assert.deepEqual(await importDirectly(rows), ['added', 'added']);
  assert.equal(commits.mock.callCount(), 2);
  const notes = (await direct.company.all('guides')).map((guide) => guide.notes);
  assert.deepEqual(notes.sort(), ['North door', 'South door']);
});

test('a record that was imported and then renamed is left alone, and the rest of its chunk is added', async () => {
  await direct.company.reset();
  await importDirectly([siteRow('Mill', 'North')]);
  const [site] = await direct.company.all('sites');
  await direct.company.update(site, { name: 'Annex' });
  const states = await importDirectly([siteRow('Mill', 'North'), siteRow('Mill', 'South')]);
  const names = (await direct.company.all('sites')).map(({ name }) => name);
  assert.deepEqual(states, ['present', 'added']);
  assert.deepEqual(names.sort(), ['Annex', 'South']);
});
