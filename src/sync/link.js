import { MINUTE, SECOND } from '#domain/time/durations';
import { createSignal, createStore } from '#utils/observable';

export const SYNCED_AT_KEY = 'syncedAt';

// As long as Firestore takes to give up on a connection.
const PATIENCE = 10 * SECOND;
const RECONNECT_INTERVAL = 2 * PATIENCE;

/**
 * Whether the server can be heard. A phone can have bars and no way out, so the one witness is a
 * listener that is live; anything that casts doubt on it makes it connect again.
 */
export const openLink = async ({ network, reader, storage, clock }) => {
  const state = createStore({
    online: true,
    syncedAt: Number(await storage.getItem(SYNCED_AT_KEY)) || null,
  });
  const cameOnline = createSignal();
  let isConnected = true;
  let isLive = false;
  let wasAnswered = true;
  let cancelTimer = () => {};

  const later = (delay, run) => {
    cancelTimer();
    cancelTimer = clock.after(delay, run);
  };

  const noteSync = () => {
    state.set({ online: true, syncedAt: clock.now() });
    // Only a label depends on this, so a full disk may lose it.
    storage.setItem(SYNCED_AT_KEY, String(clock.now())).catch(() => {});
    later(MINUTE, noteSync);
  };

  const goOffline = () => {
    isLive = false;
    state.set({ online: false });
    later(RECONNECT_INTERVAL, reconnect);
  };

  // Left alone, Firestore's listeners take up to a minute to come back.
  const reconnect = () => {
    goOffline();
    reader.reconnect();
  };

  // On a dead link Firestore says nothing at all, because it is waiting for Auth to start.
  later(PATIENCE, goOffline);

  const stopWatching = network.onChange((connected) => {
    if (connected === isConnected) return;
    isConnected = connected;
    if (connected) reconnect();
    else goOffline();
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    onOnline: cameOnline.subscribe,

    setLive: (live) => {
      if (!live) return goOffline();
      if (isLive) return undefined;
      const wasOffline = !state.get().online;
      isLive = true;
      noteSync();
      return wasOffline ? cameOnline.emit() : undefined;
    },

    /** Tells the link how a request went. */
    setAnswered: (answered) => {
      const isNews = answered ? !wasAnswered && !state.get().online : isLive;
      wasAnswered = answered;
      if (isNews) reconnect();
    },

    retry: () => !state.get().online && reconnect(),

    close: () => {
      stopWatching();
      cancelTimer();
    },
  };
};
