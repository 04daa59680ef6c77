import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { migrate } from '../../conversions/firestore.js';
import { DEMO_COMPANY } from '../../dev/company.js';
import { seedDemoCompany } from '../../dev/demo/seed.js';
import { KINDS } from '../../domain/records/registry.js';
import { readAll } from '../../functions/src/shared/firestore.js';
import { isMigrated } from '../../functions/src/shared/migration.js';
import { sweepIfMigrated } from '../../functions/src/sweeps/sweep.js';
import { openDirectServer } from '../support/directServer.js';
import { loadOldCompany, migrateCompany, oldRecord } from '../support/format1.js';
import { shapeFaultsOf } from '../support/storedShapes.js';

const PROJECT = 'demo-migration';
const { company, server, trigger } = openDirectServer(PROJECT);

const everyRecord = async () =>
  (
    await Promise.all([...KINDS.keys()].map((name) => readAll(company.db.collectionGroup(name))))
  ).flat();

const runScript = (...options) =>
  promisify(execFile)(process.execPath, ['scripts/migrate.js', ...options], {
    env: { ...process.env, COMPANY_NAME: DEMO_COMPANY.name, COMPANY_TIME_ZONE: DEMO_COMPANY.zone },
  });

const sampleStep = {
  server: {
    tasks: ({ path, notes }) =>
      notes === undefined
        ? null
        : { fields: { moved_at: 5 }, additions: [{ path: `${path}/notes/main`, notes }] },
  },
  records: { tasks: ({ notes, ...task }) => task },
};

test('the script gives every document today’s shape, and has nothing to do a second time', async () => {
  await loadOldCompany(company);
  const { stdout } = await runScript('--project', PROJECT);
  assert.match(stdout, /workOrders: (\d+) of \1 read, [1-9]\d* converted[^]*is in format 2/);
  const migrated = await everyRecord();
  assert.deepEqual(migrated.flatMap(shapeFaultsOf), []);
  const [shared] = (await company.read('workOrders/law')).ticket.photos;
  assert.equal(shared.size_bytes, oldRecord(shared.path).size_bytes);
  await migrateCompany(company);
  assert.deepEqual(await everyRecord(), migrated);
  await assert.rejects(runScript(), /Usage: npm run migrate/);
});

test('what today’s app has stored is left alone', async () => {
  await company.reset();
  await seedDemoCompany(company);
  const seeded = await everyRecord();
  await migrateCompany(company);
  assert.deepEqual(await everyRecord(), seeded);
});

test('a migration that was stopped is finished by running it again', async () => {
  await loadOldCompany(company);
  const options = { steps: [sampleStep], pageSize: 3 };
  const stop = () => assert.fail('Stopped');
  await assert.rejects(migrate(server, { ...options, onPage: stop }), /Stopped/);
  assert.equal(await isMigrated(company.db), false);

  await migrateCompany(company, options);
  const tasks = await company.all('tasks');
  for (const task of tasks.filter(({ deleted }) => !deleted)) {
    assert.deepEqual([task.moved_at, 'notes' in task], [5, false]);
    assert.ok(await company.read(`${task.path}/notes/main`));
  }
  const tombstone = tasks.find(({ deleted }) => deleted);
  assert.deepEqual(tombstone, oldRecord(tombstone.path));
  assert.equal(await isMigrated(company.db), true);
});

test('a document that fails is named and spoils no other, and an edit made meanwhile is kept', async () => {
  await loadOldCompany(company);
  const shout = async ({ id, path, name }) => {
    if (id === 'kessler') throw new Error('No way');
    if (name === 'Harbor Point Offices') await company.update({ path }, { name: 'Harbor' });
    return { fields: { name: name.toUpperCase() } };
  };
  const failures = await migrate(server, { steps: [{ server: { clients: shout } }] });
  assert.deepEqual(
    failures.map(({ path }) => path),
    ['clients/kessler'],
  );
  assert.equal((await company.read('clients/harbor')).name, 'HARBOR');
  assert.equal(await isMigrated(company.db), false);
});

test('the sweep waits for the migration', async () => {
  await company.reset();
  const owner = await company.person('field');
  await trigger(await company.task(owner, { due_at: Date.now() - 1 }));
  await sweepIfMigrated(server);
  assert.equal((await company.notificationsOf(owner)).length, 0);
  await migrateCompany(company);
  await sweepIfMigrated(server);
  assert.equal((await company.notificationsOf(owner)).length, 1);
});
