import { FILE_TOMBSTONE } from '../../../domain/kinds/files.js';
import { recordOf } from '../../../domain/records/stored.js';
import { pick } from '../../../domain/shared/values.js';
import { readAll, stamped } from '../shared/firestore.js';

const filesAbout = (db, { id }) => readAll(db.collection('files').where('person_id', '==', id));

/** Nobody renews the certificates of someone who has left, so those ask for no attention. */
const notePersonLeft = (db, { path }) =>
  db.runTransaction(async (transaction) => {
    const read = async (at) => recordOf(await transaction.get(db.doc(at)));
    const file = await read(path);
    if (!file || file.deleted) return;
    const person = file.person_id && (await read(`profiles/${file.person_id}`));
    const person_left = person?.active === false;
    if (person_left !== file.person_left)
      transaction.update(db.doc(path), stamped({ person_left }));
  });

/** After a write to a profile. */
export const markFilesOfLeaver = async ({ db }, { before, after }) => {
  if (!before || before.active === after.active) return;
  await Promise.all((await filesAbout(db, after)).map((file) => notePersonLeft(db, file)));
};

/** After a write to a file. */
export const followOwnPerson = async ({ db }, { before, after }) => {
  if ((before?.person_id ?? null) !== after.person_id) await notePersonLeft(db, after);
};

/** Deletes every version of every file about a person. Their bytes follow by a trigger. */
export const deleteFilesAbout = async ({ db }, person) => {
  const files = await filesAbout(db, person);
  await Promise.all(
    files.map((file) =>
      db.doc(file.path).set(stamped({ ...pick(file, FILE_TOMBSTONE), deleted: true })),
    ),
  );
};
