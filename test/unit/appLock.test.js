import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../domain/time/durations.js';
import { createAppLock } from '../../src/session/appLock.js';
import { createSignal, createStore } from '../../src/utils/observable.js';
import { createManualClock } from '../support/fakes.js';
import { cleaner } from '../support/records.js';

const setUp = () => {
  const [clock, appState, session] = [createManualClock(), createSignal(), createStore({})];
  const prompts = [];
  let setBackBy = 0;
  const leaveFor = async (span, { settingClockBack = 0 } = {}) => {
    appState.emit(false);
    await clock.pass(span);
    setBackBy += settingClockBack;
    appState.emit(true);
  };
  // Android reports the background for the prompt itself.
  const biometrics = {
    isAvailable: async () => true,
    confirm: async (message) =>
      prompts.push(message) && (await leaveFor(30 * SECOND), message === 'owner'),
  };
  const services = {
    biometrics,
    clock: { ...clock, now: () => clock.now() - setBackBy },
    lifecycle: { onChange: appState.subscribe },
  };
  const preferences = createStore({ lockedFor: [cleaner.id] });
  const lock = createAppLock({ session, preferences, services });
  return { lock, session, preferences, prompts, leaveFor, isLocked: () => lock.get().isLocked };
};

test('the lock covers a start, and one prompt at a time opens it for its owner only', async () => {
  const { lock, session, prompts, isLocked } = setUp();
  session.set({ workspace: { user: cleaner } });
  await lock.unlock('stranger');
  assert.ok(isLocked());
  await Promise.all([lock.unlock('owner'), lock.unlock('owner')]);
  assert.deepEqual([isLocked(), prompts], [false, ['stranger', 'owner']]);
});

test('it closes after a spell in the background, but not behind the camera', async () => {
  const { lock, session, leaveFor, isLocked } = setUp();
  session.set({ workspace: null });
  session.set({ workspace: { user: cleaner } });
  await leaveFor(2 * SECOND);
  await lock.withoutLocking(() => leaveFor(MINUTE));
  assert.ok(!isLocked());
  await leaveFor(MINUTE);
  assert.ok(isLocked());

  await lock.unlock('owner');
  await lock.withoutLocking(() => leaveFor(HOUR));
  assert.ok(isLocked());
});

test('setting the clock back does not keep it open, even to the very moment of leaving', async () => {
  const { lock, session, leaveFor, isLocked } = setUp();
  session.set({ workspace: { user: cleaner } });
  for (const settingClockBack of [HOUR, MINUTE]) {
    await lock.unlock('owner');
    await leaveFor(MINUTE, { settingClockBack });
    assert.ok(isLocked());
  }
});

test('only its owner can switch it off', async () => {
  const { lock, session, preferences } = setUp();
  session.set({ workspace: { user: cleaner } });
  await lock.setOn(false, 'stranger');
  assert.deepEqual(preferences.get().lockedFor, [cleaner.id]);
  await lock.setOn(false, 'owner');
  assert.deepEqual(preferences.get().lockedFor, []);
});
