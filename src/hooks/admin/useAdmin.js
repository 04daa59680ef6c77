import { useTranslation } from 'react-i18next';
import { useOnlineCall } from '#hooks/account/useAccount';
import { showToast } from '#hooks/app/useFeedback';
import { useLiveList, usePagedList } from '#hooks/data/useList';
import { adminLog, pendingDeletions, personnelList } from '#repositories/administration';

export const usePendingDeletions = () => useLiveList(pendingDeletions);

/** Each person's payroll id, by their id. For desk staff only. */
export const usePayrollIds = () =>
  new Map(useLiveList(personnelList).records.map(({ id, payroll_id }) => [id, payroll_id]));

export const useAdminLog = () => usePagedList(adminLog);

/** Gives `administer(action, personId, values)`, which also says whether an invitation went out. */
export const useAdminister = () => {
  const call = useOnlineCall();
  const { t } = useTranslation();
  return async (action, user_id, values = {}) => {
    const result = await call((backend) => backend.call('administer', { action, user_id, values }));
    if (result.mailProblem) showToast(t(`errors:${result.mailProblem}`), { icon: 'warning' });
    else if ('mailProblem' in result) showToast(t('admin:inviteSent'));
    return result;
  };
};
