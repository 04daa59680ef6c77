import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createMediaIntake } from '../../src/repositories/mediaIntake.js';
import { createRig } from '../support/outboxRig.js';
import { anOrder, cleaner, personWith } from '../support/records.js';

const order = anOrder();

const setUp = async () => {
  const rig = await createRig(order);
  rig.failWhen('unavailable');
  const camera = {
    recover: async () => ['taken'],
    compress: async (uri) => {
      if (uri === 'broken') throw new Error('Cannot decode.');
      rig.disk.files.set(`cache/${uri}`, Buffer.from(`compressed ${uri}`));
      return `cache/${uri}`;
    },
  };
  return {
    rig,
    intakeOf: (user) =>
      createMediaIntake({ user, outbox: rig.outbox }, { ...rig, camera, newId: randomUUID }),
  };
};

test('of three pictures, one that cannot be decoded is left out with one error', async () => {
  const { rig, intakeOf } = await setUp();
  const adding = intakeOf(cleaner).addPhotos(order, 'after', async () => [
    'first',
    'broken',
    'third',
  ]);
  await assert.rejects(adding, { code: 'unreadablePhoto', details: { count: 1 } });
  assert.equal(rig.outbox.ledger.size(), 2);
  assert.deepEqual([...rig.disk.files.values()].map(String), [
    'compressed first',
    'compressed third',
  ]);
});

test('a photo taken while Android ended the app joins the right order, for its own user only', async () => {
  const { rig, intakeOf } = await setUp();
  intakeOf(cleaner).addPhotos(order, 'before', () => new Promise(() => {}));
  await rig.clock.pass();
  await rig.restart();

  assert.equal(await intakeOf(personWith('field', 'other')).recover(), null);
  assert.equal((await intakeOf(cleaner).recover()).path, order.path);
  assert.equal(await intakeOf(cleaner).recover(), null);
  assert.deepEqual(
    rig.outbox.ledger.under(order.path).map(({ values }) => values.phase),
    ['before'],
  );
});
