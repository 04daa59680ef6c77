import { recordOf } from '../../../domain/records/stored.js';
import { stamped } from '../shared/firestore.js';

/** A file becomes history once its successor's bytes are in. */
export const followRenewal = async ({ db }, { before, after }) => {
  const hasArrived = after.upload_state === 'uploaded' && before?.upload_state !== 'uploaded';
  if (!hasArrived || !after.replaces_id) return;
  await db.runTransaction(async (transaction) => {
    const read = async (id) => id && recordOf(await transaction.get(db.doc(`files/${id}`)));
    const earlier = await read((await read(after.id))?.replaces_id);
    if (earlier?.successor_id === after.id && !earlier.superseded) {
      transaction.update(db.doc(earlier.path), stamped({ superseded: true }));
    }
  });
};
