import {
  accessFrom,
  grantingWorkAt,
  grantsFrom,
  mayChangeReaders,
} from '../../../domain/guides/grants.js';
import { BLANK_GUIDE, guidePathOf } from '../../../domain/kinds/guides.js';
import { idOf } from '../../../domain/records/paths.js';
import { findStored, recordOf } from '../../../domain/records/stored.js';
import { differingFields, same, unique } from '../../../domain/shared/values.js';
import {
  created,
  readRecord,
  retryOnContention,
  stamped,
  writeIfUnchanged,
} from '../shared/firestore.js';

/** Resolves with whether it wrote. */
const writeAccess = async (db, siteId, now) => {
  const snapshot = await db.doc(guidePathOf(siteId)).get();
  const access = accessFrom(await findStored(db, grantingWorkAt(siteId, now)), siteId, now);
  const guide = recordOf(snapshot);
  if (guide && differingFields(guide, access).length === 0) return false;
  const fields = guide ? stamped(access) : created({ ...BLANK_GUIDE, ...access });
  await writeIfUnchanged(db.batch(), snapshot, fields).commit();
  return true;
};

/**
 * Works out a guide's readers afresh from the work at its site. A job that changes meanwhile may be
 * compared with the guide as it was, and pass as harmless, so every write is followed by another look.
 */
export const regrant = async ({ db }, path, now) => {
  while (await retryOnContention(() => writeAccess(db, idOf(path), Math.max(now, Date.now()))));
};

export const startGuide = (server, { before, after }) =>
  before ? null : regrant(server, guidePathOf(after.id), Date.now());

/** The event only says whether to look: no grant is taken from it, as it may be stale. */
export const followGrants = async (server, { before, after }) => {
  for (const siteId of unique([before?.site_id, after.site_id].filter(Boolean))) {
    const [was, is] = [before, after].map((job) => grantsFrom([job], siteId));
    const guide = !same(was, is) && (await readRecord(server.db, guidePathOf(siteId)));
    if (guide && mayChangeReaders(guide, { was, is }, Date.now())) {
      await regrant(server, guide.path, Date.now());
    }
  }
};
