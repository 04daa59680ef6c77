import { randomUUID } from 'node:crypto';
import { recordOf } from '../../../domain/records/stored.js';
import { handOverChangeOf } from '../../../domain/schedule/cover.js';
import { peopleOf } from '../../../domain/schedule/rules.js';
import { retryOnContention, stamped, writeIfUnchanged } from '../shared/firestore.js';
import { seriesLastingTo } from './scopes.js';

/** Writes a hand-over into its person's series or, once it has been removed, takes it out again. */
export const recordHandOver = ({ db }, { path, first_day }) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(path).get();
    const absence = recordOf(snapshot);
    if (!absence || absence.handed_over) return;

    const batch = db.batch();
    for (const each of await seriesLastingTo(db, first_day)) {
      const series = recordOf(each);
      if (!peopleOf(series).includes(absence.user_id)) continue;
      const changes = absence.deleted
        ? series.changes.filter(({ id }) => id !== absence.id)
        : [...series.changes, handOverChangeOf(absence, series)];
      writeIfUnchanged(batch, each, stamped({ changes, announced_with: randomUUID() }));
    }
    if (!absence.deleted) writeIfUnchanged(batch, snapshot, stamped({ handed_over: true }));
    await batch.commit();
  });
