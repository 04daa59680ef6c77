import { wellFormed } from '../input/unicode.js';
import { isObject, mapValues } from '../shared/values.js';

// Records hold times as milliseconds, so they are plain JSON. Firestore holds them as timestamps.
const TIME_FIELD = /(^|_)at$|^scheduled_(start|end)$/;

export const isTimeField = (field) => TIME_FIELD.test(field);

export const toStored = (value, field = '') => {
  if (Array.isArray(value)) return value.map((item) => toStored(item));
  if (isObject(value)) return mapValues(value, toStored);
  if (typeof value === 'string') return wellFormed(value);
  return typeof value === 'number' && isTimeField(field) ? new Date(value) : value;
};

// The fraction keeps the server's microseconds, which order versions and page cursors.
const fromStored = (value) => {
  if (!isObject(value)) return value;
  if (Array.isArray(value)) return value.map(fromStored);
  if (typeof value.toMillis === 'function') return value.seconds * 1000 + value.nanoseconds / 1e6;
  return mapValues(value, fromStored);
};

/** The record in a snapshot from any of Firestore's SDKs, or null. */
export const recordOf = (snapshot) => {
  const data = snapshot.data();
  if (!data) return null;
  const { search_words, converted_at, ...fields } = data;
  return { ...fromStored(fields), id: snapshot.id, path: snapshot.ref.path };
};

/** The records that some query specs find in the server's `db`. */
export const findStored = async (db, specs) => {
  const narrowed = (query, [field, operator, value]) =>
    query.where(field, operator, toStored(value, field));
  const answers = await Promise.all(
    specs.map(({ path, where, orderBy }) =>
      where
        .reduce(narrowed, db.collection(path))
        .orderBy(...orderBy)
        .get(),
    ),
  );
  return answers.flatMap(({ docs }) => docs.map(recordOf));
};
