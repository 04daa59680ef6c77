import { isLinkFor } from '#domain/notifications/links';
import { createSignal, createStore } from '#utils/observable';

/**
 * Ties pushes to the session. The state is `{ permission, tapped }`: a tapped link waits there
 * until its own user is signed in and the app is unlocked, and is taken once.
 */
export const createPush = ({
  session,
  lock,
  services: { pushGateway, network, lifecycle, backend, report },
}) => {
  const state = createStore({ permission: null, tapped: null });
  const arrivals = createSignal();
  let waitingLink = null;
  let device = null;
  let registeredAs = null;

  const userId = () => session.get().workspace?.user.id;

  const releaseWaitingLink = () => {
    if (!waitingLink || !session.get().isReady || lock.get().isLocked) return;
    const tapped = isLinkFor(userId(), waitingLink) ? waitingLink : null;
    waitingLink = null;
    state.set({ tapped });
  };

  const open = (link) => {
    waitingLink = link;
    releaseWaitingLink();
  };

  // Failures here come from a missing signal or token, and all is tried again at the next chance.
  const reconcile = async () => {
    pushGateway.unregister().catch(() => {});
    if (!userId()) {
      registeredAs = null;
      return;
    }
    state.set({ permission: await pushGateway.permission() });
    if (state.get().permission !== 'granted') return;
    device ??= await pushGateway.device().catch(() => null);
    const identity = `${userId()} ${device?.token}`;
    if (!device || registeredAs === identity) return;
    registeredAs = identity;
    await pushGateway.register(device.token, device.platform).catch(() => (registeredAs = null));
  };
  const reconcileIf = (isWorthIt) => isWorthIt && reconcile().catch(report);

  return {
    get: state.get,
    subscribe: state.subscribe,
    onArrival: arrivals.subscribe,
    open,
    takeTapped: () => state.set({ tapped: null }),

    askPermission: async () => {
      await lock.withoutLocking(pushGateway.askPermission);
      reconcileIf(true);
    },

    start: () => {
      pushGateway.onOpen(open);
      pushGateway.onReceive((push) => {
        if (isLinkFor(userId(), push.link) && !lock.get().isLocked) arrivals.emit(push);
      });
      pushGateway.onNewDevice((rotated) => reconcileIf((device = rotated)));
      lock.subscribe(releaseWaitingLink);
      session.subscribe(({ workspace }) => {
        releaseWaitingLink();
        if (!workspace) pushGateway.clear().catch(report);
        reconcileIf(true);
      });
      backend.auth.onChange(() => reconcileIf(true));
      network.onChange(reconcileIf);
      lifecycle.onChange(reconcileIf);
    },
  };
};
