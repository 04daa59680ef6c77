import { hoursOf, linesOf, netLines } from '../../../domain/hours/hours.js';
import { isFlagged, outstandingIn, visitsIn } from '../../../domain/hours/payroll.js';
import { approvalQueriesFor } from '../../../domain/hours/queries.js';
import { LONGEST_TRAVEL } from '../../../domain/hours/stretches.js';
import { isOpen } from '../../../domain/jobs/visits.js';
import { recordOf } from '../../../domain/records/stored.js';
import { differingFields, pick } from '../../../domain/shared/values.js';
import { DAY } from '../../../domain/time/durations.js';
import { calendarDateIn } from '../../../domain/time/zones.js';
import { readAll, stamped } from '../shared/firestore.js';
import { queryOf, readVisits } from './reading.js';

const FIELDS = ['user_id', 'first_day', 'last_day', 'lines', 'carried', 'unchecked'];

export const carryoverPathOf = (approvalId, userId) => `carryovers/${approvalId}-${userId}`;

export const writeCarryover = (db, transaction, carryover) =>
  transaction.set(
    db.doc(carryoverPathOf(carryover.first_day, carryover.user_id)),
    stamped({
      ...pick(carryover, FIELDS),
      is_open: carryover.unchecked > 0 || outstandingIn(carryover).length > 0,
    }),
  );

const recount = (db, { id, path }, user_id) =>
  db.runTransaction(async (transaction) => {
    const refs = [path, carryoverPathOf(id, user_id)].map((each) => db.doc(each));
    const [approval, stored] = (await transaction.getAll(...refs)).map(recordOf);
    if (!approval) return;
    const visits = await readVisits(db, transaction, [approval], user_id);
    const counted = {
      lines: netLines(
        linesOf(hoursOf(visits, approval), approval),
        approval.lines.filter((line) => line.user_id === user_id),
      ),
      unchecked: visitsIn(approval, approval.zone, visits).filter(
        (visit) => isOpen(visit) || isFlagged(visit),
      ).length,
    };
    const carryover = stored ?? { ...approval, user_id, lines: [], carried: [], unchecked: 0 };
    if (differingFields(carryover, counted).length > 0)
      writeCarryover(db, transaction, { ...carryover, ...counted });
  });

/**
 * Notes how a visit has changed any approved period, so that the next approval finds its
 * differences without reading history.
 */
export const keepCarryovers = async ({ db, company }, { before, after }) => {
  const times = [before, after].flatMap((each) => [each?.dated_at, each?.left_at]).filter(Boolean);
  const dayOf = (time) => calendarDateIn(company.zone, time);
  const reach = {
    first_day: dayOf(Math.min(...times) - LONGEST_TRAVEL),
    // It can move overtime until its workweek ends.
    last_day: dayOf(Math.max(...times) + 8 * DAY),
  };
  if (reach.first_day >= dayOf(Date.now())) return;
  for (const approval of await readAll(queryOf(db, approvalQueriesFor(reach).approvals))) {
    if (approval.first_day <= reach.last_day) await recount(db, approval, after.user_id);
  }
};
