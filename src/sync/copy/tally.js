import { sumAmounts } from '#domain/input/money';
import { matcherOf } from './querySpec.js';

/**
 * A count, and where it stands among its collection's changes.
 *
 * @typedef {object} Tally
 * @property {{ count: number, sum?: number }} [totals] Absent until it is first answered.
 * @property {number} countedUpTo Every version up to this `updated_at` is in it.
 * @property {number} newest No version after this `updated_at` was in the server's answer.
 * @property {boolean} [isExact] The phone had heard every change that the server counted.
 */

/** Totals with some records moved from one version, or none, to another. */
export const shiftTotals = (spec, totals, changes) => {
  const matches = matcherOf(spec);
  const counted = (side) =>
    changes.map((change) => change[side]).filter((record) => record && matches(record));
  const [leaving, entering] = [counted('before'), counted('after')];
  const count = Math.max(0, totals.count + entering.length - leaving.length);
  const sum = sumAmounts([
    totals.sum,
    ...entering.map((record) => record[spec.sum]),
    ...leaving.map((record) => -(record[spec.sum] ?? 0)),
  ]);
  return count === totals.count && sum === (totals.sum ?? 0) ? totals : { count, sum };
};

/**
 * The best figure after one record's change, and whether that is certain. If it is not, the server
 * has to count again. `wasCurrent` says that no change before this one can have been missed.
 */
export const retally = ({ spec, tally }, { before, after, wasCurrent, isPresumed }) => {
  const version = after && !isPresumed ? after.updated_at : Infinity;
  if (version <= tally.countedUpTo) return { totals: tally.totals, isCertain: true };

  const isLater = version > tally.newest;
  const isNew = !before && (isPresumed || after?.created_at > tally.newest);
  const canShift = tally.totals && isLater && (before || isNew);
  return {
    totals: canShift ? shiftTotals(spec, tally.totals, [{ before, after }]) : tally.totals,
    isCertain: Boolean(tally.isExact && canShift && version < Infinity && (isNew || wasCurrent)),
  };
};
