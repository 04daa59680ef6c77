import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedDate, withSlashes } from '../../domain/input/typedDate.js';

test('a typed date is read in the order of its language', () => {
  assert.equal(readTypedDate('2/3/2027', 'MM/DD/YYYY'), '2027-02-03');
  assert.equal(readTypedDate('02-03-2027', 'DD/MM/AAAA'), '2027-03-02');
  assert.equal(readTypedDate('02/29/2028', 'MM/DD/YYYY'), '2028-02-29');
});

test('a day that does not exist is never rolled over into another', () => {
  for (const text of ['02/30/2027', '02/29/2027', '13/01/2027', '00/10/2027', '1/1/27', 'soon', ''])
    assert.equal(readTypedDate(text, 'MM/DD/YYYY'), null, text);
});

test('digits alone gain their slashes, and a slash can be deleted', () => {
  assert.deepEqual(['02', '02/', '021', '02/152', '02152027', '2/15/2027'].map(withSlashes), [
    '02',
    '02/',
    '02/1',
    '02/15/2',
    '02/15/2027',
    '2/15/2027',
  ]);
});
