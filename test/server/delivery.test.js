import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { DAY, HOUR } from '../../domain/time/durations.js';
import { sendTestNotification } from '../../functions/src/notifications/announce.js';
import { deliver } from '../../functions/src/notifications/delivery.js';
import { releaseToken } from '../../functions/src/notifications/devices.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change } = openDirectServer('demo-delivery');

let [cleaner, supervisor, sent] = [];
const sendWith = (outcomeOf) => {
  server.pushSender = {
    send: async (push) => {
      const outcome = outcomeOf(push);
      sent.push(push);
      return outcome;
    },
  };
};

beforeEach(async () => {
  await company.reset();
  [cleaner, supervisor] = await Promise.all([
    company.person('field'),
    company.person('supervisor', { full_name: 'Dana' }),
  ]);
  sent = [];
  sendWith(() => 'sent');
});

const register = async ({ id }, token) =>
  trigger(
    await company.set(`deviceTokens/${id}_${token}`, {
      user_id: id,
      token,
      platform: 'android',
      secret: randomUUID(),
    }),
  );

const assign = async (facts, at = Date.now()) => {
  const ticket = await trigger(
    await company.ticket(supervisor, { assignee_id: cleaner.id, ...facts }),
  );
  const [notification] = await company.all('notifications', ['entity_id', '==', ticket.id]);
  await deliver(server, notification.path, at);
  return {
    ticket,
    notification,
    outcome: async () => (await company.read(`${notification.path}/deliveries/push`)).outcome,
  };
};

test('a push reaches each device, in the reader’s language, with its link and the unread count', async () => {
  await company.update(cleaner, { language: 'es' });
  await Promise.all([register(cleaner, 'phone'), register(cleaner, 'tablet')]);
  const site = await company.site(supervisor, { id: 'c' });
  const { ticket, notification } = await assign({
    number: 42,
    site_id: site.id,
    title: 'Fuga {{actor}} $t(x)',
  });

  assert.deepEqual(sent.map(({ token }) => token).sort(), ['phone', 'tablet']);
  const { title, body, badge, collapseKey, link } = sent[0];
  assert.deepEqual(
    [title, body, badge, collapseKey],
    ['Ticket #42: Fuga {{actor}} $t(x)', 'Dana te lo asignó\nNorth Tower', 1, ticket.id],
  );
  assert.deepEqual(link, {
    id: notification.id,
    user_id: cleaner.id,
    entity_type: 'ticket',
    entity_id: ticket.id,
  });
});

test('triggers delivered twice make one notification and one push', async () => {
  await register(cleaner, 'phone');
  const ticket = await company.ticket(supervisor, { assignee_id: cleaner.id });
  const comment = await company.comment(supervisor, ticket);
  await Promise.all([ticket, ticket, comment, comment].map((record) => trigger(record)));
  const notifications = await company.all('notifications');
  await Promise.all([...notifications, ...notifications].map((record) => trigger(record)));
  assert.deepEqual(notifications.map(({ type }) => type).sort(), ['assignment', 'ticket_update']);
  assert.equal(sent.length, 2);
});

test('a comment that arrives before its ticket has a number is told once it has one', async () => {
  const ticket = await trigger(
    await company.ticket(supervisor, { assignee_id: cleaner.id, number: null }),
  );
  await trigger(await company.comment(supervisor, ticket));
  assert.deepEqual(await company.all('notifications'), []);
  await change(ticket, { number: 9 });
  assert.deepEqual(
    (await company.notificationsOf(cleaner)).map(({ title }) => title),
    Array(2).fill('Ticket #9: Leaking tap'),
  );
});

test('a sender that throws leaves one in-app item, and only the missed device is tried again', async () => {
  await Promise.all([register(cleaner, 'good'), register(cleaner, 'flaky')]);
  sendWith(({ token }) => (token === 'flaky' ? assert.fail('The relay is down.') : 'sent'));
  const { outcome } = await assign();
  assert.equal(await outcome(), 'retrying');

  sendWith(() => 'sent');
  await sweep(server, Date.now() + HOUR);
  await sweep(server, Date.now() + DAY);
  assert.deepEqual(
    sent.map(({ token }) => token),
    ['good', 'flaky'],
  );
  assert.deepEqual([await outcome(), (await company.notificationsOf(cleaner)).length], ['sent', 1]);
});

test('a dead token is dropped', async () => {
  await register(cleaner, 'old');
  sendWith(() => 'dead');
  const { outcome } = await assign();
  assert.deepEqual([await company.all('deviceTokens'), await outcome()], [[], 'no_device']);
});

const settingsOf = ({ id }) => ({ path: `notificationSettings/${id}` });

test('a toggle silences the push and keeps the in-app item', async () => {
  await register(cleaner, 'phone');
  await company.update(settingsOf(cleaner), { muted_types: ['assignment'] });
  const { outcome } = await assign();
  assert.deepEqual([sent, await outcome()], [[], 'muted']);
});

test('in quiet hours only an urgent ticket makes a sound', async () => {
  await register(cleaner, 'phone');
  await company.update(settingsOf(cleaner), {
    quiet_hours: { from: '08:00', to: '15:00', zone: 'America/Chicago' },
  });
  const [morning, evening] = ['09:00', '19:00'].map((time) =>
    new Date(`2027-01-11T${time}`).getTime(),
  );
  await assign({}, morning);
  await assign({ priority: 'urgent' }, morning);
  await assign({}, evening);
  assert.deepEqual(
    sent.map(({ silent, badge }) => [silent, badge]),
    [
      [true, 1],
      [false, 2],
      [false, 3],
    ],
  );
});

test('after A and then B register one token, nothing of A’s goes to it', async () => {
  const first = await register(cleaner, 'shared');
  await register(supervisor, 'shared');
  await trigger({ path: `deviceTokens/${supervisor.id}_shared` }, first);
  await assign();
  assert.deepEqual([sent, (await company.notificationsOf(cleaner)).length], [[], 1]);
});

test('a token is given up with its secret, and with nothing else', async () => {
  const { secret } = await register(cleaner, 'phone');
  await releaseToken(server, { secret: randomUUID() });
  assert.equal((await company.all('deviceTokens')).length, 1);
  await releaseToken(server, { secret });
  assert.deepEqual(await company.all('deviceTokens'), []);
});

test('"mark all read" reaches what came before it and nothing after', async () => {
  const { notification: earlier } = await assign();
  const { notification: later } = await assign();
  await change(settingsOf(cleaner), { notifications_read_at: Math.ceil(earlier.created_at) });
  assert.deepEqual(
    [(await company.read(earlier.path)).read, (await company.read(later.path)).read],
    [true, false],
  );
});

test('a test notification is promised, and stored, only where there is a relay', async () => {
  const tryWith = async (pushSender) => [
    (await sendTestNotification({ ...server, pushSender }, {}, cleaner)).outcome,
    (await company.notificationsOf(cleaner)).length,
  ];
  assert.deepEqual(await tryWith(null), ['noRelay', 0]);
  assert.deepEqual(await tryWith(server.pushSender), ['sent', 1]);
});
