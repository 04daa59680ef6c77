import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clientDirectory } from '../../src/repositories/clients.js';
import { commentOperations } from '../../src/repositories/comments.js';
import { siteDirectory } from '../../src/repositories/sites.js';
import { orderList, ownOrders } from '../../src/repositories/workOrders.js';
import { openCopy } from '../../src/sync/copy/copy.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { anOrder, cleaner, supervisor } from '../support/records.js';
import { measureTickBytes } from '../support/tickBytes.js';

const checklist = 'Límpiese bien. '.repeat(68).trim();
const entryIn = (collection, notes) => (at) => ({
  id: `${at}`,
  path: `${collection}/${at}`,
  name: `Place ${String(at).padStart(5, '0')}`,
  notes: 'n'.repeat(notes),
  updated_at: 1,
});
const ownWork = many(42, (at) => anOrder({ id: `o${at}`, checklist, site_id: '1849' }));
const lengthsIn = (rig) =>
  [ownOrders(cleaner), clientDirectory, siteDirectory].map((spec) => rig.idsIn(spec).length);

const queueComments = (rig, count) => {
  const context = { user: rig.user, newId: rig.services.newId };
  return rig.outbox.add(many(count, () => commentOperations.add(context, ownWork[0], checklist)));
};

for (const [clients, sites, notes] of [
  [5000, 5000, 300],
  [0, 1850, 2000],
]) {
  test(`${clients} clients and ${sites} sites are all there with no signal, in 6 MB`, async () => {
    const rig = await createCopyRig(cleaner, [
      ...many(clients, entryIn('clients', notes)),
      ...many(sites, entryIn('sites', notes)),
      ...ownWork,
    ]);
    await rig.relaunchOffline();
    assert.deepEqual([lengthsIn(rig), rig.copy.room.get().isShort], [[42, clients, sites], false]);
  });
}

test('own work and its buildings load before the directories', async () => {
  const rig = await createCopyRig(cleaner, [...many(1850, entryIn('sites', 0)), ...ownWork]);
  await rig.close();
  const copy = await openCopy({ ...rig, user: cleaner });
  assert.deepEqual(
    [copy.known('workOrders').size, [...copy.known('sites').keys()]],
    [42, ['1849']],
  );
  await copy.loaded;
  assert.equal(copy.known('sites').size, 1850);
});

test('when the directories do not fit, own work does, the user is told, and the rest comes later', async () => {
  const records = [...many(1850, entryIn('sites', 2000)), ...ownWork];
  const rig = await createCopyRig(cleaner, records, { capacity: 3_000_000 });
  assert.deepEqual([lengthsIn(rig), rig.copy.room.get().isShort], [[42, 0, 1850], true]);

  await rig.relaunchOffline();
  const [orders, , sites] = lengthsIn(rig);
  assert.ok(orders === 42 && sites > 400 && sites < 1850 && rig.copy.find('sites/1849'));
  assert.equal(rig.copy.room.get().isShort, true);

  const reads = await rig.readsOf(() => rig.server.setReachable(true));
  assert.equal(lengthsIn(rig)[2], 1850);
  assert.ok(reads < 1850 - sites + 100);
});

test('the copy gives way when the outbox needs its room, and own work stays', async () => {
  const rig = await createCopyRig(cleaner, [...many(1850, entryIn('sites', 2000)), ...ownWork]);
  rig.storage.capacity = rig.storage.bytes;
  await queueComments(rig, 200);
  await rig.relaunchOffline();
  assert.deepEqual([rig.outbox.ledger.size(), lengthsIn(rig)[0]], [200, 42]);
});

test('browsing 3,000 large orders keeps the latest, and leaves the outbox its room', async () => {
  const pageOf = (page) => orderList(supervisor, { client: `c${page}` });
  const rig = await createCopyRig(supervisor, [
    ...many(400, (at) => anOrder({ id: `own${at}`, assignee_ids: [supervisor.id], checklist })),
    ...many(3000, (at) => anOrder({ id: `o${at}`, client_id: `c${at % 100}`, checklist })),
  ]);
  for (let page = 0; page < 100; page += 1) {
    const leave = rig.reads.browse(pageOf(page));
    await rig.settle();
    leave();
    assert.ok(rig.storage.bytes <= 4_000_000);
  }
  assert.ok(rig.copy.known('workOrders').size < 2000);

  await rig.relaunchOffline();
  const lengths = [ownOrders(supervisor), pageOf(99), pageOf(1)].map(
    (spec) => rig.idsIn(spec).length,
  );
  assert.deepEqual([lengths, rig.copy.listOf(pageOf(1))], [[400, 30, 0], undefined]);
});

test('a directory that has lost a record in storage is read again', async () => {
  const rig = await createCopyRig(cleaner, many(20, entryIn('sites', 0)));
  const key = [...rig.storage.values.keys()].find((each) => each.endsWith('sites/7'));
  await rig.storage.setItem(key, '{"name":"Pla');
  await rig.relaunch();
  assert.equal(rig.idsIn(siteDirectory).length, 20);
});

test('a tick writes at most 10 KB with 42 orders of forty lines held', async (context) => {
  const bytes = await measureTickBytes();
  context.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes <= 10_000);
});
