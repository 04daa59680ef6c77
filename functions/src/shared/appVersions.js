import { Problem } from '../../../domain/shared/Problem.js';

/** The oldest app that this server serves, by the format that it speaks. */
const OLDEST_FORMAT = 2;

/**
 * A call's own data, if its app is served. Otherwise the answer is an error and no verdict, so the
 * app keeps its work. That holds for version 1.1.0 too, which names no format.
 */
export const fromServedApp = (data) => {
  const { app_format, ...request } = data ?? {};
  if (!(app_format >= OLDEST_FORMAT)) throw new Problem('outdated', { oldest: OLDEST_FORMAT });
  return request;
};
