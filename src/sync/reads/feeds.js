import { shared } from '#utils/pacing';
import { LONGEST_COMMIT, START, changesOf } from './changes.js';

const FEED_SIZE = 12;

const PREFIX = 'feed ';
const nameOf = (path) => PREFIX + path;

/**
 * A feed is a listener on a collection's latest changes, which keeps its pages and counts true at
 * the price of one read a change. When more changes than it carries, they are all read again.
 */
export const createFeeds = ({ user, reader, copy, listeners, clock, advance }) => {
  const cursors = new Map();
  const rechecks = new Map();

  // A slow commit may yet land behind a full answer, where the feed will never see it.
  const expireOnceSettled = (path) => {
    if (rechecks.has(path)) return void rechecks.set(path, { isNeededAgain: true });
    rechecks.set(path, { isNeededAgain: false });
    clock.after(LONGEST_COMMIT, () => {
      const { isNeededAgain } = rechecks.get(path);
      rechecks.delete(path);
      copy.expire(path);
      if (isNeededAgain) expireOnceSettled(path);
    });
  };

  const hear = (path, records, askedAt, openedAt) => {
    const before = cursors.get(path);
    const cursor = advance(before ?? START, records);
    copy.receive(records, askedAt);
    cursors.set(path, cursor);
    const oldest = records[FEED_SIZE - 1]?.updated_at;
    // Pages are asked for as a feed opens, which the wait for its first answer places in time.
    const opening = Math.max(reader.pastServerTime(), cursor.newest - (clock.now() - openedAt));
    if (oldest > (before?.newest ?? opening)) copy.expire(path);
    if (oldest > (before ?? cursor).upTo) expireOnceSettled(path);
  };

  const planFor = (path) => {
    // Nothing is known of what changed before a feed's first answer.
    if (!cursors.has(path)) copy.expire(path);
    const openedAt = clock.now();
    return {
      spec: changesOf(user, path, cursors.get(path)),
      range: { limit: FEED_SIZE },
      onRecords: (records, askedAt) => hear(path, records, askedAt, openedAt),
    };
  };

  return {
    open: shared((path) => listeners.listen(nameOf(path), () => planFor(path))),
    isLive: (path) => listeners.stateOf(nameOf(path)) === 'live',
    subscribe: (listener) => listeners.subscribe((name) => name.startsWith(PREFIX) && listener()),
    cursorOf: (path) => cursors.get(path),
  };
};
