import { MINUTE, SECOND } from '#domain/time/durations';

const TRIES_BEFORE_TELLING = 5;
const DEFERRAL = 10 * MINUTE;

/** No answer, or not this user's session. Everything rests, and no try is counted. */
export const UNREACHABLE = { outcome: 'unreachable' };

/** It cannot go until something outside the outbox changes. `reason` names the message. */
export const deferred = (reason) => ({ outcome: 'deferred', reason });

/** Doubles from a second up to `longest`. The jitter keeps a crew's phones out of step. */
const backoff = (count, longest) =>
  Math.min(2 ** (count - 1) * SECOND, longest) * (0.75 + Math.random() / 2);

/** How long everything rests after so many rounds in a row without an answer. */
export const restAfter = (silences) => backoff(silences, 30 * SECOND);

export const isSetback = ({ outcome }) => ['unreachable', 'failure', 'deferred'].includes(outcome);

// "Failed" is what the user is told. Trying goes on.
const stateAfter = (tries) => (tries >= TRIES_BEFORE_TELLING ? 'failed' : 'waiting');

/**
 * An operation's status after a setback. A batch that fails goes again in halves, so that the
 * operation at fault is soon alone and the others get through.
 */
export const statusAfter = ({ outcome, reason = null }, { tries }, batchSize) =>
  outcome === 'failure'
    ? {
        state: stateAfter(tries + 1),
        tries: tries + 1,
        reason,
        largestBatch: Math.ceil(batchSize / 2),
      }
    : { state: stateAfter(tries), tries, reason };

/** How long an operation is left alone after a setback, or 0 if it only waits for the link. */
export const pauseAfter = ({ outcome }, { tries }) =>
  ({ failure: backoff(tries, 5 * MINUTE), deferred: DEFERRAL })[outcome] ?? 0;
