import { doc, getDoc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore/lite';
import { recordOf, toStored } from '#domain/records/stored';
import { withDeadline } from '../deadline.js';

const stamped = (values, stampedFields = []) => ({
  ...toStored(values),
  ...Object.fromEntries(
    ['updated_at', ...stampedFields].map((field) => [field, serverTimestamp()]),
  ),
});

/**
 * Direct writes go through the lite SDK, where each is one request. The full SDK would keep a
 * hidden queue of its own, and could later put an old value over a new one.
 */
export const createWriter = (liteDb) => ({
  set: (path, values, stampedFields) =>
    withDeadline(setDoc(doc(liteDb, path), stamped(values, stampedFields))),

  /** Makes all of the writes in one request, or none. */
  commit: async (writes) => {
    const batch = writeBatch(liteDb);
    for (const { path, patch, creates } of writes) {
      if (creates) batch.set(doc(liteDb, path), stamped(patch, ['created_at']));
      else batch.update(doc(liteDb, path), stamped(patch));
    }
    await withDeadline(batch.commit());
  },

  read: async (path) => recordOf(await withDeadline(getDoc(doc(liteDb, path)))),
});
