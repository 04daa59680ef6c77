import { setTimeout as pause } from 'node:timers/promises';
import { logger } from 'firebase-functions';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/durations.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { CODE_MINUTES, addressSchema, codeSignInSchema } from '../../../domain/people/signIn.js';
import { toStored } from '../../../domain/records/stored.js';
import { derivedId, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';
import { wordingFor } from '../shared/wording.js';
import { activeHolderOf } from './holders.js';
import { oneTimeCode } from './oneTimeCodes.js';

const REQUEST_LIMITS = [
  { most: 5, within: HOUR, problem: 'tooManyCodesThisHour' },
  { most: 10, within: DAY, problem: 'tooManyCodesToday' },
];
const ANSWER_TIME = 2 * SECOND;

const signInCode = oneTimeCode({
  name: 'signInCode',
  letters: '0123456789',
  length: 6,
  life: CODE_MINUTES * MINUTE,
});

// Counted by address and not by account, so that reaching the limit reveals nobody.
const countRequest = (db, email) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(`codeRequests/${derivedId(email)}`).get();
    const now = Date.now();
    const madeWithin = (span) => (snapshot.get('times') ?? []).filter((time) => time > now - span);
    const reached = REQUEST_LIMITS.findLast(
      ({ most, within }) => madeWithin(within).length >= most,
    );
    if (reached) throw new Problem(reached.problem, { most: reached.most });
    const next = toStored({ times: [...madeWithin(DAY), now], expires_at: now + DAY });
    await writeIfUnchanged(db.batch(), snapshot, next).commit();
  });

const sendCode = async ({ db, mailer, company }, email) => {
  const profile = await activeHolderOf(db, { email });
  if (!profile) return;
  const { code } = await signInCode.issue(db, profile);
  const t = wordingFor(profile);
  await mailer.send({
    to: email,
    subject: t('mail.code.subject'),
    text: t('mail.code.text', { code, minutes: CODE_MINUTES, company: company.name }),
  });
};

/** Answers alike, and after the same wait, whether or not the address belongs to anyone. */
export const requestCode = async (server, request) => {
  const { email } = addressSchema.validateSync(request);
  if (!server.mailer) throw new Problem('noMailServer');
  await countRequest(server.db, email);
  await Promise.all([
    sendCode(server, email).catch((error) =>
      logger.error('A sign-in code was not sent.', error.code),
    ),
    pause(ANSWER_TIME),
  ]);
};

export const redeemCode = async ({ db, auth }, request) => {
  const { email, code } = codeSignInSchema.validateSync(request);
  const profile = await activeHolderOf(db, { email });
  const { isRight } = profile ? await signInCode.spend(db, profile, code) : {};
  if (!isRight) throw new Problem('wrongCode');
  return { token: await auth.createCustomToken(profile.id) };
};
