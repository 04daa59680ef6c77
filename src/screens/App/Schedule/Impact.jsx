import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { kindNameOf } from '#domain/records/paths';
import { impactOf } from '#domain/schedule/impact';
import { jobsIn } from '#domain/schedule/jobs';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { canEverRun, nextDaysOf, ruleOn } from '#domain/schedule/rules';
import { latestOf, spanFrom } from '#domain/schedule/spans';
import { correctableFrom } from '#domain/schedule/wanted';
import { useWorkingDay } from '#hooks/app/useCompany';
import { useFormat } from '#hooks/app/useFormat';
import { useScheduledOrders } from '#hooks/schedule/useJobs';

/** The days to count for a change that goes on: two weeks, or up to the next day of some series. */
export const onwardFrom = (first_day, series = []) => ({
  first_day,
  last_day: latestOf([
    spanFrom(first_day, DAYS_AHEAD).last_day,
    ...series.flatMap((each) => nextDaysOf(each, first_day)),
  ]),
  goesOn: true,
});

const Counts = ({ counts, note, isLoading, isPartial, hasFailed }) => {
  const { t } = useTranslation('schedule');
  if (isLoading) return <Callout icon="calendar" body={t('impact.counting')} />;
  const effects = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([effect, count]) => t(`impact.${effect}`, { count }));
  const notes = [note, (isPartial || hasFailed) && t('impact.partial')];
  return (
    <Callout
      icon="calendar"
      title={effects.join(' · ') || t('impact.none')}
      body={notes.filter(Boolean).join(' ') || undefined}
    />
  );
};

/** Says how many jobs of a span it would touch if the schedule had this `record`, and any `others`. */
export const Impact = ({ record, others = [], span: asked }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const earliest = correctableFrom(useWorkingDay());
  const span = { ...asked, first_day: latestOf([asked.first_day, earliest]) };
  const series = kindNameOf(record.path) === 'series' && record.id;
  const { orders, schedule, scheduleWith, ...state } = useScheduledOrders(span, { series });
  return (
    <Counts
      counts={impactOf(record, span, orders, [schedule, scheduleWith(record, ...others)])}
      note={span.goesOn && t('impact.goesOn', { day: format.calendarDate(span.last_day) })}
      {...state}
    />
  );
};

/** What is scheduled at a client or a site. */
export const ArchivingImpact = ({ place }) => {
  const today = useWorkingDay();
  const { orders, schedule, ...state } = useScheduledOrders(spanFrom(today, 1));
  const isThere = ({ client_id, site_id }) => [client_id, site_id].includes(place.id);
  const ended = [...schedule.series.values()].filter(
    (series) => isThere(ruleOn(series, today)) && canEverRun(series, today),
  );
  const oneOffs = jobsIn(
    { first_day: today, last_day: null },
    orders.filter(isThere),
    schedule,
    [],
  ).filter(({ series_id, status }) => !series_id && status === 'scheduled');
  return <Counts counts={{ ended: ended.length, cancelled: oneOffs.length }} {...state} />;
};
