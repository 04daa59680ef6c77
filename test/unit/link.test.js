import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND } from '../../domain/time/durations.js';
import { openLink } from '../../src/sync/link.js';
import { createSignal } from '../../src/utils/observable.js';
import { createManualClock, createMemoryStorage } from '../support/fakes.js';

const open = async () => {
  const events = [];
  const [clock, network] = [createManualClock(), createSignal()];
  const link = await openLink({
    clock,
    storage: createMemoryStorage(),
    network: { onChange: network.subscribe },
    reader: { reconnect: () => events.push('reconnect') },
  });
  link.onOnline(() => events.push('online'));
  const request = (wasAnswered) => link.noteRequest()(wasAnswered);
  return { link, request, network, clock, events };
};

test('a listener that never speaks means offline after ten seconds, and is tried again', async () => {
  const { link, clock, events } = await open();
  await clock.pass(9 * SECOND);
  assert.equal(link.get().online, true);
  await clock.pass(21 * SECOND);
  assert.deepEqual([link.get().online, events], [false, ['reconnect']]);
});

test('the first silence and the first answer after it each reconnect once', async () => {
  const { link, request, events } = await open();
  link.setLive(true);
  [true, false, false, false].forEach(request);
  assert.equal(link.get().online, false);
  [true, true].forEach(request);
  link.setLive(true);
  link.setLive(true);
  assert.deepEqual([link.get().online, events], [true, ['reconnect', 'reconnect', 'online']]);
});

test('an answer ends "offline" at once, while the listener is still connecting', async () => {
  const { link, request, events } = await open();
  link.setLive(false);
  request(true);
  link.setLive(false);
  assert.deepEqual(
    [link.get(), events],
    [{ online: true, syncedAt: null }, ['reconnect', 'online']],
  );
});

test('with no listener, it is online only for as long as answers keep coming', async () => {
  const { link, request, clock } = await open();
  for (let answers = 0; answers < 4; answers += 1) {
    request(true);
    await clock.pass(15 * SECOND);
    assert.equal(link.get().online, true);
  }
  await clock.pass(5 * SECOND);
  assert.equal(link.get().online, false);
  [true, false].forEach(request);
  assert.equal(link.get().online, false);
});

test('a request from before the link came back does not take it down again', async () => {
  const { link } = await open();
  link.setLive(false);
  const endHungRequest = link.noteRequest();
  link.setLive(true);
  endHungRequest(false);
  assert.equal(link.get().online, true);
});

test('an answer from before the signal went does not bring it back, but a later one does', async () => {
  const { link, request, network } = await open();
  link.setLive(false);
  const endEarlierRequest = link.noteRequest();
  network.emit(false);
  endEarlierRequest(true);
  assert.equal(link.get().online, false);
  request(true);
  assert.equal(link.get().online, true);
});

test('losing the signal ends the listeners’ connection, whose last words would read as live', async () => {
  const { link, network, events } = await open();
  link.setLive(true);
  network.emit(false);
  assert.deepEqual([link.get().online, events], [false, ['reconnect']]);
});
