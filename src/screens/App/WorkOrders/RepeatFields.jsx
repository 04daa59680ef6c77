import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { REPEATS } from '#domain/schedule/recurrence';
import { workingDayOf } from '#domain/time/workingDays';
import { useCompanyZone } from '#hooks/app/useCompany';
import { PatternFields } from '#screens/App/Schedule/PatternFields';

/** Makes a new order the first of a series, which is counted from its working day. */
export const RepeatFields = () => {
  const { t } = useTranslation('workOrders');
  const { values, setFieldValue } = useFormikContext();
  const firstDay = workingDayOf(useCompanyZone(), values.scheduled_start);
  const isOutdated = Boolean(values.repeat) && values.first_on !== firstDay;
  useEffect(() => {
    if (isOutdated) setFieldValue('first_on', firstDay);
  }, [isOutdated, firstDay, setFieldValue]);

  return (
    <>
      <PatternFields repeats={[null, ...REPEATS]} />
      {values.repeat && <CalendarDateField name="ends_on" label={t('lastDay')} />}
    </>
  );
};
