import { recordOf } from '../../../domain/records/stored.js';
import { differingFields } from '../../../domain/shared/values.js';
import { readRecord, stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

const LINKS = { later: ['successor_id', 'replaces_id'], earlier: ['replaces_id', 'successor_id'] };

/** The nearest version in one direction that is not deleted. Both ends must agree on each link. */
const neighbourOf = async (db, file, direction, visited = [file.id]) => {
  const [forward, back] = LINKS[direction];
  if (!file[forward] || visited.includes(file[forward])) return null;
  const next = await readRecord(db, `files/${file[forward]}`);
  if (next?.[back] !== file.id) return null;
  return next.deleted ? neighbourOf(db, next, direction, [...visited, next.id]) : next;
};

const followSuccessor = (db, path) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(path).get();
    const file = recordOf(snapshot);
    if (!file?.successor_id || file.deleted) return;
    const successor = await neighbourOf(db, file, 'later');
    const state = successor
      ? { superseded: successor.upload_state === 'uploaded' }
      : { superseded: false, successor_id: null };
    if (differingFields(file, state).length === 0) return;
    await writeIfUnchanged(db.batch(), snapshot, stamped(state)).commit();
  });

/** A file becomes history once its successor's bytes are in, and comes back if that is deleted. */
export const followRenewal = async ({ db }, { before, after }) => {
  const moved = (field) => (before?.[field] ?? null) !== (after[field] ?? null);
  if (moved('successor_id')) await followSuccessor(db, after.path);
  if (moved('upload_state')) {
    const predecessor = await neighbourOf(db, after, 'earlier');
    if (predecessor) await followSuccessor(db, predecessor.path);
  }
};
