import '../../dev/functions/noMetadataServer.js';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { startMailCatcher } from '../../dev/launcher/mailCatcher.js';
import { checkSettings } from '../../functions/src/checkSettings.js';
import { wordNews } from '../../functions/src/notifications/sentences.js';
import { createRelaySender } from '../../functions/src/notifications/relaySender.js';
import { productionServices } from '../../functions/src/productionServices.js';
import { aTicket } from '../support/records.js';

const servicesWith = (settings) => productionServices((name) => settings[name] ?? '');

const link = { id: 'n', user_id: 'u', entity_type: 'ticket', entity_id: 't' };
const push = {
  deviceId: 'd',
  token: 'tok',
  platform: 'ios',
  title: 'Title',
  body: 'Body',
  badge: 3,
  collapseKey: 't',
  link,
};

/** Sends a push through a relay on loopback that gives `reply`. */
const relay = async (message, reply = {}, status = 200) => {
  const seen = {};
  const server = createServer(async (request, response) => {
    Object.assign(seen, {
      url: request.url,
      authorization: request.headers.authorization,
      entry: (await json(request)).notifications[0],
    });
    response
      .writeHead(status, { Connection: 'close' })
      .end(JSON.stringify({ success: 'ok', counts: 1, logs: [], ...reply }));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const sender = createRelaySender({
    url: `http://127.0.0.1:${server.address().port}/`,
    token: 'secret',
    appId: 'com.example',
  });
  return { outcome: await sender.send(message).finally(() => server.close()), ...seen };
};
const failedWith = (error) => ({
  logs: [{ type: 'failed-push', token: '**k', error, notif_id: 'd' }],
});

test('an iOS push has a topic, badge, sound and collapse id, with its link under `body`', async () => {
  assert.deepEqual(await relay(push), {
    outcome: 'sent',
    url: '/api/push',
    authorization: 'Bearer secret',
    entry: {
      notif_id: 'd',
      tokens: ['tok'],
      platform: 1,
      title: 'Title',
      message: 'Body',
      priority: 'high',
      data: { body: link },
      topic: 'com.example',
      collapse_id: 't',
      badge: 3,
      sound: 'default',
    },
  });
});

test('an Android push has no topic, and a quiet push no sound on either platform', async () => {
  const { entry } = await relay({ ...push, platform: 'android', silent: true });
  assert.deepEqual(
    [entry.platform, entry.topic, entry.android.notification],
    [2, undefined, { tag: 't', notification_count: 3, channel_id: 'quiet' }],
  );
  assert.equal((await relay({ ...push, silent: true })).entry.sound, undefined);
});

test('only a token that is gone for good counts as dead', async () => {
  const fromApns = ['Unregistered', 'ExpiredToken'];
  for (const error of [...fromApns, 'Requested entity was not found.', 'NotRegistered']) {
    assert.equal((await relay(push, failedWith(error))).outcome, 'dead');
  }
  for (const message of ['BadDeviceToken', 'ExpiredProviderToken']) {
    await assert.rejects(relay(push, failedWith(message)), { message });
  }
  await assert.rejects(relay(push, { counts: 0 }), /does not send to ios/);
  await assert.rejects(relay(push, {}, 503), /503/);
});

test('the longest title, names and comment fit a push’s 4,096 bytes', async () => {
  const wide = (length) => '😀'.repeat(length / 2);
  const facts = {
    reader: {},
    record: aTicket({ title: '語'.repeat(120) }),
    actor: { full_name: '語'.repeat(120) },
    place: '語'.repeat(120),
    quote: wide(2000),
    zone: 'UTC',
  };
  const { entry } = await relay({ ...push, ...wordNews('commented', facts) });
  assert.ok(Buffer.byteLength(JSON.stringify(entry)) < 3000);
  assert.match(entry.message, /😀…\n/u);
});

test('with no address set, each outside service is simply absent', () => {
  const { mailer, bucket, company } = servicesWith({});
  assert.deepEqual([mailer(), bucket()], [null, null]);
  assert.throws(company, /COMPANY_NAME is missing/);
});

test('addresses must be HTTPS, and a half-made setting names what is missing', () => {
  assert.throws(
    servicesWith({ MEDIA_BUCKET_URL: 'http://127.0.0.1/media' }).bucket,
    /MEDIA_BUCKET_URL must start with https/,
  );
  assert.throws(
    servicesWith({ PUSH_RELAY_URL: 'http://127.0.0.1' }).pushSender,
    /PUSH_RELAY_URL must start with https/,
  );
  assert.throws(
    servicesWith({ PUSH_RELAY_URL: 'https://127.0.0.1' }).pushSender,
    /PUSH_RELAY_TOKEN is missing/,
  );
});

test('mail is never sent to a server that offers no TLS', async () => {
  const mails = [];
  const catcher = await startMailCatcher(0, (mail) => mails.push(mail));
  const SMTP_URL = `smtp://127.0.0.1:${catcher.server.address().port}?requireTLS=false&ignoreTLS=true`;
  const sending = servicesWith({ SMTP_URL, MAIL_FROM: 'a@test.example' })
    .mailer()
    .send({ to: 'b@test.example', text: 'Hi' });
  await assert.rejects(
    sending.finally(() => catcher.close()),
    { code: 'ETLS' },
  );
  assert.deepEqual(mails, []);
});

test('wrong settings are all named at once, and no secret is quoted', () => {
  const right = {
    COMPANY_NAME: 'Lakeshore',
    COMPANY_TIME_ZONE: 'America/Chicago',
    SMTP_URL: 'none',
  };
  checkSettings(right);
  const wrong = {
    COMPANY_TIME_ZONE: 'Chicago',
    PUSH_RELAY_URL: 'relay',
    SMTP_URL: 'me:hunter2@mail',
  };
  assert.throws(
    () => checkSettings({ ...right, ...wrong }),
    ({ message }) =>
      /TIME_ZONE.*PUSH_RELAY_URL.*SMTP_URL.*MAIL_FROM/.test(message) &&
      !message.includes('hunter2'),
  );
});

test('a deployed function with a wrong setting does not load', async (t) => {
  Object.assign(process.env, { FUNCTION_TARGET: 'app.sweep', COMPANY_TIME_ZONE: 'Chicago' });
  t.after(() => delete process.env.FUNCTION_TARGET);
  await assert.rejects(import('../../functions/index.js'), /COMPANY_TIME_ZONE must be a zone/);
});
