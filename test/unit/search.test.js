import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { searchFor, searchWordsOf, serverWordOf } from '../../domain/records/search.js';

const serverFinds = (typed, text) =>
  serverWordOf(typed) === null || searchWordsOf(text).includes(serverWordOf(typed));

const FOUND_BY = {
  'José Muñoz': ['jose munoz', 'MUÑ', ' muñoz  jo', 'munoz,jose', ''],
  'W-9 Acme.pdf': ['w9', 'W-9', 'w 9', 'acme w9', 'pdf', 'acme.pdf'],
  'Form_W9.pdf': ['w-9', 'w9'],
  'A.B.C. Supply': ['abc'],
  'Men’s room 1042': ['mens #1042'],
};

test('search ignores case, accents and punctuation, on the phone and on the server', () => {
  for (const [text, searches] of Object.entries(FOUND_BY))
    for (const typed of searches)
      assert.ok(searchFor(typed)(text) && serverFinds(typed, text), `${typed} finds ${text}`);
});

test('search matches only the starts of words, and needs every typed word', () => {
  for (const typed of ['oz', 'jose perez', 'w8', 'w9acme'])
    assert.ok(!searchFor(typed)('José Muñoz W-9 Acme.pdf'), typed);
});

test('the server finds every text that the phone would', () => {
  const text = fc.string({ unit: fc.constantFrom(...'añ9-. ’') });
  const anyText = fc.string({ unit: 'grapheme', maxLength: 40 });
  fc.assert(
    fc.property(text, text, anyText, (typed, title, other) => {
      assert.ok(!searchFor(typed)(title) || serverFinds(typed, title));
      assert.ok(searchFor(other)(other) && serverFinds(other, other));
    }),
    { seed: 2027, numRuns: 1000 },
  );
});
