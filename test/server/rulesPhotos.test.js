import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_THUMBNAIL_BYTES } from '../../domain/files/thumbnails.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-photo-rules');
const cleaner = await company.person('field');
const order = await company.order(cleaner, {
  ...{ status: 'completed', completed_at: 2000 },
  assignee_ids: [cleaner.id],
});
const photos = `${order.path}/photos`;
const input = { ...LEAST_INPUT.photos, phase: 'after' };

const createWith = (fields) => {
  const path = `${photos}/${randomUUID()}`;
  return as(cleaner.id).create(path, { ...newRecordFields(path, input, cleaner), ...fields });
};

test('a new record may say what its phone’s clock read, however wrong', async () => {
  for (const sent_at of [0, Date.UTC(2150, 0)]) assert.equal(await createWith({ sent_at }), true);
  for (const sent_at of [null, 'now']) assert.equal(await createWith({ sent_at }), false);
});

test('a thumbnail’s size is a whole number within its limit, or null', async () => {
  const isTaken = (thumbnail_bytes) => createWith({ thumbnail_bytes });
  for (const size of [null, 1, MAX_THUMBNAIL_BYTES]) assert.equal(await isTaken(size), true);
  for (const size of [0, 1.5, '9', MAX_THUMBNAIL_BYTES + 1])
    assert.equal(await isTaken(size), false);
});

test('late bytes and captions reach a completed order, but replace no caption that it held', async () => {
  const isTaken = async (facts, patch) =>
    as(cleaner.id).update((await company.add(photos, cleaner, { ...input, ...facts })).path, patch);
  const held = { created_at: 1000, caption: 'Broken before we came' };
  assert.equal(await isTaken(held, { caption: null }), false);
  assert.equal(await isTaken(held, { upload_state: 'uploaded' }), true);
  assert.equal(await isTaken({ ...held, caption: null }, { caption: 'Lobby' }), true);
  assert.equal(await isTaken({ ...held, created_at: 3000 }, { caption: 'Lobby' }), true);
});
