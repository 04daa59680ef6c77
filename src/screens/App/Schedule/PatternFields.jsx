import { useField, useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip';
import { Row } from '#components/atoms/Layout';
import { ChoiceField, optionsOf } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { PickerField } from '#components/molecules/PickerField';
import { MONTHS_APART, MONTH_DAYS, partsOf } from '#domain/schedule/recurrence';
import { chunksOf } from '#domain/shared/values';
import { isAfterMidnight } from '#domain/time/workingDays';
import { useCompanyZone } from '#hooks/app/useCompany';
import { WEEK, describeMonthDay } from '#i18n/describeSchedule';

// Where seven do not fit on a line, they break in the middle and leave no day alone.
const HALF_WEEKS = chunksOf(4, WEEK);

export const WeekdayChips = ({ value, onChange }) => {
  const { t } = useTranslation('workOrders');
  const toggle = (day) =>
    onChange(value.includes(day) ? value.filter((other) => other !== day) : [...value, day]);
  return (
    <Row wrap gap="none">
      {HALF_WEEKS.map((days) => (
        <Row key={days[0]} gap="none">
          {days.map((day) => (
            <Chip
              key={day}
              narrow
              role="checkbox"
              label={t(`weekday.${day}`)}
              selected={value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      ))}
    </Row>
  );
};

const WeekdaysField = () => {
  const { t } = useTranslation('workOrders');
  const [{ value }, meta, { setValue }] = useField('weekdays');
  return (
    <FieldFrame label={t('onDays')} meta={meta}>
      <WeekdayChips value={value} onChange={setValue} />
    </FieldFrame>
  );
};

/** Offers the ways in which the first day can be read: the 26th, the fourth Friday, the last Friday. */
const MonthDayField = ({ month_day, first_on, startsAfterMidnight }) => {
  const { t } = useTranslation('schedule');
  const { date, lastDate } = partsOf(first_on);
  const labelOf = (way) => t('on', { day: describeMonthDay(t, { month_day: way, first_on }) });
  const isOffered = (way, index) =>
    (way !== 'eve' || startsAfterMidnight) &&
    (way !== 'lastWeekday' || date + 7 > lastDate) &&
    ![month_day, ...MONTH_DAYS.slice(0, index)].map(labelOf).includes(labelOf(way));
  return (
    <ChoiceField
      name="month_day"
      label={t('dayOfMonth')}
      hint={t('dayOfMonthHint')}
      values={MONTH_DAYS.filter((way, index) => way === month_day || isOffered(way, index))}
      labelOf={labelOf}
    />
  );
};

/** How often a job runs, and on which days. Its children go between the two. */
export const PatternFields = ({ repeats, onChange, children }) => {
  const { t } = useTranslation('workOrders');
  const zone = useCompanyZone();
  const { repeat, month_day, first_on, scheduled_start } = useFormikContext().values;
  const startsAfterMidnight = isAfterMidnight(zone, scheduled_start);
  return (
    <>
      <PickerField
        name="repeat"
        icon="renew"
        label={t('repeats')}
        hint={repeat && startsAfterMidnight && t('schedule:afterMidnightHint')}
        options={optionsOf(repeats, (value) => t(`repeat.${value ?? 'never'}`))}
        onChange={onChange}
      />
      {children}
      {repeat === 'weekdays' && <WeekdaysField />}
      {repeat in MONTHS_APART && first_on && (
        <MonthDayField {...{ month_day, first_on, startsAfterMidnight }} />
      )}
    </>
  );
};
