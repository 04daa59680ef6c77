import { isDeskStaff } from '#domain/people/roles';
import { localMidnightOf } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useToday } from '#hooks/app/useNow';
import { useHeldRecords, usePagedList } from '#hooks/data/useList';
import { lastOrdersAt, nextOrdersAt, openTicketsAt } from '#repositories/places';

// Field staff's phones already hold all the unfinished work that they may see.
const useUnfinished = (spec) => {
  const isWanted = isDeskStaff(useUser());
  const paged = usePagedList(spec, { isWanted });
  const records = useHeldRecords(spec);
  return isWanted ? paged : { records };
};

export const useNextOrders = (place, paging) =>
  useUnfinished({ ...nextOrdersAt(useUser(), place, localMidnightOf(useToday())), ...paging });

export const useLastOrders = (place, paging, options) =>
  usePagedList({ ...lastOrdersAt(useUser(), place), ...paging }, options);

export const useOpenTickets = (place, paging) =>
  useUnfinished({ ...openTicketsAt(useUser(), place), ...paging });

/** The next orders and then, if those do not fill a page, the last. */
export const useNearestOrders = (place, paging) => {
  const next = useNextOrders(place, paging);
  const isWanted = !next.isLoading && !next.hasFailed && next.records.length < paging.limit;
  const last = useLastOrders(place, paging, { isWanted });
  return isWanted ? { ...last, records: [...next.records, ...last.records] } : next;
};
