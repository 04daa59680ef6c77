import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertDraft, convertOperation } from '../../conversions/convert.js';
import { STEPS } from '../../conversions/steps.js';
import { shiftOn } from '../../domain/schedule/recurrence.js';
import { nextDaysOf } from '../../domain/schedule/rules.js';
import { NEW_SERIES } from '../../domain/schedule/seriesActions.js';
import { pick } from '../../domain/shared/values.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { calendarDateIn, momentIn } from '../../domain/time/zones.js';
import { oldRecord } from '../support/format1.js';

const ZONE = 'America/Chicago';
process.env.TZ = ZONE;

const { id, path, made_through, ...recorded } = oldRecord('series/porter');

/** The calendar dates on which its first four jobs start. */
const datesOf = (series) =>
  nextDaysOf(series, '2026-12-01', 4)
    .map((day) => calendarDateIn(ZONE, shiftOn(day, series, ZONE).scheduled_start).slice(5))
    .join(' ');

const MONTHLY = { repeat: 'monthly' };
const SUNDAYS_AND_MONDAYS = { repeat: 'weekdays', weekdays: [0, 1], ends_on: '2027-01-17' };

for (const [clockTime, rule, dates] of [
  ['02:00', SUNDAYS_AND_MONDAYS, '01-10 01-11 01-17'],
  ['22:00', SUNDAYS_AND_MONDAYS, '01-10 01-11 01-17'],
  ['02:00', { repeat: 'daily', ends_on: '2027-01-11' }, '01-10 01-11'],
  ['02:00', { repeat: 'fortnightly' }, '01-10 01-24 02-07 02-21'],
  ['02:00', MONTHLY, '03-01 04-01 05-01 06-01'],
  ['02:00', MONTHLY, '01-29 02-28 03-29 04-29'],
  ['02:00', MONTHLY, '01-30 02-28 03-30 04-30'],
  ['02:00', MONTHLY, '01-31 02-28 03-31 04-30'],
  ['22:00', MONTHLY, '01-31 02-28 03-31 04-30'],
]) {
  const scheduled_start = momentIn(ZONE, `2027-${dates.slice(0, 5)}`, clockTime);
  const values = { ...recorded, scheduled_start, scheduled_end: null, ends_on: null, ...rule };

  test(`an old queued ${rule.repeat} job at ${clockTime} still starts on ${dates}`, () => {
    const create = { type: 'create', path, values: { ...values, first_at: scheduled_start } };
    const [{ values: series }] = convertOperation(STEPS, create, {});
    assert.equal(datesOf(series), dates);
    // Rules take a new series only with these.
    assert.deepEqual(pick(series, Object.keys(NEW_SERIES)), NEW_SERIES);
  });

  test(`an old draft of a ${rule.repeat} job at ${clockTime} still starts on ${dates}`, () => {
    const draft = convertDraft(STEPS, { route: { name: 'OrderForm' }, values, seen: {} });
    const addedByForm = { month_day: 'date', first_on: workingDayOf(ZONE, scheduled_start) };
    assert.equal(datesOf({ ...NEW_SERIES, ...addedByForm, ...draft.values }), dates);
  });
}
