import { COLUMNS, clockChangeIn, totalOf } from '../hours/hours.js';
import { inHours, stretchesOf, timeIn } from '../hours/stretches.js';
import { OUTCOMES } from '../jobs/outcomes.js';
import { flagsOf } from '../jobs/visitFlags.js';
import { isOpen } from '../jobs/visits.js';
import { isInSpan, latestOf } from '../schedule/spans.js';
import { groupBy, mapValues, unique } from '../shared/values.js';
import { boundsOf } from '../time/periods.js';
import { calendarDateIn } from '../time/zones.js';
import { tableOf } from './tables.js';

// Each takes the `sheet` that tables.js describes. Those with a row a person need `payrollIds` on it.

const personOf = (id, { nameOf, payrollIds }) => ({
  personId: id,
  person: nameOf(id),
  payrollId: payrollIds.get(id),
});

/** A row a person and week. Differences from approved weeks have rows of their own. */
export const payrollTableOf = ({ period, lines, flagged }, sheet) => {
  const { t } = sheet;
  const flaggedOn = groupBy(flagged, ({ user_id, dated_at }) => {
    const day = latestOf([period.first_day, calendarDateIn(sheet.zone, dated_at)]);
    return lines.findLast((line) => line.user_id === user_id && isInSpan(line, day));
  });
  const rowOf = ({ user_id, isApproved, carried_from, ...line }, figures, visits = []) => ({
    ...line,
    ...personOf(user_id, sheet),
    ...mapValues(figures, inHours),
    entry: t(carried_from ? 'exports:carried' : 'exports:worked'),
    approval: t(isApproved ? 'hours:approved' : 'hours:notApproved'),
    flagged: isApproved ? 0 : visits.length,
    zone: sheet.zone,
  });
  // A week whose every visit is flagged has no hours yet, but they must not go missing.
  const waiting = [...groupBy(flaggedOn.get(undefined) ?? [], ({ user_id }) => user_id)];
  return tableOf(
    [
      ...['payrollId', 'person', 'week', 'first_day', 'last_day', ...COLUMNS],
      ...['entry', 'approval', 'flagged', 'zone'],
    ],
    [
      ...lines.map((line) => rowOf(line, totalOf([line]), flaggedOn.get(line))),
      ...waiting.map(([user_id, visits]) => rowOf({ user_id }, totalOf([]), visits)),
    ],
    { t, sortedBy: ['person', 'personId', 'first_day'] },
  );
};

const notesOn = (visit, { t, zone, now }) => {
  const clockChange = clockChangeIn(zone, visit);
  return [
    isOpen(visit) && t('hours:stillThere'),
    ...flagsOf(visit, now).map((flag) => t(`visits:flag.${flag}`)),
    clockChange && t(clockChange > 0 ? 'hours:clocksForward' : 'hours:clocksBack'),
  ].filter(Boolean);
};

/** A row a visit, with the part of its time that counts in the period. */
export const visitTableOf = ({ period, parts, visits }, everyVisit, sheet) => {
  const { t, zone } = sheet;
  const { from, to } = boundsOf(zone, period);
  const inside = stretchesOf(everyVisit)
    .map((each) => ({ ...each, from: Math.max(each.from, from), to: Math.min(each.to, to) }))
    .filter((each) => each.from < each.to);
  const stretches = groupBy(inside, ({ visit }) => visit);
  const approved = parts
    .filter(({ approval }) => approval)
    .map((part) => ({ ...boundsOf(part.zone, part), at: part.approval.created_at }));

  const rowOf = (visit) => {
    const time = (isWanted) => inHours(timeIn(stretches.get(visit)?.filter(isWanted) ?? []));
    const begins = Math.min(Math.max(visit.dated_at, from), to - 1);
    const approval = approved.find((each) => each.from <= begins && begins < each.to);
    const state = visit.updated_at > approval?.at ? 'changedSince' : 'approved';
    const correction = visit.corrections.at(-1);
    return {
      ...personOf(visit.user_id, sheet),
      ...sheet.placeOf(visit),
      title: visit.title,
      day: sheet.dayOf(visit.dated_at),
      arrived: sheet.momentOf(visit.arrived_at),
      left: sheet.momentOf(visit.left_at),
      on_site: time(({ type }) => type === 'on_site'),
      betweenBefore: time(({ type }) => type !== 'on_site'),
      approval: t(`hours:${approval ? state : 'notApproved'}`),
      notes: notesOn(visit, sheet).join(' '),
      checkedBy: sheet.nameOf(correction?.by),
      reason: correction?.reason,
      zone,
    };
  };
  return tableOf(
    [
      ...['payrollId', 'person', 'client', 'site', 'title', 'day', 'arrived', 'left'],
      ...['on_site', 'betweenBefore', 'approval', 'notes', 'checkedBy', 'reason', 'zone'],
    ],
    // Travel in the period's last minutes leads to a visit that lies outside it.
    unique([...visits, ...stretches.keys()]).map(rowOf),
    { t, sortedBy: ['person', 'personId'] },
  );
};

export const buildingTableOf = (tallies, period, sheet) =>
  tableOf(
    [
      ...['client', 'site', 'first_day', 'last_day', 'scheduled', ...OUTCOMES],
      ...['planned', 'worked', 'flagged', 'approval', 'zone'],
    ],
    tallies.map((tally) => ({
      ...tally,
      ...period,
      ...sheet.placeOf(tally),
      planned: inHours(tally.planned),
      worked: inHours(tally.worked),
      approval: sheet.t(period.isApproved ? 'hours:approved' : 'hours:notApproved'),
      zone: sheet.zone,
    })),
    { t: sheet.t, sortedBy: ['client', 'site'] },
  );
