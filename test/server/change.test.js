import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '../../domain/time/durations.js';
import { staffOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';

const company = openCompany();
await company.reset();
const { field, supervisor, office, admin } = await staffOf(company);

test('a replay is answered from its receipt, and is not applied again', async () => {
  const ticket = await company.ticket(field);
  const first = { id: randomUUID() };
  const { record } = await field.api.change(ticket, 'edit', { title: 'Second' }, first);
  await field.api.change(record, 'edit', { title: ticket.title });
  const replay = await field.api.change(ticket, 'edit', { title: 'Second' }, first);
  assert.deepEqual([replay.outcome, replay.record.title], ['applied', ticket.title]);
  assert.equal((await company.all(`${ticket.path}/activity`)).length, 2);
});

test('a conflict names who won, and stays a conflict when replayed after things change back', async () => {
  const ticket = await company.ticket(field);
  const { record } = await supervisor.api.change(ticket, 'edit', { title: 'Theirs' });
  const mine = { id: randomUUID() };
  const { outcome, fields, by } = await field.api.change(ticket, 'edit', { title: 'Mine' }, mine);
  assert.deepEqual([outcome, fields, by], ['conflict', ['title'], supervisor.id]);
  await supervisor.api.change(record, 'edit', { title: ticket.title });
  assert.equal(
    (await field.api.change(ticket, 'edit', { title: 'Mine' }, mine)).outcome,
    'conflict',
  );
});

test('someone taken off a ticket is told so, and is not sent the ticket', async () => {
  const ticket = await company.ticket(supervisor, { assignee_id: field.id });
  await supervisor.api.change(ticket, 'assign', { assignee_id: admin.id });
  const { reason, by, record } = await field.api.change(ticket, 'move', { status: 'in_progress' });
  assert.deepEqual([reason, by, record], ['reassigned', supervisor.id, null]);
});

test('reopening clears the resolution and keeps its note in the activity log', async () => {
  const ticket = await company.ticket(field);
  const resolved = await field.api.change(ticket, 'move', {
    status: 'resolved',
    resolution_note: 'New washer',
  });
  assert.ok(resolved.record.resolved_at > 0);
  const { record } = await field.api.change(resolved.record, 'move', { status: 'open' });
  assert.deepEqual([record.resolved_at, record.resolution_note], [null, null]);
  assert.equal(
    (await company.all(`${ticket.path}/activity`, ['note', '==', 'New washer'])).length,
    1,
  );
});

test('Complete needs a photo: a pending one counts and a removed one does not', async () => {
  const order = await company.order(supervisor, {
    status: 'in_progress',
    started_at: 1,
    assignee_ids: [field.id],
  });
  await field.api.change(await company.photo(field, order), 'delete');
  assert.equal((await field.api.change(order, 'move', { status: 'completed' })).reason, 'photo');
  const photo = await company.photo(field, order, { upload_state: 'pending' });
  assert.equal((await field.api.change(order, 'move', { status: 'completed' })).outcome, 'applied');
  assert.equal((await supervisor.api.change(photo, 'delete')).outcome, 'refused');
});

test('a start is timed by its tap, but never later than its arrival', async () => {
  const earlier = Date.now() - 3_600_000;
  const startedAt = async (tapped_at) => {
    const order = await company.order(supervisor, {
      assignee_ids: [field.id],
      created_at: earlier,
    });
    return (await field.api.change(order, 'move', { status: 'in_progress' }, { tapped_at })).record
      .started_at;
  };
  assert.equal(await startedAt(earlier), earlier);
  assert.ok((await startedAt(Date.now() + HOUR)) <= Date.now());
});

test('each action is refused to those it is not for', async () => {
  const ticket = await company.ticket(field);
  const order = await company.order(supervisor, { assignee_ids: [field.id], checklist: 'Mop' });
  const attempts = [
    [office, ticket, 'edit', { title: 'x' }],
    [office, ticket, 'move', { status: 'on_hold' }],
    [field, ticket, 'assign', { assignee_id: field.id }],
    [field, order, 'edit', { title: 'x' }],
    [field, order, 'assign', { assignee_ids: [] }],
    [office, order, 'move', { status: 'in_progress' }],
    [office, order, 'tick', order.checklist[0]],
    [office, await company.photo(field, order), 'delete'],
    [field, await company.client(office), 'archive', { archived: true }],
    [supervisor, await company.file(office), 'delete'],
  ];
  for (const [user, ...change] of attempts)
    assert.equal((await user.api.change(...change)).reason, 'forbidden', change[1]);
});

test('a refusal does not carry a record that its caller may not read', async () => {
  const hidden = [
    [admin, await company.task(field)],
    [field, await company.rfp(office)],
    [field, await company.ticket(office)],
  ];
  for (const [user, record] of hidden) {
    const reply = await user.api.change(record, 'edit', { title: 'x' });
    assert.deepEqual([reply.reason, reply.record], ['forbidden', null]);
  }
});

test('only an active person can be assigned, and an RFP only to someone who can see it', async () => {
  const gone = await company.person('field', { active: false });
  assert.equal(
    (await supervisor.api.change(await company.ticket(field), 'assign', { assignee_id: gone.id }))
      .reason,
    'assignee',
  );
  assert.equal(
    (await supervisor.api.change(await company.order(field), 'assign', { assignee_ids: [gone.id] }))
      .reason,
    'assignee',
  );
  assert.equal(
    (await office.api.change(await company.rfp(office), 'edit', { owner_id: field.id })).reason,
    'assignee',
  );
});

test('values outside an action’s schema are refused and change nothing', async () => {
  const { path } = await company.ticket(admin);
  const changes = [
    { path, action: 'edit', values: { status: 'closed' } },
    { path, action: 'edit', values: { title: 'x'.repeat(121) } },
    { path, action: 'move', values: { status: 'resolved', resolution_note: null } },
    { path, action: 'constructor', values: {} },
    { path: 'system/numbers/counters/tickets', action: 'edit', values: {} },
    { path: admin.path, action: 'edit', values: { role: 'field' } },
  ];
  for (const change of changes) {
    assert.equal(
      (
        await admin.api.send({
          seen: { title: 'Leaking tap', status: 'open', reopen_count: 0 },
          ...change,
        })
      ).reason,
      'invalid',
    );
  }
  await assert.rejects(admin.api.call('change', { user_id: field.id, changes: [] }), {
    code: 'unauthenticated',
  });
});

test('tickets made at once get distinct numbers with no gaps', async () => {
  await Promise.all(
    Array.from({ length: 12 }, () => company.ticket(supervisor, { number: null, title: 'Burst' })),
  );
  await eventually(async () => {
    const numbers = (await company.all('tickets', ['title', '==', 'Burst'])).map(
      ({ number }) => number,
    );
    assert.deepEqual(
      numbers.sort((a, b) => a - b),
      Array.from({ length: 12 }, (_, index) => index + 1),
    );
  });
});

test('an edit cannot put a job at another client’s site', async () => {
  const site = await company.site(office, { id: 'harbor' });
  for (const job of [await company.ticket(field), await company.order(field)]) {
    const moveTo = async (client_id) =>
      (await field.api.change(job, 'edit', { client_id, site_id: site.id })).outcome;
    assert.deepEqual([await moveTo('elmwood'), await moveTo('harbor')], ['refused', 'applied']);
  }
});
