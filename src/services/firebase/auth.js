import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { Problem } from '#domain/shared/Problem';
import { withDeadline } from '../deadline.js';

const PROBLEMS = {
  'auth/user-disabled': 'inactive',
  'auth/user-not-found': 'inactive',
  'auth/invalid-credential': 'credentials',
  'auth/wrong-password': 'password',
  'auth/too-many-requests': 'tooManyTries',
  'auth/network-request-failed': 'offline',
};

const REFUSALS = [
  'auth/user-disabled',
  'auth/user-token-expired',
  'auth/invalid-user-token',
  'auth/invalid-refresh-token',
];

const explained = (request) =>
  withDeadline(request).catch((error) => {
    const isDeactivated = error.code === 'auth/user-disabled';
    throw error.code in PROBLEMS ? new Problem(PROBLEMS[error.code], { isDeactivated }) : error;
  });

export const createAuth = (auth) => ({
  ready: () => auth.authStateReady(),
  userId: () => auth.currentUser?.uid ?? null,
  onChange: (listener) => onAuthStateChanged(auth, listener),
  signInWithPassword: (email, password) =>
    explained(signInWithEmailAndPassword(auth, email, password)),
  signInWithToken: (token) => explained(signInWithCustomToken(auth, token)),
  signOut: () => signOut(auth),

  sendPasswordReset: (email, language) => {
    auth.languageCode = language;
    // An unknown address gets the same answer as a known one.
    return explained(sendPasswordResetEmail(auth, email)).catch((error) => {
      if (error.code !== 'inactive') throw error;
    });
  },

  /** Gets a new token. A refusal ends the session; a missing signal or an outage does not. */
  refresh: async () => {
    const user = auth.currentUser;
    try {
      await withDeadline(user.getIdToken(true));
    } catch (error) {
      if (REFUSALS.includes(error.code) && auth.currentUser === user) await signOut(auth);
      throw error;
    }
  },
});
