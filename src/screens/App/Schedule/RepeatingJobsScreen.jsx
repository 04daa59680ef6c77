import { useTranslation } from 'react-i18next';
import { ChipChoices, ChipRow } from '#components/molecules/ChipRow';
import { optionsOf } from '#components/molecules/ChoiceField';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { isManager } from '#domain/people/roles';
import { searchFor } from '#domain/records/search';
import { outlookOf } from '#domain/schedule/outlook';
import { compareText } from '#domain/shared/compareText';
import { useUser } from '#hooks/account/useAccount';
import { useFilters } from '#hooks/app/useFilters';
import { useNames } from '#hooks/directory/useDirectory';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { buildingOf } from '#i18n/describeSchedule';
import { Screen } from '#screens/App/Shared/Screen';
import { useHasRoomForTable } from '#themes/useColumn';
import { SeriesCard, SeriesHeadings } from './SeriesCard.jsx';

const VIEWS = {
  current: ({ state }) => state !== 'ended',
  needsCover: ({ state }) => state === 'needsCover',
  paused: ({ state }) => state === 'paused',
  ended: ({ state }) => state === 'ended',
};

export const RepeatingJobsScreen = ({ navigation }) => {
  const { t } = useTranslation('schedule');
  const { filters, setFilter, searchBox, onClearFilters } = useFilters({ view: 'current' });
  const { schedule, ...list } = useSchedule();
  const nameOf = useNames();
  const isTable = useHasRoomForTable();
  const create =
    isManager(useUser()) && (() => navigation.navigate('OrderForm', { repeats: true }));

  const all = [...schedule.series.values()]
    .map((series) => outlookOf(series, schedule))
    .map((outlook) => ({ ...outlook, building: buildingOf(schedule, outlook.rule) }))
    .sort((a, b) => compareText(a.building, b.building));
  const isFound = searchFor(searchBox.value);
  const wordsOf = ({ building, rule }) => [
    building,
    rule.title,
    schedule.clients.get(rule.client_id)?.name,
    ...rule.assignee_ids.map(nameOf),
  ];
  const records = all
    .filter(VIEWS[filters.view] ?? VIEWS.current)
    .filter((each) => isFound(wordsOf(each).join(' ')));

  return (
    <Screen
      wide={isTable}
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
        header={isTable && records.length > 0 && <SeriesHeadings />}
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
