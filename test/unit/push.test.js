import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../domain/time/durations.js';
import { createTokenRegistry } from '../../src/services/tokenRegistry.js';
import { createPush } from '../../src/session/push.js';
import { createStore } from '../../src/utils/observable.js';
import { createManualClock, createMemoryStorage, failure } from '../support/fakes.js';

const never = () => {};

const openPhone = () => {
  const server = { isDown: false, tokens: new Map(), writes: 0 };
  const reach = async (work) => (server.isDown ? Promise.reject(failure('unavailable')) : work());
  const session = createStore({ isReady: true, workspace: null });
  const backend = {
    auth: { ready: never, onChange: never, userId: () => session.get().workspace?.user.id },
    writer: {
      set: (path, { secret, user_id }) => {
        server.writes += 1;
        return reach(() => server.tokens.set(secret, user_id));
      },
    },
    call: (name, { secret }) => reach(() => server.tokens.delete(secret)),
  };
  const pushGateway = {
    ...createTokenRegistry({ backend, storage: createMemoryStorage(), newId: randomUUID }),
    ...{ onOpen: never, onReceive: never, onNewDevice: never, clear: async () => {} },
    permission: async () => 'granted',
    device: async () => ({ token: 'token', platform: 'ios' }),
  };
  const [clock, steady] = [createManualClock(), { onChange: never }];
  const push = createPush({
    session,
    lock: createStore({ isLocked: false }),
    services: {
      pushGateway,
      backend,
      clock,
      network: steady,
      lifecycle: steady,
      report: assert.ifError,
    },
  });
  push.start();
  const become = (id) => {
    session.set({ workspace: id && { user: { id } } });
    return clock.pass();
  };
  const holders = () => [...server.tokens.values()];
  return { server, clock, push, pushGateway, become, holders };
};

test('a token whose write fails is written again unasked, and until then the phone says so', async () => {
  const { server, clock, push, become, holders } = openPhone();
  server.isDown = true;
  await become('maria');
  await clock.pass(HOUR);
  assert.equal(push.get().isUnregistered, true);
  assert.ok(server.writes < 30);

  server.isDown = false;
  await clock.pass(7 * MINUTE);
  assert.deepEqual([holders(), push.get().isUnregistered], [['maria'], false]);
  const { writes } = server;
  await clock.pass(HOUR);
  assert.equal(server.writes, writes);
});

test('a phone that gives no token at first is asked again', async () => {
  const { clock, push, pushGateway, become, holders } = openPhone();
  const { device } = pushGateway;
  pushGateway.device = () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE'));
  await become('maria');
  assert.equal(push.get().isUnregistered, true);
  pushGateway.device = device;
  await clock.pass(2 * SECOND);
  assert.deepEqual(holders(), ['maria']);
});

test('a token that could not be given up at sign-out is given up later', async () => {
  const { server, clock, become, holders } = openPhone();
  await become('maria');
  server.isDown = true;
  await become(null);
  assert.deepEqual(holders(), ['maria']);
  server.isDown = false;
  await clock.pass(2 * SECOND);
  assert.deepEqual(holders(), []);
});

test('a token that the server dropped is put back on request', async () => {
  const { server, push, become, holders } = openPhone();
  await become('maria');
  server.tokens.clear();
  await push.registerAgain();
  assert.deepEqual(holders(), ['maria']);
});
