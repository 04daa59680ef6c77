import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Deferred } from '#components/atoms/Deferred';
import { IconButton } from '#components/atoms/IconButton';
import { Medallion } from '#components/atoms/Medallion';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup, Section } from '#components/molecules/Section';
import { MOST_CONTACTS } from '#domain/directory/contacts';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useSites } from '#hooks/directory/useDirectory';
import { LinkedFiles } from '#screens/App/Files/LinkedFiles';
import { ClientScores } from '#screens/App/Inspections/PlaceScores';
import { ClientJobs } from '#screens/App/Jobs/LinkedJobs';
import { DirectionsButton } from '#screens/App/Jobs/PlaceGroup';
import { ClientRfps } from '#screens/App/Rfps/ClientRfps';
import { ContactRows } from '#screens/App/Shared/ContactRows';
import { Heading } from '#screens/App/Shared/Heading';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';

const Contacts = ({ client, canEdit }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const { contact_name, phone, email, contacts } = client;
  const hasMain = Boolean(contact_name || phone || email);
  const openForm = (index) => navigation.navigate('ContactForm', { id: client.id, index });

  return (
    <Section
      title={t('contacts')}
      action={
        canEdit && contacts.length < MOST_CONTACTS && { label: t('addContact'), onPress: openForm }
      }
    >
      {(hasMain || contacts.length === 0) && (
        <Card>
          <ListRow
            icon="person"
            title={hasMain ? (contact_name ?? client.name) : t('noContacts')}
            detail={hasMain && t('mainContact')}
          />
          <ContactRows contact={client} />
        </Card>
      )}
      {contacts.map((contact, index) => (
        <Card key={index}>
          <ListRow
            icon="person"
            title={contact.name}
            detail={contact.position}
            aside={
              canEdit && (
                <IconButton icon="edit" label={t('editContact')} onPress={() => openForm(index)} />
              )
            }
          />
          <ContactRows contact={contact} />
        </Card>
      ))}
    </Section>
  );
};

const Client = ({ client }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const canEdit = isDeskStaff(useUser());
  const sites = useSites().records.filter(
    (site) => site.client_id === client.id && (canEdit || !site.archived),
  );
  const [onlySite, anotherSite] = sites.filter((site) => !site.archived);
  const edit = {
    icon: 'edit',
    label: t('editClient'),
    onPress: () => navigation.navigate('ClientForm', { id: client.id }),
  };

  return (
    <Screen title={t('client')} actions={[canEdit && edit]}>
      <Page>
        <NoticesAbout path={client.path} />
        <Heading leading={<Medallion name={client.name} size={56} />} title={client.name}>
          {client.archived && <Pill icon="archive" label={t('archived')} />}
        </Heading>
        {client.notes && <Text selectable>{client.notes}</Text>}
        <Contacts client={client} canEdit={canEdit} />
        {canEdit && <ClientScores client={client} />}
        <RowGroup
          title={t('sites')}
          action={
            canEdit && {
              label: t('addSite'),
              onPress: () => navigation.navigate('SiteForm', { client: client.id }),
            }
          }
        >
          {sites.map((site) => (
            <ListRow
              key={site.id}
              icon={site.archived ? 'archive' : 'site'}
              label={site.archived && t('archived')}
              title={site.name}
              detail={site.address}
              aside={<DirectionsButton site={site} />}
              onPress={() => navigation.navigate('Site', { id: site.id })}
            />
          ))}
          {sites.length === 0 && <ListRow icon="site" title={t('noSites')} />}
        </RowGroup>
        <Deferred>
          <ClientJobs
            client={client}
            emptyText={t('noneYet')}
            prefill={
              !client.archived && {
                client: client.id,
                site: anotherSite ? undefined : onlySite?.id,
              }
            }
          />
          {canEdit && <ClientRfps client={client} />}
          <LinkedFiles filters={{ client: client.id }} />
        </Deferred>
      </Page>
    </Screen>
  );
};

export const ClientScreen = ({ route }) => (
  <RecordGate collection="clients" id={route.params.id}>
    {(client) => <Client client={client} />}
  </RecordGate>
);
