import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { Selector } from '#components/molecules/Selector';
import { useSheet } from '#context/SheetContext';
import { shiftOn } from '#domain/schedule/recurrence';
import { nextDaysOf } from '#domain/schedule/rules';
import { NEW_SERIES } from '#domain/schedule/seriesActions';
import { workingDayOf } from '#domain/time/workingDays';
import { useCompanyZone, useWorkingDay } from '#hooks/app/useCompany';
import { useNames } from '#hooks/directory/useDirectory';
import { CrewPicker } from './CrewPicker.jsx';

const SAMPLE_SIZE = 7;

/** The job that a form describes or, if it repeats, the first few. `id` is the order's or the series'. */
const jobsOf = (values, id, { zone, today }) => {
  if (!values.repeat || !values.first_on) {
    return [{ ...values, id, day: workingDayOf(zone, values.scheduled_start) }];
  }
  return nextDaysOf({ ...values, ...NEW_SERIES }, values.from ?? today, SAMPLE_SIZE).map((day) => ({
    ...values,
    ...shiftOn(day, values, zone),
    id: `${id}-${day}`,
    day,
  }));
};

export const CrewField = ({ id }) => {
  const { t } = useTranslation('workOrders');
  const [ask, nameOf] = [useSheet(), useNames()];
  const [zone, today] = [useCompanyZone(), useWorkingDay()];
  const { values } = useFormikContext();
  const [{ value }, meta, { setValue }] = useField('assignee_ids');

  const pick = async () => {
    const jobs = jobsOf(values, id, { zone, today });
    const picked = await ask(CrewPicker, { title: t('crew'), jobs, value });
    if (picked) setValue(picked.value);
  };
  return (
    <FieldFrame optional label={t('crew')} meta={meta}>
      <Selector
        label={t('crew')}
        icon="people"
        value={value.map(nameOf).join(', ')}
        placeholder={t('choose')}
        invalid={meta.touched && meta.error}
        onPress={pick}
        onClear={() => setValue([])}
      />
    </FieldFrame>
  );
};
