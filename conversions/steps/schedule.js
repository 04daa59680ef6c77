import { idOf } from '../../domain/records/paths.js';
import { recordOf } from '../../domain/records/stored.js';
import { jobKeyOf } from '../../domain/schedule/cover.js';
import { ownChangesAfter } from '../../domain/schedule/ownChanges.js';
import { ORDER_FIELDS } from '../../domain/schedule/rules.js';
import { NEW_SERIES } from '../../domain/schedule/seriesActions.js';
import { ruledFieldsOf } from '../../domain/schedule/wanted.js';
import { differingFields, pick } from '../../domain/shared/values.js';
import { shiftCalendarDate } from '../../domain/time/calendar.js';
import { isAfterMidnight, workingDayOf } from '../../domain/time/workingDays.js';
import { calendarDateIn } from '../../domain/time/zones.js';
import { checklists } from './checklists.js';

// Format 1 counted a series in calendar days. One that starts after midnight now belongs to the night
// before, so all its days move back by one. A phone judges that in its own zone, as its form did.
const PHONES_ZONE = undefined;
const dayBefore = (day) => day && shiftCalendarDate(day, -1);

const daysOf = ({ scheduled_start, repeat, weekdays, ends_on }, zone) =>
  isAfterMidnight(zone, scheduled_start)
    ? {
        weekdays: weekdays.map((day) => (day + 6) % 7),
        ends_on: dayBefore(ends_on),
        ...(repeat === 'monthly' && { month_day: 'eve' }),
      }
    : {};

const seriesFrom = (stored, zone) => {
  const { first_at, made_through, announced, ...series } = stored;
  if (series.changes) return series;
  const first = calendarDateIn(zone, first_at);
  const first_on = isAfterMidnight(zone, series.scheduled_start) ? dayBefore(first) : first;
  return { ...series, ...NEW_SERIES, month_day: 'date', first_on, ...daysOf(series, zone) };
};

const ID_OF_DAY = /^(.+)-(\d{4}-\d\d-\d\d)$/;
const isConverted = (order) => 'is_routine' in order;

const seriesDayOf = (order, series, zone) =>
  !isConverted(order) && isAfterMidnight(zone, series.scheduled_start)
    ? dayBefore(order.series_day)
    : order.series_day;

const storedSeriesPartOf = async (series, { db, company: { zone } }) => {
  if (series.changes) return null;
  const { docs } = await db
    .collection('workOrders')
    .where('series_id', '==', series.id)
    .where('series_day', '>=', workingDayOf(zone, series.updated_at))
    .get();
  const made_days = docs.map((doc) => seriesDayOf(recordOf(doc), series, zone));
  return { fields: { ...seriesFrom(series, zone), made_days } };
};

/** Whatever an unstarted order has that its series would not give it counts as changed by hand. */
const storedOrderPartOf = async (order, { db, company: { zone } }) => {
  if (isConverted(order) || !order.series_id) return null;
  const stored = recordOf(await db.doc(`series/${order.series_id}`).get());
  if (!stored) return null;
  const series = seriesFrom(checklists.records.series(stored), zone);
  const series_day = seriesDayOf(order, series, zone);
  if (order.status !== 'scheduled') return { fields: { series_day } };

  const day = workingDayOf(zone, order.scheduled_start);
  const { usual_ids, ...ruled } = ruledFieldsOf(series, day, { zone });
  const routine = { ...ruled, assignee_ids: usual_ids, series_id: series.id };
  const own = pick(order, ORDER_FIELDS);
  const isMoved = day !== series_day;
  const isChanged = isMoved || differingFields(routine, own).length > 0;
  const at = Math.ceil(order.updated_at);
  const own_changes = { ...ownChangesAfter(routine, own, at), ...(isMoved && { moved_at: at }) };
  const is_routine = !isChanged && order.id === jobKeyOf({ ...order, series_day });
  return { fields: { series_day, usual_ids, is_routine, ...(isChanged && { own_changes }) } };
};

/** A change to "this and all later" was made on an order. It is now made on the order's series. */
const onwardFrom = (operation) => {
  const { id, path, action, values, subject } = operation;
  const [order_id, seriesId, day] = ID_OF_DAY.exec(idOf(path)) ?? [];
  if (!seriesId) return operation;
  const onSeries = {
    ...operation,
    path: `series/${seriesId}`,
    subject: { ...subject, number: null },
  };
  if (action !== 'cancelOnward') {
    return {
      ...onSeries,
      action: 'edit',
      values: { ...values, order_id, follows: Object.keys(values) },
    };
  }
  const ending = {
    ...onSeries,
    action: 'end',
    fields: ['ends_on'],
    values: { ends_on: dayBefore(day), reason: 'other' },
    seen: { ends_on: null },
  };
  // The order itself is cancelled too, since one that starts after midnight is on that last day.
  return operation.loss ? ending : [ending, { ...operation, id: `${id}-1`, action: 'move' }];
};

const orderOperationFrom = (operation) => {
  if (operation.type === 'create') {
    return { ...operation, values: { ...operation.values, is_routine: false } };
  }
  return operation.action?.endsWith('Onward') ? onwardFrom(operation) : operation;
};

export const schedule = {
  server: { series: storedSeriesPartOf, workOrders: storedOrderPartOf },
  records: {
    series: (series) => seriesFrom(series, PHONES_ZONE),
    workOrders: (order) => ({ is_routine: false, ...order }),
  },
  operations: {
    series: (operation) => ({ ...operation, values: seriesFrom(operation.values, PHONES_ZONE) }),
    workOrders: orderOperationFrom,
  },
  drafts: {
    OrderForm: (draft) =>
      draft.values?.repeat
        ? { ...draft, values: { ...draft.values, ...daysOf(draft.values, PHONES_ZONE) } }
        : draft,
  },
};
