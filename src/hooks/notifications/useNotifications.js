import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { isUnread } from '#domain/kinds/notifications';
import { usualSettingsOf } from '#domain/kinds/notificationSettings';
import { linkOf } from '#domain/notifications/links';
import { useOnlineCall, useUser } from '#hooks/account/useAccount';
import { useActions } from '#hooks/data/useActions';
import { useKeptList, usePagedList } from '#hooks/data/useList';
import { useKnown } from '#hooks/data/useRecord';
import { useIsOnline } from '#hooks/data/useSources';
import {
  newestNotifications,
  notificationList,
  notificationOperations,
  unreadNotifications,
} from '#repositories/notifications';

export const useNotifications = () => usePagedList(notificationList(useWorkspace().user));

export const useNewestNotifications = () => useKeptList(newestNotifications(useWorkspace().user));

/** The user's toggles, quiet hours and read mark, with unsent changes. */
export const useNotificationSettings = () => {
  const user = useUser();
  return useKnown('notificationSettings', user.id) ?? usualSettingsOf(user);
};

export const useUnreadNotifications = () => {
  const settings = useNotificationSettings();
  const { records } = useKeptList(unreadNotifications(useUser()));
  return records.filter((each) => isUnread(each, settings));
};

export const useUnreadCount = () => useUnreadNotifications().length;

export const useNotificationActions = () => useActions(notificationOperations);

/** A tap in the list goes the same way as a tap on its push. */
export const useOpenNotification = () => {
  const { push } = useApp();
  return (notification) => push.open(linkOf(notification));
};

/** `permission` is "granted", "unasked" or "denied". Each user is offered pushes once a phone. */
export const usePushPermission = () => {
  const { push, preferences } = useApp();
  const { id } = useWorkspace().user;
  const { askedForPush } = useStore(preferences);
  const { permission } = useStore(push);
  const closeOffer = () => preferences.set({ askedForPush: [...askedForPush, id] });
  return {
    permission,
    isOffered: permission === 'unasked' && !askedForPush.includes(id),
    closeOffer,
    ask: () => push.askPermission().then(closeOffer),
  };
};

/** `sendTest()` resolves with "sent", or with why not: "notAllowed", "unregistered" or "noRelay". */
export const usePushDelivery = () => {
  const { push } = useApp();
  const { isUnregistered } = useStore(push);
  const isOnline = useIsOnline();
  const call = useOnlineCall();
  const sendTest = async (backend) => {
    await push.registerAgain();
    if (push.get().permission !== 'granted') return 'notAllowed';
    if (push.get().isUnregistered) return 'unregistered';
    return (await backend.call('sendTestNotification')).outcome;
  };
  return {
    // With no signal, the server may well still hold the token from an earlier launch.
    isUnregistered: isUnregistered && isOnline,
    registerAgain: push.registerAgain,
    sendTest: () => call(sendTest),
  };
};
