import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../domain/time/durations.js';
import { openLink } from '../../src/sync/link.js';
import { createManualClock, createMemoryStorage } from '../support/fakes.js';

const open = async () => {
  const events = [];
  const clock = createManualClock();
  const link = await openLink({
    clock,
    storage: createMemoryStorage(),
    network: { onChange: () => () => {} },
    reader: { reconnect: () => events.push('reconnect') },
  });
  link.onOnline(() => events.push('online'));
  return { link, clock, events };
};

test('a listener that never speaks means offline after ten seconds, and is tried again', async () => {
  const { link, clock, events } = await open();
  await clock.pass(9 * SECOND);
  assert.equal(link.get().online, true);
  await clock.pass(21 * SECOND);
  assert.deepEqual([link.get().online, events], [false, ['reconnect']]);
});

test('the first silence and the first answer after it each reconnect once', async () => {
  const { link, events } = await open();
  link.setLive(true);
  [true, false, false, false, true, true].forEach(link.setAnswered);
  assert.equal(link.get().online, false);
  link.setLive(true);
  link.setLive(true);
  assert.deepEqual([link.get().online, events], [true, ['reconnect', 'reconnect', 'online']]);
});
