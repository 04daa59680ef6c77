import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlineOf } from '../../domain/hours/outlines.js';
import { monthOf, workingBoundsOf } from '../../domain/time/periods.js';
import { created } from '../../functions/src/shared/firestore.js';
import { appQueriesOf } from '../../scripts/indexes/listedQueries.js';
import { unlistedQueriesIn } from '../../scripts/indexes/unlistedQueries.js';
import { adminLog, personnelOf } from '../../src/repositories/administration.js';
import { ordersIn, outlinesIn } from '../../src/repositories/periods.js';
import { ticketList } from '../../src/repositories/tickets.js';
import { readWhole } from '../../src/sync/reads/whole.js';
import { addresses } from '../support/addresses.js';
import { staffOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();
const staff = await staffOf(company);
await company.ticket(staff.field, { id: 'own', title: 'Baño: leaking tap' });
await company.ticket(staff.office, { id: 'hidden', title: 'Another tap' });

for (const user of Object.values(staff)) {
  test(`the rules allow every query that the app makes for the ${user.role} role`, async () => {
    for (const spec of appQueriesOf(user)) {
      await assert.doesNotReject(
        spec.sum ? user.api.reader.totals(spec) : user.api.reader.page(spec, { limit: 30 }),
        JSON.stringify(spec),
      );
    }
  });
}

test('a period’s outlines are those of its orders, over several pages, and for desk staff alone', async () => {
  const month = monthOf('2024-03-01');
  const { from, to } = workingBoundsOf('UTC', month);
  const starts = [from - 1, from, from, from, from + 1, to - 1, to];
  await company.addUnannounced(
    'workOrders',
    staff.supervisor,
    starts.map((scheduled_start, at) => ({
      ...{ title: 'Floors', client_id: 'client', checklist: 'Hall:\nSweep\nMop' },
      ...{ scheduled_start, number: at + 1, assignee_ids: [staff.field.id] },
    })),
  );
  const outlines = { ...outlinesIn('UTC', month, { withLines: true }), limit: 2 };

  const found = await readWhole(staff.office.api.reader, {
    outlines,
    orders: ordersIn('UTC', month),
  });

  assert.deepEqual(
    found.outlines.map(({ lines }) => lines),
    [2, 2, 2, 2, 2],
  );
  assert.deepEqual(
    found.outlines,
    found.orders.map((order) => outlineOf(order, { withLines: true })),
  );
  await assert.rejects(readWhole(staff.field.api.reader, { outlines }), { code: 'forbidden' });
});

test('records are found by their ids, however many are asked for', async () => {
  for (const id of ['p0', 'p30', 'other']) await company.set(`personnel/${id}`, { payroll_id: id });
  const specs = personnelOf(Array.from({ length: 31 }, (_, at) => `p${at}`));
  const pages = await Promise.all(specs.map((spec) => staff.office.api.reader.page(spec)));
  assert.deepEqual(
    pages.flat().map(({ id }) => id),
    ['p0', 'p30'],
  );
});

test('the server finds a title by a word’s start, and field staff find only their own', async () => {
  const found = async (user, search) =>
    (await user.api.reader.page(ticketList(user, { search }))).map(({ id }) => id).sort();
  await eventually(async () =>
    assert.deepEqual(await found(staff.office, 'TA'), ['hidden', 'own']),
  );
  assert.deepEqual(
    [await found(staff.field, 'TA'), await found(staff.office, 'bano')],
    [['own'], ['own']],
  );
});

test('a list is counted with the index that it already has', async () => {
  const unlisted = () => unlistedQueriesIn(addresses.urlOf('firestore'), [addresses.projectId]);
  const before = await unlisted();
  const { count } = await staff.field.api.reader.totals(
    ticketList(staff.field, { status: 'open' }),
  );
  assert.deepEqual([count, await unlisted()], [1, before]);
});

test('paging neither skips nor repeats records written in the same microsecond', async () => {
  const batch = company.db.batch();
  ['a', 'b', 'c', 'd', 'e'].forEach((id) =>
    batch.set(company.db.doc(`adminLog/${id}`), created({})),
  );
  await batch.commit();
  const first = await staff.admin.api.reader.page(adminLog, { limit: 2 });
  const rest = await staff.admin.api.reader.page(adminLog, { after: first.at(-1), limit: 9 });
  assert.deepEqual(
    [...first, ...rest].map(({ id }) => id),
    ['e', 'd', 'c', 'b', 'a'],
  );
});

test('a query that needs an index is noticed if no module lists it', async () => {
  const projectId = `${addresses.projectId}-unlisted`;
  const theirs = openCompany(projectId).db.collection('notifications').where('user_id', '==', 'u');
  await theirs.orderBy('created_at', 'desc').get();
  await theirs.orderBy('title').get();
  assert.deepEqual(await unlistedQueriesIn(addresses.urlOf('firestore'), [projectId]), [
    'notifications (user_id ascending, title ascending)',
  ]);
});
