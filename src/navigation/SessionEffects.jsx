import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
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

const useDrafts = (navigation, crashes) => {
  const { t } = useTranslation();
  const { report } = useApp().services;
  const { drafts } = useWorkspace();

  const reopen = useEffectEvent(() => {
    // A draft that crashes its screen again would leave no way back to Home.
    const routes = crashes > 1 ? [] : drafts.routes();
    routes.forEach(({ name, params }) => navigation.navigate(name, params));
    if (routes.length > 0) showToast(t('draftIsBack'));
  });
  useEffect(() => {
    reopen();
    return navigation.addListener('state', () =>
      drafts.keepOnly(navigation.getRootState().routes).catch(report),
    );
  }, [navigation, drafts, report]);
};

/** What goes on for as long as someone is signed in, whichever screen is in front. */
export const SessionEffects = ({ navigation, crashes }) => {
  useProfileLanguage();
  useDrafts(navigation, crashes);
  usePushes(navigation);
  useRecoveredPhoto(navigation);
  return null;
};
