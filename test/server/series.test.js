import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reviseChecklist } from '../../domain/jobs/checklist.js';
import { onwardRevisionsOf } from '../../domain/schedule/revising.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { changeOn } from '../support/calls.js';
import { SERIES, hearers, openSeriesRig } from '../support/seriesRig.js';

const rig = openSeriesRig('demo-series');
const { company, server, staff, day, at, span, night, worded } = rig;
const { addSeries, apply, change, deliverAll, nights } = rig;

test('14 days are made once, a cancelled one stays cancelled, and the crew hears once', async () => {
  assert.deepEqual(hearers(await addSeries()), ['a']);
  await apply(night(2), 'move', { status: 'cancelled', cancel_reason: 'client' });
  await Promise.all([sweep(server, at(1, '22:00')), sweep(server, at(1, '22:00'))]);
  assert.deepEqual(await deliverAll(), []);
  assert.deepEqual(
    (await company.all('workOrders')).map(({ scheduled_start }) => scheduled_start),
    Array.from({ length: 15 }, (_, ahead) => at(ahead + 1, '22:00')),
  );
  assert.deepEqual(await nights(1, 2), ['a', 'client']);
});

test('a time moved past midnight stays in its night, and reaches no earlier or started order', async () => {
  await addSeries();
  await apply(night(3), 'move', { status: 'in_progress' }, { id: 'a', role: 'field' });
  const news = await apply(SERIES, 'edit', { from: day(2), scheduled_start: at(2, '01:00') });
  assert.deepEqual(hearers(news), ['a']);
  const starts = (await company.all('workOrders')).map(({ scheduled_start }) => scheduled_start);
  assert.deepEqual(starts.slice(0, 4), [
    at(1, '22:00'),
    at(3, '01:00'),
    at(3, '22:00'),
    at(5, '01:00'),
  ]);
});

test('a night’s cover stays when someone joins the crew, and when its regular is replaced', async () => {
  await addSeries();
  await apply(night(3), 'assign', { assignee_ids: ['b'] });
  await apply(SERIES, 'edit', { from: day(1), assignee_ids: ['a', 'c'] });
  assert.deepEqual(await nights(2, 3), ['ac', 'bc']);
  const news = await apply(SERIES, 'edit', { from: day(2), assignee_ids: ['c', 'ruben'] });
  assert.deepEqual(await nights(1, 2, 3), ['ac', 'cruben', 'bc']);
  assert.deepEqual(hearers(news), ['a', 'ruben']);
});

test('a night keeps its extra line when the scope changes from the day before', async () => {
  await addSeries({ checklist: 'Mop\nDust' });
  const retyped = async (path, text) => reviseChecklist(await company.read(path), text, path);
  await apply(night(3), 'edit', {
    checklist: await retyped(night(3), 'Mop\nSalt the steps\nDust'),
  });
  await apply(SERIES, 'edit', { from: day(2), checklist: await retyped(SERIES, 'Mop\nVacuum') });
  const linesOn = async (ahead) =>
    (await company.read(night(ahead))).checklist.map(({ text }) => text);
  assert.deepEqual(await Promise.all([1, 2, 3].map(linesOn)), [
    ['Mop', 'Dust'],
    ['Mop', 'Vacuum'],
    ['Mop', 'Salt the steps', 'Vacuum'],
  ]);
});

test('“all later” goes by an order’s present time', async () => {
  await addSeries();
  await apply(night(2), 'edit', { scheduled_start: at(6, '10:00') });
  await apply(night(5), 'edit', { scheduled_start: at(2, '22:00') });
  await apply(SERIES, 'end', { ends_on: day(2), reason: 'client' });
  assert.deepEqual(await nights(1, 2, 3, 5), ['a', 'client', 'client', 'a']);
});

