import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertOperation } from '../../conversions/convert.js';
import { STEPS } from '../../conversions/steps.js';
import { applyChanges } from '../../functions/src/changes/applyChanges.js';
import { batchOf } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';
import { loadOldCompany, migrateCompany, oldRecord, openOldPhone } from '../support/format1.js';

const { company, server } = openDirectServer('demo-old-files');

const addOldFile = (name, facts) => {
  const { id, path, ...fields } = oldRecord('files/safety');
  return company.set(`files/${name}`, { ...fields, ...facts });
};

const assertHolds = async (expected) => {
  for (const [path, fields] of Object.entries(expected)) {
    const record = await company.read(path);
    assert.deepEqual(record, { ...record, ...fields });
  }
};

test('the migration mends what version 1.1.0 left of files and RFPs', async () => {
  await loadOldCompany(company);
  await company.update({ path: 'files/liability' }, { successor_id: 'gone', superseded: true });
  await company.set('files/gone', {
    deleted: true,
    replaces_id: 'liability',
    successor_id: 'last',
  });
  await addOldFile('last', { replaces_id: 'gone', field_visible: false });
  await addOldFile('loser', { replaces_id: 'liability-old' });
  await addOldFile('theirs', { from_field: true, uploaded_by: 'maria' });
  await addOldFile('signed', { from_field: true, uploaded_by: 'maria', category: 'contract' });
  await company.update({ path: 'rfps/summer' }, { client_id: 'harbor' });
  await migrateCompany(company, { pageSize: 3 });

  const hidden = { original_id: 'liability-old', field_visible: false };
  await assertHolds({
    'files/liability-old': { ...hidden, successor_id: 'liability', superseded: true },
    'files/liability': { ...hidden, successor_id: 'last', superseded: true },
    'files/last': { ...hidden, replaces_id: 'liability', superseded: false },
    'files/loser': { original_id: 'loser', replaces_id: null, field_visible: true },
    'files/theirs': { reader_id: 'maria', extension: 'pdf', field_visible: true },
    'files/signed': { reader_id: 'maria', field_visible: false },
    'files/pricing': { client_id: 'harbor', reader_id: null },
    'rfps/freight': { accepted_value: 108600, pipeline_value: 108600 },
    'rfps/summer': { accepted_value: null, pipeline_value: 27500 },
  });
});

test('a renewal queued by version 1.1.0 is linked, whether or not its first half had arrived', async () => {
  const queued = (await openOldPhone()).valuesUnder('outbox/priya/');
  const create = queued.find(({ values }) => values.replaces_id);
  for (const hadArrived of [false, true]) {
    await loadOldCompany(company);
    if (hadArrived) await company.set(create.path, create.values);
    await migrateCompany(company);
    const priya = await company.read('profiles/priya');
    const batch = batchOf(priya, convertOperation(STEPS, create));
    const { verdicts } = await applyChanges(server, batch, priya);
    assert.equal(verdicts[0].outcome, hadArrived ? 'unchanged' : 'applied');
    await assertHolds({
      'files/pathogens': { successor_id: create.path.split('/')[1], superseded: false },
      [create.path]: { name: 'Training.pdf', original_id: 'pathogens', client_id: 'elmwood' },
    });
  }
});
