import { madeAt } from '../changes/tapTimes.js';
import { tallyByBuilding } from '../hours/buildings.js';
import { failuresOf, isFixed } from '../inspections/followUps.js';
import { averageOf, inOrder, resultOf } from '../inspections/scores.js';
import { OUTCOMES, outcomeOf } from '../jobs/outcomes.js';
import { isSupplyRequest } from '../reporting/supplies.js';
import { sumsOf } from '../shared/sums.js';
import { groupBy, mapValues } from '../shared/values.js';

/**
 * What a client is told of a period, for all of its buildings or for one.
 * @typedef {object} Figures
 * @property {object} visits How many were `scheduled`, and how many had each outcome.
 * @property {number[]} missedAt When the missed ones were to start.
 * @property {{ reported: number, resolved: number, usualTime: ?number }} tickets The time is the median.
 * @property {object[]} named The tickets that the sender chose.
 * @property {object[]} results Each inspection's Result, with how many lines `failed` and are `fixed`.
 * @property {?number} score Their average.
 */

export const timeToResolve = (ticket) =>
  ticket.resolved_at ? Math.max(0, ticket.resolved_at - madeAt(ticket)) : null;

const medianOf = (numbers) => {
  const sorted = [...numbers].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return sorted.length > 0 ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2 : null;
};

const outcomeOfInspection = (inspection) => {
  const failures = failuresOf(inspection);
  return {
    ...resultOf(inspection),
    failed: failures.length,
    fixed: failures.filter(isFixed).length,
  };
};

/** A request for supplies is the company's own business. */
export const concernsClient = (ticket) => !isSupplyRequest(ticket);

// A follow-up is extra to what the client was promised, and shows as failures put right.
const wasOwed = (order, now) =>
  !order.inspection_id && (order.scheduled_start <= now || order.status === 'completed');

const countedOf = ({ orders, tickets, inspections }, now) => ({
  orders: orders.filter((order) => wasOwed(order, now)),
  tickets: tickets.filter(concernsClient),
  inspections: inspections.filter(({ voided }) => !voided),
});

const figuresOf = ({ orders, tickets, inspections }, { namedIds, now }) => {
  const times = tickets.map(timeToResolve).filter((time) => time !== null);
  const results = inOrder(inspections.map(outcomeOfInspection));
  return {
    visits: sumsOf(tallyByBuilding(orders, now), ['scheduled', ...OUTCOMES]),
    missedAt: orders
      .filter((order) => outcomeOf(order, now) === 'missed')
      .map(({ scheduled_start }) => scheduled_start),
    tickets: { reported: tickets.length, resolved: times.length, usualTime: medianOf(times) },
    named: tickets.filter(({ id }) => namedIds.includes(id)).sort((a, b) => madeAt(a) - madeAt(b)),
    results,
    score: averageOf(results),
  };
};

/**
 * The Figures `overall`, and those of its `buildings`, each with its `site`. Work that is at none of
 * the client's `sites` comes last, with no site, so that the buildings add up.
 */
export const reviewOf = (read, { sites, namedIds = [], now }) => {
  const records = countedOf(read, now);
  const siteIds = new Set(sites.map(({ id }) => id));
  const bySite = mapValues(records, (all) =>
    groupBy(all, ({ site_id }) => (siteIds.has(site_id) ? site_id : undefined)),
  );
  const buildings = [...sites, null].flatMap((site) => {
    const own = mapValues(bySite, (groups) => groups.get(site?.id) ?? []);
    const isListed =
      (site && !site.archived) || Object.values(own).some(({ length }) => length > 0);
    return isListed ? { site, ...figuresOf(own, { namedIds, now }) } : [];
  });
  return { overall: figuresOf(records, { namedIds, now }), buildings };
};
