import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Deferred } from '#components/atoms/Deferred';
import { Row } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Pill } from '#components/atoms/Pill';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { usePlace } from '#hooks/directory/useDirectory';
import { SiteScores } from '#screens/App/Inspections/PlaceScores';
import { DirectionsButton } from '#screens/App/Jobs/PlaceGroup';
import { Heading } from '#screens/App/Shared/Heading';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { GuideRow } from './GuideLinks.jsx';
import { SiteFiles } from './SiteFiles.jsx';
import { SiteRoutines } from './SiteRoutines.jsx';
import { SiteWork } from './SiteWork.jsx';
import { SupervisorRow, useSupervisor } from './SupervisorRow.jsx';

const NewWork = ({ site }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const opening = (form) => () =>
    navigation.navigate(form, { client: site.client_id, site: site.id });
  return (
    <Row wrap>
      <Button
        grow
        kind="outline"
        icon="add"
        label={t('tickets:new')}
        onPress={opening('TicketForm')}
      />
      <Button
        grow
        kind="outline"
        icon="add"
        label={t('workOrders:new')}
        onPress={opening('OrderForm')}
      />
    </Row>
  );
};

const Site = ({ site }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const canEdit = isDeskStaff(useUser());
  const { client } = usePlace(site);
  const supervisor = useSupervisor(site);
  const edit = () => navigation.navigate('SiteForm', { id: site.id });

  return (
    <Screen
      title={t('site')}
      actions={[canEdit && { icon: 'edit', label: t('editSite'), onPress: edit }]}
    >
      <Page>
        <NoticesAbout path={site.path} />
        <Heading leading={<Medallion icon="site" size={56} />} title={site.name}>
          {site.archived && <Pill icon="archive" label={t('archived')} />}
        </Heading>
        <RowGroup>
          <ListRow
            icon="site"
            label={t('address')}
            title={site.address}
            aside={<DirectionsButton site={site} />}
          />
          {supervisor && <SupervisorRow supervisor={supervisor} />}
          {!supervisor && canEdit && (
            <ListRow
              icon="person"
              label={t('supervisor')}
              title={t('sites:noSupervisor')}
              onPress={edit}
            />
          )}
          {client && (
            <ListRow
              icon="client"
              label={t('client')}
              title={client.name}
              onPress={() => navigation.navigate('Client', { id: site.client_id })}
            />
          )}
          <GuideRow site={site} />
        </RowGroup>
        <Deferred>
          {canEdit && <SiteScores site={site} />}
          <SiteRoutines site={site} />
          <SiteWork site={site} />
          {!site.archived && !client?.archived && <NewWork site={site} />}
          <SiteFiles site={site} />
        </Deferred>
      </Page>
    </Screen>
  );
};

export const SiteScreen = ({ route }) => (
  <RecordGate collection="sites" id={route.params.id}>
    {(site) => <Site site={site} />}
  </RecordGate>
);
