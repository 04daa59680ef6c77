import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareText } from '../../domain/shared/compareText.js';

test('names sort by their letters, and by the value of their numbers', () => {
  const names = ['9 Oak St', '120 Elm St', 'Ángel', 'bay', 'Tower 2', 'Tower 10'];
  assert.deepEqual([...names].reverse().sort(compareText), names);
});
