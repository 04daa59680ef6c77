import { HINT_LIFE } from '#domain/kinds/hints';
import { collectionOf, isWithin } from '#domain/records/paths';
import { DAY } from '#domain/time/durations';
import { keyOf } from '../copy/querySpec.js';
import { START, changesOf } from './changes.js';
import { hasOutgrown } from './following.js';

const HINTS = { path: 'hints', keep: 'hints', orderBy: ['updated_at', 'desc'] };

// The phone knows the server's time only roughly.
const LONGEST_ABSENCE = HINT_LIFE - DAY;

const isCollection = (path) => path.split('/').length % 2 === 1;

/**
 * Hears the server's hints for this user, from where the phone left off. A hint only has the phone
 * look again, so one that is stale or repeated does no harm. If some may have expired unheard, the
 * phone looks again at everything.
 */
export const hearHints = ({ user, copy, listeners, advance }, onHint) => {
  const taken = new Map();

  const markBehind = ({ spec, cursor }) => {
    if (cursor && listeners.stateOf(keyOf(spec)) !== 'live') copy.note(spec, { isBehind: true });
  };

  const lookAtEverything = () => {
    copy
      .lists()
      .filter(({ spec }) => !spec.keep)
      .forEach(markBehind);
    copy.doubtAll();
  };

  const take = ({ id, updated_at, about }) => {
    if (taken.get(id) === updated_at) return;
    taken.set(id, updated_at);
    copy
      .lists()
      .filter(({ spec }) => isWithin(spec.path, about))
      .forEach(markBehind);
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
      const before = copy.listOf(HINTS).cursor;
      const cursor = advance(before, hints);
      if (cursor.upTo - before.upTo > LONGEST_ABSENCE) lookAtEverything();
      copy.note(HINTS, { cursor });
      return hasOutgrown(hints, cursor);
    },
  }));
};
