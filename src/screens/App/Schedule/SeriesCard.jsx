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
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './SeriesCard.styles.js';

const PILLS = { running: 'active', needsCover: 'urgent', paused: 'pending' };

const HEADINGS = {
  site: 'directory:site',
  pattern: 'workOrders:repeats',
  crew: 'workOrders:crew',
  next: 'schedule:nextDate',
};

export const SeriesPill = ({ state }) => {
  const { t } = useTranslation('schedule');
  return <Pill state={PILLS[state]} label={t(`state.${state}`)} />;
};

const useWords = ({ rule, next }) => {
  const { t } = useTranslation('schedule');
  const [format, nameOf] = [useFormat(), useNames()];
  const { client } = usePlace(rule);
  return {
    job: [rule.site_id && client?.name, rule.title].filter(Boolean).join(' · '),
    pattern: describePattern(t, rule),
    hours: format.hours(rule),
    next: next && describeDay(format, next),
    crew: rule.assignee_ids.map(nameOf).join(', ') || t('workOrders:noCrew'),
  };
};

const Lines = ({ outlook }) => {
  const words = useWords(outlook);
  return (
    <>
      <Stack>
        <Row>
          <Stack grow>
            <Text variant="heading" numberOfLines={2}>
              {outlook.building}
            </Text>
          </Stack>
          <UnsentMark path={outlook.path} />
          {outlook.state !== 'running' && <SeriesPill state={outlook.state} />}
        </Row>
        <Text variant="small" color="quiet">
          {words.job}
        </Text>
      </Stack>
      <Row wrap gap="md" style={{ rowGap: 2 }}>
        <Fact icon="renew">{words.pattern}</Fact>
        <Fact icon="clock">{words.hours}</Fact>
        {words.next && <Fact icon="calendar">{words.next}</Fact>}
        <Fact icon="people">{words.crew}</Fact>
      </Row>
    </>
  );
};

const Cells = ({ outlook }) => {
  const { styles } = useStyles(stylesFor);
  const words = useWords(outlook);
  return (
    <Row gap="md">
      <Stack style={styles.site}>
        <Row>
          <Text strong>{outlook.building}</Text>
          <UnsentMark path={outlook.path} />
        </Row>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {words.job}
        </Text>
      </Stack>
      <Stack style={styles.pattern}>
        <Text variant="small">{words.pattern}</Text>
        <Text variant="caption" color="quiet">
          {words.hours}
        </Text>
      </Stack>
      <Text variant="small" style={styles.crew}>
        {words.crew}
      </Text>
      <Stack style={styles.next}>
        {words.next && <Text variant="small">{words.next}</Text>}
        {outlook.state !== 'running' && <SeriesPill state={outlook.state} />}
      </Stack>
    </Row>
  );
};

/** Above the first card, where the cards are a table's rows. */
export const SeriesHeadings = () => {
  const { t } = useTranslation();
  const { styles } = useStyles(stylesFor);
  return (
    <Row aria-hidden gap="md" style={styles.headings}>
      {Object.entries(HEADINGS).map(([column, key]) => (
        <Text key={column} variant="caption" color="quiet" style={styles[column]}>
          {t(key)}
        </Text>
      ))}
    </Row>
  );
};

/** `record` is a series' Outlook, with the name of its `building`. */
export const SeriesCard = ({ record }) => {
  const navigation = useNavigation();
  const Content = useHasRoomForTable() ? Cells : Lines;
  return (
    <Card
      padded
      stripe={PILLS[record.state] ?? record.state}
      onPress={() => navigation.navigate('Series', { id: record.id })}
    >
      <Content outlook={record} />
    </Card>
  );
};
