import { object, string } from 'yup';
import { REQUIRED } from '../input/fields.js';
import { isField, isManager } from './roles.js';
import { codeField } from './signIn.js';
import { usernameField } from './usernames.js';

// Nothing that is mistaken for something else on paper: no 0, 1, I, L, O or U. Twelve make 58 bits.
export const JOINING_CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const JOINING_CODE_LENGTH = 12;
export const JOINING_CODE_DAYS = 3;
export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 128;

export const joinSchema = object({
  username: usernameField().required(REQUIRED),
  code: codeField(new RegExp(`^[${JOINING_CODE_LETTERS}]{${JOINING_CODE_LENGTH}}$`), 'joiningCode'),
  password: string()
    .required(REQUIRED)
    .min(SHORTEST_PASSWORD, { key: 'tooShort', min: SHORTEST_PASSWORD })
    .max(LONGEST_PASSWORD, { key: 'tooLong', max: LONGEST_PASSWORD }),
}).required();

/** `7KQM-2XWD-9PFH`, to be read aloud or typed. */
export const groupedCode = (code) => code.match(/.{1,4}/g).join('-');

/** What the QR holds. A phone's own camera opens it in the app. */
export const joiningLinkOf = ({ username, code }) =>
  `brightshift://join?username=${username}&code=${groupedCode(code)}`;

/** Whoever holds a code can become its person, so only field staff with no e-mail have them. */
export const joinsByCode = (person) => isField(person) && !person.email && Boolean(person.username);

export const canGiveCode = (actor, person) => isManager(actor) && joinsByCode(person);

/** Why someone is not in yet: "uninvited", "invited", "noCode", "codeGiven" or "codeExpired". */
export const joiningStateOf = (person, now) => {
  const { active, invitation, code_expires_at } = person;
  if (!active || !['unsent', 'sent'].includes(invitation)) return null;
  if (!joinsByCode(person)) return invitation === 'unsent' ? 'uninvited' : 'invited';
  if (invitation === 'unsent') return 'noCode';
  return code_expires_at > now ? 'codeGiven' : 'codeExpired';
};

/** Whether a joining state waits only on its person. */
export const hasWayIn = (state) => state === 'invited' || state === 'codeGiven';

export const needsCode = (person, now) =>
  ['noCode', 'codeExpired'].includes(joiningStateOf(person, now));
