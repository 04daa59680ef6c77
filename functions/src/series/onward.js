import { daysBetween, shiftCalendarDate } from '../../../domain/time/calendar.js';
import { describeChange, planChange } from '../../../domain/changes/judging.js';
import { shiftOn } from '../../../domain/schedule/recurrence.js';
import { recordOf } from '../../../domain/records/stored.js';
import { pick } from '../../../domain/shared/values.js';
import { calendarDateIn } from '../../../domain/time/zones.js';

const TIMES = ['scheduled_start', 'scheduled_end'];

/**
 * What a change to "this and all later" does besides this order: the same to each later order that
 * has not started, and to the series, for those still to be made. Gives `[record, result]` pairs.
 */
export const planOnward = async (
  { db, company: { zone } },
  transaction,
  { change: { values }, record, actor, at },
  action,
) => {
  const series = recordOf(await transaction.get(db.doc(`series/${record.series_id}`)));
  const unstarted = db
    .collection('workOrders')
    .where('series_id', '==', series.id)
    .where('status', '==', 'scheduled');
  const later = (await transaction.get(unstarted)).docs
    .map(recordOf)
    .filter((order) => order.series_day > record.series_day);
  const sample = TIMES.some((field) => field in values) && pick({ ...record, ...values }, TIMES);

  const resultFor = (order) => {
    const input = {
      ...values,
      ...(sample && shiftOn(calendarDateIn(zone, order.scheduled_start), sample, zone)),
    };
    const result = planChange(describeChange(order, action, input), { record: order, actor, at });
    // The crew hears of this order's change, and not again of each echo.
    return {
      ...result,
      patch: result.patch && { ...result.patch, echo: `${record.id} ${action} ${at}` },
    };
  };

  const lastDay = shiftCalendarDate(record.series_day, -1);
  const ends_on =
    series.ends_on && daysBetween(series.ends_on, lastDay) > 0 ? series.ends_on : lastDay;
  const patch = action === 'move' ? { ends_on, next_at: null } : { ...values, ...sample };
  return [[series, { patch }], ...later.map((order) => [order, resultFor(order)])];
};
