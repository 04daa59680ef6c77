import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { recordOf } from '../domain/records/stored.js';
import { unique } from '../domain/shared/values.js';
import { listFormerStaff } from '../functions/src/accounts/formerStaff.js';
import { pagesOf, retryOnContention, writeIfUnchanged } from '../functions/src/shared/firestore.js';
import { asConversion, markMigrated } from '../functions/src/shared/migration.js';
import { convertDocument } from './convert.js';
import { STEPS } from './steps.js';

const PAGE_SIZE = 200;
const AT_ONCE = 25;

// Only what differs is written, so that other times keep their microseconds.
const patchBetween = (before, after) =>
  Object.keys({ ...before, ...after })
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) => [field, after[field]]);

/** A document and its additions are written together or not at all. Resolves with whether any was. */
const writeConversion = async (server, steps, snapshot) => {
  const { db } = server;
  const stored = recordOf(snapshot);
  if (!stored || stored.deleted) return false;
  const { record, additions } = await convertDocument(steps, stored, server);

  const found = await Promise.all(additions.map(({ path }) => db.doc(path).get()));
  const missing = additions.filter((addition, index) => !found[index].exists);
  const patch = patchBetween(stored, record);
  if (missing.length + patch.length === 0) return false;

  const batch = db.batch();
  missing.forEach(({ id, path, ...fields }) => batch.create(db.doc(path), asConversion(fields)));
  const kept = patch.filter(([, value]) => value !== undefined);
  await writeIfUnchanged(batch, snapshot, {
    ...Object.fromEntries(patch.map(([field]) => [field, FieldValue.delete()])),
    ...asConversion(Object.fromEntries(kept)),
  }).commit();
  return true;
};

// People may be at work meanwhile, so a document that has changed is read and converted afresh.
const migrateDocument = (server, steps, snapshot) => {
  const unused = [snapshot];
  return retryOnContention(async () =>
    writeConversion(server, steps, unused.pop() ?? (await snapshot.ref.get())),
  );
};

/**
 * Brings every document to today's shape. It keeps no place: run again, it passes over what is done.
 * Resolves with the documents that could not be converted, as `{ path, error }`.
 */
export const migrate = async (server, { steps = STEPS, pageSize = PAGE_SIZE, onPage } = {}) => {
  const limit = pLimit(AT_ONCE);
  const failures = [];
  const attempt = (snapshot) =>
    migrateDocument(server, steps, snapshot).catch(
      (error) => void failures.push({ path: snapshot.ref.path, error }),
    );

  const collections = steps.flatMap((step) => Object.keys({ ...step.server, ...step.records }));
  for (const collection of unique(collections)) {
    const query = server.db.collectionGroup(collection);
    const total = (await query.count().get()).data().count;
    let [read, converted] = [0, 0];
    for await (const page of pagesOf(query, pageSize)) {
      converted += (await limit.map(page, attempt)).filter(Boolean).length;
      read += page.length;
      onPage?.({ collection, total, read, converted });
    }
  }
  await listFormerStaff(server);
  if (failures.length === 0) await markMigrated(server.db);
  return failures;
};
