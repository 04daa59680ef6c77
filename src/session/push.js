import { FAILURE } from '#domain/changes/outcomes';
import { isLinkFor } from '#domain/notifications/links';
import { withDeadline } from '#services/deadline';
import { pauseAfter } from '#sync/outbox/retryPolicy';
import { createSignal, createStore } from '#utils/observable';

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

/**
 * Ties pushes to the session. The state is `{ permission, isUnregistered, tapped }`. A phone
 * `isUnregistered` when pushes are allowed but its token has failed to reach the server. A tapped
 * link waits until its own user is signed in and the app is unlocked, and is taken once.
 */
export const createPush = ({
  session,
  lock,
  services: { pushGateway, network, lifecycle, backend, clock, report },
}) => {
  const state = createStore({ permission: null, isUnregistered: false, tapped: null });
  const arrivals = createSignal();
  let waitingLink = null;
  let device = null;
  let registration = null;
  let tries = 0;
  let cancelRetry;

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

  const register = async () => {
    device ??= await withDeadline(pushGateway.device());
    if (!userId()) return;
    const identity = `${userId()} ${device.token}`;
    if (registration?.identity !== identity) {
      registration = { identity, written: pushGateway.register(device.token, device.platform) };
    }
    await registration.written;
  };

  const registerIfAllowed = async () => {
    if (userId()) state.set({ permission: await pushGateway.permission() });
    const isWanted = Boolean(userId()) && state.get().permission === 'granted';
    const isUnregistered = isWanted && !(await succeeds(register()));
    if (isUnregistered || !isWanted) registration = null;
    state.set({ isUnregistered });
    return !isUnregistered;
  };

  // Failures here come from a missing signal or token, so trying slows down and goes on.
  const reconcile = async () => {
    const results = await Promise.all([succeeds(pushGateway.unregister()), registerIfAllowed()]);
    tries = results.every(Boolean) ? 0 : tries + 1;
    cancelRetry?.();
    if (tries > 0) {
      cancelRetry = clock.after(pauseAfter(FAILURE, { tries }), () => reconcile().catch(report));
    }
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

    /** Writes the token afresh, since the server drops one that its relay has called dead. */
    registerAgain: () => {
      registration = null;
      return reconcile();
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
