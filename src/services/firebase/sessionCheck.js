import { SECOND } from '#domain/time/durations';
import { withDeadline } from '../deadline.js';

// Long enough for a function that has to start first.
const LONGEST_WAIT = 10 * SECOND;
const ANSWER_LIFE = 2 * SECOND;

/**
 * Rules cannot ask Auth whether a password was reset, so `ask` has the server look, and tell them.
 * Work still goes while the functions are down: the check never fails, and is given up if it hangs.
 */
export const createSessionCheck = (ask) => {
  let check = null;
  const expire = () => (check = null);
  const start = () =>
    withDeadline(
      ask().then(() => setTimeout(expire, ANSWER_LIFE), expire),
      LONGEST_WAIT,
    ).catch(() => {});
  return () => (check ??= start());
};
