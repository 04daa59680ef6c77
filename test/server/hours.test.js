import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { totalOf } from '../../domain/hours/hours.js';
import { digestOf, payrollOf } from '../../domain/hours/payroll.js';
import { workedDaysIn } from '../../domain/hours/queries.js';
import { inHours } from '../../domain/hours/stretches.js';
import { calendarDateOf, shiftCalendarDate } from '../../domain/time/calendar.js';
import { spanFrom } from '../../domain/schedule/spans.js';
import { manageHours } from '../../functions/src/hours/manageHours.js';
import { readEach } from '../../functions/src/hours/reading.js';
import { readHours } from '../../src/hooks/hours/readHours.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { aVisit, at, zone } from '../support/hours.js';
import { cleaner, clerk, personWith } from '../support/records.js';

const { company, server, trigger, change } = openDirectServer('demo-hours');
const admin = personWith('admin');
const [first, second, third] = ['01', '08', '15'].map((date) => spanFrom(`2026-02-${date}`, 7));

beforeEach(company.reset);

const read = (specs) => readEach(server.db, { get: (query) => query.get() }, specs);
const shown = async (period) =>
  payrollOf(period, await readHours(read, zone, period), { zone, now: Date.now() });
const manage = (actor, action, values) => manageHours(server, { action, values }, actor);
const approve = async (period, actor = clerk) =>
  manage(actor, 'approve', { ...period, digest: digestOf(await shown(period)) });
const figuresOf = (lines) => ['total', 'overtime'].map((name) => inHours(totalOf(lines)[name]));
const paidIn = async (period) => figuresOf((await shown(period)).lines);

const work = async (date, from, to, { user_id = 'maria', ...facts } = {}) => {
  const [arrival, departure] = [from, to].map((time) => time && `2026-02-${date} ${time}`);
  const { id, path, ...visit } = aVisit(user_id, arrival, departure, facts);
  return trigger(await company.set(path, visit));
};
const workFortyHours = () =>
  Promise.all(['02', '03', '04', '05'].map((date) => work(date, '08:00', '18:00')));

test('what arrives or is corrected after approval is carried forward once, and the total stands', async () => {
  const [monday] = await workFortyHours();
  await work('09', '08:00', '09:00');
  await approve(first);
  await trigger(await work('06', '08:00', '11:00'));
  assert.deepEqual(await paidIn(first), [40, 0]);
  assert.deepEqual(figuresOf((await shown(first)).differences), [3, 3]);
  assert.deepEqual(await paidIn(second), [4, 3]);

  await Promise.all([approve(second), approve(second)]);
  assert.deepEqual(
    [await paidIn(second), await paidIn(third)],
    [
      [4, 3],
      [0, 0],
    ],
  );
  assert.deepEqual(
    (await shown(first)).differences.map(({ carried_in }) => carried_in),
    [second.first_day],
  );

  await change(monday, { left_at: at('2026-02-02 14:00') });
  assert.deepEqual(
    [await paidIn(second), await paidIn(third)],
    [
      [4, 3],
      [-4, -3],
    ],
  );
  assert.deepEqual(await paidIn(spanFrom(first.first_day, 21)), [40, 0]);
});

test('late work in one half of a week moves overtime in its other, approved half', async () => {
  await workFortyHours();
  const lateHalf = spanFrom('2026-02-04', 4);
  await approve(lateHalf);
  await work('01', '08:00', '10:00');
  assert.deepEqual(
    [await paidIn(lateHalf), await paidIn(second)],
    [
      [20, 0],
      [0, 2],
    ],
  );
});

test('a visit corrected across the edges of periods that split a week is paid once', async () => {
  const [, , wednesday] = await workFortyHours();
  await work('06', '08:00', '14:00');
  const periods = [spanFrom('2026-02-01', 4), spanFrom('2026-02-05', 7), spanFrom('2026-02-12', 7)];
  const paid = async () => (await Promise.all(periods.map(paidIn))).join(' | ');
  const moveTo = (date) => {
    const [arrived_at, left_at] = ['08:00', '18:00'].map((time) => at(`2026-02-${date} ${time}`));
    return change(wednesday, { arrived_at, left_at, dated_at: arrived_at });
  };
  assert.equal(await paid(), '30,0 | 16,6 | 0,0');

  await approve(periods[0]);
  await moveTo('10');
  await approve(periods[1]);
  assert.equal(await paid(), '30,0 | 16,0 | 0,0');

  await moveTo('04');
  assert.equal(await paid(), '30,0 | 16,0 | 0,6');
});

test('a period that cuts through an approval counts its late work once', async () => {
  await workFortyHours();
  await approve(first);
  await work('06', '08:00', '11:00');
  await approve(second);
  assert.deepEqual(await paidIn(spanFrom('2026-02-04', 11)), [23, 3]);
});

test('an open visit stops an approval, and counts on both sides of the edge once it ends', async () => {
  const night = await work('07', '22:00', null, { accepted: ['long'] });
  await assert.rejects(approve(first), { code: 'visitsOpen' });
  await change(night, { left_at: at('2026-02-08 03:00'), is_open: false });
  await approve(first);
  assert.deepEqual([(await paidIn(first))[0], (await paidIn(second))[0]], [2, 3]);
});

test('two approvers at once approve no day twice, and carry no difference twice', async () => {
  await approve(first);
  await work('02', '08:00', '10:00');
  const periods = [second, spanFrom('2026-02-11', 3), third];
  const digests = (await Promise.all(periods.map(shown))).map(digestOf);
  await Promise.allSettled(
    periods.map((period, n) => manage(clerk, 'approve', { ...period, digest: digests[n] })),
  );
  const approvals = await company.all('approvals');
  assert.equal(approvals.length, 2);
  assert.deepEqual(figuresOf(approvals.flatMap(({ carried }) => carried)), [2, 0]);
});

