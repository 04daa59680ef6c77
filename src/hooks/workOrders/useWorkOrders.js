import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useActions } from '#hooks/data/useActions';
import { useCount, usePagedList } from '#hooks/data/useList';
import { useJobList, useOwnWork } from '#hooks/data/useOwnWork';
import { orderList, orderOperations, ownOrders } from '#repositories/workOrders';

export const useOrders = (filters) => useJobList({ own: ownOrders, list: orderList }, filters);

export const useOwnOrders = (due) => useOwnWork(ownOrders(useWorkspace().user), due);

/** The orders made from a ticket. Until the server has linked one, only the phone can know of any. */
export const useOrdersFrom = (ticket) =>
  usePagedList(orderList(useWorkspace().user, { ticket: ticket.id }), {
    isWanted: Boolean(ticket.order_ids),
  });

export const useOrderCount = (filters) => useCount(orderList(useWorkspace().user, filters));

export const useOrderActions = () => {
  const actions = useActions(orderOperations);
  const { lock, services } = useApp();

  const recordLocation = async (order) => {
    const coordinates =
      (await lock.withoutLocking(services.location.ask)) && (await services.location.find());
    if (coordinates) await actions.locate(order, coordinates);
  };

  return {
    ...actions,
    /** The job starts at once. Its coordinates follow if and when there is a fix. */
    start: async (order) => {
      await actions.start(order);
      recordLocation(order).catch(services.report);
    },
  };
};
