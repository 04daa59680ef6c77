import { folderFiltersOf, folderOf } from '../../../domain/files/folders.js';
import { FILE_CATEGORIES } from '../../../domain/kinds/files.js';
import { pick, same } from '../../../domain/shared/values.js';
import { hint } from '../records/hints.js';
import { stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

const COUNTED_FIELDS = [
  'client_id',
  'person_id',
  'rfp_id',
  'category',
  'field_visible',
  'superseded',
  'deleted',
];

const tally = (files) => ({
  empty: files.length === 0,
  counts: Object.fromEntries(
    FILE_CATEGORIES.map((name) => [name, files.filter((file) => file.category === name).length]),
  ),
});

// Field staff get counts of their own, so that a number never reveals a file hidden from them.
const recount = (db, folder) =>
  retryOnContention(async () => {
    const refFor = (audience) => db.doc(`folders/${audience}-${folder.kind}-${folder.owner_id}`);
    const [desk, field] = await db.getAll(refFor('desk'), refFor('field'));
    const current = db.collection('files').where('superseded', '==', false);
    const inFolder = folderFiltersOf(folder).reduce(
      (query, filter) => query.where(...filter),
      current,
    );
    const { docs } = await inFolder.select('category', 'field_visible').get();
    const files = docs.map((doc) => doc.data());
    const visible = files.filter((file) => file.field_visible);

    const batch = db.batch();
    writeIfUnchanged(batch, desk, stamped({ ...folder, audience: 'desk', ...tally(files) }));
    if (field.exists || visible.length > 0) {
      writeIfUnchanged(batch, field, stamped({ ...folder, audience: 'field', ...tally(visible) }));
    }
    await batch.commit();
  });

// No screen lists people's folders.
const isCounted = (file) => file && !file.deleted && !file.person_id;

export const recountFolders = async ({ db }, { before, after }) => {
  if (before && same(pick(before, COUNTED_FIELDS), pick(after, COUNTED_FIELDS))) return;
  const [first, second] = [before, after].filter(isCounted).map(folderOf);
  if (first) await recount(db, first);
  if (second && !same(first, second)) await recount(db, second);
};

/** A count on a cleaner's phone must not go on telling of a file that has left their sight. */
export const hintSmallerCount = async ({ db }, { before, after }) => {
  const hasFewer = (name) => after.counts?.[name] < before?.counts?.[name];
  if (after.audience === 'field' && FILE_CATEGORIES.some(hasFewer))
    await hint(db, after.path, { roles: ['field'] });
};
