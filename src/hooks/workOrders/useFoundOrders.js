import { useMemo } from 'react';
import { orderNumberIn, placesNamedBy } from '#domain/jobs/finding';
import { useUser } from '#hooks/account/useAccount';
import { useWorkingDay } from '#hooks/app/useCompany';
import { usePagedList } from '#hooks/data/useList';
import { useClients, useSites } from '#hooks/directory/useDirectory';
import { mostPlacesFor, orderNumbered, startsFromToday } from '#repositories/workOrders';
import { useOrders } from './useWorkOrders.js';

const NOTHING = { records: [] };

/** The places that a search names, as filters, and how many were too many to ask for. */
const useNamedPlaces = (filters) => {
  const [user, clients, sites] = [useUser(), useClients().records, useSites().records];
  const { search, client, site } = filters;
  const named = search && placesNamedBy(search, { clients, sites }, { client, site });
  if (!named) return {};
  const asked = named.ids.slice(0, mostPlacesFor(user, filters));
  return asked.length === 0
    ? { isNowhere: true }
    : { places: { [named.filter]: asked }, leftOut: named.ids.length - asked.length };
};

/**
 * The Work Orders list. `from` is the day that it begins at, if any. A typed number finds its order
 * whatever the filters, and that one comes first, as `numbered`.
 */
export const useFoundOrders = (filters) => {
  const [user, today] = [useUser(), useWorkingDay()];
  const from = filters.from ?? (startsFromToday(filters) ? today : undefined);
  const { places, isNowhere, leftOut } = useNamedPlaces(filters);
  const inPlaces = useOrders({ ...filters, ...places, from });
  const number = orderNumberIn(filters.search ?? '');
  const byNumber = usePagedList(orderNumbered(user, number ?? 0), { isWanted: number !== null });

  const [numbered] = byNumber.records;
  const list = isNowhere ? NOTHING : inPlaces;
  const records = useMemo(
    () =>
      numbered ? [numbered, ...list.records.filter(({ id }) => id !== numbered.id)] : list.records,
    [numbered, list.records],
  );
  const state = isNowhere && number !== null ? byNumber : list;
  return { from, numbered, leftOut, list: { ...state, records } };
};
