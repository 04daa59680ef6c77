import { kindNameOf } from '../../../domain/records/paths.js';
import { stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

export const counterPathOf = (collection) => `system/numbers/counters/${collection}`;

export const giveNumber = ({ db }, path) =>
  retryOnContention(async () => {
    const [counter, record] = await db.getAll(
      db.doc(counterPathOf(kindNameOf(path))),
      db.doc(path),
    );
    if (record.get('number') !== null) return;
    const number = (counter.get('last') ?? 0) + 1;
    await writeIfUnchanged(db.batch(), counter, { last: number })
      .update(record.ref, stamped({ number }))
      .commit();
  });
