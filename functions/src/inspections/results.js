import { gradeOf, keptResults, percent, resultOf } from '../../../domain/inspections/scores.js';
import { recordOf } from '../../../domain/records/stored.js';
import { same } from '../../../domain/shared/values.js';
import { tell } from '../notifications/announce.js';
import { created, retryOnContention, stamped, writeIfUnchanged } from '../shared/firestore.js';

export const keepScorecard = async ({ db }, { before, after: inspection }) => {
  if (before) return;
  const { client_id, site_id } = inspection;
  await retryOnContention(async () => {
    const snapshot = await db.doc(`scorecards/${site_id}`).get();
    const earlier = recordOf(snapshot)?.results ?? [];
    const results = keptResults([...earlier, resultOf(inspection)]);
    if (same(results, earlier)) return;
    const fields = (snapshot.exists ? stamped : created)({ client_id, site_id, results });
    await writeIfUnchanged(db.batch(), snapshot, fields).commit();
  });
};

export const announceScore = async (server, { before, after: inspection }) => {
  if (before) return;
  const { score } = resultOf(inspection);
  if (score === null) return;
  await tell(server, {
    record: inspection,
    occasion: 'scored',
    actorId: inspection.created_by,
    quote: percent(score),
    news: [
      {
        type: 'assignment',
        event: gradeOf(score) === 'good' ? 'scoredWell' : 'scored',
        to: inspection.crew_ids,
      },
    ],
  });
};
