import { useMemo } from 'react';
import { longWeeksWith, workweeksAround } from '#domain/hours/forecast';
import { workedDaysIn } from '#domain/hours/queries';
import { candidatesFor } from '#domain/schedule/availability';
import { asJob } from '#domain/schedule/jobs';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { withScheduleFields } from '#domain/schedule/ownChanges';
import { dayBefore, earliestOf, latestOf, spanFrom } from '#domain/schedule/spans';
import { unique } from '#domain/shared/values';
import { SECOND } from '#domain/time/durations';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useHasLasted } from '#hooks/app/useHasLasted';
import { useLiveList } from '#hooks/data/useList';
import { useStaff } from '#hooks/directory/useDirectory';
import { useHoursSettings } from '#hooks/hours/useHoursSettings';
import { leftFromYesterday } from '#repositories/board';
import { lastDoneAt } from '#repositories/schedule';
import { useJobs } from './useJobs.js';

/** The Jobs of a span. One that begins today also has last night's that are not finished. */
const useJobsRunningIn = (span) => {
  const { jobs, schedule, isLoading } = useJobs(span);
  const isWanted = span.first_day === schedule.today;
  const left = useLiveList(leftFromYesterday(schedule), { isWanted });
  const all = useMemo(() => {
    const running = left.records.map((order) => asJob(withScheduleFields(order), schedule));
    return isWanted ? [...running, ...jobs] : jobs;
  }, [isWanted, jobs, left.records, schedule]);
  return { jobs: all, schedule, isLoading: isLoading || (isWanted && left.isLoading) };
};

/**
 * The active staff as Candidates for some jobs, the best first. Clashes and overtime are looked for
 * over two weeks. Rows would move under the finger, so it is null while their sources load, though
 * it does not wait for a weak signal.
 */
export const useCandidates = (wanted) => {
  const today = useWorkingDay();
  const days = wanted.map(({ day }) => day);
  const { first_day, last_day } = spanFrom(earliestOf(days) ?? today, DAYS_AHEAD);
  const span = { first_day, last_day: earliestOf([last_day, latestOf(days) ?? today]) };
  const { week_starts_on } = useHoursSettings().settings;
  const weeks = workweeksAround(span, week_starts_on);
  const worked = useLiveList(workedDaysIn(weeks));
  const { jobs, schedule, ...running } = useJobsRunningIn({
    ...weeks,
    first_day: earliestOf([first_day, latestOf([today, dayBefore(weeks.first_day)])]),
  });

  const sites = unique(wanted.flatMap(({ site_id }) => site_id ?? []));
  const done = useLiveList(lastDoneAt(sites), { isWanted: sites.length > 0 });
  const [history, workedDays, people] = [done.records, worked.records, useStaff().records];
  const isLoading = running.isLoading || worked.isLoading || (sites.length > 0 && done.isLoading);
  const isWaiting = !useHasLasted(isLoading, 2 * SECOND) && isLoading;
  const candidates = useMemo(() => {
    if (isWaiting) return null;
    const soon = wanted.filter(({ day }) => day <= last_day);
    const longWeeks = longWeeksWith(soon, people, {
      ...schedule,
      jobs,
      workedDays,
      week_starts_on,
    });
    return candidatesFor(wanted, people, { jobs, history, schedule, longWeeks });
  }, [isWaiting, wanted, people, jobs, workedDays, history, schedule, last_day, week_starts_on]);
  return { candidates, schedule };
};
