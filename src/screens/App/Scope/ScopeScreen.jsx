import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Fact } from '#components/atoms/Fact';
import { Text } from '#components/atoms/Text';
import { EmptyState } from '#components/molecules/EmptyState';
import { ListRow } from '#components/molecules/ListRow';
import { Page } from '#components/molecules/Page';
import { RowGroup } from '#components/molecules/Section';
import { checklistOf, linesOf } from '#domain/jobs/checklist';
import { isManager } from '#domain/people/roles';
import { outlookOf } from '#domain/schedule/outlook';
import { isPeriodic } from '#domain/scope/frequency';
import { debtOf } from '#domain/scope/outcomes';
import { useUser } from '#hooks/account/useAccount';
import { useFormat } from '#hooks/app/useFormat';
import { usePlace } from '#hooks/directory/useDirectory';
import { useSchedule } from '#hooks/schedule/useSchedule';
import { useWording } from '#hooks/scope/useScope';
import { describeDay } from '#i18n/describeSchedule';
import { describeFrequency, describeScope } from '#i18n/describeScope';
import { RecordGate } from '#screens/App/Shared/RecordGate';
import { Screen } from '#screens/App/Shared/Screen';
import { SaveTemplateButton } from './TemplateButtons.jsx';

const ScopeLine = ({ series, line }) => {
  const { t } = useTranslation('scope');
  const [format, wording] = [useFormat(), useWording()];
  const debt = isPeriodic(line) && debtOf(series, line);
  return (
    <ListRow title={wording(line)}>
      {isPeriodic(line) && <Fact icon="renew">{describeFrequency(t, line)}</Fact>}
      {debt && (
        <Fact icon="history" tone="amber">
          {t('owed', { day: describeDay(format, debt.due_on) })}
        </Fact>
      )}
    </ListRow>
  );
};

const Scope = ({ series }) => {
  const { t } = useTranslation('scope');
  const [navigation, wording] = [useNavigation(), useWording()];
  const { rule, state } = outlookOf(series, useSchedule().schedule);
  const { tasks, sections } = checklistOf(rule, []);
  const edit = isManager(useUser()) &&
    state !== 'ended' && {
      icon: 'edit',
      label: t('schedule:change'),
      onPress: () => navigation.navigate('SeriesForm', { id: series.id }),
    };
  return (
    <Screen title={t('title')} subtitle={usePlace(rule).name} actions={[edit]}>
      <Page>
        {tasks.length > 0 ? (
          <Text color="quiet">{describeScope(t, tasks)}</Text>
        ) : (
          <EmptyState icon="task" title={t('workOrders:noChecklist.title')} action={edit} />
        )}
        {sections.map(({ heading, tasks: lines }) => (
          <RowGroup key={heading?.id ?? ''} title={heading && wording(heading)}>
            {lines.map((line) => (
              <ScopeLine key={line.id} series={series} line={line} />
            ))}
          </RowGroup>
        ))}
        {tasks.length > 0 && <SaveTemplateButton checklist={linesOf(rule)} />}
      </Page>
    </Screen>
  );
};

/** Every line of a repeating job, however often it is due. */
export const ScopeScreen = ({ route }) => (
  <RecordGate collection="series" id={route.params.id}>
    {(series) => <Scope series={series} />}
  </RecordGate>
);
