import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { SECOND } from '../../domain/time/durations.js';
import { createSessionCheck } from '../../src/services/firebase/sessionCheck.js';

beforeEach(({ mock }) => mock.timers.enable({ apis: ['setTimeout'] }));

test('a burst of writes asks once, and a later write asks again', async ({ mock }) => {
  const ask = mock.fn(async () => {});
  const check = createSessionCheck(ask);
  await Promise.all([check(), check()]).then(check);
  assert.equal(ask.mock.callCount(), 1);
  mock.timers.tick(2 * SECOND);
  await check();
  assert.equal(ask.mock.callCount(), 2);
});

test('a check that failed stops nothing, and does not stand for the next', async ({ mock }) => {
  const ask = mock.fn(() => Promise.reject(new Error('No signal.')));
  const check = createSessionCheck(ask);
  await check().then(check);
  assert.equal(ask.mock.callCount(), 2);
});

test('a check that hangs is waited for once, briefly, and takes one connection', async ({
  mock,
}) => {
  const ask = mock.fn(() => new Promise(() => {}));
  const check = createSessionCheck(ask);
  const first = check();
  mock.timers.tick(2 * SECOND);
  await first.then(check);
  assert.equal(ask.mock.callCount(), 1);
});
