import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNearestOrders } from '#hooks/sites/usePlaceWork';
import { useTickets } from '#hooks/tickets/useTickets';
import { useOrders } from '#hooks/workOrders/useWorkOrders';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';
import { TicketCard } from '#screens/App/Tickets/TicketCard';
import { DatedOrderCard } from '#screens/App/WorkOrders/OrderCard';

/** A few tickets and work orders. With `prefill`, it offers to add more. */
const JobLists = ({ filters, orders, prefill, emptyText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kinds = [
    {
      words: 'tickets',
      list: useTickets({ ...filters, ...FEW }),
      Item: TicketCard,
      all: 'FoundTickets',
      form: 'TicketForm',
    },
    {
      words: 'workOrders',
      list: orders,
      Item: DatedOrderCard,
      all: 'FoundOrders',
      form: 'OrderForm',
    },
  ];
  return kinds.map(({ words, all, form, ...rows }) => (
    <ShortList
      key={words}
      title={t(`${words}:title`)}
      emptyText={emptyText}
      onSeeAll={() => navigation.navigate(all, filters)}
      add={
        prefill && { label: t(`${words}:new`), onPress: () => navigation.navigate(form, prefill) }
      }
      {...rows}
    />
  ));
};

export const LinkedJobs = ({ filters, ...lists }) => (
  <JobLists filters={filters} orders={useOrders({ ...filters, ...FEW })} {...lists} />
);

export const ClientJobs = ({ client: { id }, ...lists }) => (
  <JobLists filters={{ client: id }} orders={useNearestOrders({ client_id: id }, FEW)} {...lists} />
);
