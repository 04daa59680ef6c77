import { QueryClient, hashKey } from '@tanstack/react-query';
import { collectionOf, idOf, isWithin } from '#domain/records/paths';
import { same } from '#domain/shared/values';
import { createSignal } from '#utils/observable';
import { persistCopy } from './persistence.js';
import { matcherOf, mergeInto } from './querySpec.js';

const NOTHING = new Map();

export const recordSpec = (path) => ({ path: collectionOf(path), id: idOf(path) });

export const queryKeyOf = (spec) => [spec.path, spec.keep ?? spec];

// Every mounted list looks its answer up at each change, and hashing is most of that work.
const hashes = new WeakMap();
export const hashOf = (spec) => {
  if (!hashes.has(spec)) hashes.set(spec, hashKey(queryKeyOf(spec)));
  return hashes.get(spec);
};

/**
 * What the server has told one user, and nothing optimistic. Each query holds `{ spec, records,
 * more }`, and every answer is worked into the collection's other queries, so they never disagree.
 */
export const openCopy = async ({ user, storage, clock }) => {
  const client = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', retry: false, structuralSharing: false },
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  const { emit, subscribe } = createSignal();
  const queriesByPath = new Map();
  const knownByPath = new Map();
  const confirmedAt = new WeakMap();
  let confirmations = 0;

  client.getQueryCache().subscribe(({ type, action, query }) => {
    if (type !== 'removed' && action?.type !== 'success') return;
    const [path] = query.queryKey;
    const queries = queriesByPath.get(path) ?? new Set();
    queries[type === 'removed' ? 'delete' : 'add'](query);
    if (queries.size > 0) queriesByPath.set(path, queries);
    else queriesByPath.delete(path);
    knownByPath.delete(path);
    emit();
  });
  const persistence = await persistCopy({ client, user, storage, clock });

  const queriesAt = (path) => [...(queriesByPath.get(path) ?? [])];
  const get = (spec) => client.getQueryCache().get(hashOf(spec))?.state.data;

  /** Every record held from a collection, by id. */
  const known = (path) => {
    if (!queriesByPath.has(path)) return NOTHING;
    if (!knownByPath.has(path)) {
      const newest = new Map();
      for (const record of queriesAt(path).flatMap((query) => query.state.data.records)) {
        if (!(newest.get(record.id)?.updated_at >= record.updated_at))
          newest.set(record.id, record);
      }
      knownByPath.set(path, newest);
    }
    return knownByPath.get(path);
  };

  // An unchanged record keeps its identity, so its row is not drawn again.
  const newestOf = (path, records) => {
    const held = known(path);
    return records.map((record) => {
      const old = held.get(record.id);
      return old && (old.updated_at > record.updated_at || same(old, record)) ? old : record;
    });
  };

  const rewrite = ({ queryKey, state }, records) => {
    if (records === state.data.records) return;
    client.setQueryData(queryKey, { ...state.data, records }, { updatedAt: state.dataUpdatedAt });
  };

  const spread = (path, records) =>
    queriesAt(path)
      .filter(({ state }) => !state.data.totals)
      .forEach((query) => rewrite(query, mergeInto(query.state.data, records)));

  const expireTotals = (path, records) => {
    const held = known(path);
    for (const { queryKey, state } of queriesAt(path).filter((query) => query.state.data.totals)) {
      const { spec } = state.data;
      const shareOf = (record) => matcherOf(spec)(record) && (record[spec.sum] ?? true);
      if (
        records.some(
          (record) => !held.has(record.id) || shareOf(held.get(record.id)) !== shareOf(record),
        )
      ) {
        client.invalidateQueries({ queryKey, exact: true });
      }
    }
  };

  /** Works in records that have just changed. */
  const absorb = (path, changed) => {
    const records = newestOf(path, changed);
    expireTotals(path, records);
    spread(path, records);
    return records;
  };

  const store = (spec, data) =>
    client.setQueryData(queryKeyOf(spec), { ...get(spec), ...data, spec });

  return {
    ...persistence,
    client,
    subscribe,
    get,
    known,
    absorb,
    find: (path) => known(collectionOf(path)).get(idOf(path)),

    /** Taken before a request, so that its answer cannot hide what was confirmed meanwhile. */
    mark: () => confirmations,

    /** Stores the server's whole answer to a spec. */
    answer: (spec, { records, more = false }, mark = confirmations) => {
      const late = [...known(spec.path).values()].filter(
        (record) => confirmedAt.get(record) > mark,
      );
      const current = newestOf(spec.path, records);
      const versions = [...new Set([...current, ...late])];
      store(spec, { more, records: mergeInto({ spec, records, more }, versions) });
      spread(spec.path, current);
      return get(spec);
    },

    /** Adds records to a spec's answer, with any notes on how far it has got. */
    extend: (spec, records, notes) => {
      const current = newestOf(spec.path, records);
      const held = { spec, records: get(spec)?.records ?? [] };
      store(spec, { more: false, ...notes, records: mergeInto(held, current) });
      spread(spec.path, current);
    },

    /** Stores the result of an operation, and resolves once that would survive a restart. */
    confirm: (confirmed) => {
      const spec = recordSpec(confirmed.path);
      const records = absorb(spec.path, [confirmed]);
      confirmedAt.set(records[0], (confirmations += 1));
      store(spec, { records, more: false });
      return persistence.flush();
    },

    /** Drops a record that is gone or out of the user's sight, with all that lies under it. */
    forget: (path) => {
      for (const query of queriesAt(collectionOf(path))) {
        const { records } = query.state.data;
        const rest = records.filter((record) => record.path !== path);
        if (rest.length < records.length) rewrite(query, rest);
      }
      client.removeQueries({ predicate: ({ queryKey }) => isWithin(queryKey[0], path) });
      return persistence.flush();
    },

    /** Has a collection's paged lists and totals fetched again, each when it is next on screen. */
    expire: (path) => client.invalidateQueries({ queryKey: [path] }),

    drop: (spec) => client.removeQueries({ queryKey: queryKeyOf(spec), exact: true }),
  };
};
