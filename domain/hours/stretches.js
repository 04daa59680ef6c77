import { flagsOf } from '../jobs/visitFlags.js';
import { lengthOf } from '../jobs/visits.js';
import { placeIdOf } from '../schedule/jobs.js';
import { sumOf } from '../shared/sums.js';
import { groupBy } from '../shared/values.js';
import { HOUR, MINUTE } from '../time/durations.js';

export const LONGEST_TRAVEL = HOUR;
const LONGEST_BREAK = 20 * MINUTE;

/**
 * Time that counts. No two of one person's overlap.
 * @typedef {object} Stretch
 * @property {'on_site' | 'travel' | 'break'} type
 * @property {number} from
 * @property {number} to
 * @property {object} visit The one that it is part of, or that it leads to.
 */

/** A visit counts once it has ended, unless its very length is in doubt. */
export const isCounted = (visit) => lengthOf(visit) > 0 && !flagsOf(visit).includes('long');

const gapBefore = (visit, from, visits) => {
  const justLeft = visits.filter(({ left_at }) => left_at === from).map(placeIdOf);
  const hasStayed = visits.some(
    (each) => each.arrived_at === visit.arrived_at && justLeft.includes(placeIdOf(each)),
  );
  const [type, longest] = hasStayed ? ['break', LONGEST_BREAK] : ['travel', LONGEST_TRAVEL];
  return visit.arrived_at - from <= longest ? [{ type, from, to: visit.arrived_at, visit }] : [];
};

const stretchesOfOne = (visits) => {
  let reached = -Infinity;
  return visits.flatMap((visit) => {
    const { arrived_at, left_at: to } = visit;
    if (to <= reached) return [];
    const mayCount = arrived_at > reached && arrived_at - reached <= LONGEST_TRAVEL;
    const gap = mayCount ? gapBefore(visit, reached, visits) : [];
    const from = Math.max(arrived_at, reached);
    reached = to;
    return [...gap, { type: 'on_site', from, to, visit }];
  });
};

export const byDate = (a, b) => a.dated_at - b.dated_at || (a.id < b.id ? -1 : 1);

/** Turns visit records into time that counts, each person's in order. Every total comes from this. */
export const stretchesOf = (visits) =>
  [...groupBy(visits.filter(isCounted).sort(byDate), ({ user_id }) => user_id).values()].flatMap(
    stretchesOfOne,
  );

export const timeIn = (stretches) => sumOf(stretches, ({ from, to }) => to - from);

/** Rounded to hundredths, so call it last. */
export const inHours = (time) => Math.round((time * 100) / HOUR) / 100 || 0;
