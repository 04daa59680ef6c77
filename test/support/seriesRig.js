import assert from 'node:assert/strict';
import { beforeEach } from 'node:test';
import { openScheduleRig } from './scheduleRig.js';

export const SERIES = 'series/s';

export const hearers = (news) => news.map(({ user_id }) => user_id);

/** A schedule with fresh `staff` for each test. What changes it resolves with the news that follows. */
export const openSeriesRig = (projectId) => {
  const rig = openScheduleRig(projectId);
  const { company, day, at, change, deliverAll } = rig;
  const night = (ahead, id = 's') => `workOrders/${id}-${day(ahead)}`;
  const staff = {};

  beforeEach(async () => Object.assign(staff, await rig.reset(['a', 'b', 'c'])));

  return {
    ...rig,
    staff,
    night,
    span: (first, last) => ({ first_day: day(first), last_day: day(last) }),

    addSeries: async (facts) => {
      const usual = { id: 's', client_id: 'harbor', site_id: 'tower', assignee_ids: ['a'] };
      await company.series(staff.dana, { ...usual, scheduled_start: at(1, '22:00'), ...facts });
      return deliverAll();
    },
    add: async (collection, facts) => {
      await company.add(collection, staff.dana, { id: 'x', ...facts });
      return deliverAll();
    },
    apply: async (path, action, input, actor = staff.dana) => {
      assert.equal((await change(actor, path, action, input)).outcome, 'applied');
      return deliverAll();
    },

    /** Each of some nights as its crew, or as why it was cancelled. */
    nights: (...days) =>
      Promise.all(
        days.map(async (each) => {
          const order = await company.read(typeof each === 'string' ? each : night(each));
          return order && (order.cancel_reason ?? [...order.assignee_ids].sort().join(''));
        }),
      ),

    worded: (ahead) =>
      new Date(day(ahead)).toLocaleDateString('en', {
        weekday: 'short',
        month: 'short',
        day: 'numeric',
        timeZone: 'UTC',
      }),
  };
};
