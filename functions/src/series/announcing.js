import { canRead } from '../../../domain/records/registry.js';
import { jobKeyOf } from '../../../domain/schedule/cover.js';
import { foreseenOrders } from '../../../domain/schedule/jobs.js';
import { effectsByPerson } from '../../../domain/schedule/news.js';
import { scheduleOf } from '../../../domain/schedule/schedule.js';
import { indexById, unique } from '../../../domain/shared/values.js';
import { workingDayOf } from '../../../domain/time/workingDays.js';
import { notificationOf } from '../notifications/compose.js';
import { wordEffects } from './sentences.js';

/**
 * What a cause did to the days that had no orders when it happened, so that a holiday three months
 * off is told today. Absences and closures made since are left out: they will tell their own news.
 */
export const foreseenPairs = (cause, { series, orders }, records, moment) => {
  const isMadeSince = ({ created_at }) => created_at > cause.at;
  const known = new Set([
    ...orders.map(jobKeyOf),
    ...series.flatMap(({ id, made_days }) =>
      made_days.map((series_day) => jobKeyOf({ series_id: id, series_day })),
    ),
  ]);
  orders.filter(isMadeSince).forEach((order) => known.delete(jobKeyOf(order)));

  const isCause = ({ path }) => cause.paths.includes(path);
  const isLater = (record) => 'first_day' in record && record.created_at >= cause.at;
  const others = records.filter((record) => !isCause(record) && !isLater(record));
  const wantedWith = (versions) => {
    const schedule = scheduleOf([...others, ...versions], moment);
    const those = series.flatMap(({ id }) => schedule.series.get(id) ?? []);
    const wanted = foreseenOrders(those, cause.span, known, schedule);
    return indexById(wanted);
  };
  const [was, now] = [cause.before, records.filter(isCause)].map(wantedWith);
  return unique([...was.keys(), ...now.keys()]).map((key) => ({
    was: was.get(key),
    now: now.get(key),
  }));
};

/** One notification for each person whose own work differs in `pairs`. */
export const notificationsFor = (db, pairs, schedule, { actorId, announcement, settledOn }) => {
  const distinct = new Map(pairs.map((pair) => [jobKeyOf(pair.was ?? pair.now), pair]));
  return [...effectsByPerson([...distinct.values()])].flatMap(([userId, effects]) => {
    const person = schedule.profiles.get(userId);
    if (!person?.active || userId === actorId) return [];
    const [{ job }] = effects;
    const order = effects.length === 1 && distinct.get(jobKeyOf(job)).now;
    const day = workingDayOf(schedule.zone, job.scheduled_start);
    const kept = pairs.flatMap(({ now }) =>
      now?.status === 'scheduled' && now.assignee_ids.includes(userId) ? now : [],
    );
    return notificationOf(db, {
      person,
      record: order?.number && canRead(person, order) ? order : { id: day, path: `days/${day}` },
      occasion: announcement,
      type: 'assignment',
      actorId,
      words: wordEffects(effects, { reader: person, schedule, settledOn, kept }),
    });
  });
};
