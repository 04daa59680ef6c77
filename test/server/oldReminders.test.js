import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { idOf, rootOf } from '../../domain/records/paths.js';
import { DAY, MINUTE } from '../../domain/time/durations.js';
import { sendDueReminders } from '../../functions/src/notifications/reminders.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { openDirectServer } from '../support/directServer.js';
import {
  RECORDED_AT,
  loadOldCompany,
  migrateCompany,
  oldRecord,
  oldRecords,
} from '../support/format1.js';

const { company, server, change } = openDirectServer('demo-old-reminders');
const UPGRADED_AT = RECORDED_AT + 5 * MINUTE;
// Its only cleaner had left, so its "overdue" reached nobody.
const UNHEARD = 'workOrders/annex';
const oldReminders = oldRecords.filter(
  ({ path }) => path.endsWith('/reminders/next') && rootOf(path) !== UNHEARD,
);

beforeEach(() => loadOldCompany(company));

const newReminders = async (id) =>
  (await company.all('notifications', ['type', 'in', ['due_soon', 'overdue']]))
    .filter(({ path, entity_id }) => !oldRecord(path) && (!id || entity_id === id))
    .map(({ user_id, type }) => `${user_id} ${type}`)
    .sort();

test('after the upgrade no reminder is repeated, and those still to come go once', async () => {
  await migrateCompany(company);
  for (const { path, sent, next_at } of oldReminders) {
    const reminder = await company.read(path);
    assert.deepEqual(
      [Object.keys(reminder.told).sort(), reminder.next_at, 'sent' in reminder],
      [[...sent].sort(), next_at, false],
    );
    await sendDueReminders(server, rootOf(path), UPGRADED_AT);
  }
  assert.deepEqual(await newReminders(), []);

  await sweep(server, UPGRADED_AT + DAY);
  assert.deepEqual(await newReminders('leak'), [
    `${oldRecord('tickets/leak').assignee_id} overdue`,
  ]);
});

test('a reminder that missed a later assignee, or reached nobody, goes after the upgrade', async () => {
  await company.update({ path: 'tickets/soap' }, { assignee_id: 'priya' });
  // This one comes between the deploy and the migration, so its trigger runs.
  await change({ path: 'tickets/salt' }, { assignee_id: 'priya' });
  await migrateCompany(company);
  assert.deepEqual(await newReminders(), []);
  await sweep(server, UPGRADED_AT);
  assert.deepEqual(await Promise.all(['soap', 'salt', idOf(UNHEARD)].map(newReminders)), [
    ['priya overdue'],
    ['priya due_soon'],
    ['dana overdue', 'ruben overdue'],
  ]);
});
