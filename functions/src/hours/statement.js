import { outstandingIn } from '../../../domain/hours/payroll.js';
import { approvalQueriesFor } from '../../../domain/hours/queries.js';
import { ID_PATTERN } from '../../../domain/records/paths.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { checkedPeriod } from '../../../domain/time/periods.js';
import { readAll, readRecord } from '../shared/firestore.js';
import { carryoverPathOf } from './carryovers.js';
import { queryOf } from './reading.js';

/**
 * One person's `approved` Lines that touch a period, and the `differences` from them. An approval
 * holds everyone's hours, so field staff cannot read it themselves.
 */
export const statement = async ({ db }, { user_id, ...request }) => {
  const period = checkedPeriod(request);
  if (typeof user_id !== 'string' || !ID_PATTERN.test(user_id)) throw new Problem('invalid');
  const touches = ({ first_day, last_day }) =>
    first_day <= period.last_day && last_day >= period.first_day;
  const theirs = (lines) => lines.filter((line) => line.user_id === user_id && touches(line));

  const found = await readAll(queryOf(db, approvalQueriesFor(period).approvals));
  const approvals = found.filter(touches);
  const carryovers = await Promise.all(
    approvals.map(({ id }) => readRecord(db, carryoverPathOf(id, user_id))),
  );
  return {
    approved: theirs(approvals.flatMap(({ lines }) => lines)),
    differences: theirs(
      carryovers.filter(Boolean).flatMap((each) => [...each.carried, ...outstandingIn(each)]),
    ),
  };
};
