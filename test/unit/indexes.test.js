import assert from 'node:assert/strict';
import { test } from 'node:test';
import declared from '../../firestore.indexes.json' with { type: 'json' };
import { neededIndexes } from '../support/queryShapes.js';

// The emulator runs any query without an index. A real project does not.
test('firestore.indexes.json holds exactly the indexes that the app’s queries need', () => {
  assert.deepEqual(declared.indexes.map((index) => JSON.stringify(index)).sort(), neededIndexes());
});

test('the sweep’s collection groups are indexed', () => {
  const groups = declared.fieldOverrides
    .filter(
      ({ fieldPath, indexes }) =>
        fieldPath === 'next_at' &&
        indexes.some(({ queryScope }) => queryScope === 'COLLECTION_GROUP'),
    )
    .map(({ collectionGroup }) => collectionGroup);
  assert.deepEqual(groups, ['deliveries', 'reminders', 'series']);
});
