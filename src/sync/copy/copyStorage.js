import { FORMAT } from '#domain/records/format';
import { idOf } from '#domain/records/paths';
import { oncePerObject } from '#domain/shared/remembering';
import { sumOf } from '#domain/shared/sums';
import { chunksOf } from '#domain/shared/values';

const ROOT = 'copy/';
const KEYS_AT_ONCE = 500;
const KEY_BYTES = 100;

/** About how many bytes a record takes in storage. */
export const sizeOf = oncePerObject((record) => JSON.stringify(record).length + KEY_BYTES);

const inBatches = async (items, run) => {
  for (const batch of chunksOf(KEYS_AT_ONCE, items)) await run(batch);
};

const removeKeys = (storage, keys) => inBatches(keys, (batch) => storage.multiRemove(batch));

export const removeAllUnder = async (storage, prefix) =>
  removeKeys(
    storage,
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  );

export const removeEveryCopy = (storage) => removeAllUnder(storage, ROOT);

// A record's key already says which it is.
const textOf = (value) =>
  typeof value === 'string' ? value : JSON.stringify({ ...value, id: undefined, path: undefined });

const parsed = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/**
 * One key for each record, `<shelf>/<path>`, and for each note, `notes/<name>`. It remembers what
 * is stored, so that a save writes only what has changed.
 */
export const openCopyStorage = async ({ storage, user }) => {
  const copies = `${ROOT}${FORMAT}/`;
  // The role is in the key, so that nothing read in one role is opened in another.
  const prefix = `${copies}${user.id}/${user.role}/`;
  const found = (await storage.getAllKeys()).filter((key) => key.startsWith(copies));
  await removeKeys(
    storage,
    found.filter((key) => !key.startsWith(prefix)),
  );
  // Null stands for a key whose contents are not known.
  const stored = new Map(
    found.filter((key) => key.startsWith(prefix)).map((key) => [key.slice(prefix.length), null]),
  );

  // What cannot be read is a miss, and the next save removes it.
  const readShelf = async (shelf, valueOf) => {
    const values = [];
    const names = [...stored.keys()].filter((name) => name.startsWith(`${shelf}/`));
    await inBatches(names, async (batch) => {
      const pairs = await storage.multiGet(batch.map((name) => prefix + name)).catch(() => []);
      for (const [key, text] of pairs) {
        const [name, fields] = [key.slice(prefix.length), parsed(text)];
        if (fields) values.push(valueOf(name, fields, text));
      }
    });
    return values;
  };

  return {
    wasEmpty: stored.size === 0,

    readRecords: (shelf) =>
      readShelf(shelf, (name, fields) => {
        const path = name.slice(shelf.length + 1);
        return stored.set(name, { ...fields, id: idOf(path), path }).get(name);
      }),

    readNotes: () =>
      readShelf('notes', (name, note, text) => {
        stored.set(name, text);
        return note;
      }),

    /** The bytes of those of some `[name, record]` pairs that are stored. */
    bytesOf: (entries) =>
      sumOf(entries, ([name, record]) => (stored.get(name) ? sizeOf(record) : 0)),

    /** Makes storage hold just these `[name, record or text]` pairs, written in their order. */
    save: async (entries) => {
      const wanted = new Map(entries);
      const unwanted = [...stored.keys()].filter((name) => !wanted.has(name));
      await removeKeys(
        storage,
        unwanted.map((name) => prefix + name),
      );
      unwanted.forEach((name) => stored.delete(name));

      const changed = entries.filter(([name, value]) => stored.get(name) !== value);
      await inBatches(changed, async (batch) => {
        batch.forEach(([name]) => stored.set(name, null));
        await storage.multiSet(batch.map(([name, value]) => [prefix + name, textOf(value)]));
        batch.forEach(([name, value]) => stored.set(name, value));
      });
    },
  };
};
