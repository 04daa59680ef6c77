import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../domain/time/durations.js';
import { calendarDateIn, clockTimeIn } from '../../domain/time/zones.js';

// With changes at midnight, by half an hour, and at the very end of a UTC day.
const CLOCK_CHANGES = {
  'America/Chicago': ['2026-03-08', '2026-11-01'],
  'America/Santiago': ['2026-04-05', '2026-09-06'],
  'Australia/Lord_Howe': ['2026-04-05', '2026-10-04'],
  'Asia/Jerusalem': ['2026-03-27', '2026-10-25'],
};

test('dates and times agree with Intl on the days around a change of the clocks', () => {
  for (const [timeZone, days] of Object.entries(CLOCK_CHANGES)) {
    const intl = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (const change of days.map(Date.parse)) {
      for (let at = change - 2 * DAY; at < change + 2 * DAY; at += 30 * MINUTE) {
        for (const time of [at - 0.001, at]) {
          const reading = `${calendarDateIn(timeZone, time)} ${clockTimeIn(timeZone, time)}`;
          assert.equal(reading, intl.format(time));
        }
      }
    }
  }
});
