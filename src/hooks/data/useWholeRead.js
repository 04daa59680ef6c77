import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useOnlineCall } from '#hooks/account/useAccount';
import { settledCursorOf, unchangedOf } from '#sync/reads/changes';
import { readWhole } from '#sync/reads/whole';
import { useStable } from './useSources.js';

/** Gives `read({ name: spec }, { onProgress, signal })`, which resolves with all of each, or fails. */
export const useWholeReader = () => {
  const call = useOnlineCall();
  return (specs, options) => call(({ reader }) => readWhole(reader, specs, options));
};

/**
 * The same for a screen, as `{ records, progress, error, retry }`. Screens that ask alike share one
 * reading, and null specs wait. The records hold every change up to `cursor`. A screen that
 * `hearsChanges` past that is given only the rest.
 */
export const useWholeRead = (input, { hearsChanges = false } = {}) => {
  const specs = useStable(input);
  const read = useWholeReader();
  const { reader } = useApp().services.backend;
  const [progress, setProgress] = useState(null);
  const query = {
    queryKey: ['whole', specs, hearsChanges],
    queryFn: async ({ signal }) => {
      const onProgress = (figures) => signal.aborted || setProgress({ ...figures, specs });
      const cursor = settledCursorOf(reader);
      const wanted = hearsChanges ? unchangedOf(specs, cursor) : specs;
      return { cursor, records: await read(wanted, { signal, onProgress }) };
    },
    enabled: Boolean(specs),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  };
  const { data, error, refetch } = useQuery(query, useWorkspace().uris);
  return {
    ...(!error && data),
    progress: progress?.specs === specs ? progress : null,
    error,
    retry: () => refetch(),
  };
};
