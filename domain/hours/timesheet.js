import { placeIdOf } from '../schedule/jobs.js';
import { sumOf } from '../shared/sums.js';
import { groupBy, unique } from '../shared/values.js';
import { calendarDateIn } from '../time/zones.js';
import { totalOf } from './hours.js';

/**
 * One person's period laid out, from their `visits` in it and their `days` from `hoursOf`. A visit
 * is an entry of each day on which it counts, with that `time`, or else of its first day.
 */
export const timesheetOf = ({ period, zone, days, visits }) => {
  const entries = visits.flatMap((visit) => {
    const counted = days.filter(({ by_visit }) => by_visit[visit.id]);
    const [, first] = [period.first_day, calendarDateIn(zone, visit.dated_at)].sort();
    return counted.length > 0
      ? counted.map(({ day, by_visit }) => ({ day, visit, time: by_visit[visit.id] }))
      : { day: first, visit, time: 0 };
  });
  const [entriesOn, figuresOn] = [entries, days].map((each) => groupBy(each, ({ day }) => day));

  return {
    days: unique([...entriesOn.keys(), ...figuresOn.keys()])
      .sort()
      .map((day) => ({
        id: day,
        entries: entriesOn.get(day) ?? [],
        ...totalOf(figuresOn.get(day) ?? []),
      })),
    buildings: [...groupBy(entries, ({ visit }) => placeIdOf(visit))]
      .map(([id, there]) => ({
        id,
        place: there[0].visit,
        time: sumOf(there, ({ time }) => time),
      }))
      .filter(({ time }) => time > 0)
      .sort((a, b) => b.time - a.time),
  };
};
