import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { dateFormatFor } from '../../functions/src/shared/wording.js';

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const shapeOf = (path) =>
  Object.fromEntries(
    flatten(JSON.parse(readFileSync(path))).map(([key, text]) => [
      key,
      (text.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );

const FILES = [
  ...readdirSync('src/i18n/locales/en').map((name) => `src/i18n/locales/en/${name}`),
  'functions/src/locales/en.json',
];

for (const path of FILES) {
  test(`${path} has the same keys and placeholders in Spanish`, () => {
    assert.deepEqual(shapeOf(path.replace('locales/en', 'locales/es')), shapeOf(path));
  });
}

test('a Spanish notification tells the time as the app does', () => {
  const evening = Date.parse('2027-01-11T18:00Z');
  assert.match(dateFormatFor({ language: 'es' }).moment(evening, 'UTC'), /\b6:00\sp\.\s?m\./);
});
