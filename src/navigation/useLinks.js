import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp, useStore } from '#context/AppContext';
import { showToast } from '#hooks/app/useFeedback';
import { createStore } from '#utils/observable';
import { SIGNED_OUT_ROUTES, linking } from './routes.js';

const createLinks = (session) => {
  const waiting = createStore({ link: null });
  const openOrHold = (path, config) => {
    const state = getStateFromPath(path, config);
    if (!state) return undefined;
    const { name } = state.routes.at(-1);
    const needsSession = !SIGNED_OUT_ROUTES.some((route) => route.name === name);
    if (needsSession === Boolean(session.get().workspace)) return state;
    if (needsSession || name === 'Join') waiting.set({ link: { state, needsSession } });
    return undefined;
  };
  return { waiting, options: { ...linking, getStateFromPath: openOrHold } };
};

/** The navigator's `linking`. A link to an item waits for a sign-in, and a joining link for a sign-out. */
export const useLinks = (navigation, { isReady, isSignedIn }) => {
  const { t } = useTranslation('auth');
  const { session } = useApp();
  const [{ waiting, options }] = useState(() => createLinks(session));
  const { link } = useStore(waiting);

  const follow = useEffectEvent(() => {
    if (link?.needsSession === isSignedIn) {
      waiting.set({ link: null });
      navigation.dispatch(getActionFromState(link.state, linking.config));
    } else if (isSignedIn) {
      showToast(t('join.signOutFirst'), { icon: 'warning' });
    }
  });
  useEffect(() => {
    if (link && isReady) follow();
  }, [link, isReady, isSignedIn]);

  return options;
};
