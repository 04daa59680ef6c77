import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../domain/time/durations.js';
import { clientDirectory } from '../../src/repositories/clients.js';
import { staffDirectory } from '../../src/repositories/profiles.js';
import { supplyDirectory } from '../../src/repositories/supplies.js';
import { doneTasks, openTasks } from '../../src/repositories/tasks.js';
import { ownTickets, ticketList } from '../../src/repositories/tickets.js';
import { orderList } from '../../src/repositories/workOrders.js';
import { listView, totalsView } from '../../src/sync/views.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { failure } from '../support/fakes.js';
import { createRig } from '../support/outboxRig.js';
import { aTicket, anOrder, cleaner, personWith, supervisor } from '../support/records.js';

const open = ticketList(supervisor, { status: 'open' });
const resolved = ticketList(supervisor, { status: 'resolved' });
// Someone else's, so that they are not in the supervisor's working set.
const tickets = (length) =>
  many(length, (at) => aTicket({ id: `t${at}`, created_by: 'other', created_at: 1000 - at }));

const browsing = async (records, ...specs) => {
  const rig = await createCopyRig(supervisor, records);
  const stops = specs.map((spec) => rig.reads.browse(spec));
  await rig.settle();
  return Object.assign(rig, { leave: () => stops.forEach((stop) => stop()) });
};

/** Has the server hold back its replies until the function that this returns is called. */
const holdReplies = ({ server }) => {
  const waiting = [];
  server.beforeReply = () => new Promise((resolve) => waiting.push(resolve));
  return () => {
    server.beforeReply = () => {};
    waiting.forEach((resolve) => resolve());
  };
};

test('a changed record moves between lists, and is held once', async () => {
  const rig = await browsing([aTicket()], open, resolved, ticketList(supervisor, {}));
  rig.server.write('tickets/one', { status: 'resolved' });
  await rig.settle();
  assert.deepEqual([rig.idsIn(open), rig.idsIn(resolved)], [[], ['one']]);
  assert.equal([...rig.storage.values.values()].filter((text) => /Leaking/.test(text)).length, 1);
});

test('a slow page neither hides a new record nor brings back an old version', async () => {
  const rig = await browsing([aTicket()], open);
  const release = holdReplies(rig);
  rig.reads.refresh(open);
  await rig.settle();
  rig.server.write('tickets/one', { title: 'Newer' });
  rig.server.create(aTicket({ id: 'new' }));
  await rig.settle();
  release();
  await rig.clock.pass(0);
  assert.deepEqual(rig.idsIn(open), ['new', 'one']);
  assert.equal(rig.copy.find('tickets/one').title, 'Newer');
});

test('a direct write shows until the server’s next version, whatever was on its way', async () => {
  const { copy } = await createRig(aTicket());
  const askedAt = copy.mark();
  await copy.confirm(aTicket({ title: 'Mine' }));
  copy.receive([aTicket()], askedAt);
  assert.equal(copy.find('tickets/one').title, 'Mine');
  copy.receive([aTicket({ title: 'Theirs', updated_at: 2 })], askedAt);
  assert.equal(copy.find('tickets/one').title, 'Theirs');
});

test('when the three orders shown are reassigned, the fourth appears', async () => {
  const theirs = orderList(supervisor, { assignee: cleaner.id, status: 'unfinished' });
  const few = { ...theirs, limit: 3 };
  const orders = many(4, (at) => anOrder({ id: `o${at}`, scheduled_start: at }));
  const recent = many(12, (at) => anOrder({ id: `x${at}`, assignee_ids: [], updated_at: 2 }));
  const rig = await browsing([...orders, ...recent], few);
  assert.deepEqual(
    [rig.idsIn(few), rig.copy.find('workOrders/o3')],
    [['o0', 'o1', 'o2'], undefined],
  );
  for (const { path } of orders.slice(0, 3)) rig.server.write(path, { assignee_ids: ['other'] });
  await rig.settle();
  assert.deepEqual(rig.idsIn(few), ['o3']);
});

test('the orders of a repeating job show on the page that it was saved from', async () => {
  const few = { ...orderList(supervisor, { client: 'c' }), limit: 3 };
  const rig = await browsing([], few);
  rig.leave();
  rig.server.create(anOrder({ id: 'monday' }));
  rig.reads.browse(few);
  await rig.settle();
  rig.server.create(anOrder({ id: 'tuesday', scheduled_start: 2000 }));
  await rig.settle();
  assert.deepEqual(rig.idsIn(few), ['tuesday', 'monday']);
});

