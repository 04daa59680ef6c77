import { createStore } from '#utils/observable';

const KEY = 'preferences';

/** Choices that belong to this phone rather than to an account. */
export const createPreferences = ({ storage, report }) => {
  const state = createStore({ theme: 'system', language: null, lockedFor: [], askedForPush: [] });
  return {
    get: state.get,
    subscribe: state.subscribe,
    load: async () => state.set(await storage.getItem(KEY).then(JSON.parse).catch(report)),
    set: (patch) => {
      state.set(patch);
      return storage.setItem(KEY, JSON.stringify(state.get())).catch(report);
    },
  };
};
