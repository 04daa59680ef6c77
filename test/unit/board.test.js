import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_COMPANY } from '../../dev/company.js';
import { nightAt } from '../../dev/demo/tonight.js';
import { EVERYWHERE, areasOf, siteIdsIn } from '../../domain/board/areas.js';
import { STATES, boardOf, troubleAmong } from '../../domain/board/board.js';
import { jobsOfAreaOn } from '../../domain/board/days.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { decline } from '../../domain/schedule/declining.js';
import { asJob, asJobs, jobsIn } from '../../domain/schedule/jobs.js';
import { withScheduleFields } from '../../domain/schedule/ownChanges.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { spanFrom } from '../../domain/schedule/spans.js';
import { wantedOn } from '../../domain/schedule/wanted.js';
import { HOUR } from '../../domain/time/durations.js';
import { momentIn } from '../../domain/time/zones.js';
import { describeRealTimes, describeRemarks } from '../../src/i18n/describeBoard.js';
import { boardLists } from '../../src/repositories/board.js';
import { irregularOrders, ordersBegunOn } from '../../src/repositories/schedule.js';
import { rowsAmong } from '../../src/sync/copy/querySpec.js';
import { createCopyRig, many } from '../support/copyRig.js';
import { openJob } from '../support/job.js';
import { anOrder, cleaner, personWith, supervisor } from '../support/records.js';

const { zone } = DEMO_COMPANY;
const today = '2027-01-11';
const at = (clockTime, day = today) => momentIn(zone, day, clockTime);
const aSite = (id, facts) => ({ id, path: `sites/${id}`, lat: null, lng: null, ...facts });

const shift = (id, start, facts) =>
  anOrder({ id, scheduled_start: at(start), scheduled_end: at(start) + 2 * HOUR, ...facts });
const begun = (time) => ({ status: 'in_progress', started_at: at(time) });
const worked = (from, to) => ({ status: 'completed', started_at: at(from), completed_at: at(to) });
const leftAt = (time) => {
  const job = openJob({ scheduled_start: at('18:00') });
  job.tap(cleaner, at('18:00'), 'start');
  job.tap(cleaner, at(time), 'leave');
  return { ...begun('18:00'), visits: job.order().visits };
};

const boardAt = (now, orders, records = []) => {
  const schedule = scheduleOf(records, { zone, now });
  return boardOf(
    asJobs(orders.map(withScheduleFields), spanFrom(schedule.today, 1), schedule),
    schedule,
    now,
  );
};
const stateAt = (time, order) => boardAt(at(time), [order]).entries[0].state;

test('a night is listed worst first, and only its own jobs count as done', () => {
  const { entries, done, total } = boardAt(at('21:00'), [
    shift('cancelled', '17:00', { status: 'cancelled', cancel_reason: 'closed' }),
    shift('done', '17:00', worked('17:00', '18:50')),
    shift('toCome', '22:00', { scheduled_start: at('02:00', '2027-01-12'), scheduled_end: null }),
    shift('underWay', '20:00', begun('20:05')),
    shift('toCheck', '18:00', worked('18:00', '18:20')),
    shift('overrunning', '18:00', begun('18:00')),
    shift('unfinished', '18:00', leftAt('19:40')),
    shift('noStart', '20:30'),
    shift('needsCover', '23:00', { assignee_ids: [] }),
    shift('last night', '01:00', worked('01:00', '03:00')),
  ]);
  assert.deepEqual(
    entries.map(({ id, state }) => [id, state]),
    STATES.map((state) => [state, state]),
  );
  assert.deepEqual([done, total], [2, 8]);
});

test('a job closed as missed still counts against the night', () => {
  const missed = shift('a', '18:00', { status: 'cancelled', cancel_reason: 'missed' });
  assert.equal(boardAt(at('21:00'), [missed]).total, 1);
});

