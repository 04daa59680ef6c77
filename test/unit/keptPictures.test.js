import assert from 'node:assert/strict';
import { test } from 'node:test';
import { possibleKeysOf } from '../../domain/files/thumbnails.js';
import { MINUTE } from '../../domain/time/durations.js';
import { createCopyRig } from '../support/copyRig.js';
import { anOrder, cleaner, supervisor } from '../support/records.js';

const path = 'tickets/leak/photos/puddle';
const ticketWith = (facts) => ({
  photos: [
    {
      path,
      storage_key: path,
      size_bytes: 5,
      thumbnail_bytes: 5,
      upload_state: 'uploaded',
      ...facts,
    },
  ],
});
const order = anOrder({ ticket: ticketWith() });

const phoneOf = async (user, record = order) => {
  const rig = await createCopyRig(user);
  Object.assign(rig, { answer: '12345', fetches: 0 });
  rig.disk.download = async (url, name) => {
    rig.fetches += 1;
    rig.disk.files.set(`documents/${name}`, Buffer.from(rig.answer));
    return `documents/${name}`;
  };
  rig.server.create(record);
  return rig;
};

const countKept = async (rig) => {
  await rig.settle();
  const uris = await Promise.all(possibleKeysOf(path).map(rig.keptPictures.find));
  assert.equal(rig.disk.files.size, uris.filter(Boolean).length);
  return rig.disk.files.size;
};

test('a ticket’s photo reaches its order’s crew unasked once it is uploaded, and is fetched once', async () => {
  const rig = await phoneOf(cleaner, anOrder({ ticket: ticketWith({ upload_state: 'pending' }) }));
  assert.equal(await countKept(rig), 0);
  rig.server.write(order.path, { ticket: ticketWith() });
  assert.equal(await countKept(rig), 2);
  await rig.relaunch();
  await rig.relaunchOffline();
  assert.deepEqual([await countKept(rig), rig.fetches, rig.reports], [2, 2, []]);
});

test('someone who only looks at the order fetches nothing', async () => {
  const rig = await phoneOf(supervisor);
  rig.reads.want(order.path);
  assert.deepEqual([await countKept(rig), rig.copy.find(order.path).id], [0, order.id]);
});

test('a download of the wrong size is not kept, and is tried again', async () => {
  const rig = await phoneOf(cleaner);
  rig.answer = 'Sign in to this network';
  assert.equal(await countKept(rig), 0);
  rig.answer = '12345';
  await rig.clock.pass(5 * MINUTE);
  assert.equal(await countKept(rig), 2);
});

for (const [how, patch] of Object.entries({
  'the job is reassigned': { assignee_ids: ['other'] },
  'the job is completed': { status: 'completed' },
  'it is removed from its ticket': { ticket: { photos: [] } },
})) {
  test(`a kept picture leaves the phone when ${how}, though the app was closed`, async () => {
    const rig = await phoneOf(cleaner);
    assert.equal(await countKept(rig), 2);
    await rig.close();
    rig.server.write(order.path, patch);
    await rig.relaunch();
    assert.deepEqual([await countKept(rig), rig.storage.values.get('pictures')], [0, '[]']);
  });
}
