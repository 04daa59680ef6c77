import { QueryClient } from '@tanstack/react-query';
import { openCopy, recordSpec } from './copy/copy.js';
import { removeEveryCopy } from './copy/copyStorage.js';
import { createReads } from './copy/reads.js';
import { keepWorkingSet } from './copy/workingSet.js';
import { openDownloads, removeEveryDownload } from './downloads.js';
import { openDrafts } from './drafts.js';
import { SYNCED_AT_KEY, openLink } from './link.js';
import { openOutbox } from './outbox/outbox.js';

/** Removes all that anyone has read onto this phone. Outboxes and drafts await their authors. */
export const clearWorkspaces = ({ storage, disk, imageCache }) =>
  Promise.all([
    removeEveryCopy(storage),
    removeEveryDownload({ storage, disk }),
    storage.removeItem(SYNCED_AT_KEY),
    imageCache.clear(),
    disk.removeAllPicked(),
  ]);

/** Everything that belongs to one sign-in. It opens from the phone alone, and waits on no network. */
export const openWorkspace = async ({ user, services, workingSet, onProfile }) => {
  const { backend, network, lifecycle } = services;
  const parts = { ...services, user, userId: user.id, reader: backend.reader };

  const [copy, link] = await Promise.all([openCopy(parts), openLink(parts)]);
  const reads = createReads({ ...parts, copy });
  // Pictures' addresses expire within minutes, so they are cached apart from the copy and never saved.
  const uris = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: 1 } },
  });
  const [outbox, downloads] = await Promise.all([
    openOutbox({ ...parts, copy, onAnswered: link.setAnswered }),
    openDownloads({ ...parts, copy, reads }),
  ]);

  const drafts = await openDrafts({ ...parts, outbox });

  const ownProfile = { ...recordSpec(user.path), keep: 'me' };
  copy.answer(ownProfile, { records: [user] });

  const stops = [
    reads.watch(ownProfile, { onLive: link.setLive, onAnswer: ([profile]) => onProfile(profile) }),
    keepWorkingSet({ ...parts, ...workingSet, reads, copy, link }),
    network.onChange((connected) => connected && outbox.wake()),
    link.onOnline(() => {
      outbox.wake();
      copy.client.invalidateQueries();
      uris.refetchQueries({ type: 'active', stale: true });
    }),
    lifecycle.onChange((isActive) => {
      if (!isActive) return copy.flush();
      outbox.wake();
      link.retry();
      return copy.client.refetchQueries({ type: 'active', stale: true });
    }),
    link.close,
    downloads.close,
  ];

  return {
    user,
    copy,
    reads,
    uris,
    outbox,
    link,
    downloads,
    drafts,
    close: () => {
      stops.forEach((stop) => stop());
      return Promise.all([outbox.close(), copy.close(), drafts.close()]);
    },
  };
};
