import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encode } from 'uqr';
import { suggestUsername, usernameField } from '../../domain/people/usernames.js';
import { joiningSlips } from '../../src/reports/joiningSlips.js';
import { qrOf } from '../../src/utils/qr.js';

test('any name gives a valid username that nobody has', () => {
  const taken = new Set();
  const names = ['José Muñoz', 'Jose Luis Munoz', "Mary O'Neil-Smith", 'Al', '李明', null];
  for (const name of [...names, `${'a'.repeat(60)} ${'b'.repeat(59)}`]) {
    taken.add(usernameField().validateSync(suggestUsername(name, taken), { strict: true }));
  }
  assert.deepEqual([...taken].slice(0, names.length), [
    'jose.munoz',
    'jose.munoz2',
    'mary.oneilsmith',
    'useral',
    'user',
    'user2',
  ]);
});

test('a QR’s path covers exactly its dark squares', () => {
  const text = 'brightshift://join?username=rosa&code=2345-6789-ABCD';
  const { size, path } = qrOf(text);
  const drawn = Array.from({ length: size }, () => Array(size).fill(false));
  for (const [, x, y, length] of path.matchAll(/M(\d+) (\d+)h(\d+)v1/g))
    drawn[y].fill(true, Number(x), Number(x) + Number(length));
  assert.deepEqual(drawn, encode(text, { ecc: 'M', border: 4 }).data);
});

test('a name stays text on a printed slip', () => {
  const slip = { t: String, name: '<img src=x>', username: 'rosa', code: '23456789ABCD' };
  const page = joiningSlips([slip], { name: 'Acme' });
  assert.ok(page.includes('&lt;img src=x&gt;') && page.includes('2345-6789-ABCD'));
});
