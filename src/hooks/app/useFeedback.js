import { startTransition, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useApp } from '#context/AppContext';
import { SECOND } from '#domain/time/durations';
import { describeError } from '#i18n/describeError';

export const showToast = (text, { detail, position, icon = 'done', ...props } = {}) =>
  // As a transition, so that the change it speaks of is drawn first.
  startTransition(() =>
    Toast.show({
      text1: text,
      text2: detail,
      ...(position && { position }),
      visibilityTime: (icon === 'done' && !props.action ? 3 : 7) * SECOND,
      props: { icon, ...props },
    }),
  );

/** Words an error for the user. One with no code is a fault in the app, and is reported too. */
export const useErrorText = () => {
  const { t } = useTranslation();
  const { report } = useApp().services;
  return (error) => {
    if (!error.code) report(error);
    return describeError(t, error);
  };
};

/** Gives `attempt(work)`, which runs what a tap set off and shows its failure. */
export const useAttempt = () => {
  const explain = useErrorText();
  return async (work) => {
    try {
      await work();
    } catch (error) {
      showToast(explain(error), { icon: 'warning' });
    }
  };
};

/** Like `useAttempt`, for a button that ignores taps until its work is over. */
export const useOneAtATime = (onBusy) => {
  const attempt = useAttempt();
  const isRunning = useRef(false);
  return async (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    onBusy?.(true);
    await attempt(work);
    isRunning.current = false;
    onBusy?.(false);
  };
};

/** The same for a button that shows progress meanwhile. Gives `[run, isBusy]`. */
export const useBusy = () => {
  const [isBusy, setBusy] = useState(false);
  return [useOneAtATime(setBusy), isBusy];
};
