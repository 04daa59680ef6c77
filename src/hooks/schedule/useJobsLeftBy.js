import { useMemo } from 'react';
import { jobsConcerning } from '#domain/schedule/impact';
import { useStable } from '#hooks/data/useSources';
import { useScheduledOrders } from './useJobs.js';

const UNSAVED = { path: 'absences/new', stand_in_id: null, covers: {} };
const JUST_DECIDED = { decided_at: Number.MAX_SAFE_INTEGER };

/** The jobs that an absence takes its person off, as they would be if it were saved now, unless it `isSaved`. */
export const useJobsLeftBy = (input, isSaved = false) => {
  const entered = useStable(input);
  const { orders, scheduleWith, ...state } = useScheduledOrders(entered, {
    person: entered.user_id,
  });
  const jobs = useMemo(() => {
    const absence = { ...UNSAVED, ...entered, ...(!isSaved && JUST_DECIDED) };
    const schedule = scheduleWith(absence);
    return jobsConcerning(absence, absence, orders, schedule).filter(
      ({ status, day, absent_ids }) =>
        status === 'scheduled' && day >= schedule.today && absent_ids.includes(absence.user_id),
    );
  }, [entered, isSaved, orders, scheduleWith]);
  return { ...state, jobs };
};
