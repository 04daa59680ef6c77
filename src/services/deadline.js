import { SECOND } from '#domain/time/durations';

export const REQUEST_DEADLINE = 15 * SECOND;

/** A phone's HTTP client has no timeouts, so a request on a dead link would never end. */
export const withDeadline = (request, deadline = REQUEST_DEADLINE) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(Object.assign(new Error('No answer in time.'), { code: 'deadline-exceeded' })),
      deadline,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
