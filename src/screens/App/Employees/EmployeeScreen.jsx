import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { Page } from '#components/molecules/Page';
import { isAdmin, isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useNames } from '#hooks/directory/useDirectory';
import { useRfps } from '#hooks/rfps/useRfps';
import { AccountControls } from '#screens/App/Admin/AccountControls';
import { LinkedJobs } from '#screens/App/Jobs/LinkedJobs';
import { RfpCard } from '#screens/App/Rfps/RfpsScreen';
import { Avatar } from '#screens/App/Shared/Avatar';
import { ContactRows } from '#screens/App/Shared/ContactRows';
import { Heading } from '#screens/App/Shared/Heading';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';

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
        {!person.erased && (
          <Card>
            <ContactRows contact={person} />
          </Card>
        )}
        {isAdmin(user) && !person.erased && <AccountControls person={person} />}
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
