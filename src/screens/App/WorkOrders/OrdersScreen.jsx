import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { Segments } from '#components/molecules/Segments';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useOrders } from '#hooks/workOrders/useWorkOrders';
import { GivenFilter } from '#screens/App/Shared/FilterChip';
import { Screen } from '#screens/App/Shared/Screen';
import { OrderCard } from './OrderCard.jsx';

const Filters = ({ filters: { due, day, missed, client, assignee, status }, setFilter }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const format = useFormat();
  const nameOf = useNames();
  const given = {
    due: due && t(`due.${due}`),
    missed: missed && t('missed.title'),
    day: day && format.calendarDate(day),
    client: usePlace({ client_id: client }).name,
    assignee: assignee && assignee !== user.id && nameOf(assignee),
  };
  const statuses = optionsOf(['unfinished', ...ORDER_STATUSES, undefined], (value = 'any') =>
    t(`status.${value}`),
  );
  return (
    <ChipRow>
      {Object.entries(given).map(
        ([name, label]) =>
          label && <GivenFilter key={name} label={label} onChange={setFilter(name)} />,
      )}
      <ChipChoices
        label={t('statusField')}
        options={statuses}
        value={status}
        onChange={setFilter('status')}
      />
    </ChipRow>
  );
};

export const OrdersScreen = ({ navigation }) => {
  const { t } = useTranslation('workOrders');
  const user = useUser();
  const format = useFormat();
  const { filters, setFilter, onClearFilters } = useFilters({
    status: 'unfinished',
    assignee: isField(user) ? user.id : undefined,
  });
  const list = useOrders(filters);
  const dayOf = useCallback((order) => format.day(order.scheduled_start), [format]);
  const create = () => navigation.navigate('OrderForm');

  const scopes = [{ value: user.id, label: t('mine') }, { label: t('all') }];
  const scope = filters.assignee === user.id ? user.id : undefined;
  return (
    <Screen
      title={t('title')}
      below={
        <Segments
          label={t('whose')}
          options={scopes}
          value={scope}
          onChange={setFilter('assignee')}
        />
      }
      add={{ label: t('new'), onPress: create }}
    >
      <Filters filters={filters} setFilter={setFilter} />
      <RecordList
        list={list}
        Item={OrderCard}
        headingOf={dayOf}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'order', create)}
      />
    </Screen>
  );
};
