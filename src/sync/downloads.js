import { safeFileName } from '#domain/files/media';
import { kindNameOf } from '#domain/records/paths';
import { Problem } from '#domain/shared/Problem';
import { canRead } from '#domain/records/registry';
import { removeAllUnder } from './copy/copyStorage.js';
import { recordSpec } from './copy/querySpec.js';
import { SCRATCH, fetchMedia } from './fetchMedia.js';
import { followKeptVersions } from './keptVersions.js';
import { createStore } from '#utils/observable';

const ROOT = 'downloads';

export const removeEveryDownload = ({ storage, disk }) =>
  Promise.all([disk.removeFolder(ROOT), removeAllUnder(storage, `${ROOT}/`)]);

/**
 * The files that a user keeps offline. By id, it tells which are `kept`, and how far along those
 * are that it is `keeping` or `previewing`.
 */
export const openDownloads = async ({ user, reads, copy, ...services }) => {
  const { storage, disk, newId, report } = services;
  const state = createStore({ kept: {}, keeping: {}, previewing: {} });
  const stops = new Map();
  const transfers = new Set();
  const homeOf = (id) => `${ROOT}/${user.id}/${id}`;
  const specOf = (id) => ({ ...recordSpec(`files/${id}`), keep: id });

  const setEntry = (part, id, value) => {
    const { [id]: previous, ...others } = state.get()[part];
    state.set({ [part]: value === null ? others : { ...others, [id]: value } });
  };

  const cancelTransfers = (isMeant) => [...transfers].filter(isMeant).forEach(({ end }) => end());

  const remove = async (id) => {
    cancelTransfers(({ part, ids }) => part === 'keeping' && ids.includes(id));
    stops.get(id)?.();
    setEntry('kept', id, null);
    copy.drop(specOf(id));
    await disk.removeFolder(homeOf(id));
    await storage.removeItem(homeOf(id));
  };

  // The file may have been deleted or hidden while its bytes were coming.
  const hold = async (entry) => {
    const { id, path } = entry.file;
    setEntry('kept', id, entry);
    copy.hold(specOf(id), entry.file);
    stops.set(id, reads.watch(specOf(id)));
    if (!copy.find(path) || copy.find(path).deleted) await remove(id);
  };

  /** Resolves with the file's name on the disk, or with null if it was cancelled. */
  const fetchInto = async (folder, file, { part, ids = [file.id] }) => {
    const name = `${folder}/${safeFileName(file)}`;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction) => signal.aborted || setEntry(part, file.id, fraction);
    // It shows as ended at once, however long a hung request takes to give up.
    const end = () => {
      onProgress(null);
      controller.abort();
      transfers.delete(transfer);
    };
    const transfer = { part, ids, end };
    transfers.add(transfer);
    onProgress(0);
    try {
      await fetchMedia(services, file, name, { onProgress, signal });
      return name;
    } catch (error) {
      if (signal.aborted) return null;
      throw error;
    } finally {
      onProgress(null);
      transfers.delete(transfer);
    }
  };

  /** Removing the file, or the version that it comes `inPlaceOf`, stops the download. */
  const keep = async (file, inPlaceOf) => {
    if (file.id in state.get().keeping) return;
    const home = homeOf(file.id);
    const name = await fetchInto(home, file, { part: 'keeping', ids: [file.id, inPlaceOf] });
    if (!name) return;
    const entry = { file: copy.find(file.path) ?? file, name };
    await storage.setItem(home, JSON.stringify(entry)).catch(async () => {
      await disk.removeFolder(home);
      throw new Problem('storageFull');
    });
    await hold(entry);
  };

  await disk.removeFolder(SCRATCH);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(homeOf('')));
  for (const key of keys) {
    const entry = await storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null);
    if (entry && canRead(user, entry.file)) await hold(entry);
    else await remove(key.slice(homeOf('').length));
  }
  const versions = followKeptVersions({ state, keep, remove, copy, reads, report });

  const previews = new Map();
  const previewOf = (file) => {
    if (!previews.has(file.id)) {
      const coming = fetchInto(`${SCRATCH}/${file.id}`, file, { part: 'previewing' }).then(
        (name) => name ?? Promise.reject(new Problem('missing')),
      );
      previews.set(file.id, coming);
      coming.catch(() => previews.delete(file.id));
    }
    return previews.get(file.id);
  };

  const dropBytesOf = async ({ id }, tombstone) => {
    cancelTransfers(({ ids }) => ids[0] === id);
    if (state.get().kept[id]) {
      if (tombstone) versions.inheritFrom(tombstone);
      await remove(id);
      versions.retry();
    }
    if (previews.delete(id)) await disk.removeFolder(`${SCRATCH}/${id}`);
  };
  const stopDropping = copy.onChange(({ before, after }) => {
    const hasGone = before && (!after || after.deleted);
    if (hasGone && kindNameOf(before.path) === 'files') dropBytesOf(before, after).catch(report);
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    keep,
    remove,

    /** Tries again to fetch the current versions of kept files. */
    retry: versions.retry,

    /** The file on this phone's disk, fetched for the time being if it is not kept. */
    localUriOf: async (file) =>
      disk.uriOf(state.get().kept[file.id]?.name ?? (await previewOf(file))),

    /** A place that is emptied at the next launch or sign-out. */
    scratchNameFor: (file) => `${SCRATCH}/${newId()}/${safeFileName(file)}`,

    close: () => {
      [versions.close, stopDropping, ...stops.values()].forEach((stop) => stop());
      cancelTransfers(() => true);
    },
  };
};
