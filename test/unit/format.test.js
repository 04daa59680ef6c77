import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createInstance } from 'i18next';
import { createFormat } from '../../src/i18n/format.js';

const formatIn = async (lng, currency = 'USD') => {
  const common = JSON.parse(readFileSync(`src/i18n/locales/${lng}/common.json`));
  const t = await createInstance().init({ lng, resources: { [lng]: { common } } });
  return createFormat({ t, currency });
};

test('a distance is in feet up to a tenth of a mile, and then in miles', async () => {
  const [english, spanish] = await Promise.all([formatIn('en'), formatIn('es')]);
  assert.deepEqual([0, 12, 160, 161, 3400].map(english.distance), [
    '0 ft',
    '40 ft',
    '520 ft',
    '0.1 mi',
    '2.1 mi',
  ]);
  assert.deepEqual([12, 3400].map(spanish.distance), ['40 pies', '2.1 mi']);
});

test('the currency’s mark is the one that its amounts are shown with', async () => {
  const markOf = async (...given) => (await formatIn(...given)).currencyMark;
  assert.deepEqual(
    await Promise.all([markOf('en'), markOf('es'), markOf('en', 'EUR'), markOf('en', 'CHF')]),
    ['$', '$', '€', 'CHF'],
  );
});
