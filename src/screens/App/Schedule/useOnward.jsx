import { useTranslation } from 'react-i18next';
import { PickerSheet } from '#components/organisms/PickerSheet';
import { useApp } from '#context/AppContext';
import { useSheet } from '#context/SheetContext';
import { reviseChecklist } from '#domain/jobs/checklist';
import { jobSchema } from '#domain/jobs/jobSchema';
import { canChangeOnward } from '#domain/jobs/permissions';
import { onwardRevisionsOf } from '#domain/schedule/revising';
import { earliestOf } from '#domain/schedule/spans';
import { shiftCalendarDate } from '#domain/time/calendar';
import { workingDayOf } from '#domain/time/workingDays';
import { useUser } from '#hooks/account/useAccount';
import { useSchedule, useSeriesActions } from '#hooks/schedule/useSchedule';
import { useOrderActions } from '#hooks/workOrders/useOrderActions';
import { fieldNames } from '#i18n/describeChanges';
import { StopImpact } from './StopImpact.jsx';
import { useChangeSeries } from './useChangeSeries.jsx';

/** `seriesOf(order)` is its series if the user may change that, and `choose` asks how far to go. */
const useScope = () => {
  const { t } = useTranslation('workOrders');
  const [user, ask] = [useUser(), useSheet()];
  const { series, zone, today } = useSchedule().schedule;
  return {
    zone,
    today,
    dayOf: (order) => workingDayOf(zone, order.scheduled_start),
    seriesOf: (order) => canChangeOnward(user, order) && series.get(order.series_id),

    /** Resolves with "one", with the index of one of the `details`, or with nothing. */
    choose: async (details) => {
      const options = [
        { value: 'one', icon: 'order', label: t('scope.one') },
        ...details.map((detail, value) => ({
          value,
          detail,
          icon: 'renew',
          label: t(value === 0 ? 'scope.onward' : 'schedule:likeThisOne'),
        })),
      ];
      return (await ask(PickerSheet, { title: t('scope.title'), options }))?.value;
    },
  };
};

/** Gives `save(order, values)`, for that order or, if its user chooses, for all later ones too. */
export const useSaveOrder = () => {
  const { t } = useTranslation('schedule');
  const { newId } = useApp().services;
  const { zone, today, dayOf, seriesOf, choose } = useScope();
  const [orders, change] = [useOrderActions(), useChangeSeries()];

  return async (order, values) => {
    const [series, from] = [seriesOf(order), dayOf(order)];
    if (!series || from < today) return orders.edit(order, values);
    const checklist = reviseChecklist(order, values.checklist, newId());
    const ways = onwardRevisionsOf(series, order, jobSchema.cast({ ...values, checklist }), zone);
    const details = ways.map(({ fields }) => t('changes', { fields: fieldNames(t, fields) }));
    const way = ways.length > 0 ? await choose(details) : 'one';
    if (way === undefined) return false;
    if (way === 'one') return orders.edit(order, values);
    const input = { ...ways[way].values, from, order_id: order.id };
    return change(series, 'edit', input, { from, question: 'revise' });
  };
};

/** Gives `choose(order)`: how it is to be cancelled, as `{ scope, note, cancel(reason) }`, or nothing. */
export const useCancelScope = () => {
  const { t } = useTranslation('workOrders');
  const { dayOf, seriesOf, choose } = useScope();
  const [orders, actions] = [useOrderActions(), useSeriesActions()];

  return async (order) => {
    const series = seriesOf(order);
    const way = series ? await choose([t('scope.onwardHint')]) : 'one';
    if (way === undefined) return null;
    if (way === 'one') return { scope: 'one', cancel: (reason) => orders.cancel(order, reason) };
    const ends_on = earliestOf([series.ends_on, shiftCalendarDate(dayOf(order), -1)]);
    return {
      scope: 'onward',
      note: <StopImpact series={series} action="end" values={{ ends_on }} />,
      cancel: (reason) => actions.end(series, { ends_on, reason }),
    };
  };
};
