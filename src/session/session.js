import pLimit from 'p-limit';
import { addressOfLogin } from '#domain/people/signIn';
import { Problem } from '#domain/shared/Problem';
import { createStore } from '#utils/observable';
import { discardGuidesOf } from '#sync/drafts';
import { clearWorkspaces, openWorkspace } from '#sync/workspace';
import { workingSetOf } from '#repositories/workingSet';
import { checkOnAbsentAuthors, removeWorkOf } from './erasure.js';

const PROFILE_KEY = 'session';

/**
 * Who is using the phone. The state is `{ isReady, workspace, endedBy }`, where `endedBy` says why
 * the last session ended if its user did not end it: "expired" or "inactive".
 */
export const createSession = (services) => {
  const { backend, storage, crashReports, report } = services;
  const { auth } = backend;
  const state = createStore({ isReady: false, workspace: null, endedBy: null });
  const inTurn = pLimit(1);

  const close = async () => {
    await state.get().workspace?.close();
  };

  const end = async (endedBy = null) => {
    await close();
    await storage.removeItem(PROFILE_KEY);
    // Not awaited: on a dead link Auth takes a minute to start, and signs out after that.
    auth.signOut().catch(report);
    await clearWorkspaces(services).catch(report);
    crashReports.identify(null);
    state.set({ isReady: true, workspace: null, endedBy });
  };

  const dismiss = async ({ id, erased }) => {
    await state.get().workspace.drafts.discardGuides().catch(report);
    await end('inactive');
    if (erased) await removeWorkOf(services, id);
  };

  const open = async (user) => {
    await close();
    const onProfile = (profile) =>
      inTurn(async () => {
        if (state.get().workspace !== workspace) return;
        // Only a session that has been ended is refused its own profile.
        if (!profile) await end('expired');
        else if (!profile.active) await dismiss(profile);
        else if (profile.role !== user.role) await changeRole(profile);
        else await remember(profile);
      }).catch(report);
    const workspace = await openWorkspace({
      user,
      services,
      workingSet: workingSetOf(user),
      onProfile,
    });
    crashReports.identify(user.id);
    state.set({ isReady: true, workspace, endedBy: null });
    checkOnAbsentAuthors(services, user).catch(report);
  };

  // On a full disk the session still opens, so that unsent work can go and make room.
  const remember = (profile) => storage.setItem(PROFILE_KEY, JSON.stringify(profile)).catch(report);

  const changeRole = async (profile) => {
    await remember(profile);
    await services.imageCache.clear();
    await open(profile);
  };

  const signIn = (authenticate) =>
    inTurn(async () => {
      await authenticate();
      try {
        const profile = await backend.writer.read(`profiles/${auth.userId()}`);
        if (!profile?.active) throw new Problem('inactive', { isDeactivated: true });
        await remember(profile);
        await open(profile);
        // Any later call does the same, so this one may fail.
        backend.call('noteSignIn').catch(() => {});
      } catch (error) {
        await auth.signOut();
        throw error;
      }
    });

  // To a phone that was off at the time, a deactivation looked like an expiry.
  const signInWithPassword = ({ login, password }) => {
    const email = addressOfLogin(login);
    return signIn(() => auth.signInWithPassword(email, password)).catch(async (error) => {
      if (error.details?.isDeactivated) await discardGuidesOf(storage, { email }).catch(report);
      throw error;
    });
  };

  // A refused code may have been spent by this very form, on a try whose reply was lost.
  const join = (values) => {
    const enter = () => auth.signInWithPassword(addressOfLogin(values.username), values.password);
    return backend.call('join', values).then(enter, (error) => {
      if (error.code !== 'wrongJoiningCode') throw error;
      return enter().catch(() => Promise.reject(error));
    });
  };

  return {
    get: state.get,
    subscribe: state.subscribe,

    /**
     * Opens from the stored profile without waiting for Auth. With none, any login that outlived
     * it (the iOS keychain survives an uninstall) is signed out.
     */
    start: async () => {
      await inTurn(async () => {
        const profile = await storage.getItem(PROFILE_KEY).then(JSON.parse).catch(report);
        await (profile ? open(profile) : end()).catch((error) => {
          report(error);
          state.set({ isReady: true });
        });
      });
      auth.onChange(() =>
        inTurn(() => {
          const { workspace } = state.get();
          return workspace && workspace.user.id !== auth.userId() ? end('expired') : null;
        }).catch(report),
      );
    },

    signInWithPassword,
    join: (values) => signIn(() => join(values)),
    signInWithCode: (values) =>
      signIn(async () => auth.signInWithToken((await backend.call('redeemCode', values)).token)),
    requestCode: (email) => backend.call('requestCode', { email }),
    resetPassword: auth.sendPasswordReset,
    signOut: () => inTurn(() => end()),
  };
};
