import { ORDER_STATUSES } from '#domain/jobs/orderStatus';
import { absenceFrom } from '#domain/kinds/absences';
import { isField } from '#domain/people/roles';
import { dayAfter, spanFrom } from '#domain/schedule/spans';
import { without } from '#domain/shared/values';
import { calendarDateOf, shiftCalendarDate } from '#domain/time/calendar';
import { DAY } from '#domain/time/durations';
import { workingDayStart } from '#domain/time/workingDays';
import { DIRECTORY } from '#sync/copy/querySpec';
import { changeOperation, createOperation } from '#sync/outbox/operations';
import { equalTo } from './filters.js';

// An order that was brought forward by more than this is not looked for.
const DAYS_BACK = 14;
const ROWS_OF_HISTORY = 30;
const MOST_SITES = 10;

export const seriesDirectory = { path: 'series', keep: DIRECTORY, orderBy: ['created_at', 'asc'] };

const notYetOver = (path) => (now) => ({
  path,
  keep: DIRECTORY,
  where: [['last_day', '>=', calendarDateOf(now - DAYS_BACK * DAY)]],
  orderBy: ['last_day', 'asc'],
});

export const absenceDirectory = notYetOver('absences');
export const closureDirectory = notYetOver('closures');

/** What desk staff's phones keep, so that the schedule can be worked out with no signal. */
export const scheduleDirectories = (user, now) =>
  isField(user) ? [] : [seriesDirectory, absenceDirectory(now), closureDirectory(now)];

const ordersFrom = (day, zone, where) => ({
  path: 'workOrders',
  where: [...where, ['scheduled_start', '>=', workingDayStart(zone, day)]],
  orderBy: ['scheduled_start', 'asc'],
});

export const ordersIn = ({ first_day, last_day }, zone, person) =>
  ordersFrom(first_day, zone, [
    ...(person ? [['assignee_ids', 'array-contains', person]] : []),
    ['scheduled_start', '<', workingDayStart(zone, dayAfter(last_day))],
  ]);

/** A day's orders that a `person` is on or is away from. */
export const ordersOn = (day, zone, person) => ({
  ...ordersIn(spanFrom(day, 1), zone),
  anyOf: ['assignee_ids', 'absent_ids'].map((field) => [field, 'array-contains', person]),
});

/** Those of a day's orders that have been started or cancelled, which no series foresees. */
export const ordersBegunOn = (day, zone) => {
  const all = ordersIn(spanFrom(day, 1), zone);
  const status = without(ORDER_STATUSES, ['scheduled']);
  return { ...all, where: [...equalTo({ status }), ...all.where] };
};

const recentOrders = (today, zone, values) =>
  ordersFrom(shiftCalendarDate(today, -DAYS_BACK), zone, equalTo(values));

/** The orders that cannot be foreseen from their series: one-offs, and those changed by hand. */
export const irregularOrders = (today, zone) => recentOrders(today, zone, { is_routine: false });

export const ordersOfSeries = (today, zone, series_id) => recentOrders(today, zone, { series_id });

export const lastDoneAt = (siteIds) => ({
  path: 'workOrders',
  where: equalTo({ site_id: siteIds.slice(0, MOST_SITES), status: 'completed' }),
  orderBy: ['scheduled_start', 'desc'],
  limit: ROWS_OF_HISTORY,
});

const changing = (action) => (context, record, input) => changeOperation(record, action, input);

export const seriesOperations = {
  create: ({ user, newId }, values) => createOperation(user, `series/${newId()}`, values),
  edit: changing('edit'),
  pause: changing('pause'),
  end: changing('end'),
  copy: changing('copy'),
  undo: changing('undo'),
};

export const absenceOperations = {
  create: ({ user, newId }, values) =>
    createOperation(user, `absences/${newId()}`, absenceFrom(values)),
  edit: changing('edit'),
  remove: changing('delete'),
};

export const closureOperations = {
  create: ({ user, newId }, values) => createOperation(user, `closures/${newId()}`, values),
  remove: changing('delete'),
};
