import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { GrpcStatus } from 'firebase-admin/firestore';
import { toStored } from '../../domain/records/stored.js';
import { sweep } from '../../functions/src/sweeps/sweep.js';
import { eventually } from '../support/company.js';
import { openDirectServer } from '../support/directServer.js';
import { failure } from '../support/fakes.js';

const { company, server, trigger, typesHeardBy } = openDirectServer('demo-sweep');

let [cleaner, supervisor] = [];
beforeEach(async () => {
  await company.reset();
  [cleaner, supervisor] = await Promise.all([
    company.person('field'),
    company.person('supervisor'),
  ]);
});

const queuePushes = async (count) => {
  await company.set(`deviceTokens/${cleaner.id}_a`, {
    user_id: cleaner.id,
    token: 'a',
    platform: 'ios',
  });
  const batch = company.db.batch();
  for (let index = 0; index < count; index += 1) {
    const ref = company.db.doc(`notifications/n${index}`);
    batch.set(ref, { user_id: cleaner.id, type: 'assignment', read: true });
    batch.set(ref.collection('deliveries').doc('push'), toStored({ tries: 1, next_at: index }));
  }
  await batch.commit();
};

test('while 780 pushes wait on a relay that hangs, orders and reminders go on, and the sweep ends in time', async () => {
  await queuePushes(780);
  await company.series(supervisor, { next_at: 1 });
  await trigger(await company.task(supervisor, { due_at: Date.now() - 1 }));
  const hanging = [];
  server.pushSender = { send: () => new Promise((resolve, reject) => hanging.push(reject)) };

  const time = new AbortController();
  const sweeping = sweep(server, Date.now(), time.signal);
  await eventually(async () => {
    assert.equal(hanging.length, 25);
    assert.notEqual((await company.all('workOrders')).length, 0);
    assert.deepEqual(await typesHeardBy(supervisor), ['overdue']);
  });
  time.abort();
  hanging.forEach((reject) => reject(new Error('Timed out')));
  await sweeping;

  const due = company.db.collectionGroup('deliveries').where('next_at', '<=', new Date());
  assert.equal((await due.count().get()).data().count, 780 - 25);
});

test('repeating jobs that are due together get their orders, each number once, though one of them is broken', async () => {
  const due = (count, next_at) =>
    Promise.all(
      Array.from({ length: count }, () =>
        company.series(supervisor, { next_at, repeat: 'monthly' }),
      ),
    );
  const [broken, ...sound] = [...(await due(25, 1)), ...(await due(2, 2))];
  await company.db.doc(broken.path).update({ assignee_ids: null });

  await sweep(server, Date.now());

  const orders = await company.all('workOrders');
  assert.deepEqual(
    new Set(orders.map(({ series_id }) => series_id)),
    new Set(sound.map(({ id }) => id)),
  );
  assert.deepEqual(
    orders.map(({ number }) => number).sort((a, b) => a - b),
    orders.map((order, at) => at + 1),
  );
  assert.equal((await company.read(broken.path)).next_at, 1);
});

test('a reaction is tried again only if that could help', async () => {
  const tombstone = await company.set('files/gone', { deleted: true });
  const isRetried = (mediaRemover) => {
    server.mediaRemover = mediaRemover;
    return trigger(tombstone).then(
      () => false,
      () => true,
    );
  };
  const throwing = (error) => () => Promise.reject(error);
  const absent = company.db.doc('files/absent');

  assert.equal(await isRetried(() => absent.update({ size_bytes: 1 })), false);
  assert.equal(await isRetried(() => absent.set({ name: undefined })), false);
  assert.equal(await isRetried(() => tombstone.name.trim()), false);
  assert.equal(await isRetried(throwing(failure(GrpcStatus.UNAVAILABLE))), true);
  assert.equal(await isRetried(throwing(new Error('The media store answered 503.'))), true);
  assert.equal(
    await isRetried(throwing(new TypeError('fetch failed', { cause: failure('ECONNRESET') }))),
    true,
  );
});
