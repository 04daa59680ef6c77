import { gradeOf, keptResults, percent, resultOf } from '../../../domain/inspections/scores.js';
import { voidLogOf } from '../../../domain/inspections/voiding.js';
import { recordOf } from '../../../domain/records/stored.js';
import { same } from '../../../domain/shared/values.js';
import { tell } from '../notifications/announce.js';
import { created, retryOnContention, stamped, writeIfUnchanged } from '../shared/firestore.js';

const changesScores = (before, after) =>
  !before || Boolean(before.voided) !== Boolean(after.voided);

export const keepScorecard = async ({ db }, { before, after: inspection }) => {
  if (!changesScores(before, inspection)) return;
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
  if (!changesScores(before, inspection)) return;
  const { score } = resultOf(inspection);
  if (score === null) return;
  const { voided, created_by, crew_ids } = inspection;
  const log = voidLogOf(inspection);
  const { event, ...story } =
    log.length > 0
      ? { event: voided ? 'voided' : 'unvoided', occasion: log.length, actorId: log.at(-1).by }
      : {
          event: gradeOf(score) === 'good' ? 'scoredWell' : 'scored',
          occasion: 'scored',
          actorId: created_by,
          quote: percent(score),
        };
  await tell(server, {
    ...story,
    record: inspection,
    news: [{ type: 'assignment', event, to: crew_ids }],
  });
};
