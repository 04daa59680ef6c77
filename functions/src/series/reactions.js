import { kindNameOf } from '../../../domain/records/paths.js';
import { standInsOf } from '../../../domain/schedule/cover.js';
import { DAYS_AHEAD } from '../../../domain/schedule/making.js';
import { DAYS_REMEMBERED, LONGEST_GAP, settledOn } from '../../../domain/schedule/rules.js';
import { earliestOf, latestOf } from '../../../domain/schedule/spans.js';
import { shiftCalendarDate } from '../../../domain/time/calendar.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { announceWrite } from '../notifications/announce.js';
import { readAll } from '../shared/firestore.js';
import { bringIntoLine, receiptOf } from './bringIntoLine.js';
import { recordHandOver } from './handOver.js';
import { oneOrder, wholeSeries, workAt, workOf } from './scopes.js';

// Each change to what the schedule wants ends in `bringIntoLine`, for the part that it can affect.

const todayAt = ({ company }) => workingDayOf(company.zone, Date.now());

const causeOf = ({ before, after }, facts) => ({
  key: `${after.path} ${before ? after.updated_at : 'created'}`,
  at: before ? after.updated_at : after.created_at,
  actorId: after.updated_by ?? (before ? null : after.created_by),
  paths: [after.path],
  before: before ? [before] : [],
  ...facts,
});

const follow = (server, write, scope, facts) =>
  bringIntoLine(server, { scope, cause: causeOf(write, facts), now: Date.now() });

/** For a change with no last day: far enough past the `days` that it names to see what goes on. */
const onward = (server, days = []) => {
  const first_day = todayAt(server);
  const [soon, farthest] = [DAYS_AHEAD, 2 * LONGEST_GAP].map((ahead) =>
    shiftCalendarDate(first_day, ahead),
  );
  const settled = earliestOf([latestOf([soon, ...days]), farthest]);
  const last_day = shiftCalendarDate(settled, LONGEST_GAP);
  return { settledOn: settled, span: { first_day, last_day } };
};

const isTheSchedulesOwn = ({ before, after }) =>
  Boolean(before) && before.announced_with !== after.announced_with;

export const followSeries = async (server, write) => {
  const { before, after } = write;
  if (isTheSchedulesOwn(write)) return;
  // Copies that were made together are one piece of news.
  const isCopy = !before && after.copy_id;
  const copies = isCopy && server.db.collection('series').where('copy_id', '==', after.copy_id);
  const paths = (isCopy ? await readAll(copies.select()) : [after]).map(({ path }) => path);
  await follow(server, write, wholeSeries(paths, DAYS_REMEMBERED), {
    ...onward(server, [before, after].filter(Boolean).map(settledOn)),
    ...(isCopy && { key: after.copy_id, paths }),
  });
};

export const followAbsence = async (server, write) => {
  const { before, after } = write;
  const versions = [before, after].filter((each) => each && !each.deleted);
  const [absence] = versions;
  if (!absence || (before && after.handed_over)) return;
  // What was handed over has become its stand-ins' own work.
  const scope = workOf([absence.user_id, ...(absence.handed_over ? standInsOf(absence) : [])]);

  if (!absence.is_for_good) {
    const first_day = earliestOf(versions.map((each) => each.first_day));
    const last_day = latestOf(versions.map((each) => each.last_day));
    return follow(server, write, scope, { span: { first_day, last_day } });
  }
  // It is told while it is not in the series, where it would make no difference.
  if (after.deleted) await recordHandOver(server, absence);
  await follow(server, write, scope, {
    ...onward(server, [absence.first_day]),
    before: before ? [{ ...before, handed_over: false }] : [],
  });
  if (!after.deleted) await recordHandOver(server, absence);
};

export const followClosure = async (server, write) => {
  const closure = [write.before, write.after].find((each) => each && !each.deleted);
  if (closure) await follow(server, write, workAt(closure), { span: closure });
};

export const followArchiving = async (server, write) => {
  const { before, after } = write;
  if (!before || before.archived === after.archived) return;
  const ids = [after.id];
  const places = { extent: kindNameOf(after.path), client_ids: ids, site_ids: ids };
  await follow(server, write, workAt({ ...places, first_day: todayAt(server) }), onward(server));
};

export const followActivation = async (server, write) => {
  const { before, after } = write;
  if (!before || before.active === after.active) return;
  await follow(server, write, workOf([after.id]), { ...onward(server), actorId: null });
};

/** On another day an order may want another crew, and then both changes are told as one. */
export const announceOrder = async (server, write) => {
  const { before, after } = write;
  const dayOf = ({ scheduled_start }) => workingDayOf(server.company.zone, scheduled_start);
  if (before?.number && !isTheSchedulesOwn(write) && dayOf(before) !== dayOf(after)) {
    const span = { first_day: dayOf(after), last_day: dayOf(after) };
    await follow(server, write, oneOrder(after.path), { span });
    if ((await receiptOf(server.db, causeOf(write)).get()).exists) return;
  }
  await announceWrite(server, write);
};
