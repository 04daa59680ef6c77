import assert from 'node:assert/strict';
import { test } from 'node:test';
import declared from '../../firestore.indexes.json' with { type: 'json' };
import { describeIndex, indexFileFor } from '../../scripts/indexes/indexFile.js';
import { expiringFields } from '../../scripts/indexes/listedQueries.js';
import { listedShapes, shapesOf } from '../../scripts/indexes/shapes.js';

// For a project with billing, which functions need anyway.
const FIRESTORE_QUOTA = 1000;

const indexesOf = (spec) => indexFileFor(shapesOf(spec)).indexes.map(describeIndex);

// The emulator runs any query without an index. A real project does not.
test('firestore.indexes.json is as `npm run indexes` writes it', () => {
  assert.deepEqual(declared, indexFileFor(listedShapes(), expiringFields));
});

test('the indexes leave room in the quota for the next release’s to be built beside them', () => {
  assert.ok(declared.indexes.length <= FIRESTORE_QUOTA / 2);
});

test('each branch of a query has one index, with all its filters and then its sort', () => {
  const spec = {
    path: 'jobs',
    where: [
      ['status', 'in', ['open']],
      ['due', '>=', 0],
    ],
    anyOf: [
      ['crew', 'array-contains', 'me'],
      ['maker', '==', 'me'],
    ],
    orderBy: ['start', 'desc'],
  };
  assert.deepEqual(indexesOf(spec), [
    'jobs (crew contains, status ascending, start descending, due descending)',
    'jobs (maker ascending, status ascending, start descending, due descending)',
  ]);
});

test('without a sort, only plain equalities are left to Firestore’s own indexes', () => {
  const withStatus = (filter) => indexesOf({ path: 'jobs', where: [['status', '==', 1], filter] });
  assert.deepEqual(withStatus(['maker', '==', 'me']), []);
  assert.deepEqual(withStatus(['due', '>', 0]), ['jobs (status ascending, due ascending)']);
  assert.deepEqual(withStatus(['crew', 'array-contains', 'me']), [
    'jobs (crew contains, status ascending)',
  ]);
});

test('a field that is indexed for its collection group, and expires, keeps its usual indexes', () => {
  const shapes = shapesOf({ path: 'codes', group: true, where: [['ends', '<=', 0]] });
  const [{ ttl, indexes }, ...others] = indexFileFor(shapes, [['codes', 'ends']]).fieldOverrides;
  assert.deepEqual([ttl, others], [true, []]);
  assert.deepEqual(
    indexes.filter(({ order }) => order === 'ASCENDING').map(({ queryScope }) => queryScope),
    ['COLLECTION', 'COLLECTION_GROUP'],
  );
});
