import { digestOf, outstandingIn, payrollOf } from '../../../domain/hours/payroll.js';
import { approvalQueriesFor } from '../../../domain/hours/queries.js';
import { recordOf } from '../../../domain/records/stored.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { pick, unique } from '../../../domain/shared/values.js';
import { checkedPeriod, isSamePeriod } from '../../../domain/time/periods.js';
import { created } from '../shared/firestore.js';
import { carryoverPathOf, writeCarryover } from './carryovers.js';
import { readEach, readVisits } from './reading.js';

/**
 * Stores a period's hours as the server counts them, if they are what the caller saw. It is one
 * transaction, so a visit that arrives meanwhile is either in it or a difference from it.
 */
export const approve = ({ db, company: { zone } }, request, actor) => {
  const period = checkedPeriod(request);
  return db.runTransaction(async (transaction) => {
    const found = await readEach(db, transaction, approvalQueriesFor(period));
    const payrollWith = (visits) =>
      payrollOf(period, { ...found, visits }, { zone, now: Date.now() });

    // What the days alone decide is decided before any visit is read.
    const known = payrollWith([]);
    if (known.isApproved && digestOf(known) === request.digest) return;
    if (known.obstacle) throw new Problem(known.obstacle);

    const payroll = payrollWith(await readVisits(db, transaction, known.parts));
    if (payroll.obstacle) throw new Problem(payroll.obstacle);
    if (digestOf(payroll) !== request.digest) throw new Problem('hoursChanged');

    transaction.create(
      db.doc(`approvals/${period.first_day}`),
      created({
        ...pick(payroll.parts[0], ['first_day', 'last_day', 'zone', 'week_starts_on']),
        approved_by: actor.id,
        lines: payroll.lines.filter(({ carried_from }) => !carried_from),
        carried: payroll.lines.filter(({ carried_from }) => carried_from),
      }),
    );
    for (const each of found.openCarryovers) {
      const taken = outstandingIn(each).map((line) => ({ ...line, carried_in: period.first_day }));
      writeCarryover(db, transaction, { ...each, carried: [...each.carried, ...taken] });
    }
  });
};

/** Undoes an approval that was a mistake. What it had carried is outstanding again. */
export const withdraw = ({ db }, request, actor) => {
  const period = checkedPeriod(request);
  return db.runTransaction(async (transaction) => {
    const { approvals, ownCarryovers } = await readEach(
      db,
      transaction,
      approvalQueriesFor(period),
    );
    const approval = approvals.find((each) => isSamePeriod(each, period));
    if (!approval) return;
    if (ownCarryovers.some(({ carried }) => carried.length > 0))
      throw new Problem('alreadyCarried');

    const paths = approval.carried.map((line) => carryoverPathOf(line.carried_from, line.user_id));
    const sources = await Promise.all(unique(paths).map((path) => transaction.get(db.doc(path))));
    for (const each of sources.map(recordOf)) {
      const carried = each.carried.filter(({ carried_in }) => carried_in !== approval.id);
      writeCarryover(db, transaction, { ...each, carried });
    }
    for (const { path } of [approval, ...ownCarryovers]) transaction.delete(db.doc(path));
    transaction.create(
      db.collection('adminLog').doc(),
      created({
        action: 'withdrawApproval',
        actor_id: actor.id,
        user_id: approval.approved_by,
        role: null,
        ...period,
      }),
    );
  });
};
