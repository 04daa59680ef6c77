import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Text } from '#components/atoms/Text';
import { Section } from '#components/molecules/Section';
import { isDeskStaff } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useKnown } from '#hooks/data/useRecord';
import { PhotoTile } from '#screens/App/Jobs/PhotoTile';
import { TileGrid } from '#screens/App/Jobs/Tiles';

/** What the server has copied from an order's ticket, which its crew may not be allowed to open. */
export const FromTicket = ({ order }) => {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const user = useUser();
  const known = useKnown('tickets', order.ticket_id);
  const { number, description, photos = [] } = order.ticket ?? known ?? {};
  const open = {
    label: t('openTicket'),
    onPress: () => navigation.navigate('Ticket', { id: order.ticket_id }, { pop: true }),
  };

  return (
    <Section
      title={number ? t('fromTicketNumber', { number }) : t('fromTicket')}
      action={(isDeskStaff(user) || known) && open}
    >
      {description && (
        <Card padded>
          <Text selectable>{description}</Text>
        </Card>
      )}
      {photos.length > 0 && (
        <TileGrid>
          {photos.map((photo) => (
            <PhotoTile key={photo.id} job={order} photo={photo} />
          ))}
        </TileGrid>
      )}
    </Section>
  );
};
