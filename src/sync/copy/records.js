import { collectionOf, idOf, isWithin, rootOf } from '#domain/records/paths';

const NOTHING = new Map();

const createGroups = () => {
  const groups = new Map();
  return {
    at: (name) => groups.get(name) ?? NOTHING,
    set: (name, key, value) => groups.set(name, (groups.get(name) ?? new Map()).set(key, value)),
    delete: (name, key) => {
      groups.get(name)?.delete(key);
      if (groups.get(name)?.size === 0) groups.delete(name);
    },
  };
};

/**
 * The records in memory, each held once in an entry:
 *   record
 *   askedAt      the mark of the latest request that was answered with this version
 *   arrivedAt    the mark at which this version arrived
 *   isPresumed   the phone worked it out from a write of its own
 */
export const createRecords = () => {
  const entries = new Map();
  const [byCollection, partsByRoot] = [createGroups(), createGroups()];
  const snapshots = new Map();

  const touch = (path, entry = entries.get(path)) => {
    entries.delete(path);
    entries.set(path, entry);
  };

  const find = (path) => entries.get(path)?.record;

  return {
    find,
    entryOf: (path) => entries.get(path),
    touch: ({ path }) => touch(path),
    lastUsedFirst: () => [...entries.values()].map(({ record }) => record).reverse(),

    /** A collection's records by id, in a map that keeps its identity until one of them changes. */
    known: (collection) => {
      if (byCollection.at(collection) === NOTHING) return NOTHING;
      if (!snapshots.has(collection))
        snapshots.set(collection, new Map(byCollection.at(collection)));
      return snapshots.get(collection);
    },

    /** The record at a path and all that lies under it. */
    within: (path) =>
      [find(rootOf(path)), ...partsByRoot.at(rootOf(path)).values()].filter(
        (record) => record && isWithin(record.path, path),
      ),

    put: (entry) => {
      const { record } = entry;
      const { path } = record;
      if (find(path) !== record) snapshots.delete(collectionOf(path));
      touch(path, entry);
      byCollection.set(collectionOf(path), record.id, record);
      if (rootOf(path) !== path) partsByRoot.set(rootOf(path), path, record);
    },

    remove: (path) => {
      entries.delete(path);
      snapshots.delete(collectionOf(path));
      byCollection.delete(collectionOf(path), idOf(path));
      partsByRoot.delete(rootOf(path), path);
    },
  };
};
