import { useTranslation } from 'react-i18next';
import { Stack } from '#components/atoms/Layout';
import { Pill } from '#components/atoms/Pill';
import { ListRow } from '#components/molecules/ListRow';
import { RowGroup } from '#components/molecules/Section';
import { jobsIn } from '#domain/schedule/jobs';
import { nextDaysOf } from '#domain/schedule/rules';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useFormat } from '#hooks/app/useFormat';
import { useNames } from '#hooks/directory/useDirectory';
import { useScheduledOrders } from '#hooks/schedule/useJobs';
import { useOpenJob } from '#hooks/schedule/useOpenJob';
import { describeDay } from '#i18n/describeSchedule';
import { StatusPill } from '#screens/App/Shared/Marks';

const MOST_DATES = 5;

const JobPill = ({ job: { needsCover, status, cancel_reason } }) => {
  const { t } = useTranslation('schedule');
  if (needsCover) return <Pill state="urgent" label={t('state.needsCover')} />;
  if (cancel_reason === 'closed') return <Pill label={t('closed')} />;
  return status !== 'scheduled' && <StatusPill status={status} />;
};

export const NextDates = ({ series }) => {
  const { t } = useTranslation('schedule');
  const [format, nameOf, open, today] = [useFormat(), useNames(), useOpenJob(), useWorkingDay()];
  const span = {
    first_day: today,
    last_day: nextDaysOf(series, today, MOST_DATES).at(-1) ?? today,
  };
  const { orders, schedule } = useScheduledOrders(span, { series: series.id });
  const own = orders.filter(({ series_id }) => series_id === series.id);
  const jobs = jobsIn(span, own, schedule, [series])
    .filter(({ called_off, cancel_reason }) => !called_off || cancel_reason === 'closed')
    .slice(0, MOST_DATES);

  return (
    <RowGroup title={t('nextDates')}>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          title={describeDay(format, job.day)}
          detail={
            job.status !== 'cancelled' &&
            [format.hours(job), ...job.assignee_ids.map(nameOf)].join(' · ')
          }
          trailing={
            job.needsCover || job.status !== 'scheduled' ? (
              <Stack>
                <JobPill job={job} />
              </Stack>
            ) : undefined
          }
          onPress={job.isMade ? () => open(job) : undefined}
        />
      ))}
    </RowGroup>
  );
};
