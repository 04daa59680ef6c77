import { kindNameOf } from '../records/paths.js';
import { ratedLinesOf } from './sheet.js';

/**
 * What was done about one failed line. An inspection's `follow_ups` are added to, never replaced.
 * @typedef {object} FollowUp
 * @property {string} line_id
 * @property {string} job The path of its ticket or work order.
 * @property {'open' | 'fixed' | 'dropped'} state Dropped if its order ended without that line done.
 * @property {?number} fixed_at
 */

/** The failed lines, each with its latest `followUp` if it has one. */
export const failuresOf = (inspection) => {
  const latest = new Map(inspection.follow_ups.map((followUp) => [followUp.line_id, followUp]));
  return ratedLinesOf(inspection)
    .filter(({ rating }) => rating === 'fail')
    .map((line) => ({ ...line, followUp: latest.get(line.id) }));
};

export const isFixed = ({ followUp }) => followUp?.state === 'fixed';

export const needsFollowUp = ({ followUp }) => !followUp || followUp.state === 'dropped';

const standing = (state, fixed_at = null) => ({ state, fixed_at });

/** Where a line stands, going by its job. On an order, it takes a tick as well as Complete. */
export const standingOf = (lineId, job, ticks) => {
  if (kindNameOf(job.path) === 'tickets')
    return job.resolved_at ? standing('fixed', job.resolved_at) : standing('open');
  if (job.status === 'cancelled') return standing('dropped');
  if (job.status !== 'completed') return standing('open');
  const isTicked = ticks.some(({ line_id, undone_at }) => line_id === lineId && !undone_at);
  return isTicked ? standing('fixed', job.completed_at) : standing('dropped');
};
