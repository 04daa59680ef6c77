import { HttpsError } from 'firebase-functions/v2/https';
import { FORMAT } from '../../../domain/records/format.js';
import { serverTime, stamped } from './firestore.js';

const FORMAT_PATH = 'system/data/versions/format';

/** A migration's write. Phones hear of it by `updated_at`, and triggers pass over it. */
export const asConversion = (fields) => ({ ...stamped(fields), converted_at: serverTime() });

export const isConversion = ({ before, after }) => {
  const [earlier, latest] = [before, after].map((snapshot) => snapshot.data()?.converted_at);
  return Boolean(latest) && !earlier?.isEqual(latest);
};

export const markMigrated = (db) => db.doc(FORMAT_PATH).set({ format: FORMAT });

export const isMigrated = async (db) => (await db.doc(FORMAT_PATH).get()).get('format') === FORMAT;

/** Gives a check that fails until records have today's shapes. Phones and triggers then try again. */
export const createMigrationCheck = (server) => {
  let hasPassed = false;
  return async () => {
    hasPassed ||= await isMigrated(server.db);
    if (!hasPassed) throw new HttpsError('unavailable', '`npm run migrate` has yet to be run.');
  };
};
