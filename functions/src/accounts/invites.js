import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import { Problem } from '../../../domain/shared/Problem.js';
import { newRecordFields } from '../../../domain/records/registry.js';
import { created, stamped } from '../shared/firestore.js';
import { wordingFor } from '../shared/wording.js';
import { ensureLogin } from './logins.js';

export const createProfile = async ({ db }, values) => {
  const ref = db.doc(`profiles/${randomUUID()}`);
  const fields = newRecordFields(ref.path, values);
  await db.runTransaction(async (transaction) => {
    const holders = await transaction.get(ref.parent.where('email', '==', fields.email).limit(1));
    if (!holders.empty) throw new Problem('emailTaken');
    transaction.create(ref, created(fields));
  });
  return { ...fields, id: ref.id, path: ref.path };
};

const mailInvite = async ({ mailer, company }, person) => {
  if (!mailer) return 'noMailServer';
  const t = wordingFor(person);
  const facts = { name: person.full_name, email: person.email, company: company.name };
  try {
    await mailer.send({
      to: person.email,
      subject: t('mail.invite.subject', facts),
      text: t('mail.invite.text', facts),
    });
    return null;
  } catch (error) {
    logger.error('An invitation was not sent.', error.code);
    return 'mailFailed';
  }
};

/** A failed e-mail is reported, not thrown: the account stands and the invitation can go again. */
export const sendInvite = async (server, person) => {
  if (!person.active) throw new Problem('personInactive');
  await ensureLogin(server, person);
  const mailProblem = await mailInvite(server, person);
  await server.db.doc(person.path).update(stamped({ invite_failed: Boolean(mailProblem) }));
  return { mailProblem };
};

export const invite = async (server, values) => {
  const person = await createProfile(server, values);
  return { user_id: person.id, role: person.role, ...(await sendInvite(server, person)) };
};
