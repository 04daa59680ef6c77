import { useTranslation } from 'react-i18next';
import { SearchField } from '#components/molecules/SearchField';
import { useFilters } from '#hooks/app/useFilters';
import { Screen } from '#screens/App/Shared/Screen';
import { StaffList } from './StaffList.jsx';

export const EmployeesScreen = () => {
  const { t } = useTranslation('directory');
  const filtering = useFilters();
  return (
    <Screen
      title={t('employees')}
      below={<SearchField label={t('searchStaff')} {...filtering.searchBox} />}
    >
      <StaffList {...filtering} />
    </Screen>
  );
};
