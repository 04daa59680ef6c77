import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { recordPathOf, thumbnailKeyOf, thumbnailOf } from '#domain/files/thumbnails';
import { MINUTE } from '#domain/time/durations';
import { useLedger } from '#hooks/data/useSources';
import { bringsBytes } from '#sync/outbox/overlay';

// A signed URL lasts ten minutes.
const URL_LIFE = 5 * MINUTE;

/** This phone's own unsent bytes for a record: `{ operation, state, progress, reason }`, or null. */
export const useUpload = (path) => {
  const operation = useLedger((ledger) => ledger.at(path).find(bringsBytes));
  const status = useLedger((ledger) => ledger.statusOf(operation?.id));
  return operation ? { operation, ...status } : null;
};

const useUri = (key, isWanted, find) =>
  useQuery(
    {
      queryKey: ['uri', key],
      queryFn: find,
      enabled: Boolean(isWanted),
      staleTime: URL_LIFE,
      gcTime: URL_LIFE,
    },
    useWorkspace().uris,
  );

/** An image source for a file on this phone's disk. */
export const useLocalSource = (name) => {
  const { disk } = useApp().services;
  const { data: uri } = useUri(name, name, () => disk.uriOf(name));
  return useMemo(() => (uri ? { uri } : null), [uri]);
};

/** An image source for a storage key: the unsent, kept or cached picture, or else the store's. */
export const useMediaSource = (key, isUploaded = true) => {
  const { imageCache, mediaStore } = useApp().services;
  const { keptPictures } = useWorkspace();
  const path = key && recordPathOf(key);
  const unsent = useLedger((ledger) => ledger.at(path).find(bringsBytes)?.media);
  const local = useLocalSource(unsent && (key === path ? unsent : thumbnailKeyOf(unsent)));
  const find = async () =>
    (await keptPictures.find(key)) ?? (await imageCache.find(key)) ?? mediaStore.getUrl(key);
  const { data: uri } = useUri(key, key && isUploaded && !unsent, find);
  return useMemo(() => local ?? (uri ? { uri, cacheKey: key } : null), [local, uri, key]);
};

/** The `source` and `onError` of a photo shown small. With no thumbnail to be had, it is the photo. */
export const useThumbnail = (photo) => {
  const [hasFailed, setFailed] = useState(false);
  const { storage_key } = (!hasFailed && thumbnailOf(photo)) || photo;
  return {
    source: useMediaSource(storage_key, photo.upload_state === 'uploaded'),
    onError: () => setFailed(true),
  };
};

/**
 * Where a record's bytes are: "uploaded"; on this phone and "pending", "sending" or "failed"; or on
 * another, from which they are "coming" or were "abandoned".
 */
export const useUploadState = (record) => {
  const { outbox } = useWorkspace();
  const upload = useUpload(record.path);
  if (!upload)
    return { state: { pending: 'coming', failed: 'abandoned' }[record.upload_state] ?? 'uploaded' };
  const { operation, state, progress, reason } = upload;
  const isMoving = state === 'sending' && operation.type === 'upload';
  return {
    state: state === 'failed' || isMoving ? state : 'pending',
    progress,
    reason,
    retry: outbox.wake,
  };
};
