import { HOUR } from '#domain/time/durations';
import { same } from '#domain/shared/values';

const THREADS_AT_ONCE = 6;

/**
 * Keeps a user's own work on the phone without their opening it. `planAt(now)` names the `lists`
 * to keep live and the `directories` to hold whole. `threadsOf(record)` names what lies under a job.
 */
export const keepWorkingSet = ({ planAt, threadsOf, reads, copy, link, clock }) => {
  const watching = new Map();
  let isFetching = false;
  let isBehind = false;
  let isStopped = false;
  let cancelReplan;

  const fetchThreads = async () => {
    isBehind = true;
    if (isFetching) return;
    isFetching = true;
    while (isBehind && !isStopped) {
      isBehind = false;
      const jobs = [...watching.values()]
        .flatMap(({ spec }) => copy.get(spec)?.records ?? [])
        .filter((record) => record.thread_at);
      const work = async () => {
        for (let job = jobs.shift(); job && !isStopped; job = jobs.shift()) {
          // What fails here is still behind, and is fetched when the link comes back.
          await Promise.allSettled(
            threadsOf(job).map((spec) => reads.catchUp(spec, job.thread_at)),
          );
        }
      };
      await Promise.all(Array.from({ length: THREADS_AT_ONCE }, work));
    }
    isFetching = false;
  };

  // A list that is bounded by the date moves on with it.
  const replan = () => {
    for (const spec of planAt(clock.now()).lists) {
      const current = watching.get(spec.keep);
      if (same(current?.spec, spec)) continue;
      current?.stop();
      watching.set(spec.keep, { spec, stop: reads.watch(spec, { onAnswer: fetchThreads }) });
    }
    cancelReplan = clock.after(HOUR, replan);
  };
  replan();

  const stops = [
    link.onOnline(fetchThreads),
    ...planAt(clock.now()).directories.map(reads.watchSince),
  ];

  return () => {
    isStopped = true;
    cancelReplan();
    [...stops, ...[...watching.values()].map(({ stop }) => stop)].forEach((stop) => stop());
  };
};
