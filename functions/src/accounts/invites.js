import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { logger } from 'firebase-functions';
import { settingsPathOf, usualSettingsOf } from '../../../domain/kinds/notificationSettings.js';
import { inviteSchema, signInNameSchema } from '../../../domain/kinds/profiles.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { differingFields } from '../../../domain/shared/values.js';
import { newRecordFields } from '../../../domain/records/registry.js';
import { recordOf } from '../../../domain/records/stored.js';
import { SECOND } from '../../../domain/time/durations.js';
import { created, stamped } from '../shared/firestore.js';
import { wordingFor } from '../shared/wording.js';
import { refuseIfTaken } from './holders.js';
import { ensureLogin } from './logins.js';
import { lockOut } from './sessions.js';

// Well inside the time that a phone waits, so that a hung mail server is not taken for no signal.
const MAIL_DEADLINE = 10 * SECOND;

/** With the `id` of an earlier try whose reply was lost, it gives the profile which that one made. */
export const createProfile = ({ db }, input, id = randomUUID()) => {
  const ref = db.doc(`profiles/${id}`);
  const { payroll_id, ...values } = inviteSchema.validateSync(input, { stripUnknown: true });
  return db.runTransaction(async (transaction) => {
    const earlier = recordOf(await transaction.get(ref));
    if (earlier && differingFields(earlier, values).length > 0) throw new Problem('alreadyAdded');
    await refuseIfTaken(db, transaction, id, { ...values, payroll_id });
    if (payroll_id) transaction.set(db.doc(`personnel/${id}`), stamped({ payroll_id }));
    if (earlier) return earlier;

    const fields = newRecordFields(ref.path, values);
    transaction.create(ref, created(fields));
    transaction.create(db.doc(settingsPathOf({ id })), created(usualSettingsOf({ id })));
    return { ...fields, id, path: ref.path };
  });
};

const mailInvite = ({ mailer, company }, person) => {
  if (!mailer) return 'noMailServer';
  const t = wordingFor(person);
  const facts = { name: person.full_name, email: person.email, company: company.name };
  const sending = mailer
    .send({
      to: person.email,
      subject: t('mail.invite.subject', facts),
      text: t('mail.invite.text', facts),
    })
    .then(
      () => null,
      (error) => {
        logger.error('An invitation was not sent.', error.code);
        return 'mailFailed';
      },
    );
  return Promise.race([sending, pause(MAIL_DEADLINE, 'mailFailed', { ref: false })]);
};

/** A failed e-mail is reported, not thrown: the account stands, and shows as not yet invited. */
export const sendInvite = async (server, person) => {
  if (!person.active) throw new Problem('personInactive');
  if (!person.email) throw new Problem('needsEmail');
  await ensureLogin(server, person);
  const mailProblem = await mailInvite(server, person);
  if (!mailProblem && person.invitation === 'unsent') {
    await server.db.doc(person.path).update(stamped({ invitation: 'sent' }));
  }
  return { mailProblem };
};

const sendInviteIfDue = (server, person) =>
  person.email && person.active && person.invitation === 'unsent' ? sendInvite(server, person) : {};

export const invite = async (server, values, id) => {
  const person = await createProfile(server, values, id);
  return { user_id: person.id, role: person.role, ...(await sendInviteIfDue(server, person)) };
};

/** Gives a person another e-mail or username. Nothing that the old one knew lets anyone in. */
export const changeSignInName = async (server, person, values, actor) => {
  const { db } = server;
  // One slip would shut the last admin out for good.
  if (person.id === actor.id) throw new Problem('forbidden');
  const { email, username } = signInNameSchema.validateSync({ ...values, role: person.role });
  const isSame = differingFields(person, { email, username }).length === 0;
  // While it is "unsent", an earlier try may have stopped halfway.
  if (isSame && person.invitation !== 'unsent') return { isUnchanged: true };

  const patch = { email, username, invitation: 'unsent', code_expires_at: null };
  await db.runTransaction(async (transaction) => {
    await refuseIfTaken(db, transaction, person.id, patch);
    transaction.update(db.doc(person.path), stamped(patch));
  });
  await lockOut(server, { ...person, ...patch });
  return sendInviteIfDue(server, { ...person, ...patch });
};
