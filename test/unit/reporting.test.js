import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, judgeChange } from '../../domain/changes/judging.js';
import { ticketTableOf } from '../../domain/exports/jobs.js';
import { sheetFor } from '../../domain/exports/tables.js';
import { STARTER_ITEMS, supplyListOf } from '../../domain/kinds/supplyItems.js';
import { searchFor, searchTextOf } from '../../domain/records/search.js';
import { titleIn } from '../../domain/reporting/categories.js';
import { askedIn, sumByBuilding, sumByItem } from '../../domain/reporting/supplies.js';
import { wordNews } from '../../functions/src/notifications/sentences.js';
import { describeSubject } from '../../src/i18n/describeChanges.js';
import { supplyItemOperations } from '../../src/repositories/supplies.js';
import { ticketOperations } from '../../src/repositories/tickets.js';
import { appWordsIn } from '../support/hours.js';
import { personWith } from '../support/records.js';

const [cleaner, supervisor] = ['field', 'supervisor'].map((role) => personWith(role));
const context = { user: cleaner, newId: () => 'new' };
const order = { id: 'tonight', client_id: 'harbor', site_id: 'tower' };
const supply = (item_id, quantity) => ({ item_id, name: item_id, name_es: null, quantity });

const reported = (report, facts) => {
  const [{ path, values }] = ticketOperations.report(context, order, report);
  return { ...values, path, ...facts };
};
const request = (supplies, facts) => reported({ category: 'supplies', supplies }, facts);
const edit = (actor, record, input) =>
  judgeChange(describeChange(record, 'edit', input), { record, actor, at: 1 });

test('a report is a ticket at its job’s building, which waits for that job to be sent', () => {
  const [{ values, refs }] = ticketOperations.report(context, order, { category: 'leak' });
  assert.deepEqual(
    [values.title, values.priority, values.site_id, values.order_id, values.assignee_id],
    ['Water leak', 'high', 'tower', 'tonight', null],
  );
  assert.ok(refs.includes('workOrders/tonight'));
  assert.equal(titleIn('es', values), 'Fuga de agua');
  assert.equal(titleIn('es', { ...values, title: 'Leak on 3' }), 'Leak on 3');
  const record = { ...values, path: 'tickets/t' };
  assert.match(
    wordNews('unassigned', { reader: { language: 'es' }, record }).title,
    /Fuga de agua$/,
  );
  assert.equal(titleIn('es', { name: 'Insurance.pdf', category: 'certificate' }), undefined);
});

test('a report is found by the words that either language shows, and a request by its items', () => {
  const isFound = (ticket, typed) => searchFor(typed)(searchTextOf(ticket));
  const leak = reported({ category: 'leak' });
  assert.ok(isFound(leak, 'fuga') && isFound(leak, 'leak'));
  assert.equal(isFound({ ...leak, title: 'Burst pipe' }, 'fuga'), false);
  const soap = request([{ ...supply('soap', 1), name_es: 'Jabón' }]);
  assert.ok(isFound(soap, 'soap') && isFound(soap, 'jabon'));
  assert.equal(isFound({ ...soap, supplies: [null, supply('mops', 1)] }, 'null'), false);
});

test('a report that waits to be sent is named in its sender’s language', () => {
  const [operation] = ticketOperations.report(context, order, { category: 'leak' });
  assert.match(describeSubject(appWordsIn('es'), operation), /Fuga de agua$/);
  assert.match(describeSubject(appWordsIn('en'), operation), /Water leak$/);
});

test('an exported request says what it asks for', () => {
  const directories = { staff: [], clients: [], sites: [] };
  const ticket = request([{ ...supply('soap', 3), name_es: 'jabón' }, supply('liners', 1)]);
  const rowIn = (language) =>
    ticketTableOf([ticket], sheetFor(directories, { t: appWordsIn(language), zone: 'UTC' }))[1];
  assert.ok(rowIn('en').includes('soap × 3; liners × 1'));
  assert.ok(rowIn('es').includes('jabón × 3; liners × 1'));
  assert.ok(rowIn('es').includes('Faltan suministros'));
});

test('only desk staff link a ticket to a visit, and moving it elsewhere unlinks it', () => {
  const ticket = reported({ category: 'light' });
  assert.equal(edit(cleaner, ticket, { order_id: 'other' }).reason, 'forbidden');
  assert.equal(edit(supervisor, ticket, { order_id: 'other' }).patch.order_id, 'other');
  assert.equal(edit(cleaner, ticket, { site_id: 'annex' }).patch.order_id, null);
  assert.equal(
    edit(supervisor, ticket, { site_id: 'annex', order_id: 'other' }).patch.order_id,
    'other',
  );
  assert.equal('order_id' in edit(cleaner, ticket, { title: 'Two lights' }).patch, false);
});

test('a request needs an item, when it is made and when it is corrected', () => {
  assert.throws(() => request([]), { errors: [{ key: 'supplies' }] });
  for (const quantity of [0, 1.5, 100]) assert.throws(() => request([supply('soap', quantity)]));
  const ticket = request([supply('soap', 1)]);
  assert.equal(edit(cleaner, ticket, { supplies: [] }).reason, 'invalid');
  assert.deepEqual(edit(cleaner, ticket, { supplies: [supply('soap', 3)] }).patch.supplies, [
    supply('soap', 3),
  ]);
});

test('requests are summed by item and by building, passing over what is not an item', () => {
  const tickets = [
    request([supply('soap', 1), supply('liners', 2)], { tapped_at: 3 }),
    request([supply('liners', 4)], { tapped_at: 1, site_id: 'annex' }),
    request([supply('liners', 1)], {
      tapped_at: 2,
      supplies: [supply('liners', 1), null, 'x', supply('soap', 1e9)],
    }),
    reported({ category: 'leak' }, { tapped_at: 0, supplies: [supply('soap', 9)] }),
  ];
  const read = (sums) => sums.map(({ item_id, quantity }) => `${quantity} ${item_id}`).join();
  assert.equal(read(sumByItem(tickets)), '7 liners,1 soap');
  assert.deepEqual(
    sumByBuilding(tickets).map(({ id, supplies }) => [id, read(supplies)]),
    [
      ['annex', '4 liners'],
      ['tower', '3 liners,1 soap'],
    ],
  );
  assert.deepEqual(askedIn(tickets.slice(1)), [{ item_id: 'liners', at: 2 }]);
});

test('a new company has a list, and its first change to a starter makes that item’s record', () => {
  assert.deepEqual(supplyListOf([]), STARTER_ITEMS);
  const save = (item) =>
    supplyItemOperations.save(context, item, { name: 'Liners, 45 gal', archived: true });
  const { type, path, values } = save(STARTER_ITEMS[0]);
  assert.deepEqual([type, path], ['create', 'supplyItems/liners']);

  const stored = { ...values, id: 'liners', path, archived: false };
  assert.deepEqual(supplyListOf([{ id: 'salt' }, stored]), [
    stored,
    ...STARTER_ITEMS.slice(1),
    { id: 'salt' },
  ]);
  assert.deepEqual(save(stored).values, { archived: true });
});
