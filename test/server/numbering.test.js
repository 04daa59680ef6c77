import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { giveNumber } from '../../functions/src/records/numbering.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger } = openDirectServer('demo-numbering');

let [cleaner, former, supervisor] = [];
beforeEach(async () => {
  await company.reset();
  [cleaner, former, supervisor] = await Promise.all([
    company.person('field'),
    company.person('field', { active: false }),
    company.person('supervisor'),
  ]);
});

const addSeries = (facts) => company.series(supervisor, facts);

const countingFrom = (first, { length }) => Array.from({ length }, (_, index) => first + index);

test('series take their numbers in blocks, around a call-out, and none is skipped or given twice', async () => {
  const several = await Promise.all(Array.from({ length: 6 }, addSeries));
  const callOut = await company.order(cleaner, { number: null });
  await Promise.all([
    ...[...several, ...several].map((series) => trigger(series)),
    giveNumber(server, callOut.path),
  ]);

  const orders = await company.all('workOrders');
  assert.deepEqual(
    orders.map(({ number }) => number).sort((a, b) => a - b),
    countingFrom(1, orders),
  );
  for (const { id } of several) {
    const numbers = orders.filter(({ series_id }) => series_id === id).map(({ number }) => number);
    assert.ok(numbers.length > 1);
    assert.deepEqual(numbers, countingFrom(numbers[0], numbers));
  }
});

test('an order that already has the id of a series’ day does not stall it', async () => {
  const series = await addSeries();
  const day = series.first_on;
  const squatter = await company.order(cleaner, { id: `${series.id}-${day}`, title: 'Call-out' });
  await trigger(series);
  assert.equal((await company.all('workOrders', ['series_day', '==', day])).length, 1);
  assert.equal((await company.read(squatter.path)).title, 'Call-out');
});

test('inactive and unknown people are left off a new order’s crew, and its creator hears once', async () => {
  const assignee_ids = [former.id, cleaner.id, 'nobody'];
  const { path } = await company.order(supervisor, { number: null, assignee_ids });
  await Promise.all([giveNumber(server, path), giveNumber(server, path)]);
  assert.deepEqual((await company.read(path)).assignee_ids, [cleaner.id]);
  const [heard, ...more] = await company.notificationsOf(supervisor);
  assert.deepEqual([heard.title, more], ['Work order #1: Nightly clean', []]);
  assert.match(heard.body, /no longer active/);
});

test('they are left off a new series’ orders too', async () => {
  await trigger(await addSeries({ assignee_ids: [former.id, cleaner.id, 'nobody'] }));
  const crews = (await company.all('workOrders')).flatMap(({ assignee_ids }) => assignee_ids);
  assert.deepEqual(new Set(crews), new Set([cleaner.id]));
});
