import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCopyRig } from '../support/copyRig.js';
import { aFile, clerk } from '../support/records.js';

const contract = aFile({ field_visible: false });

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
  assert.deepEqual([disk.files.size, downloads.get()], [0, { kept: {}, progress: {} }]);
});

test('a user demoted to field loses a kept contract with no need of a connection', async () => {
  const rig = await createCopyRig(clerk, [contract]);
  await rig.downloads.keep(contract);
  await rig.settle();
  rig.server.setReachable(false);
  await rig.relaunch({ ...clerk, role: 'field' });
  assert.deepEqual([rig.disk.files.size, rig.isStored(contract.name)], [0, false]);
});
