import { daysBetween, shiftCalendarDate } from '../../../domain/time/calendar.js';
import { describeChange, planChange } from '../../../domain/changes/judging.js';
import { updating, writesOf } from '../../../domain/changes/writes.js';
import { LARGEST_CREW, changedCrew } from '../../../domain/jobs/crew.js';
import { shiftOn } from '../../../domain/schedule/recurrence.js';
import { pick } from '../../../domain/shared/values.js';
import { calendarDateIn } from '../../../domain/time/zones.js';

const TIMES = ['scheduled_start', 'scheduled_end'];

/**
 * What a change to "this and all later" does besides this order: the same to each later order that
 * has not started, and to the series, for those still to be made. Gives the writes.
 */
export const planOnward = async (
  { company: { zone } },
  staging,
  { change: { values }, record, actor, at },
  action,
) => {
  const series = await staging.read(`series/${record.series_id}`);
  const unstarted = await staging.read({
    path: 'workOrders',
    where: { series_id: series.id, status: 'scheduled' },
  });
  const later = unstarted.filter((order) => order.series_day > record.series_day);
  const sample = TIMES.some((field) => field in values) && pick({ ...record, ...values }, TIMES);

  const writesFor = (order) => {
    const input = {
      ...values,
      ...(sample && shiftOn(calendarDateIn(zone, order.scheduled_start), sample, zone)),
    };
    const change =
      action === 'assign'
        ? { path: order.path, action, values }
        : describeChange(order, action, input);
    const result = planChange(change, { record: order, actor, at });
    // The crew hears of this order's change, and not again of each later one.
    return writesOf(order.path, {
      ...result,
      patch: result.patch && { ...result.patch, announced_with: `${record.id} ${action} ${at}` },
    });
  };

  const lastDay = shiftCalendarDate(record.series_day, -1);
  const ends_on =
    series.ends_on && daysBetween(series.ends_on, lastDay) > 0 ? series.ends_on : lastDay;
  const patch = {
    move: () => ({ ends_on, next_at: null }),
    assign: () => ({
      assignee_ids: changedCrew(series.assignee_ids, values).slice(0, LARGEST_CREW),
    }),
    edit: () => ({ ...values, ...sample }),
  }[action]();
  return [updating(series.path, patch), ...later.flatMap(writesFor)];
};
