import { SECOND } from '#domain/time/durations';
import { withDeadline } from '../deadline.js';

const LONGEST_WAIT = 2 * SECOND;
const ANSWER_LIFE = 2 * SECOND;

/**
 * Rules cannot ask Auth whether a password was reset, so `ask` has the server look, and tell them.
 * Work must not wait on that: the check never fails, and is given up if it is slow.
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
