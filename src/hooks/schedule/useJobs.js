import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { isDeskStaff } from '#domain/people/roles';
import { asJobs, jobsIn } from '#domain/schedule/jobs';
import { withScheduleFields } from '#domain/schedule/ownChanges';
import { earliestOf, isInSpan } from '#domain/schedule/spans';
import { wantedOrder } from '#domain/schedule/wanted';
import { differingFields, uniqueById } from '#domain/shared/values';
import { shiftCalendarDate } from '#domain/time/calendar';
import { stateOfAll } from '#hooks/data/listState';
import { useHeldRecords, useLiveList } from '#hooks/data/useList';
import {
  irregularOrders,
  ordersBegunOn,
  ordersIn,
  ordersOfSeries,
  ordersOn,
} from '#repositories/schedule';
import { useSchedule } from './useSchedule.js';

const useListIf = (isWanted, spec) => {
  const list = useLiveList(spec, { isWanted });
  return isWanted ? list : { records: list.records };
};

/**
 * What `useSchedule` gives, with the `orders` from which a span's jobs are worked out. From today
 * on, desk staff read only those that their series would not foresee. A screen that is about one
 * `person` or one `series` says so, and is spared what everyone else has begun tonight.
 */
export const useScheduledOrders = (span, { person, series } = {}) => {
  const { user } = useWorkspace();
  const isDesk = isDeskStaff(user);
  const known = useSchedule();
  const { zone, today } = known.schedule;
  const before = { ...span, last_day: earliestOf([span.last_day, shiftCalendarDate(today, -1)]) };
  const isAhead = isDesk && span.last_day >= today;

  const plain = useListIf(
    !series && (!isDesk || span.first_day < today),
    isDesk ? ordersIn(before, zone, person) : ordersIn(span, zone, user.id),
  );
  const todays = useListIf(
    isDesk && !series && isInSpan(span, today),
    person ? ordersOn(today, zone, person) : ordersBegunOn(today, zone),
  );
  const irregular = useListIf(
    isAhead || Boolean(series),
    series ? ordersOfSeries(today, zone, series) : irregularOrders(today, zone),
  );
  const held = useHeldRecords(ordersIn(span, zone));
  const orders = useMemo(
    () => uniqueById([...held, ...irregular.records]),
    [held, irregular.records],
  );
  const state = stateOfAll([known, plain, todays, irregular]);
  return { ...known, ...state, orders, isKnown: known.isKnown && !state.isLoading };
};

/** The Jobs of some working days, made or not: everyone's, or one `person`'s. Field staff get their own. */
export const useJobs = ({ first_day, last_day }, { person } = {}) => {
  const { orders, schedule, isKnown, ...state } = useScheduledOrders(
    { first_day, last_day },
    { person },
  );
  const jobs = useMemo(() => {
    const span = { first_day, last_day };
    const all = isKnown
      ? jobsIn(span, orders, schedule)
      : asJobs(orders.map(withScheduleFields), span, schedule);
    return person ? all.filter(({ assignee_ids }) => assignee_ids.includes(person)) : all;
  }, [first_day, last_day, person, orders, schedule, isKnown]);
  return { ...state, schedule, jobs };
};

/** Orders as they will be once the server has caught up with the schedule. */
export const useAsScheduled = (orders) => {
  const { schedule, isKnown } = useSchedule();
  if (!isKnown) return orders;
  return orders.map((order) => {
    const wanted = wantedOrder(order, schedule);
    return differingFields(withScheduleFields(order), wanted).length > 0 ? wanted : order;
  });
};
