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
