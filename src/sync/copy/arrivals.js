import { collectionOf, isWithin } from '#domain/records/paths';
import { same } from '#domain/shared/values';
import { createSignal } from '#utils/observable';
import { retally } from './tally.js';

/**
 * The one path by which a record enters or leaves the copy. Answers overtake each other, so each
 * carries the mark taken when it was asked for.
 */
export const createArrivals = ({ records, lists, doubts, mark }) => {
  const changes = createSignal();
  const expiries = new Map();
  const departures = new Map();

  const expiryOf = (collection) => expiries.get(collection) ?? 0;
  const talliesOf = (collection) =>
    lists.all().filter(({ spec, tally }) => tally && spec.path === collection);

  const moveCounts = (collection, moves) => {
    for (const { spec, tally } of moves.length > 0 ? talliesOf(collection) : []) {
      let { totals } = tally;
      for (const move of moves) {
        const result = retally({ spec, tally: { ...tally, totals } }, move);
        totals = result.totals;
        if (!result.isCertain) lists.note(spec, { expiredAt: mark() });
      }
      if (totals !== tally.totals) lists.note(spec, { tally: { ...tally, totals } });
    }
  };

  const isOutdated = (record, held, { askedAt, isPresumed }) => {
    const left = departures.get(record.path);
    if (!held) return askedAt < left?.at && record.updated_at <= left.version;
    if (record.updated_at !== held.record.updated_at)
      return record.updated_at < held.record.updated_at;
    // A write of the phone's own keeps the version that it was made on, until the server's arrives.
    return !isPresumed && askedAt <= (held.isPresumed ? held.arrivedAt : 0);
  };

  const admit = (record, { askedAt, isPresumed = false }) => {
    const held = records.entryOf(record.path);
    if (isOutdated(record, held, { askedAt, isPresumed })) return [];
    if (held && same(held.record, record)) {
      records.put({ ...held, askedAt: Math.max(held.askedAt, askedAt) });
      return [];
    }
    records.put({ record, askedAt, isPresumed, arrivedAt: mark() });
    const wasCurrent = held?.askedAt > expiryOf(collectionOf(record.path));
    return [{ before: held?.record, after: record, wasCurrent, isPresumed }];
  };

  const remove = (record) => {
    records.remove(record.path);
    changes.emit({ before: record, after: null });
  };

  return {
    /** Tells of each `{ before, after }`, where `after` is null for a record that has gone. */
    onChange: changes.subscribe,

    /** Takes in records of one collection. */
    receive: (arrived, source) => {
      if (arrived.length === 0) return;
      const moves = arrived.flatMap((record) => admit(record, source));
      arrived.forEach(({ path }) => doubts.clear(path, source.askedAt));
      moveCounts(collectionOf(arrived[0].path), moves);
      moves.forEach((move) => changes.emit(move));
    },

    /** Drops a record that is gone or out of the user's sight, with all that lies under it. */
    depart: (path) => {
      const before = records.find(path);
      const version = before?.updated_at ?? departures.get(path)?.version;
      departures.set(path, { at: mark(), version });
      // An answer that is still on its way may yet bring some of it back.
      doubts.clear(path);
      doubts.raise(path);
      records.within(path).forEach(remove);
      lists
        .all()
        .filter(({ spec }) => isWithin(spec.path, path))
        .forEach(lists.remove);
      if (before) moveCounts(collectionOf(path), [{ before }]);
    },

    hasDeparted: (path) => departures.has(path),

    /** Drops records that the server may still have, and whose next change is then a surprise. */
    evict: (evicted) => {
      evicted.forEach(remove);
      for (const { spec, tally } of lists.all().filter((list) => list.tally?.isExact)) {
        const wasShifted = ({ path, updated_at }) =>
          collectionOf(path) === spec.path && updated_at > tally.newest;
        if (evicted.some(wasShifted)) lists.note(spec, { tally: { ...tally, isExact: false } });
      }
    },

    /** Some of a collection's changes may have been missed, so its pages and counts are stale. */
    expire: (collection) => expiries.set(collection, mark()),

    expireCounts: (collection) => moveCounts(collection, [{}]),

    isStale: (spec) => {
      const { askedAt = 0, expiredAt = 0 } = lists.get(spec) ?? {};
      return askedAt <= Math.max(expiredAt, expiryOf(spec.path));
    },
  };
};
