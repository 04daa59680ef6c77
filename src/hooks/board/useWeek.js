import { useMemo } from 'react';
import { entryOf } from '#domain/board/board';
import { isField } from '#domain/people/roles';
import { keepsAway } from '#domain/schedule/cover';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { daysOf } from '#domain/schedule/spans';
import { daysBetween } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useMinute } from '#hooks/app/useNow';
import { useLiveList } from '#hooks/data/useList';
import { useStable } from '#hooks/data/useSources';
import { useJobs } from '#hooks/schedule/useJobs';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';
import { absencesOf } from '#repositories/board';

const plannedTimeOf = ({ status, scheduled_start, scheduled_end }) =>
  status === 'cancelled' ? 0 : (scheduled_end ?? scheduled_start) - scheduled_start;

/** One person's `days`, each with its Board `entries`, the time `planned` and whether they are away. */
export const useWeek = (person, week) => {
  const span = useStable(week);
  const { jobs, schedule, ...reading } = useJobs(span, { person });
  const absences = useLiveList(absencesOf(person, span)).records;
  const [user, own, now] = [useUser(), useOwnOrders(), useMinute()];
  const days = useMemo(
    () =>
      [...daysOf(span)].map((day) => {
        const theirs = jobs.filter((job) => job.day === day);
        return {
          day,
          entries: theirs.map((job) => entryOf(job, schedule, now)),
          planned: theirs.reduce((sum, job) => sum + plannedTimeOf(job), 0),
          isAway: absences.some((absence) => keepsAway(absence, day)),
          // Field staff cannot read repeating jobs, and so have only the orders made so far.
          isTooFar: isField(user) && daysBetween(schedule.today, day) > DAYS_AHEAD,
        };
      }),
    [span, jobs, schedule, absences, user, now],
  );
  // One's own coming work is always on the phone.
  const isKept = person === user.id && span.first_day >= schedule.today && isField(user);
  const { isLoading, isPartial, hasFailed, refresh } = isKept ? own : reading;
  return { days, isLoading, isPartial, hasFailed, refresh };
};
