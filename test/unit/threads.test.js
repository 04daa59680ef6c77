import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '../../domain/time/durations.js';
import { threadPart } from '../../src/repositories/threads.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { anOrder, cleaner, supervisor } from '../support/records.js';

const order = anOrder();
const comments = threadPart(order, 'comments');
const aComment = (at) => ({
  id: `c${at}`,
  path: `${comments.path}/c${at}`,
  body: 'Hello',
  created_at: at,
  updated_at: at,
});

test('a crewmate’s comments reach a phone that has not opened the job, at a read or two each', async () => {
  const rig = await createCopyRig(cleaner, [order]);
  const reads = await rig.readsOf(async () => {
    for (let at = 0; at < 40; at += 1) {
      rig.server.create(aComment(at));
      await rig.clock.pass(2 * SECOND);
    }
  });
  assert.equal(reads, 80);
  assert.equal(rig.server.records.get(order.path), order);
  await rig.relaunchOffline();
  assert.equal(rig.idsIn(comments).length, 40);
});

test('a launch reads only the threads that have moved', async () => {
  const orders = many(42, (at) => anOrder({ id: at === 0 ? order.id : `o${at}` }));
  const rig = await createCopyRig(cleaner, orders);
  const quiet = await rig.readsOf(rig.relaunch);
  assert.ok(quiet <= 42 + 20);
  await rig.close();
  rig.server.create(aComment(0));
  await rig.clock.pass(HOUR);
  assert.equal(await rig.readsOf(rig.relaunch), quiet + 1);
  assert.deepEqual(rig.idsIn(comments), ['c0']);
});

test('a thread of 1,000 comments is read a page at a time, newest first', async () => {
  const rig = await createCopyRig(cleaner, [order, ...many(1000, aComment)]);
  assert.deepEqual(
    rig.idsIn(comments),
    many(30, (at) => `c${999 - at}`),
  );
  const showEarlier = () => [rig.reads.follow(comments), rig.reads.keepFilled(comments, () => 60)];
  assert.equal(await rig.readsOf(showEarlier), 31);
  assert.equal(rig.idsIn(comments).at(-1), 'c940');
  await rig.reads.readRest(comments);
  assert.equal(rig.idsIn(comments).length, 1000);
});

test('someone taken off a job and put back while offline gets what was said meanwhile', async () => {
  const rig = await createCopyRig(supervisor, [{ ...order, assignee_ids: [supervisor.id] }]);
  await rig.relaunchOffline();
  rig.server.write(order.path, { assignee_ids: [] });
  rig.server.create(aComment(0));
  await rig.settle();
  rig.server.write(order.path, { assignee_ids: [supervisor.id] });
  rig.server.setReachable(true);
  await rig.settle();
  assert.deepEqual(rig.idsIn(comments), ['c0']);
});

test('a thread that is asked for whole before its first answer waits for it, but not for ever', async () => {
  const rig = await createCopyRig(supervisor, [order, ...many(40, aComment)]);
  const unanswered = assert.rejects(rig.reads.readRest(comments), { code: 'needsConnection' });
  await rig.clock.pass(HOUR);
  await unanswered;

  const reading = rig.reads.readRest(comments);
  rig.reads.follow(comments);
  await rig.clock.pass(SECOND);
  await reading;
  assert.equal(rig.idsIn(comments).length, 40);
});
