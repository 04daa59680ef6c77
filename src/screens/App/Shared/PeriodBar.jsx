import { useTranslation } from 'react-i18next';
import { Stepper } from '#components/molecules/Stepper';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { shiftCalendarDate } from '#domain/time/calendar';
import { checkedPeriod, isSamePeriod, monthOf } from '#domain/time/periods';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useDayPicker } from '#hooks/app/useDayPicker';
import { useAttempt } from '#hooks/app/useFeedback';

const yearOf = (day) => ({
  first_day: `${day.slice(0, 4)}-01-01`,
  last_day: `${day.slice(0, 4)}-12-31`,
});
const before = ({ first_day }, periodOn) => periodOn(shiftCalendarDate(first_day, -1));
const after = ({ last_day }, periodOn) => periodOn(shiftCalendarDate(last_day, 1));

const usePeriodPicker = (period, units) => {
  const { t } = useTranslation('periods');
  const [ask, format, today] = [useSheet(), useCompanyFormat(), useCompanyToday()];
  const askForDay = useDayPicker();
  return async () => {
    const presets = Object.entries(units).flatMap(([unit, periodOn]) => [
      { value: `this.${unit}`, period: periodOn(today) },
      { value: `last.${unit}`, period: before(periodOn(today), periodOn) },
    ]);
    const options = [...presets, { value: 'other' }].map(({ value, period: preset }) => ({
      value,
      icon: preset ? 'calendar' : 'edit',
      label: t(value),
      detail: preset && format.period(preset),
    }));
    const picked = await ask(PickerSheet, { title: t('period'), options });
    if (picked?.value !== 'other')
      return presets.find(({ value }) => value === picked?.value)?.period;
    const first_day = await askForDay(t('firstDay'), period.first_day);
    const last_day = first_day && (await askForDay(t('lastDay'), first_day));
    return last_day && checkedPeriod({ first_day, last_day });
  };
};

/**
 * Sits in a header, and steps through periods or picks any. `periodOn(day)` gives the usual period
 * that holds a day, and `unit` names it. One that `isFixed` only steps.
 */
export const PeriodBar = ({ period, onChange, unit = 'month', periodOn = monthOf, isFixed }) => {
  const { t } = useTranslation('periods');
  const [attempt, format, today] = [useAttempt(), useCompanyFormat(), useCompanyToday()];
  const pick = usePeriodPicker(period, { [unit]: periodOn, month: monthOf, year: yearOf });
  const step =
    [monthOf, yearOf].find((each) => isSamePeriod(period, each(period.first_day))) ?? periodOn;
  const choose = () =>
    attempt(async () => {
      const picked = await pick();
      if (picked) onChange(picked);
    });

  return (
    <Stepper
      name={t('period')}
      value={format.period(period)}
      previous={{ label: t('earlier'), onPress: () => onChange(before(period, step)) }}
      next={{
        label: t('later'),
        disabled: period.last_day >= today,
        onPress: () => onChange(after(period, step)),
      }}
      onPick={isFixed ? undefined : choose}
    />
  );
};
