import { kindNameOf } from '../records/paths.js';
import { groupBy, indexById } from '../shared/values.js';
import { workingDayOf } from '../time/workingDays.js';

/**
 * All that decides which orders are wanted.
 *
 * @typedef {object} Schedule
 * @property {string} zone
 * @property {number} now
 * @property {string} today The working day.
 * @property {Map<string, object>} series By id, as are `profiles`, `clients` and `sites`.
 * @property {Map<string, object[]>} absences By person, the latest decided first.
 * @property {object[]} closures
 * @property {boolean} hasAllStaff Every active person is among its `profiles`.
 */

export const decidedAt = (absence) => absence.decided_at ?? absence.created_at;

/** Phones hold no profile of a former employee. */
export const hasLeft = ({ profiles, hasAllStaff }, id) =>
  profiles.has(id) ? !profiles.get(id).active : hasAllStaff;

/** The Schedule that some records of those kinds make. */
export const scheduleOf = (records, { zone, now, hasAllStaff = false }) => {
  const byKind = groupBy(
    records.filter(({ deleted }) => !deleted),
    ({ path }) => kindNameOf(path),
  );
  const all = (kind) => byKind.get(kind) ?? [];
  const byId = (kind) => indexById(all(kind));
  const absences = all('absences').sort(
    (a, b) => decidedAt(b) - decidedAt(a) || (a.id < b.id ? -1 : 1),
  );
  return {
    zone,
    now,
    hasAllStaff,
    today: workingDayOf(zone, now),
    series: byId('series'),
    profiles: byId('profiles'),
    clients: byId('clients'),
    sites: byId('sites'),
    absences: groupBy(absences, ({ user_id }) => user_id),
    closures: all('closures'),
  };
};
