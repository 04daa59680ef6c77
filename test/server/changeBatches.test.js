import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MOST_CHANGES, describeChange } from '../../domain/changes/judging.js';
import { creating } from '../../domain/changes/writes.js';
import { MINUTE } from '../../domain/time/durations.js';
import { applyChanges } from '../../functions/src/changes/applyChanges.js';
import { functionUrl } from '../../dev/launcher/backend.js';
import { systemClock } from '../../src/services/clock.js';
import { addresses } from '../support/addresses.js';
import { JOB_CHECKLIST, workWholeJob } from '../support/backlog.js';
import { batchOf, staffOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';
import { createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { addFollowUpAction } from '../support/followUpAction.js';
import { openSync } from '../support/outboxRig.js';

const company = openCompany();
await company.reset();
const { field, supervisor } = await staffOf(company);
addFollowUpAction();

const outcomesIn = ({ verdicts }) => verdicts.map(({ outcome }) => outcome);
const retitle = (ticket, from, title) => ({
  ...describeChange({ ...ticket, title: from }, 'edit', { title }),
  id: randomUUID(),
});
const followUp = (ticket, title) => describeChange(ticket, 'followUp', { title });

test('a whole job arrives through the real outbox, rules and function', async () => {
  const order = await company.order(supervisor, {
    assignee_ids: [field.id],
    checklist: JOB_CHECKLIST,
  });
  const disk = createMemoryDisk();
  const sync = await openSync(field, {
    disk,
    storage: createMemoryStorage(),
    clock: systemClock,
    backend: field.api,
    mediaStore: { upload: async () => {} },
    report: assert.ifError,
  });
  await sync.copy.confirm(order);
  await workWholeJob(sync, disk, order);
  await eventually(() => assert.equal(sync.outbox.ledger.size(), 0));

  const { status } = await company.read(order.path);
  const ticks = await company.all(`${order.path}/ticks`);
  const uploaded = await company.all(`${order.path}/photos`, ['upload_state', '==', 'uploaded']);
  assert.deepEqual([status, ticks.length, uploaded.length], ['completed', 40, 6]);
  assert.equal(sync.copy.find(order.path).status, status);
  await sync.close();
});

test('each change sees those before it, is logged in order, and is applied once', async () => {
  const ticket = await company.ticket(field, { title: 'A', created_at: Date.now() - MINUTE });
  const changes = [...'ABCDE'].map((from, at) => ({
    ...retitle(ticket, from, 'BCDEA'[at]),
    tapped_at: ticket.created_at + at + 1,
  }));
  await field.api.sendAll(changes.slice(0, 3));
  const reply = await field.api.sendAll(changes);
  assert.deepEqual(outcomesIn(reply), Array(5).fill('applied'));

  const log = await company.db.collection(`${ticket.path}/activity`).orderBy('created_at').get();
  assert.deepEqual(
    log.docs.map((entry) => entry.get('at').toMillis()),
    changes.map(({ tapped_at }) => tapped_at),
  );
});

test('a change made on top of a lost one cannot overwrite the winner', async () => {
  const ticket = await company.ticket(field, { title: 'Theirs' });
  const reply = await field.api.sendAll([
    retitle(ticket, 'Original', 'Mine'),
    retitle(ticket, 'Mine', 'Theirs'),
    retitle(ticket, 'Theirs', 'Mine again'),
    describeChange(ticket, 'edit', { priority: 'high' }),
  ]);
  assert.deepEqual(outcomesIn(reply), ['conflict', 'conflict', 'conflict', 'applied']);
  assert.equal(reply.records[ticket.path].title, 'Theirs');
});

test('Complete does not count a photo that was removed earlier in its batch', async () => {
  const completeAfterRemoving = async (photoCount) => {
    const facts = { status: 'in_progress', started_at: 1, assignee_ids: [field.id] };
    const order = await company.order(supervisor, facts);
    await Promise.all(Array.from({ length: photoCount }, () => company.photo(field, order)));
    const [first] = await company.all(`${order.path}/photos`);
    const complete = describeChange(order, 'move', { status: 'completed' });
    return outcomesIn(await field.api.sendAll([describeChange(first, 'delete'), complete]));
  };
  assert.deepEqual(await completeAfterRemoving(1), ['applied', 'refused']);
  assert.deepEqual(await completeAfterRemoving(2), ['applied', 'applied']);
});

test('a malformed or repeated change spoils no other, and a batch over the limit is refused', async () => {
  const ticket = await company.ticket(field, { title: 'A' });
  const sound = retitle(ticket, 'A', 'B');
  const changes = [null, ...batchOf(field, [{ ...sound, id: 'x', seen: 7 }, sound, sound]).changes];
  const reply = await field.api.call('change', { user_id: field.id, changes });
  assert.deepEqual(outcomesIn(reply), ['refused', 'refused', 'applied', 'refused']);
  await assert.rejects(field.api.sendAll(Array(MOST_CHANGES + 1).fill(sound)), { code: 'invalid' });
});

test('an action reads and writes other records, and all come back, on a replay too', async () => {
  const ticket = await company.ticket(supervisor);
  const batch = batchOf(supervisor, [followUp(ticket, 'First'), followUp(ticket, 'Second')]);
  for (let round = 0; round < 2; round += 1) {
    const { records } = await applyChanges(company, batch, supervisor);
    const tasks = batch.changes.map(({ id }) => records[`tasks/${id}`]);
    assert.deepEqual(
      tasks.map(({ notes, done }) => `${notes} ${done}`),
      ['After 0 true', 'After 1 false'],
    );
    assert.equal(records[ticket.path].priority, 'high');
  }
  assert.equal((await company.all('tasks', ['owner_id', '==', supervisor.id])).length, 2);
});

test('a record whose transaction fails gets no verdicts, and spoils no other record', async () => {
  const [broken, sound] = [await company.ticket(field), await company.ticket(field)];
  const batch = batchOf(field, [
    retitle(broken, broken.title, 'Not kept'),
    followUp(broken, 'Crash'),
    retitle(sound, sound.title, 'Kept'),
  ]);
  const reply = await applyChanges(company, batch, field);
  assert.deepEqual(outcomesIn(reply), ['failure', 'failure', 'applied']);
  assert.equal((await company.read(broken.path)).title, broken.title);
});

test('half of an emoji is cleaned, in a change and in a direct write', async () => {
  const [broken, cleaned] = ['Mop \ud83e 🧹 \uddf9', 'Mop \ufffd 🧹 \ufffd'];
  const ticket = await company.ticket(field);
  const change = { ...retitle(ticket, ticket.title, 'Whole'), values: { title: broken } };
  assert.equal((await field.api.send(change)).record.title, cleaned);

  const path = `${ticket.path}/comments/half`;
  const comment = { body: broken, author_id: field.id, tapped_at: Date.now() };
  await field.api.writer.commit([creating(path, comment)]);
  assert.equal((await company.read(path)).body, cleaned);
});

for (const year of ['0001', '9999']) {
  test(`a tap in the year ${year} is never stored`, async () => {
    const tapped_at = Date.parse(`${year}-06-01T00:00:00Z`);
    const ticket = await company.ticket(field);
    const sentAt = Date.now();
    await field.api.change(ticket, 'edit', { title: 'Retitled' }, { tapped_at });
    const [{ at }] = await company.all(`${ticket.path}/activity`);
    assert.ok(at >= sentAt && at <= Date.now());

    const comment = { body: 'Hello', author_id: field.id, tapped_at };
    await assert.rejects(
      field.api.writer.commit([creating(`${ticket.path}/comments/c`, comment)]),
      {
        code: 'permission-denied',
      },
    );
  });
}

test('version 1.1.0’s change gets an error that is no verdict, and leaves no receipt', async () => {
  const ticket = await company.ticket(field);
  const { fields, ...change } = retitle(ticket, ticket.title, 'From an old phone');
  const response = await fetch(functionUrl(addresses, 'app-change'), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: { ...change, user_id: field.id, tapped_at: Date.now() } }),
  });
  assert.deepEqual((await response.json()).error.details, { problem: 'outdated', oldest: 2 });
  assert.equal((await field.api.send({ ...change, fields })).record.title, 'From an old phone');
});
