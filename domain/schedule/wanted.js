import { orderDueAt } from '../jobs/orderTimes.js';
import { closes } from '../kinds/closures.js';
import { workOrders } from '../kinds/workOrders.js';
import { scopeOn } from '../scope/visitScope.js';
import { pick } from '../shared/values.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { workingDayOf } from '../time/workingDays.js';
import { jobKeyOf, staffingOf } from './cover.js';
import { withOwnLines, withScheduleFields } from './ownChanges.js';
import { fallsOn, shiftOn } from './recurrence.js';
import { PLACE, ruleOn, runsOn, stopsOn } from './rules.js';
import { isInSpan } from './spans.js';

export const DAYS_TO_CORRECT = 7;

/** The first past day for which a closure can still be entered, or taken back. */
export const correctableFrom = (today) => shiftCalendarDate(today, -DAYS_TO_CORRECT);

/** An order is `called_off` when the schedule cancelled it, and so may bring it back. */
export const isUnstarted = (order) =>
  (order.status === 'scheduled' || Boolean(order.called_off)) && order.visits.length === 0;

/** When an order was put on its day by hand. That overrides whatever had been decided by then. */
const placedAt = (order, day) =>
  order.series_day === day ? 0 : (order.own_changes.moved_at ?? order.created_at);

export const archivedPlacesOf = ({ client_id, site_id }, { clients, sites }) =>
  [clients.get(client_id), sites.get(site_id)].filter((place) => place?.archived);

const reasonToCallOff = (order, day, schedule) => {
  const series = schedule.series.get(order.series_id);
  const isComing = day >= schedule.today;
  const archived = isComing ? archivedPlacesOf(order, schedule) : [];
  const isOffPattern = series && isComing && !fallsOn(ruleOn(series, day), day);
  return [
    ...archived.map(({ archived_at }) => ({ at: archived_at ?? 0, reason: 'client' })),
    ...(series ? stopsOn(series, day) : []),
    ...(isOffPattern ? [{ at: 0, reason: 'other' }] : []),
    ...schedule.closures
      .filter((closure) => isInSpan(closure, day) && closes(closure, order))
      .map(({ created_at }) => ({ at: created_at, reason: 'closed' })),
  ].find(({ at }) => at >= placedAt(order, day))?.reason;
};

/** What a series' rule gives its order on a day, before the crew. A moved one keeps the lines of its own day. */
export const ruledFieldsOf = (series, day, { zone, today }, ownDay = day) => {
  const rule = ruleOn(series, day);
  return {
    ...pick(rule, ['title', 'repeat', ...PLACE]),
    ...shiftOn(day, rule, zone),
    checklist: scopeOn(series, rule, { day: ownDay, today, zone }),
    usual_ids: rule.assignee_ids,
  };
};

const followingRule = (order, series, day, schedule) => {
  const ruled = {
    ...ruledFieldsOf(series, day, schedule, order.series_day),
    ...pick(order, order.own_changes.fields),
  };
  const checklist = withOwnLines(ruled.checklist, order);
  return { ...order, ...ruled, checklist, due_at: orderDueAt(ruled) };
};

const statusFor = (reason) => ({
  status: reason ? 'cancelled' : 'scheduled',
  cancel_reason: reason ?? null,
  called_off: Boolean(reason),
});

/**
 * An order as the schedule wants it: its series' rule on its present day, then closures, then
 * absences and their cover, then what was changed on it alone. One that has begun is left as it is,
 * and one whose day is past changes only in whether it was called off.
 */
export const wantedOrder = (stored, schedule) => {
  const order = withScheduleFields(stored);
  const series = schedule.series.get(order.series_id);
  if (!isUnstarted(order) || (order.series_id && !series)) return order;

  const day = workingDayOf(schedule.zone, order.scheduled_start);
  if (day < schedule.today) {
    const canReopen = order.cancel_reason === 'closed' && day >= correctableFrom(schedule.today);
    if (order.called_off && !canReopen) return order;
    return { ...order, ...statusFor(reasonToCallOff(order, day, schedule)) };
  }
  const ruled = series ? followingRule(order, series, day, schedule) : order;
  return {
    ...ruled,
    ...statusFor(reasonToCallOff(ruled, day, schedule)),
    ...staffingOf(ruled, ruled.usual_ids, day, schedule),
  };
};

/** The order that a series wants on a day, or null. A closed day has one too, so that it is counted. */
export const wantedOn = (series, day, schedule) => {
  if (day < schedule.today || !runsOn(series, day)) return null;
  const origin = { series_id: series.id, series_day: day };
  const ruled = ruledFieldsOf(series, day, schedule);
  const order = wantedOrder(
    {
      ...ruled,
      ...workOrders.initial(ruled),
      ...origin,
      id: jobKeyOf(origin),
      path: `workOrders/${jobKeyOf(origin)}`,
      created_by: series.created_by,
      ticket_id: null,
      assignee_ids: [],
      is_routine: true,
    },
    schedule,
  );
  return !order.called_off || order.cancel_reason === 'closed' ? order : null;
};
