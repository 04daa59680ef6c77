import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openDownloads } from '../../src/sync/downloads.js';
import { createRig } from '../support/outboxRig.js';
import { aFile, clerk } from '../support/records.js';

const contract = aFile({ field_visible: false });

const setUp = async (served = '12345') => {
  const rig = await createRig(contract);
  const watchers = [];
  const reads = { watch: (spec, { onAnswer }) => watchers.push(onAnswer) && (() => {}) };
  const mediaStore = { getUrl: async () => `data:,${served}` };
  return {
    ...rig,
    watchers,
    openAs: (user) => openDownloads({ ...rig, user, reads, mediaStore, newId: randomUUID }),
  };
};

test('a kept file opens after a restart', async () => {
  const { openAs, disk } = await setUp();
  await (await openAs(clerk)).keep(contract);
  disk.download = () => Promise.reject(new Error('No signal.'));
  assert.equal(String(disk.files.get(await (await openAs(clerk)).localUriOf(contract))), '12345');
});

test('a broken download leaves nothing half written', async () => {
  const { openAs, disk } = await setUp('123');
  const downloads = await openAs(clerk);
  await assert.rejects(downloads.keep(contract), { code: 'download' });
  assert.deepEqual([disk.files.size, downloads.get()], [0, { kept: {}, progress: {} }]);
});

for (const [what, answer] of [
  ['deleted', [{ deleted: true }]],
  ['hidden from its user', []],
]) {
  test(`a download is dropped when its file is ${what}`, async () => {
    const { openAs, disk, watchers, clock } = await setUp();
    const downloads = await openAs(clerk);
    await downloads.keep(contract);
    watchers[0](answer);
    await clock.pass();
    assert.deepEqual([disk.files.size, downloads.get().kept], [0, {}]);
  });
}

test('a user demoted to field loses a kept contract with no need of a connection', async () => {
  const { openAs, disk } = await setUp();
  await (await openAs(clerk)).keep(contract);
  await openAs({ ...clerk, role: 'field' });
  assert.equal(disk.files.size, 0);
});
