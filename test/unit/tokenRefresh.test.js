import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, initializeAuth } from 'firebase/auth';
import { createAuth } from '../../src/services/firebase/auth.js';

const claims = Buffer.from(JSON.stringify({ sub: 'maria', iat: 1, exp: 3601 }));
const SIGNED_IN = {
  ...{ localId: 'maria', users: [{ localId: 'maria' }] },
  ...{ idToken: `e30.${claims.toString('base64url')}.`, refreshToken: 'old', expiresIn: '3600' },
};

/** Signs in to a server that answers each request for a new token with an error, as no emulator can. */
const signInTo = async (context, status, message) => {
  const server = createServer(({ url }, response) => {
    const isRefresh = url.includes('securetoken');
    response.writeHead(isRefresh ? status : 200, { connection: 'close' });
    response.end(JSON.stringify(isRefresh ? { error: { code: status, message } } : SIGNED_IN));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close());

  const app = initializeApp({ apiKey: 'demo' }, message);
  const client = initializeAuth(app, { persistence: inMemoryPersistence });
  connectAuthEmulator(client, `http://127.0.0.1:${server.address().port}`, {
    disableWarnings: true,
  });
  const auth = createAuth(client);
  await auth.signInWithPassword('maria@lakeshore.example', 'password');
  return auth;
};

for (const [status, message, userId] of [
  [400, 'TOKEN_EXPIRED', null],
  [400, 'USER_DISABLED', null],
  [400, 'USER_NOT_FOUND', null],
  [400, 'INVALID_REFRESH_TOKEN', null],
  [400, 'QUOTA_EXCEEDED', 'maria'],
  [503, 'The service is currently unavailable.', 'maria'],
]) {
  test(`"${message}" in place of a new token ${userId ? 'keeps' : 'ends'} the session`, async (context) => {
    const auth = await signInTo(context, status, message);
    await assert.rejects(auth.refresh());
    assert.equal(auth.userId(), userId);
  });
}