test('a task finished on a second phone moves to Done, also for when there is no signal', async () => {
  const task = { id: 't', path: 'tasks/t', owner_id: cleaner.id, done: false, updated_at: 1 };
  const rig = await createCopyRig(cleaner, [{ ...task, due_at: null, done_at: null }]);
  rig.server.write(task.path, { done: true, done_at: 5 });
  await rig.settle();
  await rig.relaunchOffline();
  assert.deepEqual([rig.idsIn(openTasks(cleaner)), rig.idsIn(doneTasks(cleaner))], [[], ['t']]);
});

test('a record that sorts past the pages read is left for paging', async () => {
  const rig = await browsing(tickets(40), open);
  rig.server.write('tickets/t39', { title: 'Changed' });
  await rig.settle();
  assert.equal(rig.idsIn(open).at(-1), 't29');
  rig.leave();
  assert.ok((await rig.readsOf(() => rig.reads.browse(open, () => 60))) <= 11);
  assert.equal(rig.idsIn(open).length, 40);
});

test('a search pages on until it has matches for every word', async () => {
  const spec = ticketList(supervisor, { search: 'tap leaking' });
  const roofs = tickets(100).map((ticket) => ({ ...ticket, title: 'Leaking roof' }));
  const rig = await createCopyRig(supervisor, [
    ...roofs,
    aTicket({ id: 'a', created_by: 'other' }),
  ]);
  const { reader } = rig.services.backend;
  const { page } = reader;
  reader.page = (asked, range) => page({ ...asked, search: 'leaking' }, range);
  rig.reads.browse(spec);
  await rig.settle();
  assert.deepEqual(rig.idsIn(spec), ['a']);
});

test('a list that comes back to the front reads only what has changed', async () => {
  const rig = await browsing(tickets(100), open);
  rig.leave();
  rig.server.write('tickets/t3', { title: 'Changed' });
  assert.equal(await rig.readsOf(() => rig.reads.browse(open)), 1);
  assert.equal(rig.copy.find('tickets/t3').title, 'Changed');
});

test('a list is read again when more has changed than its feed carries', async () => {
  const rig = await browsing(tickets(100), open);
  rig.leave();
  tickets(25).forEach(({ path }) => rig.server.write(path, { status: 'resolved' }));
  rig.reads.browse(open);
  await rig.settle();
  assert.deepEqual(
    rig.idsIn(open),
    many(30, (at) => `t${at + 25}`),
  );
});

test('a list is read again only if that much changed between its page and its feed’s first answer', async () => {
  const rig = await createCopyRig(supervisor, tickets(100));
  const { reader } = rig.services.backend;
  const { watch } = reader;
  reader.watch = (...inputs) => rig.clock.after(3 * SECOND, () => watch(...inputs));
  for (const at of many(12, (each) => each)) {
    rig.server.create(anOrder({ id: `o${at}`, created_by: 'other' }));
    await rig.settle();
  }
  await rig.readsOf(() => rig.reads.browse(orderList(supervisor, {})));
  assert.equal(await rig.readsOf(rig.settle), 12);

  await rig.readsOf(() => rig.reads.browse(open));
  tickets(25).forEach(({ path }) => rig.server.write(path, { status: 'resolved' }));
  await rig.settle();
  assert.deepEqual(
    rig.idsIn(open),
    many(30, (at) => `t${at + 25}`),
  );
});

/** The 150th is asked for before the rest, and commits after them. */
const importOutOfOrder = async (rig, make, meanwhile) => {
  const requestedAt = rig.clock.now() - SECOND;
  many(300, make).forEach((record, at) => at !== 150 && rig.server.create(record));
  await rig.settle();
  await meanwhile?.();
  rig.server.write(make(150).path, { ...make(150), updated_at: requestedAt });
};

const aClient = (at) => ({ path: `clients/c${at}`, name: `Client ${at}` });

test('an import that commits out of order reaches a directory whole', async () => {
  const rig = await createCopyRig(cleaner);
  await importOutOfOrder(rig, aClient);
  await rig.settle();
  assert.equal(rig.idsIn(clientDirectory).length, 300);
});

