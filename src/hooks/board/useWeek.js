import { entryOf } from '#domain/board/board';
import { plannedLengthOf } from '#domain/jobs/orderTimes';
import { isField } from '#domain/people/roles';
import { jobKeyOf, keepsAway } from '#domain/schedule/cover';
import { asJobs } from '#domain/schedule/jobs';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { daysOf } from '#domain/schedule/spans';
import { sumOf } from '#domain/shared/sums';
import { shiftCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useMinute } from '#hooks/app/useNow';
import { useLiveList } from '#hooks/data/useList';
import { useStable } from '#hooks/data/useSources';
import { useJobs } from '#hooks/schedule/useJobs';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';
import { absencesOf } from '#repositories/board';
import { useOwnJobsAhead } from './useOwnJobsAhead.js';

const plannedTimeOf = (job) => (job.status === 'cancelled' ? 0 : plannedLengthOf(job));

// An order may have been made since the server was asked.
const withUnmade = (jobs, orders) => {
  const made = new Set(jobs.map(jobKeyOf));
  return [...jobs, ...orders.filter((order) => !made.has(jobKeyOf(order)))];
};

/** One person's `days`, each with its Board `entries`, the time `planned` and whether they are away. */
export const useWeek = (person, week) => {
  const span = useStable(week);
  const { jobs, schedule, ...reading } = useJobs(span, { person });
  const absences = useLiveList(absencesOf(person, span)).records;
  const [user, own, now] = [useUser(), useOwnOrders(), useMinute()];
  // Field staff cannot read repeating jobs, so beyond the orders made so far they ask the server.
  const lastMade = isField(user) ? shiftCalendarDate(schedule.today, DAYS_AHEAD) : span.last_day;
  const { orders: ahead, ...asking } = useOwnJobsAhead(span, span.last_day > lastMade);
  const all = ahead ? asJobs(withUnmade(jobs, ahead), span, schedule) : jobs;
  const days = [...daysOf(span)].map((day) => {
    const theirs = all.filter((job) => job.day === day);
    return {
      day,
      entries: theirs.map((job) => entryOf(job, schedule, now)),
      planned: sumOf(theirs, plannedTimeOf),
      isAway: absences.some((absence) => keepsAway(absence, day)),
      isTooFar: !ahead && day > lastMade,
    };
  });
  // One's own coming work is always on the phone.
  const isKept = person === user.id && span.first_day >= schedule.today && isField(user);
  const { isLoading, isPartial, hasFailed, refresh } = isKept ? own : reading;
  return {
    ...{ days, isPartial, hasFailed, refresh },
    isLoading: isLoading || asking.isLoading,
    lookAhead: asking.retry,
  };
};
