import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import declared from '../../firestore.indexes.json' with { type: 'json' };
import { checkIndexes } from '../../scripts/indexes/checkIndexes.js';
import { describeIndex } from '../../scripts/indexes/indexFile.js';
import { indexesUsedIn } from '../../scripts/indexes/unlistedQueries.js';
import { addresses } from '../support/addresses.js';
import { openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();

const check = (...args) =>
  promisify(execFile)(process.execPath, ['scripts/check-deployment.js', ...args], {
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
  });

test('the operator’s check hears from the functions, sends nothing and leaves nothing', async () => {
  const { stdout } = await check('--project', addresses.projectId);
  assert.deepEqual(stdout.trim().split('\n'), [
    'Indexes: ok',
    'Functions: ok',
    'Token signing: ok',
    'Accounts: ok',
    'SMTP: ok',
    `Media store: ${process.env.TEST_MEDIA_BUCKET_URL ? 'ok' : 'not set up'}`,
    'Push relay: ok',
  ]);
  const traces = [company.all('deploymentChecks'), company.mails(), company.pushes()];
  assert.deepEqual((await Promise.all(traces)).flat(), []);
});

test('with no project it only says how it is used', () =>
  assert.rejects(check(), { code: 1, stdout: '', stderr: /^Usage/ }));

test('it tries every declared index', async () => {
  await checkIndexes(openCompany('demo-indexes').db);
  const used = await indexesUsedIn(addresses.urlOf('firestore'), 'demo-indexes');
  // The emulator lists the fields that are matched in an order of its own.
  const byName = (a, b) => a.fieldPath.localeCompare(b.fieldPath);
  const nameOf = (index) => describeIndex({ ...index, fields: index.fields.toSorted(byName) });
  const tried = new Set(used.map(nameOf));
  assert.deepEqual(
    declared.indexes.map(nameOf).filter((name) => !tried.has(name)),
    [],
  );
});
