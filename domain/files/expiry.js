import { daysBetween } from '../time/calendar.js';

export const EXPIRY_WARNING_DAYS = 30;

/** A file is valid through its `expires_on` day. */
export const expiryOf = ({ expires_on }, today) => {
  if (!expires_on) return null;
  const days = daysBetween(today, expires_on);
  if (days < 0) return { state: 'expired', days };
  if (days === 0) return { state: 'today', days };
  return { state: days <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid', days };
};
