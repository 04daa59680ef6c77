import { randomUUID } from 'node:crypto';
import { recordOf, toStored } from '../../../domain/records/stored.js';
import { PROGRESS_FIELDS, endingAtArchive, progressOf } from '../../../domain/schedule/making.js';
import { scheduleOf } from '../../../domain/schedule/schedule.js';
import { earliestOf } from '../../../domain/schedule/spans.js';
import { wantedOrder } from '../../../domain/schedule/wanted.js';
import { differingFields, pick, without } from '../../../domain/shared/values.js';
import { DAY } from '../../../domain/time/durations.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { commitNumbered } from '../records/numbering.js';
import { derivedId, retryOnContention, stamped, writeIfUnchanged } from '../shared/firestore.js';
import { foreseenPairs, notificationsFor } from './announcing.js';
import { addUpdate, fieldsOutOfLine, prepareOrders } from './orderWrites.js';
import { readSchedule } from './reading.js';
import { wholeSeries } from './scopes.js';

/**
 * A change to what the schedule wants.
 *
 * @typedef {object} Cause
 * @property {string} key The same for every event that reports it.
 * @property {number} at
 * @property {?string} actorId
 * @property {string[]} paths The records that it changed.
 * @property {object[]} before Those of them that there were, as they were.
 * @property {object} span The days on which to look for work that it changed.
 * @property {string} [settledOn] Work that it changes after this day, it changes for good.
 */

// Longer than an event is retried for.
const RECEIPT_LIFE = 30 * DAY;
const MOST_PASSES = 5;

export const receiptOf = (db, { key }) => db.doc(`system/schedule/receipts/${derivedId(key)}`);

const seriesPlanOf = (snapshot, { orders, isWhole }, schedule) => {
  const stored = recordOf(snapshot);
  const series = { ...stored, ...endingAtArchive(stored, schedule) };
  const own = orders.filter(({ series_id }) => series_id === series.id);
  const { lacking = [], fields } = isWhole ? progressOf(series, own, schedule) : {};
  const wanted = { ...series, ...fields };
  return { snapshot, lacking, patch: pick(wanted, differingFields(stored, wanted)) };
};

/** Everything is written in one batch, so nobody's work changes untold, or is told of twice. */
const makePass = async (server, { scope, cause, now }) => {
  const { db } = server;
  const moment = { zone: server.company.zone, now };
  const dayOf = (time) => workingDayOf(moment.zone, time);
  const today = dayOf(now);
  const found = await scope(server, today);
  if (found.series.length + found.orders.length === 0) return false;

  const part = { ...found, series: found.series.map(recordOf), orders: found.orders.map(recordOf) };
  const since = earliestOf([today, ...part.orders.map((order) => dayOf(order.scheduled_start))]);
  const [records, receipt] = await Promise.all([
    readSchedule(db, part, { today, since, former: cause?.before }),
    cause && receiptOf(db, cause).get(),
  ]);
  const schedule = scheduleOf(records, moment);
  const updates = part.orders
    .map((was, index) => ({ snapshot: found.orders[index], was, now: wantedOrder(was, schedule) }))
    .filter((pair) => fieldsOutOfLine(pair).length > 0);
  const plans = found.series.map((snapshot) => seriesPlanOf(snapshot, part, schedule));
  const patched = plans.filter(({ patch }) => Object.keys(patch).length > 0);
  const lacking = plans.flatMap((plan) => plan.lacking);

  const isUntold = Boolean(cause) && !receipt.exists;
  const asItWas = (order) => cause.before.find(({ path }) => path === order.path) ?? order;
  const pairs = isUntold
    ? [
        ...updates.map((pair) => ({ ...pair, was: asItWas(pair.was) })),
        ...foreseenPairs(cause, part, records, moment),
      ]
    : updates;
  if (pairs.length + patched.length + lacking.length === 0) return false;

  const story = { actorId: null, ...cause, at: now, announcement: randomUUID() };
  const batch = db.batch();
  updates.forEach((update) => addUpdate(batch, update, story));
  for (const { snapshot, patch } of patched) {
    const isNews = cause || without(Object.keys(patch), PROGRESS_FIELDS).length > 0;
    const fields = { ...patch, announced_with: story.announcement };
    writeIfUnchanged(batch, snapshot, (isNews ? stamped : toStored)(fields));
  }
  for (const { ref, fields } of notificationsFor(db, pairs, schedule, story)) {
    batch.create(ref, fields);
  }
  if (isUntold) batch.create(receipt.ref, toStored({ expires_at: now + RECEIPT_LIFE }));

  if (lacking.length === 0) await batch.commit();
  else {
    const add = await prepareOrders(db, lacking, story);
    const write = (first) => add(batch, first);
    await commitNumbered(db, batch, { collection: 'workOrders', count: lacking.length, write });
  }
  return updates.length + lacking.length > 0;
};

/**
 * Brings the unstarted orders of a Scope into line with what the schedule wants, and tells each
 * person whose own work changed, once. The schedule may change under a pass, so another follows
 * any that wrote orders.
 */
export const bringIntoLine = async (server, request) => {
  for (let passes = 0; passes < MOST_PASSES; passes += 1) {
    if (!(await retryOnContention(() => makePass(server, request)))) return;
  }
  throw new Error('The schedule kept changing while its orders were brought into line.');
};

/** Makes the orders that some series lack, and brings the others into line. */
export const makeOrders = (server, paths, now) =>
  bringIntoLine(server, { scope: wholeSeries(paths), now });
