import { SECOND } from '#domain/time/durations';

/** Doubles from a second to half a minute. The jitter keeps a crew's phones out of step. */
export const backoff = (failures) =>
  Math.min(2 ** (failures - 1), 30) * SECOND * (0.75 + Math.random() / 2);
