import { useEffect, useState } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { Problem } from '#domain/shared/Problem';
import { changesOf } from '#sync/reads/changes';
import { useKeptList } from './useList.js';
import { useIsOnline, useStable } from './useSources.js';

/**
 * A collection's changes past a cursor, live, as `{ spec, records, error, retry }`. With no cursor
 * it waits. With a signal, it gives no records until the server has answered afresh.
 */
export const useChanges = (path, cursor) => {
  const { reads, user } = useWorkspace();
  const spec = useStable(changesOf(user, path, cursor));
  const [heard, setHeard] = useState(null);
  const isWanted = Boolean(cursor);
  useEffect(
    () => (isWanted ? reads.watch(spec, { onAnswer: () => setHeard(spec) }) : undefined),
    [reads, spec, isWanted],
  );
  const { records, hasFailed, isPartial } = useKeptList(spec);
  const isOnline = useIsOnline();

  if (!isWanted) return {};
  if (hasFailed || isPartial)
    return { error: new Problem(isPartial ? 'needsConnection' : 'offline'), retry: reads.retry };
  return heard === spec || !isOnline ? { spec, records } : {};
};
