import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { isDeskStaff } from '#domain/people/roles';
import { localMidnightOf } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useDayPicker } from '#hooks/app/useDayPicker';
import { useFormat } from '#hooks/app/useFormat';
import { useToday } from '#hooks/app/useNow';
import { useSites } from '#hooks/directory/useDirectory';
import { FilterChip, GivenFilter } from '#screens/App/Shared/FilterChip';
import { useClientOptions, usePeopleOptions } from '#screens/App/Shared/options';

const DateChip = ({ filters: { from, before }, jumpTo }) => {
  const { t } = useTranslation('board');
  const [format, today, askForDay] = [useFormat(), useToday(), useDayPicker()];
  const day = from ?? before;
  const pick = async () => {
    const picked = await askForDay(t('find.goTo'), day ?? today);
    if (picked) jumpTo(picked);
  };
  const label = day
    ? t(from ? 'find.from' : 'find.before', { day: format.shortDate(localMidnightOf(day)) })
    : t('date');
  return <Chip icon="calendar" label={label} selected={Boolean(day)} onPress={pick} />;
};

/** Field staff get the few that they need. */
export const OrderFilters = ({ filters, setFilters, jumpTo }) => {
  const { t } = useTranslation('board');
  const user = useUser();
  const [opened, setOpened] = useState(null);
  const clients = useClientOptions();
  const clientNames = new Map(clients.map(({ value, label }) => [value, label]));
  const options = {
    status: optionsOf(['unfinished', ...ORDER_STATUSES], (status) => t(`status.${status}`)),
    client: clients,
    site: useSites()
      .records.filter(({ client_id }) => !filters.client || client_id === filters.client)
      .map((site) => ({
        value: site.id,
        label: site.name,
        detail: clientNames.get(site.client_id),
      })),
    // Someone who has left is still looked for in the past.
    assignee: usePeopleOptions({ chosen: filters.assignee, withAllFormer: opened === 'assignee' })
      .filter(({ value }) => value !== user.id)
      .sort((a, b) => Boolean(a.retired) - Boolean(b.retired))
      .map((option) => (option.retired ? { ...option, retired: false } : option)),
  };
  const chipFor = (name) => (
    <FilterChip
      key={name}
      label={t(`find.filter.${name}`)}
      anyLabel={t(`find.any.${name}`)}
      options={options[name]}
      value={filters[name]}
      onOpen={() => setOpened(name)}
      onChange={(value) =>
        setFilters({ ...(name === 'client' && { site: undefined }), [name]: value })
      }
    />
  );

  // The row wraps while one of its later filters is in force, so that none acts out of sight.
  const { due, from, before, client, site, assignee } = filters;
  const wrap = [due, from, before, client, site, assignee !== user.id && assignee].some(Boolean);

  return (
    <ChipRow wrap={wrap}>
      <ChipChoices
        label={t('workOrders:whose')}
        options={[{ value: user.id, label: t('workOrders:mine') }, { label: t('workOrders:all') }]}
        value={filters.assignee}
        onChange={(assignee) => setFilters({ assignee })}
      />
      {chipFor('status')}
      {filters.due && (
        <GivenFilter label={t(`due.${filters.due}`)} onChange={() => setFilters({})} />
      )}
      <DateChip filters={filters} jumpTo={jumpTo} />
      {['client', 'site', 'assignee']
        .filter((name) => isDeskStaff(user) || (name !== 'assignee' && filters[name]))
        .map(chipFor)}
    </ChipRow>
  );
};
