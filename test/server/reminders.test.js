import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { calendarDateOf, shiftCalendarDate } from '../../domain/time/calendar.js';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change, typesHeardBy } = openDirectServer('demo-reminders');
const now = Date.now();
const inDays = (days) => shiftCalendarDate(calendarDateOf(now), days);
const sweepAt = async (...offsets) => {
  for (const offset of offsets) await sweep(server, now + offset);
};

let [cleaner, supervisor, office] = [];
beforeEach(async () => {
  await company.reset();
  [cleaner, supervisor, office] = await Promise.all(
    ['field', 'supervisor', 'office'].map((role) => company.person(role)),
  );
});

const ownTicket = async (due) => trigger(await company.ticket(supervisor, { due_at: now + due }));

test('every kind warns 24 hours ahead and once when overdue', async () => {
  const due_at = now + 3 * DAY;
  await ownTicket(3 * DAY);
  await trigger(await company.task(cleaner, { due_at }));
  await trigger(
    await company.order(cleaner, {
      status: 'in_progress',
      scheduled_end: due_at,
      assignee_ids: [cleaner.id],
    }),
  );
  await trigger(await company.rfp(office, { due_at, est_value: 186000 }));
  await sweepAt(2 * DAY - 1);
  assert.deepEqual(await company.all('notifications'), []);
  await sweepAt(2 * DAY, 2 * DAY + HOUR, 3 * DAY, 9 * DAY);
  assert.deepEqual(await typesHeardBy(cleaner), ['due_soon', 'due_soon', 'overdue', 'overdue']);
  assert.deepEqual(await typesHeardBy(office), ['due_soon', 'overdue']);
  // Of their own ticket, and of the unfinished order.
  assert.deepEqual(await typesHeardBy(supervisor), ['due_soon', 'overdue', 'overdue']);
  assert.doesNotMatch(
    (await company.notificationsOf(office)).map(({ title, body }) => title + body).join(),
    /186/,
  );
});

test('a ticket created three hours before it is due warns once, even with two sweeps at once', async () => {
  await ownTicket(3 * HOUR);
  await Promise.all([sweepAt(HOUR), sweepAt(HOUR)]);
  assert.deepEqual(await typesHeardBy(supervisor), ['due_soon']);
});

test('a sweep after a day’s outage sends only what is true now, for every item', async () => {
  await Promise.all(Array.from({ length: 30 }, () => ownTicket(25 * HOUR)));
  await sweepAt(26 * HOUR);
  assert.deepEqual(await typesHeardBy(supervisor), Array(30).fill('overdue'));
});

test('moving the due date arms "due soon" again, but "overdue" goes once an item', async () => {
  const ticket = await ownTicket(2 * HOUR);
  await sweepAt(HOUR, 3 * HOUR);
  await change(ticket, { due_at: now + 5 * DAY });
  await sweepAt(4 * DAY, 6 * DAY);
  assert.deepEqual(await typesHeardBy(supervisor), ['due_soon', 'overdue', 'due_soon']);
});

test('someone assigned after a reminder went hears it, and nobody hears it twice', async () => {
  const ticket = await ownTicket(2 * HOUR);
  await sweepAt(0);
  await change(ticket, { assignee_id: cleaner.id });
  await sweepAt(HOUR, 3 * HOUR);
  for (const { id } of [office, cleaner]) {
    await change(ticket, { assignee_id: id });
    await sweepAt(4 * HOUR);
  }
  const remindersOf = async (person) =>
    (await typesHeardBy(person)).filter((type) => type !== 'assignment');
  assert.deepEqual(await Promise.all([supervisor, cleaner, office].map(remindersOf)), [
    ['due_soon'],
    ['due_soon', 'overdue'],
    ['overdue'],
  ]);
});

test('reopening repeats no reminder', async () => {
  const ticket = await ownTicket(2 * HOUR);
  await sweepAt(0);
  await change(ticket, { status: 'resolved' });
  await change(ticket, { status: 'open' });
  await sweepAt(HOUR);
  assert.deepEqual(await typesHeardBy(supervisor), ['due_soon']);
});

