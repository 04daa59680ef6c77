import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ruleOn } from '../../domain/schedule/rules.js';
import { foreseeOwnJobs } from '../../functions/src/series/foreseeOwnJobs.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { SERIES, hearers, openSeriesRig } from '../support/seriesRig.js';

const rig = openSeriesRig('demo-series-cover');
const { company, server, staff, day, at, span, night, worded } = rig;
const { addSeries, add, apply, change, trigger, deliverAll, nights } = rig;

test('an absence gives all or each job to a stand-in, one-offs too, and hands them back', async () => {
  await addSeries();
  await company.order(staff.dana, {
    id: 'once',
    assignee_ids: ['a'],
    scheduled_start: at(3, '09:00'),
  });
  await deliverAll();
  const covers = { [`s-${day(3)}`]: 'c', [`s-${day(4)}`]: null };
  const news = await add('absences', { user_id: 'a', ...span(2, 4), stand_in_id: 'b', covers });
  assert.deepEqual(hearers(news), ['a', 'b', 'c']);
  assert.deepEqual(await nights(1, 2, 3, 4, 5, 'workOrders/once'), ['a', 'b', 'c', '', 'a', 'b']);

  const moved = await apply('workOrders/once', 'edit', { scheduled_start: at(6, '09:00') });
  assert.deepEqual([hearers(moved), await nights('workOrders/once')], [['a', 'b'], ['a']]);
  assert.deepEqual(hearers(await apply('absences/x', 'delete')), ['a', 'b', 'c']);
  assert.deepEqual(await nights(2, 3, 4), ['a', 'a', 'a']);
});

test('a holiday months ahead is told today, and its orders are later made with the stand-in', async () => {
  await addSeries();
  const [, heard] = await add('absences', { user_id: 'a', ...span(90, 99), stand_in_id: 'b' });
  assert.equal(heard.body, `You have 10 more jobs: ${worded(90)} – ${worded(99)}\ntower`);
  await sweep(server, at(88, '12:00'));
  assert.deepEqual([await deliverAll(), await nights(89, 90, 99, 100)], [[], ['a', 'b', 'b', 'a']]);
});

test('each cleaner foresees their own jobs that are not made yet, and nobody else’s', async () => {
  await addSeries();
  await add('absences', { user_id: 'a', ...span(90, 92), stand_in_id: 'b' });
  await add('closures', { ...span(91, 91), extent: 'all' });
  const weekOf = async (id, first) => {
    const request = { first_day: day(first), user_id: 'a' };
    const { orders } = await foreseeOwnJobs(server, request, { id, role: 'field' });
    return orders.map((order) => order.cancel_reason ?? order.series_day);
  };
  assert.deepEqual(await weekOf('b', 88), [day(90), 'closed', day(92)]);
  assert.deepEqual(await weekOf('a', 88), [88, 89, 93, 94].map(day));
  assert.deepEqual(await weekOf('a', 10), [15, 16].map(day));
  assert.deepEqual(await weekOf('c', 88), []);
  await assert.rejects(foreseeOwnJobs(server, { first_day: 'soon' }, staff.dana), {
    name: 'ValidationError',
  });
});

test('a new crew on a night to come does not rewrite its reminder', async () => {
  await addSeries({ ends_on: day(2) });
  const before = await trigger({ path: night(2) });
  await add('absences', { user_id: 'a', ...span(2, 2), stand_in_id: 'b' });
  await trigger(before, before);
  assert.equal((await company.read(`${night(2)}/reminders/next`)).revision, 1);
  await sweep(server, at(2, '22:30'));
  assert.deepEqual(hearers(await deliverAll()), ['b', 'dana', 'ruben']);
});

test('a stand-in hears when a holiday months ahead is called off', async () => {
  await addSeries();
  await add('absences', { user_id: 'a', ...span(90, 99), stand_in_id: 'b' });
  assert.deepEqual(hearers(await apply('absences/x', 'delete')), ['a', 'b']);
});

test('a crew that keeps some of its days is not told that all are cancelled', async () => {
  await addSeries();
  const [{ body }] = await apply(SERIES, 'edit', { from: day(1), repeat: 'fortnightly' });
  const days = [2, 3, 4].map(worded).join('; ');
  assert.equal(body, `Its days have changed. Cancelled: ${days}; and so on\ntower`);
});

test('a hand-over changes the crew for good, and can be undone', async () => {
  await addSeries();
  const news = await add('absences', {
    user_id: 'a',
    ...span(2, 367),
    is_for_good: true,
    stand_in_id: 'b',
  });
  assert.deepEqual(hearers(news), ['a', 'b']);
  assert.deepEqual(ruleOn(await company.read(SERIES), day(900)).assignee_ids, ['b']);
  await sweep(server, at(1, '12:00'));
  assert.deepEqual([await deliverAll(), await nights(1, 2, 15)], [[], ['a', 'b', 'b']]);
  assert.deepEqual(hearers(await apply('absences/x', 'delete')), ['a', 'b']);
  assert.deepEqual(await nights(2, 15), ['a', 'a']);
});