test('field staff are told what was approved of their own hours, and of nobody else’s', async () => {
  const own = { user_id: cleaner.id };
  await Promise.all([work('02', '08:00', '10:00', own), workFortyHours()]);
  await approve(first);
  await Promise.all([work('03', '08:00', '09:00', own), work('06', '08:00', '12:00')]);

  const { approved, differences } = await manage(cleaner, 'statement', { ...first, ...own });
  assert.deepEqual(
    [approved, differences].map((lines) => figuresOf(lines)[0]),
    [2, 1],
  );
  assert.deepEqual((await manage(cleaner, 'statement', { ...second, ...own })).approved, []);
  const others = { ...first, user_id: 'maria' };
  await assert.rejects(manage(cleaner, 'statement', others), { code: 'forbidden' });
  assert.deepEqual(figuresOf((await manage(clerk, 'statement', others)).approved), [40, 0]);
});

test('the time worked on a recent day follows its visits', async () => {
  const [earlier, later] = [-3, -2].map((days) =>
    shiftCalendarDate(calendarDateOf(Date.now()), days),
  );
  const worked = async () =>
    (await read({ days: workedDaysIn(spanFrom(earlier, 2)) })).days.map(({ time_by }) =>
      inHours(time_by.maria),
    );
  const { id, path, ...night } = aVisit('maria', `${earlier} 22:00`, `${later} 00:30`);
  const visit = await trigger(await company.set(path, night));
  assert.deepEqual(await worked(), [2, 0.5]);
  await change(visit, { left_at: at(`${earlier} 23:00`) });
  assert.deepEqual(await worked(), [1, 0]);
});

test('another first day of the workweek changes no approved total', async () => {
  await Promise.all([workFortyHours(), work('06', '08:00', '13:00')]);
  await approve(first);
  await manage(admin, 'configure', { week_starts_on: 3 });
  assert.deepEqual([await paidIn(first), (await shown(first)).differences], [[45, 5], []]);
  await work('07', '08:00', '09:00');
  assert.deepEqual(await paidIn(second), [1, 1]);

  await manage(admin, 'withdraw', first);
  assert.deepEqual(
    [await paidIn(first), await paidIn(second)],
    [
      [46, 0],
      [0, 0],
    ],
  );
  assert.equal((await company.all('adminLog')).length, 1);
});

test('taking back an approval frees what it carried, and never strands a difference', async () => {
  await approve(first);
  await work('02', '08:00', '10:00');
  await approve(second);
  await assert.rejects(manage(admin, 'withdraw', first), { code: 'alreadyCarried' });
  await manage(admin, 'withdraw', second);
  assert.deepEqual(await paidIn(third), [2, 0]);
});

test('a flagged visit stops an approval, and one that comes afterwards stops the next', async () => {
  const visit = await work('02', '01:00', '23:00');
  await assert.rejects(approve(first), { code: 'flagsOpen' });
  await change(visit, { accepted: ['long'] });
  await approve(first);
  const late = await work('04', '08:00', '12:00', { clock_wrong: true });
  assert.deepEqual(
    (await shown(second)).unchecked.map(({ first_day }) => first_day),
    [first.first_day],
  );
  await assert.rejects(approve(second), { code: 'flagsOpen' });
  await change(late, { accepted: ['clock'] });
  await approve(second);
  assert.deepEqual(await paidIn(second), [4, 0]);
});

test('only finished days are approved, once, as they were seen, by desk staff', async () => {
  const digest = digestOf(await shown(first));
  await work('02', '08:00', '10:00');
  await assert.rejects(manage(clerk, 'approve', { ...first, digest }), { code: 'hoursChanged' });
  await assert.rejects(approve(first, cleaner), { code: 'forbidden' });
  await approve(first);
  for (const [code, period] of Object.entries({
    periodPartlyApproved: spanFrom('2026-01-25', 8),
    approvalTooLong: spanFrom('2026-03-01', 32),
    periodTooLong: spanFrom('2024-01-01', 400),
    periodNotOver: spanFrom(calendarDateOf(Date.now()), 2),
    invalid: { first_day: 5 },
  })) {
    await assert.rejects(manage(clerk, 'approve', period), { code });
  }
  for (const action of ['withdraw', 'configure', 'constructor'])
    await assert.rejects(manage(clerk, action, first), { code: 'forbidden' });
  await assert.rejects(manage(admin, 'configure', { week_starts_on: 7 }), {
    path: 'week_starts_on',
  });
  assert.equal((await company.all('approvals')).length, 1);
});

test('a concern reaches its building’s supervisor, and the answer its author', async () => {
  const [dana, other, maria] = await Promise.all(
    ['supervisor', 'supervisor', 'field'].map((role) => company.person(role)),
  );
  const site = await company.site(dana, await company.client(dana), { supervisor_id: dana.id });
  const facts = { body: 'Tuesday is missing', week: first.first_day, site_id: site.id };
  const concern = await trigger(await company.add('concerns', maria, facts));
  const heardBy = async (person) =>
    (await company.notificationsOf(person)).map(({ body }) => body).join();
  assert.match(await heardBy(dana), /Tuesday is missing/);
  assert.equal(await heardBy(other), '');

  const answerOf = async (actor) =>
    (await changeOn(server, actor, concern, 'answer', { answer: 'Added it' })).outcome;
  assert.deepEqual(
    [await answerOf(maria), await answerOf(dana), await answerOf(other)],
    ['refused', 'applied', 'conflict'],
  );
  await trigger(concern, concern);
  assert.match(await heardBy(maria), /Added it/);
});
