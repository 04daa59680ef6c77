import { Fact } from '#components/atoms/Fact';
import { Text } from '#components/atoms/Text';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { sumByItem, suppliesOf } from '#domain/reporting/supplies';
import { useWording } from '#hooks/scope/useScope';
import { pictureOf } from './supplyPictures.js';

export const Quantity = ({ value, ...text }) => <Text {...text}>{`× ${value}`}</Text>;

export const SupplyRow = ({ supply }) => (
  <ListRow
    icon={pictureOf(supply.item_id)}
    title={useWording()(supply, 'name')}
    trailing={<Quantity strong value={supply.quantity} />}
  />
);

export const TicketSupplies = ({ ticket }) => (
  <RowGroup>
    {sumByItem([ticket]).map((supply) => (
      <SupplyRow key={supply.item_id} supply={supply} />
    ))}
  </RowGroup>
);

export const SuppliesFact = ({ ticket }) => {
  const [supplies, wording] = [suppliesOf(ticket), useWording()];
  return (
    supplies.length > 0 && (
      <Fact icon="supplies">{supplies.map((supply) => wording(supply, 'name')).join(', ')}</Fact>
    )
  );
};
