import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Chip } from '#components/atoms/Chip';
import { Row } from '#components/atoms/Layout';
import { CalendarDateField } from '#components/molecules/CalendarDateField';
import { ChoiceField } from '#components/molecules/ChoiceField';
import { FieldFrame } from '#components/molecules/FieldFrame';
import { REPEATS } from '#domain/kinds/series';

const WEEK = [1, 2, 3, 4, 5, 6, 0];

const WeekdaysField = () => {
  const { t } = useTranslation('workOrders');
  const [{ value }, meta, { setValue }] = useField('weekdays');
  const toggle = (day) =>
    setValue(value.includes(day) ? value.filter((other) => other !== day) : [...value, day]);
  return (
    <FieldFrame label={t('onDays')} meta={meta}>
      <Row wrap style={{ rowGap: 0 }}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            label={t(`weekday.${day}`)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
};

export const RepeatFields = () => {
  const { t } = useTranslation('workOrders');
  const [{ value: repeat }] = useField('repeat');
  return (
    <>
      <ChoiceField
        name="repeat"
        label={t('repeats')}
        hint={repeat && t('repeatHint')}
        values={[null, ...REPEATS]}
        labelOf={(value) => t(`repeat.${value ?? 'never'}`)}
      />
      {repeat === 'weekdays' && <WeekdaysField />}
      {repeat && <CalendarDateField name="ends_on" label={t('lastDay')} />}
    </>
  );
};
