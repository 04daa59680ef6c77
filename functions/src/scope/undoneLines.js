import { randomUUID } from 'node:crypto';
import { checklistOf, linesOf } from '../../../domain/jobs/checklist.js';
import { ticksUnder } from '../../../domain/jobs/ticking.js';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { versionsOf } from '../../../domain/schedule/rules.js';
import { dayBefore } from '../../../domain/schedule/spans.js';
import { isPeriodic } from '../../../domain/scope/frequency.js';
import { debtOf, outcomesAfter } from '../../../domain/scope/outcomes.js';
import { same } from '../../../domain/shared/values.js';
import { shiftCalendarDate } from '../../../domain/time/calendar.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { makeOrders } from '../series/bringIntoLine.js';
import { ordersIn } from '../series/scopes.js';
import { finishAll } from '../shared/failures.js';
import {
  findAll,
  readAll,
  retryOnContention,
  stamped,
  whereAmong,
  writeIfUnchanged,
} from '../shared/firestore.js';

// More than one, for ticks that reach an unfinished job a day late.
const DAYS_LOOKED_BACK = 2;

const periodicLinesOf = (job) => linesOf(job).filter(isPeriodic);

/** Notes on its series what became of the periodic lines of an order that is over. */
const noteOutcomes = (db, order) =>
  retryOnContention(async () => {
    const checklist = periodicLinesOf(order);
    if (checklist.length === 0) return;
    const snapshot = await db.doc(`series/${order.series_id}`).get();
    const series = recordOf(snapshot);
    if (!series) return;
    const ids = checklist.map(({ id }) => id);
    const ticks = await findAll(whereAmong(db.collection(ticksUnder(order).path), 'line_id', ids));
    const { tasks } = checklistOf({ checklist }, ticks.map(recordOf));
    const noted = { line_outcomes: outcomesAfter(series.line_outcomes, tasks, order.series_day) };
    if (same(series.line_outcomes, noted.line_outcomes)) return;

    // Phones need to hear only of what is owed.
    const isNews = checklist.some((line) => !same(debtOf(series, line), debtOf(noted, line)));
    const fields = (isNews ? stamped : toStored)({ ...noted, announced_with: randomUUID() });
    await writeIfUnchanged(db.batch(), snapshot, fields).commit();
  });

/** Complete hands its unticked periodic lines to the next visit, and a late tick takes one back. */
export const carryUndoneLines = async (server, { before, after }) => {
  if (!after.series_id || after.status !== 'completed') return;
  const isAsItWas = before?.status === 'completed' && before.lines_done === after.lines_done;
  if (isAsItWas || periodicLinesOf(after).length === 0) return;
  await noteOutcomes(server.db, after);
  await makeOrders(server, [`series/${after.series_id}`], Date.now());
};

const hasPeriodicLines = (series) =>
  versionsOf(series).some((each) => each.checklist && periodicLinesOf(each).length > 0);

const noteUnfinishedVisits = async (server, series, now) => {
  const dayOf = (time) => workingDayOf(server.company.zone, time);
  const past = ordersIn(server, {
    first_day: shiftCalendarDate(dayOf(Math.min(series.next_at ?? now, now)), -DAYS_LOOKED_BACK),
    last_day: dayBefore(dayOf(now)),
  });
  for (const order of await readAll(past.where('series_id', '==', series.id))) {
    if (order.status !== 'completed') await noteOutcomes(server.db, order);
  }
};

/** The sweep's daily chore for some series. Missed, cancelled and unfinished visits hand on their lines first. */
export const advanceSeries = async (server, paths, now) => {
  const { db } = server;
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  const periodic = snapshots.flatMap((each) => recordOf(each) ?? []).filter(hasPeriodicLines);
  await finishAll(periodic.map((series) => noteUnfinishedVisits(server, series, now)));
  await makeOrders(server, paths, now);
};
