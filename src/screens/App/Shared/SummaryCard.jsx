import { useNavigation } from '@react-navigation/native';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { usePlace } from '#hooks/directory/useDirectory';
import { detailRouteOf } from '#navigation/recordRoutes';
import { Avatar } from './Avatar.jsx';
import { StatusPill, UnsentMark } from './Marks.jsx';

const MOST_AVATARS = 3;

/** The list card of a ticket, work order or RFP. Its children are the facts on its last line. */
export const SummaryCard = ({ record, label, status, peopleIds, children }) => {
  const navigation = useNavigation();
  const place = usePlace(record).name ?? record.prospect_name;
  return (
    <Card padded stripe={status} onPress={() => navigation.navigate(...detailRouteOf(record.path))}>
      <Stack>
        <Row>
          <Row grow>
            <Text strong variant="small" color="quiet">
              {label}
            </Text>
            <UnsentMark path={record.path} />
          </Row>
          <StatusPill status={status} />
        </Row>
        <Text variant="heading" numberOfLines={2}>
          {record.title}
        </Text>
        {place && (
          <Text variant="small" color="quiet" numberOfLines={2}>
            {place}
          </Text>
        )}
      </Stack>
      <Row gap="xs">
        <Row grow wrap gap="md" style={{ rowGap: 2 }}>
          {children}
        </Row>
        {peopleIds.slice(0, MOST_AVATARS).map((id) => (
          <Avatar key={id} id={id} size={28} />
        ))}
        {peopleIds.length > MOST_AVATARS && (
          <Text variant="caption" color="quiet">{`+${peopleIds.length - MOST_AVATARS}`}</Text>
        )}
      </Row>
    </Card>
  );
};
