import { kindNameOf, rootOf } from '../../../domain/records/paths.js';
import { serverTime } from '../shared/firestore.js';

/** Tells the phones that keep a job offline that its comments or photos have moved. */
export const stampThread = async ({ db }, { after }) => {
  const job = rootOf(after.path);
  if (kindNameOf(job) === 'profiles') return;
  await db.doc(job).update({ thread_at: serverTime(), updated_at: serverTime() });
};
