import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { createFakeMediaStore } from '../../dev/standIns/mediaStore.js';
import { MAX_UPLOAD_BYTES, PHOTO_TYPE } from '../../domain/files/media.js';
import { possibleKeysOf, thumbnailKeyOf } from '../../domain/files/thumbnails.js';
import { signMedia } from '../../functions/src/media/signMedia.js';
import { createSignedMediaStore } from '../../src/services/signedMediaStore.js';
import { addresses } from '../support/addresses.js';
import { backendOf, staffOf } from '../support/calls.js';
import { eventually, openCompany } from '../support/company.js';
import { createMemoryDisk } from '../support/fakes.js';

const company = openCompany();
await company.reset();
const { field, supervisor, office } = await staffOf(company);
const order = await company.order(supervisor, { assignee_ids: [field.id] });
const disk = createMemoryDisk();

const needsStore = {
  skip:
    !process.env.TEST_MEDIA_BUCKET_URL &&
    'Skipped: no media store was given in TEST_MEDIA_BUCKET_URL.',
};
const storeOf = ({ api }) => createSignedMediaStore({ backend: api, disk });
const bytesAt = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

const pendingPhoto = async (size = 2000) => {
  const photo = await company.add(`${order.path}/photos`, field, {
    taken_at: 1,
    mime: PHOTO_TYPE,
    size_bytes: 1,
  });
  await company.update(photo, { size_bytes: size });
  disk.files.set(photo.id, randomBytes(size));
  return { ...photo, uri: photo.id, bytes: disk.files.get(photo.id) };
};

const STORES = {
  'the fake MediaStore': [
    createFakeMediaStore({
      disk,
      switches: { get: () => ({}) },
      standInsUrl: addresses.urlOf('standIns'),
    }),
    {},
  ],
  'the production MediaStore': [storeOf(field), needsStore],
};

for (const [name, [store, options]] of Object.entries(STORES)) {
  describe(name, options, () => {
    test('stores bytes, reports progress and gives them back', async () => {
      const { uri, path, bytes } = await pendingPhoto();
      const progress = [];
      assert.equal(await store.upload(uri, path, (fraction) => progress.push(fraction)), path);
      assert.equal(progress.at(-1), 1);
      assert.deepEqual(await bytesAt(await store.getUrl(path)), bytes);
    });

    test('takes a repeated upload as done, and never replaces the bytes', async () => {
      const [first, other] = [await pendingPhoto(), await pendingPhoto()];
      await store.upload(first.uri, first.path);
      await store.upload(other.uri, first.path);
      assert.deepEqual(await bytesAt(await store.getUrl(first.path)), first.bytes);
    });

    test('takes 25 MB and refuses a byte more', async () => {
      const [largest, tooLarge] = [
        await pendingPhoto(MAX_UPLOAD_BYTES),
        await pendingPhoto(MAX_UPLOAD_BYTES + 1),
      ];
      await store.upload(largest.uri, largest.path);
      await assert.rejects(store.upload(tooLarge.uri, tooLarge.path), { code: 'fileTooLarge' });
    });

    test('removes a deleted record’s bytes, and may be asked twice', async () => {
      const photo = await pendingPhoto();
      await store.upload(photo.uri, photo.path);
      const url = await store.getUrl(photo.path);
      await field.api.change(photo, 'delete');
      await store.remove(photo.path);
      await store.remove(photo.path);
      assert.equal((await fetch(url)).status, 404);
    });
  });
}

describe('a real store', needsStore, () => {
  test('gives one user’s photo to a second, and the signer refuses it to a third', async () => {
    const { uri, path, bytes } = await pendingPhoto();
    await storeOf(field).upload(uri, path);
    const url = await storeOf(supervisor).getUrl(path);
    assert.deepEqual(await bytesAt(url), bytes);
    await assert.rejects(
      storeOf({ api: await backendOf(await company.person('field')) }).getUrl(path),
      { code: 'forbidden' },
    );
    assert.equal((await fetch(url.split('?')[0])).status, 403);
  });

  test('takes only the signed size and type, once, within minutes', async () => {
    const { path, bytes } = await pendingPhoto();
    const { url, headers } = await field.api.call('signMedia', { intent: 'write', key: path });
    const put = async (body, changed) =>
      (await fetch(url, { method: 'PUT', body, headers: { ...headers, ...changed } })).status;
    assert.equal(new URL(url).searchParams.get('X-Amz-Expires'), '600');
    assert.deepEqual(
      [
        await put(bytes.subarray(1)),
        await put(bytes, { 'Content-Type': 'text/html' }),
        await put(bytes),
        await put(bytes),
      ],
      [403, 403, 200, 412],
    );
  });

  test('keeps a thumbnail beside its photo, at its own size, until both go', async () => {
    const [photo, small] = [await pendingPhoto(), await pendingPhoto(200)];
    await company.update(photo, { thumbnail_bytes: 200 });
    const key = thumbnailKeyOf(photo.path);
    await assert.rejects(storeOf(field).upload(photo.uri, key));
    await storeOf(field).upload(small.uri, key);
    await storeOf(field).upload(photo.uri, photo.path);

    const urls = await Promise.all(
      possibleKeysOf(photo.path).map((each) => storeOf(supervisor).getUrl(each)),
    );
    assert.deepEqual(await Promise.all(urls.map(bytesAt)), [photo.bytes, small.bytes]);
    await supervisor.api.change(photo, 'delete');
    for (const url of urls)
      await eventually(async () => assert.equal((await fetch(url)).status, 404));
  });

  test('loses the bytes when their record is deleted', async () => {
    const photo = await pendingPhoto();
    await storeOf(field).upload(photo.uri, photo.path);
    const url = await storeOf(field).getUrl(photo.path);
    await supervisor.api.change(photo, 'delete');
    await eventually(async () => assert.equal((await fetch(url)).status, 404));
  });
});

test('the signer refuses restricted files to field staff, writes to all but the owner, and odd keys', async () => {
  const contract = await company.file(office, { field_visible: false });
  const attempts = [
    [field, 'read', contract],
    [field, 'read', await company.file(office, { rfp_id: 'r' })],
    [field, 'read', await company.file(field, { storage_key: contract.path })],
    [field, 'read', order],
    [supervisor, 'write', await pendingPhoto()],
    [office, 'remove', contract],
  ];
  for (const [user, intent, { path }] of attempts)
    await assert.rejects(user.api.call('signMedia', { intent, key: path }), { code: 'forbidden' });
  await assert.rejects(
    office.api.call('signMedia', { intent: 'read', key: `files/../${contract.path}` }),
    { code: 'invalid' },
  );
});

test('with no store set up, the signer says so', async () => {
  const { path } = await pendingPhoto();
  await assert.rejects(
    signMedia({ db: company.db, bucket: null }, { intent: 'write', key: path }, field),
    { code: 'noMediaStore' },
  );
});
