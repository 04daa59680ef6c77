import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '#components/atoms/Layout';
import { Callout } from '#components/molecules/Callout';
import { Page } from '#components/molecules/Page';
import { SectionTitle } from '#components/molecules/Section';
import { Skeleton } from '#components/molecules/Skeleton';
import { Stepper } from '#components/molecules/Stepper';
import { isDeskStaff, isManager } from '#domain/people/roles';
import { latestOf, spanFrom } from '#domain/schedule/spans';
import { sumsOf } from '#domain/shared/sums';
import { isCalendarDate, shiftCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useDayPicker } from '#hooks/app/useDayPicker';
import { useFormat } from '#hooks/app/useFormat';
import { useWeek } from '#hooks/board/useWeek';
import { useNames } from '#hooks/directory/useDirectory';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { useHasRoomForTable } from '#themes/useColumn';
import { WeekDay } from './WeekDay.jsx';

const WEEK = 7;
const SEVEN_COLUMNS = 960;

const Days = ({ person, span }) => {
  const { t } = useTranslation('board');
  const [format, isTable] = [useFormat(), useHasRoomForTable(SEVEN_COLUMNS)];
  const { days, isLoading, isPartial, hasFailed, refresh, lookAhead } = useWeek(person, span);
  if (isLoading) return <Skeleton />;
  if (hasFailed) {
    const retry = { label: t('retry'), onPress: refresh };
    return <Callout tone="red" body={t('loadFailed')} actions={[retry]} />;
  }

  const jobs = days
    .flatMap(({ entries }) => entries)
    .filter(({ job }) => job.status !== 'cancelled');
  const { planned } = sumsOf(days, ['planned']);
  const totals = [
    t('schedule:jobs', { count: jobs.length }),
    planned > 0 && t('week.planned', { length: format.length(planned) }),
  ];
  const Frame = isTable ? Row : Stack;
  return (
    <>
      {days.some(({ isTooFar }) => isTooFar) ? (
        <Callout body={t('week.tooFar')} actions={[{ label: t('retry'), onPress: lookAhead }]} />
      ) : (
        <SectionTitle
          title={isPartial ? t('onlyWhatIsSaved') : totals.filter(Boolean).join(' · ')}
        />
      )}
      <Frame {...(isTable ? { top: true } : { gap: 'md' })}>
        {days.map((day) => (
          <WeekDay key={day.day} {...day} {...{ person, isPartial }} isColumn={isTable} />
        ))}
      </Frame>
    </>
  );
};

const Week = ({ person, firstDay, navigation }) => {
  const { t } = useTranslation('board');
  const [user, nameOf, format] = [useUser(), useNames(), useCompanyFormat()];
  const [today, askForDay] = [useWorkingDay(), useDayPicker()];
  const [chosen, choose] = useState(firstDay);
  const first = chosen ?? today;
  const span = spanFrom(first, WEEK);
  const step = (label, days) => ({ label, onPress: () => choose(shiftCalendarDate(first, days)) });
  const isOwn = person.id === user.id;
  const addAbsence = {
    icon: 'away',
    label: t('schedule:addAbsence'),
    onPress: () =>
      navigation.navigate('AbsenceForm', { person: person.id, day: latestOf([first, today]) }),
  };
  return (
    <Screen
      wide
      title={t(isOwn ? 'week.mine' : 'week.theirs')}
      subtitle={isOwn ? null : nameOf(person.id)}
      actions={[isManager(user) && person.active && addAbsence]}
      below={
        <Stepper
          name={t('week.name')}
          value={format.period(span)}
          previous={step(t('week.previous'), -WEEK)}
          next={step(t('week.next'), WEEK)}
          onPick={async () => choose((await askForDay(t('periods:firstDay'), first)) || chosen)}
        />
      }
    >
      <Page>
        <Days person={person.id} span={span} />
      </Page>
    </Screen>
  );
};

/** Seven working days from the day `id`, or else from today. Only desk staff may name a `person`. */
export const WeekScreen = ({ route, navigation }) => {
  const user = useUser();
  const { id, person } = route.params ?? {};
  const firstDay = isCalendarDate(id) ? id : null;
  return (
    <RecordGate collection="profiles" id={(isDeskStaff(user) && person) || user.id}>
      {(record) => <Week key={firstDay} person={record} {...{ firstDay, navigation }} />}
    </RecordGate>
  );
};
