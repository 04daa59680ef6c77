import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Row, Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { Text } from '#components/atoms/Text';
import { WEEKDAYS } from '#domain/hours/payPeriods';
import { shiftCalendarDate } from '#domain/time/calendar';
import { HOUR } from '#domain/time/durations';
import { useCompanyFormat, useCompanyToday } from '#hooks/app/useCompanyFormat';
import { useFormat } from '#hooks/app/useFormat';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './Week.styles.js';

// The days are listed below it in words.
const Bars = ({ week, days }) => {
  const { styles } = useStyles(stylesFor);
  const [format, today] = [useCompanyFormat(), useCompanyToday()];
  const tallest = Math.max(8 * HOUR, ...days.map(({ total }) => total));
  return (
    <Row aria-hidden gap="none" style={styles.section}>
      {WEEKDAYS.map((index) => shiftCalendarDate(week.first_day, index)).map((day) => (
        <Stack key={day} grow gap="xs" style={styles.day}>
          <Stack style={styles.track}>
            {['overtime', 'regular'].map((part) => {
              const time = days.find(({ id }) => id === day)?.[part] ?? 0;
              return (
                <Stack
                  key={part}
                  style={[styles[part], { height: `${(100 * time) / tallest}%` }]}
                />
              );
            })}
          </Stack>
          <Text variant="caption" strong={day === today} color={day === today ? 'text' : 'quiet'}>
            {format.shortWeekday(day)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
};

export const WeekSummary = ({ week, sheet: { days, total } }) => {
  const { t } = useTranslation('hours');
  const { length } = useFormat();
  return (
    <Card padded testID="week">
      <Stack gap="xs">
        <Row wrap>
          <Text variant="display">{length(total.total)}</Text>
          {total.overtime > 0 && (
            <Pill
              state="high"
              icon="clock"
              label={t('overtime', { length: length(total.overtime) })}
            />
          )}
        </Row>
        {total.between > 0 && (
          <Text variant="small" color="quiet">
            {t('withTravel', { length: length(total.between) })}
          </Text>
        )}
      </Stack>
      <Bars week={week} days={days} />
    </Card>
  );
};
