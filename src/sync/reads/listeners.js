import { SECOND } from '#domain/time/durations';
import { createSignal } from '#utils/observable';

const RELISTEN_DELAY = 15 * SECOND;

/** Listeners that come back after an error. Each is "waiting", "live" or "failed". */
export const createListeners = ({ reader, copy, clock, report }) => {
  const listeners = new Set();
  const { emit, subscribe } = createSignal();
  let isClosed = false;

  const named = (name) => [...listeners].filter((listener) => listener.name === name);

  /**
   * At each start `plan()` gives `{ spec, range, onRecords }`. `onRecords(records, askedAt)` returns
   * true to start again. This returns how to stop.
   */
  const listen = (name, plan, onLive) => {
    if (isClosed) return () => {};
    const listener = { name, state: 'waiting' };
    let end = () => {};

    const enter = (state) => {
      if (listener.state === state) return;
      listener.state = state;
      emit();
    };

    listener.start = () => {
      end();
      enter('waiting');
      const { spec, range, onRecords } = plan();
      // An answer may have been made at any time since the one before it.
      let askedAt = copy.mark();
      end = reader.watch(spec, range, {
        onLive: (isLive) => {
          if (!isLive) enter('waiting');
          onLive?.(isLive);
        },
        onRecords: (records) => {
          const mustRestart = onRecords(records, askedAt);
          askedAt = copy.mark();
          if (mustRestart && listeners.has(listener)) listener.start();
          else enter('live');
        },
        onError: (error) => {
          if (error.code !== 'permission-denied') report(error);
          end = clock.after(RELISTEN_DELAY, listener.start);
          enter('failed');
        },
      });
    };

    listener.stop = () => {
      listeners.delete(listener);
      end();
    };

    listeners.add(listener);
    listener.start();
    return listener.stop;
  };

  return {
    listen,
    subscribe,
    stateOf: (name) => named(name)[0]?.state,
    restart: (name) => named(name).forEach(({ start }) => start()),
    retry: () => [...listeners].forEach(({ state, start }) => state === 'failed' && start()),
    close: () => {
      isClosed = true;
      listeners.forEach(({ stop }) => stop());
    },
  };
};
