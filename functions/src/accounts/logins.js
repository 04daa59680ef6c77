import { randomBytes } from 'node:crypto';
import { loginAddressOf } from '../../../domain/people/usernames.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { readRecord } from '../shared/firestore.js';

const nullIfAbsent = (error) => {
  if (error.code !== 'auth/user-not-found') throw error;
  return null;
};

const unknownPassword = () => `${randomBytes(32).toString('base64')}aA1!`;

export const readLogin = ({ auth }, id) => auth.getUser(id).catch(nullIfAbsent);

/** Makes sure that a person's address or username signs in as them, and as no other account. */
export const ensureLogin = async ({ auth, db }, person) => {
  const [id, email] = [person.id, loginAddressOf(person)];
  const existing = await auth.getUserByEmail(email).catch(nullIfAbsent);
  if (existing?.uid === id) return;
  if (existing) {
    if (await readRecord(db, `profiles/${existing.uid}`)) {
      throw new Problem(person.email ? 'emailTaken' : 'usernameTaken', { user_id: existing.uid });
    }
    // Someone made this account for themselves. Its password must never open the profile.
    await auth.deleteUser(existing.uid);
  }
  const login = { email, password: unknownPassword() };
  const updated = await auth.updateUser(id, login).catch(nullIfAbsent);
  if (!updated) await auth.createUser({ uid: id, ...login });
};

export const setPassword = ({ auth }, id, password) => auth.updateUser(id, { password });

/** Leaves a login with a password that nobody knows, and no session that can be renewed. */
export const revokeLogin = async (server, id) => {
  await setPassword(server, id, unknownPassword());
  await server.auth.revokeRefreshTokens(id);
};

export const setLoginEnabled = async ({ auth }, id, enabled) => {
  const login = await auth.updateUser(id, { disabled: !enabled }).catch(nullIfAbsent);
  if (login && !enabled) await auth.revokeRefreshTokens(id);
};

export const removeLogin = ({ auth }, id) => auth.deleteUser(id).catch(nullIfAbsent);
