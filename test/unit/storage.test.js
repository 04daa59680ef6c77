import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../domain/time/durations.js';
import { createRig } from '../support/outboxRig.js';
import { aTicket } from '../support/records.js';

const ticket = aTicket();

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