test('a start or an end is late after ten minutes, and an early start brings the end forward', () => {
  const statesOf = (order, ...times) => times.map((time) => stateAt(time, order));
  assert.deepEqual(statesOf(shift('a', '18:00'), '18:10', '18:11'), ['toCome', 'noStart']);
  const running = ['underWay', 'overrunning'];
  assert.deepEqual(statesOf(shift('a', '18:00', begun('18:30')), '20:10', '20:11'), running);
  assert.deepEqual(statesOf(shift('a', '18:00', begun('17:00')), '19:10', '19:11'), running);
});

test('a job that everyone has left is not overrunning, and shows when they went', () => {
  const order = shift('a', '18:00', leftAt('19:40'));
  assert.equal(stateAt('20:10', order), 'underWay');
  const [entry] = boardAt(at('23:00'), [order]).entries;
  const format = { hours: Object.values, length: String };
  assert.equal(entry.state, 'unfinished');
  assert.deepEqual(describeRemarks(String, format, String, entry), []);
  assert.deepEqual(describeRealTimes(String, format, order), [at('18:00'), at('19:40')]);
});

test('the jobs of someone who has left need cover', () => {
  const { counts } = boardAt(at('12:00'), [shift('a', '18:00')], [{ ...cleaner, active: false }]);
  assert.deepEqual(counts, { needsCover: 1 });
});

test('someone who is not among the staff has left, but only once the phone holds all of them', () => {
  const needsCover = (hasAllStaff) => {
    const schedule = scheduleOf([supervisor], { zone, now: at('12:00'), hasAllStaff });
    return asJob(withScheduleFields(shift('a', '18:00')), schedule).needsCover;
  };
  assert.deepEqual([needsCover(false), needsCover(true)], [false, true]);
});

test('a finished job is to check for each thing that is worth a look', () => {
  const site = aSite('s', { lat: 41.88, lng: -87.63 });
  const findingsIn = (facts) => {
    const order = shift('a', '18:00', { site_id: 's', ...worked('18:00', '19:00'), ...facts });
    const [{ state, findings }] = boardAt(at('21:00'), [order], [site]).entries;
    return [state, ...findings.map(({ name }) => name)];
  };
  const job = openJob({ scheduled_start: at('18:00'), assignee_ids: [cleaner.id, 'absent'] });
  job.tap(cleaner, at('18:00'), 'start');
  job.tap(cleaner, at('19:00'), 'complete', [{ path: 'workOrders/one/photos/p' }]);

  assert.deepEqual(findingsIn({}), ['done']);
  assert.deepEqual(findingsIn({ scheduled_end: null, completed_at: at('18:05') }), ['done']);
  for (const [name, facts] of Object.entries({
    short: { completed_at: at('18:59') },
    unticked: { checklist: 'Lobby:\nMop\nDust', lines_done: 1 },
    ticket: { ticket_ids: ['t'] },
    flagged: { visits: job.order().visits },
    far: { start_lat: 41.9, start_lng: -87.63 },
  }))
    assert.deepEqual(findingsIn(facts), ['toCheck', name]);
});

const nightly = (site_id, assignee_ids, made_days = []) => {
  const path = `series/${site_id}`;
  const rule = {
    ...shift(site_id, '18:00'),
    site_id,
    assignee_ids,
    repeat: 'daily',
    first_on: today,
  };
  return {
    ...newRecordFields(path, rule, supervisor),
    id: site_id,
    path,
    created_at: 1,
    made_days,
  };
};

const areaOn = (day, records) => {
  const people = ['ana', 'ben'].map((id) => personWith('field', id));
  const schedule = scheduleOf([...people, ...records], { zone, now: at('12:00') });
  return jobsOfAreaOn(day, { orders: [], siteIds: ['mine', null], schedule });
};

test('a day ahead counts its gaps, and its clashes with jobs in others’ buildings too', () => {
  const away = (user_id, day, stand_in_id) => ({
    ...{ id: day, path: `absences/${day}`, created_at: 2, covers: {} },
    ...{ user_id, stand_in_id, ...spanFrom(day, 1) },
  });
  const days = ['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15'];
  const records = [
    ...[nightly('mine', ['ana']), nightly('theirs', ['ben'])],
    ...[away('ana', days[1], null), away('ben', days[2], 'ana'), away('ben', days[3], null)],
  ];
  assert.deepEqual(
    days.map((day) => troubleAmong(areaOn(day, records))),
    [
      [0, 0],
      [1, 0],
      [0, 1],
      [0, 0],
    ].map(([gaps, clashes]) => ({ gaps, clashes })),
  );
});

