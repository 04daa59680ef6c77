import { useTranslation } from 'react-i18next';
import { ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList, invitationTo } from '#components/organisms/RecordList';
import { TICKET_STATUSES } from '#domain/kinds/tickets';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useTickets } from '#hooks/tickets/useTickets';
import { FilterChip, GivenFilter } from '#screens/App/Shared/FilterChip';
import { useClientOptions, usePeopleOptions } from '#screens/App/Shared/options';
import { Screen } from '#screens/App/Shared/Screen';
import { TicketCard } from './TicketCard.jsx';

const Filters = ({ filters, setFilter }) => {
  const { t } = useTranslation('tickets');
  const { id } = useUser();
  const people = usePeopleOptions({ chosen: filters.assignee !== 'nobody' && filters.assignee });
  const options = {
    status: optionsOf(['unfinished', ...TICKET_STATUSES], (status) => t(`status.${status}`)),
    assignee: [
      { value: id, label: t('assignedToMe') },
      { value: 'nobody', label: t('unassigned') },
      ...people.filter(({ value }) => value !== id),
    ],
    client: useClientOptions(),
  };
  return (
    <ChipRow>
      {filters.due && <GivenFilter label={t(`due.${filters.due}`)} onChange={setFilter('due')} />}
      {Object.keys(options).map((name) => (
        <FilterChip
          key={name}
          label={t(`filter.${name}`)}
          anyLabel={t(`any.${name}`)}
          options={options[name]}
          value={filters[name]}
          onChange={setFilter(name)}
        />
      ))}
    </ChipRow>
  );
};

export const TicketsScreen = ({ navigation }) => {
  const { t } = useTranslation('tickets');
  const { filters, setFilter, searchBox, onClearFilters } = useFilters();
  const list = useTickets(filters);
  const create = () => navigation.navigate('TicketForm');

  return (
    <Screen
      title={t('title')}
      below={<SearchField label={t('search')} {...searchBox} />}
      add={{ label: t('new'), onPress: create }}
    >
      <Filters filters={filters} setFilter={setFilter} />
      <RecordList
        list={list}
        Item={TicketCard}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={invitationTo(t, 'ticket', create)}
      />
    </Screen>
  );
};
