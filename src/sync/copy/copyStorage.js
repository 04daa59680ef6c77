import { groupBy } from '#domain/shared/values';

const ROOT = 'copy/';
const COPY_FORMAT = 1;

// Android can write a value of over 2 MB but cannot read it back.
const PART_BYTES = 400_000;

const encoder = new TextEncoder();
const bytesOf = (text) => encoder.encode(text).length;

const recordSizes = new WeakMap();
const sizeOf = (record) => {
  if (!recordSizes.has(record)) recordSizes.set(record, bytesOf(JSON.stringify(record)) + 1);
  return recordSizes.get(record);
};

const inParts = (records) => {
  const parts = [[]];
  let bytes = 0;
  for (const record of records) {
    bytes += sizeOf(record);
    if (bytes > PART_BYTES) {
      parts.push([]);
      bytes = sizeOf(record);
    }
    parts.at(-1).push(record);
  }
  return parts;
};

const removeKeys = async (storage, keys) => {
  if (keys.length > 0) await storage.multiRemove(keys);
};

export const removeAllUnder = async (storage, prefix) =>
  removeKeys(
    storage,
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  );

export const removeEveryCopy = (storage) => removeAllUnder(storage, ROOT);

/** Reads and writes saved queries, `{ queryKey, updatedAt, data }`, each split into small values. */
export const createCopyStorage = ({ storage, user }) => {
  // The role is in the key, so that nothing read in one role is opened in another.
  const prefix = `${ROOT}${COPY_FORMAT}/${user.id}/${user.role}/`;
  const keysByHash = new Map();

  const readPart = async (key) => {
    try {
      return JSON.parse(await storage.getItem(key));
    } catch {
      return null;
    }
  };

  // iOS writes several keys one by one, so a query counts only if all its parts are from one write.
  const read = async ([hash, keys]) => {
    const parts = await Promise.all(keys.map(readPart));
    const isWhole = parts.every(
      (part) => part?.of === keys.length && part.write === parts[0].write,
    );
    if (!isWhole) return removeKeys(storage, keys);
    keysByHash.set(hash, keys);
    const records = parts.sort((a, b) => a.index - b.index).flatMap((part) => part.data.records);
    return { ...parts[0], hash, data: { ...parts[0].data, records } };
  };

  return {
    sizeOf: (hash, { data: { records, ...rest } }) =>
      records.reduce((sum, record) => sum + sizeOf(record), 0) +
      inParts(records).length * (bytesOf(prefix + hash + hash + JSON.stringify(rest)) + 150),

    load: async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ROOT));
      await removeKeys(
        storage,
        keys.filter((key) => !key.startsWith(prefix)),
      );
      const own = keys.filter((key) => key.startsWith(prefix));
      const byHash = groupBy(own, (key) => key.slice(prefix.length, key.lastIndexOf('/')));
      return (await Promise.all([...byHash].map(read))).filter(Boolean);
    },

    write: async (hash, saved) => {
      const write = Math.random();
      const entries = inParts(saved.data.records).map((records, index, { length }) => [
        `${prefix}${hash}/${index}`,
        JSON.stringify({ ...saved, data: { ...saved.data, records }, write, index, of: length }),
      ]);
      const keys = entries.map(([key]) => key);
      const earlier = keysByHash.get(hash) ?? [];
      keysByHash.set(hash, keys);
      await removeKeys(
        storage,
        earlier.filter((key) => !keys.includes(key)),
      );
      await storage.multiSet(entries);
    },

    remove: async (hash) => {
      await removeKeys(storage, keysByHash.get(hash) ?? []);
      keysByHash.delete(hash);
    },
  };
};
