import assert from 'node:assert/strict';
import { test } from 'node:test';
import { staffOf } from '../support/calls.js';
import { openCompany } from '../support/company.js';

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
