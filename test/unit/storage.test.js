import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../domain/time/durations.js';
import { createRig } from '../support/outboxRig.js';
import { aTicket, anOrder } from '../support/records.js';

const ticket = aTicket();
const checklist = 'Límpiese bien. '.repeat(68).trim();
const pageOf = (page, length = 30) => ({
  spec: {
    path: 'workOrders',
    where: [['client_id', '==', `c${page}`]],
    orderBy: ['scheduled_start', 'asc'],
  },
  records: Array.from({ length }, (_, row) =>
    anOrder({ id: `${page}-${row}`, client_id: `c${page}`, checklist }),
  ),
});

test('browsing 3,000 large orders leaves the outbox room on Android, and keeps the working set', async () => {
  const rig = await createRig(ticket);
  const own = pageOf('own', 400);
  own.spec.keep = 'own';
  rig.copy.answer(own.spec, own);
  for (let page = 0; page < 100; page += 1) {
    const { spec, records } = pageOf(page);
    rig.copy.answer(spec, { records });
    await rig.clock.pass(SECOND);
    assert.ok(rig.storage.bytes <= 4_000_000);
  }
  assert.ok([...rig.storage.values.values()].every((value) => Buffer.byteLength(value) < 500_000));

  rig.failWhen('unavailable');
  for (let count = 0; count < 500; count += 1) await rig.comments.add(ticket, checklist);
  await rig.restart();
  assert.equal(rig.outbox.ledger.size(), 500);
  assert.equal(rig.copy.get(own.spec).records.length, 400);
  assert.equal(rig.copy.get(pageOf(99).spec).records.length, 30);
  assert.equal(rig.copy.get(pageOf(0).spec), undefined);
});

test('the copy gives way when the outbox needs its room', async () => {
  const rig = await createRig();
  rig.copy.answer(pageOf(1).spec, pageOf(1));
  await rig.copy.flush();
  rig.storage.capacity = rig.storage.bytes;
  rig.failWhen('unavailable');
  await rig.comments.add(ticket, 'Hello');
  await rig.restart();
  assert.equal(rig.outbox.ledger.size(), 1);
});

test('on a full disk nothing is half queued, and the caller is told', async () => {
  const rig = await createRig();
  rig.storage.capacity = 800;
  const photos = [{ media: 'a/photo.jpg', mime: 'image/jpeg', size_bytes: 1, taken_at: 1 }];
  await assert.rejects(rig.tickets.create({ title: 'Leak', photos }), { code: 'storageFull' });
  assert.deepEqual([rig.outbox.ledger.size(), rig.storage.bytes], [0, 0]);
});

test('an unreadable entry is set aside and reported, and the rest are sent', async () => {
  const rig = await createRig(ticket);
  rig.failWhen('unavailable');
  await rig.comments.add(ticket, 'Readable');
  await rig.storage.multiSet([
    ['outbox/field/torn', '{"type":"cre'],
    ['outbox/field/newer', '{"id":"newer","format":2}'],
  ]);
  await rig.restart();
  await rig.reconnect();
  await rig.clock.pass(60 * SECOND);
  assert.equal(rig.outbox.notices.get().unreadable, 2);
  assert.deepEqual([rig.reports.length, rig.server.arrivals.length], [1, 1]);
  assert.ok(rig.storage.values.has('outbox/field/newer'));
});

test('an entry that names an unknown action is set aside, and its record still shows', async () => {
  const rig = await createRig(ticket);
  await rig.tickets.move(ticket, 'on_hold');
  const [key, entry] = [...rig.storage.values].find(([each]) => each.startsWith('outbox/'));
  await rig.storage.setItem(key, entry.replace('"move"', '"teleport"'));
  await rig.restart();
  await rig.clock.pass();
  assert.deepEqual([rig.outbox.notices.get().unreadable, rig.server.arrivals], [1, []]);
  assert.equal(rig.view(ticket.path).status, 'open');
});

test('a saved list with a part missing is a miss, not a shorter list', async () => {
  const rig = await createRig();
  const { spec, records } = pageOf(1, 600);
  rig.copy.answer({ ...spec, keep: 'own' }, { records });
  await rig.copy.flush();
  await rig.storage.removeItem([...rig.storage.values.keys()].find((key) => key.endsWith('/1')));
  await rig.restart();
  assert.equal(rig.copy.known('workOrders').size, 0);
});
