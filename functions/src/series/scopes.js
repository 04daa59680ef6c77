import { closes } from '../../../domain/kinds/closures.js';
import { recordOf } from '../../../domain/records/stored.js';
import { seriesInvolving } from '../../../domain/schedule/cover.js';
import { versionsOf } from '../../../domain/schedule/rules.js';
import { dayAfter } from '../../../domain/schedule/spans.js';
import { shiftCalendarDate } from '../../../domain/time/calendar.js';
import { workingDayStart } from '../../../domain/time/workingDays.js';
import { findAll, readAll, whereAmong } from '../shared/firestore.js';
import { lastingTo } from './reading.js';

/**
 * A part of the schedule to bring into line. Given the server and the working day, it resolves with
 * the snapshots of its `series` and `orders`. If it `isWhole`, those are all the coming orders of
 * those series, so that any which are lacking can be made.
 *
 * @typedef {(server: object, today: string) => Promise<object>} Scope
 */

export const ordersIn = ({ db, company }, { first_day, last_day }) => {
  const startOf = (day) => new Date(workingDayStart(company.zone, day));
  const orders = db.collection('workOrders').where('scheduled_start', '>=', startOf(first_day));
  return last_day ? orders.where('scheduled_start', '<', startOf(dayAfter(last_day))) : orders;
};

export const seriesLastingTo = (db, day) => {
  const series = db.collection('series');
  return findAll([series.where('ends_on', '==', null), series.where('ends_on', '>=', day)]);
};

const existing = async (db, paths) =>
  (await db.getAll(...paths.map((path) => db.doc(path)))).filter(({ exists }) => exists);

export const oneOrder =
  (path) =>
  async ({ db }) => ({ series: [], orders: await existing(db, [path]) });

export const wholeSeries =
  (paths, daysBack = 0) =>
  async ({ db }, today) => {
    const series = await existing(db, paths);
    const since = shiftCalendarDate(today, -daysBack);
    const recent = db.collection('workOrders').where('series_day', '>=', since);
    const ids = series.map(({ id }) => id);
    return { series, orders: await findAll(whereAmong(recent, 'series_id', ids)), isWhole: true };
  };

/** The series that some people may work on from a day, also as stand-ins. */
export const seriesOf = async (db, userIds, day) => {
  const [all, absences] = await Promise.all([
    seriesLastingTo(db, day),
    readAll(lastingTo(db, 'absences', day)),
  ]);
  const theirs = userIds
    .flatMap((id) => seriesInvolving(id, all.map(recordOf), absences))
    .map(({ id }) => id);
  return all.filter(({ id }) => theirs.includes(id));
};

export const workOf = (userIds) => async (server, today) => {
  const coming = ordersIn(server, { first_day: today });
  const [series, orders] = await Promise.all([
    seriesOf(server.db, userIds, today),
    findAll(
      ['assignee_ids', 'absent_ids'].flatMap((field) =>
        userIds.map((id) => coming.where(field, 'array-contains', id)),
      ),
    ),
  ]);
  return { series, orders };
};

/** `places` are days and buildings, as a closure names them. */
export const workAt = (places) => async (server, today) => {
  const during = ordersIn(server, places);
  const queries = {
    all: [during],
    clients: whereAmong(during, 'client_id', places.client_ids),
    sites: whereAmong(during, 'site_id', places.site_ids),
  };
  const [all, orders] = await Promise.all([
    seriesLastingTo(server.db, today),
    findAll(queries[places.extent]),
  ]);
  const isThere = (series) => versionsOf(series).some((each) => closes(places, each));
  return { series: all.filter((snapshot) => isThere(snapshot.data())), orders };
};
