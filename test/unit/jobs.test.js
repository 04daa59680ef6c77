import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, planChange } from '../../domain/changes/judging.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { candidatesFor } from '../../domain/schedule/availability.js';
import { impactOf, seriesAfter } from '../../domain/schedule/impact.js';
import { jobsIn, missingFrom } from '../../domain/schedule/jobs.js';
import { outlookOf } from '../../domain/schedule/outlook.js';
import { onwardRevisionsOf } from '../../domain/schedule/revising.js';
import { ruleOn } from '../../domain/schedule/rules.js';
import { scheduleOf } from '../../domain/schedule/schedule.js';
import { spanFrom } from '../../domain/schedule/spans.js';
import { wantedOn, wantedOrder } from '../../domain/schedule/wanted.js';
import { HOUR } from '../../domain/time/durations.js';
import { momentIn } from '../../domain/time/zones.js';
import { anOrder, personWith, supervisor } from '../support/records.js';

const zone = 'America/Chicago';
const [TODAY, FAR] = ['2027-01-11', '2027-04-12'];
const now = momentIn(zone, TODAY, '12:00');
const people = ['a', 'b', 'c', 'd', 'e'].map((id) => personWith('field', id));

const record = (collection, id, input) => {
  const path = `${collection}/${id}`;
  return { ...newRecordFields(path, input, supervisor), id, path, created_at: 10 };
};
const nightly = (id, hour, assignee_ids) => {
  const scheduled_start = momentIn(zone, TODAY, `${hour}:00`);
  const shift = { scheduled_start, scheduled_end: scheduled_start + 2 * HOUR };
  const rule = { repeat: 'daily', first_on: TODAY, client_id: 'c', site_id: id, assignee_ids };
  return record('series', id, { title: 'Nightly', ...shift, ...rule });
};
const away = (user_id, day, stand_in_id) =>
  record('absences', user_id, { user_id, ...spanFrom(day, 1), stand_in_id });
const scheduleWith = (...records) => scheduleOf([...people, ...records], { zone, now });
const after = (stored, action, input, actor = supervisor, version = stored) => {
  const change = { ...describeChange(stored, action, input), id: actor.id };
  return { ...version, ...planChange(change, { record: version, actor, at: now }).patch };
};

const [tower, annex, depot] = [
  nightly('tower', 18, ['a']),
  nightly('annex', 19, ['b']),
  nightly('depot', 20, ['a']),
];

test('gaps and clashes show months ahead, before any order is made', () => {
  const absence = { ...away('a', FAR, 'b'), covers: { depot: null } };
  const jobs = jobsIn(spanFrom(FAR, 1), [], scheduleWith(tower, annex, depot, absence));
  assert.deepEqual(
    jobs.map((job) => [job.site_id, job.isMade, job.presentIds, job.needsCover, job.clashes]),
    [
      ['tower', false, ['b'], false, [{ user_id: 'b', job_id: `annex-${FAR}` }]],
      ['annex', false, ['b'], false, [{ user_id: 'b', job_id: `tower-${FAR}` }]],
      ['depot', false, [], true, []],
    ],
  );
});

test('an order that was moved is a job of its new day only', () => {
  const schedule = scheduleWith(tower);
  const times = { scheduled_start: momentIn(zone, FAR, '09:00'), scheduled_end: null };
  const moved = after(wantedOn(tower, TODAY, schedule), 'edit', times);
  const countOn = (day) => jobsIn(spanFrom(day, 1), [moved], schedule).length;
  assert.deepEqual([TODAY, FAR].map(countOn), [0, 2]);
});

test('an absence warns and never blocks: someone put on by hand stays, and the job needs cover', () => {
  const schedule = scheduleWith(tower, away('a', TODAY, 'b'));
  const order = after(wantedOn(tower, TODAY, schedule), 'assign', { assignee_ids: ['a'] });
  const [job] = jobsIn(spanFrom(TODAY, 1), [order], schedule);
  assert.deepEqual([job.assignee_ids, job.needsCover], [['a'], true]);
});

