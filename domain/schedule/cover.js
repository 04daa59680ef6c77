import { LARGEST_CREW } from '../jobs/crew.js';
import { unique, without } from '../shared/values.js';
import { crewChangesFor } from './ownChanges.js';
import { peopleOf } from './rules.js';
import { decidedAt } from './schedule.js';
import { isInSpan } from './spans.js';

/** What names a job whether or not its order has been made. */
export const jobKeyOf = ({ id, series_id, series_day }) =>
  series_id ? `${series_id}-${series_day}` : id;

/** An absence names a stand-in for one job, or else for its series, or else for everything. */
export const standInFor = ({ covers, stand_in_id }, job) => {
  const key = [jobKeyOf(job), job.series_id].find((each) => each && Object.hasOwn(covers, each));
  return key ? covers[key] : stand_in_id;
};

export const standInsOf = ({ covers, stand_in_id }) =>
  unique([stand_in_id, ...Object.values(covers)].filter(Boolean));

/** A hand-over takes someone's jobs, but they may still be at work. */
export const keepsAway = (absence, day) => !absence.is_for_good && isInSpan(absence, day);

export const absenceOn = ({ absences }, userId, day) =>
  absences.get(userId)?.find((absence) => keepsAway(absence, day));

/*
 * Someone is on a job by its series' rule, by hand, or as a stand-in. Putting someone on by hand
 * overrides an absence that was already known. A hand-over moves only what they had at the time:
 * for the rule that is until it is `handed_over`, and written into this version of the series.
 */
const TAKES_OFF = {
  rule: (absence, since) => !absence.handed_over || absence.updated_at > since,
  hand: (absence, since) => decidedAt(absence) >= since,
  standIn: (absence, since) => !absence.is_for_good || decidedAt(absence) >= since,
};

/** Who works an order whose usual crew is `usual_ids`, who is missing, and who stands in for whom. */
export const staffingOf = (order, usual_ids, day, { series, absences, profiles }) => {
  const absent = new Set();
  const fill = ({ user_id, how, at }, passed = []) => {
    if (passed.includes(user_id)) return null;
    const reasons = (absences.get(user_id) ?? []).filter(
      (each) => isInSpan(each, day) && TAKES_OFF[how](each, at),
    );
    const absence =
      reasons.find((each) => each.is_for_good || standInFor(each, order)) ?? reasons[0];
    if (!absence && profiles.get(user_id)?.active) return user_id;
    absent.add(user_id);
    const next = absence && standInFor(absence, order);
    if (!next) return null;
    return fill({ user_id: next, how: 'standIn', at: decidedAt(absence) }, [...passed, user_id]);
  };

  const own = crewChangesFor(usual_ids, order.own_changes.crew);
  const usually = order.series_id
    ? { how: 'rule', at: series.get(order.series_id).updated_at || Infinity }
    : { how: 'hand', at: order.created_at };
  const places = [
    ...without(usual_ids, own.removed).map((user_id) => ({ user_id, ...usually })),
    ...own.added.map((addition) => ({ ...addition, how: 'hand' })),
  ].map((place) => ({ user_id: place.user_id, stand_in_id: fill(place) }));

  const working = unique(places.flatMap(({ stand_in_id }) => stand_in_id ?? []));
  const staying = order.assignee_ids.filter((id) => working.includes(id));
  return {
    usual_ids,
    assignee_ids: unique([...staying, ...working]).slice(0, LARGEST_CREW),
    covers: places.filter(({ user_id, stand_in_id }) => user_id !== stand_in_id),
    absent_ids: [...absent],
  };
};

/** The series that a person may work on, in their own right or as someone's stand-in. */
export const seriesInvolving = (userId, allSeries, absences) => {
  const people = new Set([userId]);
  for (const id of people) {
    for (const each of absences) if (standInsOf(each).includes(id)) people.add(each.user_id);
  }
  return allSeries.filter((series) => peopleOf(series).some((id) => people.has(id)));
};

/** What a hand-over becomes in one of its person's series. */
export const handOverChangeOf = (absence, series) => ({
  id: absence.id,
  by: absence.created_by,
  from: absence.first_day,
  values: {},
  added: [standInFor(absence, { id: series.id })].filter(Boolean),
  removed: [absence.user_id],
  is_hand_over: true,
});
