import { isManager } from '../people/roles.js';
import { absenceOn } from '../schedule/cover.js';
import { unique } from '../shared/values.js';

// An area is the buildings that one supervisor looks after, and goes by that person's id.

export const EVERYWHERE = 'all';

const canSupervise = (person) => Boolean(person?.active) && isManager(person);

/** The ids of those who have buildings of their own. */
export const areasOf = ({ sites, profiles }) =>
  unique(
    [...sites.values()].filter(({ archived }) => !archived).map((site) => site.supervisor_id),
  ).filter((id) => canSupervise(profiles.get(id)));

/**
 * An area's site ids, or null for all. As with alerts, one's own also has what nobody on duty looks
 * after, so that no job is on nobody's Board. A null among them stands for jobs that name no site.
 */
export const siteIdsIn = (area, user, schedule) => {
  if (area === EVERYWHERE) return null;
  const { sites, profiles, today } = schedule;
  const isOwn = area === user.id;
  const isUnattended = ({ supervisor_id: id, archived }) =>
    !archived && (!canSupervise(profiles.get(id)) || Boolean(absenceOn(schedule, id, today)));
  const ids = [...sites.values()]
    .filter((site) => site.supervisor_id === area || (isOwn && isUnattended(site)))
    .map(({ id }) => id)
    .sort();
  return isOwn ? [...ids, null] : ids;
};

export const isAmong = (siteIds) => {
  const ids = new Set(siteIds);
  return ({ site_id }) => !siteIds || ids.has(site_id);
};
