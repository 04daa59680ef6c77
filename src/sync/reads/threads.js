import pLimit from 'p-limit';
import { rootOf } from '#domain/records/paths';
import { MINUTE } from '#domain/time/durations';
import { soon } from '#utils/pacing';
import { isRead } from '../copy/lists.js';
import { keyOf } from '../copy/querySpec.js';

// A first sign-in has hundreds to read, and a phone should keep to about a hundred listeners.
const PARTS_AT_ONCE = 60;

// News comes in runs, such as a crewmate's ticks. While a part is followed, each costs one read.
const FOLLOW_SPAN = 2 * MINUTE;

/** Reads each of `partsToKeep()` once, and follows it for a while whenever a hint says it has moved. */
export const keepThreads = ({ reads, copy, clock }, partsToKeep) => {
  const limit = pLimit(PARTS_AT_ONCE);
  const inHand = new Set();

  const isBehind = (spec) => {
    const list = copy.listOf(spec);
    return Boolean(copy.find(rootOf(spec.path))) && (!isRead(list) || list.isBehind);
  };

  const catchUp = (spec, onAnswered) => {
    const hasNews = Boolean(copy.listOf(spec));
    const stop = reads.follow(spec);
    const leave = () => {
      stop();
      inHand.delete(keyOf(spec));
      lookSoon();
    };
    const look = () => {
      if (isBehind(spec) && !reads.hasFailed(spec)) return;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      if (hasNews || isBehind(spec)) clock.after(FOLLOW_SPAN, leave);
      else leave();
      onAnswered();
    };
    const unsubscribes = [copy.subscribe(look), reads.subscribe(look)];
    look();
  };

  const lookSoon = soon(clock, 50, () => {
    for (const spec of partsToKeep().filter((each) => !inHand.has(keyOf(each)) && isBehind(each))) {
      inHand.add(keyOf(spec));
      limit(() => new Promise((resolve) => catchUp(spec, resolve)));
    }
  });

  const unsubscribe = copy.subscribe(lookSoon);
  return () => {
    unsubscribe();
    limit.clearQueue();
  };
};
