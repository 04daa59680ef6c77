import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { ActionBar } from '#components/molecules/ActionBar';
import { Callout } from '#components/molecules/Callout';
import { ChipChoices } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup, Section } from '#components/molecules/Section';
import { RFP_STAGES, stageSuggestedBy } from '#domain/kinds/rfps';
import { idOf, rootOf } from '#domain/records/paths';
import { useBusy } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { usePlace } from '#hooks/directory/useDirectory';
import { useBids, useRfpActions } from '#hooks/rfps/useRfps';
import { LinkedFiles } from '#screens/App/Files/LinkedFiles';
import { Heading } from '#screens/App/Shared/Heading';
import { OverduePill, StatusPill, UnsentMark } from '#screens/App/Shared/Marks';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { ShortList } from '#screens/App/Shared/ShortList';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';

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

const StageControl = ({ rfp, bids }) => {
  const { t } = useTranslation('rfps');
  const { edit, makeClient } = useRfpActions();
  const [run] = useBusy();
  const suggested = stageSuggestedBy(bids, rfp);
  const moveTo = (stage) => run(() => edit(rfp, { stage }));
  return (
    <Section title={t('stage')}>
      <ChipChoices
        wrap
        label={t('stage')}
        options={optionsOf(RFP_STAGES, (stage) => t(`status.${stage}`))}
        value={rfp.stage}
        onChange={moveTo}
      />
      {suggested && (
        <Callout
          body={t(`suggest.${suggested}.body`)}
          actions={[{ label: t(`suggest.${suggested}.yes`), onPress: () => moveTo(suggested) }]}
        />
      )}
      {rfp.stage === 'won' && !rfp.client_id && (
        <Callout
          tone="green"
          icon="trophy"
          body={t('makeClient.body', { name: rfp.prospect_name })}
          actions={[{ label: t('makeClient.yes'), onPress: () => run(() => makeClient(rfp)) }]}
        />
      )}
    </Section>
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
          <PersonRow id={rfp.owner_id} label={t('owner')} />
        </RowGroup>
        <StageControl rfp={rfp} bids={bids.records} />
        <ShortList title={t('bids')} list={bids} Item={BidCard} emptyText={t('noBids')} />
        <LinkedFiles filters={{ folder: 'rfp', owner: rfp.id }} />
      </Page>
    </Screen>
  );
};

export const RfpScreen = ({ route }) => (
  <RecordGate collection="rfps" id={route.params.id}>
    {(rfp) => <Rfp rfp={rfp} />}
  </RecordGate>
);
