import { visitWritesFor } from '../../../domain/jobs/visitRecords.js';
import { TIMES, hasTime, reconciled, withTappedVisit } from '../../../domain/jobs/visits.js';
import { recordOf } from '../../../domain/records/stored.js';
import { differingFields, pick, same } from '../../../domain/shared/values.js';
import { DAY } from '../../../domain/time/durations.js';
import { findAll, retryOnContention, stamped, writeIfUnchanged } from '../shared/firestore.js';

const WATCHED = [...TIMES, 'overlaps'];

const endOf = (visit) => visit.left_at ?? (hasTime(visit) ? Date.now() : visit.dated_at);

const snapshotsAround = (db, userId, from, to) => {
  const theirs = db.collection('visits').where('user_id', '==', userId);
  return findAll([
    theirs
      .where('dated_at', '>=', new Date(from - DAY))
      .where('dated_at', '<=', new Date(to + DAY)),
    theirs.where('is_open', '==', true),
  ]);
};

/** Changes a visit's record and its order together, unless either has changed since it was read. */
const amend = async (db, snapshot, changes) => {
  const orderSnapshot = await db.doc(`workOrders/${snapshot.get('order_id')}`).get();
  const order = recordOf(orderSnapshot);
  const visit = order?.visits.find(({ id }) => id === snapshot.id);
  if (!visit) return;
  const patch = pick(withTappedVisit(order, { ...visit, ...changes }), ['visits']);
  const batch = writeIfUnchanged(db.batch(), orderSnapshot, stamped(patch));
  const [write] = visitWritesFor(order, patch);
  if (write) await writeIfUnchanged(batch, snapshot, stamped(write.patch)).commit();
};

/**
 * Settles what no one order can know: that its visitor went on to another job, or was in two places
 * at once. A person's jobs reach the server in any order, and from any phone.
 */
export const reconcileVisits = async ({ db }, { before, after }) => {
  if (before && same(pick(before, WATCHED), pick(after, WATCHED))) return;
  const timed = [before, after].filter((visit) => visit && hasTime(visit));
  if (timed.length === 0) return;
  const times = timed.flatMap((visit) => [visit.arrived_at, endOf(visit)]);
  const [from, to] = [Math.min(...times), Math.max(...times)];

  await retryOnContention(async () => {
    const snapshots = await snapshotsAround(db, after.user_id, from, to);
    const visits = snapshots.map(recordOf);
    for (const [index, wanted] of reconciled(visits).entries()) {
      const visit = visits[index];
      const fields = differingFields(visit, wanted);
      // The others were read only as neighbours, and have neighbours of their own that were not.
      const isConcerned = visit.id === after.id || (visit.dated_at <= to && endOf(visit) >= from);
      if (isConcerned && fields.length > 0) await amend(db, snapshots[index], pick(wanted, fields));
    }
  });
};
