import { flagsOf } from '../jobs/visitFlags.js';
import { isOpen } from '../jobs/visits.js';
import { shortHash } from '../shared/shortHash.js';
import { pick } from '../shared/values.js';
import { daysBetween, shiftCalendarDate } from '../time/calendar.js';
import { boundsOf, isSamePeriod } from '../time/periods.js';
import { hoursOf, linesOf, netLines } from './hours.js';
import { SETTINGS_PATH, USUAL_SETTINGS } from './payPeriods.js';
import { LONGEST_APPROVAL } from './queries.js';
import { byDate } from './stretches.js';

/**
 * A run of days that one approval covers, or that none does.
 * @typedef {import('../time/periods.js').Period} Part
 * @property {string} zone
 * @property {number} week_starts_on Approved days keep the zone and workweek that they had then.
 * @property {?object} approval
 * @property {boolean} isApproved It is the whole of its approval.
 */

/** Splits a period into Parts. The second argument is what `approvalQueriesFor` finds. */
export const partsOf = (period, { settings, approvals }, zone) => {
  const { week_starts_on } = settings.find(({ path }) => path === SETTINGS_PATH) ?? USUAL_SETTINGS;
  const parts = [];
  for (let day = period.first_day; day <= period.last_day;) {
    const next = approvals.find(({ last_day }) => last_day >= day);
    const approval = next?.first_day <= day ? next : null;
    const end = approval?.last_day ?? (next && shiftCalendarDate(next.first_day, -1));
    const days = { first_day: day, last_day: end < period.last_day ? end : period.last_day };
    parts.push({
      ...days,
      ...(approval ? pick(approval, ['zone', 'week_starts_on']) : { zone, week_starts_on }),
      approval,
      isApproved: Boolean(approval) && isSamePeriod(approval, days),
    });
    day = shiftCalendarDate(days.last_day, 1);
  }
  return parts;
};

/** Those of some visits that belong to a period, or run into it, from the earliest. */
export const visitsIn = (period, zone, visits) => {
  const { from, to } = boundsOf(zone, period);
  return visits
    .filter(({ dated_at, left_at }) => dated_at < to && (dated_at >= from || left_at > from))
    .sort(byDate);
};

export const isFlagged = (visit, now) => flagsOf(visit, now).length > 0;

/** What of a carryover no approval has taken up yet. */
export const outstandingIn = ({ lines, carried }) => netLines(lines, carried);

const marked = (lines, marks) => lines.map((line) => ({ ...line, ...marks }));

/** Why a period cannot be approved, as the code of a Problem, or undefined if it can. */
const obstacleTo = ({ period, zone, parts, visits, flagged, unchecked }, now) =>
  [
    ['periodPartlyApproved', parts.some(({ approval }) => approval)],
    ['approvalTooLong', daysBetween(period.first_day, period.last_day) >= LONGEST_APPROVAL],
    ['periodNotOver', boundsOf(zone, period).to > now],
    ['flagsOpen', flagged.length + unchecked.length > 0],
    ['visitsOpen', visits.some(isOpen)],
  ].find(([, holds]) => holds)?.[0];

/**
 * A period's hours, from what the queries for it found. Approved days show as they were approved,
 * whatever has happened since.
 *
 * @typedef {object} Payroll
 * @property {import('./hours.js').Line[]} lines What is paid. Each may be `isApproved`, and has
 *   `carried_from`, the id of an approval, if it is a difference from that.
 * @property {object[]} differences Lines for what has changed in approved days. Each has
 *   `carried_in`, the id of the approval that took it up, unless it is still to be carried.
 * @property {object[]} days Each person's days, as the visits now stand.
 * @property {object[]} unchecked Carryovers from earlier periods with visits to check.
 */
export const payrollOf = (period, found, { zone, now }) => {
  const { ownCarryovers, openCarryovers } = found;
  const parts = partsOf(period, found, zone).map((part) => {
    const days = hoursOf(found.visits, part);
    return { ...part, days, lines: linesOf(days, part) };
  });
  const approved = parts.filter(({ isApproved }) => isApproved);
  const isApproved = approved.length === parts.length;

  const differences = approved.flatMap(({ approval, lines }) => {
    const carried = ownCarryovers
      .filter(({ first_day }) => first_day === approval.first_day)
      .flatMap((carryover) => carryover.carried);
    const outstanding = netLines(lines, [...approval.lines, ...carried]);
    return marked([...outstanding, ...carried], { carried_from: approval.first_day });
  });
  // A period that is next to be approved takes up what is outstanding from earlier ones. One that
  // mixes approved days with others shows its own, so that it is not short.
  const outstanding = parts.some(({ approval }) => approval)
    ? differences.filter(({ carried_in }) => !carried_in && !isApproved)
    : openCarryovers.flatMap((each) =>
        marked(outstandingIn(each), { carried_from: each.first_day }),
      );
  // Days cut from an approval are counted afresh, so they already hold what was carried from it.
  const isRecounted = ({ carried_from }) =>
    parts.some((part) => !part.isApproved && part.approval?.first_day === carried_from);
  const lines = parts.flatMap(({ approval, ...part }) => {
    if (!part.isApproved) return part.lines;
    const carried = approval.carried.filter((line) => !isRecounted(line));
    return marked([...approval.lines, ...carried], { isApproved: true });
  });

  const visits = visitsIn(period, zone, found.visits);
  const payroll = {
    ...{ period, zone, parts, isApproved, differences, visits },
    lines: [...lines, ...outstanding],
    days: parts.flatMap(({ days }) => days),
    flagged: visits.filter((visit) => isFlagged(visit, now)),
    unchecked: openCarryovers.filter(({ unchecked }) => unchecked > 0),
  };
  return { ...payroll, obstacle: obstacleTo(payroll, now) };
};

/** Stands for a Payroll's figures, so that the server approves only what its user saw. */
export const digestOf = ({ lines }) => shortHash(JSON.stringify(netLines(lines)));
