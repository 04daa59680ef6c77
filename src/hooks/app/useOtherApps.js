import { useApp } from '#context/AppContext';
import { mapValues } from '#domain/shared/values';
import { useAttempt } from './useFeedback.js';

/** The dialler, mail, maps and system settings. */
export const useOtherApps = () => {
  const attempt = useAttempt();
  return mapValues(useApp().services.otherApps, (open) => (target) => attempt(() => open(target)));
};
