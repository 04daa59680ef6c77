import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idOf } from '../../domain/records/paths.js';
import { MINUTE } from '../../domain/time/durations.js';
import { changeOperation, createOperation } from '../../src/sync/outbox/operations.js';
import { addFollowUpAction } from '../support/followUpAction.js';
import { createRig, photoOn } from '../support/outboxRig.js';
import { aTicket, anOrder, cleaner } from '../support/records.js';

addFollowUpAction();

const queuedPaths = ({ outbox }) => outbox.ledger.items().map(({ operation }) => operation.path);

/** An unsent site, an order there with a photo, and a task that has nothing to do with them. */
const queueSiteWithOrder = async (rig) => {
  const place = { client_id: 'client', name: 'Annex', address: '1 Main St' };
  const [site] = await rig.outbox.add([createOperation(cleaner, 'sites/annex', place)]);
  const order = await rig.orders.create({
    title: 'Call-out',
    client_id: 'client',
    site_id: idOf(site.path),
    scheduled_start: rig.clock.now(),
  });
  await rig.photos.add(rig.view(order), photoOn(rig.disk));
  return { site, task: await rig.tasks.create({ title: 'Unrelated' }) };
};

test('discarding an unsent site takes the order that uses it, and that order’s photo', async () => {
  const rig = await createRig();
  const { site, task } = await queueSiteWithOrder(rig);
  assert.equal(rig.outbox.followersOf(site).length, 2);
  await rig.outbox.discard(site.id);
  await rig.clock.pass();
  assert.deepEqual([rig.server.arrivals, rig.disk.files.size], [[`set ${task}`], 0]);
});

test('a refused site keeps the order that uses it in its notice, and Retry sends both', async () => {
  const rig = await createRig();
  const { site, task } = await queueSiteWithOrder(rig);
  rig.failWhen('permission-denied', (name, path) => path === site.path);
  await rig.clock.pass();
  const [notice] = rig.outbox.notices.get().list;
  assert.deepEqual([rig.server.arrivals, notice.operations.length], [[`set ${task}`], 3]);

  await rig.reconnect();
  await rig.outbox.sendAgain(notice);
  await rig.clock.pass();
  assert.ok(notice.operations.every(({ path }) => rig.server.records.has(path)));
});

test('discarding one of a job’s photos leaves its Complete to the server', async () => {
  const order = anOrder({ status: 'in_progress', started_at: 1 });
  const rig = await createRig(order);
  const first = await rig.photos.add(order, photoOn(rig.disk));
  const second = await rig.photos.add(order, photoOn(rig.disk));
  await rig.orders.complete(order, [first, second].map(rig.view));
  await rig.outbox.discard(rig.outbox.ledger.at(first)[0].id);
  await rig.clock.pass();
  assert.equal(rig.server.records.get(order.path).status, 'completed');
});

const ticket = aTicket();

const followUp = async (rig, title) => {
  const [change] = await rig.outbox.add([changeOperation(ticket, 'followUp', { title })]);
  return { change, task: `tasks/${change.id}` };
};

test('all that a change writes shows while it waits, through a restart, and then arrives', async () => {
  const rig = await createRig(ticket);
  rig.failWhen('unavailable');
  const made = [await followUp(rig, 'First'), await followUp(rig, 'Second')];
  const seenIn = (find) => made.map(({ task }) => [find(task).notes, find(task).done]);
  const expected = [
    ['After 0', true],
    ['After 1', false],
  ];
  await rig.restart();
  assert.deepEqual([seenIn(rig.view), rig.view(ticket.path).priority], [expected, 'high']);
  assert.equal(rig.outbox.ledger.pendingIn('tasks').size, 2);

  await rig.reconnect();
  assert.deepEqual([seenIn(rig.copy.find), queuedPaths(rig)], [expected, []]);
});

test('work on a record that a change makes waits for that change, and falls with it', async () => {
  const rig = await createRig(ticket);
  rig.failWhen('internal', (name, path) => path === ticket.path);
  const { change, task } = await followUp(rig, 'Order a washer');
  await rig.tasks.edit(rig.view(task), { title: 'Order two' });
  await rig.clock.pass(MINUTE);
  assert.deepEqual([rig.server.arrivals, queuedPaths(rig)], [[], [ticket.path, task]]);

  await rig.outbox.discard(change.id);
  assert.deepEqual([queuedPaths(rig), rig.view(task)], [[], null]);
});

test('a notice that outlives its Retry is dismissed without the photo that is queued again', async () => {
  const rig = await createRig(ticket);
  const photo = await rig.photos.add(ticket, photoOn(rig.disk));
  rig.failWhen('permission-denied', (name) => name === 'set');
  await rig.clock.pass();

  rig.failWhen('unavailable');
  const { multiRemove } = rig.storage;
  await new Promise((endApp) => {
    rig.storage.multiRemove = () => new Promise(() => endApp());
    rig.outbox.sendAgain(rig.outbox.notices.get().list[0]);
  });
  rig.storage.multiRemove = multiRemove;
  await rig.restart();
  await rig.outbox.dismiss(rig.outbox.notices.get().list[0]);
  await rig.reconnect();
  assert.deepEqual([rig.server.bytes.has(photo), rig.disk.files.size], [true, 0]);
});
