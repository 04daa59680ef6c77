import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { useWhileInFront } from '#hooks/app/useWhileInFront';
import { isSameRows } from '#sync/copy/lists';

/** Specs are built afresh at each render. This keeps one identity for as long as they are equal. */
export const useStable = (spec) => {
  const json = JSON.stringify(spec ?? null);
  return useMemo(() => JSON.parse(json), [json]);
};

/** A list is made afresh at any change to its collection. This keeps it until one of its own rows changes. */
export const useSteadyRows = (rows) => {
  const [last, setLast] = useState(rows);
  if (isSameRows(last, rows)) return last;
  setLast(rows);
  return rows;
};

export const useLedger = (select) => {
  const { ledger } = useWorkspace().outbox;
  return useWhileInFront(ledger.subscribe, () => select(ledger));
};

export const useCopy = (select) => {
  const { copy } = useWorkspace();
  return useWhileInFront(copy.subscribe, () => select(copy));
};

/** Keeps a spec's records from being evicted while its screen is mounted. */
export const useInUse = (spec) => {
  const { copy } = useWorkspace();
  useEffect(() => (spec ? copy.use(spec) : undefined), [copy, spec]);
};

export const useIsOnline = () => {
  const { link } = useWorkspace();
  return useSyncExternalStore(link.subscribe, () => link.get().online);
};

/** What a view of a collection is worked out from. */
export const useSources = (path) => {
  const { user } = useWorkspace();
  const held = useCopy((copy) => copy.known(path));
  const pending = useLedger((ledger) => ledger.pendingIn(path));
  return useMemo(() => ({ held, pending, actor: user }), [held, pending, user]);
};
