import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../domain/time/durations.js';
import { fileList } from '../../src/repositories/files.js';
import { notificationList } from '../../src/repositories/notifications.js';
import { ownOrders } from '../../src/repositories/workOrders.js';
import { recordSpec } from '../../src/sync/copy/querySpec.js';
import { createCopyRig, many, totalsOf } from '../support/copyRig.js';
import { aFile, anOrder, cleaner, supervisor } from '../support/records.js';

const file = aFile({ field_visible: true });
const files = fileList(cleaner, {});

const photoUnder = ({ path }) => ({
  id: 'p',
  path: `${path}/photos/p`,
  storage_key: `${path}/photos/p`,
  caption: 'Alarm panel',
  taken_at: 1,
  updated_at: 1,
});

const afterOpeningFile = async () => {
  const rig = await createCopyRig(cleaner, [file]);
  const stops = [rig.reads.browse(files), rig.reads.count(totalsOf(files))];
  await rig.settle();
  await rig.downloads.localUriOf(file);
  rig.pictures.add(file.storage_key);
  stops.forEach((stop) => stop());
  assert.ok(rig.isStored(file.name));
  return rig;
};

const assertFileGone = async (rig) => {
  assert.deepEqual([rig.disk.files.size, rig.pictures.size], [0, 0]);
  await rig.relaunchOffline();
  assert.deepEqual(
    [rig.idsIn(files), rig.totalsIn(files).count, rig.isStored(file.name)],
    [[], 0, false],
  );
};

const WAYS_TO_LEAVE = {
  hidden: (server) => server.write(file.path, { field_visible: false }),
  'deleted outright': (server) => server.remove(file.path),
  deleted: (server) => server.write(file.path, { deleted: true, name: null, storage_key: null }),
};

for (const [how, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`a file that is ${how} leaves with its bytes and picture, with no screen showing it`, async () => {
    const rig = await afterOpeningFile();
    leave(rig.server);
    await rig.settle();
    await assertFileGone(rig);
  });

  test(`a file that was ${how} during a year with the app closed leaves at the next launch`, async () => {
    const rig = await afterOpeningFile();
    await rig.close();
    leave(rig.server);
    await rig.clock.pass(365 * DAY);
    rig.server.tokenIssuedAt = rig.clock.now();
    await rig.relaunch();
    await assertFileGone(rig);
  });

  test(`a download is dropped when its file is ${how}`, async () => {
    const rig = await afterOpeningFile();
    await rig.downloads.keep(file);
    leave(rig.server);
    await rig.settle();
    assert.deepEqual(rig.downloads.get().kept, {});
    await assertFileGone(rig);
  });
}

test('a hint that the phone had no time to check is checked after a restart', async () => {
  const rig = await afterOpeningFile();
  rig.server.beforeReply = () => new Promise(() => {});
  WAYS_TO_LEAVE.hidden(rig.server);
  await rig.settle();
  for (const path of rig.server.records.keys())
    if (path.startsWith('hints/')) rig.server.records.delete(path);
  rig.server.beforeReply = () => {};
  await rig.relaunch();
  assert.equal(rig.isStored(file.name), false);
});

test('a file that was hidden and shown again meanwhile stays kept', async () => {
  const rig = await afterOpeningFile();
  await rig.downloads.keep(file);
  await rig.relaunchOffline();
  WAYS_TO_LEAVE.hidden(rig.server);
  rig.server.write(file.path, { field_visible: true });
  rig.server.setReachable(true);
  await rig.settle();
  assert.deepEqual([Object.keys(rig.downloads.get().kept), rig.idsIn(files)], [['one'], ['one']]);
});

test('the name in a notification that was read long ago goes when its author is deleted', async () => {
  const notifications = many(15, (at) => ({
    id: `n${at}`,
    path: `notifications/n${at}`,
    user_id: cleaner.id,
    body: at === 0 ? 'Dana Reyes commented' : 'Due soon',
    read: true,
    created_at: at,
    updated_at: at + 1,
  }));
  const rig = await createCopyRig(cleaner, notifications);
  const leave = rig.reads.browse(notificationList(cleaner));
  await rig.settle();
  leave();
  assert.ok(rig.isStored('Dana'));
  rig.server.remove('notifications/n0');
  await rig.settle();
  await rig.relaunchOffline();
  assert.deepEqual(
    [rig.idsIn(notificationList(cleaner)).length, rig.isStored('Dana')],
    [14, false],
  );
});

test('a job that is reassigned takes its thread along, and a late reply brings none back', async () => {
  const order = anOrder();
  const photo = photoUnder(order);
  const rig = await createCopyRig(cleaner, [order, photo]);
  rig.pictures.add(photo.storage_key);
  assert.ok(rig.isStored(photo.caption));
  rig.server.write(order.path, { assignee_ids: ['other'] });
  await rig.settle();
  await Promise.all([order, photo].map((record) => rig.copy.confirm(record)));
  assert.deepEqual(
    [rig.isStored(order.title), rig.isStored(photo.caption), rig.pictures.size],
    [false, false, 0],
  );
});

test('old news that a job is out of sight does not outlast its return', async () => {
  const rig = await createCopyRig(cleaner, [anOrder(), photoUnder(anOrder())]);
  await rig.copy.forget('workOrders/one');
  await rig.settle();
  assert.deepEqual([rig.idsIn(ownOrders(cleaner)), rig.isStored('Alarm panel')], [['one'], true]);
});

test('a removed photo leaves the phone of someone who only looked at its job', async () => {
  const photo = photoUnder(anOrder());
  const rig = await createCopyRig(supervisor, [anOrder(), photo]);
  rig.reads.want(photo.path);
  await rig.settle();
  rig.pictures.add(photo.storage_key);
  rig.server.write(photo.path, { deleted: true, caption: null, storage_key: null });
  await rig.settle();
  assert.deepEqual([rig.isStored(photo.caption), rig.pictures.size], [false, 0]);
});

test('an open record that is hidden and shown again is live again', async () => {
  const rig = await createCopyRig(cleaner, [file]);
  rig.reads.watch(recordSpec(file.path));
  const closeList = rig.reads.browse(files);
  for (const field_visible of [false, true]) {
    rig.server.write(file.path, { field_visible });
    await rig.settle();
  }
  closeList();
  rig.server.write(file.path, { name: 'Renamed.pdf' });
  await rig.settle();
  assert.equal(rig.copy.find(file.path).name, 'Renamed.pdf');
});

test('hints expire, and a phone that was away for longer than they last checks all it holds', async () => {
  const rig = await afterOpeningFile();
  const { server, clock } = rig;
  const order = server.create(anOrder());
  await rig.settle();
  await rig.close();
  WAYS_TO_LEAVE.hidden(server);
  const photo = server.create(photoUnder(order));

  await clock.pass(100 * DAY);
  const hints = [...server.records.values()].filter(({ path }) => path.startsWith('hints/'));
  assert.ok(
    hints.length > 0 && hints.every(({ expires_at }) => expires_at > Date.now() + 89 * DAY),
  );
  hints.forEach(({ path }) => server.remove(path));
  server.tokenIssuedAt = clock.now();
  await rig.relaunch();
  assert.deepEqual(rig.copy.find(photo.path), photo);
  assert.deepEqual(server.rowsOf({ path: 'hints', orderBy: ['updated_at', 'asc'] }), []);
  assert.deepEqual([rig.isStored(file.name), rig.pictures.size], [false, 0]);
});
