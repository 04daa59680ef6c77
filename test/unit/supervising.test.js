import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildRecord } from '../../dev/demo/seeder.js';
import { siteOperations } from '../../src/repositories/sites.js';
import { clerk } from '../support/records.js';

test('choosing a supervisor’s sites changes only those that they gain or lose', () => {
  const had = { kept: 'dana', dropped: 'dana', taken: 'omar', others: 'omar', added: null };
  const sites = Object.entries(had).map(([id, supervisor_id]) =>
    buildRecord('sites', clerk, {
      id,
      supervisor_id,
      client_id: 'c',
      name: id,
      address: '1 Elm St',
    }),
  );
  const changes = siteOperations.supervise({}, { id: 'dana' }, sites, ['kept', 'taken', 'added']);
  assert.deepEqual(
    changes.map(({ path, values }) => [path, values]),
    [
      ['sites/dropped', { supervisor_id: null }],
      ['sites/taken', { supervisor_id: 'dana' }],
      ['sites/added', { supervisor_id: 'dana' }],
    ],
  );
});
