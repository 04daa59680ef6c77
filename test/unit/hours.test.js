import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { clockChangeIn, hoursOf, linesOf, totalOf } from '../../domain/hours/hours.js';
import { payPeriodOn } from '../../domain/hours/payPeriods.js';
import { inHours } from '../../domain/hours/stretches.js';
import { flagsOf } from '../../domain/jobs/visitFlags.js';
import { spanFrom } from '../../domain/schedule/spans.js';
import { mapValues } from '../../domain/shared/values.js';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { HOUR, MINUTE } from '../../domain/time/durations.js';
import { checkedPeriod, monthOf } from '../../domain/time/periods.js';
import { aVisit, at, zone } from '../support/hours.js';

const year = { first_day: '2027-01-01', last_day: '2027-12-31', zone, week_starts_on: 0 };
const hoursIn = (visits, period = year) => mapValues(totalOf(hoursOf(visits, period)), inHours);
const onMonday = (from, to, facts) =>
  aVisit('maria', `2027-01-11 ${from}`, `2027-01-11 ${to}`, facts);

test('Saturday 22:00 to Sunday 02:00 is two hours in each week', () => {
  const days = hoursOf([aVisit('maria', '2027-01-09 22:00', '2027-01-10 02:00')], year);
  assert.deepEqual(
    linesOf(days, year).map(({ week, on_site }) => [week, on_site]),
    [
      ['2027-01-03', 2 * HOUR],
      ['2027-01-10', 2 * HOUR],
    ],
  );
});

test('22:00 to 06:00 is 7 hours when the clocks go forward, and 9 when they go back', () => {
  const nights = [
    aVisit('maria', '2027-03-13 22:00', '2027-03-14 06:00'),
    aVisit('maria', '2027-11-06 22:00', '2027-11-07 06:00'),
  ];
  assert.deepEqual(
    nights.map((visit) => [hoursIn([visit]).total, clockChangeIn(zone, visit)]),
    [
      [7, HOUR],
      [9, -HOUR],
    ],
  );
});

test('a weekend on the clock is flagged, and in no total unless it is accepted', () => {
  const visit = aVisit('maria', '2027-01-08 18:00', '2027-01-11 18:05');
  assert.deepEqual([flagsOf(visit), hoursIn([visit]).total], [['long'], 0]);
  assert.equal(hoursIn([{ ...visit, accepted: ['long'] }]).total, 72.08);
});

test('travel counts up to an hour, and a break up to 20 minutes', () => {
  const between = (back, site_id) =>
    hoursIn([onMonday('08:00', '09:00'), onMonday(back, '12:00', { site_id })]).between;
  assert.deepEqual(
    [between('10:00', 'annex'), between('10:01', 'annex'), between('09:20'), between('09:21')],
    [1, 0, 0.33, 0],
  );
});

test('hours are summed before they are rounded', () => {
  const thirds = ['08', '12', '16'].map((hour) => onMonday(`${hour}:00`, `${hour}:20`));
  assert.equal(hoursIn(thirds).total, 1);
});

const dateInZone = new Intl.DateTimeFormat('en-CA', { timeZone: zone });

/** Walks the clock, and shares nothing with what it checks. */
const countByMinute = (visits, { first_day, last_day, week_starts_on }) => {
  const sound = visits.filter(({ arrived_at, left_at, accepted }) => {
    const isBelievable = left_at - arrived_at <= 16 * HOUR || accepted.length > 0;
    return left_at > arrived_at && isBelievable;
  });
  const typeAt = (time) => {
    if (sound.some((each) => each.arrived_at <= time && time < each.left_at)) return 'on_site';
    const left = Math.max(...sound.map(({ left_at }) => left_at).filter((each) => each <= time));
    const back = Math.min(
      ...sound.map(({ arrived_at }) => arrived_at).filter((each) => each > time),
    );
    const stayed = sound.some((a) =>
      sound.some((b) => a.left_at === left && b.arrived_at === back && a.site_id === b.site_id),
    );
    return back - left <= (stayed ? 20 : 60) * MINUTE ? 'between' : null;
  };
  const [days, times] = [{}, sound.flatMap((each) => [each.arrived_at, each.left_at])];
  let [day, minutes] = [null, 0];
  for (let time = Math.min(...times); time < Math.max(...times); time += MINUTE) {
    const today = !day || time % HOUR === 0 ? dateInZone.format(time) : day;
    if (today !== day && new Date(today).getUTCDay() === week_starts_on) minutes = 0;
    day = today;
    const type = typeAt(time);
    if (type) minutes += 1;
    if (!type || day < first_day || day > last_day) continue;
    days[day] ??= { on_site: 0, between: 0, overtime: 0 };
    days[day][type] += MINUTE;
    if (minutes > 40 * 60) days[day].overtime += MINUTE;
  }
  return days;
};

