import { FieldValue } from 'firebase-admin/firestore';
import { serverTime } from '../shared/firestore.js';

/** Their orders that already exist keep them, so that those show as work to reassign. */
export const leaveSeriesCrews = async ({ db }, { before, after }) => {
  if (!before?.active || after.active) return;
  const { docs } = await db
    .collection('series')
    .where('assignee_ids', 'array-contains', after.id)
    .get();
  await Promise.all(
    docs.map(({ ref }) =>
      ref.update({ assignee_ids: FieldValue.arrayRemove(after.id), updated_at: serverTime() }),
    ),
  );
};
