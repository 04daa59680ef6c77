import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { ListRow } from '#components/molecules/ListRow';
import { Skeleton } from '#components/molecules/Skeleton';
import { nextJobOf } from '#domain/time/due';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useNow } from '#hooks/app/useNow';
import { usePlace } from '#hooks/directory/useDirectory';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';
import { StatusPill, UnsentMark } from '#screens/App/Shared/Marks';
import { StartButton } from '#screens/App/WorkOrders/OrderActions';

const JobCard = ({ order }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  const place = usePlace(order);
  return (
    <Card stripe={order.status} testID="next-job">
      <Stack padded gap="md">
        <Touchable onPress={() => navigation.navigate('Order', { id: order.id })}>
          <Stack gap="xs">
            <Row>
              <Row grow>
                <Text strong variant="small" color="quiet">
                  {t('nextJob')}
                </Text>
                <UnsentMark path={order.path} />
              </Row>
              <StatusPill status={order.status} />
            </Row>
            <Text variant="title">{order.title}</Text>
            {place.name && <Fact icon="site">{place.name}</Fact>}
            <Fact icon="clock">{`${format.day(order.scheduled_start)}, ${format.hours(order)}`}</Fact>
          </Stack>
        </Touchable>
        <StartButton kind="gold" order={order} />
      </Stack>
    </Card>
  );
};

export const NextJob = () => {
  const { t } = useTranslation('home');
  const user = useUser();
  const { records, isLoading, isPartial } = useOwnOrders();
  const order = nextJobOf(records, useNow());
  if (order) return <JobCard order={order} />;
  if (!isField(user) || isPartial) return null;
  if (isLoading) return <Skeleton cards={1} />;
  return (
    <Card>
      <ListRow
        leading={<Medallion icon="order" />}
        title={t('noJob.title')}
        detail={t('noJob.body')}
      />
    </Card>
  );
};
