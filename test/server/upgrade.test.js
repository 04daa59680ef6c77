import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checklistOf } from '../../domain/jobs/checklist.js';
import { ruleOn } from '../../domain/schedule/rules.js';
import { systemClock } from '../../src/services/clock.js';
import { backendOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';
import {
  PHONE_USERS,
  loadOldCompany,
  migrateCompany,
  oldRecord,
  openOldPhone,
  openUpgradedPhone,
} from '../support/format1.js';
import { openSync } from '../support/outboxRig.js';

const company = openCompany();

test('a migration tells nobody, though triggers hear its writes and phones can', async () => {
  await loadOldCompany(company);
  const started = Date.now() - 1;
  const reassign = { records: { tickets: (ticket) => ({ ...ticket, assignee_id: 'samuel' }) } };
  await migrateCompany(company);
  await migrateCompany(company, { steps: [reassign] });
  const tickets = await company.all('tickets');
  assert.ok(
    tickets.every(
      ({ assignee_id, updated_at }) => assignee_id === 'samuel' && updated_at > started,
    ),
  );

  // An ordinary write to a converted record is told.
  await company.update({ path: 'tickets/salt' }, { assignee_id: 'linh' });
  await company.caughtUp();
  const told = (await company.all('notifications')).filter(({ path }) => !oldRecord(path));
  assert.deepEqual(told.map(({ user_id }) => user_id).sort(), ['linh', 'samuel']);
});

const sendAllOf = async (id, phone, uploaded) => {
  const user = await company.read(`profiles/${id}`);
  const sync = await openSync(user, {
    ...phone,
    backend: await backendOf(user),
    mediaStore: { upload: async (uri, key) => uploaded.add(key), remove: async () => {} },
    clock: systemClock,
    report: assert.ifError,
  });
  await eventually(() =>
    assert.deepEqual(
      phone.valuesUnder(`outbox/${id}/`).filter(({ loss }) => !loss),
      [],
    ),
  ).finally(sync.close);
};

const REVISED_ROUND = { title: 'Morning lobby round', assignee_ids: ['linh', 'samuel'] };

const EFFECTS = {
  'workOrders/harbor-tonight': { status: 'completed', start_lat: 41.8889 },
  'workOrders/harbor-next': { assignee_ids: ['maria', 'samuel'] },
  'workOrders/oak': { status: 'cancelled' },
  'series/porter': { ends_on: '2027-01-21' },
  // A series rewrites no order whose day is past, and the emulator's clock cannot be set back.
  ...(Date.now() < Date.parse('2027-01-21') && {
    'workOrders/porter-2027-01-20': REVISED_ROUND,
    'workOrders/porter-2027-01-22': { status: 'cancelled' },
  }),
  'tickets/leak': { status: 'resolved', resolution_note: 'The plumber replaced the trap.' },
  'tickets/stain': { priority: 'high' },
  'tickets/salt': { assignee_id: 'linh' },
  'tickets/recycling': { status: 'closed' },
  'clients/kessler': { notes: 'Invoices go to accounts.' },
  'clients/northfield': { archived: true },
  'sites/prairie-loop': { name: 'Loop main branch' },
  'sites/northfield-campus': { archived: true },
  'rfps/library': { stage: 'submitted' },
  'rfps/library/bids/library-0': { status: 'submitted' },
  'files/safety': { name: 'Safety data sheet.pdf', field_visible: false },
  'files/scope': { deleted: true },
  'profiles/maria': { phone: '(773) 555-0199' },
};

test('work queued by version 1.1.0 all arrives after the upgrade', async () => {
  await loadOldCompany(company);
  await migrateCompany(company);
  const [old, phone] = [await openOldPhone(), await openUpgradedPhone()];
  const notices = phone.valuesUnder('outbox/').filter(({ loss }) => loss);
  const uploaded = new Set();
  for (const id of PHONE_USERS) await sendAllOf(id, phone, uploaded);
  await company.caughtUp();

  assert.deepEqual(phone.valuesUnder('outbox/'), notices);
  for (const { path, media } of old.valuesUnder('outbox/')) {
    const record = await company.read(path);
    assert.ok(record, `${path} did not arrive`);
    if (media && !record.deleted) {
      assert.deepEqual([record.upload_state, uploaded.has(path)], ['uploaded', true], path);
    }
  }
  for (const [path, fields] of Object.entries(EFFECTS)) {
    const record = await company.read(path);
    assert.deepEqual(record, { ...record, ...fields });
  }

  const { title, assignee_ids } = ruleOn(await company.read('series/porter'), '2027-01-20');
  assert.deepEqual({ title, assignee_ids: [...assignee_ids].sort() }, REVISED_ROUND);

  const order = await company.read('workOrders/harbor-tonight');
  const { tasks, removed } = checklistOf(order, await company.all(`${order.path}/ticks`));
  assert.deepEqual(
    tasks.flatMap(({ text, ticks }, at) => (ticks.length > 0 ? `${at} ${text}` : [])),
    ['1 Empty trash', '5 Mop the floor'],
  );
  assert.deepEqual(
    [removed, order.visits[0].user_id, order.visits[0].ended_by],
    [[], 'maria', 'leave'],
  );
});
