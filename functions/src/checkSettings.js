import { isKnownZone } from '../../domain/time/zones.js';

const isAddress = (value, scheme) => scheme.test(value) && URL.canParse(value);
const isHttpsOrEmpty = (value) => !value || isAddress(value, /^https:\/\//);
const hasMailServer = ({ SMTP_URL }) => Boolean(SMTP_URL) && SMTP_URL.trim() !== 'none';

// A function is given only the secrets that it uses, so a missing secret is no fault here.
const DEMANDS = {
  COMPANY_NAME: [Boolean, 'is missing'],
  COMPANY_TIME_ZONE: [
    (zone) => zone && isKnownZone(zone),
    'must be a zone such as America/Chicago',
  ],
  MEDIA_BUCKET_URL: [isHttpsOrEmpty, 'must start with https://'],
  MEDIA_REGION: [(region, all) => region || !all.MEDIA_BUCKET_URL, 'is missing'],
  PUSH_RELAY_URL: [isHttpsOrEmpty, 'must start with https://'],
  APP_ID: [(id, all) => id || !all.PUSH_RELAY_URL, 'is missing'],
  SMTP_URL: [
    (url, all) => !hasMailServer(all) || isAddress(url, /^smtps?:\/\//),
    'must start with smtp:// or smtps://, or be "none"',
  ],
  MAIL_FROM: [(from, all) => from || !hasMailServer(all), 'is missing'],
};

/** Throws one error that names every wrong setting, and quotes no value. */
export const checkSettings = (settings) => {
  const faults = Object.entries(DEMANDS)
    .filter(([name, [isRight]]) => !isRight(settings[name], settings))
    .map(([name, [, demand]]) => `The setting ${name} ${demand}.`);
  if (faults.length > 0) throw new Error(faults.join(' '));
};
