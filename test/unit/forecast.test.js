import assert from 'node:assert/strict';
import { test } from 'node:test';
import { longWeeksWith } from '../../domain/hours/forecast.js';
import { candidatesFor } from '../../domain/schedule/availability.js';
import { HOUR } from '../../domain/time/durations.js';
import { aVisit, at, zone } from '../support/hours.js';
import { anOrder, personWith } from '../support/records.js';

const people = ['ana', 'bo'].map((id) => personWith('field', id));
const job = (date, hours, presentIds, facts) => {
  const scheduled_start = at(`2027-01-${date} 08:00`);
  const scheduled_end = scheduled_start + hours * HOUR;
  return anOrder({ id: `job-${date}`, scheduled_start, scheduled_end, presentIds, ...facts });
};

// Ana ran two hours over on Monday, when Bo did not come, and both are down for 24 more.
const jobs = [
  job(11, 10, ['ana', 'bo'], {
    status: 'completed',
    visits: [aVisit('ana', '2027-01-11 08:00', '2027-01-11 20:00')],
  }),
  ...[13, 14, 17].map((date) => job(date, 12, ['ana', 'bo'])),
];
const known = {
  ...{ jobs, zone, week_starts_on: 0, now: at('2027-01-12 12:00') },
  workedDays: [{ day: '2027-01-11', time_by: { ana: 12 * HOUR } }],
};
const longWeeksFor = (wanted, facts) => longWeeksWith([wanted], people, { ...known, ...facts });

test('what was worked counts without the orders that it was worked on', () => {
  const longWeeks = longWeeksFor(job(15, 5, []), { jobs: jobs.slice(1) });
  assert.deepEqual([...longWeeks], [['ana', 41 * HOUR]]);
});

test('someone would pass 40 hours by what they worked and are down for in that workweek', () => {
  assert.deepEqual([...longWeeksFor(job(15, 4, []))], []);
  assert.deepEqual([...longWeeksFor(job(15, 5, []))], [['ana', 41 * HOUR]]);
  assert.deepEqual([...longWeeksFor(job(15, 4, []), { week_starts_on: 1 })], [['ana', 52 * HOUR]]);
  assert.deepEqual([...longWeeksFor(jobs[1])], []);
});

test('they are offered as cover after those who would not', () => {
  const wanted = job(15, 5, []);
  const schedule = { series: new Map(), absences: new Map() };
  const ranked = candidatesFor([wanted], people, {
    jobs,
    history: [],
    schedule,
    longWeeks: longWeeksFor(wanted),
  });
  assert.deepEqual(
    ranked.map(({ person }) => person.id),
    ['bo', 'ana'],
  );
});
