import { isSameDay } from 'date-fns/isSameDay';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { MomentField } from '#components/molecules/MomentField';
import {
  atClockTime,
  clockTimeOf,
  endForNewStart,
  endForNewStartTime,
  endForPickedTime,
  startForPickedTime,
} from '#domain/jobs/orderTimes';
import { useFormat } from '#hooks/app/useFormat';

export const ScheduleFields = ({ isTimeOnly }) => {
  const { t } = useTranslation('workOrders');
  const format = useFormat();
  const { values, setValues } = useFormikContext();
  const { scheduled_start: start, scheduled_end: end } = values;
  const length =
    end >= start &&
    t(isSameDay(start, end) ? 'lasts' : 'lastsOvernight', { length: format.length(end - start) });

  const moveStart = (moved, part) =>
    setValues({
      ...values,
      scheduled_start: moved,
      scheduled_end: (part === 'time' ? endForNewStartTime : endForNewStart)(values, moved),
    });

  return (
    <>
      <MomentField
        isTimeOnly={isTimeOnly}
        name="scheduled_start"
        label={t('starts')}
        withTime={(clockTime) => startForPickedTime(values, clockTime)}
        onChange={moveStart}
      />
      <MomentField
        optional
        isTimeOnly={isTimeOnly}
        name="scheduled_end"
        label={t('ends')}
        hint={length}
        withDayAlone={(day) => atClockTime(day, clockTimeOf(start))}
        withTime={(clockTime) => endForPickedTime(values, clockTime)}
      />
    </>
  );
};
