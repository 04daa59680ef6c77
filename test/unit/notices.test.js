import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRig, photoOn } from '../support/outboxRig.js';
import { aTicket, anOrder } from '../support/records.js';

const noticesIn = ({ outbox }) => outbox.notices.get().list;

test('a ticket resolved offline after it was reassigned leaves a lasting notice with the note', async () => {
  const ticket = aTicket();
  const rig = await createRig(ticket);
  rig.server.write(ticket.path, {
    assignee_id: 'other',
    past_assignee_ids: ['field'],
    changed_by: { assignee_id: 'supervisor' },
  });
  await rig.tickets.move(ticket, 'resolved', 'Changed the washer');
  await rig.clock.pass();
  await rig.restart();

  const [{ reason, by, operations }] = noticesIn(rig);
  assert.deepEqual([reason, by], ['reassigned', 'supervisor']);
  assert.deepEqual(operations[0].subject, { number: 7, title: 'Leaking tap' });
  assert.equal(operations[0].values.resolution_note, 'Changed the washer');
  assert.equal(rig.view(ticket.path), null);
});

test('a lost Start takes Complete along in one notice, but no time, tick, comment or photo', async () => {
  const order = anOrder({ checklist: 'Mop' });
  const rig = await createRig(order);
  rig.failWhen('unavailable');
  await rig.orders.start(order);
  await rig.orders.tick(rig.view(order.path), order.checklist[0]);
  await rig.comments.add(order, 'Done');
  const photo = await rig.photos.add(order, photoOn(rig.disk));
  await rig.orders.complete(rig.view(order.path), [{ path: photo }]);
  rig.server.write(order.path, { status: 'cancelled', changed_by: { status: 'supervisor' } });
  await rig.clock.pass();
  await rig.reconnect();

  const [notice, ...others] = noticesIn(rig);
  assert.deepEqual(others, []);
  assert.deepEqual(
    notice.operations.map(({ values }) => values.status),
    ['in_progress', 'completed'],
  );
  assert.equal(rig.view(order.path).status, 'cancelled');
  assert.equal(rig.server.all(`${order.path}/ticks`).length, 1);
  assert.equal(rig.view(order.path).visits[0].ended_by, 'leave');
  assert.ok(rig.server.bytes.has(photo));
});

test('a refused ticket keeps its photo on the disk, and Retry sends both as new operations', async () => {
  const rig = await createRig();
  rig.failWhen('permission-denied', (name) => name === 'set');
  const path = await rig.tickets.create({ title: 'Leak', photos: [photoOn(rig.disk)] });
  await rig.clock.pass();
  const [notice] = noticesIn(rig);
  assert.deepEqual([notice.operations.length, rig.disk.files.size], [2, 1]);

  await rig.reconnect();
  await rig.outbox.sendAgain(notice);
  await rig.clock.pass();
  await rig.restart();
  assert.equal(rig.server.records.get(path).title, 'Leak');
  assert.deepEqual([rig.server.bytes.size, noticesIn(rig)], [1, []]);
});

test('a create whose first reply was lost is not taken for a refusal', async () => {
  const rig = await createRig();
  rig.failWhen('unavailable');
  const path = await rig.tasks.create({ title: 'Buy mops' });
  await rig.clock.pass();
  rig.server.write(path, { title: 'Buy mops', owner_id: 'field' });
  await rig.reconnect();
  assert.deepEqual([rig.outbox.ledger.size(), noticesIn(rig)], [0, []]);
});
