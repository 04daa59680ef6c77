import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { SMTPServer } from 'smtp-server';
import { createMailer } from '../../functions/src/accounts/mailer.js';
import { checkServices } from '../../functions/src/deployment/checkServices.js';
import { createBucket } from '../../functions/src/media/bucket.js';
import { createRelaySender } from '../../functions/src/notifications/relaySender.js';
import { checkIndexes } from '../../scripts/indexes/checkIndexes.js';

const findingOn = async (name, server) =>
  (await checkServices(server)).find((finding) => finding.name === name);

/** A server on loopback, for as long as the test runs. `answer` gives `[status, body]`. */
const serve = async (t, answer) => {
  const server = createServer(async (request, response) => {
    const [status, body] = answer(request, await text(request));
    response.writeHead(status, { Connection: 'close' }).end(body);
  }).listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
};

test('a service that is not set up is no fault, and a wrong setting is one', async () => {
  const server = {
    get mailer() {
      throw new Error('The setting MAIL_FROM is missing.');
    },
  };
  assert.equal((await findingOn('Media store', server)).state, 'absent');
  assert.match((await findingOn('SMTP', server)).fault, /MAIL_FROM is missing/);
});

test('functions that may not sign tokens are told the role that they need', async () => {
  const auth = { createCustomToken: () => Promise.reject(new Error('signBlob was denied.')) };
  const { fault, remedy } = await findingOn('Token signing', { auth });
  assert.match(`${fault} ${remedy}`, /signBlob.+Token Creator/);
});

test('mail greets with the sender’s domain, and a server with no TLS is a fault', async (t) => {
  const smtp = new SMTPServer({ disabledCommands: ['STARTTLS'], disableReverseLookup: true });
  const session = new Promise((resolve) => (smtp.onClose = resolve));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const from = '"Acme, @home" <no-reply@acme.example>';
  const check = (requireTLS) =>
    findingOn('SMTP', { mailer: createMailer({ url, from, requireTLS }) });

  assert.equal((await check(false)).state, 'works');
  assert.equal((await session).hostNameAppearsAs, 'acme.example');
  assert.match((await check(true)).fault, /STARTTLS/);
});

const RELAYS = [
  ['checks the token', (given) => (given === 'Bearer secret' ? 400 : 401), /^works/],
  ['is open', () => 400, /no token/],
  ['takes any token', (given) => (given ? 400 : 401), /wrong token/],
  ['has another token', () => 401, /401 to the right token/],
  ['is down behind its proxy', (given) => (given === 'Bearer secret' ? 502 : 403), /502/],
];

for (const [how, statusFor, verdict] of RELAYS) {
  test(`the check tells that a relay ${how}, and sends no push`, async (t) => {
    const pushes = [];
    const url = await serve(t, ({ headers }, body) => {
      pushes.push(...JSON.parse(body).notifications);
      return [statusFor(headers.authorization)];
    });
    const pushSender = createRelaySender({ url, token: 'secret' });
    const { state, fault } = await findingOn('Push relay', { pushSender });
    assert.match(fault ?? state, verdict);
    assert.deepEqual(pushes, []);
  });
}

const STORES = [
  ['is sound', {}, /^works/],
  ['is public', { isPublic: true }, /Anyone can read/],
  ['overwrites', { overwrites: true }, /If-None-Match/],
  ['refuses the key', { refuses: true }, /403 to a signed upload/],
];

for (const [how, { isPublic, overwrites, refuses }, verdict] of STORES) {
  test(`the check tells that a media store ${how}, and leaves it empty`, async (t) => {
    const objects = new Map();
    const origin = await serve(t, ({ method, url, headers }, body) => {
      const [key, signature = headers.authorization] = url.split('?');
      if (refuses || !(signature || isPublic)) return [403];
      if (method === 'PUT' && objects.has(key) && !overwrites) return [412];
      if (method === 'PUT') objects.set(key, body);
      if (method === 'DELETE' && objects.delete(key)) return [204];
      return objects.has(key) ? [200, objects.get(key)] : [404];
    });
    const keys = { accessKeyId: 'access', secretAccessKey: 'secret' };
    const bucket = createBucket({ url: `${origin}/media`, region: 'us-east-1', ...keys });
    const { state, fault } = await findingOn('Media store', { bucket });
    assert.match(fault ?? state, verdict);
    assert.equal(objects.size, 0);
  });
}

// The emulator never lacks an index, so this database only says that it does.
const databaseRefusing = (collection, code) => {
  const queryOn = (name) => {
    const query = { get: async () => name === collection && Promise.reject({ code }) };
    return Object.assign(query, { where: () => query, orderBy: () => query, limit: () => query });
  };
  return { collection: queryOn, collectionGroup: queryOn };
};

test('a missing index is named, and no other refusal is mistaken for one', async () => {
  const { fault } = await checkIndexes(databaseRefusing('tasks', GrpcStatus.FAILED_PRECONDITION));
  assert.match(fault, /tasks \(done ascending, owner_id ascending, due_at ascending\)/);
  assert.doesNotMatch(fault, /tickets/);
  await assert.rejects(checkIndexes(databaseRefusing('tasks', GrpcStatus.PERMISSION_DENIED)));
});
