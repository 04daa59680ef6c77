import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { newRecordFields } from '../../domain/records/registry.js';
import { areaRated, signatureOver } from '../support/inspections.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-inspections');
const [field, office, admin] = await Promise.all(
  ['field', 'office', 'admin'].map((role) => company.person(role, { id: role })),
);
const site = await company.site(office, { id: 'c' });
const input = {
  ...{ client_id: 'c', site_id: site.id, crew_ids: ['field'] },
  areas: [areaRated([{ rating: 'fail', photo_ids: ['named'] }])],
};

const create = (person, facts, path = `inspections/${randomUUID()}`) =>
  as(person.id).create(path, { ...newRecordFields(path, input, person), ...facts });

test('desk staff create their own inspections, well formed, and nobody else does', async () => {
  assert.equal(await create(office), true);
  assert.equal(await create(office, { signature: signatureOver(['a:b']) }), true);
  const longest = `M1 1${'L100 100'.repeat(2499)}`;
  assert.equal(await create(office, { signature: signatureOver([], { drawing: longest }) }), true);
  assert.equal(await create(field), false);
  for (const facts of [
    { created_by: 'admin' },
    { client_id: 'other' },
    { site_id: null },
    { areas: [] },
    { score: 100 },
    { voided: { by: 'admin', reason: 'Wrong building' } },
    { void_log: [] },
    { follow_ups: [{ line_id: '0-0', state: 'fixed' }] },
    { signature: signatureOver([], { name: '' }) },
    { signature: signatureOver([], { drawing: '<svg>' }) },
  ])
    assert.equal(await create(office, facts), false, Object.keys(facts).join());
});

test('a finished inspection does not change, and takes only the photos that it names', async () => {
  const path = 'inspections/finished';
  await create(office, {}, path);
  const addPhoto = (person, id) => {
    const photo = `${path}/photos/${id}`;
    return as(person.id).create(photo, newRecordFields(photo, LEAST_INPUT.photos, person));
  };
  for (const { id } of [office, admin]) {
    assert.equal(await as(id).update(path, { notes: 'Better' }), false);
    assert.equal(await as(id).update(path, { voided: { by: id, reason: 'Too low' } }), false);
    assert.equal(await as(id).remove(path), false);
    assert.equal(await as(id).set(`scorecards/${site.id}`, { results: [] }), false);
  }
  assert.equal(await addPhoto(office, 'extra'), false);
  assert.equal(await addPhoto(admin, 'named'), false);
  assert.equal(await addPhoto(field, 'named'), false);
  assert.equal(await addPhoto(office, 'named'), true);
  assert.equal(await as('office').update(`${path}/photos/named`, { caption: 'New' }), false);
  assert.equal(
    await as('office').update(`${path}/photos/named`, { upload_state: 'uploaded' }),
    true,
  );
});
