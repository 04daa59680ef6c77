import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Medallion } from '#components/atoms/Medallion';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { ListRow } from '#components/molecules/ListRow';
import { Skeleton } from '#components/molecules/Skeleton';
import { isTooEarly, nextJobOf } from '#domain/jobs/nextStep';
import { isField } from '#domain/people/roles';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useAsTimePasses, useNow } from '#hooks/app/useNow';
import { useBuilding } from '#hooks/directory/useDirectory';
import { useOwnOrders } from '#hooks/workOrders/useWorkOrders';
import { StatusPill, UnsentMark } from '#screens/App/Shared/Marks';
import { BeginButton } from '#screens/App/WorkOrders/OrderButtons';

const JobCard = ({ order }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const format = useFormat();
  const { building, client } = useBuilding(order);
  const isFarOff = useAsTimePasses((now) => isTooEarly(order, now));
  const open = () => navigation.navigate('Order', { id: order.id });
  return (
    <Card stripe={order.status} testID="next-job">
      <Stack padded gap="md">
        <Touchable onPress={open}>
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
            <Text variant="title">{building}</Text>
            {client && <Fact icon="client">{client}</Fact>}
            {building !== order.title && <Fact icon="order">{order.title}</Fact>}
            <Fact icon="clock">{`${format.day(order.scheduled_start)}, ${format.hours(order)}`}</Fact>
          </Stack>
        </Touchable>
        {isFarOff ? (
          <Button kind="outline" label={t('workOrders:view')} onPress={open} />
        ) : (
          <BeginButton kind="gold" order={order} />
        )}
      </Stack>
    </Card>
  );
};

export const NextJob = () => {
  const { t } = useTranslation('home');
  const user = useUser();
  const { records, isLoading, isPartial } = useOwnOrders();
  const order = nextJobOf(user, records, useNow());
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
