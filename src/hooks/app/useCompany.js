import { useApp } from '#context/AppContext';
import { workingDayOf } from '#domain/time/workingDays';
import { useAsTimePasses } from './useNow.js';

export const useCompanyZone = () => useApp().services.company.zone;

/** The working day that it is now. */
export const useWorkingDay = () => {
  const zone = useCompanyZone();
  return useAsTimePasses((now) => workingDayOf(zone, now));
};