test('closed nights are countable, made yet or not, and come back with their cover', async () => {
  await addSeries();
  await addSeries({ id: 'other', site_id: 'annex', assignee_ids: ['c'] });
  await apply(night(14), 'assign', { assignee_ids: ['b'] });
  const oneOff = (id) =>
    company.order(staff.dana, {
      id,
      client_id: 'harbor',
      site_id: 'tower',
      scheduled_start: at(14, '09:00'),
    });
  await oneOff('before');
  await company.add('closures', staff.dana, {
    id: 'x',
    ...span(14, 15),
    extent: 'sites',
    site_ids: ['tower'],
  });
  await oneOff('since');
  assert.deepEqual(hearers(await deliverAll()), ['a', 'b']);
  await sweep(server, at(2, '12:00'));

  const all = [14, 15, 16, night(14, 'other'), 'workOrders/before', 'workOrders/since'];
  assert.deepEqual(await nights(...all), ['closed', 'closed', 'a', 'c', 'closed', '']);
  await apply('closures/x', 'delete');
  assert.deepEqual(await nights(...all), ['b', 'a', 'a', 'c', '', '']);
});

for (const place of ['clients/harbor', 'sites/tower']) {
  test(`archiving ${place} ends what is scheduled there, and restoring it starts nothing`, async () => {
    await addSeries();
    await company.order(staff.dana, {
      id: 'once',
      client_id: 'harbor',
      site_id: 'tower',
      scheduled_start: at(40, '09:00'),
    });
    assert.deepEqual(hearers(await apply(place, 'archive', { archived: true })), ['a']);
    assert.deepEqual(await nights(1, 14, 'workOrders/once'), ['client', 'client', 'client']);
    assert.deepEqual(await apply(place, 'archive', { archived: false }), []);
    await sweep(server, at(2, '12:00'));
    assert.deepEqual(await nights(14, 15), ['client', null]);
  });
}

test('deactivation leaves jobs needing cover, and reactivation gives back what nobody took over', async () => {
  await addSeries();
  await company.update({ path: 'profiles/a' }, { active: false });
  await deliverAll();
  await apply(night(2), 'assign', { assignee_ids: ['b'] });
  await sweep(server, at(1, '12:00'));
  assert.deepEqual(await nights(1, 2, 15), ['', 'b', '']);
  await company.update({ path: 'profiles/a' }, { active: true });
  assert.deepEqual([hearers(await deliverAll()), await nights(1, 2, 15)], [['a'], ['a', 'b', 'a']]);
});

test('“I can’t come” is for the crew, and tells the supervisors', async () => {
  await addSeries({ ends_on: day(1) });
  const [a, b] = ['a', 'b'].map((id) => ({ id, role: 'field' }));
  assert.equal((await change(b, night(1), 'decline', { declines: true })).reason, 'forbidden');
  const news = await apply(night(1), 'decline', { declines: true }, a);
  assert.deepEqual(hearers(news), ['dana', 'ruben']);
  assert.match(news[0].body, /^a can’t come/);
  await apply(night(1), 'assign', { assignee_ids: ['b'] });
  assert.deepEqual((await company.read(night(1))).declined_ids, []);
});

test('“I can’t come” holds for that day, and not for another that the job is moved to', async () => {
  await addSeries({ ends_on: day(1) });
  await apply(night(1), 'decline', { declines: true }, { id: 'a', role: 'field' });
  const movedTo = async (scheduled_start) => [
    hearers(await apply(night(1), 'edit', { scheduled_start })),
    (await company.read(night(1))).declined_ids,
  ];
  assert.deepEqual(await movedTo(at(1, '19:00')), [['a'], ['a']]);
  assert.deepEqual(await movedTo(at(2, '19:00')), [['a'], []]);
});

test('a missed start is told once after 30 minutes, and a Start clears the mark', async () => {
  await addSeries({ ends_on: day(1) });
  await trigger({ path: night(1) });
  const toldAt = (clockTime) => sweep(server, at(1, clockTime)).then(deliverAll).then(hearers);
  assert.deepEqual(
    [await toldAt('22:29'), await toldAt('22:30'), await toldAt('22:35')],
    [[], ['a', 'dana', 'ruben'], []],
  );
  assert.equal((await company.read(night(1))).start_missed, true);
  await apply(night(1), 'move', { status: 'in_progress' }, { id: 'a', role: 'field' });
  assert.equal((await company.read(night(1))).start_missed, false);
});
