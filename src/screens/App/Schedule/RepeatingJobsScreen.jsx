import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { isManager } from '#domain/people/roles';
import { searchFor } from '#domain/records/search';
import { outlookOf } from '#domain/schedule/outlook';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useFormat } from '#hooks/app/useFormat';
import { useNames, usePlace } from '#hooks/directory/useDirectory';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { buildingOf, describeDay, describePattern } from '#i18n/describeSchedule';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { Screen } from '#screens/App/Shared/Screen';

const collator = new Intl.Collator(undefined, { numeric: true });

const VIEWS = {
  current: ({ state }) => state !== 'ended',
  needsCover: ({ state }) => state === 'needsCover',
  paused: ({ state }) => state === 'paused',
  ended: ({ state }) => state === 'ended',
};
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

export const RepeatingJobsScreen = ({ navigation }) => {
  const { t } = useTranslation('schedule');
  const { filters, setFilter, searchBox, onClearFilters } = useFilters({ view: 'current' });
  const { schedule, ...list } = useSchedule();
  const create =
    isManager(useUser()) && (() => navigation.navigate('OrderForm', { repeats: true }));

  const all = [...schedule.series.values()]
    .map((series) => outlookOf(series, schedule))
    .map((outlook) => ({ ...outlook, building: buildingOf(schedule, outlook.rule) }))
    .sort((a, b) => collator.compare(a.building, b.building));
  const isFound = searchFor(searchBox.value);
  const wordsOf = ({ building, rule }) => [
    building,
    rule.title,
    schedule.clients.get(rule.client_id)?.name,
    ...rule.assignee_ids.map((id) => schedule.profiles.get(id)?.full_name),
  ];
  const records = all
    .filter(VIEWS[filters.view] ?? VIEWS.current)
    .filter((each) => isFound(wordsOf(each).join(' ')));

  return (
    <Screen
      title={t('repeatingJobs')}
      below={<SearchField label={t('searchSeries')} {...searchBox} />}
      add={create && { label: t('newSeries'), onPress: create }}
    >
      <ChipRow>
        <ChipChoices
          label={t('statusField')}
          options={optionsOf(Object.keys(VIEWS), (view) => t(`state.${view}`))}
          value={filters.view}
          onChange={setFilter('view')}
        />
      </ChipRow>
      <RecordList
        list={{ ...list, records }}
        Item={SeriesCard}
        filters={filters}
        onClearFilters={onClearFilters}
        empty={{
          icon: 'renew',
          title: t('noSeries.title'),
          body: t('noSeries.body'),
          action: create && { label: t('noSeries.action'), onPress: create },
        }}
      />
    </Screen>
  );
};
