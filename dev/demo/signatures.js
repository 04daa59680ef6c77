import { checklistOf } from '../../domain/jobs/checklist.js';
import { orderFingerprints } from '../../domain/signatures/orders.js';
import { withPoint } from '../../domain/signatures/signature.js';
import { MINUTE } from '../../domain/time/durations.js';
import { readAll, readRecord, stamped } from '../../functions/src/shared/firestore.js';

const word = (left, loops) =>
  Array.from({ length: loops * 20 }, (_, step) => {
    const turn = (step / 10) * Math.PI;
    const height = step < 20 ? 80 : 24 + 12 * Math.sin(turn / 2.7);
    const rise = height * (1 - Math.cos(turn));
    return { x: left + 6 * turn + 17 * Math.sin(turn) + rise / 4, y: 228 - rise - turn / 2 };
  }).reduce((drawing, point) => withPoint(drawing, point), '');

/** Loops that pass for a name. */
export const SCRAWL = word(60, 4) + word(280, 6);

export const signOrder = async ({ db }, path, name) => {
  const order = await readRecord(db, path);
  const [ticks, photos] = await Promise.all(
    ['ticks', 'photos'].map((part) => readAll(db.collection(`${path}/${part}`))),
  );
  const covers = orderFingerprints({ order, checklist: checklistOf(order, ticks), photos });
  const signature = { name, covers, drawing: SCRAWL, signed_at: order.completed_at - MINUTE };
  await db.doc(path).update(stamped({ signature }));
};
