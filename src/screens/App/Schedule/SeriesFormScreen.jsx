import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { TextField } from '#components/molecules/TextField';
import { useApp } from '#context/AppContext';
import * as field from '#domain/input/fields';
import { reviseChecklist } from '#domain/jobs/checklist';
import { REPEATS } from '#domain/schedule/recurrence';
import { revisedFields, revisionOf } from '#domain/schedule/revising';
import { RULE_FIELDS, nextDaysOf, ruleOn } from '#domain/schedule/rules';
import { ruleSchema } from '#domain/schedule/ruleSchema';
import { latestOf } from '#domain/schedule/spans';
import { pick } from '#domain/shared/values';
import { useWorkingDay } from '#hooks/app/useCompany';
import { usePlace } from '#hooks/directory/useDirectory';
import { useNoticeDraft } from '#hooks/sync/useNotices';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { ChecklistField } from '#screens/App/WorkOrders/ChecklistField';
import { ScheduleFields } from '#screens/App/WorkOrders/ScheduleFields';
import { CrewField } from './CrewField.jsx';
import { PatternFields } from './PatternFields.jsx';
import { useChangeSeries } from './useChangeSeries.jsx';

const isWeekly = (repeat) => repeat === 'daily' || repeat === 'weekdays';

/** The form shows the rule of the chosen day, with what has been entered so far. */
const FromField = ({ series, today }) => {
  const { t } = useTranslation('schedule');
  const { values, setValues } = useFormikContext();
  const move = (from) => {
    const [before, rule] = [values.from, from].map((day) => ruleOn(series, day ?? today));
    setValues({ ...rule, ...revisionOf(rule, before, pick(values, RULE_FIELDS)), from });
  };
  return (
    <CalendarDateField
      required
      name="from"
      label={t('changeFrom')}
      hint={t('changeFromHint')}
      onChange={move}
    />
  );
};

const DaysFields = ({ series, today }) => {
  const { t } = useTranslation('schedule');
  const { values, setValues } = useFormikContext();
  const from = values.from ?? today;
  const rule = ruleOn(series, from);
  // A rule that is counted from a day starts out from the next one that the job has now.
  const setRepeat = (repeat) => {
    const keepsDay = isWeekly(repeat) || repeat === rule.repeat;
    const first_on = keepsDay ? rule.first_on : (nextDaysOf(series, from)[0] ?? from);
    setValues({ ...values, repeat, first_on });
  };
  return (
    <PatternFields repeats={REPEATS} onChange={setRepeat}>
      {(!isWeekly(values.repeat) || rule.first_on > from) && (
        <CalendarDateField
          required
          name="first_on"
          label={t(isWeekly(values.repeat) ? 'firstDay' : 'countedFrom')}
        />
      )}
    </PatternFields>
  );
};

const SeriesForm = ({ series, notice }) => {
  const { t } = useTranslation('schedule');
  const { newId } = useApp().services;
  const [today, change] = [useWorkingDay(), useChangeSeries()];
  const start = latestOf([today, useNoticeDraft(notice).values?.from]);
  const schema = ruleSchema.shape({
    from: field
      .calendarDate()
      .required(field.REQUIRED)
      .test('ahead', { key: 'dayPast' }, (day) => !day || day >= today),
  });

  const save = ({ from, ...entered }) => {
    const rule = ruleOn(series, from);
    const checklist = reviseChecklist(rule, entered.checklist, newId());
    const edited = ruleSchema.cast({ ...entered, checklist });
    const fields = revisedFields(rule, edited);
    if (fields.length === 0) return null;
    return change(series, 'edit', { ...pick(edited, fields), from }, { from, question: 'revise' });
  };

  return (
    <FormScreen
      title={t('change')}
      subtitle={usePlace(ruleOn(series, start)).name}
      schema={schema}
      values={{ ...ruleOn(series, start), from: start }}
      onSave={save}
    >
      <FromField series={series} today={today} />
      <CrewField id={series.id} />
      <DaysFields series={series} today={today} />
      <ScheduleFields isTimeOnly />
      <TextField name="title" label={t('titleField')} />
      <ChecklistField name="checklist" />
    </FormScreen>
  );
};

export const SeriesFormScreen = ({ route: { params } }) => (
  <FormGate collection="series" id={params.id}>
    {(series) => <SeriesForm series={series} notice={params.notice} />}
  </FormGate>
);
