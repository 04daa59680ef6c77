import { HttpsError } from 'firebase-functions/v2/https';
import { HOUR, SECOND } from '../../../domain/time/durations.js';
import { devicesOf } from '../notifications/devices.js';
import { deleteAll, readAll, readRecord, stamped } from '../shared/firestore.js';
import { ensureLogin, readLogin, revokeLogin } from './logins.js';
import { secretsOf } from './oneTimeCodes.js';

/*
 * A new password ends a login's sessions in Auth, but their ID tokens last up to an hour more, and
 * rules cannot ask Auth. So that moment is copied to the profile's `sessions_from`, in seconds like
 * a token's `auth_time`. Auth announces no reset, so every call and every sweep looks for one.
 */

// An ID token's whole life, and as long again for missed sweeps.
const LOOK_BACK = 2 * HOUR;

const revokedAt = ({ tokensValidAfterTime, metadata }) => {
  const time = Date.parse(tokensValidAfterTime);
  return time > Date.parse(metadata.creationTime) ? time : 0;
};

const shutOutOldSessions = async ({ db }, profile, login) => {
  const time = revokedAt(login);
  if (time / SECOND <= (profile.sessions_from ?? 0)) return;
  const devices = await readAll(devicesOf(db, profile.id));
  const old = devices.filter(({ updated_at }) => updated_at < time);
  await Promise.all(old.map(({ path }) => db.doc(path).delete()));
  await db.doc(profile.path).update(stamped({ sessions_from: time / SECOND }));
};

export const markJoined = ({ db }, person) =>
  db.doc(person.path).update(stamped({ invitation: 'accepted', code_expires_at: null }));

/** The profile of whoever is calling, if they are active and their session has not been ended. */
export const admitCaller = async (server, auth) => {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
  const [profile, login] = await Promise.all([
    readRecord(server.db, `profiles/${auth.uid}`),
    readLogin(server, auth.uid),
  ]);
  if (!profile?.active) throw new HttpsError('permission-denied', 'This account is not active.');
  if (login) await shutOutOldSessions(server, profile, login);
  if (!login || auth.token.auth_time * SECOND < revokedAt(login)) {
    throw new HttpsError('unauthenticated', 'This session has ended.');
  }
  if (profile.invitation !== 'accepted') await markJoined(server, profile);
  return profile;
};

/** Ends the sessions of those who reset their password and have made no call since. */
export const followPasswordResets = async (server, now, pageToken) => {
  const page = await server.auth.listUsers(undefined, pageToken);
  for (const login of page.users.filter((each) => revokedAt(each) > now - LOOK_BACK)) {
    const profile = await readRecord(server.db, `profiles/${login.uid}`);
    if (profile?.active) await shutOutOldSessions(server, profile, login);
  }
  if (page.pageToken) await followPasswordResets(server, now, page.pageToken);
};

/** Ends every way in that a person has: password, codes, sessions and the pushes that go with them. */
export const lockOut = async (server, person) => {
  const { db } = server;
  await ensureLogin(server, person);
  await Promise.all([revokeLogin(server, person.id), deleteAll(secretsOf(db, person))]);
  await shutOutOldSessions(server, person, await readLogin(server, person.id));
  await deleteAll(devicesOf(db, person.id));
};
