import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { ActionBar } from '#components/molecules/ActionBar';
import { RecordList } from '#components/organisms/RecordList';
import { concerns } from '#domain/kinds/hours';
import { shiftCalendarDate } from '#domain/time/calendar';
import { weekOf } from '#domain/time/periods';
import { useUser } from '#hooks/account/useAccount';
import { useCompanyToday } from '#hooks/app/useCompanyFormat';
import { usePrompt } from '#hooks/app/usePrompt';
import { useNames } from '#hooks/directory/useDirectory';
import { useConcernActions, useConcernsOf, useWeekOf } from '#hooks/hours/useHours';
import { useHoursSettings } from '#hooks/hours/useHoursSettings';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { ConcernCard } from './ConcernCard.jsx';
import { ByBuilding, DayCard } from './DayCard.jsx';
import { PeriodScreen } from './PeriodScreen.jsx';
import { WeekApproval } from './WeekApproval.jsx';
import { WeekSummary } from './WeekSummary.jsx';

const bodySchema = concerns.schema.pick(['body']);

const SomethingIsWrong = ({ week, visits }) => {
  const { t } = useTranslation('hours');
  const { raise } = useConcernActions();
  const open = usePrompt(`concern ${week.first_day}`, {
    title: t('concern.raise'),
    label: t('concern.label'),
    hint: t('concern.hint'),
    yes: t('concern.send'),
    schema: bodySchema,
    onSubmit: ({ body }) => raise({ body, week: week.first_day }, visits),
  });
  return (
    <ActionBar>
      <Button grow kind="outline" icon="flag" label={t('concern.raise')} onPress={open} />
    </ActionBar>
  );
};

/** One person's hours, a workweek at a time, from the one that holds `firstShown` or else today. */
const WeekScreen = ({ personId, firstShown }) => {
  const { t } = useTranslation('hours');
  const [user, nameOf, today] = [useUser(), useNames(), useCompanyToday()];
  const [day, setDay] = useState(firstShown);
  const { state, settings } = useHoursSettings();
  const periodOn = (each) => weekOf(each, settings.week_starts_on);
  const week = periodOn(day ?? today);
  const sheet = useWeekOf(personId, week, settings.week_starts_on);
  const raised = useConcernsOf(personId, week);
  const isOwn = personId === user.id;
  const isLoading = sheet.isLoading || state === 'loading';
  const days = isLoading ? [] : sheet.days;

  return (
    <PeriodScreen
      title={isOwn ? t('mine') : nameOf(personId)}
      periods={{
        isFixed: true,
        period: week,
        periodOn,
        onChange: (next) => setDay(next.first_day),
      }}
      footer={isOwn && <SomethingIsWrong week={week} visits={sheet.visits} />}
    >
      <RecordList
        list={{ ...sheet, isLoading, records: days }}
        filters={week}
        Item={DayCard}
        header={
          <>
            {raised.map((concern) => (
              <ConcernCard key={concern.id} concern={concern} />
            ))}
            {days.length > 0 && <WeekSummary week={week} sheet={sheet} />}
            {state !== 'loading' && <WeekApproval personId={personId} week={week} />}
          </>
        }
        footer={days.length > 0 && <ByBuilding buildings={sheet.buildings} />}
        empty={{ icon: 'clock', title: t('emptyWeek'), body: t('empty.body') }}
      />
    </PeriodScreen>
  );
};

export const MyHoursScreen = () => <WeekScreen personId={useUser().id} />;

export const ConcernScreen = ({ route }) => (
  <RecordGate collection="concerns" id={route.params.id}>
    {({ id, user_id, week }) => (
      <WeekScreen key={id} personId={user_id} firstShown={shiftCalendarDate(week, 3)} />
    )}
  </RecordGate>
);
