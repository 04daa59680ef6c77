import { refused } from '../changes/outcomes.js';
import { creating, updating } from '../changes/writes.js';
import { indexById, pick, same } from '../shared/values.js';
import { isOpen, visitsBy } from './visits.js';

// A month's job with a break every day stays well inside this, and nobody can fill an order up.
const MOST_VISITS_EACH = 100;

const FROM_ORDER = ['title', 'client_id', 'site_id', 'scheduled_start', 'scheduled_end'];

/**
 * An order's visits as the `visits` collection holds them, so that hours are added up without
 * reading any order. Periods are read by `dated_at`, which a visit with no times has too.
 */
export const visitsOf = (order) =>
  order.visits.map((visit) => ({
    ...visit,
    ...pick(order, FROM_ORDER),
    path: `visits/${visit.id}`,
    order_id: order.id,
    dated_at: visit.arrived_at ?? order.started_at ?? order.scheduled_start,
    is_open: isOpen(visit),
  }));

/** The writes that keep that collection in step with a patch to an order. */
export const visitWritesFor = (order, patch) => {
  const before = indexById(visitsOf(order));
  return visitsOf({ ...order, ...patch })
    .filter((visit) => !same(visit, before.get(visit.id)))
    .map(({ id, path, ...fields }) => (before.has(id) ? updating : creating)(path, fields));
};

/** Adds those writes to an action on an order. */
export const keepingVisits = (action) => ({
  reads: () => ({}),
  ...action,
  plan: (change) => {
    const plan = action.plan(change);
    if (!plan.patch) return plan;
    const { record, actor } = change;
    return visitsBy(actor.id, { ...record, ...plan.patch }).length > MOST_VISITS_EACH
      ? refused('invalid')
      : { ...plan, writes: visitWritesFor(record, plan.patch) };
  },
});
