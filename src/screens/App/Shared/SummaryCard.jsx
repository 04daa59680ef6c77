import { useNavigation } from '@react-navigation/native';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { usePlace } from '#hooks/directory/useDirectory';
import { detailRouteOf } from '#navigation/recordRoutes';
import { Avatar } from './Avatar.jsx';
import { StatusPill, UnsentMark } from './Marks.jsx';

const MOST_AVATARS = 3;

/**
 * The list card of a ticket, work order or RFP. Its children are the facts on its last line. Its
 * `title` and `detail` are, unless given, the record's title and place.
 */
export const SummaryCard = ({ record, label, status, title, detail, peopleIds, children }) => {
  const navigation = useNavigation();
  const place = usePlace(record).name;
  const subtitle = detail ?? place ?? record.prospect_name;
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
          {title ?? record.title}
        </Text>
        {subtitle && (
          <Text variant="small" color="quiet" numberOfLines={2}>
            {subtitle}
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
