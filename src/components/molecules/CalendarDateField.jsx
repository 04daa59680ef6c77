import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { DayPicker } from '#components/organisms/DayPicker';
import { useSheet } from '#context/SheetContext';
import { calendarDateOf, localMidnightOf } from '#domain/time/calendar';
import { useFormat } from '#hooks/app/useFormat';
import { FieldFrame } from './FieldFrame.jsx';
import { Selector } from './Selector.jsx';

export const CalendarDateField = ({ name, label, hint, required, onChange }) => {
  const { t } = useTranslation();
  const ask = useSheet();
  const format = useFormat();
  const [{ value }, meta, { setValue }] = useField(name);

  const pick = async () => {
    const day = await ask(DayPicker, { label, value: value && localMidnightOf(value) });
    if (day) (onChange ?? setValue)(calendarDateOf(day));
  };

  return (
    <FieldFrame optional={!required} label={label} hint={hint} meta={meta}>
      <Selector
        label={label}
        icon="calendar"
        value={value && format.calendarDate(value)}
        placeholder={t('chooseDate')}
        invalid={meta.touched && meta.error}
        onPress={pick}
        onClear={!required && (() => setValue(null))}
      />
    </FieldFrame>
  );
};