test('so it does if the phone loses signal before the slow commit, at one second reading', async () => {
  const rig = await createCopyRig(cleaner);
  await importOutOfOrder(rig, aClient, rig.relaunchOffline);
  await rig.clock.pass(5 * MINUTE);
  rig.server.setReachable(true);
  await rig.settle();
  assert.equal(rig.idsIn(clientDirectory).length, 300);
  assert.ok((await rig.readsOf(rig.relaunch)) < 20);
});

test('a slow commit that lands behind a full feed still reaches its list', async () => {
  const spec = ticketList(supervisor, { client: 'c150' });
  const rig = await browsing([], spec);
  await importOutOfOrder(rig, (at) =>
    aTicket({ id: `t${at}`, client_id: `c${at}`, created_by: 'other' }),
  );
  await rig.clock.pass(MINUTE + SECOND);
  assert.deepEqual(rig.idsIn(spec), ['t150']);
});

test('a first sign-in reads no former staff, and a name is read when it is shown', async () => {
  const former = many(1000, (at) => ({
    ...personWith('field', `p${at}`),
    full_name: `Former ${at}`,
    active: false,
  }));
  for (const user of [cleaner, supervisor]) {
    const rigs = [await createCopyRig(user), await createCopyRig(user, former)];
    assert.equal(rigs[1].server.reads, rigs[0].server.reads, user.role);
  }

  const large = await createCopyRig(supervisor, former);
  const showNames = () => ['profiles/p7', 'profiles/nobody'].forEach(large.reads.want);
  assert.deepEqual([await large.readsOf(showNames), await large.readsOf(showNames)], [2, 0]);
  assert.equal(large.copy.find('profiles/p7').full_name, 'Former 7');

  large.server.write('profiles/p7', { full_name: 'Former employee', erased: true });
  large.server.write('profiles/p8', { active: true });
  await large.settle();
  assert.equal(large.isStored('Former 7'), false);
  assert.deepEqual(large.idsIn(staffDirectory), ['p8', supervisor.id]);
});

test('a directory that seldom changes rests between launches, until it is shown or half a day old', async () => {
  const rig = await createCopyRig(cleaner);
  const addWhileClosed = async (name) => {
    await rig.close();
    rig.server.write(`supplyItems/${name}`, { name });
    await rig.relaunch();
  };
  await addWhileClosed('bags');
  assert.deepEqual(rig.idsIn(supplyDirectory), []);
  await rig.readsOf(() => rig.reads.follow(supplyDirectory));
  assert.deepEqual(rig.idsIn(supplyDirectory), ['bags']);

  await addWhileClosed('soap');
  await rig.clock.pass(13 * HOUR);
  assert.deepEqual(rig.idsIn(supplyDirectory), ['bags', 'soap']);
});

test('a page that fails is tried again, and a missing index is reported', async () => {
  const rig = await createCopyRig(supervisor, tickets(20));
  const codes = ['unavailable', 'failed-precondition'];
  rig.server.beforeReply = () => codes.length > 0 && Promise.reject(failure(codes.shift()));
  rig.reads.browse(open);
  await rig.settle();
  assert.deepEqual([rig.reads.hasFailed(open), rig.reports], [true, []]);
  await rig.clock.pass(MINUTE);
  assert.deepEqual([rig.reads.hasFailed(open), rig.idsIn(open).length], [false, 20]);
  assert.deepEqual(
    rig.reports.map(({ code }) => code),
    ['failed-precondition'],
  );
});

test('lists and counts show pending changes without storing them', async () => {
  const ticket = aTicket();
  const rig = await createRig(ticket);
  rig.failWhen('unavailable');
  await rig.tickets.move(ticket, 'resolved', 'Fixed');
  await rig.tickets.create({ title: 'First' });
  await rig.tickets.create({ title: 'Second' });
  const held = rig.copy.known('tickets');
  const sources = { held, pending: rig.outbox.ledger.pendingIn('tickets'), actor: cleaner };
  assert.equal(listView({ spec: ownTickets(cleaner), ...sources }).length, 2);
  assert.equal(listView({ spec: resolved, ...sources }).length, 1);
  assert.equal(totalsView({ spec: open, totals: { count: 40 }, ...sources }).count, 41);
  assert.equal(held.size, 1);
});
