import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createInstance } from 'i18next';
import { createFormat } from '../../src/i18n/format.js';

const formatIn = async (lng) => {
  const common = JSON.parse(readFileSync(`src/i18n/locales/${lng}/common.json`));
  const t = await createInstance().init({ lng, resources: { [lng]: { common } } });
  return createFormat({ t, currency: 'USD' });
};

test('a distance is in feet up to a tenth of a mile, and then in miles', async () => {
  const [english, spanish] = await Promise.all(['en', 'es'].map(formatIn));
  assert.deepEqual([0, 12, 160, 161, 3400].map(english.distance), [
    '0 ft',
    '40 ft',
    '520 ft',
    '0.1 mi',
    '2.1 mi',
  ]);
  assert.deepEqual([12, 3400].map(spanish.distance), ['40 pies', '2.1 mi']);
});
