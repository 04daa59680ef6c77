import { Problem } from '../../domain/shared/Problem.js';

const uris = new Map();
const open = () => caches.open('disk');
const blobAt = async (uri) => (await fetch(uri)).blob();

const write = async (name, blob) => (await open()).put(`/${name}`, new Response(blob));

const uriOf = async (name) => {
  const response = await (await open()).match(`/${name}`);
  if (!response) throw new Problem('fileLost');
  if (!uris.has(name)) uris.set(name, URL.createObjectURL(await response.blob()));
  return uris.get(name);
};

// XMLHttpRequest, because fetch reports no progress.
const transfer = (method, url, body, { headers = {}, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    const request = Object.assign(new XMLHttpRequest(), { responseType: 'blob' });
    const fail = () => reject(new Error(`${method} failed.`));
    request.open(method, url);
    Object.entries(headers).forEach((header) => request.setRequestHeader(...header));
    (body ? request.upload : request).onprogress = ({ loaded, total }) =>
      onProgress?.(loaded / total);
    Object.assign(request, { onload: () => resolve(request), onerror: fail, onabort: fail });
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });

/** The phone's documents folder, on the browser's Cache Storage. */
export const browserDisk = {
  uriOf,
  keep: async (uri, name) => write(name, await blobAt(uri)),
  sizeOf: async (uri) => (await blobAt(uri)).size,

  bytesOf: async (uri) => new Uint8Array(await (await blobAt(uri)).arrayBuffer()),
  writeText: write,

  removeFolder: async (folder) => {
    const cache = await open();
    const inside = (await cache.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(`/${folder}/`),
    );
    await Promise.all(inside.map((key) => cache.delete(key)));
  },

  // A page holds what was picked in its memory alone.
  picturesPickedSince: async () => [],
  removePicked: async (uri) => URL.revokeObjectURL(uri),
  removeAllPicked: async () => {},

  download: async (url, name, controls) => {
    const { status, response } = await transfer('GET', url, null, controls);
    if (status !== 200) throw new Error(`The download answered ${status}.`);
    await write(name, response);
    return uriOf(name);
  },

  upload: async (uri, url, options) =>
    (await transfer('PUT', url, await blobAt(uri), options)).status,
};
