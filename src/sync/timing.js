import { SECOND } from '#domain/durations';

export const systemClock = {
  now: () => Date.now(),
  /** Returns a function that cancels the timer. */
  after: (delay, run) => {
    const timer = setTimeout(run, delay);
    return () => clearTimeout(timer);
  },
};

/** Doubles from a second to half a minute. The jitter keeps a crew's phones out of step. */
export const backoff = (failures) =>
  Math.min(2 ** (failures - 1), 30) * SECOND * (0.75 + Math.random() / 2);

/** Runs async jobs one after another, whether or not the earlier ones failed. */
export const createTurns = () => {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
};

/**
 * Runs a transfer, and aborts it once it has made no progress for a while: a phone would wait for
 * a network without end.
 */
export const untilStalled = async (clock, { onProgress, signal }, transfer) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const watch = () => clock.after(45 * SECOND, abort);
  let stopWatching = watch();
  signal?.addEventListener('abort', abort);
  try {
    return await transfer({
      signal: controller.signal,
      onProgress: (fraction) => {
        stopWatching();
        stopWatching = watch();
        onProgress?.(fraction);
      },
    });
  } finally {
    stopWatching();
  }
};
