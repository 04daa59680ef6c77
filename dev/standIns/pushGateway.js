import { createTokenRegistry } from '../../src/services/tokenRegistry.js';
import { createSignal } from '../../src/utils/observable.js';
import { switches } from './switches.js';

const TOKEN_KEY = 'dev-push-token';

/** A PushGateway that collects its token's pushes from the launcher. `tap(link)` fires `onOpen`. */
export const createFakePushGateway = (services) => {
  const { storage, newId, standInsUrl } = services;
  const [received, opened] = [createSignal(), createSignal()];
  const state = { token: null, badge: 0, pushes: [] };

  setInterval(async () => {
    if (!state.token || switches.get().offline) return;
    const collecting = fetch(`${standInsUrl}/inbox/${state.token}`, { method: 'POST' });
    const pushes = await collecting.then((response) => response.json()).catch(() => []);
    state.pushes.push(...pushes);
    pushes.forEach((push) => received.emit(push));
  }, 1000);

  return {
    ...createTokenRegistry(services),
    state,
    tap: opened.emit,
    permission: async () => switches.get().pushPermission,
    askPermission: async () => switches.set({ pushPermission: 'granted' }),
    device: async () => {
      const stored = await storage.getItem(TOKEN_KEY);
      state.token ??= stored ?? newId();
      await storage.setItem(TOKEN_KEY, state.token);
      return { token: state.token, platform: 'android' };
    },
    onNewDevice: () => {},
    onReceive: received.subscribe,
    onOpen: (listener) => {
      opened.subscribe(listener);
      const { launchedBy } = switches.get();
      if (launchedBy) listener(launchedBy);
      switches.set({ launchedBy: null });
    },
    setBadge: async (count) => (state.badge = count),
    clear: async () => (state.badge = 0),
  };
};
