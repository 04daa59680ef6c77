import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeWorkOf } from '../../src/session/erasure.js';
import { openUpgradedPhone } from '../support/format1.js';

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

  await removeWorkOf(phone, ['maria']);
  assert.deepEqual([namesOf('maria'), namesOf('priya')], [[], others]);
});
