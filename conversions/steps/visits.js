import { crewChangeBetween } from '../../domain/jobs/crew.js';
import { isFinal } from '../../domain/jobs/orderStatus.js';
import { visitsOf } from '../../domain/jobs/visitRecords.js';
import { withArrival } from '../../domain/jobs/visits.js';
import { recordOf } from '../../domain/records/stored.js';

const logOf = async (db, { path }) =>
  (await db.collection(`${path}/activity`).orderBy('created_at').get()).docs.map(recordOf);

/**
 * Format 1 recorded nobody's hours, and none are made up. But it knew who started a job that is still
 * in progress, and when, so that person's visit is begun.
 */
const unfinishedPartOf = async (order, { db }) => {
  if (order.visits || isFinal(order)) return null;
  const hasHistory = order.status === 'in_progress' || order.past_assignee_ids.length > 0;
  const log = hasHistory ? await logOf(db, order) : [];
  const start = log.find(({ to }) => to === 'in_progress');
  const unvisited = { ...order, visits: [] };
  const visited = order.assignee_ids.includes(start?.actor_id)
    ? withArrival(unvisited, start.actor_id, start)
    : unvisited;
  const crew_removals = log.flatMap(({ removed = [], at }) =>
    removed.map((user_id) => ({ user_id, at })),
  );
  return {
    fields: { visits: visited.visits, ...(crew_removals.length > 0 && { crew_removals }) },
    additions: visitsOf(visited).map((visit) => ({ ...visit, created_at: start.created_at })),
  };
};

const withReason = ({ values }) =>
  values.status === 'cancelled' && { values: { ...values, cancel_reason: 'other' } };

const asCrewChange = ({ values, seen }) => ({
  values: crewChangeBetween(seen.assignee_ids, values.assignee_ids),
  seen: {},
});

const CHANGES = {
  create: ({ values }) => ({ values: { ...values, visits: [] } }),
  move: (operation) => withReason(operation) || { fields: ['status', 'visits'] },
  assign: asCrewChange,
  locate: ({ values }) => ({ values: { ...values, start_accuracy: null } }),
};

export const visits = {
  server: { workOrders: unfinishedPartOf },
  records: { workOrders: (order) => (order.visits ? order : { ...order, visits: [] }) },
  operations: {
    workOrders: (operation) => ({
      ...operation,
      ...CHANGES[operation.action ?? operation.type]?.(operation),
    }),
  },
};
