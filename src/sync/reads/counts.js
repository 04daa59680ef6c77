import { shared } from '#utils/pacing';
import { keyOf } from '../copy/querySpec.js';
import { changesOf } from './changes.js';

/**
 * Gives `count(spec)`, which keeps a list's totals equal to the server's. The copy moves them as
 * changes arrive, and the server counts again only when the copy cannot be certain.
 */
export const createCounts = ({ user, reader, copy, feeds, requests }) => {
  const shown = new Set();
  const staleIn = (path) => [...shown].filter((spec) => spec.path === path && copy.isStale(spec));

  const noteTally = (spec, facts, listFacts) =>
    copy.note(spec, { tally: { ...copy.listOf(spec)?.tally, ...facts }, ...listFacts });

  const recount = async (path) => {
    const specs = staleIn(path);
    const { upTo, newest: newestHeard } = feeds.cursorOf(path);
    const heard = Math.max(upTo, newestHeard);
    const askedAt = copy.mark();
    await Promise.all(
      specs.map(async (spec) => {
        noteTally(spec, { countedUpTo: upTo, newest: heard, isExact: false });
        noteTally(spec, { totals: await reader.totals(spec) });
      }),
    );
    // A count does not say when it was made. The latest change, read afterwards, bounds that.
    const [latest] = await reader.page(changesOf(user, path, { upTo: heard }), { limit: 1 });
    const place = { newest: latest?.updated_at ?? heard, isExact: !latest };
    specs.forEach((spec) => noteTally(spec, place, { askedAt }));
  };

  const keepCounting = shared((path) =>
    requests.stand(`counts ${path}`, {
      isDue: () => feeds.isLive(path) && staleIn(path).length > 0,
      run: () => recount(path),
    }),
  );

  return shared((spec) => {
    shown.add(spec);
    const stops = [feeds.open(spec.path), keepCounting(spec.path), () => shown.delete(spec)];
    requests.runSoon();
    return () => stops.forEach((stop) => stop());
  }, keyOf);
};