test('ending tells everyone who loses a night once, with the span, and can be taken back', async () => {
  await addSeries();
  for (const ahead of [4, 6]) await apply(night(ahead), 'assign', { assignee_ids: ['b'] });
  const ending = { ends_on: day(1), reason: 'client' };
  assert.equal(
    (await change({ id: 'a', role: 'field' }, SERIES, 'end', ending)).reason,
    'forbidden',
  );
  assert.deepEqual(
    (await apply(SERIES, 'end', ending)).map(({ body }) => body),
    [
      `Your jobs from ${worded(2)} on are cancelled\ntower`,
      `2 of your jobs are cancelled: ${worded(4)} – ${worded(6)}\ntower`,
    ],
  );
  await sweep(server, at(5, '22:00'));
  assert.deepEqual([await deliverAll(), (await company.all('workOrders')).length], [[], 14]);
  assert.deepEqual(hearers(await apply(SERIES, 'end', { ends_on: null })), ['a', 'b']);
  assert.deepEqual(await nights(2, 4), ['a', 'b']);
});

test('one night’s crew is made permanent by saving it for all later', async () => {
  await addSeries();
  await apply(night(3), 'assign', { assignee_ids: ['b'] });
  const [series, order] = await Promise.all([SERIES, night(3)].map(company.read));
  const [{ values }] = onwardRevisionsOf(series, order, order, server.company.zone);
  await apply(SERIES, 'edit', { ...values, from: day(3), order_id: order.id });
  assert.deepEqual(await nights(2, 3, 4, 14), ['a', 'b', 'b', 'b']);
});

test('a crew changed onward offline conflicts, though that night started and the other change is from the next', async () => {
  await addSeries();
  const seen = await company.read(SERIES);
  await apply(night(1), 'move', { status: 'in_progress' }, { id: 'a', role: 'field' });
  await apply(SERIES, 'edit', { from: day(2), assignee_ids: ['c'] }, staff.ruben);
  const input = { from: day(1), assignee_ids: ['b'], title: 'Deep clean' };
  const { outcome, fields, by } = await changeOn(server, staff.dana, seen, 'edit', input);
  assert.deepEqual([outcome, fields, by], ['conflict', ['assignee_ids'], 'ruben']);
  await deliverAll();
  assert.deepEqual(await nights(1, 2), ['a', 'c']);
  assert.equal((await company.read(night(2))).title, 'Deep clean');
});

test('a job that is far off has its next order, and can be changed and stopped', async () => {
  await addSeries({ scheduled_start: at(21, '22:00') });
  await addSeries({ id: 'q', repeat: 'quarterly', scheduled_start: at(-10, '22:00') });
  const [quarterly, daily, ...more] = await company.all('workOrders');
  assert.deepEqual([daily.series_day, quarterly.series_day > day(70), more], [day(21), true, []]);

  const news = await apply('series/q', 'edit', { from: day(0), assignee_ids: ['b'] });
  await apply(SERIES, 'end', { ends_on: day(0), reason: 'client' });
  assert.deepEqual(
    [hearers(news), await nights(quarterly.path, 21)],
    [
      ['a', 'b'],
      ['b', 'client'],
    ],
  );
});

test('a rule that could never make an order is refused', async () => {
  await addSeries({ ends_on: day(5) });
  const input = { from: day(2), repeat: 'monthly' };
  assert.equal((await change(staff.dana, SERIES, 'edit', input)).reason, 'neverRuns');
});

test('a pause sent twice is one pause, and resuming brings its nights back', async () => {
  await addSeries();
  const series = await company.read(SERIES);
  const send = () => changeOn(server, staff.dana, series, 'pause', span(2, 3), { id: 'pause' });
  await send().then(send);
  assert.deepEqual(hearers(await deliverAll()), ['a']);
  assert.deepEqual(await nights(1, 2, 3, 4), ['a', 'other', 'other', 'a']);
  await apply(SERIES, 'undo', { entry_id: 'pause' });
  assert.deepEqual(await nights(2, 3), ['a', 'a']);
});

test('copies to other buildings are one piece of news', async () => {
  await company.site(staff.dana, { id: 'harbor' }, { id: 'depot', name: 'depot' });
  await addSeries({ ends_on: day(2) });
  const input = { site_ids: ['annex', 'depot'], keeps_crew: true, day: day(1) };
  const [heard, ...more] = await apply(SERIES, 'copy', input);
  assert.match(heard.body, /^You have 4 more jobs/);
  assert.deepEqual([more, (await company.all('workOrders')).length], [[], 6]);
});
