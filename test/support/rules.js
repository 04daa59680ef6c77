import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import * as sdk from 'firebase/firestore/lite';
import { toStored } from '../../domain/records/stored.js';
import { createQueries } from '../../src/services/firebase/queries.js';
import { addresses } from './addresses.js';
import { openCompany } from './company.js';

const {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} = sdk;

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

// The lite SDK, as for the app's own writes and pages: the full one reads through a stream that can break.
const connectAs = (projectId, uid) => {
  const db = sdk.getFirestore(initializeApp({ projectId }, `${projectId} ${uid}`));
  const login = uid === 'signed-out' ? {} : { mockUserToken: { sub: uid } };
  sdk.connectFirestoreEmulator(db, addresses.host, addresses.ports.firestore, login);
  return db;
};

/** A project with the rules and no triggers. `as(uid)` gives requests that answer true or false. */
export const openRules = async (projectId) => {
  setLogLevel('silent');
  const firestore = {
    host: addresses.host,
    port: addresses.ports.firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  };
  await initializeTestEnvironment({ projectId, firestore });
  const company = openCompany(projectId);
  await company.reset();
  const databases = new Map();

  const as = (uid) => {
    if (!databases.has(uid)) databases.set(uid, connectAs(projectId, uid));
    const db = databases.get(uid);
    const set = (path, fields, raw) =>
      isAllowed(
        setDoc(doc(db, path), { updated_at: serverTimestamp(), ...toStored(fields), ...raw }),
      );
    return {
      set,
      get: (path) => isAllowed(getDoc(doc(db, path))),
      list: (path) => isAllowed(getDocs(collection(db, path))),
      /** The ids that a query spec finds. */
      find: async (spec) =>
        (await getDocs(createQueries(sdk, db).unsorted(spec))).docs.map(({ id }) => id),
      /** The same, in its order. */
      page: async (spec) =>
        (await getDocs(createQueries(sdk, db).sourceOf(spec))).docs.map(({ id }) => id),
      create: (path, fields) =>
        set(
          path,
          { tapped_at: 1, ...fields },
          !fields.created_at && { created_at: serverTimestamp() },
        ),
      update: (path, fields) =>
        isAllowed(updateDoc(doc(db, path), { updated_at: serverTimestamp(), ...toStored(fields) })),
      remove: (path) => isAllowed(deleteDoc(doc(db, path))),
    };
  };
  return { company, as };
};
