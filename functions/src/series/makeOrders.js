import { newRecordFields } from '../../../domain/records/registry.js';
import { planSeries, shiftOn } from '../../../domain/schedule/recurrence.js';
import { recordOf } from '../../../domain/records/stored.js';
import {
  created,
  readRecord,
  stamped,
  retryOnContention,
  writeIfUnchanged,
} from '../shared/firestore.js';

/** Makes a series' coming orders. They are written with its progress, so no day is made twice. */
export const makeOrders = ({ db, company }, path, now) =>
  retryOnContention(async () => {
    const snapshot = await db.doc(path).get();
    const series = recordOf(snapshot);
    if (!series) return;
    const { days, madeThrough, nextAt } = planSeries(series, now, company.zone);
    const crew = await Promise.all(
      series.assignee_ids.map((id) => readRecord(db, `profiles/${id}`)),
    );
    const assignee_ids = crew.filter((person) => person?.active).map(({ id }) => id);

    const batch = db.batch();
    let announced = series.announced ?? false;
    for (const day of days) {
      const ref = db.doc(`workOrders/${series.id}-${day}`);
      const values = { ...series, ...shiftOn(day, series, company.zone), assignee_ids };
      const order = newRecordFields(ref.path, values, { id: series.created_by });
      if (order.due_at < now) continue;
      const origin = {
        series_id: series.id,
        series_day: day,
        repeat: series.repeat,
        echo: announced ? series.id : null,
      };
      batch.create(ref, created({ ...order, ...origin }));
      announced = true;
    }
    await writeIfUnchanged(
      batch,
      snapshot,
      stamped({ announced, made_through: madeThrough, next_at: nextAt }),
    ).commit();
  });

export const startSeries = async (server, { before, after }) => {
  if (!before) await makeOrders(server, after.path, Date.now());
};
