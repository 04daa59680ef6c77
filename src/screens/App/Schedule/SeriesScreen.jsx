import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ActionBar } from '#components/molecules/ActionBar';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { tasksOf } from '#domain/jobs/checklist';
import { isManager } from '#domain/people/roles';
import { outlookOf } from '#domain/schedule/outlook';
import { isAfterMidnight } from '#domain/time/workingDays';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { buildingOf, describePattern } from '#i18n/describeSchedule';
import { describeScope } from '#i18n/describeScope';
import { PlaceGroup } from '#screens/App/Jobs/PlaceGroup';
import { Heading } from '#screens/App/Shared/Heading';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { PersonRow } from '#screens/App/Shared/PersonRow';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { NoticesAbout } from '#screens/App/Waiting/NoticeCard';
import { NextDates } from './NextDates.jsx';
import { SeriesPill } from './SeriesCard.jsx';
import { PlannedChanges, SeriesControls } from './SeriesControls.jsx';

const Terms = ({ series, rule, zone }) => {
  const { t } = useTranslation('schedule');
  const [format, navigation] = [useFormat(), useNavigation()];
  const tasks = tasksOf(rule);
  return (
    <RowGroup>
      <ListRow icon="renew" label={t('workOrders:repeats')} title={describePattern(t, rule)} />
      <ListRow
        icon="clock"
        label={t('workOrders:schedule')}
        title={format.hours(rule)}
        detail={isAfterMidnight(zone, rule.scheduled_start) && t('afterMidnight')}
      />
      {series.ends_on && (
        <ListRow icon="flag" label={t('lastDay')} title={format.calendarDate(series.ends_on)} />
      )}
      {tasks.length > 0 && (
        <ListRow
          icon="task"
          label={t('scope:title')}
          title={t('workOrders:taskCount', { count: tasks.length })}
          detail={describeScope(t, tasks)}
          onPress={() => navigation.navigate('Scope', { id: series.id })}
        />
      )}
    </RowGroup>
  );
};

const Series = ({ series }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const canChange = isManager(useUser());
  const { schedule } = useSchedule();
  const { rule, state } = outlookOf(series, schedule);
  const footer = canChange && state !== 'ended' && (
    <ActionBar>
      <Button
        grow
        large
        icon="edit"
        label={t('change')}
        onPress={() => navigation.navigate('SeriesForm', { id: series.id })}
      />
    </ActionBar>
  );

  return (
    <Screen title={t('repeatingJob')} footer={footer}>
      <Page>
        <NoticesAbout path={series.path} />
        <Heading title={buildingOf(schedule, rule)} below={rule.title}>
          <SeriesPill state={state} />
          <UnsentMark path={series.path} />
        </Heading>
        <Terms series={series} rule={rule} zone={schedule.zone} />
        <RowGroup title={t('workOrders:crew')}>
          {rule.assignee_ids.map((id) => (
            <PersonRow key={id} id={id} />
          ))}
          {rule.assignee_ids.length === 0 && (
            <ListRow icon="people" title={t('workOrders:noCrew')} />
          )}
        </RowGroup>
        <PlannedChanges series={series} canChange={canChange} />
        <NextDates series={series} />
        <PlaceGroup job={rule} />
        {canChange && <SeriesControls series={series} rule={rule} hasEnded={state === 'ended'} />}
      </Page>
    </Screen>
  );
};

export const SeriesScreen = ({ route }) => (
  <RecordGate collection="series" id={route.params.id}>
    {(series) => <Series series={series} />}
  </RecordGate>
);
