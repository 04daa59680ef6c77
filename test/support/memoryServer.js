import { collectionOf, idOf, rootOf } from '../../domain/records/paths.js';
import { canRead } from '../../domain/records/registry.js';
import { hintDeparture } from '../../functions/src/records/departures.js';
import { hintNewKeepers, hintThread } from '../../functions/src/records/threads.js';
import { comparatorOf, rowsAmong } from '../../src/sync/copy/querySpec.js';
import { failure } from './fakes.js';

/**
 * A database in memory with the real hints, for the timing of reads, which it counts as Firestore
 * bills them. The real one is met in test/server.
 */
export const createMemoryServer = (clock) => {
  const records = new Map();
  const listeners = new Set();
  let lastTime = 0;

  const db = {
    doc: (path) => ({
      get: async () => ({ data: () => records.get(path), id: idOf(path), ref: { path } }),
      set: async ({ updated_at, ...fields }) => server.write(path, fields),
    }),
  };

  const commit = (path, after) => {
    const write = { before: records.get(path) ?? null, after };
    if (after) records.set(path, after);
    else records.delete(path);
    listeners.forEach((deliver) => queueMicrotask(deliver));
    for (const react of after ? [hintDeparture, hintThread, hintNewKeepers] : [hintDeparture])
      react({ db }, write);
    return after;
  };

  const rowsOf = (spec, { after, limit } = {}) =>
    rowsAmong(
      [...records.values()].filter(({ path }) => collectionOf(path) === spec.path),
      spec,
    )
      .filter((row) => !after || comparatorOf(spec)(row, after) > 0)
      .slice(0, limit);

  const readerFor = (user) => {
    const sees = (path) => records.has(rootOf(path)) && canRead(user, records.get(rootOf(path)));
    const answer = (spec, range) => {
      const path = `${spec.path}/${spec.id}`;
      if (spec.id) return records.has(path) && sees(path) ? [records.get(path)] : [];
      if (spec.path.includes('/') && !sees(spec.path)) throw failure('permission-denied');
      return rowsOf(spec, range);
    };
    const request = async (spec, range, billOf) => {
      if (!server.isReachable) throw failure('unavailable');
      const rows = answer(spec, range);
      server.reads += billOf(rows);
      await server.beforeReply(spec);
      return rows;
    };

    return {
      page: (spec, range) => request(spec, range, (rows) => Math.max(1, rows.length)),
      totals: async (spec) => {
        const rows = await request(spec, {}, () => 1);
        return {
          count: rows.length,
          sum: rows.reduce((sum, row) => sum + (row[spec.sum] ?? 0), 0),
        };
      },
      watch: (spec, range, { onRecords, onLive, onError }) => {
        let last = null;
        const deliver = () => {
          if (!listeners.has(deliver)) return;
          if (!server.isReachable) return onLive(Boolean((last = null)));
          let rows;
          try {
            rows = answer(spec, range);
          } catch (error) {
            listeners.delete(deliver);
            return onError(error);
          }
          const heard = new Set(last);
          const news = rows.filter((row) => !heard.has(row)).length;
          if (news === 0 && rows.length === last?.length) return;
          server.reads += Math.max(1, news);
          last = rows;
          // The rules end a listener on a record that is out of sight.
          if (spec.id && rows.length === 0) listeners.delete(deliver);
          onLive(true);
          onRecords(rows);
        };
        listeners.add(deliver);
        queueMicrotask(deliver);
        return () => listeners.delete(deliver);
      },
      pastServerTime: () => server.tokenIssuedAt,
      reconnect: () => {},
    };
  };

  const server = {
    records,
    rowsOf,
    readerFor,
    reads: 0,
    isReachable: true,
    tokenIssuedAt: clock.now(),
    beforeReply: () => {},

    /** Puts records there as they are, and as if long ago. */
    seed: (seeded) => seeded.forEach((record) => records.set(record.path, record)),

    write: (path, fields) => {
      lastTime = Math.max(lastTime + 1, clock.now());
      const stamps = {
        created_at: records.get(path)?.created_at ?? lastTime,
        updated_at: lastTime,
      };
      return commit(path, { ...records.get(path), ...stamps, ...fields, id: idOf(path), path });
    },
    create: ({ created_at, updated_at, ...record }) => server.write(record.path, record),
    remove: (path) => commit(path, null),

    setReachable: (isReachable) => {
      server.isReachable = isReachable;
      listeners.forEach((deliver) => deliver());
    },
  };
  return server;
};
