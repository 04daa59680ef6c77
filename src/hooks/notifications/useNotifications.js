import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { isUnread } from '#domain/kinds/notifications';
import { usualSettingsOf } from '#domain/kinds/notificationSettings';
import { linkOf } from '#domain/notifications/links';
import { useOnlineCall, useUser } from '#hooks/account/useAccount';
import { useActions } from '#hooks/data/useActions';
import { useKeptList, usePagedList } from '#hooks/data/useList';
import { useKnown } from '#hooks/data/useRecord';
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

export const useUnreadCount = () => {
  const settings = useNotificationSettings();
  const { records } = useKeptList(unreadNotifications(useUser()));
  return records.filter((each) => isUnread(each, settings)).length;
};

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
  const call = useOnlineCall();
  const closeOffer = () => preferences.set({ askedForPush: [...askedForPush, id] });
  return {
    permission,
    isOffered: permission === 'unasked' && !askedForPush.includes(id),
    closeOffer,
    ask: () => push.askPermission().then(closeOffer),
    sendTest: () => call((backend) => backend.call('sendTestNotification')),
  };
};
