import { SECOND } from '#domain/time/durations';
import { createStore } from '#utils/observable';
import { hashOf, recordSpec } from './copy.js';
import { matcherOf } from './querySpec.js';

const PAGE_SIZE = 30;
const BATCH_SIZE = 200;
const FEED_SIZE = 12;
const RELISTEN_DELAY = 15 * SECOND;

const changesOf = ({ path }) => ({ path, orderBy: ['updated_at', 'asc'] });
const positionOf = ({ id, updated_at }) => ({ id, updated_at });

/** The ways to bring the server's answers into the copy. Each `watch…` returns how to stop it. */
export const createReads = ({ reader, copy, clock, report }) => {
  const failures = createStore({});
  const newestChanges = new Map();

  // The server filters by one typed word, so a search pages on until it has enough that match all.
  const fetchRows = async (spec, start, wanted) => {
    const records = [];
    let [after, more] = [start, true];
    while (more && records.length < wanted) {
      const rows = await reader.page(spec, { after, limit: wanted });
      records.push(...rows.filter(matcherOf(spec)));
      [after, more] = [rows.at(-1), rows.length === wanted];
    }
    return { records, more };
  };

  /** A listener that comes back after an error. `onRecords` returns true to listen afresh. */
  const listen = (spec, rangeOf, { onRecords, onLive }) => {
    const key = hashOf(spec);
    let stop;
    const restart = () => {
      stop();
      start();
    };
    const start = () => {
      if (failures.get()[key]) failures.set({ [key]: null });
      stop = reader.watch(spec, rangeOf(), {
        onLive,
        onRecords: (records) => onRecords(records) && restart(),
        onError: (error) => {
          if (error.code !== 'permission-denied') report(error);
          failures.set({ [key]: restart });
          stop = clock.after(RELISTEN_DELAY, start);
        },
      });
    };
    start();
    return () => stop();
  };

  const storeRecord = (spec, records, mark) => {
    if (records.length === 0) copy.forget(`${spec.path}/${spec.id}`);
    copy.answer(spec, { records: copy.absorb(spec.path, records) }, mark);
  };

  // A record that leaves a live list may still be in others, in a version that is now out of date.
  const checkOn = async ({ path }) => {
    if (!copy.find(path)) return;
    const spec = recordSpec(path);
    await reader.page(spec).then(
      (records) => storeRecord(spec, records),
      () => copy.forget(path),
    );
  };

  return {
    onFailure: failures.subscribe,

    /** While a spec's listener is down, the function that starts it again. */
    retryOf: (spec) => failures.get()[hashOf(spec)],

    loadList: async (spec) => {
      const mark = copy.mark();
      const wanted = Math.max(spec.limit ?? PAGE_SIZE, copy.get(spec)?.records.length ?? 0);
      return copy.answer(spec, await fetchRows(spec, undefined, wanted), mark);
    },

    loadMore: async (spec) => {
      const { records, more } = await fetchRows(spec, copy.get(spec).records.at(-1), PAGE_SIZE);
      copy.extend(spec, records, { more });
    },

    loadTotals: async (spec) => ({ spec, records: [], totals: await reader.totals(spec) }),

    /** Keeps one record or a whole list live. A list with no limit of its own grows to fit. */
    watch: (spec, { onAnswer, ...events } = {}) => {
      let limit = spec.limit ?? BATCH_SIZE;
      let mark = copy.mark();
      const onRecords = (records) => {
        if (!spec.limit && records.length === limit) return (limit *= 2);
        const before = copy.get(spec)?.records ?? [];
        if (spec.id) storeRecord(spec, records, mark);
        else copy.answer(spec, { records }, mark);
        mark = copy.mark();

        const ids = new Set(copy.get(spec).records.map(({ id }) => id));
        if (!spec.limit) before.filter(({ id }) => !ids.has(id)).forEach(checkOn);
        onAnswer?.(records);
        return false;
      };
      return listen(spec, () => ({ limit }), { ...events, onRecords });
    },

    /** Keeps paged lists and totals live, at the price of one read a change. */
    watchChanges: (feed) => {
      const spec = { ...feed, orderBy: ['updated_at', 'desc'] };
      const onRecords = (records) => {
        const heardUpTo = newestChanges.get(spec.path);
        newestChanges.set(spec.path, Math.max(heardUpTo ?? 0, records[0]?.updated_at ?? 0));
        if (records.length === 0) return;
        copy.answer(spec, { records: copy.absorb(spec.path, records), more: true });
        // When even the last of a full answer is news, there may be more that did not fit.
        if (records[FEED_SIZE - 1]?.updated_at > heardUpTo) copy.expire(spec.path);
      };
      const rangeOf = () => ({ changedAfter: newestChanges.get(spec.path), limit: FEED_SIZE });
      return listen(spec, rangeOf, { onRecords });
    },

    /** Keeps a whole collection live, reading only what has changed since it was last heard of. */
    watchSince: (spec) =>
      listen(changesOf(spec), () => ({ after: copy.get(spec)?.position, limit: BATCH_SIZE }), {
        onRecords: (records) => {
          copy.extend(
            spec,
            records,
            records.length > 0 && { position: positionOf(records.at(-1)) },
          );
          return records.length === BATCH_SIZE;
        },
      }),

    /** Fetches what has changed in a whole collection, unless it is already at this version. */
    catchUp: async (spec, version) => {
      const { position, version: held } = copy.get(spec) ?? {};
      if (held === version) return;
      const records = [];
      for (let more = true; more;) {
        const rows = await reader.page(changesOf(spec), {
          after: records.at(-1) ?? position,
          limit: BATCH_SIZE,
        });
        records.push(...rows);
        more = rows.length === BATCH_SIZE;
      }
      copy.extend(spec, records, {
        version,
        position: records.length > 0 ? positionOf(records.at(-1)) : position,
      });
    },
  };
};
