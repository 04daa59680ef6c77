import { useTranslation } from 'react-i18next';
import { Card } from '#components/atoms/Card';
import { Fact } from '#components/atoms/Fact';
import { Row, Stack } from '#components/atoms/Layout';
import { Text } from '#components/atoms/Text';
import { clashesOf } from '#domain/board/board';
import { isDeskStaff } from '#domain/people/roles';
import { hasDeclined } from '#domain/schedule/declining';
import { without } from '#domain/shared/values';
import { useUser } from '#hooks/account/useAccount';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useCompanyFormat } from '#hooks/app/useCompanyFormat';
import { useFormat } from '#hooks/app/useFormat';
import { useBuilding, useNames } from '#hooks/directory/useDirectory';
import { useOpenJob } from '#hooks/schedule/useOpenJob';
import { describeSome } from '#i18n/describeSchedule';
import { toneOf } from '#themes/tones';
import { useHasRoomForTable } from '#themes/useColumn';
import { useStyles } from '#themes/useStyles';
import { stylesFor } from './WeekDay.styles.js';

const JobCard = ({ entry: { job, isNoShow }, person, isTableRow }) => {
  const { t } = useTranslation('board');
  const { styles } = useStyles(stylesFor);
  const [format, nameOf, open] = [useFormat(), useNames(), useOpenJob()];
  const { building, client } = useBuilding(job);
  const canOpen = isDeskStaff(useUser()) || job.isMade;
  const crewmates = without(job.assignee_ids, [person]).map(nameOf);
  const cover = job.covers.find(({ stand_in_id }) => stand_in_id === person);
  const details = [
    client,
    crewmates.length > 0 && t('week.with', { names: describeSome(t, crewmates) }),
    cover && t('week.standingIn', { name: nameOf(cover.user_id) }),
  ];
  const warnings = [
    isNoShow && t('state.noStart'),
    job.status === 'scheduled' && hasDeclined({ id: person }, job) && t('week.declined'),
    clashesOf(job).some(({ user_id }) => user_id === person) && t('week.clash'),
  ];
  return (
    <Card
      testID="week-job"
      stripe={job.status}
      style={[styles.job, isTableRow && styles.cells]}
      onPress={canOpen ? () => open(job) : undefined}
    >
      <Text strong style={isTableRow && styles.building}>
        {building}
      </Text>
      <Row wrap style={[{ rowGap: 0 }, isTableRow && styles.times]}>
        <Text variant="small">{format.hours(job)}</Text>
        {job.status !== 'scheduled' && (
          <Text strong variant="small" color={toneOf(job.status)}>
            {t(
              job.cancel_reason === 'closed'
                ? 'workOrders:cancelReason.closed'
                : `status.${job.status}`,
            )}
          </Text>
        )}
      </Row>
      <Stack style={isTableRow && styles.details}>
        <Text variant="caption" color="quiet">
          {[job.title, ...details].filter(Boolean).join(' · ')}
        </Text>
        {warnings.filter(Boolean).map((warning) => (
          <Text key={warning} strong variant="caption" color="red">
            {warning}
          </Text>
        ))}
      </Stack>
    </Card>
  );
};

const DateMark = ({ day }) => {
  const { styles } = useStyles(stylesFor);
  const format = useCompanyFormat();
  const isToday = useWorkingDay() === day;
  return (
    <Stack
      accessible
      role="heading"
      aria-level={2}
      aria-label={format.day(day)}
      style={[styles.date, isToday && styles.today]}
    >
      <Text variant="caption" color={isToday ? 'onPrimary' : 'quiet'}>
        {format.shortWeekday(day)}
      </Text>
      <Text variant="heading" color={isToday ? 'onPrimary' : 'text'}>
        {Number(day.slice(-2))}
      </Text>
    </Stack>
  );
};

/** One day of a person's week: a row, or a column where there is room for seven. */
export const WeekDay = ({ day, entries, isAway, isTooFar, person, isColumn, isPartial }) => {
  const { t } = useTranslation('board');
  const { styles } = useStyles(stylesFor);
  const isTableRow = useHasRoomForTable() && !isColumn;
  const Frame = isColumn ? Stack : Row;
  return (
    <Frame gap="sm" {...(isColumn ? { grow: true } : { top: true })}>
      <DateMark day={day} />
      <Stack gap="xs" grow={!isColumn}>
        {(isAway || entries.length === 0) && (
          <Row style={styles.free}>
            {isAway ? (
              <Fact icon="away" tone="amber">
                {t('schedule:away')}
              </Fact>
            ) : (
              <Text variant="small" color="quiet">
                {t((isPartial && 'noneSaved') || (isTooFar ? 'week.notYet' : 'week.free'))}
              </Text>
            )}
          </Row>
        )}
        {entries.map((entry) => (
          <JobCard key={entry.id} {...{ entry, person, isTableRow }} />
        ))}
      </Stack>
    </Frame>
  );
};
