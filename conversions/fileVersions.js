import { canManageFile } from '../domain/files/access.js';
import { recordOf } from '../domain/records/stored.js';

/*
 * Format 1 linked versions through tombstones, and made a successor before linking it. Neighbours
 * are converted side by side, so these give the same answers before and after any of them is.
 */

const read = async (db, path) => recordOf(await db.doc(path).get());

const nearest = async (db, file, link, passed = [file.id]) => {
  if (!file[link] || passed.includes(file[link])) return null;
  const next = await read(db, `files/${file[link]}`);
  return next?.deleted ? nearest(db, next, link, [...passed, next.id]) : next;
};

// The change that would have linked it is still on a phone.
const unlinkedRenewalOf = async (db, file) => {
  const { docs } = await db.collection('files').where('replaces_id', '==', file.id).get();
  for (const renewal of docs.map(recordOf).filter(({ deleted }) => !deleted)) {
    const uploader = await read(db, `profiles/${renewal.uploaded_by}`);
    if (renewal.id !== file.id && uploader && canManageFile(uploader, file)) return renewal;
  }
  return null;
};

const laterThan = async (db, file) => {
  const later = await nearest(db, file, 'successor_id');
  const agrees = later && (await nearest(db, later, 'replaces_id'))?.id === file.id;
  return agrees ? later : unlinkedRenewalOf(db, file);
};

// A renewal that lost to another has none, and so becomes a file of its own.
const earlierThan = async (db, file) => {
  const earlier = await nearest(db, file, 'replaces_id');
  return earlier && (await laterThan(db, earlier))?.id === file.id ? earlier : null;
};

const walk = async (db, step, passed) => {
  const next = await step(db, passed.at(-1));
  const isNew = next && !passed.some(({ id }) => id === next.id);
  return isNew ? walk(db, step, [...passed, next]) : passed.slice(1);
};

/** A file's `earlier` and `later` versions, each from the nearest. */
export const versionsAround = async (db, file) => ({
  earlier: await walk(db, earlierThan, [file]),
  later: await walk(db, laterThan, [file]),
});
