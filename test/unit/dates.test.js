import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { isDueToday, isOverdue, taskGroupOf, wholeDayDue } from '../../domain/time/due.js';
import { HOUR } from '../../domain/time/durations.js';
import { expiryOf } from '../../domain/files/expiry.js';
import { isQuietAt } from '../../domain/notifications/quietHours.js';
import { endForNewStart, endForPickedTime } from '../../domain/jobs/orderTimes.js';
import { createFormat } from '../../src/i18n/format.js';
import { anOrder } from '../support/records.js';

const at = (local) => new Date(local).getTime();

afterEach(() => (process.env.TZ = 'America/Chicago'));

for (const [day, next, hours] of [
  ['2027-01-11', '2027-01-12', 8],
  ['2027-03-13', '2027-03-14', 7],
  ['2027-11-06', '2027-11-07', 9],
]) {
  test(`22:00 to 06:00 from ${day} ends next day, after ${hours} hours`, () => {
    const scheduled_start = at(`${day}T22:00`);
    const end = endForPickedTime(
      { scheduled_start, scheduled_end: null },
      { hours: 6, minutes: 0 },
    );
    assert.equal(end, at(`${next}T06:00`));
    assert.equal((end - scheduled_start) / HOUR, hours);
  });
}

test('moving a job to another day takes its end along by the clock', () => {
  const shift = { scheduled_start: at('2027-03-10T22:00'), scheduled_end: at('2027-03-11T06:00') };
  assert.equal(endForNewStart(shift, at('2027-03-13T22:00')), at('2027-03-14T06:00'));
});

for (const [day, time] of [
  ['2027-01-11', '17:00'],
  ['2027-01-12', '00:30'],
]) {
  test(`a shift from Monday 22:00 to Tuesday 02:00 is today’s, and not overdue, on ${day} ${time}`, () => {
    const order = anOrder({
      scheduled_start: at('2027-01-11T22:00'),
      scheduled_end: at('2027-01-12T02:00'),
    });
    const now = at(`${day}T${time}`);
    assert.deepEqual([isDueToday(order, now), isOverdue(order, now)], [true, false]);
  });
}

test('a task with only a date is due at the day’s end, and one with none is upcoming', () => {
  const groupOf = (due_at, now) => taskGroupOf({ path: 'tasks/t', done: false, due_at }, at(now));
  const due = wholeDayDue(at('2027-01-11T09:00'));
  assert.deepEqual(
    [
      groupOf(due, '2027-01-11T23:59'),
      groupOf(due, '2027-01-12T00:00'),
      groupOf(null, '2027-01-12T00:00'),
    ],
    ['today', 'overdue', 'upcoming'],
  );
});

for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`an expiry on 2027-03-01 shows as 1 March in ${zone}`, () => {
    process.env.TZ = zone;
    assert.equal(
      createFormat({ t: () => 'en-US', currency: 'USD' }).calendarDate('2027-03-01'),
      'Mar 1, 2027',
    );
  });
}

test('a file is valid through its expiry day', () => {
  const states = ['2027-01-29', '2027-01-30', '2027-03-01', '2027-03-02'].map(
    (today) => expiryOf({ expires_on: '2027-03-01' }, today).state,
  );
  assert.deepEqual(states, ['valid', 'expiring', 'today', 'expired']);
});

test('quiet hours follow their own zone and may span midnight', () => {
  const night = { from: '22:00', to: '06:00', zone: 'America/New_York' };
  assert.deepEqual(
    ['20:59', '21:00', '04:59', '05:00'].map((time) => isQuietAt(night, at(`2027-01-11T${time}`))),
    [false, true, true, false],
  );
  assert.equal(isQuietAt({ ...night, zone: 'Nowhere' }, 0), false);
});
