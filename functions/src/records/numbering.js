import pLimit from 'p-limit';
import { kindNameOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';
import { inactiveCrewOf, leaveOffCrew } from './activeCrew.js';

export const counterPathOf = (collection) => `system/numbers/counters/${collection}`;

// Within one process, waiting a turn for the counter is quicker than racing for it.
const inTurn = pLimit(1);

/**
 * Commits a batch that takes `count` numbers in a row, so that none is skipped or given twice.
 * `write` adds the numbered records to it. It can lose a race, as `writeIfUnchanged` can.
 */
export const commitNumbered = (db, batch, { collection, count, write }) =>
  inTurn(async () => {
    const counter = await db.doc(counterPathOf(collection)).get();
    const last = counter.get('last') ?? 0;
    await write(last + 1);
    await writeIfUnchanged(batch, counter, { last: last + count }).commit();
  });

/** Nobody hears of a record before its number, so this is also when its crew is put right. */
export const giveNumber = (server, path) =>
  retryOnContention(async () => {
    const { db } = server;
    const snapshot = await db.doc(path).get();
    if (snapshot.get('number') !== null) return;
    const record = recordOf(snapshot);
    const inactive = await inactiveCrewOf(db, record);
    const batch = db.batch();
    const write = async (number) => {
      writeIfUnchanged(batch, snapshot, stamped({ number }));
      if (inactive.length > 0) await leaveOffCrew(server, batch, { ...record, number }, inactive);
    };
    await commitNumbered(db, batch, { collection: kindNameOf(path), count: 1, write });
  });
