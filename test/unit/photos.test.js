import assert from 'node:assert/strict';
import { test } from 'node:test';
import { thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { canRemovePhoto, isCounted } from '../../domain/kinds/photos.js';
import { closingOperationsFor } from '../../src/repositories/abandonedUploads.js';
import { photoWithThumbnailOn } from '../support/backlog.js';
import { createRig } from '../support/outboxRig.js';
import { anOrder, cleaner, personWith, supervisor } from '../support/records.js';

const order = anOrder({ status: 'in_progress', started_at: 1 });
const COMPLETED = { status: 'completed', changed_by: { status: 'crewmate' } };
const isUpload = (name) => name === 'upload';
const reasonsIn = ({ outbox }) => outbox.notices.get().list.map(({ reason }) => reason);

const withPhoto = async (...failure) => {
  const rig = await createRig(order);
  if (failure.length > 0) rig.failWhen(...failure);
  const path = await rig.photos.add(order, photoWithThumbnailOn(rig.disk));
  await rig.clock.pass();
  return { rig, path };
};

test('a photo and its thumbnail go side by side, and it is uploaded only once both are there', async () => {
  const { rig, path } = await withPhoto('internal', (name, key) => key?.endsWith('.jpg'));
  assert.deepEqual([[...rig.server.bytes], rig.view(path).upload_state], [[path], 'pending']);

  rig.server.obstacle = (name, key) => isUpload(name) && key === path && new Promise(() => {});
  rig.outbox.wake();
  await rig.clock.pass();
  assert.ok(rig.server.bytes.has(thumbnailKeyOf(path)));

  rig.server.obstacle = () => {};
  await rig.restart();
  await rig.clock.pass();
  assert.deepEqual([rig.view(path).upload_state, rig.disk.files.size], ['uploaded', 0]);
});

test('a photo whose thumbnail has left the disk is still uploaded', async () => {
  const { rig, path } = await withPhoto('unavailable');
  rig.disk.files.delete([...rig.disk.files.keys()].at(-1));
  await rig.reconnect();
  assert.deepEqual([[...rig.server.bytes], rig.view(path).upload_state], [[path], 'uploaded']);
});

test('a photo removed offline while a crewmate completes is destroyed at once, and never sent', async () => {
  const { rig, path } = await withPhoto('unavailable');
  await rig.photos.caption(order, rig.view(path), { caption: 'My bank card' });
  await rig.photos.remove(order, rig.view(path));
  assert.deepEqual([rig.disk.files.size, rig.view(path)], [0, null]);
  assert.doesNotMatch([...rig.storage.values.values()].join(), /bank card/);

  rig.server.write(order.path, COMPLETED);
  await rig.reconnect();
  assert.deepEqual([rig.server.records.has(path), rig.server.bytes.size], [false, 0]);
  assert.deepEqual([rig.outbox.ledger.size(), reasonsIn(rig)], [0, []]);
});

test('removing an unsent photo also removes a record whose reply was lost', async () => {
  const { rig, path } = await withPhoto('unavailable');
  rig.server.write(path, rig.view(path));
  await rig.photos.remove(order, rig.view(path));
  await rig.reconnect();
  assert.deepEqual([rig.server.records.get(path).deleted, rig.server.bytes.size], [true, 0]);
});

test('bytes that were withdrawn are not sent even to a job that was completed with their record', async () => {
  const { rig, path } = await withPhoto('internal', isUpload);
  rig.server.write(order.path, COMPLETED);
  await rig.photos.remove(order, rig.view(path));
  await rig.reconnect();
  assert.equal(rig.server.records.get(path).upload_state, 'failed');
  assert.deepEqual([rig.server.bytes.size, rig.disk.files.size, reasonsIn(rig)], [0, 0, []]);
});

test('a removal that arrives after Complete leaves the photo, and says why', async () => {
  const { rig, path } = await withPhoto();
  rig.server.write(order.path, COMPLETED);
  await rig.photos.remove(order, rig.view(path));
  await rig.clock.pass();
  assert.deepEqual([rig.view(path).upload_state, reasonsIn(rig)], ['uploaded', ['photoStays']]);
  assert.deepEqual(
    [cleaner, supervisor, personWith('admin')].map((person) =>
      canRemovePhoto(person, rig.view(path), { ...order, ...COMPLETED }),
    ),
    [false, false, true],
  );
});

test('the server hears of a discarded upload before a Complete that was tapped earlier', async () => {
  const { rig, path } = await withPhoto('internal', isUpload);
  rig.failWhen('unavailable');
  await rig.orders.complete(order, [rig.view(path)]);
  const [upload] = rig.outbox.ledger.at(path);
  await rig.outbox.discard(upload.id, closingOperationsFor(upload));
  await rig.reconnect();
  assert.deepEqual(rig.server.requests.at(-1), [`change ${path}`, `change ${order.path}`]);
  assert.deepEqual(rig.viewAll(`${order.path}/photos`), []);
});

test('a refused upload stops counting, for everyone, and keeps its file', async () => {
  const { rig, path } = await withPhoto('fileTooLarge', isUpload);
  assert.deepEqual([rig.server.records.get(path), rig.view(path)].map(isCounted), [false, false]);
  assert.deepEqual([reasonsIn(rig), rig.disk.files.size], [['fileTooLarge'], 2]);
});
