import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { Problem } from '#domain/shared/Problem';
import { useActions } from '#hooks/data/useActions';
import { useKnown, useRecord } from '#hooks/data/useRecord';
import { requestDeletion } from '#repositories/administration';
import { profileOperations } from '#repositories/profiles';

/** The signed-in user's id and role, which stay the same for as long as the screens are mounted. */
export const useUser = () => useWorkspace().user;

/** The signed-in user's whole profile, live, with unsent changes. */
export const useMe = () => {
  const user = useUser();
  return useKnown('profiles', user.id) ?? user;
};

export const useProfileActions = () => useActions(profileOperations);

export const usePreferences = () => {
  const { preferences } = useApp();
  return [useStore(preferences), preferences.set];
};

/** For account actions, which are never queued: offline they fail at once, and say why. */
export const useOnlineCall = () => {
  const { link } = useWorkspace();
  const { backend } = useApp().services;
  return async (work) => {
    if (!link.get().online) throw new Problem('needsConnection');
    return work(backend);
  };
};

export const useOwnDeletionRequest = () => {
  const user = useUser();
  const call = useOnlineCall();
  return {
    request: useRecord('deletionRequests', user.id).record,
    send: () => call((backend) => requestDeletion(backend, user)),
  };
};
