import { GrpcStatus } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { describeIndex, indexOf } from './indexFile.js';
import { listedShapes } from './shapes.js';

const AT_ONCE = 10;

const sampleQueryOf = (db, { collectionGroup, queryScope, matched, sorted }) => {
  const all =
    queryScope === 'COLLECTION'
      ? db.collection(collectionGroup)
      : db.collectionGroup(collectionGroup);
  const filtered = matched.reduce(
    (query, { fieldPath, order }) => query.where(fieldPath, order ? '==' : 'array-contains', ''),
    all,
  );
  return sorted.reduce(
    (query, { fieldPath, order }) =>
      query.orderBy(fieldPath, order === 'ASCENDING' ? 'asc' : 'desc'),
    filtered,
  );
};

const lacksIndex = (query) =>
  query
    .limit(1)
    .get()
    .then(
      () => false,
      (error) => error.code === GrpcStatus.FAILED_PRECONDITION || Promise.reject(error),
    );

/** Runs one query of every shape, and gives a finding like those of `checkServices`. */
export const checkIndexes = async (db) => {
  const shapes = new Map(listedShapes().map((shape) => [describeIndex(indexOf(shape)), shape]));
  const areMissing = await pLimit(AT_ONCE).map([...shapes.values()], (shape) =>
    lacksIndex(sampleQueryOf(db, shape)),
  );
  const missing = [...shapes.keys()].filter((index, at) => areMissing[at]);
  if (missing.length === 0) return { name: 'Indexes', state: 'works' };
  return {
    name: 'Indexes',
    state: 'fails',
    fault: ['Missing or still being built:', ...missing].join('\n'),
    remedy:
      'Run `firebase deploy --only firestore`, and wait until the console shows them as enabled.',
  };
};
