import { collectionOf, isWithin } from '#domain/records/paths';
import { keyOf } from '../copy/querySpec.js';
import { START, changesOf } from './changes.js';
import { hasOutgrown } from './following.js';

const HINTS = { path: 'hints', keep: 'hints', orderBy: ['updated_at', 'desc'] };

const isCollection = (path) => path.split('/').length % 2 === 1;

/**
 * Hears the server's hints for this user, from where the phone left off however long ago. A hint
 * only has the phone look again, so one that is stale or repeated does no harm.
 */
export const hearHints = ({ user, copy, listeners, advance }, onHint) => {
  const taken = new Map();

  const take = ({ id, updated_at, about }) => {
    if (taken.get(id) === updated_at) return;
    taken.set(id, updated_at);
    for (const { spec, cursor } of copy.lists().filter((list) => isWithin(list.spec.path, about))) {
      if (cursor && listeners.stateOf(keyOf(spec)) !== 'live') copy.note(spec, { isBehind: true });
    }
    if (isCollection(about)) return;
    copy.doubt(about);
    copy.expireCounts(collectionOf(about));
    onHint?.(about);
  };

  // An empty copy has nothing that an earlier hint could be about.
  if (!copy.listOf(HINTS)) copy.note(HINTS, { cursor: copy.isNew ? advance(START, []) : START });

  return listeners.listen(keyOf(HINTS), () => ({
    spec: changesOf(user, HINTS.path, copy.listOf(HINTS).cursor),
    onRecords: (hints) => {
      hints.forEach(take);
      const cursor = advance(copy.listOf(HINTS).cursor, hints);
      copy.note(HINTS, { cursor });
      return hasOutgrown(hints, cursor);
    },
  }));
};
