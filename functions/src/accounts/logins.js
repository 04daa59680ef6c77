import { randomBytes } from 'node:crypto';
import { Problem } from '../../../domain/shared/Problem.js';
import { readRecord } from '../shared/firestore.js';

const nullIfAbsent = (error) => {
  if (error.code !== 'auth/user-not-found') throw error;
  return null;
};

/** Makes sure that the profile's address signs in as that profile, and as no other account. */
export const ensureLogin = async ({ auth, db }, { id, email }) => {
  const existing = await auth.getUserByEmail(email).catch(nullIfAbsent);
  if (existing?.uid === id) return;
  if (existing) {
    if (await readRecord(db, `profiles/${existing.uid}`)) throw new Problem('emailTaken');
    // Someone made this account for themselves. Its password must never open the profile.
    await auth.deleteUser(existing.uid);
  }
  const login = { email, password: `${randomBytes(32).toString('base64')}aA1!` };
  const updated = await auth.updateUser(id, login).catch(nullIfAbsent);
  if (!updated) await auth.createUser({ uid: id, ...login });
};

export const setLoginEnabled = async ({ auth }, id, enabled) => {
  const login = await auth.updateUser(id, { disabled: !enabled }).catch(nullIfAbsent);
  if (login && !enabled) await auth.revokeRefreshTokens(id);
};

export const removeLogin = ({ auth }, id) => auth.deleteUser(id).catch(nullIfAbsent);
