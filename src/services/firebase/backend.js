import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore';
import {
  getFirestore as getLiteFirestore,
  setLogLevel as setLiteLogLevel,
} from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { FORMAT } from '#domain/records/format';
import { Problem } from '#domain/shared/Problem';
import { createAuth } from './auth.js';
import { withDeadline } from '../deadline.js';
import { CALL_DEADLINE, abortLateRequests } from './lateRequests.js';
import { createReader } from './reader.js';
import { createSessionCheck } from './sessionCheck.js';
import { createWriter } from './writer.js';

export const connectFirebase = ({ config, persistence, name }) => {
  // Firestore logs an error for each request made with no signal, which is this app's daily life.
  [setLogLevel, setLiteLogLevel].forEach((set) => set('silent'));
  abortLateRequests();
  const app = initializeApp(config, name);
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    liteDb: getLiteFirestore(app),
    functions: getFunctions(app),
  };
};

/** All that the app asks of Firebase, in plain records and plain error codes. */
export const createBackend = (firebase) => {
  const auth = createAuth(firebase.auth);
  const call = async (name, data) => {
    const callable = httpsCallable(firebase.functions, `app-${name}`, { timeout: CALL_DEADLINE });
    try {
      return (await withDeadline(callable({ ...data, app_format: FORMAT }), CALL_DEADLINE)).data;
    } catch (error) {
      if (error.details?.problem) throw new Problem(error.details.problem, error.details);
      throw Object.assign(new Error(error.message), {
        code: error.code?.replace('functions/', ''),
      });
    }
  };
  return {
    auth: { ...auth, checkSession: createSessionCheck(() => call('noteSignIn')) },
    reader: createReader(firebase, { auth, call }),
    writer: createWriter(firebase.liteDb),
    call,
  };
};
