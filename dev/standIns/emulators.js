import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase } from '../../src/services/firebase/backend.js';

export const connectEmulators = ({ host, ports, projectId, urlOf }, options) => {
  const firebase = connectFirebase({ config: { projectId, apiKey: 'demo' }, ...options });
  connectAuthEmulator(firebase.auth, urlOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.db, host, ports.firestore);
  connectLiteEmulator(firebase.liteDb, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
};
