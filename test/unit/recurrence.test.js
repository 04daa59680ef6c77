import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { planSeries, shiftOn } from '../../domain/schedule/recurrence.js';

// The server's own zone must play no part.
process.env.TZ = 'Asia/Tokyo';

const ZONE = 'America/Chicago';
const at = (time) => new Date(time).getTime();

/** Every day that a series is made for when the sweep runs twice a day. */
const daysMade = (first, rule, span) => {
  const series = { first_at: at(first), ...rule };
  const days = [];
  for (let now = series.first_at; now < series.first_at + span * DAY; now += DAY / 2) {
    const plan = planSeries(series, now, ZONE);
    series.made_through = plan.madeThrough;
    days.push(...plan.days);
  }
  return days;
};

test('a nightly 22:00 repeat from 13 to 15 March 2027 is three orders, each at 22:00', () => {
  const sample = {
    scheduled_start: at('2027-03-13T22:00-06:00'),
    scheduled_end: at('2027-03-14T06:00-05:00'),
  };
  const shifts = daysMade(
    sample.scheduled_start,
    { repeat: 'daily', ends_on: '2027-03-15' },
    30,
  ).map((day) => shiftOn(day, sample, ZONE));
  assert.deepEqual(
    shifts.map((shift) => shift.scheduled_start),
    ['2027-03-13T22:00-06:00', '2027-03-14T22:00-05:00', '2027-03-15T22:00-05:00'].map(at),
  );
  assert.deepEqual(
    shifts.map((shift) => (shift.scheduled_end - shift.scheduled_start) / HOUR),
    [7, 8, 8],
  );
});

test('monthly on the 31st falls on a short month’s last day', () => {
  assert.deepEqual(daysMade('2027-01-31T22:00-06:00', { repeat: 'monthly' }, 100), [
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('every second week keeps its weekday through a change of the clocks', () => {
  assert.deepEqual(daysMade('2027-03-01T22:00-06:00', { repeat: 'fortnightly' }, 20), [
    '2027-03-01',
    '2027-03-15',
    '2027-03-29',
  ]);
});

test('chosen weekdays are made 14 days ahead and no further', () => {
  assert.deepEqual(
    daysMade('2027-01-10T09:00-06:00', { repeat: 'weekdays', weekdays: [1, 0] }, 0.5),
    ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18', '2027-01-24'],
  );
});

test('a series that begins months ahead has its first order at once', () => {
  assert.deepEqual(
    planSeries({ repeat: 'daily', first_at: at('2027-06-01T22:00-05:00') }, at('2027-01-11'), ZONE)
      .days,
    ['2027-06-01'],
  );
});
