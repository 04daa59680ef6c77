import { madeAt } from '#domain/changes/tapTimes';
import { Problem } from '#domain/shared/Problem';
import { sumsOf } from '#domain/shared/sums';
import { pick } from '#domain/shared/values';
import { edgeOf } from '../copy/querySpec.js';

const PAGE = 400;

const wasMadeIn = ({ from, to }, record) => madeAt(record) >= from && madeAt(record) < to;

const readList = async (reader, { only, made, limit = PAGE, ...spec }, { signal, note }) => {
  const found = new Map();
  let [after, expected] = [null, null];
  do {
    if (signal?.aborted) throw new Problem('readIncomplete');
    const page = await reader.page(spec, { after, limit });
    for (const record of page)
      found.set(record.id, only ? pick(record, ['id', 'path', 'deleted', ...only]) : record);
    after = edgeOf(spec, page, limit);
    if (after) expected ??= (await reader.totals(spec)).count;
    note({ read: found.size, total: Math.max(found.size, expected) });
  } while (after);

  // A record can move from a page that is yet to be read to one that has been.
  if (found.size < expected && found.size < (await reader.totals(spec)).count)
    throw new Problem('readIncomplete');
  return [...found.values()].filter((each) => !each.deleted && (!made || wasMadeIn(made, each)));
};

/**
 * Every record of each named spec, from the server, or else an error: never a part. Nothing goes
 * into the copy. A spec's `only` lists the fields worth holding, and its `made` keeps the records
 * that were made within those bounds. `onProgress({ read, total })` is called after each page.
 */
export const readWhole = async (reader, specs, { onProgress, signal } = {}) => {
  const progress = new Map();
  const lists = Object.entries(specs).map(async ([name, spec]) => {
    const note = (own) => {
      progress.set(name, own);
      onProgress?.(sumsOf([...progress.values()], ['read', 'total']));
    };
    return [name, await readList(reader, spec, { signal, note })];
  });
  return Object.fromEntries(await Promise.all(lists));
};
