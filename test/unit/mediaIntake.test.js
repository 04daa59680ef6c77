import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../domain/files/media.js';
import { HOUR } from '../../domain/time/durations.js';
import { createMediaIntake } from '../../src/sync/mediaIntake.js';
import { createManualClock, createMemoryDisk, createMemoryStorage } from '../support/fakes.js';
import { cleaner, supervisor } from '../support/records.js';

const TARGET = { job: { path: 'workOrders/one' }, phase: 'before' };
const never = () => new Promise(() => {});

const aPhone = () => {
  const [disk, clock, storage] = [createMemoryDisk(), createManualClock(), createMemoryStorage()];
  const camera = {
    recover: async () => [],
    compress: async (uri) => {
      if (uri.endsWith('broken')) throw new Error('Cannot decode.');
      disk.files.set(`small/${uri}`, Buffer.from(`small ${disk.files.get(uri)}`));
      return `small/${uri}`;
    },
  };
  const intakeOf = (user) =>
    createMediaIntake({ user, camera, disk, clock, storage, newId: randomUUID });
  return {
    ...{ camera, clock, storage, intakeOf },
    shoot: (name, bytes = Buffer.from(name)) => {
      disk.files.set(`picker/${name}`, bytes);
      return `picker/${name}`;
    },
    onDisk: () => [...disk.files.values()].map(String),
    recoveredFor: async (user) => {
      const recovered = [];
      await intakeOf(user).recover(({ taken_at }, target) => recovered.push({ taken_at, target }));
      return recovered;
    },
  };
};

test('of three pictures, one that cannot be decoded gives one error, and no original stays', async () => {
  const { intakeOf, shoot, onDisk } = aPhone();
  const photos = [];
  const pick = async () => ['first', 'broken', 'third'].map((name) => shoot(name));
  const adding = intakeOf(cleaner).collectPhotos(pick, (photo) => photos.push(photo), TARGET);
  await assert.rejects(adding, { code: 'unreadablePhoto', details: { count: 1 } });
  assert.equal(photos.length, 2);
  assert.deepEqual(onDisk(), ['small first', 'small third']);
});

for (const isRemembered of [true, false]) {
  const how = isRemembered ? 'with its result kept' : 'for lack of memory';
  test(`a photo taken while Android ended the app ${how} comes back once, to its own user`, async () => {
    const { intakeOf, camera, clock, shoot, onDisk, recoveredFor } = aPhone();
    const taken_at = clock.now();
    intakeOf(cleaner).collectPhotos(never, assert.fail, TARGET);
    await clock.pass(HOUR);
    const uri = shoot('taken');
    if (isRemembered) camera.recover = async () => [uri];

    assert.deepEqual(await recoveredFor(supervisor), []);
    assert.deepEqual(await recoveredFor(cleaner), [{ taken_at, target: TARGET }]);
    assert.deepEqual(await recoveredFor(cleaner), []);
    assert.deepEqual(onDisk(), ['small taken']);
  });
}

test('a pick with no target that outlives the app is ended, and its photo reaches no later job', async () => {
  const { intakeOf, camera, clock, shoot, onDisk, recoveredFor } = aPhone();
  intakeOf(cleaner).collectPhotos(never, assert.fail);
  await clock.pass();
  const pending = [shoot('portrait')];
  camera.recover = async () => pending.splice(0);
  assert.deepEqual(await recoveredFor(cleaner), []);
  assert.deepEqual([pending, onDisk()], [[], []]);

  intakeOf(cleaner).collectPhotos(never, assert.fail, TARGET);
  await clock.pass();
  assert.deepEqual(await recoveredFor(cleaner), []);
});

test('a pick that format 1 stored, with no time, still finds its job', async () => {
  const { camera, storage, shoot, recoveredFor } = aPhone();
  await storage.setItem(`camera/${cleaner.id}`, JSON.stringify(TARGET));
  camera.recover = async () => [shoot('taken')];
  assert.deepEqual((await recoveredFor(cleaner))[0].target, TARGET);
});

test('a pick that the app survived half of is finished without repeating a picture', async () => {
  const { intakeOf, camera, clock, shoot, onDisk, recoveredFor } = aPhone();
  const { compress } = camera;
  const pick = async () => [shoot('first'), shoot('second')];
  intakeOf(cleaner).collectPhotos(pick, () => void (camera.compress = never), TARGET);
  await clock.pass();
  camera.compress = compress;

  assert.equal((await recoveredFor(cleaner)).length, 1);
  assert.deepEqual(onDisk(), ['small first', 'small second']);
});

test('a document that is too large is refused, and its copy does not stay', async () => {
  const { intakeOf, shoot, onDisk } = aPhone();
  const uri = shoot('plans', Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  await assert.rejects(intakeOf(cleaner).storeDocument({ uri, name: 'Plans.pdf' }), {
    code: 'fileTooLarge',
  });
  assert.deepEqual(onDisk(), []);
});

test('a photo gets a thumbnail beside it, and is kept without one if that cannot be made', async () => {
  const { intakeOf, camera, shoot, onDisk } = aPhone();
  const thumbnails = [() => shoot('tiny'), () => Promise.reject(new Error('Out of memory.'))];
  camera.makeThumbnail = async () => thumbnails.shift()();
  const sizes = [];
  await intakeOf(cleaner).collectPhotos(
    async () => [shoot('first'), shoot('second')],
    ({ thumbnail_bytes }) => sizes.push(thumbnail_bytes),
  );
  assert.deepEqual(sizes, [4, null]);
  assert.deepEqual(onDisk(), ['small first', 'tiny', 'small second']);
});
