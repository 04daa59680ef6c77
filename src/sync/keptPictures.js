import { storedObjectsOf } from '#domain/files/thumbnails';
import { KINDS, kindsWith } from '#domain/records/registry';
import { keepersOf } from '#domain/records/threads';
import { same, without } from '#domain/shared/values';
import { MINUTE, SECOND } from '#domain/time/durations';
import { soon, stoppable } from '#utils/pacing';
import { fetchMedia } from './fetchMedia.js';

// The folder, and the storage key that lists what may be in it.
const ROOT = 'pictures';
const RETRY_DELAY = 5 * MINUTE;

const folderOf = (key) => `${ROOT}/${key}`;
const nameOf = (key) => `${folderOf(key)}/picture.jpg`;

export const removeEveryKeptPicture = async ({ storage, disk }) => {
  await disk.removeFolder(ROOT);
  await storage.removeItem(ROOT);
};

const picturesWantedBy = (user, copy) => {
  const heldIn = (collection) => [...copy.known(collection).values()];
  return kindsWith('keptPictures')
    .flatMap((name) =>
      heldIn(name)
        .filter((record) => keepersOf(record).includes(user.id))
        .flatMap((record) => KINDS.get(name).keptPictures(record, heldIn(`${record.path}/photos`))),
    )
    .filter(({ upload_state }) => upload_state === 'uploaded')
    .flatMap(storedObjectsOf);
};

/**
 * Keeps on the disk, unasked, the pictures that kinds name in `keptPictures`, for as long as they
 * name them. The picture cache would not do, as the system empties it when it likes.
 */
export const keepPictures = ({ user, copy, link, ...services }) => {
  const { storage, disk, report } = services;
  const clock = stoppable(services.clock);
  const closing = new AbortController();
  const [present, failed] = [new Set(), new Set()];
  let listed = null;
  let turn = copy.loaded;

  const find = (key) => disk.uriOf(nameOf(key)).catch(() => null);

  // A key is listed before its bytes come and until they have gone, so no stop strands a picture.
  const keepOnly = async (keys) => {
    listed ??= JSON.parse(await storage.getItem(ROOT)) ?? [];
    for (const key of without(listed, keys)) {
      present.delete(key);
      await disk.removeFolder(folderOf(key));
    }
    if (!same(listed, keys) && !closing.signal.aborted)
      await storage.setItem(ROOT, JSON.stringify(keys));
    listed = keys;
  };

  const bring = async (picture) => {
    const key = picture.storage_key;
    try {
      if (!(await find(key)))
        await fetchMedia(services, picture, nameOf(key), { signal: closing.signal });
      present.add(key);
    } catch {
      failed.add(key);
      retryLater();
    }
  };

  // One at a time, to leave the link to what the user is doing.
  const catchUp = async () => {
    while (!closing.signal.aborted) {
      const wanted = picturesWantedBy(user, copy);
      // A full phone cannot list them, and so fetches none for now.
      const hasRoom = await keepOnly(wanted.map(({ storage_key }) => storage_key)).then(
        () => true,
        retryLater,
      );
      const next = wanted.find(({ storage_key: key }) => !present.has(key) && !failed.has(key));
      if (!next || !hasRoom || !link.get().online) return;
      await bring(next);
    }
  };

  const lookSoon = soon(clock, SECOND / 2, () => (turn = turn.then(catchUp).catch(report)));
  const retry = () => {
    failed.clear();
    lookSoon();
  };
  const retryLater = soon(clock, RETRY_DELAY, retry);
  const stops = [copy.onChange(lookSoon), link.onOnline(retry), clock.stop, () => closing.abort()];
  lookSoon();

  return {
    /** The URI of the picture at a storage key, or null if it is not kept. */
    find,
    close: () => stops.forEach((stop) => stop()),
  };
};
