import { idOf } from '#domain/records/paths';
import { rowsAmong } from './copy/querySpec.js';
import { shiftTotals } from './copy/tally.js';
import { overlay } from './outbox/overlay.js';

/*
 * What screens show: the copy with pending operations laid over it. `held` is every known record of
 * the collection by id, and `pending` is its operations by record path.
 */

const pendingChanges = ({ held, pending, actor }) =>
  [...pending].map(([path, operations]) => {
    const before = held.get(idOf(path));
    return { before, after: overlay(before, operations, actor) };
  });

/** A list as far as `edge`. With none, it is run over all that the phone holds. */
export const listView = ({ spec, edge, ...sources }) => {
  const untouched = [...sources.held.values()].filter(({ path }) => !sources.pending.has(path));
  const changed = pendingChanges(sources).flatMap(({ after }) => after ?? []);
  return rowsAmong([...untouched, ...changed], spec, edge);
};

export const totalsView = ({ spec, totals, ...sources }) =>
  shiftTotals(spec, totals, pendingChanges(sources));
