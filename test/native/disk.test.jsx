import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { disk } from '#services/disk';

jest.mock('expo-file-system', () => {
  const files = new Set();
  class MockFile {
    static files = files;
    parentDirectory = { create: () => {} };
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return this.uri.includes('empty') ? 0 : 5;
    }
    get lastModified() {
      return Number(this.uri.match(/\d+/));
    }
    async move({ uri }) {
      await Promise.resolve();
      files.delete(this.uri);
      files.add(uri);
    }
  }
  MockFile.prototype.upload = jest.fn(async () => ({ status: 403 }));
  class MockDirectory extends MockFile {
    list = () =>
      [...files].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new MockFile(uri));
    get exists() {
      return this.list().length > 0;
    }
    delete = () => this.list().forEach(({ uri }) => files.delete(uri));
  }
  const paths = { document: 'file:///old/Documents', cache: 'cache' };
  return { File: MockFile, Directory: MockDirectory, Paths: paths };
});

test('a kept file is found after the cache is emptied and the documents folder moves', async () => {
  File.files.add('file:///old/Caches/photo.jpg');
  await disk.keep('file:///old/Caches/photo.jpg', 'outbox/a/photo.jpg');

  const survivors = [...File.files].filter((uri) => !uri.includes('Caches'));
  File.files.clear();
  survivors.forEach((uri) => File.files.add(uri.replace('old', 'new')));
  Paths.document = 'file:///new/Documents';

  expect(await disk.uriOf('outbox/a/photo.jpg')).toBe('file:///new/Documents/outbox/a/photo.jpg');
  await expect(disk.uriOf('outbox/b/photo.jpg')).rejects.toMatchObject({ code: 'fileLost' });
});

test('an upload is a PUT with the signed headers, and a refusal comes back as its status', async () => {
  const headers = { 'Content-Type': 'image/jpeg' };
  expect(await disk.upload('file:///a', 'https://store.example/a', { headers })).toBe(403);
  expect(File.prototype.upload).toHaveBeenCalledWith(
    'https://store.example/a',
    expect.objectContaining({ httpMethod: 'PUT', headers }),
  );
});

test.each([
  ['active', 'background'],
  ['background', 'foreground'],
])('an upload that starts in the %s state takes iOS’s %s session', async (state, sessionType) => {
  AppState.currentState = state;
  await disk.upload('file:///a', 'https://store.example/a', {});
  expect(File.prototype.upload.mock.lastCall[1]).toMatchObject({ sessionType });
});

test('the camera’s photo is found by its time, and nothing picked outlasts a sign-out', async () => {
  File.files.clear();
  expect(await disk.picturesPickedSince(200)).toEqual([]);
  [
    'ImagePicker/100',
    'ImagePicker/300',
    'ImagePicker/400-empty',
    'DocumentPicker/500',
    'fonts/600',
  ].forEach((name) => File.files.add(`cache/${name}`));

  expect(await disk.picturesPickedSince(200)).toEqual(['cache/ImagePicker/300']);
  await disk.removeAllPicked();
  expect([...File.files]).toEqual(['cache/fonts/600']);
});
