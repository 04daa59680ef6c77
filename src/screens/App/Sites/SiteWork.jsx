import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useLastOrders, useNextOrders, useOpenTickets } from '#hooks/sites/usePlaceWork';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { StatusPill } from '#screens/App/Shared/Marks';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';

const VisitRow = ({ record: order }) => {
  const { t } = useTranslation('sites');
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useNames();
  return (
    <ListRow
      icon={order.status === 'completed' ? 'done' : 'calendar'}
      title={format.moment(order.scheduled_start)}
      detail={`${order.title} · ${order.assignee_ids.map(nameOf).join(', ') || t('noCrew')}`}
      trailing={order.status === 'in_progress' ? <StatusPill status={order.status} /> : undefined}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    />
  );
};

const TicketRow = ({ record: ticket }) => {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const nameOf = useNames();
  const assignee = ticket.assignee_id ? nameOf(ticket.assignee_id) : t('unassigned');
  return (
    <ListRow
      icon="ticket"
      title={ticket.title}
      detail={`${useNumberText(ticket)} · ${assignee}`}
      trailing={<StatusPill status={ticket.status} />}
      onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
    />
  );
};

/** A list's first few rows in one card, which grows in place. */
const GrowingList = ({ words, list, Item }) => {
  const { t } = useTranslation('sites');
  const [most, setMost] = useState(FEW.limit);
  const title = t(`${words}.title`, { context: isField(useUser()) ? 'own' : undefined });
  if (list.records.length === 0) {
    return <ShortList title={title} list={list} emptyText={t(`${words}.none`)} />;
  }
  const showMore = () => {
    setMost(most + FEW.limit);
    if (list.more) list.loadMore();
  };
  const hasMore = list.more || list.records.length > most;
  return (
    <RowGroup title={title} action={hasMore && { label: t('showMore'), onPress: showMore }}>
      {list.records.slice(0, most).map((record) => (
        <Item key={record.id} record={record} />
      ))}
    </RowGroup>
  );
};

export const SiteWork = ({ site }) => {
  const place = { site_id: site.id };
  return (
    <>
      <GrowingList words="nextVisits" list={useNextOrders(place, FEW)} Item={VisitRow} />
      <GrowingList words="lastVisits" list={useLastOrders(place, FEW)} Item={VisitRow} />
      <GrowingList words="openTickets" list={useOpenTickets(place, FEW)} Item={TicketRow} />
    </>
  );
};
