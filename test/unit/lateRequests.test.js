import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inMemoryPersistence } from 'firebase/auth';
import pLimit from 'p-limit';
import { connectEmulators } from '../../dev/standIns/emulators.js';
import { updating } from '../../domain/changes/writes.js';
import { SECOND } from '../../domain/time/durations.js';
import { createBackend } from '../../src/services/firebase/backend.js';
import { addresses } from '../support/addresses.js';

/** Android's client: five calls at a time, and those made in a basement hang until aborted. */
const createClient = () => {
  const slots = pLimit(5);
  const client = { isInBasement: true, slots };
  client.fetch = (url, { signal }) =>
    slots(() =>
      client.isInBasement
        ? new Promise((_, reject) => signal?.addEventListener('abort', () => reject(signal.reason)))
        : Response.json({ result: {} }),
    );
  return client;
};

// Node's own keeps to the real clock.
const timeoutSignal = (delay) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delay);
  return controller.signal;
};

const REQUESTS = {
  'direct write': [15, ({ writer }) => writer.commit([updating('tasks/one', { done: true })])],
  call: [30, ({ call }) => call('change', {})],
};

for (const [name, [seconds, request]] of Object.entries(REQUESTS)) {
  test(`a ${name} is aborted at its deadline, and frees its slot for the next`, async ({
    mock,
  }) => {
    const client = createClient();
    mock.method(globalThis, 'fetch', client.fetch);
    mock.method(AbortSignal, 'timeout', timeoutSignal);
    mock.timers.enable({ apis: ['setTimeout'] });
    const backend = createBackend(
      connectEmulators(addresses, { persistence: inMemoryPersistence, name }),
    );
    const pass = async (span) => {
      for (let turn = 0; turn < 5; turn += 1) await nextTurn(mock.timers.tick(turn ? 0 : span));
    };

    const hung = Promise.allSettled(Array.from({ length: 5 }, () => request(backend)));
    await pass(0);
    await pass(seconds * SECOND - 1);
    assert.equal(client.slots.activeCount, 5);

    client.isInBasement = false;
    await pass(1);
    assert.deepEqual(
      (await hung).map(({ reason }) => reason.code),
      Array(5).fill('deadline-exceeded'),
    );
    assert.equal(client.slots.activeCount, 0);
    await request(backend);
  });
}