test('admins are reminded of an RFP whose owner became field staff, but never of a task', async () => {
  const admin = await company.person('admin');
  await trigger(await company.rfp(office, { due_at: now + HOUR }));
  await trigger(await company.task(cleaner, { due_at: now + HOUR }));
  await change(office, { role: 'field' });
  await company.update(cleaner, { active: false });
  await sweepAt(0, 2 * HOUR);
  assert.deepEqual(await typesHeardBy(admin), ['due_soon', 'overdue']);
  assert.equal((await company.all('notifications')).length, 2);
});

test('a date with no time is reminded of without one, and is the same day from another zone', async () => {
  const due_at = Date.parse('2087-03-04T23:59:59.999-08:00');
  await trigger(await company.task(cleaner, { due_at }));
  await sweep(server, due_at - HOUR);
  assert.equal((await company.notificationsOf(cleaner))[0].body, 'Due Tue, Mar 4');
});

test('deleting a task takes away the reminder that went, and sends no other', async () => {
  const [task, kept] = await Promise.all(
    [1, 2].map(async () => trigger(await company.task(cleaner, { due_at: now + HOUR }))),
  );
  await sweepAt(0);
  await trigger(await company.set(task.path, { deleted: true, owner_id: cleaner.id }), task);
  await sweepAt(2 * HOUR);
  assert.deepEqual(
    (await company.notificationsOf(cleaner)).map(({ entity_id }) => entity_id),
    [kept.id, kept.id],
  );
});

test('what is resolved, done or submitted is silent', async () => {
  await change(await ownTicket(HOUR), { status: 'resolved' });
  await change(await trigger(await company.task(cleaner, { due_at: now })), { done: true });
  await change(await trigger(await company.rfp(office)), { stage: 'submitted' });
  await sweepAt(30 * DAY);
  assert.deepEqual(await company.all('notifications'), []);
});

test('a file reminds its uploader and the office at 30 days, at 7, and once on expiry in the company’s zone', async () => {
  await trigger(await company.file(cleaner, { expires_on: inDays(40) }));
  const midnight = (days) => new Date(`${inDays(days)}T00:00`) - now;
  await sweepAt(midnight(10) - 1);
  assert.deepEqual(await typesHeardBy(office), []);
  await sweepAt(midnight(10), midnight(20), midnight(33), midnight(41) - 1);
  assert.deepEqual(await typesHeardBy(office), ['due_soon', 'due_soon']);
  await sweepAt(midnight(41), midnight(42));
  assert.deepEqual(await typesHeardBy(cleaner), ['due_soon', 'due_soon', 'overdue']);
  assert.deepEqual(await typesHeardBy(supervisor), []);
});

test('a file uploaded five days before it expires reminds at once, with the latest step only', async () => {
  const file = await company.file(office, { expires_on: inDays(5) });
  await trigger(file);
  await trigger(file);
  await sweepAt(HOUR);
  assert.deepEqual(await typesHeardBy(office), ['due_soon']);
});

const renewEarly = async () => {
  const old = await trigger(await company.file(office, { expires_on: inDays(10) }));
  const renewal = await trigger(
    await company.file(office, {
      expires_on: inDays(375),
      replaces_id: old.id,
      upload_state: 'pending',
    }),
  );
  await change(old, { successor_id: renewal.id });
  return { old, renewal };
};

test('a certificate renewed ten days early is silent history once its successor is uploaded', async () => {
  const { old, renewal } = await renewEarly();
  assert.equal((await company.read(old.path)).superseded, false);
  await change(renewal, { upload_state: 'uploaded' });
  assert.equal((await company.read(old.path)).superseded, true);
  await sweepAt(5 * DAY, 20 * DAY, 350 * DAY);
  const about = (await company.notificationsOf(office))
    .sort((a, b) => a.created_at - b.created_at)
    .map(({ entity_id }) => entity_id);
  assert.deepEqual(about, [old.id, renewal.id]);
});
