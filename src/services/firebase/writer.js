import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';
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
  update: (path, values) => withDeadline(updateDoc(doc(liteDb, path), stamped(values))),
  read: async (path) => recordOf(await withDeadline(getDoc(doc(liteDb, path)))),
});
