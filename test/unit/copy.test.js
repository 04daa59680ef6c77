import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ticketFeed, ticketList } from '../../src/repositories/tickets.js';
import { queryKeyOf } from '../../src/sync/copy/copy.js';
import { comparatorOf } from '../../src/sync/copy/querySpec.js';
import { createReads } from '../../src/sync/copy/reads.js';
import { listView, totalsView } from '../../src/sync/views.js';
import { createRig } from '../support/outboxRig.js';
import { aTicket, cleaner, supervisor } from '../support/records.js';

const open = ticketList(supervisor, { status: 'open' });
const resolved = ticketList(supervisor, { status: 'resolved' });
const idsIn = ({ records }) => records.map(({ id }) => id);
const sourcesOf = ({ copy, outbox }) => ({
  held: copy.known('tickets'),
  pending: outbox.ledger.pendingIn('tickets'),
  actor: cleaner,
});

test('an older version never replaces a newer one', async () => {
  const { copy } = await createRig(aTicket({ title: 'Newer', updated_at: 5 }));
  copy.answer(open, { records: [aTicket({ title: 'Older', updated_at: 4 })] });
  assert.equal(copy.get(open).records[0].title, 'Newer');
});

test('a changed record moves between the lists that hold it', async () => {
  const { copy } = await createRig();
  copy.answer(open, { records: [aTicket()] });
  copy.answer(resolved, { records: [] });
  await copy.confirm(aTicket({ status: 'resolved', updated_at: 2 }));
  assert.deepEqual([idsIn(copy.get(open)), idsIn(copy.get(resolved))], [[], ['one']]);
});

test('an answer that set out before a record was confirmed does not hide it', async () => {
  const { copy } = await createRig();
  const mark = copy.mark();
  await copy.confirm(aTicket());
  assert.deepEqual(idsIn(copy.answer(open, { records: [] }, mark)), ['one']);
  assert.deepEqual(idsIn(copy.answer(open, { records: [] }, copy.mark())), []);
});

test('a record that sorts past the loaded pages is left for paging', async () => {
  const { copy } = await createRig();
  copy.answer(open, { records: [aTicket({ id: 'recent', created_at: 100 })], more: true });
  await copy.confirm(aTicket({ id: 'ancient', created_at: 1 }));
  await copy.confirm(aTicket({ id: 'new', created_at: 200 }));
  assert.deepEqual(idsIn(copy.get(open)), ['new', 'recent']);
});

test('a search pages on until it has matches for every word', async () => {
  const { copy, clock } = await createRig();
  const spec = ticketList(supervisor, { search: 'tap leaking' });
  const rows = Array.from({ length: 100 }, (_, at) =>
    aTicket({
      id: `t${at}`,
      created_at: 100 - at,
      title: at === 95 ? 'Leaking tap' : 'Leaking roof',
    }),
  );
  const page = async (_, { after, limit }) =>
    rows.filter((row) => !after || comparatorOf(spec)(row, after) > 0).slice(0, limit);
  assert.deepEqual(idsIn(await createReads({ reader: { page }, copy, clock }).loadList(spec)), [
    't95',
  ]);
});

test('lists and counts show pending changes without storing them', async () => {
  const ticket = aTicket();
  const rig = await createRig(ticket);
  rig.failWhen('unavailable');
  await rig.tickets.move(ticket, 'resolved', 'Fixed');
  await rig.tickets.create({ title: 'First' });
  await rig.tickets.create({ title: 'Second' });
  assert.equal(listView({ spec: open, ...sourcesOf(rig) }).length, 2);
  assert.equal(listView({ spec: resolved, ...sourcesOf(rig) }).length, 1);
  assert.equal(totalsView({ spec: open, totals: { count: 40 }, ...sourcesOf(rig) }).count, 41);
  assert.equal(rig.copy.known('tickets').size, 1);
});

const watchFeed = async () => {
  const { copy, clock } = await createRig();
  const listeners = [];
  const watch = (spec, range, { onRecords }) => {
    listeners.push({ range, onRecords });
    return () => {};
  };
  const reads = createReads({ reader: { watch }, copy, clock });
  copy.answer(open, { records: [] });
  reads.watchChanges(ticketFeed(supervisor));
  return {
    listeners,
    watchAgain: () => reads.watchChanges(ticketFeed(supervisor)),
    isStale: () => copy.client.getQueryState(queryKeyOf(open)).isInvalidated,
  };
};

const twelveChangesUpTo = (newest) =>
  Array.from({ length: 12 }, (_, at) =>
    aTicket({ id: `t${newest - at}`, updated_at: newest - at }),
  );

test('a screen that comes back to the front asks only for what has changed since', async () => {
  const { listeners, watchAgain } = await watchFeed();
  listeners[0].onRecords(twelveChangesUpTo(20));
  watchAgain();
  listeners[1].onRecords([]);
  watchAgain();
  assert.deepEqual(
    listeners.map(({ range }) => range.changedAfter),
    [undefined, 20, 20],
  );
});

test('lists are fetched again when more changed at once than the feed carries', async () => {
  const { listeners, isStale } = await watchFeed();
  listeners[0].onRecords(twelveChangesUpTo(20));
  listeners[0].onRecords(twelveChangesUpTo(31));
  assert.equal(isStale(), false);
  listeners[0].onRecords(twelveChangesUpTo(50));
  assert.equal(isStale(), true);
});
