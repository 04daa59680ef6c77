import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup, Section } from '#components/molecules/Section';
import { canDeleteRfp } from '#domain/kinds/rfps';
import { idOf, rootOf } from '#domain/records/paths';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useRemoval } from '#hooks/app/useRemoval';
import { usePlace } from '#hooks/directory/useDirectory';
import { useBids, useRfpActions } from '#hooks/rfps/useRfps';
import { LinkedFiles } from '#screens/App/Files/LinkedFiles';
import { ContactRows } from '#screens/App/Shared/ContactRows';
import { Heading } from '#screens/App/Shared/Heading';
import { OverduePill, StatusPill, UnsentMark } from '#screens/App/Shared/Marks';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { StageControl } from './StageControl.jsx';

const BidCard = ({ record: bid }) => {
  const { t } = useTranslation('rfps');
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <Card
      padded
      stripe={bid.status}
      onPress={() => navigation.navigate('BidForm', { rfpId: idOf(rootOf(bid.path)), id: bid.id })}
    >
      <Row>
        <Row grow>
          <Text variant="heading">{format.money(bid.amount)}</Text>
        </Row>
        <StatusPill status={bid.status} />
      </Row>
      {bid.submitted_on && (
        <Text variant="small" color="quiet">
          {t('submittedOn', { day: format.calendarDate(bid.submitted_on) })}
        </Text>
      )}
      {bid.notes && <Text variant="small">{bid.notes}</Text>}
    </Card>
  );
};

const DeleteButton = ({ rfp }) => {
  const { t } = useTranslation('rfps');
  const { remove } = useRfpActions();
  const removeAfter = useRemoval(() => remove(rfp));
  return (
    canDeleteRfp(useUser(), rfp) && (
      <Button
        kind="caution"
        icon="remove"
        label={t('removal.yes')}
        onPress={() => removeAfter('rfps:removal')}
      />
    )
  );
};

const Rfp = ({ rfp }) => {
  const { t } = useTranslation('rfps');
  const navigation = useNavigation();
  const format = useFormat();
  const { client } = usePlace(rfp);
  const bids = useBids(rfp);
  const footer = (
    <ActionBar>
      <Button
        large
        grow
        icon="add"
        label={t('addBid')}
        onPress={() => navigation.navigate('BidForm', { rfpId: rfp.id })}
      />
    </ActionBar>
  );

  return (
    <Screen
      title={t('one')}
      footer={footer}
      actions={[
        {
          icon: 'edit',
          label: t('edit'),
          onPress: () => navigation.navigate('RfpForm', { id: rfp.id }),
        },
      ]}
    >
      <Page>
        <NoticesAbout path={rfp.path} />
        <Heading title={rfp.title}>
          <StatusPill status={rfp.stage} />
          <OverduePill record={rfp} />
          <UnsentMark path={rfp.path} />
        </Heading>
        <RowGroup>
          <ListRow
            icon="client"
            label={t(client ? 'directory:client' : 'prospect')}
            title={client?.name ?? rfp.prospect_name}
            onPress={client && (() => navigation.navigate('Client', { id: client.id }))}
          />
          <ListRow icon="clock" label={t('dueDate')} title={format.due(rfp.due_at)} />
          {rfp.walkthrough_at && (
            <ListRow icon="site" label={t('walkthrough')} title={format.due(rfp.walkthrough_at)} />
          )}
          {rfp.issued_on && (
            <ListRow
              icon="calendar"
              label={t('issued')}
              title={format.calendarDate(rfp.issued_on)}
            />
          )}
          {rfp.est_value && (
            <ListRow icon="money" label={t('value')} title={format.money(rfp.est_value)} />
          )}
          {rfp.accepted_value && (
            <ListRow
              icon="trophy"
              label={t('acceptedValue')}
              title={format.money(rfp.accepted_value)}
            />
          )}
          <PersonRow id={rfp.owner_id} label={t('owner')} />
        </RowGroup>
        <StageControl rfp={rfp} bids={bids.records} />
        {(rfp.contact_name || rfp.phone || rfp.email) && (
          <Section title={t('contact')}>
            <Card>
              {rfp.contact_name && <ListRow icon="person" title={rfp.contact_name} />}
              <ContactRows contact={rfp} />
            </Card>
          </Section>
        )}
        {rfp.notes && (
          <Section title={t('notes')}>
            <Card padded>
              <Text selectable>{rfp.notes}</Text>
            </Card>
          </Section>
        )}
        <ShortList title={t('bids')} list={bids} Item={BidCard} emptyText={t('noBids')} />
        <LinkedFiles filters={{ folder: 'rfp', owner: rfp.id }} />
        <DeleteButton rfp={rfp} />
      </Page>
    </Screen>
  );
};

export const RfpScreen = ({ route }) => (
  <RecordGate collection="rfps" id={route.params.id}>
    {(rfp) => <Rfp rfp={rfp} />}
  </RecordGate>
);
