import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCopyRig } from '../support/copyRig.js';
import { aFile, cleaner, clerk } from '../support/records.js';

const contract = aFile({ field_visible: false });
const NOTHING = { kept: {}, keeping: {}, previewing: {} };

test('a kept file opens after a restart', async () => {
  const rig = await createCopyRig(clerk, [contract]);
  await rig.downloads.keep(contract);
  rig.disk.download = () => Promise.reject(new Error('No signal.'));
  await rig.relaunchOffline();
  assert.equal(String(rig.disk.files.get(await rig.downloads.localUriOf(contract))), '12345');
});

test('a broken download leaves nothing half written', async () => {
  const { downloads, disk } = await createCopyRig(clerk, [contract]);
  await assert.rejects(downloads.keep({ ...contract, size_bytes: 9 }), { code: 'download' });
  assert.deepEqual([disk.files.size, downloads.get()], [0, NOTHING]);
});

test('a user demoted to field loses a kept contract with no need of a connection', async () => {
  const rig = await createCopyRig(clerk, [contract]);
  await rig.downloads.keep(contract);
  await rig.settle();
  rig.server.setReachable(false);
  await rig.relaunch({ ...clerk, role: 'field' });
  assert.deepEqual([rig.disk.files.size, rig.isStored(contract.name)], [0, false]);
});

test('turning Keep offline off ends a hung download at once, and keeps nothing that comes late', async () => {
  const { downloads, disk, settle } = await createCopyRig(clerk, [contract]);
  const { download } = disk;
  let request;
  disk.download = (url, name, controls) => {
    const answered = new Promise((answer) => (request = { ...controls, answer }));
    return answered.then(() => download(url, name));
  };
  const keeping = downloads.keep(contract);
  await settle();
  assert.deepEqual(downloads.get().keeping, { [contract.id]: 0 });

  await downloads.remove(contract.id);
  request.onProgress(0.5);
  assert.deepEqual([request.signal.aborted, downloads.get()], [true, NOTHING]);
  request.answer();
  await keeping;
  assert.deepEqual([disk.files.size, downloads.get()], [0, NOTHING]);
});

const keepingASheet = async () => {
  const sheet = aFile({ id: 'v1' });
  const rig = await createCopyRig(cleaner, [sheet]);
  await rig.downloads.keep(sheet);
  await rig.settle();
  rig.renew = (replaces_id, id) => {
    rig.server.create(aFile({ id, replaces_id, original_id: sheet.id }));
    rig.server.write(`files/${replaces_id}`, { successor_id: id, superseded: true });
  };
  rig.keptIds = async () => {
    for (let rounds = 0; rounds < 5; rounds += 1) await rig.settle();
    return Object.keys(rig.downloads.get().kept);
  };
  return rig;
};

test('a kept file that was renewed twice with no signal gives way to the latest version', async () => {
  const rig = await keepingASheet();
  await rig.relaunchOffline();
  rig.renew('v1', 'v2');
  rig.renew('v2', 'v3');
  rig.server.setReachable(true);
  assert.deepEqual([await rig.keptIds(), rig.disk.files.size], [['v3'], 1]);
});

test('the old version stays until the new one has come', async () => {
  const rig = await keepingASheet();
  const { download } = rig.disk;
  rig.disk.download = () => Promise.reject(new Error('No signal.'));
  rig.renew('v1', 'v2');
  assert.deepEqual(await rig.keptIds(), ['v1']);
  rig.disk.download = download;
  rig.downloads.retry();
  assert.deepEqual([await rig.keptIds(), rig.reports], [['v2'], []]);
});

test('when a mistaken renewal is deleted, the version before it is kept again', async () => {
  const rig = await keepingASheet();
  rig.renew('v1', 'v2');
  assert.deepEqual(await rig.keptIds(), ['v2']);
  rig.server.write('files/v2', { deleted: true });
  rig.server.write('files/v1', { successor_id: null, superseded: false });
  assert.deepEqual([await rig.keptIds(), rig.disk.files.size], [['v1'], 1]);
});
