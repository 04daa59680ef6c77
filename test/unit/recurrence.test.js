import assert from 'node:assert/strict';
import { test } from 'node:test';
import { series as kind } from '../../domain/kinds/series.js';
import { shiftOn } from '../../domain/schedule/recurrence.js';
import { nextDaysOf, ruleOn, withoutHistory } from '../../domain/schedule/rules.js';
import { NEW_SERIES } from '../../domain/schedule/seriesActions.js';
import { HOUR } from '../../domain/time/durations.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { LEAST_INPUT } from '../support/records.js';

// The server's own zone must play no part.
process.env.TZ = 'Asia/Tokyo';

const ZONE = 'America/Chicago';
const at = (time) => new Date(time).getTime();
const seriesWith = (rule) => ({
  ...NEW_SERIES,
  ...kind.schema.cast({ ...LEAST_INPUT.series, ...rule }),
});
const daysFrom = (first_on, rule, count) =>
  nextDaysOf(seriesWith({ first_on, ...rule }), '2027-01-01', count).join(' ');

test('a nightly 22:00 repeat from 13 to 15 March 2027 is three orders, each at 22:00', () => {
  const sample = {
    scheduled_start: at('2027-03-13T22:00-06:00'),
    scheduled_end: at('2027-03-14T06:00-05:00'),
  };
  const shifts = daysFrom('2027-03-13', { repeat: 'daily', ends_on: '2027-03-15' }, 30)
    .split(' ')
    .map((day) => shiftOn(day, sample, ZONE));
  assert.deepEqual(
    shifts.map((shift) => shift.scheduled_start),
    ['2027-03-13T22:00-06:00', '2027-03-14T22:00-05:00', '2027-03-15T22:00-05:00'].map(at),
  );
  assert.deepEqual(
    shifts.map((shift) => (shift.scheduled_end - shift.scheduled_start) / HOUR),
    [7, 8, 8],
  );
});

test('a working day runs from 04:00 to 04:00, and a start that spring skips stays in it', () => {
  const dayOf = (time) => workingDayOf(ZONE, at(time));
  assert.deepEqual(['2027-01-12T03:59-06:00', '2027-01-12T04:00-06:00'].map(dayOf), [
    '2027-01-11',
    '2027-01-12',
  ]);
  const sample = { scheduled_start: at('2027-01-12T02:30-06:00'), scheduled_end: null };
  assert.equal(shiftOn('2027-03-13', sample, ZONE).scheduled_start, at('2027-03-14T03:30-05:00'));
});

const PATTERNS = [
  ['2027-01-10', { repeat: 'weekdays', weekdays: [1, 0] }, '2027-01-10 2027-01-11 2027-01-17'],
  ['2027-03-01', { repeat: 'fortnightly' }, '2027-03-01 2027-03-15 2027-03-29'],
  ['2027-01-31', { repeat: 'monthly' }, '2027-01-31 2027-02-28 2027-03-31'],
  ['2027-01-02', { repeat: 'monthly', month_day: 'weekday' }, '2027-01-02 2027-02-06 2027-03-06'],
  ['2027-01-30', { repeat: 'monthly', month_day: 'weekday' }, '2027-01-30 2027-02-27 2027-03-27'],
  [
    '2027-02-26',
    { repeat: 'monthly', month_day: 'lastWeekday' },
    '2027-02-26 2027-03-26 2027-04-30',
  ],
  ['2027-01-02', { repeat: 'quarterly', month_day: 'weekday' }, '2027-01-02 2027-04-03 2027-07-03'],
  ['2027-08-31', { repeat: 'halfYearly' }, '2027-08-31 2028-02-29 2028-08-31'],
  ['2032-02-29', { repeat: 'yearly' }, '2032-02-29 2033-02-28 2034-02-28'],
];

for (const [first, rule, days] of PATTERNS) {
  test(`${JSON.stringify(rule)} from ${first}`, () => assert.equal(daysFrom(first, rule, 3), days));
}

test('a new rule that could never make an order is refused', () => {
  const mondays = { ...LEAST_INPUT.series, weekdays: [1], first_on: '2027-01-12' };
  const isValidTo = (ends_on) => kind.schema.isValidSync({ ...mondays, ends_on });
  assert.deepEqual(['2027-01-11', '2027-01-17', '2027-01-18'].map(isValidTo), [false, false, true]);
});

test('folding old changes into the first rule alters no day to come', () => {
  const change = (from, title, added) => ({ from, values: { title }, added, removed: [] });
  const changes = [
    change('2027-01-05', 'One', ['a']),
    change('2027-04-01', 'Two', ['b']),
    change('2027-01-06', 'Three', ['c']),
  ];
  const series = { ...seriesWith({}), changes };
  const folded = { ...series, ...withoutHistory(series, '2027-03-01') };
  assert.equal(folded.changes.length, 2);
  for (const day of ['2027-03-01', '2027-04-01']) {
    assert.deepEqual(ruleOn(folded, day), ruleOn(series, day));
  }
});
