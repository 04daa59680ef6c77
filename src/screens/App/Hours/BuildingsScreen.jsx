import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Progress } from '#components/atoms/Progress';
import { Text } from '#components/atoms/Text';
import { SearchField } from '#components/molecules/SearchField';
import { RecordList } from '#components/organisms/RecordList';
import { TALLIED } from '#domain/hours/buildings';
import { searchFor } from '#domain/records/search';
import { sumsOf } from '#domain/shared/sums';
import { groupBy } from '#domain/shared/values';
import { monthOf } from '#domain/time/periods';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useBuildings } from '#hooks/hours/useBuildings';
import { useExport } from '#hooks/hours/useExport';
import { ReadingState } from '#screens/App/Shared/ReadingState';
import { useHasRoomForTable } from '#themes/useColumn';
import { ExportBar } from './ExportMenu.jsx';
import { FigureRow, TableHeadings } from './Figures.jsx';
import { PeriodScreen } from './PeriodScreen.jsx';

const useCells = (tally) => {
  const { t } = useTranslation('hours');
  const { count, hours } = useCompanyFormat();
  const cell = (column, format, tone) => ({
    label: t(`column.${column}`),
    value: tally[column],
    text: format(tally[column]),
    tone,
  });
  return [
    cell('scheduled', count),
    cell('done', count, 'green'),
    cell('missed', count, 'red'),
    cell('closed', count),
    cell('planned', hours),
    cell('worked', hours, tally.worked > tally.planned ? 'amber' : undefined),
  ];
};

const TallyRow = ({ record: tally }) => {
  const { t } = useTranslation('hours');
  const navigation = useNavigation();
  const { hours } = useCompanyFormat();
  const { planned, worked, client_id: client, site_id: site, first_day: from } = tally;
  const time = t('buildings.time', { worked: hours(worked), planned: hours(planned) });
  return (
    <FigureRow
      title={tally.site || tally.client}
      detail={['open', 'cancelled', 'flagged']
        .filter((name) => tally[name] > 0)
        .map((name) => t(`count.${name}`, { count: tally[name] }))
        .join(' · ')}
      cells={useCells(tally)}
      onPress={
        client &&
        (() => navigation.navigate('FoundOrders', { client, from, ...(site && { site }) }))
      }
    >
      {planned > 0 && (
        <Progress
          label={time}
          fraction={worked / planned}
          tone={worked > planned ? 'amber' : 'blue'}
        />
      )}
      {planned + worked > 0 && (
        <Text variant="small" color="quiet">
          {time}
        </Text>
      )}
    </FigureRow>
  );
};

const Tallies = ({ tallies, refresh }) => {
  const { t } = useTranslation('hours');
  const [search, setSearch] = useState('');
  const isFound = searchFor(search);
  const total = { ...sumsOf(tallies, TALLIED), client: t('buildings.all') };
  const [cells, isTable] = [useCells(total), useHasRoomForTable()];
  const byClient = groupBy(tallies, ({ client_id }) => client_id);
  const header = (
    <>
      <SearchField label={t('buildings.search')} value={search} onChange={setSearch} />
      {isTable && <TableHeadings cells={cells} />}
      {!search && <TallyRow record={total} />}
    </>
  );
  return (
    <RecordList
      list={{
        records: tallies.filter(({ client, site }) => isFound(`${client} ${site}`)),
        refresh,
      }}
      Item={TallyRow}
      headingOf={({ client, client_id }) =>
        t('buildings.client', { client, ...sumsOf(byClient.get(client_id), ['done', 'scheduled']) })
      }
      header={tallies.length > 0 && header}
      onClearFilters={search ? () => setSearch('') : undefined}
      empty={{ icon: 'site', title: t('buildings.empty.title'), body: t('buildings.empty.body') }}
    />
  );
};

/** What was scheduled and what was done at each building, for billing. */
export const BuildingsScreen = () => {
  const { t } = useTranslation('hours');
  const [period, onChange] = useState(monthOf(useCompanyToday()));
  const { tallies, reading } = useBuildings(period);
  const { share, isBusy, progress } = useExport();
  return (
    <PeriodScreen
      wide
      title={t('buildings.title')}
      periods={{ period, onChange }}
      actions={[
        {
          icon: 'share',
          label: t('exports:export'),
          onPress: () => share('buildings', { period }),
        },
      ]}
      footer={isBusy && <ExportBar progress={progress} />}
    >
      {tallies ? (
        <Tallies tallies={tallies} refresh={reading.retry} />
      ) : (
        <ReadingState reading={reading} />
      )}
    </PeriodScreen>
  );
};
