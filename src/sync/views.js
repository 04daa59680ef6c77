import { sumAmounts } from '#domain/input/money';
import { idOf } from '#domain/records/paths';
import { matcherOf, mergeInto } from './copy/querySpec.js';
import { overlay } from './outbox/overlay.js';

/*
 * What screens show: the server's answers with pending operations laid over them. `held` is every
 * known record of the collection by id, and `pending` is its operations by record path.
 */

const pendingVersions = ({ held, pending, actor }) =>
  [...pending].map(([path, operations]) => {
    const before = held.get(idOf(path));
    return { before, after: overlay(before, operations, actor) };
  });

/** With no answer from the server, the spec is run over whatever the phone holds. */
export const listView = ({ spec, answer, ...sources }) => {
  const records = answer?.records ?? mergeInto({ spec, records: [] }, [...sources.held.values()]);
  const changed = pendingVersions(sources).flatMap(({ after }) => after ?? []);
  return mergeInto({ spec, records, more: answer?.more }, changed);
};

export const totalsView = ({ spec, totals, ...sources }) => {
  const matches = matcherOf(spec);
  const versions = pendingVersions(sources);
  const counted = (side) =>
    versions.map((version) => version[side]).filter((record) => record && matches(record));
  const [leaving, entering] = [counted('before'), counted('after')];
  return {
    count: totals.count + entering.length - leaving.length,
    sum: sumAmounts([
      totals.sum,
      ...entering.map((record) => record[spec.sum]),
      ...leaving.map((record) => -(record[spec.sum] ?? 0)),
    ]),
  };
};
