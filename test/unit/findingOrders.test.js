import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderNumberIn, placesNamedBy } from '../../domain/jobs/finding.js';
import { localMidnightOf } from '../../domain/time/calendar.js';
import { HOUR } from '../../domain/time/durations.js';
import { orderList, startsFromToday } from '../../src/repositories/workOrders.js';
import { rowsAmong } from '../../src/sync/copy/querySpec.js';
import { anOrder, supervisor } from '../support/records.js';

const directory = {
  clients: [
    { id: 'bank', name: 'Prairie Bank' },
    { id: 'oak', name: 'Oakley Law' },
  ],
  sites: [
    { id: 'loop', client_id: 'bank', name: 'Loop branch', address: '88 Oak St' },
    { id: 'park', client_id: 'bank', name: 'Oak Park branch', address: '1040 Lake St' },
    { id: 'suite', client_id: 'oak', name: 'Suite 1900', address: '33 Peña Ave' },
  ],
};

for (const [typed, chosen, filter, ids] of [
  ['prairie', {}, 'client', ['bank']],
  ['prairie loop', {}, 'site', ['loop']],
  ['oak', {}, 'site', ['park', 'suite']],
  ['oak', { client: 'bank' }, 'site', ['park']],
  ['prairie', { site: 'loop' }, 'site', ['loop']],
  ['prairie', { client: 'oak' }, 'client', []],
  ['33 pena', {}, 'site', ['suite']],
  ['1900', {}, 'site', ['suite']],
]) {
  test(`"${typed}" within ${JSON.stringify(chosen)} asks for ${filter} [${ids}]`, () =>
    assert.deepEqual(placesNamedBy(typed, directory, chosen), { filter, ids }));
}

test('only digits, with or without #, are an order’s number', () => {
  const typed = ['2301', ' #2301', '# 7', '23a', 'Suite 19', '1e3', '9'.repeat(30), ''];
  assert.deepEqual(typed.map(orderNumberIn), [2301, 2301, 7, null, null, null, null, null]);
});

test('a day parts the orders in two, and each part begins with the nearest', () => {
  const day = '2027-01-11';
  const orders = [-30, -1, 0, 30].map((hours) =>
    anOrder({ id: `${hours}`, scheduled_start: localMidnightOf(day).getTime() + hours * HOUR }),
  );
  const idsIn = (filters) => rowsAmong(orders, orderList(supervisor, filters)).map(({ id }) => id);
  assert.deepEqual(idsIn({ from: day }), ['0', '30']);
  assert.deepEqual(idsIn({ before: day, status: 'unfinished' }), ['-1', '-30']);
});

test('the list opens on today, but never hides a person’s overdue work', () => {
  const lists = [{}, { status: 'unfinished' }, { status: 'unfinished', assignee: 'a' }];
  assert.deepEqual(lists.map(startsFromToday), [true, true, false]);
});
