import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '#components/atoms/Button';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row } from '#components/atoms/Layout';
import { ListRow } from '#components/molecules/ListRow';
import { RecordList } from '#components/organisms/RecordList';
import { isManager } from '#domain/people/roles';
import { standInsOf } from '#domain/schedule/cover';
import { DAYS_REMEMBERED } from '#domain/schedule/rules';
import { latestOf } from '#domain/schedule/spans';
import { shiftCalendarDate } from '#domain/time/calendar';
import { useUser } from '#hooks/account/useAccount';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useConfirm } from '#hooks/app/useConfirm';
import { useAttempt } from '#hooks/app/useFeedback';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useAbsenceActions, useAbsences, useSchedule } from '#hooks/schedule/useSchedule';
import { describeSpan } from '#i18n/describeSchedule';
import { Avatar } from '#screens/App/Shared/Avatar';
import { UnsentMark } from '#screens/App/Shared/Marks';
import { Screen } from '#screens/App/Shared/Screen';
import { Impact, onwardFrom } from './Impact.jsx';

const GROUPS = ['now', 'coming', 'handedOver'];

const groupOf = ({ is_for_good, first_day, last_day }, today) => {
  if (is_for_good) return first_day > shiftCalendarDate(today, -DAYS_REMEMBERED) && 'handedOver';
  return last_day >= today && (first_day <= today ? 'now' : 'coming');
};

const UndoImpact = ({ handOver }) => {
  const { series, today } = useSchedule().schedule;
  const stays = ({ id }) => id !== handOver.id;
  const restored = [...series.values()]
    .filter(({ changes }) => !changes.every(stays))
    .map((each) => ({ ...each, changes: each.changes.filter(stays) }));
  const span = onwardFrom(latestOf([today, handOver.first_day]), restored);
  return <Impact record={{ ...handOver, deleted: true }} others={restored} span={span} />;
};

const AbsenceCard = ({ record: absence }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const [format, nameOf, canChange] = [useFormat(), useNames(), isManager(useUser())];
  const [confirm, attempt, actions] = [useConfirm(), useAttempt(), useAbsenceActions()];
  const { id, path, user_id, is_for_good, first_day } = absence;
  const names = standInsOf(absence).map(nameOf).join(', ');

  const undo = async () => {
    const note = <UndoImpact handOver={absence} />;
    if (await confirm('schedule:undoHandOver', { name: nameOf(user_id), note }))
      await actions.remove(absence);
  };
  const controls = is_for_good
    ? { aside: <Button kind="plain" label={t('undo.yes')} onPress={() => attempt(undo)} /> }
    : { onPress: () => navigation.navigate('AbsenceForm', { id }) };
  return (
    <Card>
      <ListRow
        leading={<Avatar id={user_id} />}
        title={nameOf(user_id)}
        detail={describeSpan(t, format, is_for_good ? { first_day } : absence)}
        {...(canChange && controls)}
      >
        <Row>
          <Fact icon="people" tone={names ? undefined : 'amber'}>
            {names ? t('absences.coveredBy', { names }) : t('absences.noStandIn')}
          </Fact>
          <UnsentMark path={path} />
        </Row>
      </ListRow>
    </Card>
  );
};

export const AbsencesScreen = ({ navigation }) => {
  const { t } = useTranslation('schedule');
  const [list, today] = [useAbsences(), useWorkingDay()];
  const create = isManager(useUser()) && {
    label: t('shortcut.absence'),
    onPress: () => navigation.navigate('AbsenceForm'),
  };
  const byStart = [...list.records].sort((a, b) => a.first_day.localeCompare(b.first_day));
  const records = GROUPS.flatMap((group) =>
    byStart.filter((each) => groupOf(each, today) === group),
  );

  return (
    <Screen title={t('absences.title')} add={create}>
      <RecordList
        list={{ ...list, records }}
        Item={AbsenceCard}
        headingOf={(absence) => t(`absences.${groupOf(absence, today)}`)}
        empty={{
          icon: 'away',
          title: t('absences.none'),
          body: t('absences.noneBody'),
          action: create,
        }}
      />
    </Screen>
  );
};
