import { useApp } from '#context/AppContext';
import { useWorkspace } from '#context/WorkspaceContext';
import { useActions } from '#hooks/data/useActions';
import { orderOperations } from '#repositories/workOrders';
import { listView } from '#sync/views';

const EVERY_ORDER = { path: 'workOrders', orderBy: ['scheduled_start', 'asc'] };

export const useOrderActions = () => {
  const actions = useActions(orderOperations);
  const { lock, services } = useApp();
  const { copy, outbox, user } = useWorkspace();

  // Read at the tap, so that no button is drawn again when some other order changes.
  const heldOrders = () =>
    listView({
      spec: EVERY_ORDER,
      held: copy.known(EVERY_ORDER.path),
      pending: outbox.ledger.pendingIn(EVERY_ORDER.path),
      actor: user,
    });

  const recordLocation = async (order) => {
    const coordinates =
      (await lock.withoutLocking(services.location.ask)) && (await services.location.find());
    if (coordinates) await actions.locate(order, coordinates);
  };

  return {
    ...actions,
    /** The job starts at once. Its coordinates follow if and when there is a fix. */
    start: async (order) => {
      await actions.start(order, heldOrders());
      recordLocation(order).catch(services.report);
    },
    arrive: (order) => actions.arrive(order, heldOrders()),
  };
};
