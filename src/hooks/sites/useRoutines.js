import { isDeskStaff } from '#domain/people/roles';
import { outlookOf } from '#domain/schedule/outlook';
import { groupBy } from '#domain/shared/values';
import { useUser } from '#hooks/account/useAccount';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';

const mayBeAt = (site, { site_id, changes }) =>
  site_id === site.id || changes.some(({ values }) => values.site_id === site.id);

const fromSeries = (site, schedule) =>
  [...schedule.series.values()]
    .filter((series) => mayBeAt(site, series))
    .map((series) => outlookOf(series, schedule))
    .filter(({ rule, state }) => rule.site_id === site.id && state !== 'ended')
    .map((outlook) => ({ id: outlook.id, outlook, crewIds: outlook.rule.assignee_ids }));

const fromOrders = (site, orders) => {
  const repeating = orders.filter(({ site_id, series_id }) => series_id && site_id === site.id);
  return [...groupBy(repeating, ({ series_id }) => series_id)].map(([id, [order]]) => ({
    id,
    order,
    crewIds: order.usual_ids ?? order.assignee_ids,
  }));
};

/**
 * A site's repeating jobs, each with its regular `crewIds` and its series' `outlook`. Field staff
 * cannot read series, so theirs have their own next `order` instead.
 */
export const useRoutines = (site) => {
  const { schedule } = useSchedule();
  const { records } = useOwnOrders();
  return isDeskStaff(useUser()) ? fromSeries(site, schedule) : fromOrders(site, records);
};
