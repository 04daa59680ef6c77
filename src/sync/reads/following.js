import { shared } from '#utils/pacing';
import { isRead } from '../copy/lists.js';
import { DIRECTORY, edgeOf, keyOf } from '../copy/querySpec.js';
import { START, changesOf } from './changes.js';

const BATCH_SIZE = 500;

// Every reconnection bills a listener's whole answer again.
const MOST_SETTLED_ROWS = 50;

/** Whether a listener on changes would be much cheaper if it started again from its cursor. */
export const hasOutgrown = (records, { upTo }) =>
  records.filter(({ updated_at }) => updated_at <= upTo).length >= MOST_SETTLED_ROWS;

/**
 * Gives `follow(spec)`, which reads a list once, whole or as far as its `limit`, and from then on
 * only what changes in its collection, across launches too.
 */
export const createFollowing = ({ user, copy, listeners, advance }) => {
  const firstReading = (spec, { edge: after, cursor } = {}) => {
    const limit = spec.limit ?? BATCH_SIZE;
    const onRecords = (rows, askedAt) => {
      const edge = edgeOf(spec, rows, limit);
      // What changes between one batch and the next is still to be heard.
      const isBehind = !spec.limit && Boolean(edge || after);
      const facts = { edge, isBehind, cursor: cursor ?? advance(START, rows) };
      copy.answer(spec, { rows, after, ...facts }, askedAt);
      return true;
    };
    // Threads are many and short, so they share the listeners' one connection.
    return { spec, range: { after, limit }, onRecords, isOnce: spec.keep === DIRECTORY };
  };

  const laterChanges = (spec, list) => ({
    spec: changesOf(user, spec.path, list.cursor, spec.followedBy),
    onRecords: (records, askedAt) => {
      if (!copy.listOf(spec)) return true;
      const cursor = advance(copy.listOf(spec).cursor, records);
      copy.receive(records, askedAt);
      copy.note(spec, { cursor, isBehind: false });
      return hasOutgrown(records, cursor);
    },
  });

  const planFor = (spec) => {
    const list = copy.listOf(spec);
    return isRead(list) ? laterChanges(spec, list) : firstReading(spec, list);
  };

  return shared((spec) => {
    const stop = listeners.listen(keyOf(spec), () => planFor(spec));
    // A list goes with a job that leaves the user's sight, and the job may come straight back.
    let wasRead = Boolean(copy.listOf(spec));
    const unsubscribe = copy.subscribe(() => {
      const hasGone = wasRead && !copy.listOf(spec);
      wasRead = Boolean(copy.listOf(spec));
      if (hasGone) listeners.restart(keyOf(spec));
    });
    return () => {
      unsubscribe();
      stop();
    };
  }, keyOf);
};
