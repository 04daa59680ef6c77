import { useEffect, useEffectEvent } from 'react';
import { useApp, useStore } from '#context/AppContext';
import { useProfileLanguage } from '#hooks/account/useLanguage';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { useNotificationActions, useUnreadCount } from '#hooks/notifications/useNotifications';
import { detailRouteOf, linkedPathOf } from './recordRoutes.js';

const usePushes = (navigation) => {
  const { push, services } = useApp();
  const { tapped } = useStore(push);
  const { markRead } = useNotificationActions();
  const unread = useUnreadCount();

  useEffect(() => {
    if (!tapped) return;
    push.takeTapped();
    navigation.navigate(...detailRouteOf(linkedPathOf(tapped)));
    markRead(tapped.id).catch(services.report);
  }, [tapped, push, navigation, markRead, services]);

  useEffect(
    () =>
      push.onArrival(({ title, body, link }) =>
        showToast(title, {
          detail: body,
          icon: 'bell',
          position: 'top',
          onPress: () => push.open(link),
        }),
      ),
    [push],
  );

  useEffect(
    () => void services.pushGateway.setBadge(unread).catch(services.report),
    [services, unread],
  );
};

const useRecoveredPhoto = (navigation) => {
  const { recover } = useMediaIntake();
  const attempt = useAttempt();
  const resume = useEffectEvent(() =>
    attempt(async () => {
      const job = await recover();
      if (job) navigation.navigate(...detailRouteOf(job.path));
    }),
  );
  useEffect(() => void resume(), []);
};

/** What goes on for as long as someone is signed in, whichever screen is in front. */
export const SessionEffects = ({ navigation }) => {
  useProfileLanguage();
  usePushes(navigation);
  useRecoveredPhoto(navigation);
  return null;
};
