import { remembering } from '../shared/remembering.js';
import { shiftCalendarDate } from '../time/calendar.js';
import { workingDayStart } from '../time/workingDays.js';
import { nextDaysOf, ruleOn, runningDays, withoutHistory } from './rules.js';
import { dayAfter } from './spans.js';
import { archivedPlacesOf, wantedOn, wantedOrder } from './wanted.js';

export const DAYS_AHEAD = 14;

/** What the daily sweep notes on a series. Phones are not told, or each would read every series daily. */
export const PROGRESS_FIELDS = ['made_days', 'next_at'];

const horizonOf = remembering((today) => shiftCalendarDate(today, DAYS_AHEAD));

/** For a day that a series runs on. Once its `next_at` has passed, the sweep has made more than it lists. */
export const hasOrderOn = ({ made_days, next_at }, day, { today, now }) =>
  made_days.includes(day) || (Boolean(next_at) && next_at <= now && day < horizonOf(today));

/** Archiving ends a series, so that restoring its building later starts nothing by itself. */
export const endingAtArchive = (series, schedule) => {
  const { today, now } = schedule;
  const hasEnded = series.ends_on !== null && series.ends_on < today;
  if (hasEnded || archivedPlacesOf(ruleOn(series, today), schedule).length === 0) return {};
  return { ends_on: shiftCalendarDate(today, -1), ending: { at: now, reason: 'client' } };
};

/** A series has its orders for `DAYS_AHEAD`, and always its next one, however far off. */
const lackingOrders = (series, orders, schedule) => {
  const { today, now } = schedule;
  const horizon = horizonOf(today);
  const byDay = new Map(orders.map((order) => [order.series_day, order]));
  const lacking = [];
  let hasNext = false;
  for (const day of runningDays(series, today)) {
    if (day > horizon && hasNext) break;
    const made = byDay.get(day);
    const order = made ? wantedOrder(made, schedule) : wantedOn(series, day, schedule);
    if (!order || order.due_at < now) continue;
    const stands = order.status === 'scheduled';
    if (!made && (day <= horizon || stands)) lacking.push(order);
    // Today's will be over before the next sweep.
    hasNext ||= stands && day > today;
  }
  return lacking;
};

/** The orders that a series is `lacking` beside its coming `orders`, and its `fields` once they are made. */
export const progressOf = (series, orders, schedule) => {
  const { today, zone } = schedule;
  const lacking = lackingOrders(series, orders, schedule);
  const days = [...orders, ...lacking].map(({ series_day }) => series_day);
  const goesOn = nextDaysOf(series, dayAfter(today)).length > 0;
  return {
    lacking,
    fields: {
      ...withoutHistory(series, today),
      made_days: days.filter((day) => day >= today).sort(),
      next_at: goesOn ? workingDayStart(zone, dayAfter(today)) : null,
    },
  };
};
