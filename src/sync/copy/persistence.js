import pLimit from 'p-limit';
import { rootOf } from '#domain/records/paths';
import { createCopyStorage } from './copyStorage.js';

// Android gives AsyncStorage 6 MB in all, and the rest is the outbox's.
const COPY_BYTES = 3_900_000;
const MOST_SPARE_QUERIES = 150;
const SAVED_ROWS = 60;
const SAVE_DELAY = 200;

const shortened = (data) =>
  data.spec.keep || data.spec.whole || data.records.length <= SAVED_ROWS
    ? data
    : { ...data, records: data.records.slice(0, SAVED_ROWS), more: true };

/** Restores a query client from storage and keeps it saved, dropping what was least recently used. */
export const persistCopy = async ({ client, user, storage, clock }) => {
  const cache = client.getQueryCache();
  const saved = createCopyStorage({ storage, user });
  const inTurn = pLimit(1);
  const sizes = new Map();
  const byLastUse = new Set();
  const unsaved = new Set();
  let cancelSave = null;
  let nextFlush = null;
  let isClosed = false;

  for (const query of (await saved.load()).sort((a, b) => a.updatedAt - b.updatedAt)) {
    client.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
    sizes.set(query.hash, saved.sizeOf(query.hash, query));
    byLastUse.add(query.hash);
  }
  // Whatever happened while the app was closed is unknown.
  await client.invalidateQueries();

  const spareQueries = () => {
    const queries = [...byLastUse]
      .map((hash) => cache.get(hash))
      .filter((query) => query?.state.data);
    const keptPaths = new Set(
      queries.flatMap(({ state: { data } }) =>
        data.spec.keep ? data.records.map(({ path }) => path) : [],
      ),
    );
    return queries.filter(
      ({ state: { data } }) => !data.spec.keep && !keptPaths.has(rootOf(data.spec.path)),
    );
  };

  const unsave = (hash) => {
    sizes.delete(hash);
    return saved.remove(hash);
  };

  const evict = (query) => {
    if (query.getObserversCount() === 0) cache.remove(query);
    return unsave(query.queryHash);
  };

  const save = async (hash) => {
    const query = cache.get(hash);
    if (!query?.state.data) return unsave(hash);
    const entry = {
      queryKey: query.queryKey,
      updatedAt: query.state.dataUpdatedAt,
      data: shortened(query.state.data),
    };
    sizes.set(hash, saved.sizeOf(hash, entry));
    const fits = () => [...sizes.values()].reduce((sum, size) => sum + size, 0) <= COPY_BYTES;
    for (const spare of fits() ? [] : spareQueries()) {
      if (spare !== query && !fits()) await evict(spare);
    }
    return fits() ? saved.write(hash, entry) : unsave(hash);
  };

  const saveAll = async () => {
    nextFlush = null;
    if (byLastUse.size > MOST_SPARE_QUERIES) {
      await Promise.allSettled(spareQueries().slice(0, -MOST_SPARE_QUERIES).map(evict));
    }
    const hashes = [...unsaved];
    unsaved.clear();
    for (const hash of hashes) {
      // The copy can be fetched again, so on a full disk it simply stays in memory.
      if (!isClosed) await save(hash).catch(() => unsaved.add(hash));
    }
  };

  const flush = () => {
    cancelSave?.();
    cancelSave = null;
    return (nextFlush ??= inTurn(saveAll));
  };

  const unsubscribe = cache.subscribe(({ type, action, query }) => {
    const { queryHash, state } = query;
    if (type === 'observerRemoved' && query.getObserversCount() === 0 && state.data) {
      const data = shortened(state.data);
      if (data !== state.data)
        client.setQueryData(query.queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
    const isChange = type === 'removed' || action?.type === 'success';
    if (!isChange && type !== 'observerAdded') return;
    byLastUse.delete(queryHash);
    if (type !== 'removed') byLastUse.add(queryHash);
    if (!isChange) return;
    unsaved.add(queryHash);
    cancelSave ??= clock.after(SAVE_DELAY, flush);
  });

  return {
    flush,
    makeRoom: () => inTurn(() => Promise.all(spareQueries().map(evict))),
    close: () => {
      isClosed = true;
      unsubscribe();
      cancelSave?.();
      return inTurn(() => {});
    },
  };
};
