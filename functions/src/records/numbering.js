import { kindNameOf } from '../../../domain/paths.js';
import { stamped, untilUnraced, writeIfUnchanged } from '../shared/store.js';

export const counterPathOf = (collection) => `system/numbers/counters/${collection}`;

export const giveNumber = ({ db }, path) =>
  untilUnraced(async () => {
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
