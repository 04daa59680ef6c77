import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { MINUTE } from '#domain/time/durations';
import { useLedger } from '#hooks/data/useSources';

// A signed URL lasts ten minutes.
const URL_LIFE = 5 * MINUTE;

/** This phone's own unsent bytes for a record: `{ operation, state, progress, reason }`, or null. */
export const useUpload = (path) => {
  const operation = useLedger((ledger) => ledger.at(path).find(({ media }) => media));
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

/** An image source for a storage key: the unsent file, else the cached picture, else the store's. */
export const useMediaSource = (key, isUploaded = true) => {
  const { imageCache, mediaStore } = useApp().services;
  const unsentName = useLedger((ledger) => ledger.at(key).find(({ media }) => media)?.media);
  const local = useLocalSource(unsentName);
  const find = async () => (await imageCache.find(key)) ?? mediaStore.getUrl(key);
  const { data: uri } = useUri(key, key && isUploaded && !unsentName, find);
  return useMemo(() => local ?? (uri ? { uri, cacheKey: key } : null), [local, uri, key]);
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
