import { oncePerObject } from '#domain/shared/remembering';
import { same } from '#domain/shared/values';
import { HOUR } from '#domain/time/durations';
import { stoppable } from '#utils/pacing';
import { isRead } from '../copy/lists.js';
import { keepThreads } from './threads.js';

const LONGEST_REST = 12 * HOUR;

/**
 * Keeps a user's own work on the phone without their opening it. `planAt(now)` names the `lists`
 * to watch and the `directories` to follow. `threadsOf(record)` names what to keep under a record.
 * Its listeners end with `reads`.
 */
export const keepWorkingSet = ({ planAt, threadsOf, reads, copy, ...services }) => {
  const clock = stoppable(services.clock);
  const watching = new Map();
  const partsOf = oncePerObject(threadsOf);

  // A list that is bounded by the date moves on with it.
  const replan = () => {
    for (const spec of planAt(clock.now()).lists) {
      const current = watching.get(spec.keep);
      if (same(current?.spec, spec)) continue;
      current?.stop();
      watching.set(spec.keep, { spec, stop: reads.watch(spec) });
    }
    clock.after(HOUR, replan);
  };

  const followOnceDue = (spec) => {
    const list = spec.seldomChanges && copy.listOf(spec);
    const isResting = isRead(list) && Math.abs(clock.now() - list.cursor.upTo) < LONGEST_REST;
    if (isResting) clock.after(HOUR, () => followOnceDue(spec));
    else reads.follow(spec);
  };

  replan();
  copy.loaded.then(() => planAt(clock.now()).directories.forEach(followOnceDue));
  const stopThreads = keepThreads({ reads, copy, clock }, () =>
    [...watching.values()].flatMap(({ spec }) => copy.rowsOf({ spec })).flatMap(partsOf),
  );

  return () => {
    stopThreads();
    clock.stop();
  };
};
