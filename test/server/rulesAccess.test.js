import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { serverTimestamp } from 'firebase/firestore/lite';
import { collectionOf, idOf } from '../../domain/records/paths.js';
import { newRecordFields } from '../../domain/records/registry.js';
import { LEAST_INPUT } from '../support/records.js';
import { openRules } from '../support/rules.js';

const { company, as } = await openRules('demo-access');

// "field" is on the jobs, "former" once was, and "bystander" is field staff with no part in them.
const ROLES = {
  field: 'field',
  former: 'field',
  bystander: 'field',
  supervisor: 'supervisor',
  office: 'office',
  admin: 'admin',
  inactive: 'admin',
};
const EVERYONE = [...Object.keys(ROLES), 'no-profile', 'signed-out'];
const DESK = ['supervisor', 'office', 'admin'];
const ON_JOB = ['field', ...DESK];
const STAFF = ['field', 'former', 'bystander', ...DESK];

await Promise.all(
  Object.entries(ROLES).map(([id, role]) =>
    company.person(role, { id, active: id !== 'inactive' }),
  ),
);
const [field, office] = [
  { id: 'field', role: 'field' },
  { id: 'office', role: 'office' },
];
const ticket = await company.ticket(office, {
  id: 't',
  assignee_id: 'field',
  past_assignee_ids: ['former', 'inactive'],
});
const order = await company.order(office, {
  id: 'o',
  assignee_ids: ['field', 'inactive', 'no-profile'],
  past_assignee_ids: ['former'],
});
for (const job of [ticket, order]) {
  await company.add(`${job.path}/comments`, field, { id: 'c', body: 'Hello' });
  await company.add(`${job.path}/photos`, field, { id: 'p', ...LEAST_INPUT.photos });
}
await company.add('files', office, { id: 'open', ...LEAST_INPUT.files });
await company.add('files', office, { id: 'hidden', ...LEAST_INPUT.files, field_visible: false });

const DOCUMENTS = {
  'tickets/t': [ON_JOB],
  'tickets/reported': [ON_JOB, { created_by: 'field', assignee_id: null }],
  'workOrders/o': [ON_JOB],
  'workOrders/call-out': [ON_JOB, { created_by: 'field', assignee_ids: [] }],
  'tickets/t/comments/c': [ON_JOB],
  'tickets/t/comments/old': [['field', 'former', ...DESK], { author_id: 'former' }],
  'tickets/t/photos/p': [ON_JOB],
  'tickets/t/activity/a': [ON_JOB, { actor_id: 'field' }],
  'workOrders/o/comments/c': [ON_JOB],
  'workOrders/o/photos/p': [ON_JOB],
  'workOrders/o/activity/a': [ON_JOB, { actor_id: 'field' }],
  'series/s': [DESK, { created_by: 'supervisor', assignee_ids: ['field'] }],
  'absences/a': [['field', ...DESK], { created_by: 'supervisor', user_id: 'field' }],
  'closures/c': [DESK, { created_by: 'supervisor' }],
  'tasks/k': [['field'], { owner_id: 'field' }],
  'clients/c': [STAFF, { created_by: 'office' }],
  'sites/s': [STAFF, { created_by: 'office' }],
  'rfps/r': [DESK, { created_by: 'field' }],
  'rfps/r/bids/b': [DESK, { created_by: 'field' }],
  'files/open': [STAFF],
  'files/hidden': [DESK],
  'folders/field': [STAFF, { audience: 'field' }],
  'folders/desk': [DESK, { audience: 'desk' }],
  'profiles/office': [STAFF],
  'notifications/n': [['field'], { user_id: 'field', read: false }],
  'deviceTokens/field_x': [['field'], { user_id: 'field' }],
  'deletionRequests/field': [['field', 'admin'], { user_id: 'field', status: 'pending' }],
  'notificationSettings/field': [['field']],
  'personnel/field': [DESK, { payroll_id: '417' }],
  'codeRequests/r': [[], {}],
  'adminLog/l': [['admin'], { actor_id: 'admin' }],
  'profiles/field/receipts/r': [[], {}],
  'profiles/field/secrets/signInCode': [[], {}],
  'tickets/t/reminders/next': [[], {}],
  'notifications/n/deliveries/push': [[], {}],
  'system/numbers/counters/tickets': [[], {}],
  'unknown/x': [[], {}],
};
await Promise.all(
  Object.entries(DOCUMENTS).map(([path, [, fields]]) => fields && company.set(path, fields)),
);

const whoCan = async (request) => {
  const allowed = [];
  for (const uid of EVERYONE) if (await request(as(uid), uid)) allowed.push(uid);
  return allowed;
};

const creating = (collection, input, forged) => (phone, uid) => {
  const path = `${collection}/${randomUUID()}`;
  const fields = newRecordFields(
    path,
    { ...LEAST_INPUT[idOf(collection)], ...input },
    { id: uid, role: ROLES[uid] },
  );
  return phone.create(path, { ...fields, ...forged });
};

for (const [path, [readers]] of Object.entries(DOCUMENTS)) {
  test(`${path} is read by ${readers.join(', ') || 'nobody'}, and no phone edits or deletes it`, async () => {
    assert.deepEqual(await whoCan((phone) => phone.get(path)), readers);
    assert.deepEqual(await whoCan((phone) => phone.update(path, { status: 'closed' })), []);
    assert.deepEqual(await whoCan((phone) => phone.remove(path)), []);
    const listers = await whoCan((phone) => phone.list(collectionOf(path)));
    assert.deepEqual(
      listers.filter((uid) => !readers.includes(uid)),
      [],
    );
  });
}

