import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverWordOf } from '../../domain/records/search.js';
import { openCompany } from '../support/company.js';
import { loadOldCompany, migrateCompany } from '../support/format1.js';

const company = openCompany('demo-search');
const filesFoundBy = (typed) =>
  company.all('files', ['search_words', 'array-contains', serverWordOf(typed)]);

test('a W-9 stored in format 1 is found by w9 after the migration, which rewrites it once', async () => {
  await loadOldCompany(company);
  const search_words = ['w', '9', 'a', 'ac', 'acm', 'acme', 'p', 'pd', 'pdf'];
  await company.update({ path: 'files/scope' }, { name: 'W-9 Acme.pdf', search_words });
  assert.deepEqual(await filesFoundBy('w9'), []);
  await migrateCompany(company);
  const found = await filesFoundBy('w9');
  assert.match(found[0].name, /W-9/);
  await migrateCompany(company);
  assert.deepEqual(await filesFoundBy('w9'), found);
});
