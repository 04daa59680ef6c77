import { LONGEST_WAIT } from '#domain/changes/tapTimes';
import { OUTLINES_A_PAGE } from '#domain/hours/outlines';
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

/** The outlines of all those orders. */
export const outlinesIn = (zone, period, { withLines = false } = {}) => ({
  ...ordersIn(zone, period),
  limit: OUTLINES_A_PAGE,
  servedBy: {
    name: 'manageHours',
    action: 'outlineOrders',
    values: { ...workingBoundsOf(zone, period), withLines },
  },
});

/** What was made in a period may have waited for a signal, so later arrivals are read too. */
export const madeIn = (zone, period) => {
  const made = boundsOf(zone, checkedPeriod(period));
  return { ...between('created_at', { from: made.from, to: made.to + LONGEST_WAIT }), made };
};

export const ticketsReportedIn = (zone, period) => ({ path: 'tickets', ...madeIn(zone, period) });
