import { same } from '#domain/shared/values';
import { HOUR } from '#domain/time/durations';
import { stoppable } from '#utils/pacing';
import { keepThreads } from './threads.js';

/**
 * Keeps a user's own work on the phone without their opening it. `planAt(now)` names the `lists`
 * to watch and the `directories` to follow. `threadsOf(record)` names what to keep under a record.
 * Its listeners end with `reads`.
 */
export const keepWorkingSet = ({ planAt, threadsOf, reads, copy, ...services }) => {
  const clock = stoppable(services.clock);
  const watching = new Map();
  const partsByRecord = new WeakMap();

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

  const partsOf = (record) => {
    if (!partsByRecord.has(record)) partsByRecord.set(record, threadsOf(record));
    return partsByRecord.get(record);
  };

  replan();
  copy.loaded.then(() => planAt(clock.now()).directories.forEach((spec) => reads.follow(spec)));
  const stopThreads = keepThreads({ reads, copy, clock }, () =>
    [...watching.values()].flatMap(({ spec }) => copy.rowsOf({ spec })).flatMap(partsOf),
  );

  return () => {
    stopThreads();
    clock.stop();
  };
};
