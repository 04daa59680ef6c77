import { supplyListOf } from '#domain/kinds/supplyItems';
import { askedIn } from '#domain/reporting/supplies';
import { useUser } from '#hooks/account/useAccount';
import { useActions } from '#hooks/data/useActions';
import { useFollowedList, useHeldRecords, useLiveList } from '#hooks/data/useList';
import { useRecord } from '#hooks/data/useRecord';
import { openTicketsAt } from '#repositories/places';
import { openSupplyRequests, supplyDirectory, supplyItemOperations } from '#repositories/supplies';

export const useSupplyItems = () => {
  const list = useFollowedList(supplyDirectory);
  return { ...list, records: supplyListOf(list.records) };
};

export const useSupplyItemActions = () => useActions(supplyItemOperations);

export const useOpenSupplyRequests = () => useLiveList(openSupplyRequests);

/** By item, when it was last asked for at a job's building: by anyone, or on this phone and unsent. */
export const useSuppliesAsked = ({ client_id, site_id }) => {
  const guide = useRecord('guides', site_id).record;
  const held = useHeldRecords(openTicketsAt(useUser(), { client_id, site_id }));
  const asked = [...(guide?.supplies_asked ?? []), ...askedIn(held)].sort((a, b) => a.at - b.at);
  return new Map(asked.map(({ item_id, at }) => [item_id, at]));
};
