import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Medallion } from '#components/atoms/Medallion';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { Segments } from '#components/molecules/Segments';
import { optionsOf } from '#components/molecules/ChoiceField';
import { RecordList } from '#components/organisms/RecordList';
import { sumByBuilding, sumByItem } from '#domain/reporting/supplies';
import { useFormat } from '#hooks/app/useFormat';
import { useBuilding, useNames } from '#hooks/directory/useDirectory';
import { useOpenSupplyRequests } from '#hooks/reporting/useSupplies';
import { useWording } from '#hooks/scope/useScope';
import { useNumberText } from '#screens/App/Jobs/JobHeading';
import { Screen } from '#screens/App/Shared/Screen';
import { pictureOf } from './supplyPictures.js';
import { Quantity, SupplyRow } from './SupplyRows.jsx';

const BuildingShare = ({ itemId, building: { tickets, supplies } }) => {
  const { building, client } = useBuilding(tickets[0]);
  const { quantity } = supplies.find(({ item_id }) => item_id === itemId);
  return (
    <ListRow
      icon="site"
      title={building}
      detail={client}
      trailing={<Quantity value={quantity} />}
    />
  );
};

const ItemCard = ({ record }) => (
  <RowGroup>
    <ListRow
      leading={<Medallion icon={pictureOf(record.item_id)} />}
      title={useWording()(record, 'name')}
      trailing={<Quantity variant="title" value={record.quantity} />}
    />
    {sumByBuilding(record.tickets).map((building) => (
      <BuildingShare key={building.id} itemId={record.item_id} building={building} />
    ))}
  </RowGroup>
);

const RequestRow = ({ ticket }) => {
  const { t } = useTranslation();
  const [navigation, format, nameOf] = [useNavigation(), useFormat(), useNames()];
  return (
    <ListRow
      icon="ticket"
      label={`${useNumberText(ticket)} · ${t(`status.${ticket.status}`)}`}
      title={`${nameOf(ticket.created_by)} · ${format.day(ticket.tapped_at)}`}
      detail={ticket.description}
      onPress={() => navigation.navigate('Ticket', { id: ticket.id })}
    />
  );
};

const BuildingCard = ({ record: { tickets, supplies } }) => {
  const { building, client } = useBuilding(tickets[0]);
  return (
    <RowGroup>
      <ListRow leading={<Medallion icon="site" />} title={building} detail={client} />
      {supplies.map((supply) => (
        <SupplyRow key={supply.item_id} supply={supply} />
      ))}
      {tickets.map((ticket) => (
        <RequestRow key={ticket.id} ticket={ticket} />
      ))}
    </RowGroup>
  );
};

const VIEWS = {
  item: {
    Item: ItemCard,
    sum: (tickets) => sumByItem(tickets).map((sum) => ({ ...sum, id: sum.item_id })),
  },
  building: { Item: BuildingCard, sum: sumByBuilding },
};

/** The open supply requests, summed for ordering by item and for delivering by building. */
export const SuppliesScreen = ({ navigation }) => {
  const { t } = useTranslation('reporting');
  const [view, setView] = useState('item');
  const list = useOpenSupplyRequests();
  const { Item, sum } = VIEWS[view];
  // A sum of the few requests that the phone happens to hold would pass for the whole.
  const sums = list.isLoading || list.hasFailed ? [] : sum(list.records);
  const editList = {
    icon: 'edit',
    label: t('editList'),
    onPress: () => navigation.navigate('SupplyItems'),
  };
  const options = optionsOf(Object.keys(VIEWS), (name) => t(`by.${name}`));
  return (
    <Screen
      title={t('requests')}
      actions={[editList]}
      below={<Segments label={t('requests')} options={options} value={view} onChange={setView} />}
    >
      <RecordList
        key={view}
        list={{ ...list, records: sums }}
        Item={Item}
        empty={{
          icon: 'supplies',
          title: t('noRequests.title'),
          body: t('noRequests.body'),
          action: { ...editList, kind: 'outline' },
        }}
      />
    </Screen>
  );
};
