import { Problem } from '#domain/shared/Problem';
import { same } from '#domain/shared/values';
import { SECOND } from '#domain/time/durations';
import { edgeOf, keyOf } from '../copy/querySpec.js';

export const PAGE_SIZE = 30;

const PATIENCE = 15 * SECOND;

/** Lists that are read a page at a time, and filled again when rows leave them. */
export const createPages = ({ reader, copy, feeds, requests, clock }) => {
  const shortfallOf = (spec, wanted) => {
    const list = copy.listOf(spec);
    return list?.edge ? wanted - copy.rowsOf(list).length : 0;
  };

  const readPage = async (spec, after, limit) => {
    const askedAt = copy.mark();
    const rows = await reader.page(spec, { after, limit });
    if (after && !same(after, copy.listOf(spec)?.edge)) return;
    const edge = edgeOf(spec, rows, limit);
    copy.answer(spec, { rows, after, edge }, askedAt);
  };

  // The server filters by one typed word, so a search pages on until it has enough that match all.
  const fill = async (spec, wanted) => {
    for (let lacking; (lacking = shortfallOf(spec, wanted())) > 0;) {
      const limit = spec.search ? PAGE_SIZE : Math.min(lacking, 10 * PAGE_SIZE);
      await readPage(spec, copy.listOf(spec).edge, limit);
    }
  };

  const untilAnswered = (spec) =>
    new Promise((resolve, reject) => {
      const end = (settle) => {
        stops.forEach((stop) => stop());
        settle();
      };
      const stops = [
        copy.subscribe(() => copy.listOf(spec) && end(resolve)),
        clock.after(PATIENCE, () => end(() => reject(new Problem('needsConnection')))),
      ];
    });

  const keepFilled = (spec, wanted, isStale = () => false) =>
    requests.stand(keyOf(spec), {
      isDue: () => isStale() || shortfallOf(spec, wanted()) > 0,
      run: async () => {
        if (isStale()) await readPage(spec, undefined, wanted());
        await fill(spec, wanted);
      },
    });

  return {
    /** Keeps `wanted()` rows in a list that something else keeps true. */
    keepFilled,

    /** Reads on to the end of a list, whose first page may still be on its way. */
    readRest: async (spec) => {
      if (!copy.listOf(spec)) await untilAnswered(spec);
      await fill(spec, () => Infinity);
    },

    /** Keeps the first `wanted()` rows of a list equal to the server's. */
    browse: (spec, wanted = () => spec.limit ?? PAGE_SIZE) => {
      const stops = [feeds.open(spec.path), keepFilled(spec, wanted, () => copy.isStale(spec))];
      return () => stops.forEach((stop) => stop());
    },
  };
};
