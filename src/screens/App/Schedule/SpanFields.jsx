import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { latestOf } from '#domain/schedule/spans';
import { isCalendarDate } from '#domain/time/calendar';
import { useWorkingDay } from '#hooks/app/useCompany';

/** The day that a link asked a form to open on, or else today. */
export const useFirstDay = (asked) => {
  const today = useWorkingDay();
  return isCalendarDate(asked) ? asked : today;
};

/** A first and a last working day. `last` is "required", "optional" or "none". */
export const SpanFields = ({ last = 'required' }) => {
  const { t } = useTranslation('schedule');
  const { values, setValues } = useFormikContext();

  const moveFirst = (first_day) => {
    const isOneDay = values.last_day === values.first_day;
    const last_day = isOneDay
      ? first_day
      : values.last_day && latestOf([first_day, values.last_day]);
    setValues({ ...values, first_day, last_day });
  };
  return (
    <>
      <CalendarDateField required name="first_day" label={t('firstDay')} onChange={moveFirst} />
      {last !== 'none' && (
        <CalendarDateField
          required={last === 'required'}
          name="last_day"
          label={t('lastDay')}
          hint={t(last === 'required' ? 'workingDayHint' : 'pause.openHint')}
        />
      )}
    </>
  );
};
