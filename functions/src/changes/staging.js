import { afterWrite, isFoundBy } from '../../../domain/changes/writes.js';
import { collectionOf } from '../../../domain/records/paths.js';
import { recordOf } from '../../../domain/records/stored.js';
import { mapValues, unique } from '../../../domain/shared/values.js';
import { created, stamped, whereEqual } from '../shared/firestore.js';

/**
 * A transaction's view of the database, with its own writes laid over it. Firestore wants every
 * read before any write, so writes wait here until `commit`, which makes one for each document.
 */
export const createStaging = (db, transaction, actor) => {
  const records = new Map();
  const queries = new Map();
  const staged = new Map();
  const entries = [];

  const remember = (snapshot) => {
    const { path } = snapshot.ref;
    if (!records.has(path)) records.set(path, recordOf(snapshot));
  };

  const load = async (paths) => {
    const refs = unique(paths.filter((path) => !records.has(path))).map((path) => db.doc(path));
    if (refs.length > 0) (await transaction.getAll(...refs)).forEach(remember);
  };

  const get = async (path) => {
    await load([path]);
    return records.get(path);
  };

  const find = async (lookup) => {
    const { path, where = {}, limit } = lookup;
    const isInside = (each) => collectionOf(each) === path;
    // Any staged write may have taken its record out of the answer.
    const enough = limit && limit + [...staged.keys()].filter(isInside).length;
    const key = JSON.stringify([path, where, enough]);
    if (!queries.has(key)) {
      const query = whereEqual(db.collection(path), where);
      queries.set(key, transaction.get(enough ? query.limit(enough) : query));
    }
    (await queries.get(key)).docs.forEach(remember);
    return [...records.values()].filter((each) => isFoundBy(lookup, each) && isInside(each.path));
  };

  const stage = (before, write, at) => {
    const { path, patch, creates, replaces } = write;
    const isWhole = creates || replaces;
    const changed_by = { ...before?.changed_by, ...mapValues(patch, () => actor.id) };
    const fields = {
      ...patch,
      updated_by: actor.id,
      ...(creates && { tapped_at: at }),
      ...(!isWhole && { changed_by }),
    };
    const earlier = isWhole ? { creates, replaces } : staged.get(path);
    staged.set(path, { ...earlier, fields: { ...earlier?.fields, ...fields } });
    records.set(path, afterWrite(before, { ...write, patch: fields }, at));
  };

  return {
    /** Fetches documents in one request, ahead of reading them. */
    load,

    /** Answers a lookup. One with a `limit` gets at least that many records, if there are. */
    read: (lookup) => (typeof lookup === 'string' ? get(lookup) : find(lookup)),

    write: async (write, at) => {
      const before = await get(write.path);
      if (afterWrite(before, write, at) !== before) stage(before, write, at);
      if (write.activity) entries.push([write.path, { ...write.activity, actor_id: actor.id, at }]);
    },

    commit: () => {
      for (const [path, { fields, creates, replaces }] of staged) {
        if (creates) transaction.create(db.doc(path), created(fields));
        else if (replaces) transaction.set(db.doc(path), stamped(fields));
        else transaction.update(db.doc(path), stamped(fields));
      }
      // Entries made together share their `created_at`, so their ids keep them in order.
      entries.forEach(([path, entry], index) => {
        const log = db.collection(`${path}/activity`);
        const id = `${String(index).padStart(4, '0')}-${log.doc().id}`;
        transaction.create(log.doc(id), created(entry));
      });
    },
  };
};
