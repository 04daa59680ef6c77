import { idOf, rootOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { differingFields } from '../../../domain/shared/values.js';
import { stamped } from '../shared/firestore.js';

// A file outlives its bid or its RFP, still hidden: whoever deletes those may not own it.
const placeUnder = (rfp, bids, { bid_id }) => {
  const isBidGone = rfp.deleted || bids.some(({ id, deleted }) => id === bid_id && deleted);
  return {
    client_id: rfp.client_id,
    rfp_id: rfp.deleted ? null : rfp.id,
    bid_id: isBidGone ? null : bid_id,
  };
};

const refile = (db, rfpId) =>
  db.runTransaction(async (transaction) => {
    const all = async (query) => (await transaction.get(query)).docs.map(recordOf);
    const rfp = recordOf(await transaction.get(db.doc(`rfps/${rfpId}`)));
    if (!rfp) return;
    const bids = await all(db.collection(`${rfp.path}/bids`));
    for (const file of await all(db.collection('files').where('rfp_id', '==', rfpId))) {
      const place = placeUnder(rfp, bids, file);
      if (differingFields(file, place).length > 0) {
        transaction.update(db.doc(file.path), stamped(place));
      }
    }
  });

/** After a write to an RFP or a bid. */
export const bringFilesAlong = async ({ db }, { before, after }) => {
  const hasMoved = before && (after.deleted || before.client_id !== after.client_id);
  if (hasMoved) await refile(db, idOf(rootOf(after.path)));
};

/** After a write to a file, which may have waited on a phone while its RFP changed. */
export const followOwnRfp = async ({ db }, { before, after }) => {
  if (after.rfp_id && before?.client_id !== after.client_id) await refile(db, after.rfp_id);
};
