import { useEffect } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { ID_PATTERN } from '#domain/records/paths';
import { recordSpec } from '#sync/copy/querySpec';
import { overlay } from '#sync/outbox/overlay';
import { useCopy, useInUse, useIsOnline, useLedger, useStable } from './useSources.js';

const pathOf = (collection, id) => (id && ID_PATTERN.test(id) ? `${collection}/${id}` : null);

const useVersion = (path) => {
  const { user } = useWorkspace();
  const held = useCopy((copy) => path && copy.find(path));
  return useLedger((ledger) => overlay(held, ledger.at(path), user));
};

/** A record as it is now, for the part of a lagging screen that must show a tap at once. */
export const useLatest = (record) => useVersion(record.path) ?? record;

/** Whether a record made on this phone has yet to reach the server. */
export const useIsPendingCreate = (path) => useLedger((ledger) => ledger.isPendingCreate(path));

/** A record that the phone already holds, such as one from a directory. Nothing is fetched. */
export const useKnown = (collection, id) => useVersion(pathOf(collection, id));

/** One record, kept live. `state` is "ready", "loading", "missing" or "offline". */
export const useRecord = (collection, id) => {
  const { reads } = useWorkspace();
  const path = pathOf(collection, id);
  const spec = useStable(path && recordSpec(path));
  const version = useVersion(path);
  const isOnline = useIsOnline();
  const isAnswered = useCopy((copy) => !spec || Boolean(copy.listOf(spec)));
  // Rules would end a listener on a record that the server does not have yet.
  const isPendingCreate = useIsPendingCreate(path);

  useInUse(spec);
  useEffect(
    () => (spec && !isPendingCreate ? reads.watch(spec) : undefined),
    [reads, spec, isPendingCreate],
  );

  if (version && !version.deleted) return { state: 'ready', record: version };
  if (version || isAnswered) return { state: 'missing', record: null, tombstone: version };
  return { state: isOnline ? 'loading' : 'offline', record: null };
};

/** "waiting" or "failed" while anything on or under a record is unsent, and otherwise null. */
export const useUnsent = (path) => useLedger((ledger) => ledger.stateUnder(path));
