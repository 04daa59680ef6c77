import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { DAY, HOUR, MINUTE } from '../../domain/time/durations.js';
import { workingDayOf } from '../../domain/time/workingDays.js';
import { momentIn } from '../../domain/time/zones.js';
import { supervisorsFor } from '../../functions/src/notifications/supervisors.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change, typesHeardBy } = openDirectServer('demo-alerts');
const { zone } = server.company;
const night = workingDayOf(zone, Date.now() + 3 * DAY);
const start = momentIn(zone, night, '18:00');
const end = start + 2 * HOUR;

let [cleaner, own, other, office, admin, site] = [];
beforeEach(async () => {
  await company.reset();
  [cleaner, own, other, office, admin] = await Promise.all(
    ['field', 'supervisor', 'supervisor', 'office', 'admin'].map((role) => company.person(role)),
  );
  site = await company.site(office, { id: 'client' }, { supervisor_id: own.id });
});

const sweepAt = async (...times) => {
  for (const time of times) await sweep(server, time);
};
const job = async (facts) =>
  trigger(
    await company.order(office, {
      site_id: site.id,
      assignee_ids: [cleaner.id],
      scheduled_start: start,
      scheduled_end: end,
      ...facts,
    }),
  );
const idsOf = (people) => people.map(({ id }) => id).sort();
const assertHeard = async (words, people) => {
  const heard = (await company.all('notifications')).filter(({ body }) => body.includes(words));
  assert.deepEqual(heard.map(({ user_id }) => user_id).sort(), idsOf(people));
};
const sendAway = ({ id }, daysOn = 0) => {
  const day = shiftCalendarDate(night, daysOn);
  return company.set(`absences/${id}`, { user_id: id, first_day: day, last_day: day });
};

test('a site’s news goes to its supervisor, else to the supervisors who are in, else to admins', async () => {
  const assertRouted = async (people, siteId = site.id) =>
    assert.deepEqual(idsOf(await supervisorsFor(server, siteId, start)), idsOf(people));
  await assertRouted([own]);
  await assertRouted([own, other], null);
  for (const daysOn of [-1, 1]) {
    await sendAway(own, daysOn);
    await assertRouted([own]);
  }
  for (const lapse of [{ active: false }, { role: 'field' }]) {
    await company.update(own, lapse);
    await assertRouted([other]);
    await company.update(own, { active: true, role: 'supervisor' });
  }
  await sendAway(own);
  await assertRouted([other]);
  await sendAway(other);
  await assertRouted([admin]);
});

test('a missed start on the office’s order is overdue news for its crew and the site’s supervisor', async () => {
  await job();
  await sweepAt(start + 29 * MINUTE);
  await assertHeard('No start', []);
  await sweepAt(start + 30 * MINUTE, start + HOUR);
  await assertHeard('No start', [cleaner, own]);
  assert.deepEqual(await typesHeardBy(own), ['overdue']);
});

test('a missed start reaches a supervisor when its creator has left and the site’s own is away', async () => {
  await job();
  await Promise.all([company.update(office, { active: false }), sendAway(own)]);
  await sweepAt(start + 30 * MINUTE);
  await assertHeard('No start', [cleaner, other]);
});

test('a job unfinished an hour after its end is told once, to its crew and the site’s supervisor', async () => {
  await job({ status: 'in_progress', repeat: 'daily' });
  await sweepAt(end, end + HOUR - 1);
  assert.deepEqual(await typesHeardBy(cleaner), ['assignment']);
  await sweepAt(end + HOUR, end + DAY);
  await assertHeard('Not finished', [cleaner, own]);
  assert.deepEqual(await typesHeardBy(cleaner), ['assignment', 'overdue']);
});

test('only a job that repeats less often than weekly is reminded of', async () => {
  const jobs = await Promise.all(
    ['daily', 'weekdays', 'fortnightly', 'monthly'].map((repeat) => job({ repeat })),
  );
  await sweepAt(start - HOUR);
  const reminded = await company.all('notifications', ['type', '==', 'due_soon']);
  assert.deepEqual(reminded.map(({ entity_id }) => entity_id).sort(), idsOf(jobs.slice(2)));
});

test('a nightly job that goes well costs three reminder writes, and the sweep never looks at it', async () => {
  const order = await job({ repeat: 'daily' });
  await sweepAt(start - HOUR, start);
  await change(order, { status: 'in_progress' });
  await change(order, { start_lat: 41 });
  await sweepAt(start + HOUR, end + 10 * MINUTE);
  await change(order, { status: 'completed' });
  await sweepAt(end + DAY);
  assert.equal((await company.read(`${order.path}/reminders/next`)).revision, 3);
  assert.deepEqual(await typesHeardBy(cleaner), ['assignment']);
});

test('a new unassigned ticket tells the site’s supervisor, and nobody when it is their own', async () => {
  await trigger(await company.ticket(cleaner, { site_id: site.id }));
  await trigger(await company.ticket(own, { site_id: site.id }));
  await assertHeard('Nobody is assigned', [own]);
});
