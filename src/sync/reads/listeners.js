import { without } from '#domain/shared/values';
import { SECOND } from '#domain/time/durations';
import { createSignal } from '#utils/observable';

const RELISTEN_DELAY = 15 * SECOND;

/**
 * Like `reader.watch`, for one answer. A plain request is far less work for the phone. If that
 * fails a listener takes over, since it waits for a signal and has no deadline.
 */
const watchOnce = (reader) => (spec, range, handlers) => {
  let [isEnded, end] = [false, () => {}];
  reader.page(spec, range).then(
    (records) => isEnded || handlers.onRecords(records),
    () => isEnded || (end = reader.watch(spec, range, handlers)),
  );
  return () => {
    isEnded = true;
    end();
  };
};

/** Listeners that come back after an error. Each is "waiting", "live" or "failed". */
export const createListeners = ({ reader, copy, clock, report }) => {
  const listeners = new Set();
  const byName = new Map();
  const { emit, subscribe } = createSignal();
  let isClosed = false;

  const named = (name) => byName.get(name) ?? [];

  /**
   * At each start `plan()` gives `{ spec, range, onRecords, isOnce }`. `onRecords(records, askedAt)`
   * returns true to start again, as it must if the plan `isOnce`. This returns how to stop.
   */
  const listen = (name, plan, onLive) => {
    if (isClosed) return () => {};
    const listener = { state: 'waiting' };
    let end = () => {};

    const enter = (state) => {
      if (listener.state === state) return;
      listener.state = state;
      emit(name);
    };

    listener.start = () => {
      end();
      enter('waiting');
      const { spec, range, onRecords, isOnce } = plan();
      // An answer may have been made at any time since the one before it.
      let askedAt = copy.mark();
      const watch = isOnce ? watchOnce(reader) : reader.watch;
      end = watch(spec, range, {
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
      byName.set(name, without(named(name), [listener]));
      if (named(name).length === 0) byName.delete(name);
      end();
    };

    listeners.add(listener);
    byName.set(name, [...named(name), listener]);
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
