import { Problem } from '#domain/shared/Problem';
import { isKnownZone } from '#domain/time/zones';

const REQUIRED = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID', 'COMPANY_NAME'];

/** Checks the settings that app.config.js built into the app, and names any that are wrong. */
export const readSettings = (built = {}) => {
  const currency = built.COMPANY_CURRENCY || 'USD';
  const zone = built.COMPANY_TIME_ZONE;
  const wrong = [
    ...REQUIRED.filter((name) => !built[name]),
    ...(zone && isKnownZone(zone) ? [] : ['COMPANY_TIME_ZONE']),
    ...(/^[A-Z]{3}$/.test(currency) ? [] : ['COMPANY_CURRENCY']),
    ...(built.SENTRY_DSN && !built.SENTRY_DSN.startsWith('https://') ? ['SENTRY_DSN'] : []),
  ];
  if (wrong.length > 0) throw new Problem('settings', { names: wrong.join(', ') });

  return {
    company: { name: built.COMPANY_NAME, zone, currency },
    firebase: {
      apiKey: built.FIREBASE_API_KEY,
      projectId: built.FIREBASE_PROJECT_ID,
      appId: built.FIREBASE_APP_ID,
    },
    sentryDsn: built.SENTRY_DSN,
  };
};
