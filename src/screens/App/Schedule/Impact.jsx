import { useTranslation } from 'react-i18next';
import { Callout } from '#components/molecules/Callout';
import { impactOf } from '#domain/schedule/impact';
import { DAYS_AHEAD } from '#domain/schedule/making';
import { nextDaysOf } from '#domain/schedule/rules';
import { LONGEST_SPAN, latestOf, spanFrom } from '#domain/schedule/spans';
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

/** Says how many jobs of a span it would touch if the schedule had this `record`, and any `others`. */
export const Impact = ({ record, others = [], span: asked }) => {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const span = {
    ...asked,
    first_day: latestOf([asked.first_day, correctableFrom(useWorkingDay())]),
  };
  const { orders, schedule, scheduleWith, isLoading, isPartial, hasFailed } =
    useScheduledOrders(span);
  if (isLoading) return <Callout icon="calendar" body={t('impact.counting')} />;

  const counts = impactOf(record, span, orders, [schedule, scheduleWith(record, ...others)]);
  const effects = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([effect, count]) => t(`impact.${effect}`, { count }));
  const day = format.calendarDate(span.last_day);
  const notes = [
    span.goesOn && t('impact.goesOn', { day }),
    (isPartial || hasFailed) && t('impact.partial'),
  ];
  return (
    <Callout
      icon="calendar"
      title={effects.join(' · ') || t('impact.none')}
      body={notes.filter(Boolean).join(' ') || undefined}
    />
  );
};

/** What is scheduled at a client or a site. It looks a year ahead, to miss no job that is rare. */
export const ArchivingImpact = ({ place }) => (
  <Impact
    record={{ ...place, archived: true, archived_at: Infinity }}
    span={{ ...spanFrom(useWorkingDay(), LONGEST_SPAN), goesOn: true }}
  />
);
