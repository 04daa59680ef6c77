import { FILE_TOMBSTONE } from '../../../domain/kinds/files.js';
import { pick } from '../../../domain/shared/values.js';
import { readAll, stamped } from '../shared/firestore.js';

/** Deletes every version of every file about a person. Their bytes follow by a trigger. */
export const deleteFilesAbout = async ({ db }, person) => {
  const files = await readAll(db.collection('files').where('person_id', '==', person.id));
  await Promise.all(
    files.map((file) =>
      db.doc(file.path).set(stamped({ ...pick(file, FILE_TOMBSTONE), deleted: true })),
    ),
  );
};
