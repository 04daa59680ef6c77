import { collectionOf, rootOf } from '../../../domain/records/paths.js';
import { kindOf } from '../../../domain/records/registry.js';
import { keepersOf } from '../../../domain/records/threads.js';
import { readRecord } from '../shared/firestore.js';
import { hint } from './hints.js';

/**
 * Tells the phones that keep a job that one part of its thread has moved. The job itself is not
 * written, so no list hears of it.
 */
export const hintThread = async ({ db }, { after }) => {
  const job = rootOf(after.path);
  if (!kindOf(after.path)?.thread || !kindOf(job)?.keptBy) return;
  await hint(db, collectionOf(after.path), { user_ids: keepersOf(await readRecord(db, job)) });
};

/** Someone who is put back on a job was told nothing of its thread while they were off it. */
export const hintNewKeepers = ({ db }, { before, after }) =>
  before &&
  hint(db, after.path, {
    user_ids: keepersOf(after).filter((id) => !keepersOf(before).includes(id)),
  });
