import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { describeDay, describePattern } from '#i18n/describeSchedule';
import { UnsentMark } from '#screens/App/Shared/Marks';

const PILLS = { running: 'active', needsCover: 'urgent', paused: 'pending' };

export const SeriesPill = ({ state }) => {
  const { t } = useTranslation('schedule');
  return <Pill state={PILLS[state]} label={t(`state.${state}`)} />;
};

/** `record` is a series' Outlook, with the name of its `building`. */
export const SeriesCard = ({ record: { id, path, rule, state, next, building } }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [format, nameOf] = [useFormat(), useNames()];
  const { client } = usePlace(rule);
  return (
    <Card
      padded
      stripe={PILLS[state] ?? state}
      onPress={() => navigation.navigate('Series', { id })}
    >
      <Stack>
        <Row>
          <Stack grow>
            <Text variant="heading" numberOfLines={2}>
              {building}
            </Text>
          </Stack>
          <UnsentMark path={path} />
          {state !== 'running' && <SeriesPill state={state} />}
        </Row>
        <Text variant="small" color="quiet">
          {[rule.site_id && client?.name, rule.title].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
      <Row wrap gap="md" style={{ rowGap: 2 }}>
        <Fact icon="renew">{describePattern(t, rule)}</Fact>
        <Fact icon="clock">{format.hours(rule)}</Fact>
        {next && <Fact icon="calendar">{describeDay(format, next)}</Fact>}
        <Fact icon="people">
          {rule.assignee_ids.map(nameOf).join(', ') || t('workOrders:noCrew')}
        </Fact>
      </Row>
    </Card>
  );
};
