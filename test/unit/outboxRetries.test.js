import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_CHANGES } from '../../domain/changes/judging.js';
import { HOUR, MINUTE, SECOND } from '../../domain/time/durations.js';
import { JOB_CHECKLIST, workWholeJob } from '../support/backlog.js';
import { failure } from '../support/fakes.js';
import { createRig, photoOn } from '../support/outboxRig.js';
import { aTicket, anOrder } from '../support/records.js';

const order = anOrder({ checklist: JOB_CHECKLIST });
const ticket = aTicket();
const statesIn = ({ outbox }) => outbox.ledger.items().map(({ state }) => state);
const noticesIn = ({ outbox }) => outbox.notices.get().list;
const sizesOf = ({ server }, name) =>
  server.requests.filter(([first]) => first?.startsWith(name)).map(({ length }) => length);

const rigWithBacklog = async () => {
  const rig = await createRig(order, ticket);
  await workWholeJob(rig, rig.disk, order);
  return rig;
};

test('a whole job goes as one request of creates, and then one of changes', async () => {
  const rig = await rigWithBacklog();
  await rig.clock.pass();
  assert.deepEqual([sizesOf(rig, 'set'), sizesOf(rig, 'change')], [[8], [42]]);
  assert.match(rig.server.arrivals[0], /^set /);
  assert.deepEqual([rig.copy.find(order.path).status, rig.server.bytes.size], ['completed', 12]);
});

test('a backlog over the limit goes in several batches', async () => {
  const rig = await createRig(ticket);
  for (let count = 0; count <= MOST_CHANGES; count += 1) {
    await rig.tickets.edit(rig.view(ticket.path), { title: `Title ${count}` });
  }
  await rig.clock.pass();
  assert.deepEqual(sizesOf(rig, 'change'), [MOST_CHANGES, 1]);
  assert.equal(rig.server.records.get(ticket.path).title, `Title ${MOST_CHANGES}`);
});

for (const [service, names, outage] of [
  ['the media store', ['upload'], 30 * SECOND],
  ['the functions', ['change', 'upload'], 60 * SECOND],
  ['the functions', ['change', 'upload'], HOUR],
]) {
  test(`sending resumes by itself after ${outage / SECOND} s without ${service}`, async () => {
    const rig = await rigWithBacklog();
    const mendedAt = rig.clock.now() + outage;
    rig.failWhen('internal', (name) => names.includes(name) && rig.clock.now() < mendedAt);
    await rig.clock.pass(outage - SECOND);
    assert.equal(rig.outbox.ledger.stateUnder(order.path), 'failed');

    await rig.clock.pass(Math.min(2 * outage, 7 * MINUTE));
    const { status } = rig.server.records.get(order.path);
    assert.deepEqual(
      [status, rig.server.all(`${order.path}/ticks`).length, rig.server.bytes.size],
      ['completed', 40, 12],
    );
    assert.deepEqual([statesIn(rig), noticesIn(rig)], [[], []]);
  });
}

test('Complete never passes a tick that keeps failing', async () => {
  const rig = await rigWithBacklog();
  const stuck = rig.outbox.ledger.at(order.path)[38];
  rig.server.obstacle = (name, path, change) => {
    if (change?.id === stuck.id) throw failure('internal');
  };
  await rig.clock.pass(HOUR);
  const { status } = rig.server.records.get(order.path);
  assert.deepEqual([status, rig.server.all(`${order.path}/ticks`).length], ['in_progress', 37]);
});

test('Retry sends a start location after its Start, however long both have failed', async () => {
  const rig = await createRig(order);
  rig.failWhen('internal', (name) => name === 'change');
  await rig.orders.start(order);
  await rig.orders.locate(rig.view(order.path), { latitude: 41, longitude: -87 });
  await rig.clock.pass(HOUR);
  await rig.reconnect();
  const { status, start_lat } = rig.server.records.get(order.path);
  assert.deepEqual([status, start_lat], ['in_progress', 41]);
});

test('a change that always times out on a working link shows as failing, and spoils no other', async () => {
  const rig = await rigWithBacklog();
  await rig.tickets.edit(ticket, { title: 'Never answered' });
  rig.server.obstacle = async (name, path) => {
    if (name !== 'change' || path !== ticket.path) return;
    await new Promise((resolve) => rig.clock.after(30 * SECOND, resolve));
    throw failure('deadline-exceeded');
  };
  await rig.clock.pass(HOUR);
  assert.deepEqual([rig.outbox.ledger.size(), rig.outbox.ledger.failures()], [1, 1]);
  assert.equal(rig.server.records.get(order.path).status, 'completed');
  assert.ok(rig.answers.every(Boolean), 'The link was blamed.');
});

test('a write that the rules deny spoils no other in its batch', async () => {
  const rig = await createRig(order, ticket);
  const denied = await rig.comments.add(ticket, 'Denied');
  const allowed = await rig.comments.add(order, 'Allowed');
  rig.failWhen('permission-denied', (name, path) => path === denied);
  await rig.clock.pass();
  assert.ok(rig.server.records.has(allowed));
  assert.deepEqual(
    noticesIn(rig).map(({ operations }) => operations.map(({ path }) => path)),
    [[denied]],
  );
});

test('an app that is no longer served keeps its work, denied writes included, and says why', async () => {
  const rig = await createRig(order);
  rig.server.obstacle = (name) => {
    if (name !== 'read') throw failure(name === 'set' ? 'permission-denied' : 'outdated');
  };
  await rig.orders.start(order);
  await rig.comments.add(order, 'Hello');
  await rig.clock.pass(5 * HOUR);
  assert.deepEqual([statesIn(rig), noticesIn(rig)], [['waiting', 'waiting'], []]);
  assert.equal(rig.outbox.notices.get().isOutdated, true);

  await rig.reconnect();
  assert.deepEqual([statesIn(rig), rig.outbox.notices.get().isOutdated], [[], false]);
});

test('an upload over the daily limit waits, and goes by itself once the limit has lifted', async () => {
  const rig = await createRig(order);
  const liftsAt = rig.clock.now() + 5 * HOUR;
  rig.failWhen('uploadLimit', (name) => name === 'upload' && rig.clock.now() < liftsAt);
  const path = await rig.photos.add(order, photoOn(rig.disk));
  await rig.clock.pass(4 * HOUR);
  assert.deepEqual(statesIn(rig), ['waiting']);
  await rig.clock.pass(2 * HOUR);
  assert.ok(rig.server.bytes.has(path));
});

test('a run in the background sends work whose request hung when the phone was pocketed', async () => {
  const rig = await createRig(ticket);
  let endRequest;
  rig.server.obstacle = () => new Promise((_, reject) => (endRequest = reject));
  await rig.tickets.edit(ticket, { title: 'From the basement' });
  await rig.clock.pass();

  // The app sleeps again as soon as the run is over, so no time passes here.
  rig.server.obstacle = () => {};
  const run = rig.outbox.drain();
  endRequest(failure('deadline-exceeded'));
  await run;
  assert.equal(rig.server.records.get(ticket.path).title, 'From the basement');
});

test('a server that is not upgraded yet cannot read a batch, and costs none of its changes', async () => {
  const rig = await rigWithBacklog();
  rig.failWhen('invalid', (name) => name === 'call');
  await rig.clock.pass(HOUR);
  assert.deepEqual(noticesIn(rig), []);
  await rig.reconnect();
  assert.equal(rig.server.records.get(order.path).status, 'completed');
});
