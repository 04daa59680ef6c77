import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { absenceFrom, absences } from '#domain/kinds/absences';
import { spanFrom } from '#domain/schedule/spans';
import { showToast } from '#hooks/app/useFeedback';
import { useNames } from '#hooks/directory/useDirectory';
import { useAbsenceActions } from '#hooks/schedule/useSchedule';
import { FormScreen } from '#screens/App/Shared/FormScreen';
import { PersonField } from '#screens/App/Shared/PersonField';
import { FormGate } from '#screens/App/Shared/RecordGate';
import { CoverFields } from './CoverFields.jsx';
import { Impact } from './Impact.jsx';
import { SpanFields, useFirstDay } from './SpanFields.jsx';

const NO_COVER = { stand_in_id: null, covers: {} };

const AbsenceFields = ({ absence }) => {
  const { t } = useTranslation('schedule');
  const { values, setValues } = useFormikContext();
  const entered = absenceFrom(values);
  const setLength = (is_for_good) =>
    setValues({ ...values, is_for_good, last_day: values.first_day, covers: {} });

  return (
    <>
      {!absence && (
        <>
          <PersonField
            name="user_id"
            label={t('absence.who')}
            onChange={(user_id) => setValues({ ...values, ...NO_COVER, user_id })}
          />
          <ChoiceField
            name="is_for_good"
            label={t('absence.howLong')}
            values={[false, true]}
            labelOf={(isForGood) => t(isForGood ? 'absence.forGood' : 'absence.forDays')}
            onChange={setLength}
          />
        </>
      )}
      <SpanFields last={values.is_for_good ? 'none' : 'required'} />
      {absences.schema.isValidSync(entered) && <CoverFields absence={{ ...absence, ...entered }} />}
    </>
  );
};

/** Someone is away, or leaves for good, and their jobs go to others. */
export const AbsenceFormScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation('schedule');
  const [actions, nameOf] = [useAbsenceActions(), useNames()];
  const blank = {
    ...spanFrom(useFirstDay(params.day), 1),
    user_id: params.person,
    is_for_good: Boolean(params.forGood),
  };

  const save = async (absence, values) => {
    await (absence ? actions.edit(absence, values) : actions.create(values));
    showToast(t(values.is_for_good ? 'absence.handedOver' : 'absence.saved'));
  };
  const removalOf = (absence) => ({
    label: t('removeAbsence.yes'),
    question: 'schedule:removeAbsence',
    note: <Impact record={{ ...absence, deleted: true }} span={absence} />,
    run: () => actions.remove(absence),
  });

  return (
    <FormGate collection="absences" id={params.id}>
      {(absence) => (
        <FormScreen
          title={t('absence.title')}
          subtitle={absence && nameOf(absence.user_id)}
          schema={absences.schema}
          values={absence ?? blank}
          onSave={(values) => save(absence, values)}
          removal={absence && removalOf(absence)}
        >
          <AbsenceFields absence={absence} />
        </FormScreen>
      )}
    </FormGate>
  );
};
