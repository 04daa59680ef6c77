import { useTranslation } from 'react-i18next';
import { Icon } from '#components/atoms/Icon';
import { IconButton } from '#components/atoms/IconButton';
import { Row } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { Touchable } from '#components/atoms/Touchable';
import { DayPicker } from '#components/organisms/DayPicker';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useSheet } from '#context/SheetContext';
import { calendarDateOf, localMidnightOf, shiftCalendarDate } from '#domain/time/calendar';
import { checkedPeriod, isSamePeriod, monthOf } from '#domain/time/periods';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useAttempt } from '#hooks/app/useFeedback';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './PeriodBar.styles.js';

const yearOf = (day) => ({
  first_day: `${day.slice(0, 4)}-01-01`,
  last_day: `${day.slice(0, 4)}-12-31`,
});
const before = ({ first_day }, periodOn) => periodOn(shiftCalendarDate(first_day, -1));
const after = ({ last_day }, periodOn) => periodOn(shiftCalendarDate(last_day, 1));

const usePeriodPicker = (period, units) => {
  const { t } = useTranslation('periods');
  const [ask, format, today] = [useSheet(), useCompanyFormat(), useCompanyToday()];

  const askForDay = async (label, day) => {
    const picked = await ask(DayPicker, { label, value: localMidnightOf(day) });
    return picked && calendarDateOf(picked);
  };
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
  const { styles, theme } = useStyles(stylesFor);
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
    <Row gap="none" style={styles.bar}>
      <IconButton
        kind="header"
        icon="previous"
        label={t('earlier')}
        onPress={() => onChange(before(period, step))}
      />
      <Touchable
        label={`${t('period')}: ${format.period(period)}`}
        onPress={isFixed ? undefined : choose}
        style={styles.label}
      >
        <Text strong centered color="onHeader">
          {format.period(period)}
        </Text>
        {!isFixed && <Icon name="down" size={11} color={theme.colors.onHeader} />}
      </Touchable>
      <IconButton
        kind="header"
        icon="next"
        label={t('later')}
        disabled={period.last_day >= today}
        onPress={() => onChange(after(period, step))}
      />
    </Row>
  );
};
