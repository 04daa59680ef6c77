import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useTickets } from '#hooks/tickets/useTickets';
import { useOrders } from '#hooks/workOrders/useWorkOrders';
import { FEW, ShortList } from '#screens/App/Shared/ShortList';
import { TicketCard } from '#screens/App/Tickets/TicketCard';
import { DatedOrderCard } from '#screens/App/WorkOrders/OrderCard';

/** A client's or a person's tickets and work orders. With `prefill`, it offers to add more. */
export const LinkedJobs = ({ filters, prefill, emptyText }) => {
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
      list: useOrders({ ...filters, ...FEW }),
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
