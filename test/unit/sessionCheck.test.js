import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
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

test('a write waits for a function that has to start first', async ({ mock }) => {
  const check = createSessionCheck(() => new Promise((resolve) => setTimeout(resolve, 8 * SECOND)));
  const write = mock.fn();
  const written = check().then(write);
  mock.timers.tick(7 * SECOND);
  await nextTurn();
  assert.equal(write.mock.callCount(), 0);
  mock.timers.tick(SECOND);
  await written;
});

test('a check that hangs is waited for once, and takes one connection', async ({ mock }) => {
  const ask = mock.fn(() => new Promise(() => {}));
  const check = createSessionCheck(ask);
  const first = check();
  mock.timers.tick(10 * SECOND);
  await first.then(check);
  assert.equal(ask.mock.callCount(), 1);
});
