import { UNFINISHED_ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { dayAfter, spanFrom } from '#domain/schedule/spans';
import { chunksOf } from '#domain/shared/values';
import { shiftCalendarDate } from '#domain/time/calendar';
import { equalTo, mostValuesIn } from './filters.js';
import { irregularOrders, ordersIn } from './schedule.js';

const DAYS_WATCHED = 7;
// A phone may have only so many listeners, so a larger area is read as the whole company.
const MOST_SITES = 300;

export const daysAheadOf = (today) => spanFrom(dayAfter(today), DAYS_WATCHED);

const narrowed = (spec, values) => ({ ...spec, where: [...equalTo(values), ...spec.where] });

export const irregularAhead = ({ today, zone }) =>
  narrowed(ordersIn(daysAheadOf(today), zone), { is_routine: false });

export const leftFromYesterday = ({ today, zone }) =>
  narrowed(ordersIn(spanFrom(shiftCalendarDate(today, -1), 1), zone), {
    status: UNFINISHED_ORDER_STATUSES,
  });

const atSites = (siteIds) => (spec) => {
  if (!siteIds || siteIds.length > MOST_SITES) return spec;
  const groups = chunksOf(mostValuesIn(spec), siteIds.filter(Boolean));
  return [...groups, ...siteIds.filter((id) => id === null)].map((site_id) =>
    narrowed(spec, { site_id }),
  );
};

/**
 * What the Board listens to. No order is in two of the lists, so a change costs one read, and today's
 * hold nothing of other buildings. A day to come is worked out from the repeating jobs and from
 * everyone's irregular orders, since a clash may be with any of them.
 */
export const boardLists = ({ day, today, zone, siteIds }) => {
  if (day > today) return [irregularOrders(today, zone)];
  const beside = day === today ? [leftFromYesterday, irregularAhead] : [];
  return [ordersIn(spanFrom(day, 1), zone), ...beside.map((list) => list({ today, zone }))].flatMap(
    atSites(siteIds),
  );
};

export const absencesOf = (user_id, { first_day }) => ({
  path: 'absences',
  where: [...equalTo({ user_id }), ['last_day', '>=', first_day]],
  orderBy: ['last_day', 'asc'],
});
