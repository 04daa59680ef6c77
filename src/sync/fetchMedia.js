import { Problem } from '#domain/shared/Problem';
import { abortWhenStalled } from '#utils/transfers';

/** A folder that is emptied at every launch and sign-out. */
export const SCRATCH = 'downloads/previews';

/**
 * Brings the bytes at a `storage_key` to `name` on the disk. They lie elsewhere until their size is
 * right, so that a broken download leaves nothing. `signal` says that they are no longer wanted.
 */
export const fetchMedia = async (services, { storage_key, size_bytes }, name, controls) => {
  const { disk, mediaStore, clock, newId } = services;
  const folder = `${SCRATCH}/${newId()}`;
  try {
    const url = await mediaStore.getUrl(storage_key);
    if (controls.signal.aborted) throw new Problem('download');
    const uri = await abortWhenStalled(clock, controls, (watched) =>
      disk.download(url, `${folder}/part`, watched),
    );
    if (controls.signal.aborted) throw new Problem('signedOut');
    if ((await disk.sizeOf(uri)) !== size_bytes) throw new Problem('download');
    await disk.keep(uri, name);
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('download');
  } finally {
    await disk.removeFolder(folder);
  }
};
