import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { ListRow } from '#components/molecules/ListRow';
import { SearchField } from '#components/molecules/SearchField';
import { Segments } from '#components/molecules/Segments';
import { RecordList } from '#components/organisms/RecordList';
import { useAdminLog, usePendingDeletions } from '#hooks/admin/useAdmin';
import { useFilters } from '#hooks/app/useFilters';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { StaffList } from '#screens/App/Employees/StaffList';
import { Screen } from '#screens/App/Shared/Screen';
import { DeletionRequestCard } from './DeletionRequestCard.jsx';

const People = () => {
  const { t } = useTranslation('directory');
  const filtering = useFilters();
  return (
    <StaffList
      {...filtering}
      header={<SearchField label={t('searchStaff')} {...filtering.searchBox} />}
    />
  );
};

const LogEntry = ({ record: { action, actor_id, user_id, role, first_day, created_at } }) => {
  const { t } = useTranslation('admin');
  const nameOf = useNames();
  const format = useFormat();
  const facts = {
    actor: nameOf(actor_id),
    person: nameOf(user_id),
    day: first_day && format.calendarDate(first_day),
    role: role && t(`role.${role}`),
  };
  return (
    <Card>
      <ListRow
        icon="history"
        title={t(`logged.${action}`, facts)}
        detail={format.moment(created_at)}
      />
    </Card>
  );
};

const Log = () => {
  const { t } = useTranslation('admin');
  return (
    <RecordList
      list={useAdminLog()}
      Item={LogEntry}
      empty={{ icon: 'history', title: t('noLog.title'), body: t('noLog.body') }}
    />
  );
};

export const AdminScreen = ({ navigation }) => {
  const { t } = useTranslation('admin');
  const [view, setView] = useState('people');
  const requests = usePendingDeletions();
  const count = requests.records.length;
  const views = [
    { value: 'people', label: t('people') },
    { value: 'requests', label: count > 0 ? `${t('requests')} (${count})` : t('requests') },
    { value: 'log', label: t('log') },
  ];

  return (
    <Screen
      title={t('title')}
      actions={[
        {
          icon: 'import',
          label: t('import:staff.title'),
          onPress: () => navigation.navigate('StaffImport'),
        },
      ]}
      below={<Segments label={t('title')} options={views} value={view} onChange={setView} />}
      add={
        view === 'people' && {
          icon: 'invite',
          label: t('invite'),
          onPress: () => navigation.navigate('Invite'),
        }
      }
    >
      {view === 'people' && <People />}
      {view === 'requests' && (
        <RecordList
          list={requests}
          Item={DeletionRequestCard}
          empty={{ icon: 'privacy', title: t('noRequests.title'), body: t('noRequests.body') }}
        />
      )}
      {view === 'log' && <Log />}
    </Screen>
  );
};
