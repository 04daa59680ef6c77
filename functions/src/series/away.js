import { recordOf } from '../../../domain/records/stored.js';
import { keepsAway } from '../../../domain/schedule/cover.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { findAll, whereAmong } from '../shared/firestore.js';
import { lastingTo } from './reading.js';

/** Those of some people who are away at the time `now`. */
export const awayAmong = async ({ db, company }, ids, now) => {
  const today = workingDayOf(company.zone, now);
  const found = await findAll(whereAmong(lastingTo(db, 'absences', today), 'user_id', ids));
  const absences = found.map(recordOf).filter((absence) => keepsAway(absence, today));
  return ids.filter((id) => absences.some(({ user_id }) => user_id === id));
};
