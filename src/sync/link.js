import { MINUTE, SECOND } from '#domain/time/durations';
import { createSignal, createStore } from '#utils/observable';

export const SYNCED_AT_KEY = 'syncedAt';

// As long as Firestore takes to give up on a connection.
const PATIENCE = 10 * SECOND;
const RECONNECT_INTERVAL = 2 * PATIENCE;

/**
 * Whether the server can be heard. A phone can have bars and no way out, so the one witness is a
 * listener that is live; anything that casts doubt on it makes it connect again. Its states:
 *   starting  nothing is known yet, and the user is shown no warning
 *   live      the listener hears the server
 *   down      it does not, and connects again every so often
 *   silent    down, and a request went unanswered too, so the next answer is worth a try at once
 */
export const openLink = async ({ network, reader, storage, clock }) => {
  const shown = createStore({
    online: true,
    syncedAt: Number(await storage.getItem(SYNCED_AT_KEY)) || null,
  });
  const cameOnline = createSignal();
  let state;
  let hasNetwork = true;
  let cancelTimer = () => {};

  const enter = (next, delay, onTimeout) => {
    state = next;
    cancelTimer();
    cancelTimer = clock.after(delay, onTimeout);
  };

  const beLive = () => {
    enter('live', MINUTE, beLive);
    shown.set({ online: true, syncedAt: clock.now() });
    // Only a label depends on this, so a full disk may lose it.
    storage.setItem(SYNCED_AT_KEY, String(clock.now())).catch(() => {});
  };

  const goDown = () => {
    enter(state === 'silent' ? 'silent' : 'down', RECONNECT_INTERVAL, reconnect);
    shown.set({ online: false });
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
    if (connected) reconnect();
    else goDown();
  });

  return {
    get: shown.get,
    subscribe: shown.subscribe,
    onOnline: cameOnline.subscribe,

    setLive: (isLive) => {
      const before = state;
      if (!isLive) goDown();
      else if (before !== 'live') beLive();
      if (isLive && ['down', 'silent'].includes(before)) cameOnline.emit();
    },

    /** Tells the link how a request went. */
    setAnswered: (wasAnswered) => {
      if (state === (wasAnswered ? 'silent' : 'live')) reconnect();
      if (!shown.get().online) state = wasAnswered ? 'down' : 'silent';
    },

    retry: () => !shown.get().online && reconnect(),

    close: () => {
      stopWatching();
      cancelTimer();
    },
  };
};
