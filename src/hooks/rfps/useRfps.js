import { useActions } from '#hooks/data/useActions';
import { useCount, useFollowedList, usePagedList, useTotals } from '#hooks/data/useList';
import { bidOperations, bidsOn } from '#repositories/bids';
import { rfpList, rfpOperations, stageTotals } from '#repositories/rfps';

export const useRfps = (filters) => usePagedList(rfpList(filters));
export const useRfpCount = (filters) => useCount(rfpList(filters));
export const useStageTotals = (stage) => useTotals(stageTotals(stage));
export const useBids = (rfp) => useFollowedList(bidsOn(rfp.path));
export const useRfpActions = () => useActions(rfpOperations);
export const useBidActions = () => useActions(bidOperations);
