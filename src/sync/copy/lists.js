import { keyOf, positionOf, rowsAmong } from './querySpec.js';

/**
 * A list holds no records. It is its spec and how far that has been read.
 *
 * @typedef {object} List
 * @property {import('./querySpec.js').Spec} spec
 * @property {?object} [edge] The position of the last row read, if more may follow.
 * @property {import('../reads/changes.js').Cursor} [cursor] How far its changes have been heard.
 * @property {boolean} [isBehind] There are known to be changes past its cursor.
 * @property {import('./tally.js').Tally} [tally] Its count, if only that was asked for.
 * @property {number} [askedAt] The mark of the request that last answered it, in this launch.
 * @property {number} [expiredAt] The mark at which that answer was last put in doubt.
 */

/** Whether a list has been read to its end, or as far as its `limit` asks. */
export const isRead = (list) => Boolean(list && (list.spec.limit || !list.edge));

export const isSameRows = (a, b) => a.length === b.length && a.every((row, at) => row === b[at]);

export const createLists = (records) => {
  const lists = new Map();
  const uses = new Set();
  const evaluations = new WeakMap();

  const get = (spec) => lists.get(keyOf(spec));

  /** The same array comes back until one of its rows changes. */
  const rowsOf = ({ spec, edge = null }) => {
    if (spec.isTotals) return [];
    if (spec.id) return [records.find(`${spec.path}/${spec.id}`)].filter(Boolean);
    const known = records.known(spec.path);
    const last = evaluations.get(spec);
    if (last?.known === known && last.edge === edge) return last.rows;
    const found = rowsAmong([...known.values()], spec, edge);
    const rows = last && isSameRows(last.rows, found) ? last.rows : found;
    evaluations.set(spec, { known, edge, rows });
    return rows;
  };

  // From the bottom up, so that a list's first rows are the last to be evicted.
  const touch = (spec) => {
    const list = get(spec);
    if (!list || spec.keep) return;
    lists.delete(keyOf(spec));
    lists.set(keyOf(spec), list);
    [...rowsOf(list)].reverse().forEach(records.touch);
  };

  return {
    get,
    rowsOf,
    all: () => [...lists.values()],
    note: (spec, facts) => lists.set(keyOf(spec), { ...get(spec), ...facts, spec }),
    remove: ({ spec }) => lists.delete(keyOf(spec)),
    inUse: () => [...uses].map(({ spec }) => get(spec) ?? { spec }),

    /** Keeps a list's rows in memory until the function that it returns is called. */
    use: (spec) => {
      const use = { spec };
      uses.add(use);
      touch(spec);
      return () => {
        uses.delete(use);
        touch(spec);
      };
    },

    /** A list as far as it is still true with only the records that `stays` accepts, or null. */
    shortened: (list, stays) => {
      const rows = rowsOf(list);
      const end = rows.findIndex((row) => !stays(row));
      if (end === -1) return list;
      return end === 0 ? null : { ...list, edge: positionOf(list.spec, rows[end - 1]) };
    },
  };
};
