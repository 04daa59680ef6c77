import { useMemo } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { isDeskStaff } from '#domain/people/roles';
import { scheduleOf } from '#domain/schedule/schedule';
import { MINUTE } from '#domain/time/durations';
import { useCompanyZone } from '#hooks/app/useCompany';
import { useAsTimePasses } from '#hooks/app/useNow';
import { stateOfAll } from '#hooks/data/listState';
import { useActions } from '#hooks/data/useActions';
import { useKeptList } from '#hooks/data/useList';
import { clientDirectory } from '#repositories/clients';
import { staffDirectory } from '#repositories/profiles';
import {
  absenceDirectory,
  absenceOperations,
  closureDirectory,
  closureOperations,
  seriesDirectory,
  seriesOperations,
} from '#repositories/schedule';
import { siteDirectory } from '#repositories/sites';

// Working days begin on a quarter of an hour in every zone.
const STEP = 15 * MINUTE;
const useRoughTime = () => useAsTimePasses((now) => Math.floor(now / STEP) * STEP);

export const useSeriesList = () => useKeptList(seriesDirectory);
export const useAbsences = () => useKeptList(absenceDirectory(useRoughTime()));
const useClosures = () => useKeptList(closureDirectory(useRoughTime()));

export const useSeriesActions = () => useActions(seriesOperations);
export const useAbsenceActions = () => useActions(absenceOperations);
export const useClosureActions = () => useActions(closureOperations);

const isWhole = ({ isLoading, isPartial, hasFailed }) => !isLoading && !isPartial && !hasFailed;

const useViews = ([series, absences, closures, staff, clients, sites], hasAllStaff) => {
  const zone = useCompanyZone();
  const now = useRoughTime();
  return useMemo(() => {
    const records = [...series, ...absences, ...closures, ...staff, ...clients, ...sites];
    return {
      schedule: scheduleOf(records, { zone, now, hasAllStaff }),
      scheduleWith: (...versions) => {
        const byPath = new Map([...records, ...versions].map((record) => [record.path, record]));
        return scheduleOf([...byPath.values()], { zone, now, hasAllStaff });
      },
    };
  }, [series, absences, closures, staff, clients, sites, zone, now, hasAllStaff]);
};

/**
 * The `schedule` with unsent changes laid over it, and `scheduleWith(...records)`, for more. Until
 * it `isKnown`, which for field staff is never, orders are to be taken as the server stored them.
 */
export const useSchedule = () => {
  const isDesk = isDeskStaff(useWorkspace().user);
  const staff = useKeptList(staffDirectory);
  const lists = [
    useSeriesList(),
    useAbsences(),
    useClosures(),
    staff,
    useKeptList(clientDirectory),
    useKeptList(siteDirectory),
  ];
  const views = useViews(
    lists.map(({ records }) => records),
    isWhole(staff),
  );
  const state = stateOfAll(isDesk ? lists : []);
  return { ...views, ...state, isKnown: isDesk && isWhole(state) };
};
