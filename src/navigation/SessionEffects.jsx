import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useProfileLanguage } from '#hooks/account/useLanguage';
import { showToast, useAttempt } from '#hooks/app/useFeedback';
import { useMediaIntake } from '#hooks/media/useMediaIntake';
import { useNotificationActions, useUnreadCount } from '#hooks/notifications/useNotifications';
import { detailRouteOf, linkedPathOf } from './recordRoutes.js';
import { SIGNED_IN_ROUTES } from './routes.js';
import { useReadOnOpening } from './useReadOnOpening.js';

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

/** Null until a pick that outlived the app has been delivered, and then its target or `{}`. */
const useRecovery = () => {
  const { recover } = useMediaIntake();
  const attempt = useAttempt();
  const [recovery, setRecovery] = useState(null);
  const resume = useEffectEvent(() => {
    const targets = [];
    attempt(() => recover((target) => targets.push(target))).then(() =>
      setRecovery(targets[0] ?? {}),
    );
  });
  useEffect(() => resume(), []);
  return recovery;
};

const isClosedTo = (user, { name }) =>
  SIGNED_IN_ROUTES.some((route) => route.name === name && route.openTo && !route.openTo(user));

const useDrafts = (navigation, crashes) => {
  const { t } = useTranslation();
  const { report } = useApp().services;
  const { drafts, user } = useWorkspace();

  const reopen = useEffectEvent(() => {
    // After a demotion these can never be saved, and may hold a building's codes or a bid.
    const held = [...drafts.routes(), ...drafts.setAside.get().list.map(({ route }) => route)];
    for (const route of held.filter((each) => isClosedTo(user, each))) {
      drafts.discard(route).catch(report);
    }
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

/** Opens what awaits the user, with the most pressing on top. */
const Openings = ({ navigation, crashes, photographedJob }) => {
  useDrafts(navigation, crashes);
  useEffect(() => {
    if (photographedJob) navigation.navigate(...detailRouteOf(photographedJob.path));
  }, [navigation, photographedJob]);
  usePushes(navigation);
  useReadOnOpening(navigation);
  return null;
};

/** What goes on for as long as someone is signed in, whichever screen is in front. */
export const SessionEffects = ({ navigation, crashes }) => {
  useProfileLanguage();
  const recovery = useRecovery();
  return (
    recovery && (
      <Openings navigation={navigation} crashes={crashes} photographedJob={recovery.job} />
    )
  );
};
