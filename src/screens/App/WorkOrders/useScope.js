import { useTranslation } from 'react-i18next';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { canChangeOnward } from '#domain/jobs/permissions';
import { useUser } from '#hooks/account/useAccount';

/** Gives `scopeOf(order)`: "one" or "onward", asked only of a repeating job, or nothing if dismissed. */
export const useScope = () => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const ask = useSheet();
  const options = [
    { value: 'one', icon: 'order', label: t('scope.one') },
    { value: 'onward', icon: 'renew', label: t('scope.onward'), detail: t('scope.onwardHint') },
  ];
  return async (order) => {
    if (!canChangeOnward(user, order)) return 'one';
    const picked = await ask(PickerSheet, { title: t('scope.title'), options });
    return picked?.value;
  };
};
