import { createHmac, randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { logger } from 'firebase-functions';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time/durations.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { CODE_MINUTES, addressSchema, codeSignInSchema } from '../../../domain/people/signIn.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { readAll, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';
import { wordingFor } from '../shared/wording.js';

const MOST_TRIES = 5;
const SEND_LIMITS = [
  { most: 5, within: HOUR },
  { most: 10, within: DAY },
];
const ANSWER_TIME = 2 * SECOND;

const hashOf = (code, salt) => createHmac('sha256', salt).update(code).digest('hex');

const activeProfileAt = async (db, email) => {
  const [profile] = await readAll(db.collection('profiles').where('email', '==', email).limit(1));
  return profile?.active ? profile : null;
};

/** Stores the `next` state that `decide` gives, if any, and returns its decision. */
const updateCode = (db, profile, decide) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(`${profile.path}/secrets/signInCode`).get();
    const decision = decide(recordOf(snapshot) ?? { sent: [] }, Date.now());
    if (decision.next)
      await writeIfUnchanged(db.batch(), snapshot, toStored(decision.next)).commit();
    return decision;
  });

const sendCode = async ({ db, mailer, company }, email) => {
  const profile = await activeProfileAt(db, email);
  if (!profile) return;
  const code = String(randomInt(1e6)).padStart(6, '0');
  const salt = randomUUID();

  const { next } = await updateCode(db, profile, ({ sent }, now) => {
    const sentWithin = (span) => sent.filter((time) => time > now - span);
    if (SEND_LIMITS.some(({ most, within }) => sentWithin(within).length >= most)) return {};
    const expires_at = now + CODE_MINUTES * MINUTE;
    return {
      next: {
        hash: hashOf(code, salt),
        salt,
        tries: 0,
        expires_at,
        sent: [...sentWithin(DAY), now],
      },
    };
  });
  if (!next) return;

  const t = wordingFor(profile);
  const facts = { code, minutes: CODE_MINUTES, company: company.name };
  await mailer.send({
    to: email,
    subject: t('mail.code.subject'),
    text: t('mail.code.text', facts),
  });
};

/** Answers alike, and after the same wait, whether or not the address belongs to anyone. */
export const requestCode = async (server, request) => {
  const { email } = addressSchema.validateSync(request);
  if (!server.mailer) throw new Problem('noMailServer');
  await Promise.all([
    sendCode(server, email).catch((error) =>
      logger.error('A sign-in code was not sent.', error.code),
    ),
    pause(ANSWER_TIME),
  ]);
};

export const redeemCode = async ({ db, auth }, request) => {
  const { email, code } = codeSignInSchema.validateSync(request);
  const profile = await activeProfileAt(db, email);
  if (!profile) throw new Problem('wrongCode');

  const { isRight } = await updateCode(db, profile, ({ hash, salt, tries, expires_at }, now) => {
    if (!hash || tries >= MOST_TRIES || now > expires_at) return {};
    const isRight = timingSafeEqual(Buffer.from(hash), Buffer.from(hashOf(code, salt)));
    return { isRight, next: { tries: tries + 1, hash: isRight ? null : hash } };
  });
  if (!isRight) throw new Problem('wrongCode');
  return { token: await auth.createCustomToken(profile.id) };
};
