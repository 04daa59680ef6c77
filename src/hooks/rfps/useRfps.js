import { useActions } from '#hooks/data/useActions';
import { useChanges, useCount, useLiveList, usePagedList, useTotals } from '#hooks/data/useList';
import { bidOperations, bidsOn } from '#repositories/bids';
import { rfpFeed, rfpList, rfpOperations, stageTotals } from '#repositories/rfps';

export const useRfpChanges = () => useChanges(rfpFeed);

export const useRfps = (filters) => {
  useRfpChanges();
  return usePagedList(rfpList(filters));
};

export const useRfpCount = (filters) => useCount(rfpList(filters));
export const useStageTotals = (stage) => useTotals(stageTotals(stage));
export const useBids = (rfp) => useLiveList(bidsOn(rfp.path));
export const useRfpActions = () => useActions(rfpOperations);
export const useBidActions = () => useActions(bidOperations);
