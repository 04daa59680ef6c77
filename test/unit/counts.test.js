import assert from 'node:assert/strict';
import { test } from 'node:test';
import { localMidnightOf } from '../../domain/time/calendar.js';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { stageTotals } from '../../src/repositories/rfps.js';
import { ticketList } from '../../src/repositories/tickets.js';
import { orderList } from '../../src/repositories/workOrders.js';
import { createCopyRig, many, totalsOf } from '../support/copyRig.js';
import { aTicket, anOrder, supervisor } from '../support/records.js';

const day = '2027-01-11';
const unassigned = ticketList(supervisor, { status: 'unfinished', assignee: 'nobody' });
const today = ['scheduled', 'in_progress', 'completed'].map((status) =>
  orderList(supervisor, { status, from: day }),
);
const HOME = [unassigned, ...today, orderList(supervisor, { status: 'scheduled', before: day })];

const tonight = (facts) =>
  anOrder({ scheduled_start: localMidnightOf(day).getTime() + 20 * HOUR, ...facts });
const COMPANY = [
  ...many(69, (at) => aTicket({ id: `t${at}`, assignee_id: null, created_by: 'x' })),
  ...many(299, (at) => tonight({ id: `o${at}` })),
  tonight({ id: 'mine', assignee_ids: [supervisor.id] }),
];

const show = async (rig, specs) => {
  const stops = specs.map((spec) => rig.reads.count(totalsOf(spec)));
  await rig.settle();
  return () => stops.forEach((stop) => stop());
};

const atHome = async () => {
  const rig = await createCopyRig(supervisor, COMPANY);
  const figures = () => HOME.map((spec) => rig.totalsIn(spec).count);
  return { rig, figures, leave: await show(rig, HOME) };
};

test('Home counts a ticket that its user made on another screen', async () => {
  const { rig, figures, leave } = await atHome();
  leave();
  const ticket = rig.server.create(aTicket({ id: 'new', assignee_id: null }));
  await rig.copy.confirm({ ...ticket, updated_at: 0 });
  await show(rig, HOME);
  assert.deepEqual(figures(), [70, 300, 0, 0, 0]);
});

test('Home counts a job of its user’s own that they started on another screen', async () => {
  const { rig, figures, leave } = await atHome();
  leave();
  const order = rig.server.write('workOrders/mine', { status: 'in_progress' });
  await rig.settle();
  await rig.copy.confirm(order);
  await show(rig, HOME);
  assert.deepEqual(figures(), [69, 299, 1, 0, 0]);
});

test('with no signal, counts and sums are the last known, with what was sent since', async () => {
  const rfp = (at) => ({ id: `r${at}`, path: `rfps/r${at}`, due_at: at, updated_at: 1 });
  const rfps = many(40, (at) => ({ ...rfp(at), stage: 'submitted', pipeline_value: 100.1 }));
  const [submitted, won] = ['submitted', 'won'].map(stageTotals);
  const rig = await createCopyRig(supervisor, [...COMPANY, ...rfps]);
  (await show(rig, [unassigned, submitted, won]))();
  await rig.copy.confirm(rig.server.write('rfps/r9', { stage: 'won' }));
  await rig.relaunchOffline();
  assert.equal(rig.totalsIn(unassigned).count, 69);
  assert.deepEqual([submitted, won].map(rig.totalsIn), [
    { count: 39, sum: 3903.9 },
    { count: 1, sum: 100.1 },
  ]);
});

const workJob = async (rig, path) => {
  const photos = many(6, (at) => [`${path}/photos/p${at}`, { taken_at: at }]);
  for (const write of [
    [path, { status: 'in_progress' }],
    [path, { start_lat: 1, start_lng: 2 }],
    ...photos,
    [`${path}/comments/c`, { body: 'Done' }],
    [path, { status: 'completed' }],
  ]) {
    rig.server.write(...write);
    await rig.clock.pass(5 * MINUTE);
  }
};

test('a job costs those who count orders at most 8 reads, and 3 if the phone holds it', async () => {
  const { rig, figures } = await atHome();
  assert.equal(rig.copy.find('workOrders/o1'), undefined);
  assert.equal(await rig.readsOf(() => workJob(rig, 'workOrders/o1')), 8);
  assert.ok(rig.copy.find('workOrders/o99'));
  assert.equal(await rig.readsOf(() => workJob(rig, 'workOrders/o99')), 3);
  assert.deepEqual(figures(), [69, 298, 0, 2, 0]);
});

test('a new record moves a count with no count query', async () => {
  const { rig, figures } = await atHome();
  const create = () =>
    rig.server.create(aTicket({ id: 'new', assignee_id: null, created_by: 'x' }));
  assert.deepEqual([await rig.readsOf(create), figures()[0]], [1, 70]);
});

test('a change made while the server was counting is counted once', async () => {
  const { rig, figures } = await atHome();
  const changes = ['t7', 't8', 't9'];
  rig.server.beforeReply = () =>
    changes.length > 0 && rig.server.write(`tickets/${changes.pop()}`, { assignee_id: 'x' });
  await rig.reads.refresh(unassigned);
  await rig.settle();
  assert.equal(figures()[0], 66);
});

test('a version from an earlier launch is not trusted to move a count', async () => {
  const { rig, figures } = await atHome();
  await rig.close();
  rig.server.write('workOrders/o99', { status: 'in_progress' });
  many(12, (at) => rig.server.write(`workOrders/o${at}`, { title: 'Changed' }));
  await rig.clock.pass(HOUR);
  rig.server.tokenIssuedAt = rig.clock.now();
  await rig.relaunch();
  await show(rig, HOME);
  assert.equal(rig.copy.find('workOrders/o99').status, 'scheduled');
  rig.server.write('workOrders/o99', { status: 'completed' });
  await rig.settle();
  assert.deepEqual(figures(), [69, 299, 0, 1, 0]);
});

test('a record that is deleted outright leaves a count although the phone never held it', async () => {
  const { rig, figures } = await atHome();
  rig.server.remove('workOrders/o1');
  await rig.settle();
  assert.equal(figures()[1], 299);
});
