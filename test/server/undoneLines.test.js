import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { carryUndoneLines } from '../../functions/src/scope/undoneLines.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { partsOf } from '../../domain/schedule/recurrence.js';
import { openScheduleRig } from '../support/scheduleRig.js';

const { company, server, day, at, reset, change, deliverAll } = openScheduleRig('demo-undone');

const night = (ahead) => `workOrders/s-${day(ahead)}`;
const weekly = { is_heading: false, every: 'week', weekdays: [partsOf(day(1)).weekday] };
const [DUST, EDGES] = ['Dust', 'Edges'].map((text) => ({ id: text, text, ...weekly }));

let dana;
beforeEach(async () => {
  ({ dana } = await reset(['a']));
  await company.series(dana, {
    ...{ id: 's', client_id: 'harbor', site_id: 'tower', assignee_ids: ['a'] },
    scheduled_start: at(1, '22:00'),
    checklist: [{ id: 'Trash', text: 'Trash', is_heading: false }, DUST, EDGES],
  });
  await deliverAll();
});

const linesOn = (...days) =>
  Promise.all(
    days.map(async (ahead) =>
      (await company.read(night(ahead))).checklist.map(({ id }) => id).join(),
    ),
  );

const work = async (ahead, action, input) => {
  const before = await company.read(night(ahead));
  assert.equal((await change(dana, before.path, action, input)).outcome, 'applied');
  const event = { before, after: await company.read(before.path) };
  await Promise.all([event, event].map((each) => carryUndoneLines(server, each)));
};

test('Complete hands an unticked periodic line to the next visit, quietly, and a late tick takes it back', async () => {
  assert.deepEqual(await linesOn(1, 2, 8), ['Trash,Dust,Edges', 'Trash', 'Trash,Dust,Edges']);
  await company.photo(dana, { path: night(1) }, { phase: 'after' });
  await work(1, 'move', { status: 'in_progress' });
  await work(1, 'tick', DUST);
  await work(1, 'move', { status: 'completed' });
  assert.deepEqual(await linesOn(2, 3), ['Trash,Edges', 'Trash']);
  assert.equal((await company.read(night(2))).checklist[1].owed_since, day(1));
  assert.deepEqual(await deliverAll(), []);

  await work(1, 'tick', EDGES);
  assert.deepEqual(await linesOn(2), ['Trash']);
});

test('the lines of a closed night pass over a cancelled and a missed one', async () => {
  await company.add('closures', dana, { extent: 'all', first_day: day(1), last_day: day(1) });
  await work(2, 'move', { status: 'cancelled', cancel_reason: 'client' });
  await deliverAll();
  for (const ahead of [2, 3]) await sweep(server, at(ahead, '04:05'));
  assert.deepEqual(await linesOn(3, 4), ['Trash,Dust,Edges', 'Trash']);
  await sweep(server, at(4, '04:05'));
  assert.deepEqual(await linesOn(3, 4, 5), ['Trash,Dust,Edges', 'Trash,Dust,Edges', 'Trash']);
});

test('a sweep that was down for days still finds what was missed', async () => {
  await sweep(server, at(6, '12:00'));
  assert.deepEqual(await linesOn(6, 7), ['Trash,Dust,Edges', 'Trash']);
});
