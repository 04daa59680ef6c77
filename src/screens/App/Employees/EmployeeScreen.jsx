import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { canFileAbout } from '#domain/files/access';
import { isDeskStaff, isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useRecord } from '#hooks/data/useRecord';
import { useNames } from '#hooks/directory/useDirectory';
import { useRfps } from '#hooks/rfps/useRfps';
import { AccountControls } from '#screens/App/Admin/AccountControls';
import { LinkedFiles } from '#screens/App/Files/LinkedFiles';
import { LinkedJobs } from '#screens/App/Jobs/LinkedJobs';
import { JoiningCallout } from '#screens/App/Joining/JoiningCallouts';
import { RfpCard } from '#screens/App/Rfps/RfpCard';
import { LeftJobsCallout, PersonAbsences } from '#screens/App/Schedule/PersonCover';
import { Avatar } from '#screens/App/Shared/Avatar';
import { ContactRows } from '#screens/App/Shared/ContactRows';
import { Heading } from '#screens/App/Shared/Heading';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';
import { SupervisedSites } from '#screens/App/Sites/SupervisedSites';

const OpenWork = ({ person }) => {
  const { t } = useTranslation('directory');
  const rfps = useRfps({ stage: 'open', owner: person.id });
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t(person.active ? 'openWork' : 'workToReassign')}
      </Text>
      <LinkedJobs
        filters={{ assignee: person.id, status: 'unfinished' }}
        emptyText={t('noneOpen')}
      />
      {rfps.records.length > 0 && <ShortList title={t('rfps:title')} list={rfps} Item={RfpCard} />}
    </>
  );
};

const Details = ({ person }) => {
  const { t } = useTranslation('admin');
  const navigation = useNavigation();
  const isDesk = isDeskStaff(useUser());
  const payrollId = useRecord('personnel', isDesk ? person.id : null).record?.payroll_id;
  return (
    <RowGroup>
      {(person.phone || person.email) && <ContactRows contact={person} />}
      {isDesk && person.username && (
        <ListRow icon="key" label={t('account:username')} title={person.username} />
      )}
      {payrollId && <ListRow icon="position" label={t('payrollId')} title={payrollId} />}
      {isDesk && person.active && isManager(person) && <SupervisedSites person={person} />}
      {isDesk && (
        <ListRow
          icon="calendar"
          title={t('board:week.theirs')}
          onPress={() => navigation.navigate('Week', { person: person.id })}
        />
      )}
    </RowGroup>
  );
};

const Employee = ({ person }) => {
  const { t } = useTranslation('directory');
  const user = useUser();
  const nameOf = useNames();
  const state = person.active ? 'active' : 'inactive';
  return (
    <Screen title={t('employee')}>
      <Page>
        <Heading
          leading={<Avatar id={person.id} size={72} />}
          title={nameOf(person.id)}
          below={person.position}
        >
          {!person.erased && <Pill state="open" label={t(`role.${person.role}`)} />}
          <Pill state={state} label={t(state)} />
        </Heading>
        {isManager(user) && !person.active && <LeftJobsCallout person={person} />}
        {!person.erased && (
          <>
            <JoiningCallout person={person} />
            <Details person={person} />
            {canFileAbout(user, person.id) && (
              <LinkedFiles
                title={t('files:staff.ofPerson')}
                filters={{ folder: 'person', owner: person.id }}
              />
            )}
            <AccountControls person={person} />
          </>
        )}
        {isManager(user) && person.active && <PersonAbsences person={person} />}
        {isManager(user) && <OpenWork person={person} />}
      </Page>
    </Screen>
  );
};

export const EmployeeScreen = ({ route }) => (
  <RecordGate collection="profiles" id={route.params.id}>
    {(person) => <Employee person={person} />}
  </RecordGate>
);
