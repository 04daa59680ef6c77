import { useStore } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useIsOnline, useLedger } from '#hooks/data/useSources';
import { closingOperationsFor } from '#repositories/abandonedUploads';
import { isWork } from '#sync/outbox/ledger';
import { useNotices } from './useNotices.js';

export const useSendingSummary = () => {
  const { list, unreadable, isOutdated } = useNotices();
  return {
    isOnline: useIsOnline(),
    isOutdated,
    waiting: useLedger((ledger) => ledger.workCount()),
    troubled: useLedger((ledger) => ledger.failures()) + list.length + unreadable,
  };
};

export const useWaitingItems = () => useLedger((ledger) => ledger.items()).filter(isWork);

export const useSyncedAt = () => useStore(useWorkspace().link).syncedAt;

export const useOutboxActions = () => {
  const { outbox, link } = useWorkspace();
  return {
    dismissUnreadable: outbox.dismissUnreadable,
    followersOf: outbox.followersOf,
    sendNow: () => {
      link.retry();
      outbox.wake();
    },
    discard: (operation) => outbox.discard(operation.id, closingOperationsFor(operation)),
  };
};
