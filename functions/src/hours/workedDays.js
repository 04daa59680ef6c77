import { hoursOf, totalOf } from '../../../domain/hours/hours.js';
import { visitQueriesFor } from '../../../domain/hours/queries.js';
import { LONGEST_TRAVEL, isCounted } from '../../../domain/hours/stretches.js';
import { findStored } from '../../../domain/records/stored.js';
import { daysOf } from '../../../domain/schedule/spans.js';
import { same } from '../../../domain/shared/values.js';
import { DAY } from '../../../domain/time/durations.js';
import { calendarDateIn } from '../../../domain/time/zones.js';
import { stamped } from '../shared/firestore.js';

const timesOn = async (db, span, userId) => {
  // Overtime is not asked for, so the week may as well begin here, and no earlier visit is read.
  const part = { ...span, week_starts_on: new Date(span.first_day).getUTCDay() };
  const rows = hoursOf(await findStored(db, Object.values(visitQueriesFor([part], userId))), part);
  return [...daysOf(span)].map((day) => ({
    day,
    time_by: { [userId]: totalOf(rows.filter((row) => row.day === day)).total },
  }));
};

/** Counts again the days of the past week that a visit touches. */
export const keepWorkedDays = async ({ db, company: { zone } }, { before, after }) => {
  const counted = [before, after].filter((visit) => visit && isCounted(visit));
  const times = counted.flatMap(({ arrived_at, left_at }) => [arrived_at, left_at]);
  const from = Math.max(Math.min(...times) - LONGEST_TRAVEL, Date.now() - 7 * DAY);
  const to = Math.min(Math.max(...times) + LONGEST_TRAVEL, Date.now());
  if (from > to) return;
  const span = { zone, first_day: calendarDateIn(zone, from), last_day: calendarDateIn(zone, to) };

  // A whole shift shares one document, so it is never locked. Whoever wrote last looks again instead.
  for (let written = null; ;) {
    const days = await timesOn(db, span, after.user_id);
    if (same(days, written)) return;
    for (const each of days)
      await db.doc(`workedDays/${each.day}`).set(stamped(each), { merge: true });
    written = days;
  }
};
