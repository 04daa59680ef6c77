import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { describeChange } from '../../domain/changes/judging.js';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { flagsOf, timeOnSiteOf } from '../../domain/jobs/visitFlags.js';
import { lengthOf } from '../../domain/jobs/visits.js';
import { DAY, HOUR, MINUTE } from '../../domain/time/durations.js';
import { applyChanges } from '../../functions/src/changes/applyChanges.js';
import { batchOf, changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { loadOldCompany, migrateCompany, oldRecords } from '../support/format1.js';

const { company, server, trigger } = openDirectServer('demo-job-record');
const NOW = Date.now();
const ago = (hours) => NOW - hours * HOUR;
let [ana, ben, dana] = [];

beforeEach(async () => {
  await company.reset();
  [ana, ben, dana] = await Promise.all(
    ['field', 'field', 'supervisor'].map((role) => company.person(role)),
  );
});

const jobFor = async (crew, facts, creator = dana) => {
  const order = await company.order(creator, {
    assignee_ids: crew.map(({ id }) => id),
    created_at: ago(200),
    scheduled_start: ago(4),
    ...facts,
  });
  await company.photo(crew[0], order);
  return order;
};

/** Sends a Start, and a Complete if there is a time for it, from a phone whose clock reads `sent_at`. */
const send = async (person, order, [start, end], sent_at = Date.now()) => {
  const before = await company.read(order.path);
  const changes = [
    { ...describeChange(order, 'move', { status: 'in_progress' }), tapped_at: start },
    {
      ...describeChange({ ...order, status: 'in_progress' }, 'move', { status: 'completed' }),
      tapped_at: end,
    },
  ].slice(0, end === undefined ? 1 : 2);
  await applyChanges(server, { ...batchOf(person, changes), sent_at }, person);
  const after = await trigger(order, before);
  for (const { id } of after.visits) await trigger({ path: `visits/${id}` });
  return company.read(order.path);
};
const visitOn = async ({ path }, index = 0) =>
  company.read(`visits/${(await company.read(path)).visits[index].id}`);
const heardBy = async (person) =>
  (await company.notificationsOf(person)).map(({ body }) => body).join('\n');
const inMinutes = (span) => Math.round(span / MINUTE);

const WRONG_CLOCKS = {
  1970: 5 * HOUR - NOW,
  2099: Date.UTC(2099, 0) - NOW,
  'last year': -365 * DAY,
  'ten minutes ago': -10 * MINUTE,
};
for (const [name, error] of Object.entries(WRONG_CLOCKS)) {
  test(`times from a clock that says ${name} are corrected and flagged, on a call-out too`, async () => {
    const made = { tapped_at: ago(4.1) + error, sent_at: NOW + error, created_at: NOW };
    const callOut = await jobFor([ben], made, ben);
    for (const [person, job] of [
      [ana, await jobFor([ana])],
      [ben, callOut],
    ]) {
      const order = await send(person, job, [ago(4) + error, ago(1) + error], Date.now() + error);
      const visit = await visitOn(order);
      assert.deepEqual([inMinutes(NOW - order.started_at), inMinutes(lengthOf(visit))], [240, 180]);
      assert.deepEqual([flagsOf(visit), timeOnSiteOf(order)], [['clock'], null]);
    }
  });
}

test('a clock that was put right before sending, or set back in mid-job, is flagged', async () => {
  for (const [taps, error, flags] of [
    [[HOUR, 4 * HOUR], 0, ['clock']],
    [[NOW + DAY, NOW + DAY + HOUR], 0, ['clock']],
    [[ago(4), ago(6)], 0, ['reversed']],
    [[ago(9), ago(10)], -5 * HOUR, ['reversed', 'clock']],
  ]) {
    const order = await send(ana, await jobFor([ana]), taps, Date.now() + error);
    assert.deepEqual([flagsOf(await visitOn(order)), timeOnSiteOf(order)], [flags, null]);
    assert.ok(order.created_at <= order.started_at && order.completed_at <= Date.now());
  }
});

test('time that claims to be over two weeks old lands, and is flagged', async () => {
  const order = await send(ana, await jobFor([ana], { created_at: ago(500) }), [
    ago(400),
    ago(397),
  ]);
  assert.deepEqual([order.started_at, flagsOf(await visitOn(order))], [ago(400), ['late']]);
});

test('a visit that its person’s next job ends after they were taken off is flagged', async () => {
  const wrong = await send(ana, await jobFor([ana]), [ago(4)]);
  await changeOn(server, dana, wrong, 'assign', { assignee_ids: [ben.id] });
  await send(ana, await jobFor([ana]), [ago(1)]);
  assert.deepEqual(flagsOf(await visitOn(wrong)), ['offJob']);
});

test('a crewmate’s wrong clock does not rewrite a completed job’s start', async () => {
  const order = await jobFor([ana, ben]);
  await send(ana, order, [ago(4), ago(1)]);
  assert.equal((await send(ben, order, [NOW - 365 * DAY])).started_at, ago(4));
  assert.deepEqual(
    [flagsOf(await visitOn(order)), flagsOf(await visitOn(order, 1))],
    [[], ['clock', 'offJob']],
  );
});

test('Monday’s Start ends Friday’s forgotten visit, flagged, whichever arrives first', async () => {
  for (const person of [ana, ben]) {
    const starts = [
      [await jobFor([person]), ago(73)],
      [await jobFor([person]), ago(1)],
    ];
    const [[friday], [monday]] = starts;
    for (const [order, at] of person === ana ? starts : starts.reverse())
      await send(person, order, [at]);
    const visit = await visitOn(friday);
    assert.deepEqual([visit.left_at, visit.is_open, flagsOf(visit)], [ago(1), false, ['long']]);
    assert.equal((await company.read(friday.path)).visits[0].left_at, ago(1));
    assert.equal((await visitOn(monday)).is_open, true);
  }
});

test('overlapping visits are flagged until one is corrected, and its person hears though off the crew', async () => {
  const [first, second] = [await jobFor([ana]), await jobFor([ana])];
  const flags = async () => [flagsOf(await visitOn(first)), flagsOf(await visitOn(second))];
  await send(ana, first, [ago(6), ago(3)]);
  await send(ana, second, [ago(4), ago(1)]);
  assert.deepEqual(await flags(), [['overlap'], ['overlap']]);

  await company.update(first, { assignee_ids: [] });
  const [order, visit] = [await company.read(first.path), await visitOn(first)];
  await changeOn(server, dana, order, 'correctVisit', {
    ...visit,
    visit_id: visit.id,
    left_at: ago(4),
    reason: 'Tapped late',
  });
  await Promise.all([trigger(visit, visit), trigger(order, order), trigger(order, order)]);
  assert.deepEqual(await flags(), [[], []]);
  assert.match(await heardBy(ana), /^Test supervisor corrected your time[^\n]*: Tapped late$/);
  const [entry] = await company.all(`${first.path}/activity`, ['type', '==', 'time']);
  assert.deepEqual(
    [entry.actor_id, entry.was.left_at, entry.note],
    [dana.id, ago(3), 'Tapped late'],
  );
});

test('the new crew hears that a job was already done, and its cleaner of a line added meanwhile', async () => {
  const order = await jobFor([ana], { checklist: 'Mop' });
  await changeOn(server, dana, order, 'edit', { checklist: 'Mop\nLock up' });
  await changeOn(server, dana, order, 'assign', { assignee_ids: [ben.id] });
  assert.equal((await send(ana, order, [ago(4), ago(1)])).status, 'completed');
  assert.match(await heardBy(ben), /had already completed/);
  for (const person of [ana, dana]) assert.match(await heardBy(person), /: Lock up$/);
});

test('the migration keeps every line a task and every tick on its line, and makes up no hours', async () => {
  await loadOldCompany(company);
  await migrateCompany(company);
  for (const old of oldRecords.filter(({ ticks }) => ticks)) {
    const order = await company.read(old.path);
    const { tasks, done } = checklistOf(order, await company.all(`${old.path}/ticks`));
    assert.equal(
      tasks.length,
      (old.checklist ?? '').split('\n').filter((row) => row.trim()).length,
    );
    assert.deepEqual(
      tasks.flatMap(({ text, ticks }) => ticks.map(({ by, at }) => `${text} ${by} ${at}`)).sort(),
      old.ticks.map(({ key, by, at }) => `${key.slice(2)} ${by} ${at}`).sort(),
    );
    if (order.status === 'completed') assert.equal(order.lines_done, done);
  }

  const gym = await company.read('workOrders/gym');
  const visits = async () =>
    (await company.all('visits')).map(({ order_id, user_id, arrived_at, is_open }) => [
      order_id,
      user_id,
      arrived_at,
      is_open,
    ]);
  assert.deepEqual(await visits(), [['gym', 'tasha', gym.started_at, true]]);
  await changeOn(server, await company.read('profiles/tasha'), gym, 'move', {
    status: 'completed',
  });
  assert.deepEqual(await visits(), [
    ['gym', 'piotr', null, false],
    ['gym', 'tasha', gym.started_at, false],
  ]);
});

const toldToDana = async () => (await company.notificationsOf(dana)).map(({ body }) => body);

test('whoever closed a job as missed hears when its work comes in', async () => {
  const order = await jobFor([ana]);
  await company.update(order, {
    status: 'cancelled',
    cancel_reason: 'missed',
    changed_by: { status: dana.id },
  });
  await send(ana, order, [ago(4), ago(2)]);
  assert.deepEqual(await toldToDana(), [
    'Test field did work on the job that you closed as missed. Check their time',
  ]);
});

test('whoever made an order from a ticket hears that it is completed, unless they did that', async () => {
  const { id: ticket_id } = await company.ticket(dana);
  for (const worker of [ana, dana])
    await send(worker, await jobFor([worker], { ticket_id }), [ago(4), ago(2)]);
  assert.deepEqual(await toldToDana(), [
    'Test field completed it. Resolve its ticket if nothing is left to do',
  ]);
});
