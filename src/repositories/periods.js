import { boundsOf, checkedPeriod, workingBoundsOf } from '#domain/time/periods';

// Queries for all that a period holds, which only desk staff may make.

export const between = (field, { from, to }) => ({
  where: [
    [field, '>=', from],
    [field, '<', to],
  ],
  orderBy: [field, 'asc'],
});

/** The orders that are due to start in a period's working days: all, or one client's. */
export const ordersIn = (zone, period, clientId) => {
  const { where, orderBy } = between(
    'scheduled_start',
    workingBoundsOf(zone, checkedPeriod(period)),
  );
  return {
    path: 'workOrders',
    where: clientId ? [['client_id', '==', clientId], ...where] : where,
    orderBy,
  };
};

export const ticketsReportedIn = (zone, period) => ({
  path: 'tickets',
  ...between('created_at', boundsOf(zone, checkedPeriod(period))),
});
