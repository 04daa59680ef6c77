import { isManager } from '../../../domain/people/roles.js';
import { awayAmong } from '../series/away.js';
import { readAll, readRecord } from '../shared/firestore.js';

export const activeStaffIn = (db, roles) =>
  readAll(db.collection('profiles').where('active', '==', true).where('role', 'in', roles));

const presentAmong = async (server, people, now) => {
  const away = await awayAmong(
    server,
    people.map(({ id }) => id),
    now,
  );
  return people.filter(({ id }) => !away.includes(id));
};

const ownSupervisorOf = async (db, siteId) => {
  const id = siteId && (await readRecord(db, `sites/${siteId}`))?.supervisor_id;
  const person = id && (await readRecord(db, `profiles/${id}`));
  return person?.active && isManager(person) ? [person] : [];
};

/**
 * The people who answer for a site at the time `now`: its supervisor; if it has none, or they are
 * inactive or away, the supervisors who are in; failing that, the admins.
 */
export const supervisorsFor = async (server, siteId, now) => {
  const { db } = server;
  const own = await presentAmong(server, await ownSupervisorOf(db, siteId), now);
  if (own.length > 0) return own;
  const others = await presentAmong(server, await activeStaffIn(db, ['supervisor']), now);
  return others.length > 0 ? others : activeStaffIn(db, ['admin']);
};
