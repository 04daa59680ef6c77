import { setImmediate as nextTurn } from 'node:timers/promises';
import { Problem } from '../../domain/shared/Problem.js';

const MB = 1024 * 1024;

/** AsyncStorage with Android's limits: 6 MB in all, and no value of over 2 MB can be read back. */
export const createMemoryStorage = () => {
  const values = new Map();
  const sizes = new Map();
  const storage = {
    values,
    capacity: 6 * MB,
    bytes: 0,
    bytesWritten: 0,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => {
      if (sizes.get(key) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    multiSet: async (entries) => {
      for (const [key, value] of entries) {
        const size = Buffer.byteLength(key + value);
        const total = storage.bytes - (sizes.get(key) ?? 0) + size;
        if (total > storage.capacity) throw new Error('database or disk is full');
        storage.bytes = total;
        storage.bytesWritten += size;
        sizes.set(key, size);
        values.set(key, value);
      }
    },
    multiRemove: async (keys) => {
      for (const key of keys) {
        storage.bytes -= sizes.get(key) ?? 0;
        [values, sizes].forEach((map) => map.delete(key));
      }
    },
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
};

/** A disk whose `files` are buffers by URI. Transfers are real requests. */
export const createMemoryDisk = () => {
  const files = new Map();
  const uriAt = (name) => `documents/${name}`;
  const picked = () => [...files.keys()].filter((uri) => uri.startsWith('picker/'));
  return {
    files,
    sizeOf: async (uri) => files.get(uri).length,
    keep: async (uri, name) => {
      files.set(uriAt(name), files.get(uri));
      files.delete(uri);
    },
    uriOf: async (name) => {
      if (!files.has(uriAt(name))) throw new Problem('fileLost');
      return uriAt(name);
    },
    removeFolder: async (name) =>
      [...files.keys()]
        .filter((uri) => uri.startsWith(`${uriAt(name)}/`))
        .forEach((uri) => files.delete(uri)),
    picturesPickedSince: async () => picked(),
    removePicked: async (uri) => void files.delete(uri),
    removeAllPicked: async () => picked().forEach((uri) => files.delete(uri)),
    upload: async (uri, url, { headers }) =>
      (await fetch(url, { method: 'PUT', headers, body: files.get(uri) })).status,
    download: async (url, name) => {
      files.set(uriAt(name), Buffer.from(await (await fetch(url)).arrayBuffer()));
      return uriAt(name);
    },
  };
};

export const createManualClock = (start = Date.UTC(2027, 0, 11, 18)) => {
  const timers = new Set();
  let now = start;
  return {
    now: () => now,
    uptime: () => now - start,
    after: (delay, run) => {
      const timer = { at: now + delay, run };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /** Moves time on, letting promises settle around each timer that fires. */
    pass: async (span = 150) => {
      const end = now + span;
      for (;;) {
        await nextTurn();
        const [timer] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!timer) break;
        timers.delete(timer);
        now = Math.round(timer.at);
        timer.run();
      }
      now = end;
    },
  };
};

export const failure = (code) => Object.assign(new Error(code), { code });
