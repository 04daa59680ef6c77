import { activeCrewOf, standingJobsAt } from '#domain/inspections/building';
import { PLAIN_SCOPE } from '#domain/inspections/plainScope';
import { areasFrom } from '#domain/inspections/sheet';
import { scopeAt } from '#domain/scope/building';
import { useUser } from '#hooks/account/useAccount';
import { useHeldRecords } from '#hooks/data/useList';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { lastOrdersAt } from '#repositories/places';

const firstFilled = (lists) => lists.find(({ length }) => length > 0) ?? [];

/**
 * The areas and crew that an inspection begins with, or null while they are being read. They are
 * those of the `visit` that is inspected, or else the building's.
 */
export const useBlankInspection = (site, visit) => {
  const { schedule, isLoading } = useSchedule();
  // What the phone holds is enough, since this only proposes a crew.
  const last = useHeldRecords(lastOrdersAt(useUser(), { site_id: site.id })).slice(0, 1);
  if (isLoading) return null;
  const jobs = standingJobsAt(site.id, schedule);
  const checklist = scopeAt(site.id, [...schedule.series.values()], schedule.today);
  const visits = visit ? [visit] : [];
  return {
    areas: firstFilled([...visits, { title: site.name, checklist }, PLAIN_SCOPE].map(areasFrom)),
    crew_ids: firstFilled([visits, jobs, last].map((some) => activeCrewOf(some, schedule))),
  };
};
