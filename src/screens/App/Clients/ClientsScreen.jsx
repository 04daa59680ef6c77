import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Medallion } from '#components/atoms/Medallion';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { ListRow } from '#components/molecules/ListRow';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { isDeskStaff } from '#domain/people/roles';
import { searchFor } from '#domain/records/search';
import { groupBy } from '#domain/shared/values';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useClients, useSites } from '#hooks/directory/useDirectory';
import { Screen } from '#screens/App/Shared/Screen';

const ClientCard = ({ record: { id, name, contact_name, sites } }) => {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const detail = [t('siteCount', { count: sites.length }), contact_name]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <ListRow
        leading={<Medallion name={name} />}
        title={name}
        detail={detail}
        onPress={() => navigation.navigate('Client', { id })}
      />
    </Card>
  );
};

const searchTextOf = ({ name, contact_name, contacts, sites }) =>
  [
    name,
    contact_name,
    ...[...contacts, ...sites].flatMap((each) => [each.name, each.address]),
  ].join(' ');

export const ClientsScreen = ({ navigation }) => {
  const { t } = useTranslation('directory');
  const { filters, setFilter, searchBox, onClearFilters } = useFilters({ archived: false });
  const clients = useClients();
  const sites = useSites().records;
  const create = isDeskStaff(useUser()) && (() => navigation.navigate('ClientForm'));

  const records = useMemo(() => {
    const sitesByClient = groupBy(
      sites.filter((site) => !site.archived),
      (site) => site.client_id,
    );
    const isFound = searchFor(searchBox.value);
    return clients.records
      .map((client) => ({ ...client, sites: sitesByClient.get(client.id) ?? [] }))
      .filter((client) => client.archived === filters.archived && isFound(searchTextOf(client)));
  }, [clients.records, sites, filters.archived, searchBox.value]);

  const states = [
    { value: false, label: t('active') },
    { value: true, label: t('archived') },
  ];
  return (
    <Screen
      title={t('clients')}
      actions={[
        create && {
          icon: 'import',
          label: t('import:clients.title'),
          onPress: () => navigation.navigate('ClientImport'),
        },
      ]}
      below={<SearchField label={t('searchClients')} {...searchBox} />}
      add={create && { label: t('newClient'), onPress: create }}
    >
      {clients.records.some((client) => client.archived) && (
        <ChipRow>
          <ChipChoices
            label={t('statusField')}
            options={states}
            value={filters.archived}
            onChange={setFilter('archived')}
          />
        </ChipRow>
      )}
      <RecordList
        list={{ ...clients, records }}
        Item={ClientCard}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={{
          icon: 'client',
          title: t('noClients.title'),
          body: t(create ? 'noClients.body' : 'noClientsToPick'),
          action: create && { label: t('noClients.action'), onPress: create },
        }}
      />
    </Screen>
  );
};