test('tonight shows a job whose order is not made yet, but not one that was moved away', () => {
  assert.equal(areaOn(today, [nightly('mine', ['ana'])]).length, 1);
  assert.equal(areaOn(today, [nightly('mine', ['ana'], [today])]).length, 0);
  // Phones are not told of the days that the sweep has made since a series last changed.
  const unchanged = { ...nightly('mine', ['ana']), next_at: at('04:00', '2026-12-01') };
  assert.equal(areaOn(today, [unchanged]).length, 0);
});

test('one’s own buildings include those whose supervisor is missing, away or gone', () => {
  const [present, away] = ['present', 'away'].map((id) => personWith('supervisor', id));
  const gone = { ...personWith('supervisor', 'gone'), active: false };
  const people = [supervisor, present, away, gone, cleaner];
  const sites = [...people.map(({ id }) => aSite(id, { supervisor_id: id })), aSite('none')];
  const absence = { id: 'a', path: 'absences/a', user_id: away.id, ...spanFrom(today, 1) };
  const schedule = scheduleOf([...people, ...sites, absence], { zone, now: at('12:00') });
  const idsIn = (area) => siteIdsIn(area, supervisor, schedule);
  assert.deepEqual(areasOf(schedule), ['supervisor', 'present', 'away']);
  assert.deepEqual(idsIn(supervisor.id), ['away', 'field', 'gone', 'none', 'supervisor', null]);
  assert.deepEqual([idsIn(present.id), idsIn(EVERYWHERE)], [['present'], null]);
});

test('a change costs the Board one read, and none if it is in another’s building', async () => {
  const orders = many(60, (index) =>
    shift(`o${index}`, '18:00', { site_id: `s${index}`, is_routine: index % 2 === 0 }),
  );
  const rig = await createCopyRig(supervisor, [...orders, shift('nowhere', '18:00')]);
  const siteIds = [...many(40, (index) => `s${index}`), null];
  await rig.readsOf(() =>
    boardLists({ day: today, today, zone, siteIds }).forEach((spec) => rig.reads.watch(spec)),
  );
  const costs = [];
  for (const id of ['o0', 'o39', 'nowhere', 'o40', 'o41'])
    costs.push(await rig.readsOf(() => rig.server.write(`workOrders/${id}`, begun('18:00'))));
  assert.deepEqual(costs, [1, 1, 1, 0, 0]);
});

test('tonight is worked out whole from the orders that no series foresees', () => {
  const all = ['waiting', 'begun', 'done', 'declined'].map((id) =>
    nightly(id, [cleaner.id], [today]),
  );
  const schedule = scheduleOf([cleaner, ...all], { zone, now: at('18:30') });
  const [waiting, ...others] = all.map((series) => wantedOn(series, today, schedule));
  const refusal = decline.plan({ record: others[2], values: { declines: true }, actor: cleaner });
  const changes = [begun('18:00'), worked('18:00', '18:20'), refusal.patch];
  const orders = [waiting, ...others.map((order, index) => ({ ...order, ...changes[index] }))];

  const lists = [ordersBegunOn(today, zone), irregularOrders(today, zone)];
  const read = lists.flatMap((spec) => rowsAmong(orders, spec));
  assert.equal(read.length, 3);
  assert.deepEqual(...[read, orders].map((some) => jobsIn(spanFrom(today, 1), some, schedule)));
});

test('the demo company has a job in every state at whatever time it is started', () => {
  for (const now of ['00:00', '03:00', '03:59', '04:00', '04:20', '07:00', '21:00'].map((time) =>
    at(time),
  )) {
    const { counts } = boardAt(now, nightAt(now).map(anOrder));
    assert.deepEqual(Object.keys(counts), STATES.slice(0, -1), new Date(now).toISOString());
  }
});
