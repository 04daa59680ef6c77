import * as field from '../input/fields.js';
import { comparableOf } from '../records/search.js';

const [SHORTEST, LONGEST] = [3, 30];

// Auth knows only addresses. No name under .invalid can exist (RFC 2606), so these get no mail.
const NO_MAIL_DOMAIN = 'username.brightshift.invalid';

export const NAME_SUFFIX = '(?:jr|sr|ii|iii|iv)\\.?';

export const usernameField = () => {
  const message = { key: 'username', min: SHORTEST, max: LONGEST };
  return field
    .text(LONGEST)
    .lowercase()
    .min(SHORTEST, message)
    .matches(/^[a-z0-9]+([._-][a-z0-9]+)*$/, { message });
};

/** An address that can receive mail, and so can never be a username's. */
export const mailboxField = () =>
  field.email().test('mailbox', { key: 'email' }, (email) => !email?.endsWith('.invalid'));

/** The address by which Auth knows a person. */
export const loginAddressOf = ({ email, username }) => email ?? `${username}@${NO_MAIL_DOMAIN}`;

/** `jose.munoz` for José Muñoz, or `jose.munoz2` if the set `taken` has that. */
export const suggestUsername = (fullName, taken) => {
  const words = (fullName ?? '')
    .replace(new RegExp(` ${NAME_SUFFIX}$`, 'i'), '')
    .split(/\s+/)
    .map((word) => comparableOf(word).replace(/[^a-z0-9]/g, ''))
    .filter(Boolean);
  const name = words
    .filter((word, index) => index === 0 || index === words.length - 1)
    .map((word) => word.slice(0, 12))
    .join('.');
  const stem = name.length < SHORTEST ? `user${name}` : name;
  let username = stem;
  for (let count = 2; taken.has(username); count += 1) username = stem + count;
  return username;
};
