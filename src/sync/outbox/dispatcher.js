import { MINUTE } from '#domain/time/durations';
import { backoff } from './retryPolicy.js';
import { laneOf } from './ledger.js';
import { buildsOn, isDeletion } from './operations.js';

const MOST_TRIES = 5;
const HELD_RECHECK = 10 * MINUTE;

/**
 * Decides what to send next and when to try again. `attempt(operation, { signal, onProgress })`
 * resolves with how it went:
 *   settled      the server has answered for good, and the ledger shows it
 *   unreachable  no answer, or not this user's session. Everything rests, and no try is used up.
 *   trouble      the server is there but failed
 *   held         it cannot go until the company has set something up
 */
export const createDispatcher = ({
  ledger,
  attempt,
  clock,
  widths = { records: 12, bytes: 2 },
}) => {
  const pools = {
    records: { free: widths.records, ready: new Set() },
    bytes: { free: widths.bytes, ready: new Set() },
  };
  const running = new Map();
  const awaitingRefs = new Set();
  const retryTimers = new Map();
  let endRest = null;
  let silences = 0;
  let wakings = 0;
  let isClosed = false;

  const nextIn = (lane) => {
    const stuck = [];
    for (const operation of ledger.lane(lane)) {
      const { state } = ledger.statusOf(operation.id);
      const needs = (earlier) =>
        buildsOn(operation, earlier) || operation.refs.includes(earlier.path);
      if (state === 'failed' || stuck.some(needs)) {
        stuck.push(operation);
      } else if (operation.refs.some(ledger.isPendingCreate)) {
        awaitingRefs.add(lane);
        return null;
      } else {
        const isUnwanted =
          operation.type === 'upload' && ledger.at(operation.path).some(isDeletion);
        return retryTimers.has(operation.id) || isUnwanted ? null : operation;
      }
    }
    return null;
  };

  const fill = (pool) => {
    for (const lane of pool.ready) {
      if (isClosed || endRest || pool.free === 0) return;
      pool.ready.delete(lane);
      const operation = !running.has(lane) && nextIn(lane);
      if (operation) run(pool, lane, operation);
    }
  };

  const consider = (lanes) => {
    lanes.forEach((lane) => pools[lane.startsWith('bytes ') ? 'bytes' : 'records'].ready.add(lane));
    Object.values(pools).forEach(fill);
  };

  const stopTimers = () => {
    [endRest, ...retryTimers.values()].forEach((cancel) => cancel?.());
    retryTimers.clear();
    endRest = null;
  };

  const wake = () => {
    wakings += 1;
    stopTimers();
    consider(ledger.laneKeys());
  };

  const retryAfter = (delay, operation) =>
    retryTimers.set(
      operation.id,
      clock.after(delay, () => {
        retryTimers.delete(operation.id);
        consider([laneOf(operation)]);
      }),
    );

  const takeSetback = (operation, { outcome, reason = null }) => {
    const tries = ledger.statusOf(operation.id).tries + (outcome === 'trouble' ? 1 : 0);
    const state = tries >= MOST_TRIES ? 'failed' : 'waiting';
    ledger.setStatus(operation.id, { state, tries, reason });
    if (outcome === 'unreachable') endRest ??= clock.after(backoff((silences += 1)), wake);
    if (outcome === 'held') retryAfter(HELD_RECHECK, operation);
    if (outcome === 'trouble' && state === 'waiting') retryAfter(backoff(tries), operation);
  };

  const run = async (pool, lane, operation) => {
    const controller = new AbortController();
    const wakingsBefore = wakings;
    running.set(lane, controller);
    pool.free -= 1;
    ledger.setStatus(operation.id, { state: 'sending', progress: 0 });

    const result = await attempt(operation, {
      signal: controller.signal,
      onProgress: (progress) => ledger.setStatus(operation.id, { progress }),
    });

    running.delete(lane);
    pool.free += 1;
    if (isClosed) return;
    // A request that set out before the link came back says nothing about the link now.
    const isOldNews =
      result.outcome === 'unreachable' && wakings !== wakingsBefore && silences === 0;
    if (result.outcome === 'settled') silences = 0;
    else takeSetback(operation, isOldNews || controller.signal.aborted ? {} : result);

    const unblocked = [...awaitingRefs, ...ledger.at(operation.path).slice(-1).map(laneOf)];
    awaitingRefs.clear();
    consider([lane, ...unblocked]);
  };

  return {
    send: (operation) => {
      if (isDeletion(operation)) running.get(laneOf({ ...operation, type: 'upload' }))?.abort();
      consider([laneOf(operation)]);
    },
    abort: (operation) => running.get(laneOf(operation))?.abort(),
    wake: () => {
      silences = 0;
      wake();
    },
    close: () => {
      isClosed = true;
      stopTimers();
      running.forEach((controller) => controller.abort());
    },
  };
};
