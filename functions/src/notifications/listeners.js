import { listenersOf } from '../../../domain/notifications/audience.js';
import { indexById, unique } from '../../../domain/shared/values.js';
import { readRecord } from '../shared/firestore.js';
import { activeStaffIn, supervisorsFor } from './supervisors.js';

const peopleIn = async (db, news, known) => {
  const roles = unique(news.flatMap(({ toRoles = [] }) => toRoles));
  const byRole = roles.length > 0 ? await activeStaffIn(db, roles) : [];
  const people = indexById([...known, ...byRole]);
  const ids = unique(news.flatMap(({ to = [] }) => to)).filter((id) => !people.has(id));
  const byId = await Promise.all(ids.map((id) => readRecord(db, `profiles/${id}`)));
  return [...people.values(), ...byId.filter(Boolean)];
};

/** Who hears a story at its time `now`, each as `{ person, heard }`. */
export const findListeners = async (server, { now = Date.now(), ...story }) => {
  const supervisors = story.news.some(({ toSupervisor }) => toSupervisor)
    ? await supervisorsFor(server, story.record.site_id, now)
    : [];
  const routed = ({ to = [], ...news }) => ({
    ...news,
    to: news.toSupervisor ? [...to, ...supervisors.map(({ id }) => id)] : to,
  });
  const hearing = async (news) =>
    listenersOf({ ...story, news }, await peopleIn(server.db, news, supervisors));

  const listeners = await hearing(story.news.map(routed));
  if (listeners.length > 0) return listeners;
  const unheard = story.news.filter(({ orAdmins }) => orAdmins);
  return hearing(unheard.map((news) => ({ ...news, to: [], toRoles: ['admin'] })));
};
