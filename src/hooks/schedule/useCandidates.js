import { useMemo } from 'react';
import { candidatesFor } from '#domain/schedule/availability';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { earliestOf, latestOf, spanFrom } from '#domain/schedule/spans';
import { unique } from '#domain/shared/values';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useLiveList } from '#hooks/data/useList';
import { useStaff } from '#hooks/directory/useDirectory';
import { lastDoneAt } from '#repositories/schedule';
import { useJobs } from './useJobs.js';

/** The active staff as Candidates for some jobs, the best first. Clashes are looked for over two weeks. */
export const useCandidates = (wanted) => {
  const today = useWorkingDay();
  const days = wanted.map(({ day }) => day);
  const { first_day, last_day } = spanFrom(earliestOf(days) ?? today, DAYS_AHEAD);
  const span = { first_day, last_day: earliestOf([last_day, latestOf(days) ?? today]) };
  const { jobs, schedule, isLoading } = useJobs(span);

  const sites = unique(wanted.flatMap(({ site_id }) => site_id ?? []));
  const done = useLiveList(lastDoneAt(sites), { isWanted: sites.length > 0 });
  const [history, staff] = [done.records, useStaff().records];
  const candidates = useMemo(() => {
    const people = staff.filter(({ active }) => active);
    return candidatesFor(wanted, people, { jobs, history, schedule });
  }, [wanted, staff, jobs, history, schedule]);
  return { candidates, schedule, isLoading: isLoading || (sites.length > 0 && done.isLoading) };
};
