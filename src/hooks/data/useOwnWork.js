import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { DUE_FILTERS } from '#domain/time/due';
import { kindOf } from '#domain/records/registry';
import { useNow } from '#hooks/app/useNow';
import { matcherOf } from '#sync/copy/querySpec';
import { useKeptList, usePagedList } from './useList.js';
import { useStable } from './useSources.js';

/** The user's own unfinished records in a list of the working set, all or those `due` as named. */
export const useOwnWork = (kept, due) => {
  const { user, link } = useWorkspace();
  const list = useKeptList(kept);
  const now = useNow();
  const own = useMemo(
    () =>
      list.records.filter((record) => kindOf(record.path).responsibleFor(record).includes(user.id)),
    [list.records, user],
  );
  const records = useMemo(
    () => (DUE_FILTERS[due] ? own.filter((record) => DUE_FILTERS[due](record, now)) : own),
    [own, due, now],
  );
  return { ...list, records, refresh: list.refresh ?? link.retry };
};

/** Tickets or work orders: the user's own unfinished ones from the phone, the rest from the server. */
export const useJobList = ({ own, list }, filters) => {
  const { user } = useWorkspace();
  const isOwn = filters.assignee === user.id && filters.status === 'unfinished';
  const spec = useStable({ ...list(user, filters), limit: filters.limit });
  const ownWork = useOwnWork(own(user), filters.due);
  const paged = usePagedList(spec, { isWanted: !isOwn });
  const records = useMemo(() => ownWork.records.filter(matcherOf(spec)), [ownWork.records, spec]);
  return isOwn ? { ...ownWork, records } : paged;
};
