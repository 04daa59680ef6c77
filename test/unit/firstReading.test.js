import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientDirectory } from '../../src/repositories/clients.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { failure } from '../support/fakes.js';
import { cleaner, supervisor } from '../support/records.js';

const clients = many(501, (at) => ({
  ...{ id: `c${at}`, path: `clients/c${at}`, name: `Client ${at}`, created_at: 1, updated_at: 1 },
}));

const assertFollowed = async (rig) => {
  rig.server.write('clients/new', { name: 'New' });
  await rig.settle();
  assert.equal(rig.idsIn(clientDirectory).length, clients.length + 1);
};

test('a directory that is too slow for a request still arrives, and shows no failure', async () => {
  const rig = await createCopyRig(cleaner, clients);
  rig.server.beforeReply = () => Promise.reject(failure('deadline-exceeded'));
  await rig.relaunch(supervisor);
  assert.equal(rig.reads.hasFailed(clientDirectory), false);
  await assertFollowed(rig);
});

test('a directory that was first asked for with no signal arrives as soon as there is one', async () => {
  const rig = await createCopyRig(cleaner, clients);
  rig.server.setReachable(false);
  await rig.relaunch(supervisor);
  assert.deepEqual([rig.idsIn(clientDirectory), rig.reads.hasFailed(clientDirectory)], [[], false]);
  rig.server.setReachable(true);
  await assertFollowed(rig);
});

test('a directory that is answered after sign-out is dropped', async () => {
  const rig = await createCopyRig(cleaner, clients);
  const replies = [];
  rig.server.beforeReply = () => new Promise((resolve) => replies.push(resolve));
  await rig.relaunch(supervisor);
  await rig.close();
  assert.notEqual(replies.length, 0);
  assert.equal(await rig.readsOf(() => replies.forEach((reply) => reply())), 0);
  assert.equal(rig.copy.known('clients').size, 0);
});
