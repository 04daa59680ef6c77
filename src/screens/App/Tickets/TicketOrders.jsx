import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Section } from '#components/molecules/Section';
import { tickets } from '#domain/kinds/tickets';
import { isManager } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useOrdersFrom } from '#hooks/workOrders/useWorkOrders';
import { DatedOrderCard } from '#screens/App/WorkOrders/OrderCard';

export const TicketOrders = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const canAdd = isManager(useUser()) && tickets.isOpen(ticket);
  const { records } = useOrdersFrom(ticket);
  if (records.length === 0 && !canAdd) return null;
  return (
    <Section title={records.length > 0 && t('workOrders:title')}>
      {records.map((order) => (
        <DatedOrderCard key={order.id} record={order} />
      ))}
      {canAdd && (
        <Button
          kind="outline"
          icon="order"
          label={t('makeOrder')}
          onPress={() => navigation.navigate('OrderForm', { ticket: ticket.id })}
        />
      )}
    </Section>
  );
};
