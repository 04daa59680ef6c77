import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from '../../domain/shared/values.js';
import { ORDER_FIELDS, nextDaysOf } from '../../domain/schedule/rules.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { momentIn } from '../../domain/time/zones.js';
import { makeOrders } from '../../functions/src/series/bringIntoLine.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { RECORDED_AT, loadOldCompany, migrateCompany } from '../support/format1.js';

const { company, server } = openDirectServer('demo-old-series');
const PORTER = 'series/porter';
const rounds = () => company.all('workOrders', ['series_id', '==', 'porter']);
const shown = async () => (await rounds()).map((order) => pick(order, ['status', ...ORDER_FIELDS]));

test('an old series’ orders stay as they were, and keep their single changes through a later edit', async () => {
  await loadOldCompany(company);
  await migrateCompany(company);
  const migrated = await shown();
  await makeOrders(server, [PORTER], RECORDED_AT);
  assert.deepEqual(await shown(), migrated);

  const [dana, series] = await Promise.all(['profiles/dana', PORTER].map(company.read));
  const input = { from: '2027-01-11', title: 'Lobby round', assignee_ids: ['samuel'] };
  await changeOn(server, dana, series, 'edit', input);
  await makeOrders(server, [PORTER], RECORDED_AT);
  assert.deepEqual(
    (await rounds()).slice(0, 3).map(({ title, assignee_ids }) => `${title}: ${assignee_ids}`),
    [
      'Lobby round: samuel',
      'Morning porter round, and salt the steps: tasha',
      'Lobby round: samuel',
    ],
  );
});

test('an old series that starts after midnight goes on at the same moments', async () => {
  await loadOldCompany(company);
  for (const record of [await company.read(PORTER), ...(await rounds())]) {
    const times = ['scheduled_start', 'scheduled_end', record.first_at ? 'first_at' : 'due_at'];
    await company.update(
      record,
      Object.fromEntries(times.map((at) => [at, record[at] - 5 * HOUR])),
    );
  }
  const first_at = momentIn(server.company.zone, '2027-03-01', '02:00');
  const monthly = { path: 'series/depot-floors' };
  await company.update(monthly, { first_at, scheduled_start: first_at, scheduled_end: null });
  await migrateCompany(company);
  await makeOrders(server, [PORTER], RECORDED_AT + 7 * DAY);

  assert.deepEqual(
    (await rounds()).map(({ status, scheduled_start }) => `${scheduled_start} ${status}`).sort(),
    [11, 13, 15, 18, 20, 22, 25, 27, 29].map(
      (date) => `${momentIn(server.company.zone, `2027-01-${date}`, '02:00')} scheduled`,
    ),
  );
  assert.deepEqual(nextDaysOf(await company.read(monthly.path), '2027-01-08', 3), [
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});
