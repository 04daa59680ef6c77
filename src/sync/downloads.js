import { safeFileName } from '#domain/files/media';
import { Problem } from '#domain/shared/Problem';
import { canRead } from '#domain/records/registry';
import { removeAllUnder } from './copy/copyStorage.js';
import { recordSpec } from './copy/querySpec.js';
import { SCRATCH, fetchMedia } from './fetchMedia.js';
import { createStore } from '#utils/observable';

const ROOT = 'downloads';

export const removeEveryDownload = ({ storage, disk }) =>
  Promise.all([disk.removeFolder(ROOT), removeAllUnder(storage, `${ROOT}/`)]);

/** The files that a user keeps offline: `kept` by id, and `progress` by id while one is coming. */
export const openDownloads = async ({ user, reads, copy, ...services }) => {
  const { storage, disk, newId, report } = services;
  const state = createStore({ kept: {}, progress: {} });
  const stops = new Map();
  const closing = new AbortController();
  const homeOf = (id) => `${ROOT}/${user.id}/${id}`;
  const specOf = (id) => ({ ...recordSpec(`files/${id}`), keep: id });

  const setEntry = (part, id, value) => {
    const { [id]: previous, ...others } = state.get()[part];
    state.set({ [part]: value === null ? others : { ...others, [id]: value } });
  };

  const remove = async (id) => {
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

  const fetchInto = async (folder, file) => {
    const name = `${folder}/${safeFileName(file)}`;
    const onProgress = (fraction) => setEntry('progress', file.id, fraction);
    onProgress(0);
    try {
      await fetchMedia(services, file, name, { onProgress, signal: closing.signal });
      return name;
    } finally {
      onProgress(null);
    }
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

  const previews = new Map();
  const previewOf = (file) => {
    if (!previews.has(file.id)) {
      const coming = fetchInto(`${SCRATCH}/${file.id}`, file);
      previews.set(file.id, coming);
      coming.catch(() => previews.delete(file.id));
    }
    return previews.get(file.id);
  };

  const dropBytesOf = async ({ id, path }) => {
    if (state.get().kept[id]?.file.path === path) await remove(id);
    const preview = previews.get(id);
    if (!previews.delete(id)) return;
    await Promise.allSettled([preview]);
    await disk.removeFolder(`${SCRATCH}/${id}`);
  };
  const stopDropping = copy.onChange(({ before, after }) => {
    if (before && (!after || after.deleted)) dropBytesOf(before).catch(report);
  });

  return {
    get: state.get,
    subscribe: state.subscribe,
    remove,

    keep: async (file) => {
      const entry = {
        file: copy.find(file.path) ?? file,
        name: await fetchInto(homeOf(file.id), file),
      };
      await storage.setItem(homeOf(file.id), JSON.stringify(entry)).catch(async () => {
        await disk.removeFolder(homeOf(file.id));
        throw new Problem('storageFull');
      });
      await hold(entry);
    },

    /** The file on this phone's disk, fetched for the time being if it is not kept. */
    localUriOf: async (file) =>
      disk.uriOf(state.get().kept[file.id]?.name ?? (await previewOf(file))),

    /** A place that is emptied at the next launch or sign-out. */
    scratchNameFor: (file) => `${SCRATCH}/${newId()}/${safeFileName(file)}`,

    close: () => {
      closing.abort();
      stopDropping();
      stops.forEach((stop) => stop());
    },
  };
};
