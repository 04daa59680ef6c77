import { groupBy } from '#domain/shared/values';
import { LIMITS, nextBatch } from './batching.js';
import { UNREACHABLE, isSetback, pauseAfter, restAfter, statusAfter } from './retryPolicy.js';

/**
 * Decides when to send. `attempt(operations, { signal, onProgress })` makes one request, and resolves
 * with a verdict or a setback for each operation once the ledger shows the verdicts. Its states:
 *   sending  whatever is ready goes
 *   resting  the server did not answer, so nothing goes until a timer or `wake` says so
 *   closed   for good
 */
export const createDispatcher = ({ ledger, attempt, clock, limits = LIMITS }) => {
  const requests = new Set();
  // By operation id, the function that cancels its pause.
  const pauses = new Map();
  let state = { name: 'sending', silences: 0 };

  const enter = (next) => {
    if (state.name === 'closed') return;
    state.cancelTimer?.();
    state = next;
    sendReady();
  };

  const rest = () => {
    const silences = state.silences + 1;
    const resume = () => enter({ name: 'sending', silences });
    enter({ name: 'resting', cancelTimer: clock.after(restAfter(silences), resume) });
  };

  const pause = (operations, delay) => {
    const cancel = clock.after(delay, () => {
      operations.forEach(({ id }) => pauses.delete(id));
      sendReady();
    });
    operations.forEach(({ id }) => pauses.set(id, cancel));
  };

  const endPauses = () => {
    pauses.forEach((cancel) => cancel());
    pauses.clear();
  };

  const takeSetback = (operations, setback) => {
    ledger.setStatus(operations, (status) => statusAfter(setback, status, operations.length));
    const delay = pauseAfter(setback, ledger.statusOf(operations[0].id));
    if (delay > 0) pause(operations, delay);
  };

  const run = async (request) => {
    const { operations, controller } = request;
    const stateAtStart = state;
    ledger.setStatus(operations, () => ({ state: 'sending', progress: 0 }));
    const results = await attempt(operations, {
      signal: controller.signal,
      onProgress: (progress) => ledger.setStatus(operations, () => ({ progress })),
    });
    requests.delete(request);
    if (state.name === 'closed') return;

    const { aborted } = controller.signal;
    const setbacks = operations
      .map((operation, index) => ({ operation, ...results[index] }))
      .filter(isSetback);
    for (const alike of groupBy(setbacks, ({ outcome }) => outcome).values()) {
      const affected = alike.map(({ operation }) => operation);
      takeSetback(affected, aborted ? UNREACHABLE : alike[0]);
    }

    const wasAnswered = results.some(({ outcome }) => outcome !== 'unreachable');
    if (wasAnswered && state.name === 'sending') state.silences = 0;
    // Silence on a request that set out before the last waking says nothing about the link now.
    if (!aborted && state === stateAtStart && results.includes(UNREACHABLE)) rest();
    else sendReady();
  };

  const sendReady = () => {
    while (state.name === 'sending') {
      const inTheAir = [...requests];
      const isIdle = (lane) => !inTheAir.some(({ lanes }) => lanes.has(lane));
      const batch = nextBatch(ledger, ledger.laneKeys().filter(isIdle), {
        limits,
        isPaused: ({ id }) => pauses.has(id),
        hasRoom: (wanted) =>
          inTheAir.filter(({ channel }) => channel === wanted).length < limits[wanted].requests,
      });
      if (!batch) return;
      const request = { ...batch, controller: new AbortController() };
      requests.add(request);
      request.ended = run(request);
    }
  };

  const wake = () => {
    endPauses();
    enter({ name: 'sending', silences: 0 });
  };

  const tryAll = async () => {
    wake();
    while (requests.size > 0) await Promise.all([...requests].map(({ ended }) => ended));
  };

  return {
    sendReady,

    /** Tries everything now, whatever it was waiting out. */
    wake,

    /**
     * Resolves once all that can go has gone. The app may then sleep, so what failed gets a second
     * try at once: its request may have been hanging since the app last ran.
     */
    drain: async () => {
      await tryAll();
      if (pauses.size > 0) await tryAll();
    },

    abortUpload: (path) =>
      [...requests]
        .filter(({ channel, operations }) => channel === 'upload' && operations[0].path === path)
        .forEach(({ controller }) => controller.abort()),

    close: () => {
      endPauses();
      enter({ name: 'closed' });
      requests.forEach(({ controller }) => controller.abort());
    },
  };
};
