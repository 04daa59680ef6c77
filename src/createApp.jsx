import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Breakdown } from '#components/organisms/ErrorBoundary';
import { AppContext } from '#context/AppContext';
import { convertPhone } from '#conversions/phone';
import { phoneLanguageOf } from '#hooks/account/useLanguage';
import { describeError } from '#i18n/describeError';
import { i18n } from '#i18n/i18n';
import { createAppLock } from '#session/appLock';
import { createBackgroundSending } from '#session/backgroundSending';
import { createPreferences } from '#session/preferences';
import { createPush } from '#session/push';
import { createSession } from '#session/session';
import { App } from './App.jsx';

const assemble = (connected) => {
  const services = { ...connected, report: (error) => void connected.crashReports.capture(error) };
  const preferences = createPreferences(services);
  const session = createSession(services);
  const lock = createAppLock({ session, preferences, services });
  return { services, preferences, session, lock, push: createPush({ session, lock, services }) };
};

const start = async ({ services, preferences, session, push }) => {
  i18n.changeLanguage(phoneLanguageOf(services));
  await convertPhone(services).catch(services.report);
  await preferences.load();
  // Push is a convenience, so the app opens whether or not the phone supports it.
  await Promise.resolve().then(push.start).catch(services.report);
  await session.start();
};

// A hook, because after a launch in the background iOS puts the splash up with the first screen.
const useSplashUntil = (opening) => useEffect(() => void opening.finally(hideAsync), [opening]);

/**
 * Builds the root component from the services that `connect` returns. `Extra` is drawn over the
 * app, with access to its contexts.
 */
export const createApp = (connect, Extra) => {
  let app;
  try {
    app = assemble(connect());
  } catch (error) {
    if (error.code !== 'settings') throw error;
    const Unconfigured = () => <Breakdown body={describeError(i18n.t, error)} />;
    return Unconfigured;
  }

  preventAutoHideAsync();
  const opening = start(app).catch(app.services.report);
  createBackgroundSending(app).start(opening);

  const Brightshift = () => {
    useSplashUntil(opening);
    return (
      <AppContext value={app}>
        <App>{Extra && <Extra />}</App>
      </AppContext>
    );
  };
  return Brightshift;
};