const CREATORS = [
  ['tickets', {}, STAFF],
  ['tickets', { assignee_id: 'field' }, ['supervisor', 'admin']],
  ['tickets', { assignee_id: 'inactive' }, []],
  ['workOrders', {}, STAFF],
  ['workOrders', { assignee_ids: ['field'] }, ['field', 'supervisor', 'admin']],
  ['tickets/t/comments', {}, ['field', 'former', ...DESK]],
  ['workOrders/o/comments', {}, ['field', 'former', ...DESK]],
  ['tickets/t/photos', {}, ['field', 'former', ...DESK]],
  ['workOrders/o/photos', { phase: 'after' }, ['field', 'former', 'supervisor', 'admin']],
  ['profiles/field/photos', {}, ['field']],
  ['tickets/absent/comments', {}, []],
  ['rfps/r/comments', {}, []],
  ['workOrders', { ticket_id: 't' }, ['supervisor', 'admin']],
  ['series', {}, ['supervisor', 'admin']],
  ['absences', {}, ['supervisor', 'admin']],
  ['closures', {}, ['supervisor', 'admin']],
  ['tasks', {}, STAFF],
  ['clients', {}, DESK],
  ['sites', {}, DESK],
  ['rfps', {}, DESK],
  ['rfps', { owner_id: 'field' }, []],
  ['rfps/r/bids', {}, DESK],
  ['files', {}, STAFF],
  ['files', { rfp_id: 'r' }, DESK],
];

for (const [collection, input, creators] of CREATORS) {
  test(`${collection} ${JSON.stringify(input)} is created by ${creators.join(', ') || 'nobody'}`, async () => {
    assert.deepEqual(await whoCan(creating(collection, input)), creators);
  });
}

test('nobody creates what only the server writes', async () => {
  for (const collection of [
    'profiles',
    'notifications',
    'folders',
    'adminLog',
    'personnel',
    'notificationSettings',
    'tickets/t/activity',
    'profiles/field/receipts',
  ]) {
    assert.deepEqual(
      await whoCan((phone, uid) =>
        phone.create(`${collection}/${uid === 'no-profile' ? uid : 'new'}`, {
          user_id: uid,
          role: 'admin',
          active: true,
        }),
      ),
      [],
    );
  }
});

const UPDATERS = [
  ['profiles/field', { full_name: 'New Name', phone: '312 555 0100', language: 'es' }, ['field']],
  [
    'notificationSettings/field',
    { muted_types: ['overdue'], quiet_hours: { from: '08:00', to: '15:00', zone: 'UTC' } },
    ['field'],
  ],
  ['profiles/field', { avatar_path: 'profiles/field/photos/a' }, ['field']],
  ['profiles/field', { avatar_path: 'files/hidden' }, []],
  ['profiles/field', { role: 'admin' }, []],
  ['profiles/field', { sessions_from: 0 }, []],
  ['profiles/field', { username: 'other' }, []],
  ['profiles/field', { muted_types: [] }, []],
  ['notificationSettings/field', { user_id: 'office' }, []],
  ['profiles/admin', { role: 'office' }, []],
  ['profiles/field', { active: false }, []],
  ['profiles/inactive', { active: true }, []],
  ['profiles/inactive', { full_name: 'New Name' }, []],
  ['profiles/field', { email: 'other@test.example' }, []],
  ['tickets/t', { title: 'Edited' }, []],
  ['tickets/t/comments/c', { body: 'Edited' }, []],
  ['tasks/k', { done: true }, []],
  ['notifications/n', { read: true }, ['field']],
  ['notifications/n', { title: 'Edited' }, []],
  ['workOrders/o/photos/p', { caption: 'Lobby', upload_state: 'uploaded' }, ['field']],
  ['workOrders/o/photos/p', { upload_state: 'pending' }, []],
  ['workOrders/o/photos/p', { storage_key: 'files/hidden' }, []],
  ['files/open', { upload_state: 'uploaded' }, ['office']],
  ['files/hidden', { field_visible: true }, []],
];

for (const [path, fields, updaters] of UPDATERS) {
  test(`${path} is given ${JSON.stringify(fields)} by ${updaters.join(', ') || 'nobody'}`, async () => {
    assert.deepEqual(await whoCan((phone) => phone.update(path, fields)), updaters);
  });
}

test('a device token is written only by its own active user', async () => {
  const tokenOf = (user_id) => ({ user_id, token: 'abc', platform: 'ios', secret: randomUUID() });
  assert.deepEqual(
    await whoCan((phone, uid) => phone.set(`deviceTokens/${uid}_one`, tokenOf(uid))),
    STAFF,
  );
  assert.deepEqual(
    await whoCan((phone, uid) => phone.set('deviceTokens/field_one', tokenOf(uid))),
    ['field'],
  );
});

test('a deletion request is one’s own, and can be made again only after a rejection', async () => {
  const ask =
    (uid, status = 'pending') =>
    (phone) =>
      phone.set(
        `deletionRequests/${uid}`,
        { user_id: uid, status, processed_at: null, reason: null },
        { requested_at: serverTimestamp() },
      );
  assert.deepEqual(await whoCan(ask('office', 'completed')), []);
  assert.deepEqual(await whoCan(ask('office')), ['office']);
  assert.deepEqual(await whoCan(ask('office')), []);
  await company.update({ path: 'deletionRequests/office' }, { status: 'rejected' });
  assert.deepEqual(await whoCan(ask('office')), ['office']);
});

test('a late create cannot revive a deleted task', async () => {
  await company.set('tasks/gone', { owner_id: 'field', deleted: true });
  assert.equal(
    await as('field').create('tasks/gone', newRecordFields('tasks/gone', LEAST_INPUT.tasks, field)),
    false,
  );
});
