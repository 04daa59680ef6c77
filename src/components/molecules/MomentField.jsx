import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { ClockPicker } from '#components/organisms/ClockPicker';
import { DayPicker } from '#components/organisms/DayPicker';
import { useSheet } from '#context/SheetContext';
import { isWholeDay, wholeDayDue } from '#domain/time/due';
import { atClockTime, clockTimeOf } from '#domain/jobs/orderTimes';
import { useFormat } from '#hooks/app/useFormat';
import { FieldFrame } from './FieldFrame.jsx';
import { Selector } from './Selector.jsx';

const onSameDay = (clockTime, value) => atClockTime(value ?? Date.now(), clockTime);

/**
 * A date and a time. `withDayAlone` gives the moment when there is no time yet, and `withTime` the
 * moment for a picked time. `onChange` is also told which part was picked: 'day' or 'time'.
 */
export const MomentField = ({
  name,
  label,
  optional,
  isTimeOnly,
  hint,
  withDayAlone = wholeDayDue,
  withTime = onSameDay,
  onChange,
}) => {
  const { t } = useTranslation();
  const ask = useSheet();
  const format = useFormat();
  const [{ value }, meta, { setValue, setTouched }] = useField(name);
  const clockTime = value && !isWholeDay(value) ? clockTimeOf(value) : null;
  const invalid = meta.touched && meta.error;

  const change = (moment, part) => {
    setTouched(true, false);
    if (onChange) onChange(moment, part);
    else setValue(moment);
  };
  const pickDay = async () => {
    const day = await ask(DayPicker, { label, value });
    if (day) change(clockTime ? atClockTime(day, clockTime) : withDayAlone(day), 'day');
  };
  const pickTime = async () => {
    const picked = await ask(ClockPicker, { label, value: clockTime });
    if (picked) change(withTime(picked, value), 'time');
  };

  return (
    <FieldFrame label={label} optional={optional} hint={hint} meta={meta}>
      <Row gap="none">
        <Row grow wrap>
          {!isTimeOnly && (
            <Selector
              grow
              label={t('dateOf', { label })}
              icon="calendar"
              value={value && format.day(value)}
              placeholder={t('date')}
              invalid={invalid}
              onPress={pickDay}
            />
          )}
          <Selector
            grow
            label={t('timeOf', { label })}
            icon="clock"
            value={clockTime && format.time(value)}
            placeholder={t('time')}
            invalid={invalid}
            onPress={pickTime}
          />
        </Row>
        {optional && value !== null && (
          <IconButton icon="close" label={t('clear', { label })} onPress={() => change(null)} />
        )}
      </Row>
    </FieldFrame>
  );
};