test('whoever replaces a stand-in for a night keeps it alone when the absence goes', () => {
  const covered = wantedOn(tower, TODAY, scheduleWith(tower, away('a', TODAY, 'b')));
  const order = after(covered, 'assign', { assignee_ids: ['c'] });
  assert.deepEqual(wantedOrder(order, scheduleWith(tower)).assignee_ids, ['c']);
});

test('“I can’t come” marks a job as needing cover until it is taken back', () => {
  const order = anOrder({ assignee_ids: ['a', 'b'], scheduled_start: now });
  const declined = after(order, 'decline', { declines: true }, people[0]);
  const restored = after(declined, 'decline', { declines: false }, people[0]);
  const needsCover = (each) => jobsIn(spanFrom(TODAY, 1), [each], scheduleWith())[0].needsCover;
  assert.deepEqual([order, declined, restored].map(needsCover), [false, true, false]);
});

test('a closure entered the morning after closes that night, and can be taken back for a week', () => {
  const order = anOrder({ assignee_ids: ['a'], scheduled_start: now - 18 * HOUR });
  const closure = record('closures', 'snow', { ...spanFrom('2027-01-10', 1), extent: 'all' });
  const closed = wantedOrder(order, scheduleWith(closure, away('a', '2027-01-10', 'b')));
  assert.deepEqual([closed.cancel_reason, closed.assignee_ids], ['closed', ['a']]);
  const statusAfter = (days) =>
    wantedOrder(closed, scheduleOf(people, { zone, now: now + days * 24 * HOUR })).status;
  assert.deepEqual([6, 7].map(statusAfter), ['scheduled', 'cancelled']);
});

test('a repeating job whose crew has left needs cover', () => {
  const schedule = scheduleOf([{ ...people[0], active: false }, people[1], tower], { zone, now });
  assert.deepEqual(
    [tower, annex].map((series) => outlookOf(series, schedule).state),
    ['needsCover', 'running'],
  );
  assert.deepEqual(missingFrom(jobsIn(spanFrom(FAR, 1), [], schedule)[0]), ['a']);
});

test('the picker puts free before busy before away, and those who know the building first', () => {
  const schedule = scheduleWith(tower, annex, away('a', TODAY));
  const jobs = jobsIn(spanFrom(TODAY, 1), [], schedule);
  const history = [{ site_id: 'tower', assignee_ids: ['e'] }];
  const ranked = candidatesFor([jobs[0]], people, { jobs, history, schedule });
  assert.deepEqual(
    ranked.map(({ person }) => person.id),
    ['e', 'c', 'd', 'b', 'a'],
  );
  assert.equal(ranked[3].busyWith[0].site_id, 'annex');
});

test('a change says how many jobs it cancels, adds and changes', () => {
  const input = { from: TODAY, repeat: 'weekdays', weekdays: [1, 2], assignee_ids: ['c'] };
  const changed = seriesAfter(supervisor, tower, 'edit', input);
  const schedules = [scheduleWith(tower, annex), scheduleWith(changed, annex)];
  assert.deepEqual(impactOf(changed, spanFrom(TODAY, 14), [], schedules), {
    cancelled: 10,
    added: 0,
    changed: 4,
  });
});

test('changing a covered night’s title for all later does not make its stand-in permanent unasked', () => {
  const order = wantedOn(tower, TODAY, scheduleWith(tower, away('a', TODAY, 'b')));
  const ways = onwardRevisionsOf(tower, order, { ...order, title: 'Deep clean' }, zone);
  assert.deepEqual(
    ways.map(({ fields }) => fields),
    [['title'], ['title', 'assignee_ids']],
  );
});

test('two supervisors who each add someone to a repeating job both stand', () => {
  const first = after(tower, 'edit', { from: TODAY, assignee_ids: ['a', 'b'] });
  const both = after(
    tower,
    'edit',
    { from: TODAY, assignee_ids: ['a', 'c'] },
    personWith('admin'),
    first,
  );
  assert.deepEqual(ruleOn(both, TODAY).assignee_ids, ['a', 'b', 'c']);
});
