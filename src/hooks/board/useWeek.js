import { useMemo } from 'react';
import { entryOf } from '#domain/board/board';
import { keepsAway } from '#domain/schedule/cover';
import { daysOf } from '#domain/schedule/spans';
import { useMinute } from '#hooks/app/useNow';
import { useLiveList } from '#hooks/data/useList';
import { useStable } from '#hooks/data/useSources';
import { useJobs } from '#hooks/schedule/useJobs';
import { absencesOf } from '#repositories/board';

const plannedTimeOf = ({ status, scheduled_start, scheduled_end }) =>
  status === 'cancelled' ? 0 : (scheduled_end ?? scheduled_start) - scheduled_start;

/** One person's `days`, each with its Board `entries`, the time `planned` and whether they are away. */
export const useWeek = (person, week) => {
  const span = useStable(week);
  const { jobs, schedule, ...reading } = useJobs(span, { person });
  const absences = useLiveList(absencesOf(person, span)).records;
  const now = useMinute();
  const days = useMemo(
    () =>
      [...daysOf(span)].map((day) => {
        const theirs = jobs.filter((job) => job.day === day);
        return {
          day,
          entries: theirs.map((job) => entryOf(job, schedule, now)),
          planned: theirs.reduce((sum, job) => sum + plannedTimeOf(job), 0),
          isAway: absences.some((absence) => keepsAway(absence, day)),
        };
      }),
    [span, jobs, schedule, absences, now],
  );
  return { ...reading, days };
};
