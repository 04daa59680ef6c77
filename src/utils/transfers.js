import { SECOND } from '#domain/time/durations';

/**
 * Runs a transfer, and aborts it once it has made no progress for a while: a phone would wait for
 * a network without end.
 */
export const abortWhenStalled = async (clock, { onProgress, signal }, transfer) => {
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