test('hours agree with a minute-by-minute count', () => {
  const minutes = (min, max) => fc.integer({ min, max });
  const step = fc.record({
    gap: fc.oneof(minutes(-300, 90), minutes(0, 900), fc.constantFrom(0, 20, 21, 60, 61)),
    length: fc.oneof(minutes(-30, 1100), minutes(400, 900)),
    site_id: fc.constantFrom('tower', 'annex', null),
    accepted: fc.constantFrom([], ['long']),
  });
  const steps = fc.array(step, { minLength: 8, maxLength: 24 });
  const cases = fc.record({
    start: fc.constantFrom('2027-01-07', '2027-03-10', '2027-11-03', '2027-12-28'),
    people: fc.record({ maria: steps, jose: steps }),
    skipped: minutes(0, 5),
    length: minutes(1, 12),
    week_starts_on: minutes(0, 6),
  });
  const seen = { overtime: 0, between: 0 };

  const agrees = ({ start, people, skipped, length, week_starts_on }) => {
    const visits = mapValues(people, (theirs, id) => {
      let time = at(`${start} 06:00`);
      return theirs.map(({ gap, length: stay, ...facts }) =>
        aVisit(id, (time += gap * MINUTE), (time += stay * MINUTE), facts),
      );
    });
    const period = {
      ...spanFrom(shiftCalendarDate(start, skipped), length),
      zone,
      week_starts_on,
    };
    const rows = hoursOf(Object.values(visits).flat().reverse(), period);
    for (const [id, theirs] of Object.entries(visits)) {
      const days = rows
        .filter(({ user_id }) => user_id === id)
        .map(({ day, on_site, between, overtime }) => [day, { on_site, between, overtime }]);
      assert.deepEqual(Object.fromEntries(days), countByMinute(theirs, period));
    }
    for (const figure of Object.keys(seen)) seen[figure] += totalOf(rows)[figure] > 0;
  };
  fc.assert(fc.property(cases, agrees), { seed: Number(process.env.SEED ?? 20), numRuns: 60 });
  assert.ok(seen.overtime > 15 && seen.between > 15, JSON.stringify(seen));
});

test('each usual pay period holds its day', () => {
  const on = (day, pay_period) =>
    Object.values(
      payPeriodOn(day, { pay_period, week_starts_on: 1, period_starts_on: '2027-01-06' }),
    ).join(' ');
  assert.equal(on('2027-01-10', 'weekly'), '2027-01-04 2027-01-10');
  assert.equal(on('2027-01-17', 'biweekly'), '2027-01-04 2027-01-17');
  assert.equal(on('2027-01-03', 'biweekly'), '2026-12-21 2027-01-03');
  assert.equal(on('2027-02-15', 'semimonthly'), '2027-02-01 2027-02-15');
  assert.equal(on('2028-02-16', 'semimonthly'), '2028-02-16 2028-02-29');
  assert.equal(on('2027-04-30', 'monthly'), '2027-04-01 2027-04-30');
});

test('a period is at most a year, and runs forward', () => {
  const until = (last_day) => () => checkedPeriod({ ...monthOf('2027-03-01'), last_day });
  assert.doesNotThrow(until('2028-02-29'));
  assert.throws(until('2028-03-01'), { code: 'periodTooLong' });
  assert.throws(until('2027-02-28'), { code: 'periodReversed' });
  assert.throws(until('2027-04-31'), { code: 'invalid' });
});
