import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { createRig, photoOn } from '../support/outboxRig.js';
import { aTicket, anOrder } from '../support/records.js';

const ticket = aTicket();
const order = anOrder({ checklist: 'Mop\nDust' });
const statesIn = ({ outbox }) => outbox.ledger.items().map(({ state }) => state);
const pathsUnder = ({ server }, part) =>
  [...server.records.keys()].filter((path) => path.includes(part));

test('a change shows at once, survives a restart and is sent when the link returns', async () => {
  const rig = await createRig(order);
  rig.failWhen('unavailable');
  await rig.orders.start(order);
  const tappedAt = rig.clock.now();
  assert.equal(rig.view(order.path).status, 'in_progress');
  assert.equal(rig.copy.find(order.path).status, 'scheduled');

  await rig.restart();
  assert.equal(rig.view(order.path).status, 'in_progress');
  await rig.clock.pass(HOUR);
  await rig.reconnect();
  assert.equal(rig.server.records.get(order.path).started_at, tappedAt);
  await rig.restart();
  assert.equal(rig.outbox.ledger.size(), 0);
  assert.equal(rig.copy.find(order.path).status, 'in_progress');
});

test('a record with unsent changes is the very same one until it, or they, change', async () => {
  const rig = await createRig(order);
  rig.failWhen('unavailable');
  await rig.orders.start(order);
  const started = rig.view(order.path);
  await rig.orders.tick(started, started.checklist[0]);
  assert.equal(rig.view(order.path), started);

  await rig.copy.confirm({ ...order, title: 'Renamed', updated_at: order.updated_at + 1 });
  const { title, status } = rig.view(order.path);
  assert.deepEqual([title, status], ['Renamed', 'in_progress']);
});

for (const code of ['unavailable', 'unknown', 'internal', 'deadline-exceeded']) {
  test(`a day of "${code}" with no server uses up no tries`, async () => {
    const rig = await createRig(ticket);
    rig.failWhen(code);
    await rig.comments.add(ticket, 'Hello');
    await rig.clock.pass(24 * HOUR);
    assert.deepEqual(statesIn(rig), ['waiting']);
    rig.failWhen(code, () => false);
    await rig.clock.pass(MINUTE);
    assert.equal(pathsUnder(rig, 'comments').length, 1);
  });
}

test('a photo that always fails holds up nothing else, and offers Retry', async () => {
  const rig = await createRig(order, ticket);
  rig.failWhen('upload', (name) => name === 'upload');
  await rig.photos.add(order, photoOn(rig.disk));
  await rig.comments.add(ticket, 'Hello');
  await rig.tasks.create({ title: 'Buy mops' });
  await rig.orders.start(order);
  await rig.clock.pass(5 * MINUTE);

  assert.deepEqual(statesIn(rig), ['failed']);
  assert.equal(rig.outbox.ledger.stateUnder(order.path), 'failed');
  assert.equal(pathsUnder(rig, 'comments').length + pathsUnder(rig, 'tasks').length, 2);
  assert.equal(rig.disk.files.size, 1);

  await rig.reconnect();
  assert.equal(rig.server.records.get(pathsUnder(rig, 'photos')[0]).upload_state, 'uploaded');
  assert.equal(rig.disk.files.size, 0);
});

test('a photo goes as its record, then its bytes, then "uploaded"', async () => {
  const rig = await createRig(order);
  await rig.photos.add(order, photoOn(rig.disk));
  await rig.clock.pass();
  assert.deepEqual(
    rig.server.arrivals.map((arrival) => arrival.split(' ')[0]),
    ['set', 'upload', 'update'],
  );
});

test('a record that hangs holds up its own operations and no others', async () => {
  const rig = await createRig(order, ticket);
  rig.server.obstacle = (name, path) => path === order.path && new Promise(() => {});
  await rig.orders.start(order);
  await rig.clock.pass();
  await rig.comments.add(order, 'Behind the start');
  const other = await rig.comments.add(ticket, 'On another record');
  await rig.clock.pass();
  assert.deepEqual(rig.server.arrivals, [`set ${other}`]);
});

test('a failed create holds what is built on it and what refers to it', async () => {
  const rig = await createRig();
  rig.failWhen('internal', (name, path) => path === 'clients/new');
  await rig.outbox.add([{ type: 'create', path: 'clients/new', values: {}, subject: {} }]);
  const path = await rig.tickets.create({ title: 'Leak', client_id: 'new' });
  const comment = await rig.comments.add(rig.view(path), 'Hello');
  await rig.clock.pass(5 * MINUTE);
  assert.deepEqual(statesIn(rig), ['failed', 'waiting', 'waiting']);

  await rig.reconnect();
  assert.deepEqual(rig.server.arrivals, ['set clients/new', `set ${path}`, `set ${comment}`]);
});

test('nothing is sent, and no denial believed, while another user is signed in', async () => {
  const rig = await createRig(ticket);
  rig.failWhen('permission-denied', () => (rig.server.userId = 'someone-else'));
  await rig.comments.add(ticket, 'Mine');
  await rig.clock.pass();
  await rig.reconnect();
  assert.deepEqual(
    [rig.server.arrivals, rig.outbox.notices.get().list, statesIn(rig)],
    [[], [], ['waiting']],
  );
});

test('a deactivated user’s work waits for them and is not refused', async () => {
  const rig = await createRig(ticket);
  rig.server.write('profiles/field', { active: false });
  rig.failWhen('permission-denied', (name) => name === 'set');
  await rig.comments.add(ticket, 'Mine');
  await rig.clock.pass(HOUR);
  assert.deepEqual(statesIn(rig), ['waiting']);
});

test('"unauthenticated" refreshes the token and tries again', async () => {
  const rig = await createRig(order);
  rig.failWhen('unauthenticated', (name) => name === 'change' && rig.server.arrivals.length === 0);
  await rig.orders.start(order);
  await rig.clock.pass(MINUTE);
  assert.deepEqual(rig.server.arrivals, ['refresh undefined', `change ${order.path}`]);
});

test('with no media store an upload stays pending and says why', async () => {
  const rig = await createRig(order);
  rig.failWhen('noMediaStore', (name) => name === 'upload');
  const path = await rig.photos.add(order, photoOn(rig.disk));
  await rig.clock.pass(5 * HOUR);
  const [{ state, reason }] = rig.outbox.ledger.items();
  assert.deepEqual(
    [state, reason, rig.server.records.get(path).upload_state],
    ['waiting', 'noMediaStore', 'pending'],
  );
});

test('a photo that is queued just after its session ended is sent when its author returns', async () => {
  const rig = await createRig(order);
  await rig.close();
  const path = await rig.photos.add(order, photoOn(rig.disk));
  await rig.clock.pass();
  assert.deepEqual(rig.server.arrivals, []);
  await rig.restart();
  await rig.clock.pass();
  assert.ok(rig.server.bytes.has(path));
});

test('discarding a new record takes its photos and comments along', async () => {
  const rig = await createRig();
  rig.failWhen('unavailable');
  const path = await rig.tickets.create({ title: 'Leak', photos: [photoOn(rig.disk)] });
  await rig.comments.add(rig.view(path), 'Hello');
  await rig.tasks.create({ title: 'Unrelated' });
  await rig.outbox.discard(rig.outbox.ledger.items()[0].id);
  await rig.restart();
  assert.deepEqual([rig.outbox.ledger.size(), rig.disk.files.size], [1, 0]);
});
