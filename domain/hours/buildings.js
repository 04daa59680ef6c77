import { plannedLengthOf } from '../jobs/orderTimes.js';
import { OUTCOMES, outcomeOf } from '../jobs/outcomes.js';
import { flagsOf } from '../jobs/visitFlags.js';
import { visitsOf } from '../jobs/visitRecords.js';
import { placeIdOf } from '../schedule/jobs.js';
import { sumOf } from '../shared/sums.js';
import { groupBy, without } from '../shared/values.js';
import { stretchesOf, timeIn } from './stretches.js';

export const TALLIED = ['scheduled', ...OUTCOMES, 'planned', 'worked', 'flagged'];

/** The fields of an order that a tally needs. */
export const TALLIED_FROM = [
  ...['client_id', 'site_id', 'status', 'cancel_reason', 'scheduled_start', 'scheduled_end'],
  ...['due_at', 'started_at', 'assignee_ids', 'usual_ids', 'covers', 'visits'],
];

/**
 * What became of a building's orders. The five outcomes add up to `scheduled`.
 * @typedef {object} Tally
 * @property {string} id Its site's, or its client's for orders that name no site.
 * @property {number} planned The time that its crews were to spend, but for what was called off.
 * @property {number} worked The time that they spent on site.
 * @property {number} flagged How many visits are in doubt, and so may be missing from that.
 */

// Someone who is away was planned for, and a stand-in only if they are on the usual crew too.
const plannedTimeOf = (order) => {
  const covers = order.covers ?? [];
  const guests = without(
    covers.map(({ stand_in_id }) => stand_in_id),
    order.usual_ids ?? [],
  );
  const places = without(order.assignee_ids, guests).length + covers.length;
  return plannedLengthOf(order) * Math.max(1, places);
};

/** A Tally for each building among some orders, with its `client_id` and `site_id`. */
export const tallyByBuilding = (orders, now) => {
  const onSite = stretchesOf(orders.flatMap(visitsOf)).filter(({ type }) => type === 'on_site');
  const workedAt = groupBy(onSite, ({ visit }) => placeIdOf(visit));

  return [...groupBy(orders, placeIdOf)].map(([id, theirs]) => {
    const byOutcome = groupBy(theirs, (order) => outcomeOf(order, now));
    const that = (outcome) => byOutcome.get(outcome) ?? [];
    const planned = ['done', 'missed', 'open'].flatMap(that);
    return {
      id,
      client_id: theirs[0].client_id,
      site_id: theirs[0].site_id,
      scheduled: theirs.length,
      ...Object.fromEntries(OUTCOMES.map((outcome) => [outcome, that(outcome).length])),
      planned: sumOf(planned, plannedTimeOf),
      worked: timeIn(workedAt.get(id) ?? []),
      flagged: theirs.flatMap(visitsOf).filter((visit) => flagsOf(visit, now).length > 0).length,
    };
  });
};
