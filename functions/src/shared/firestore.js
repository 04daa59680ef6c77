import { createHash } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { chunksOf, uniqueById } from '../../../domain/shared/values.js';

const LOST_RACE = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];
const MOST_RACES = 40;
const MOST_IN_A_QUERY = 30;

export const serverTime = () => FieldValue.serverTimestamp();

export const stamped = (fields) => ({ ...toStored(fields), updated_at: serverTime() });

export const created = (fields) => ({ ...stamped(fields), created_at: serverTime() });

export const readRecord = async (db, path) => recordOf(await db.doc(path).get());

export const readAll = async (query) => (await query.get()).docs.map(recordOf);

export const whereEqual = (query, fields) =>
  Object.entries(fields).reduce(
    (narrowed, [field, value]) => narrowed.where(field, '==', value),
    query,
  );

/** Queries that together find the documents whose `field` is one of `values`. */
export const whereAmong = (query, field, values) =>
  chunksOf(MOST_IN_A_QUERY, values).map((some) => query.where(field, 'in', some));

/** The snapshots that any of some queries finds, each once. */
export const findAll = async (queries) => {
  const answers = await Promise.all(queries.map((query) => query.get()));
  return uniqueById(answers.flatMap(({ docs }) => docs));
};

/** The snapshots that a query finds, a page at a time. */
export async function* pagesOf(query, size) {
  for (let next = query; next;) {
    const { docs } = await next.limit(size).get();
    if (docs.length > 0) yield docs;
    next = docs.length === size ? query.startAfter(docs.at(-1)) : null;
  }
}

/** The same id for the same parts, so that doing something twice makes one document. */
export const derivedId = (...parts) =>
  createHash('sha256').update(parts.join(' ')).digest('hex').slice(0, 32);

/** Resolves with whether it made the document. */
export const createIfAbsent = (ref, fields) =>
  ref.create(fields).then(
    () => true,
    (error) => error.code !== GrpcStatus.ALREADY_EXISTS && Promise.reject(error),
  );

/** Adds a write to a batch that fails if the document has changed since `snapshot`. */
export const writeIfUnchanged = (batch, snapshot, fields) =>
  snapshot.exists
    ? batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
    : batch.create(snapshot.ref, fields);

/**
 * Repeats a read followed by `writeIfUnchanged` until it wins. On a document that many want at
 * once, transactions would wait for each other's locks and time out.
 */
export const retryOnContention = async (attempt) => {
  for (let races = 1; ; races += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!LOST_RACE.includes(error.code) || races === MOST_RACES) throw error;
      await pause(Math.random() * 25 * races);
    }
  }
};

/** Deletes every document that a query finds, with all that lies under each. */
export const deleteAll = async (query) => {
  const { docs } = await query.select().limit(100).get();
  await Promise.all(docs.map(({ ref }) => query.firestore.recursiveDelete(ref)));
  if (docs.length > 0) await deleteAll(query);
};
