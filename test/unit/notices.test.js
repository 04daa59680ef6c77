import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeChange } from '../../domain/changes/judging.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { noticesOf } from '../../src/sync/outbox/notices.js';
import { changeOperation } from '../../src/sync/outbox/operations.js';
import { remediesFor } from '../../src/sync/outbox/remedies.js';
import { createRig, photoOn } from '../support/outboxRig.js';
import {
  LEAST_INPUT,
  aTicket,
  anOrder,
  cleaner,
  personWith,
  supervisor,
} from '../support/records.js';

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

const waysOutOf = (notice, { copy }) =>
  Object.entries(remediesFor(notice, { find: copy.find, user: cleaner, now: 1 }))
    .filter(([, parts]) => parts.length > 0)
    .map(([way]) => way);

const lostValuesIn = ({ parts }) => parts.map(({ values }) => values);

test('a conflict in part lists only what was lost, once, and can be edited but not retried', async () => {
  const ticket = aTicket();
  const rig = await createRig(ticket);
  rig.server.write(ticket.path, { title: 'Theirs', changed_by: { title: 'supervisor' } });
  await rig.tickets.edit(ticket, { title: 'Mine', description: 'Under the sink' });
  await rig.tickets.edit(rig.view(ticket.path), { title: 'Mine again', priority: 'high' });
  await rig.clock.pass();
  await rig.restart();

  const [notice, ...others] = noticesIn(rig);
  assert.deepEqual([lostValuesIn(notice), others], [[{ title: 'Mine again' }], []]);
  assert.deepEqual(
    notice.causes.map(({ fields, by }) => [fields, by]),
    [[['title'], 'supervisor']],
  );
  const { description, priority } = rig.view(ticket.path);
  assert.deepEqual([description, priority], ['Under the sink', 'high']);
  assert.deepEqual(waysOutOf(notice, rig), ['reopen']);

  await rig.copy.confirm({ ...rig.view(ticket.path), status: 'closed', updated_at: 99 });
  assert.deepEqual(waysOutOf(notice, rig), ['comment']);
});

for (const [jobs, job, status] of [
  ['tickets', aTicket(), 'closed'],
  ['orders', anOrder({ created_by: cleaner.id }), 'completed'],
]) {
  test(`two edits lost at different times to a ${status} job make one notice, good for a comment`, async () => {
    const rig = await createRig(job);
    rig.server.write(job.path, { status, changed_by: { status: 'supervisor' } });
    for (const values of [{ title: 'Mine' }, { client_id: 'other' }]) {
      await rig[jobs].edit(job, { ...job, ...values });
      await rig.clock.pass();
    }
    const [notice, ...others] = noticesIn(rig);
    assert.deepEqual(lostValuesIn(notice), [{ title: 'Mine', client_id: 'other', site_id: null }]);
    assert.deepEqual([notice.causes.length, others], [1, []]);
    assert.deepEqual(waysOutOf(notice, rig), ['comment']);

    await rig.outbox.dismiss(notice);
    await rig.restart();
    assert.deepEqual(noticesIn(rig), []);
  });
}

test('dealing with one part of a notice keeps the text of the other', async () => {
  const ticket = aTicket();
  const rig = await createRig(ticket);
  rig.server.write(ticket.path, { title: 'Theirs', status: 'on_hold' });
  await rig.tickets.edit(ticket, { title: 'Mine' });
  await rig.tickets.move(ticket, 'resolved', 'Changed the washer');
  await rig.clock.pass();
  await rig.outbox.dismiss(noticesIn(rig)[0].parts[0]);
  assert.deepEqual(noticesIn(rig).map(lostValuesIn), [
    [{ status: 'resolved', resolution_note: 'Changed the washer' }],
  ]);
});

test('a change to a reassigned ticket can be retried only once the ticket is back', async () => {
  const ticket = aTicket({ past_assignee_ids: [cleaner.id] });
  const rig = await createRig(ticket);
  rig.server.write(ticket.path, { assignee_id: 'other' });
  await rig.tickets.move(ticket, 'resolved', 'Changed the washer');
  await rig.clock.pass();
  const [notice] = noticesIn(rig);
  assert.deepEqual(waysOutOf(notice, rig), ['comment']);

  rig.server.write(ticket.path, { assignee_id: cleaner.id });
  await rig.copy.confirm(rig.server.records.get(ticket.path));
  assert.deepEqual(waysOutOf(notice, rig), ['retry', 'comment']);
  await rig.outbox.sendAgain(notice);
  await rig.clock.pass();
  assert.deepEqual([rig.view(ticket.path).status, noticesIn(rig)], ['resolved', []]);
});

test('lost edits to a repeating job hold only what was lost, and each keeps its own first day', () => {
  const path = 'series/one';
  const seen = { ...newRecordFields(path, LEAST_INPUT.series, supervisor), id: 'one', path };
  let record = seen;
  const send = (actor, input, order) => {
    const change = { ...changeOperation(seen, 'edit', input), id: `edit-${order}`, order };
    const { patch, ...verdict } = judgeChange(change, { record, related: {}, actor, at: 1 });
    record = { ...record, ...patch };
    return { ...change, loss: { ...verdict, id: change.id, at: 1 } };
  };
  send(personWith('admin'), { from: '2028-02-01', title: 'Theirs', checklist: 'Dust' }, 9);
  const lost = [
    { from: '2028-02-07', title: 'Mine', assignee_ids: [cleaner.id] },
    { from: '2028-06-05', checklist: 'Mop' },
  ].map((input, order) => send(supervisor, input, order));

  const reopened = (operations) => {
    const [notice, ...others] = noticesOf(operations);
    const ways = remediesFor(notice, { find: () => record, user: supervisor, now: 1 });
    assert.deepEqual([others, ways.retry, ways.comment], [[], [], []]);
    return ways.reopen.map(({ values }) => values);
  };
  assert.deepEqual(reopened(lost), [{ title: 'Mine', from: '2028-02-07' }]);
  assert.deepEqual(reopened(lost.slice(1)), [lost[1].values]);
});
