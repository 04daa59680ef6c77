import { ROLES } from '../../../domain/people/roles.js';
import { kindNameOf, rootOf } from '../../../domain/records/paths.js';
import { canRead, isRecordPath } from '../../../domain/records/registry.js';
import { mapValues, unique } from '../../../domain/shared/values.js';
import { readRecord } from '../shared/firestore.js';
import { hint } from './hints.js';

/** The roles that read a top-level record, and who else does. Those are always named in it. */
const readersOf = (root) => {
  if (!root || root.deleted) return { roles: [], user_ids: [] };
  const roles = ROLES.filter((role) => canRead({ id: '', role }, root));
  const readsInPerson = (id) =>
    ROLES.some((role) => !roles.includes(role) && canRead({ id, role }, root));
  return {
    roles,
    user_ids: unique(Object.values(root).flat().filter(Boolean)).filter(readsInPerson),
  };
};

/** Tells those who could read a record, of any kind, that it is deleted or out of their sight. */
export const hintDeparture = async ({ db }, { before, after }) => {
  if (!before || before.deleted || !isRecordPath(before.path)) return;
  const { path } = before;
  // Or each hint would leave another as it expires.
  if (kindNameOf(path) === 'hints') return;
  if (path === rootOf(path)) {
    const staying = readersOf(after);
    const leaving = mapValues(readersOf(before), (readers, key) =>
      readers.filter((reader) => !staying[key].includes(reader)),
    );
    await hint(db, path, leaving);
  } else if (!after || after.deleted) {
    await hint(db, path, readersOf(await readRecord(db, rootOf(path))));
  }
};
