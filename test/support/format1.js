import { migrate } from '../../conversions/firestore.js';
import { convertPhone } from '../../conversions/phone.js';
import { DEMO_COMPANY } from '../../dev/company.js';
import { PASSWORD } from '../../dev/demo/seeder.js';
import { idOf } from '../../domain/records/paths.js';
import { toStored } from '../../domain/records/stored.js';
import documents from '../fixtures/format1/firestore.json' with { type: 'json' };
import phone from '../fixtures/format1/phone.json' with { type: 'json' };
import { createMemoryDisk, createMemoryStorage } from './fakes.js';

/*
 * What version 1.1.0 stored, recorded with its own code and never edited: the demo company after
 * some use, and a phone on which María (signed in), Dana and Priya each left unsent work and drafts.
 */

export const PHONE_USERS = ['priya', 'dana', 'maria'];
export const RECORDED_AT = documents['profiles/maria'].created_at;

export const oldRecords = Object.entries(documents).map(([path, { search_words, ...fields }]) => ({
  ...fields,
  id: idOf(path),
  path,
}));

export const oldRecord = (path) => oldRecords.find((record) => record.path === path);

const rethrow = (error) => {
  throw error;
};

/** Empties a company and fills it with the old documents, in a way that sets off no reaction. */
export const loadOldCompany = async (company) => {
  await company.reset();
  const batch = company.db.batch();
  for (const [path, fields] of Object.entries(documents)) {
    batch.set(company.db.doc(path), toStored({ ...fields, converted_at: 1 }));
  }
  await batch.commit();
  for (const uid of PHONE_USERS) {
    const { email } = oldRecord(`profiles/${uid}`);
    await company.auth.createUser({ uid, email, password: PASSWORD });
  }
};

export const migrateCompany = async ({ db, auth }, options) => {
  const failures = await migrate({ db, auth, company: DEMO_COMPANY }, options);
  failures.forEach(({ path, error }) => rethrow(new Error(path, { cause: error })));
};

/** `valuesUnder('outbox/maria/')` gives what is stored there at the time of asking. */
export const openOldPhone = async () => {
  const [storage, disk] = [createMemoryStorage(), createMemoryDisk()];
  for (const [key, value] of Object.entries(phone)) {
    await storage.setItem(key, JSON.stringify(value));
    const names = [value.media, value.files, value.file && value.name].flat().filter(Boolean);
    names.forEach((name) => disk.files.set(`documents/${name}`, Buffer.from('bytes')));
  }
  const valuesUnder = (prefix) =>
    [...storage.values]
      .filter(([key]) => key.startsWith(prefix))
      .map(([, text]) => JSON.parse(text));
  return { storage, disk, valuesUnder };
};

export const openUpgradedPhone = async (steps) => {
  const opened = await openOldPhone();
  await convertPhone({ storage: opened.storage, report: rethrow }, steps);
  return opened;
};
