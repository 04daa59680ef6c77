import { useMemo } from 'react';
import { countedResults } from '#domain/inspections/scores';
import { useActions } from '#hooks/data/useActions';
import { useFollowedList, useHeldRecords, useLiveList, usePagedList } from '#hooks/data/useList';
import { inspectionOperations, inspectionsAt, scorecardsAt } from '#repositories/inspections';

export const useInspections = (place, paging) =>
  usePagedList({ ...inspectionsAt(place), ...paging });

/** A list of the Results at a place, each with its `site_id`. Unsent inspections are among them. */
export const useResults = (place) => {
  // Every building's are too many to read again at each look.
  const isEverywhere = !place.site_id && !place.client_id;
  const followed = useFollowedList(scorecardsAt(place), { isWanted: isEverywhere });
  const live = useLiveList(scorecardsAt(place), { isWanted: !isEverywhere });
  const scorecards = isEverywhere ? followed : live;
  const held = useHeldRecords(inspectionsAt(place));
  const records = useMemo(
    () => countedResults(scorecards.records, held),
    [held, scorecards.records],
  );
  return { ...scorecards, records };
};

export const useInspectionActions = () => useActions(inspectionOperations);
