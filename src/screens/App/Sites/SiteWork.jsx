import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useTitle } from '#hooks/reporting/useReporting';
import { useLastOrders, useNextOrders, useOpenTickets } from '#hooks/sites/usePlaceWork';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { GrowingList } from '#screens/App/Shared/GrowingList';
import { StatusPill } from '#screens/App/Shared/Marks';
import { FEW } from '#screens/App/Shared/ShortList';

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
      title={useTitle(ticket)}
      detail={`${useNumberText(ticket)} · ${assignee}`}
      trailing={<StatusPill status={ticket.status} />}
      onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
    />
  );
};

const WorkList = ({ words, ...list }) => {
  const { t } = useTranslation('sites');
  const title = t(`${words}.title`, { context: isField(useUser()) ? 'own' : undefined });
  return <GrowingList title={title} emptyText={t(`${words}.none`)} {...list} />;
};

export const SiteWork = ({ site }) => {
  const place = { site_id: site.id };
  return (
    <>
      <WorkList words="nextVisits" list={useNextOrders(place, FEW)} Item={VisitRow} />
      <WorkList words="lastVisits" list={useLastOrders(place, FEW)} Item={VisitRow} />
      <WorkList words="openTickets" list={useOpenTickets(place, FEW)} Item={TicketRow} />
    </>
  );
};
