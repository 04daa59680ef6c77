import { rootOf } from '#domain/records/paths';
import { referencesOf } from '#domain/records/registry';
import { oncePerObject } from '#domain/shared/remembering';
import { sizeOf } from './copyStorage.js';
import { DIRECTORY } from './querySpec.js';

const BROWSED_BYTES = 2_000_000;
const MOST_BROWSED_LISTS = 150;

const pathsNamedBy = oncePerObject((record) => referencesOf(record.path, record));

/** As many of the first records as fit. */
export const firstWithin = (records, bytes) => {
  if (bytes === Infinity) return records;
  let left = bytes;
  const end = records.findIndex((record) => (left -= sizeOf(record)) < 0);
  return end === -1 ? records : records.slice(0, end);
};

/** Decides what is worth holding: own work first, then directories, then what was last browsed. */
export const createRetention = ({ records, lists, arrivals }) => {
  let pinnedPaths = () => [];

  const keptRows = (isWanted) =>
    lists
      .all()
      .filter(({ spec }) => spec.keep && isWanted(spec.keep))
      .flatMap(lists.rowsOf);

  // With what it points at, so that a job has its building even if the directory does not fit.
  const ownWork = () => {
    const kept = keptRows((keep) => keep !== DIRECTORY).map(({ path }) => path);
    const work = [...new Set([...kept, ...pinnedPaths().map(rootOf)])].flatMap(records.within);
    const named = work.flatMap(pathsNamedBy).map(records.find);
    return new Set([...work, ...named.filter(Boolean)]);
  };

  const rank = () => {
    const own = ownWork();
    const directories = keptRows((keep) => keep === DIRECTORY).filter((row) => !own.has(row));
    const kept = new Set([...own, ...directories]);
    const others = records.lastUsedFirst().filter((record) => !kept.has(record));
    return { own, directories, others };
  };

  const rowsInUse = (isWanted = () => true) =>
    new Set(lists.inUse().filter(isWanted).flatMap(lists.rowsOf));

  const evict = (evicted, affectedLists) => {
    const leaving = new Set(evicted);
    for (const list of affectedLists) {
      const shortened = lists.shortened(list, (row) => !leaving.has(row));
      if (!shortened) lists.remove(list);
      else if (shortened !== list) lists.note(list.spec, shortened);
    }
    arrivals.evict(evicted);
  };

  const spareLists = (own) => {
    const inUse = new Set(lists.inUse());
    const isOwn = ({ spec }) => spec.keep || own.has(records.find(rootOf(spec.path)));
    return lists
      .all()
      .filter((list) => !isOwn(list) && !inUse.has(list))
      .slice(0, -MOST_BROWSED_LISTS);
  };

  return {
    /** `paths()` names records that count as own work whatever list they are in. */
    pin: (paths) => (pinnedPaths = paths),

    outsideDirectories: () => {
      const listed = new Set(keptRows((keep) => keep === DIRECTORY));
      return records.lastUsedFirst().filter((record) => !listed.has(record));
    },

    /** Drops those of some outdated records that are neither kept nor open on a screen. */
    dropUnneeded: (outdated) => {
      if (outdated.length === 0) return;
      const isOneRecord = ({ spec }) => spec.id;
      const [spare, open] = [new Set(rank().others), rowsInUse(isOneRecord)];
      const unneeded = outdated.filter((record) => spare.has(record) && !open.has(record));
      evict(unneeded, lists.all().filter(isOneRecord));
    },

    /** Evicts what was used longest ago, and gives the rest in the order of its claim to storage. */
    tidy: () => {
      const { own, directories, others } = rank();
      const browsed = firstWithin(others, BROWSED_BYTES);
      const shown = browsed === others ? new Set() : rowsInUse();
      const evicted = others.slice(browsed.length).filter((record) => !shown.has(record));
      if (evicted.length > 0) evict(evicted, lists.all());
      spareLists(own).forEach(lists.remove);
      return { own: [...own], directories, browsed, hasEvicted: evicted.length > 0 };
    },
  };
};
