import { MINUTE, SECOND } from '#domain/time/durations';
import { Problem } from '#domain/shared/Problem';
import { createStore } from '#utils/observable';

// Android reports the background for any dialog, and for the camera that the app itself opened.
const GRACE = 10 * SECOND;
const ERRAND_GRACE = 5 * MINUTE;

/** The optional biometric lock, which covers a start and a return from the background. */
export const createAppLock = ({
  session,
  preferences,
  services: { biometrics, lifecycle, clock },
}) => {
  const state = createStore({ isLocked: false });
  let errands = 0;
  let left = null;
  let prompt = null;

  const userId = () => session.get().workspace?.user.id;
  const isOn = () => preferences.get().lockedFor.includes(userId());

  /** Runs something that opens a system screen, without the lock closing behind it. */
  const withoutLocking = async (errand) => {
    errands += 1;
    try {
      return await errand();
    } finally {
      errands -= 1;
    }
  };

  const confirmOwner = (message) =>
    (prompt ??= withoutLocking(() => biometrics.confirm(message)).finally(() => (prompt = null)));

  // The time of day can be set back, and uptime stops in sleep, so both must say so.
  const wasAwayBriefly = ({ at, uptime, grace }) =>
    [clock.now() - at, clock.uptime() - uptime].every((span) => span >= 0 && span < grace);

  lifecycle.onChange((isActive) => {
    if (!isActive) {
      const grace = errands > 0 ? ERRAND_GRACE : GRACE;
      left ??= { at: clock.now(), uptime: clock.uptime(), grace };
      return;
    }
    if (left && !wasAwayBriefly(left) && isOn()) state.set({ isLocked: true });
    left = null;
  });

  // A session found at start is locked. One that has just been signed in to is not.
  let hasStarted = false;
  session.subscribe(({ workspace }) => {
    if (!hasStarted || !workspace) state.set({ isLocked: isOn() });
    hasStarted = true;
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    withoutLocking,

    unlock: async (message) => {
      if (await confirmOwner(message)) state.set({ isLocked: false });
    },

    setOn: async (on, message) => {
      // A phone that has lost its fingerprints can still have the lock switched off.
      const canAsk = await biometrics.isAvailable();
      if (on && !canAsk) throw new Problem('noBiometrics');
      if (canAsk && !(await confirmOwner(message))) return;
      const others = preferences.get().lockedFor.filter((id) => id !== userId());
      await preferences.set({ lockedFor: on ? [...others, userId()] : others });
    },
  };
};
