import { stoppable } from '#utils/pacing';
import { keyOf } from '../copy/querySpec.js';
import { advance } from './changes.js';
import { keepChecking, readRecord } from './checks.js';
import { createCounts } from './counts.js';
import { createFeeds } from './feeds.js';
import { createFollowing } from './following.js';
import { hearHints } from './hints.js';
import { createListeners } from './listeners.js';
import { createPages } from './pages.js';
import { createRequests } from './requests.js';
import { createWatching } from './watching.js';

/**
 * The ways to keep a spec true in the copy. Each returns how to stop it.
 *   watch   one record or a short list, by a listener of its own
 *   follow  a directory or a part of a thread: read once, and then only its changes
 *   browse  a long list, a page at a time
 *   count   a long list's totals, without its rows
 */
export const createReads = ({ user, reader, copy, report, ...services }) => {
  const clock = stoppable(services.clock);
  const base = { user, reader, copy, report, clock };
  const [listeners, requests] = [createListeners(base), createRequests(base)];
  const parts = {
    ...base,
    listeners,
    requests,
    advance: (cursor, records) =>
      advance(cursor, records, { now: clock.now(), serverTime: reader.pastServerTime() }),
  };
  const feeds = createFeeds(parts);
  // Counts wait for their feed.
  const stops = [feeds.subscribe(requests.runDue), keepChecking(parts)];

  const retry = () => {
    listeners.retry();
    return requests.retry();
  };

  return {
    ...createPages({ ...parts, feeds }),
    watch: createWatching(parts),
    follow: createFollowing(parts),
    count: createCounts({ ...parts, feeds }),
    hearHints: (onHint) => hearHints(parts, onHint),

    /** Has one record read if it is not held. A render may call this. */
    want: (path) => {
      if (copy.find(path)) return;
      copy.want(path);
      requests.runSoon();
    },

    /** Resolves once the copy has the server's answer. */
    readRecord: (path) => readRecord(base, path),

    hasFailed: (spec) =>
      listeners.stateOf(keyOf(spec)) === 'failed' || requests.hasFailed(keyOf(spec)),

    isLive: (spec) => listeners.stateOf(keyOf(spec)) === 'live',

    /** Tells when `hasFailed` or `isLive` may have changed. */
    subscribe: (listener) => {
      const unsubscribes = [listeners.subscribe(listener), requests.subscribe(listener)];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },

    /** Tries at once whatever has failed. */
    retry,

    /** Reads a collection's pages and counts again. */
    refresh: ({ path }) => {
      copy.expire(path);
      return retry();
    },

    close: () => [...stops, listeners.close, clock.stop].forEach((stop) => stop()),
  };
};
