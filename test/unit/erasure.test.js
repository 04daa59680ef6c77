import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkOnAbsentAuthors } from '../../src/session/erasure.js';
import { draftKeyOf } from '../../src/sync/drafts.js';
import { openUpgradedPhone } from '../support/format1.js';
import { clerk } from '../support/records.js';

const danaStartsAfterErasureOf = (id, phone) => {
  const writer = { read: async (path) => (path === `profiles/${id}` ? { erased: true } : clerk) };
  const backend = { writer, auth: { ready: async () => {} } };
  return checkOnAbsentAuthors({ ...phone, backend }, { id: 'dana' });
};

test('a deleted person’s drafts, unsent work and photos leave a shared phone, and nobody else’s', async () => {
  const phone = await openUpgradedPhone();
  // Downloads go at sign-out.
  const namesOf = (id) =>
    [...phone.storage.values.keys(), ...phone.disk.files.keys()].filter(
      (name) => name.includes(`/${id}/`) && !name.includes('downloads/'),
    );
  const [hers, others] = [namesOf('maria'), namesOf('priya')];
  for (const start of ['draft/', 'outbox/', 'documents/'])
    assert.ok(hers.some((name) => name.startsWith(start)));

  await danaStartsAfterErasureOf('maria', phone);
  assert.deepEqual([namesOf('maria'), namesOf('priya')], [[], others]);
});

test('so does an admin’s draft of their details', async () => {
  const phone = await openUpgradedPhone();
  for (const id of ['carl', 'tasha'])
    await phone.storage.setItem(
      draftKeyOf('alex', { name: 'StaffForm', params: { id } }),
      `"${id}"`,
    );
  await danaStartsAfterErasureOf('carl', phone);
  assert.deepEqual(phone.valuesUnder(draftKeyOf('alex', { name: 'StaffForm' })), ['tasha']);
});
