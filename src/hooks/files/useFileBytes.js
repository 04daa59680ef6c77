import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useApp, useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { PDF_TYPE, isPicture } from '#domain/files/media';
import { sumOf } from '#domain/shared/sums';
import { useUpload } from '#hooks/media/useMedia';

export const useKeptFiles = () => {
  const records = Object.values(useStore(useWorkspace().downloads).kept).map(({ file }) => file);
  return {
    records,
    count: records.length,
    size: sumOf(records, (file) => file.size_bytes),
  };
};

export const useIsKept = ({ id }) => {
  const { downloads } = useWorkspace();
  return useSyncExternalStore(downloads.subscribe, () => id in downloads.get().kept);
};

/** What can be done with a file's bytes, wherever they are: unsent, kept offline or in the store. */
export const useFileBytes = (file) => {
  const { downloads } = useWorkspace();
  const { lock, services } = useApp();
  const { disk, fileViewer } = services;
  const upload = useUpload(file.path);
  const { keeping, previewing } = useStore(downloads);

  const localUri = () => (upload ? disk.uriOf(upload.operation.media) : downloads.localUriOf(file));
  const handOver = (how) => async () => {
    const uri = await localUri();
    await lock.withoutLocking(() => how(uri, file));
  };

  return {
    upload,
    isKept: useIsKept(file),
    isAvailable: Boolean(upload) || file.upload_state === 'uploaded',
    keeping: keeping[file.id],
    previewing: previewing[file.id],
    isShownInApp: isPicture(file) || (file.mime === PDF_TYPE && Boolean(fileViewer.PdfView)),
    PdfView: fileViewer.PdfView,
    localUri,
    share: handOver(fileViewer.share),
    openElsewhere: handOver(fileViewer.open),
    setKept: (kept) => (kept ? downloads.keep(file) : downloads.remove(file.id)),
  };
};

/** Gives `share(file, write)` for a file that the app makes: `write(name)` puts it on the disk. */
export const useShareMade = () => {
  const { downloads } = useWorkspace();
  const { lock, services } = useApp();
  return async (file, write) => {
    const name = downloads.scratchNameFor(file);
    await write(name);
    const uri = await services.disk.uriOf(name);
    await lock.withoutLocking(() => services.fileViewer.share(uri, file));
  };
};

/** Brings a file onto the disk for as long as a screen shows it. */
export const useLocalFile = (file, { localUri }) => {
  const query = {
    queryKey: ['file', file.id],
    queryFn: localUri,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  };
  const { data: uri, error, refetch } = useQuery(query, useWorkspace().uris);
  return { uri, error, retry: refetch };
};
