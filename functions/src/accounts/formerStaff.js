import { listingOf, pagesRevisedFor } from '../../../domain/kinds/formerStaff.js';
import { ROLES } from '../../../domain/people/roles.js';
import { recordOf } from '../../../domain/records/stored.js';
import { same } from '../../../domain/shared/values.js';
import { hint } from '../records/hints.js';
import {
  readAll,
  readRecord,
  retryOnContention,
  stamped,
  writeIfUnchanged,
} from '../shared/firestore.js';

/** Resolves with whether it wrote. */
const writePages = async (db, readProfiles) => {
  const { docs } = await db.collection('formerStaff').orderBy('number').get();
  const revised = pagesRevisedFor(docs.map(recordOf), await readProfiles());
  if (revised.length === 0) return false;
  const batch = db.batch();
  for (const { path, ...page } of revised)
    writeIfUnchanged(batch, docs[page.number] ?? { ref: db.doc(path) }, stamped(page));
  await batch.commit();
  return true;
};

// A profile that changes meanwhile may be compared with the page as it was, so a write is followed
// by another look.
const relist = async (db, readProfiles) => {
  while (await retryOnContention(() => writePages(db, readProfiles)));
};

const relistPerson = (db, { path }) =>
  relist(db, async () => [await readRecord(db, path)].filter(Boolean));

export const keepFormerStaff = ({ db }, { before, after }) =>
  same(listingOf(before), listingOf(after)) ? null : relistPerson(db, after);

/** For profiles that were written with no reaction. */
export const listFormerStaff = ({ db }) =>
  relist(db, () => readAll(db.collection('profiles').where('active', '==', false)));

/** Takes an erased person's details off the pages, and off phones that hold one or the profile. */
export const relistErased = async ({ db }, person) => {
  await relistPerson(db, person);
  for (const { path } of [person, ...(await db.collection('formerStaff').listDocuments())])
    await hint(db, path, { roles: ROLES });
};
