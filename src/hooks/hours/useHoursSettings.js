import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useWorkspace } from '#context/WorkspaceContext';
import { SETTINGS_PATH, USUAL_SETTINGS, payPeriodOn } from '#domain/hours/payPeriods';
import { collectionOf, idOf } from '#domain/records/paths';
import { checkedPeriod } from '#domain/time/periods';
import { useOnlineCall } from '#hooks/account/useAccount';
import { useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useRecord } from '#hooks/data/useRecord';
import { useStable } from '#hooks/data/useSources';

/** The workweek and the usual pay period, with the `state` that `useRecord` gives. */
export const useHoursSettings = () => {
  const { state, record } = useRecord(collectionOf(SETTINGS_PATH), idOf(SETTINGS_PATH));
  return { state, settings: record ?? USUAL_SETTINGS };
};

const periodIn = (params = {}) => {
  try {
    return checkedPeriod(params);
  } catch {
    return null;
  }
};

/** The period that a screen shows: its link's, or else this pay period once that is known. */
export const usePayPeriod = () => {
  const { params } = useRoute();
  const [chosen, onChange] = useState(() => periodIn(params));
  const { state, settings } = useHoursSettings();
  const today = useCompanyToday();
  const periodOn = (day) => payPeriodOn(day, settings);
  const period = useStable(chosen ?? periodOn(today));
  return { period, periodOn, onChange, isKnown: Boolean(chosen) || state !== 'loading' };
};

/** Gives `manage(action, values)`. Whatever comes of it, screens then read their approvals again. */
export const useManageHours = () => {
  const call = useOnlineCall();
  const { uris } = useWorkspace();
  return (action, values) =>
    call((backend) =>
      backend
        .call('manageHours', { action, values })
        .finally(() => uris.invalidateQueries({ queryKey: ['whole', { approvals: {} }] })),
    );
};
