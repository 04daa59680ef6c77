import { randomUUID } from 'node:crypto';
import { newRecordFields } from '../../../domain/records/registry.js';
import { recordOf } from '../../../domain/records/stored.js';
import { planSeries, shiftOn } from '../../../domain/schedule/recurrence.js';
import { activeAmong } from '../records/activeCrew.js';
import { commitNumbered } from '../records/numbering.js';
import { created, stamped, retryOnContention, writeIfUnchanged } from '../shared/firestore.js';

// An order that already has the day's id would fail the batch, and stall the series for good.
const unusedRefFor = async (db, series, day) => {
  const { exists, ref } = await db.doc(`workOrders/${series.id}-${day}`).get();
  return exists ? db.doc(`workOrders/${randomUUID()}`) : ref;
};

const orderOn = async ({ db, company }, series, day) => {
  const ref = await unusedRefFor(db, series, day);
  const values = { ...series, ...shiftOn(day, series, company.zone) };
  return {
    ref,
    ...newRecordFields(ref.path, values, { id: series.created_by }),
    series_id: series.id,
    series_day: day,
    repeat: series.repeat,
  };
};

/**
 * Makes a series' coming orders. They are written with its progress, so no day is made twice, and
 * with their numbers, so that a call-out waits for none of them.
 */
export const makeOrders = (server, path, now) =>
  retryOnContention(async () => {
    const { db, company } = server;
    const snapshot = await db.doc(path).get();
    const series = recordOf(snapshot);
    if (!series) return;
    const { days, madeThrough, nextAt } = planSeries(series, now, company.zone);
    const staffed = { ...series, assignee_ids: await activeAmong(db, series.assignee_ids) };
    const planned = await Promise.all(days.map((day) => orderOn(server, staffed, day)));
    const orders = planned.filter(({ due_at }) => due_at >= now);

    const announced = Boolean(series.announced) || orders.length > 0;
    const progress = stamped({ announced, made_through: madeThrough, next_at: nextAt });
    const batch = writeIfUnchanged(db.batch(), snapshot, progress);
    const write = (first) =>
      orders.forEach(({ ref, ...order }, index) => {
        const announced_with = series.announced || index > 0 ? series.id : null;
        batch.create(ref, created({ ...order, number: first + index, announced_with }));
      });
    await (orders.length > 0
      ? commitNumbered(db, batch, { collection: 'workOrders', count: orders.length, write })
      : batch.commit());
  });

export const startSeries = async (server, { before, after }) => {
  if (!before) await makeOrders(server, after.path, Date.now());
};
