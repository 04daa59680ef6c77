import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertRecord } from '../../conversions/convert.js';
import { convertPhone } from '../../conversions/phone.js';
import { STEPS } from '../../conversions/steps.js';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { mapValues } from '../../domain/shared/values.js';
import { siteDirectory } from '../../src/repositories/sites.js';
import { threadPart } from '../../src/repositories/threads.js';
import { ownOrders } from '../../src/repositories/workOrders.js';
import { isRead } from '../../src/sync/copy/lists.js';
import { overlay } from '../../src/sync/outbox/overlay.js';
import oldCopy from '../fixtures/format1/copy.json' with { type: 'json' };
import { createCopyRig, shownRows } from '../support/copyRig.js';
import { RECORDED_AT, oldRecord, oldRecords, openOldPhone } from '../support/format1.js';

const todays = (record) => convertRecord(STEPS, record);
const maria = todays(oldRecord('profiles/maria'));

/** María's phone as version 1.1.0 left it, with no signal. */
const createOldRig = async () => {
  const rig = await createCopyRig(maria, oldRecords.map(todays));
  await rig.close();
  const { clock, storage, server } = rig;
  const [now, ahead] = [clock.now, clock.now() - RECORDED_AT];
  clock.now = () => now() - ahead;
  server.setReachable(false);
  await storage.multiRemove(await storage.getAllKeys());
  await storage.multiSet([
    ...(await openOldPhone()).storage.values,
    ...Object.entries(mapValues(oldCopy, (value) => JSON.stringify(value))),
  ]);
  return rig;
};

const upgrade = async (rig) => {
  await convertPhone(rig.services);
  await rig.relaunch();
  return rig;
};

const shownAt = ({ copy, outbox }, path) => overlay(copy.find(path), outbox.ledger.at(path), maria);

test('a phone that is first opened with no signal shows its jobs, with the work queued on them', async () => {
  const rig = await upgrade(await createOldRig());
  assert.deepEqual(rig.idsIn(ownOrders(maria)).sort(), ['clinic-next', 'harbor-next', 'overnight']);
  assert.ok([ownOrders(maria), siteDirectory].map(rig.copy.listOf).every(isRead));
  assert.equal(rig.idsIn(siteDirectory).length, 10);

  const [tonight, past] = ['harbor-tonight', 'clinic-past'].map((id) =>
    shownAt(rig, `workOrders/${id}`),
  );
  assert.equal(tonight.status, 'completed');
  assert.equal(rig.idsIn(threadPart(tonight, 'comments')).length, 2);
  assert.equal(checklistOf(past, shownRows(rig, threadPart(past, 'ticks'))).done, 4);
  assert.deepEqual(rig.copy.find('notificationSettings/maria').muted_types, ['due_soon']);
  assert.deepEqual([rig.isStored('queryKey'), rig.reports], [false, []]);
});

test('it keeps the notes of the buildings where its user has work, and no others', async () => {
  const rig = await upgrade(await createOldRig());
  assert.equal(rig.copy.find('guides/harbor-tower').notes, oldRecord('sites/harbor-tower').notes);
  const { notes } = oldRecord('sites/prairie-loop');
  const ownValues = [...rig.storage.values].filter(([key]) => key.includes('/maria/'));
  assert.equal(ownValues.join().includes(notes), false);
});

test('of what was only browsed, it keeps what has work queued on it', async () => {
  const rig = await createOldRig();
  const comment = (await openOldPhone()).valuesUnder('outbox/maria/').find((it) => it.values.body);
  const late = { ...comment, id: 'late', path: 'workOrders/harbor-past/comments/late' };
  await rig.storage.setItem('outbox/maria/late', JSON.stringify(late));
  await upgrade(rig);
  assert.equal(rig.copy.find('workOrders/harbor-past').number, 2301);
  assert.equal(rig.copy.find('files/safety'), undefined);
});

test('with signal, what the old copy had missed is put right, though no hint tells of it', async () => {
  const rig = await upgrade(await createOldRig());
  const [comment] = rig.copy.known('tickets/leak/comments').values();
  const notifications = [...rig.copy.known('notifications').values()];
  const gone = [comment, ...notifications, oldRecord('tickets/stain')].map(({ path }) => path);
  gone.forEach((path) => rig.server.records.delete(path));
  rig.server.seed([{ ...todays(oldRecord('sites/prairie-oak')), id: 'new', path: 'sites/new' }]);

  rig.server.setReachable(true);
  await rig.settle();
  assert.deepEqual([...gone, 'tickets/stain/photos/office-found'].filter(rig.copy.find), []);
  assert.ok(rig.idsIn(siteDirectory).includes('new'));
});

test('an app that is ended while the copy is converted has its jobs at the next launch', async () => {
  const rig = await createOldRig();
  await new Promise((end) => {
    const multiSet = () => new Promise(() => end());
    convertPhone({ ...rig.services, storage: { ...rig.storage, multiSet } });
  });
  assert.equal((await upgrade(rig)).idsIn(ownOrders(maria)).length, 3);
});

test('a damaged part of the old copy, or a full phone, costs none of the queued work', async () => {
  const queued = (await upgrade(await createOldRig())).outbox.ledger.size();
  const [damaged, full] = [await createOldRig(), await createOldRig()];
  await damaged.storage.setItem('copy/1/maria/field/torn/0', '{"data":');
  full.storage.capacity = full.storage.bytes;
  for (const rig of [damaged, full])
    assert.equal((await upgrade(rig)).outbox.ledger.size(), queued);
  assert.equal(damaged.idsIn(ownOrders(maria)).length, 3);
});
