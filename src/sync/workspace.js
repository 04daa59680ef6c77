import { QueryClient } from '@tanstack/react-query';
import { possibleKeysOf } from '#domain/files/thumbnails';
import { openCopy } from './copy/copy.js';
import { removeEveryCopy } from './copy/copyStorage.js';
import { recordSpec } from './copy/querySpec.js';
import { openDownloads, removeEveryDownload } from './downloads.js';
import { openDrafts } from './drafts.js';
import { keepPictures, removeEveryKeptPicture } from './keptPictures.js';
import { dropLapsedGuides } from './lapsedGuides.js';
import { SYNCED_AT_KEY, openLink } from './link.js';
import { openOutbox } from './outbox/outbox.js';
import { dropUnnamedPictures } from './pictures.js';
import { createReads } from './reads/reads.js';
import { keepWorkingSet } from './reads/workingSet.js';

/** Removes all that anyone has read onto this phone. Outboxes and drafts await their authors. */
export const clearWorkspaces = ({ storage, disk, imageCache }) =>
  Promise.all([
    removeEveryCopy(storage),
    removeEveryDownload({ storage, disk }),
    removeEveryKeptPicture({ storage, disk }),
    storage.removeItem(SYNCED_AT_KEY),
    imageCache.clear(),
    disk.removeAllPicked(),
  ]);

/** Everything that belongs to one sign-in. It opens from the phone alone, and waits on no network. */
export const openWorkspace = async ({ user, services, workingSet, onProfile }) => {
  const { backend, network, lifecycle, imageCache, report } = services;
  const parts = { ...services, user, userId: user.id, reader: backend.reader };

  const [copy, link] = await Promise.all([openCopy(parts), openLink(parts)]);
  const reads = createReads({ ...parts, copy });
  // Pictures' addresses expire within minutes, so they are cached apart from the copy and never saved.
  const uris = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: 1 } },
  });
  const [outbox, downloads] = await Promise.all([
    openOutbox({ ...parts, copy, onRequest: link.noteRequest }),
    openDownloads({ ...parts, copy, reads }),
  ]);

  const drafts = await openDrafts({ ...parts, outbox });

  const ownProfile = { ...recordSpec(user.path), keep: 'me' };
  copy.hold(ownProfile, user);
  copy.pin(() => outbox.ledger.items().map(({ operation }) => operation.path));
  const keptPictures = keepPictures({ ...parts, copy, link });
  const dropPicture = (path) =>
    possibleKeysOf(path).forEach((key) => {
      uris.removeQueries({ queryKey: ['uri', key] });
      imageCache.remove(key).catch(report);
    });

  const stops = [
    reads.watch(ownProfile, { onLive: link.setLive, onAnswer: ([profile]) => onProfile(profile) }),
    keepWorkingSet({ ...parts, ...workingSet, reads, copy }),
    dropUnnamedPictures(copy, dropPicture),
    dropLapsedGuides({ ...parts, copy, reads }),
    // On a full phone, a picture can outlast a record that was never stored.
    reads.hearHints((path) => copy.find(path) ?? dropPicture(path)),
    network.onChange((connected) => connected && outbox.wake()),
    link.onOnline(() => {
      outbox.wake();
      reads.retry();
      downloads.retry();
      uris.refetchQueries({ type: 'active', stale: true });
    }),
    lifecycle.onChange((isActive) => {
      if (!isActive) return copy.flush();
      outbox.wake();
      link.retry();
      downloads.retry();
      return reads.retry();
    }),
    reads.close,
    link.close,
    downloads.close,
    keptPictures.close,
  ];

  return {
    user,
    copy,
    reads,
    uris,
    outbox,
    link,
    downloads,
    keptPictures,
    drafts,
    close: () => {
      stops.forEach((stop) => stop());
      return Promise.all([outbox.close(), copy.close(), drafts.close()]);
    },
  };
};
