import assert from 'node:assert/strict';
import { test } from 'node:test';
import { possibleKeysOf, thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { changeOn } from '../support/calls.js';
import { openDirectServer } from '../support/directServer.js';

const { company, server, trigger, change } = openDirectServer('demo-photos');
await company.reset();
const [cleaner, bystander, supervisor, admin] = await Promise.all(
  ['field', 'field', 'supervisor', 'admin'].map((role) => company.person(role)),
);
server.bucket = {
  has: async () => false,
  signDownload: async (key) => key,
  signUpload: async (key, { mime, size_bytes }) => ({ key, mime, size_bytes }),
};

const thumbnail = Buffer.from('sm');
const orderThatIs = (status, facts) =>
  company.order(supervisor, { status, started_at: 1, assignee_ids: [cleaner.id], ...facts });

test('a thumbnail is signed for whoever may have its photo, at its own size', async () => {
  const order = await orderThatIs('in_progress');
  const photo = await company.photo(cleaner, order, { thumbnail });
  const key = thumbnailKeyOf(photo.path);
  const sign = (person, intent, wanted = key) => signMedia(server, { key: wanted, intent }, person);

  assert.deepEqual(await sign(supervisor, 'read'), { url: key });
  assert.deepEqual(
    await Promise.all([sign(cleaner, 'write'), sign(cleaner, 'write', photo.path)]),
    [
      { key, mime: 'image/jpeg', size_bytes: 2 },
      { key: photo.path, mime: 'image/jpeg', size_bytes: 5 },
    ],
  );
  const [spent] = await company.all(`${cleaner.path}/receipts`, ['bytes', '>', 0]);
  assert.equal(spent.bytes, 7);

  const undeclared = thumbnailKeyOf((await company.photo(cleaner, order)).path);
  for (const request of [
    [bystander, 'read'],
    [supervisor, 'write'],
    [cleaner, 'remove'],
    [cleaner, 'write', undeclared],
  ])
    await assert.rejects(sign(...request), { code: 'forbidden' });
});

test('only an admin removes a completed job’s photo, which is logged and takes its thumbnail too', async () => {
  const order = await orderThatIs('completed');
  const photo = await company.photo(cleaner, order, { thumbnail });
  const answers = [];
  for (const person of [bystander, cleaner, supervisor, admin, admin]) {
    const { outcome, reason } = await changeOn(server, person, photo, 'delete');
    answers.push(reason ?? outcome);
  }
  assert.deepEqual(answers, ['forbidden', 'photoStays', 'photoStays', 'applied', 'unchanged']);
  assert.deepEqual(
    (await company.all(`${order.path}/activity`)).map(({ type, actor_id }) => [type, actor_id]),
    [['photoRemoved', admin.id]],
  );

  const removed = [];
  server.mediaRemover = async (key) => removed.push(key);
  await trigger(photo, photo);
  assert.deepEqual(removed, possibleKeysOf(photo.path));
});

test('a photo that will never arrive does not count for Complete', async () => {
  const order = await orderThatIs('in_progress');
  const complete = () => changeOn(server, cleaner, order, 'move', { status: 'completed' });
  await company.photo(cleaner, order, { upload_state: 'failed' });
  assert.equal((await complete()).reason, 'photo');
  await company.photo(cleaner, order);
  assert.equal((await complete()).outcome, 'applied');
});

test('when the last photo of a completed job is withdrawn, that is logged and its people hear once', async () => {
  const order = await orderThatIs('completed');
  const photos = [];
  for (let count = 0; count < 2; count += 1)
    photos.push(await company.photo(cleaner, order, { upload_state: 'pending' }));
  const heard = async () =>
    (await company.all('notifications', ['entity_id', '==', order.id])).map(
      ({ user_id }) => user_id,
    );

  for (const photo of photos) {
    assert.deepEqual(await heard(), []);
    await changeOn(server, cleaner, photo, 'delete');
    await trigger(photo, photo);
  }
  await trigger(photos[0], photos[0]);
  assert.deepEqual((await heard()).sort(), [cleaner.id, supervisor.id].sort());
  assert.deepEqual(
    (await company.all(`${order.path}/activity`)).map(({ type }) => type),
    ['photoWithdrawn', 'photoWithdrawn'],
  );
});

test('a finished order gains nothing from its ticket, but hears what became of its photos', async () => {
  const ticket = await company.ticket(supervisor);
  const slow = await company.photo(supervisor, ticket, { upload_state: 'pending', thumbnail });
  const wrong = await company.photo(supervisor, ticket);
  const order = await orderThatIs('completed', { ticket_id: ticket.id });
  await trigger(order);
  await trigger(ticket, ticket);

  await company.photo(supervisor, ticket);
  await changeOn(server, admin, wrong, 'delete');
  await change(slow, { upload_state: 'uploaded', caption: 'Written later' });
  const [shared, ...others] = (await company.read(order.path)).ticket.photos;
  const { id, upload_state, caption, size_bytes, thumbnail_bytes } = shared;
  assert.deepEqual(
    [id, upload_state, caption, size_bytes, thumbnail_bytes, others],
    [slow.id, 'uploaded', null, 5, 2, []],
  );
});
