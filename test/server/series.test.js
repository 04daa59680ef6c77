import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { reviseChecklist } from '../../domain/jobs/checklist.js';
import { onwardRevisionsOf } from '../../domain/schedule/revising.js';
import { ruleOn } from '../../domain/schedule/rules.js';
import { foreseeOwnJobs } from '../../functions/src/series/foreseeOwnJobs.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { changeOn } from '../support/calls.js';
import { openScheduleRig } from '../support/scheduleRig.js';

const { company, server, trigger, day, at, reset, change, deliverAll } =
  openScheduleRig('demo-series');

const SERIES = 'series/s';
const night = (ahead, id = 's') => `workOrders/${id}-${day(ahead)}`;
const span = (first, last) => ({ first_day: day(first), last_day: day(last) });

let [dana, ruben] = [];
beforeEach(async () => ({ dana, ruben } = await reset(['a', 'b', 'c'])));

const addSeries = async (facts) => {
  const usual = { id: 's', client_id: 'harbor', site_id: 'tower', assignee_ids: ['a'] };
  await company.series(dana, { ...usual, scheduled_start: at(1, '22:00'), ...facts });
  return deliverAll();
};
const add = async (collection, facts) => {
  await company.add(collection, dana, { id: 'x', ...facts });
  return deliverAll();
};
const apply = async (path, action, input, actor = dana) => {
  assert.equal((await change(actor, path, action, input)).outcome, 'applied');
  return deliverAll();
};

/** Each of some nights as its crew, or as why it was cancelled. */
const nights = (...days) =>
  Promise.all(
    days.map(async (each) => {
      const order = await company.read(typeof each === 'string' ? each : night(each));
      return order && (order.cancel_reason ?? [...order.assignee_ids].sort().join(''));
    }),
  );
const hearers = (news) => news.map(({ user_id }) => user_id);
const worded = (ahead) =>
  new Date(day(ahead)).toLocaleDateString('en', {
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    timeZone: 'UTC',
  });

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
  await apply(SERIES, 'edit', { from: day(2), assignee_ids: ['c'] }, ruben);
  const input = { from: day(1), assignee_ids: ['b'], title: 'Deep clean' };
  const { outcome, fields, by } = await changeOn(server, dana, seen, 'edit', input);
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
  assert.equal((await change(dana, SERIES, 'edit', input)).reason, 'neverRuns');
});

test('a pause sent twice is one pause, and resuming brings its nights back', async () => {
  await addSeries();
  const series = await company.read(SERIES);
  const send = () => changeOn(server, dana, series, 'pause', span(2, 3), { id: 'pause' });
  await send().then(send);
  assert.deepEqual(hearers(await deliverAll()), ['a']);
  assert.deepEqual(await nights(1, 2, 3, 4), ['a', 'other', 'other', 'a']);
  await apply(SERIES, 'undo', { entry_id: 'pause' });
  assert.deepEqual(await nights(2, 3), ['a', 'a']);
});

test('copies to other buildings are one piece of news', async () => {
  await company.site(dana, { id: 'harbor' }, { id: 'depot', name: 'depot' });
  await addSeries({ ends_on: day(2) });
  const input = { site_ids: ['annex', 'depot'], keeps_crew: true, day: day(1) };
  const [heard, ...more] = await apply(SERIES, 'copy', input);
  assert.match(heard.body, /^You have 4 more jobs/);
  assert.deepEqual([more, (await company.all('workOrders')).length], [[], 6]);
});

test('an absence gives all or each job to a stand-in, one-offs too, and hands them back', async () => {
  await addSeries();
  await company.order(dana, { id: 'once', assignee_ids: ['a'], scheduled_start: at(3, '09:00') });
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
  await assert.rejects(foreseeOwnJobs(server, { first_day: 'soon' }, dana), {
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
    company.order(dana, {
      id,
      client_id: 'harbor',
      site_id: 'tower',
      scheduled_start: at(14, '09:00'),
    });
  await oneOff('before');
  await company.add('closures', dana, {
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
    await company.order(dana, {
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
