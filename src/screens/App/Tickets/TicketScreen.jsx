import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '#components/atoms/Deferred';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { Callout } from '#components/molecules/Callout';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { canEditTicket, ticketMovesFor, tickets } from '#domain/kinds/tickets';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useLatest } from '#hooks/data/useRecord';
import { usePhotos } from '#hooks/thread/useThread';
import { FromInspection, InspectButton } from '#screens/App/Inspections/JobInspection';
import { Activity } from '#screens/App/Jobs/Activity';
import { Comments } from '#screens/App/Jobs/Comments';
import { JobHeading, useNumberText } from '#screens/App/Jobs/JobHeading';
import { Photos } from '#screens/App/Jobs/Photos';
import { PlaceGroup } from '#screens/App/Jobs/PlaceGroup';
import { TicketVisit } from '#screens/App/Reporting/TicketVisit';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { useGuideButton } from '#screens/App/Sites/GuideLinks';
import { TicketSupplies } from '#screens/App/Supplies/SupplyRows';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { AssigneeRow } from './AssigneeRow.jsx';
import { TicketActions } from './TicketActions.jsx';
import { TicketOrders } from './TicketOrders.jsx';

const TicketHeading = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  return (
    <JobHeading job={useLatest(ticket)} above={useNumberText(ticket)}>
      <Pill icon="flag" state={ticket.priority} label={t(`priorities.${ticket.priority}`)} />
    </JobHeading>
  );
};

const Ticket = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const user = useUser();
  const format = useFormat();
  const photos = usePhotos(ticket);
  const guide = useGuideButton(ticket);
  const edit = {
    icon: 'edit',
    label: t('edit'),
    onPress: () => navigation.navigate('TicketForm', { id: ticket.id }),
  };

  return (
    <Screen
      title={t('one')}
      actions={[guide, canEditTicket(user, ticket) && edit]}
      footer={ticketMovesFor(user, ticket).length > 0 && <TicketActions shown={ticket} />}
    >
      <Page>
        <NoticesAbout path={ticket.path} />
        <TicketHeading ticket={ticket} />
        {ticket.description && <Text selectable>{ticket.description}</Text>}
        <TicketSupplies ticket={ticket} />
        {ticket.resolution_note && (
          <Callout tone="green" title={t('resolutionNote')} body={ticket.resolution_note} />
        )}
        <FromInspection job={ticket} />
        <RowGroup>
          <AssigneeRow ticket={ticket} />
          <PersonRow id={ticket.created_by} label={t('reportedBy')} />
          {ticket.due_at && (
            <ListRow icon="clock" label={t('dueDate')} title={format.due(ticket.due_at)} />
          )}
        </RowGroup>
        <PlaceGroup job={ticket} />
        <Deferred>
          <Photos
            job={ticket}
            list={photos}
            title={t('thread:photos')}
            canAdd={!tickets.isFinal(ticket)}
          />
          <TicketVisit ticket={ticket} />
          <TicketOrders ticket={ticket} />
          {!ticket.inspection_id && <InspectButton site={ticket.site_id} ticket={ticket.id} />}
          <Comments job={ticket} />
          <Activity job={ticket} />
        </Deferred>
      </Page>
    </Screen>
  );
};

// The status and its buttons show a change at once, and the rest of the page follows.
const LaggingTicket = ({ ticket }) => <Ticket ticket={useDeferredValue(ticket)} />;

export const TicketScreen = ({ route }) => (
  <RecordGate collection="tickets" id={route.params.id}>
    {(ticket) => <LaggingTicket ticket={ticket} />}
  </RecordGate>
);
