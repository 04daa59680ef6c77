import { worthOf } from '../../../domain/kinds/rfps.js';
import { collectionOf, rootOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { differingFields } from '../../../domain/shared/values.js';
import { stamped } from '../shared/firestore.js';

/** Keeps on an RFP what its accepted bids come to, so that one query sums a stage. */
export const revalueRfp = async ({ db }, { before, after }) => {
  if (before?.status !== 'accepted' && after.status !== 'accepted') return;
  await db.runTransaction(async (transaction) => {
    const rfp = recordOf(await transaction.get(db.doc(rootOf(after.path))));
    if (!rfp || rfp.deleted) return;
    const { docs } = await transaction.get(db.collection(collectionOf(after.path)));
    const worth = worthOf(rfp, docs.map(recordOf));
    if (differingFields(rfp, worth).length > 0)
      transaction.update(db.doc(rfp.path), stamped(worth));
  });
};
