import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays } from 'date-fns/addDays';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { atClockTime } from '../../domain/jobs/orderTimes.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change, typesHeardBy } = openDirectServer('demo-series');
const nightOf = (days) => atClockTime(addDays(Date.now(), days), { hours: 22, minutes: 0 });
const orders = () => company.all('workOrders');

let [cleaner, supervisor, series] = [];
beforeEach(async () => {
  await company.reset();
  [cleaner, supervisor] = await Promise.all([
    company.person('field'),
    company.person('supervisor'),
  ]);
  const job = {
    title: 'Nightly',
    client_id: 'c',
    scheduled_start: nightOf(1),
    assignee_ids: [cleaner.id],
  };
  series = await trigger(await company.add('series', supervisor, { ...job, repeat: 'daily' }));
});

/** Makes a change, and delivers the events of every order that it touched. */
const apply = async (actor, order, action, input) => {
  const before = await orders();
  const reply = await changeOn(server, actor, order, action, input);
  await Promise.all(before.map((earlier) => trigger(earlier, earlier)));
  return reply;
};
const announceAll = async () => Promise.all((await orders()).map((order) => trigger(order)));

test('14 days are made once, a cancelled one stays cancelled, and the crew hears once', async () => {
  await trigger(series);
  const [, second] = await announceAll();
  assert.deepEqual([(await orders()).length, await typesHeardBy(cleaner)], [14, ['assignment']]);
  await apply(supervisor, second, 'move', { status: 'cancelled', cancel_reason: 'client' });
  await Promise.all([sweep(server, nightOf(1)), sweep(server, nightOf(1))]);
  assert.deepEqual(
    (await orders()).map(({ scheduled_start }) => scheduled_start),
    Array.from({ length: 15 }, (_, day) => nightOf(day + 1)),
  );
  assert.equal((await company.read(second.path)).status, 'cancelled');
});

test('an edit to this and all later reaches those to come, but no earlier or started one', async () => {
  const [, second, third] = await announceAll();
  await apply(cleaner, third, 'move', { status: 'in_progress' });
  await apply(supervisor, second, 'editOnward', {
    title: 'Earlier',
    scheduled_start: second.scheduled_start - HOUR,
  });
  assert.deepEqual(await typesHeardBy(cleaner), ['assignment', 'assignment']);
  await sweep(server, nightOf(1));
  const shown = (await orders()).map(
    ({ title, scheduled_start }) => `${title} ${new Date(scheduled_start).getHours()}`,
  );
  assert.deepEqual(shown, [
    'Nightly 22',
    'Earlier 21',
    'Nightly 22',
    ...Array(12).fill('Earlier 21'),
  ]);
});

test('cancelling this and all later ends the series, and is for supervisors', async () => {
  const [, second] = await orders();
  assert.equal(
    (await apply(cleaner, second, 'cancelOnward', { status: 'cancelled', cancel_reason: 'client' }))
      .reason,
    'forbidden',
  );
  assert.equal(
    (await apply(supervisor, second, 'cancelOnward', { status: 'in_progress' })).reason,
    'invalid',
  );
  await apply(supervisor, second, 'cancelOnward', { status: 'cancelled', cancel_reason: 'client' });
  await trigger(series);
  await sweep(server, nightOf(5));
  assert.deepEqual(
    (await orders()).map(({ status }) => status),
    ['scheduled', ...Array(13).fill('cancelled')],
  );
});

test('a deactivated person leaves the series’ crew, and one change replaces them on its orders', async () => {
  await change(cleaner, { active: false });
  assert.deepEqual((await company.read(series.path)).assignee_ids, []);
  await apply(supervisor, (await orders())[0], 'assignOnward', { assignee_ids: [supervisor.id] });
  await sweep(server, nightOf(1));
  assert.deepEqual(
    (await orders()).map(({ assignee_ids }) => assignee_ids),
    Array(15).fill([supervisor.id]),
  );
});

test('a missed start is told once after 30 minutes, and a Start clears the mark', async () => {
  const [first] = await orders();
  await trigger(first);
  const told = async () =>
    (await company.all('notifications')).filter(({ body }) => body.includes('may be offline'));
  await sweep(server, nightOf(1) + 29 * MINUTE);
  assert.deepEqual(await told(), []);
  await sweep(server, nightOf(1) + 30 * MINUTE);
  await sweep(server, nightOf(1) + 35 * MINUTE);
  assert.deepEqual(
    (await told()).map(({ user_id, type }) => `${user_id} ${type}`).sort(),
    [cleaner, supervisor].map(({ id }) => `${id} overdue`).sort(),
  );
  assert.equal((await company.read(first.path)).start_missed, true);
  assert.equal(
    (await apply(cleaner, first, 'move', { status: 'in_progress' })).record.start_missed,
    false,
  );
});
