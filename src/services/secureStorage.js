import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';

// Some iOS versions refuse a value of over about 2 KB.
const CHUNK = /.{1,1800}/g;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Firebase's keys hold colons and brackets, which the store refuses.
const safe = (key) => key.replace(/[^A-Za-z0-9-]/g, (letter) => `_${letter.charCodeAt(0)}_`);

const read = (key) => SecureStore.getItemAsync(key, OPTIONS);
const write = (key, value) => SecureStore.setItemAsync(key, value, OPTIONS);
const remove = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
const chunkKeysOf = async (key) => JSON.parse(await read(safe(key))) ?? [];

const inTurn = pLimit(1);

/** Where Firebase Auth keeps the session: a list of chunk keys, and the chunks. */
export const secureStorage = {
  getItem: (key) =>
    inTurn(async () => {
      const chunks = await Promise.all((await chunkKeysOf(key)).map(read));
      return chunks.length > 0 && !chunks.includes(null) ? decodeURI(chunks.join('')) : null;
    }),

  // The list is written last and to the other side, so a stop halfway leaves the old value whole.
  setItem: (key, value) =>
    inTurn(async () => {
      const oldKeys = await chunkKeysOf(key);
      const side = oldKeys[0]?.endsWith('.a0') ? 'b' : 'a';
      const chunks = encodeURI(value).match(CHUNK);
      const keys = chunks.map((_, index) => `${safe(key)}.${side}${index}`);
      await Promise.all(chunks.map((chunk, index) => write(keys[index], chunk)));
      await write(safe(key), JSON.stringify(keys));
      await Promise.all(oldKeys.map(remove));
    }),

  removeItem: (key) =>
    inTurn(async () => {
      const keys = await chunkKeysOf(key);
      await remove(safe(key));
      await Promise.all(keys.map(remove));
    }),
};
