import { MINUTE, SECOND } from '#domain/time/durations';
import { createSignal, createStore } from '#utils/observable';

export const SYNCED_AT_KEY = 'syncedAt';

// As long as Firestore takes to give up on a connection.
const PATIENCE = 10 * SECOND;
const RECONNECT_INTERVAL = 2 * PATIENCE;

/**
 * Whether the server can be heard. A phone can have bars and no way out, so the only witnesses are a
 * live listener and an answered request; any doubt makes the listener connect again. Its states:
 *   starting  nothing is known yet, and the user is shown no warning
 *   live      the listener hears the server
 *   answered  it does not yet, but a request has just had an answer
 *   down      neither, and the listener connects again every so often
 */
export const openLink = async ({ network, reader, storage, clock }) => {
  const shown = createStore({
    online: true,
    syncedAt: Number(await storage.getItem(SYNCED_AT_KEY)) || null,
  });
  const cameOnline = createSignal();
  let state;
  let hasNetwork = true;
  // How often the link has come or gone. A request from before the last time says nothing of it now.
  let changes = 0;
  let cancelTimer = () => {};

  const enter = (next, delay, onTimeout) => {
    state = next;
    cancelTimer();
    cancelTimer = clock.after(delay, onTimeout);
  };

  const show = (next) => {
    const hasChanged = next.online !== shown.get().online;
    if (hasChanged) changes += 1;
    shown.set(next);
    if (hasChanged && next.online) cameOnline.emit();
  };

  const beLive = () => {
    enter('live', MINUTE, beLive);
    show({ online: true, syncedAt: clock.now() });
    // Only a label depends on this, so a full disk may lose it.
    storage.setItem(SYNCED_AT_KEY, String(clock.now())).catch(() => {});
  };

  const beAnswered = () => {
    enter('answered', RECONNECT_INTERVAL, reconnect);
    if (!shown.get().online) reader.reconnect();
    show({ online: true });
  };

  const goDown = () => {
    enter('down', RECONNECT_INTERVAL, reconnect);
    show({ online: false });
  };

  // Left alone, Firestore's listeners take up to a minute to come back.
  const reconnect = () => {
    goDown();
    reader.reconnect();
  };

  // On a dead link Firestore says nothing at all, because it is waiting for Auth to start.
  enter('starting', PATIENCE, goDown);

  const stopWatching = network.onChange((connected) => {
    if (connected === hasNetwork) return;
    hasNetwork = connected;
    changes += 1;
    reconnect();
  });

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    onOnline: cameOnline.subscribe,

    setLive: (isLive) => {
      if (isLive && state !== 'live') beLive();
      if (!isLive && state !== 'answered') goDown();
    },

    /** Gives the function to call with whether a request that sets out now was answered. */
    noteRequest: () => {
      const changesAtStart = changes;
      return (wasAnswered) => {
        if (changes !== changesAtStart) return;
        if (wasAnswered && state !== 'live') beAnswered();
        if (!wasAnswered && ['live', 'answered'].includes(state)) reconnect();
      };
    },

    retry: () => !shown.get().online && reconnect(),

    close: () => {
      stopWatching();
      cancelTimer();
    },
  };
};
