import { useWorkspace } from '#context/WorkspaceContext';
import { usePagedList } from '#hooks/data/useList';
import { useJobList, useOwnWork } from '#hooks/data/useOwnWork';
import { useAsScheduled } from '#hooks/schedule/useJobs';
import { orderList, ownOrders } from '#repositories/workOrders';

export const useOrders = (filters) => {
  const list = useJobList({ own: ownOrders, list: orderList }, filters);
  return { ...list, records: useAsScheduled(list.records) };
};

export const useOwnOrders = (due) => useOwnWork(ownOrders(useWorkspace().user), due);

/** The orders made from a ticket. Until the server has linked one, only the phone can know of any. */
export const useOrdersFrom = (ticket) =>
  usePagedList(orderList(useWorkspace().user, { ticket: ticket.id }), {
    isWanted: Boolean(ticket.order_ids),
  });
