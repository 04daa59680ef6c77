import { object } from 'yup';
import { recordOf } from '../../../domain/records/stored.js';
import { foreseenOrders } from '../../../domain/schedule/jobs.js';
import { scheduleOf } from '../../../domain/schedule/schedule.js';
import { spanFields, spanFrom } from '../../../domain/schedule/spans.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { readSchedule } from './reading.js';
import { seriesOf } from './scopes.js';

const WEEK = 7;
const requestSchema = object({ first_day: spanFields.first_day }).required();

/**
 * The caller's jobs that have no order yet, for a week from `first_day`. Field staff cannot work
 * those out, since they read neither repeating jobs nor others' absences.
 */
export const foreseeOwnJobs = async ({ db, company: { zone } }, request, actor) => {
  const span = spanFrom(requestSchema.validateSync(request).first_day, WEEK);
  const moment = { zone, now: Date.now() };
  const today = workingDayOf(zone, moment.now);
  const series = (await seriesOf(db, [actor.id], today)).map(recordOf);
  const records = await readSchedule(db, { series, orders: [] }, { today, since: today });
  const schedule = scheduleOf(records, moment);
  const isOwnToCome = ({ assignee_ids, series_id, series_day }) =>
    assignee_ids.includes(actor.id) &&
    !schedule.series.get(series_id).made_days.includes(series_day);
  const orders = foreseenOrders(series, span, new Set(), schedule).filter(isOwnToCome);
  return { orders: orders.map((order) => ({ ...order, checklist: [], isMade: false })) };
};
