import { listenersOf } from '../../../domain/notifications/audience.js';
import { ENTITY_TYPES } from '../../../domain/notifications/links.js';
import { kindNameOf } from '../../../domain/records/paths.js';
import { canRead } from '../../../domain/records/registry.js';
import { unique } from '../../../domain/shared/values.js';
import { created, derivedId, readAll, readRecord } from '../shared/firestore.js';
import { wordNews } from './sentences.js';

const peopleIn = async (db, news) => {
  const roles = unique(news.flatMap(({ toRoles = [] }) => toRoles));
  const staff = db.collection('profiles').where('active', '==', true);
  const byRole = roles.length > 0 ? await readAll(staff.where('role', 'in', roles)) : [];
  const ids = unique(news.flatMap(({ to = [] }) => to)).filter(
    (id) => !byRole.some((person) => person.id === id),
  );
  const byId = await Promise.all(ids.map((id) => readRecord(db, `profiles/${id}`)));
  return [...byRole, ...byId.filter(Boolean)];
};

const placeOf = async (db, { site_id, client_id, prospect_name, person_id }) => {
  if (person_id) return (await readRecord(db, `profiles/${person_id}`))?.full_name;
  const path = (site_id && `sites/${site_id}`) || (client_id && `clients/${client_id}`);
  return path ? (await readRecord(db, path))?.name : prospect_name;
};

/**
 * The notification documents that tell of some news about a record. Their ids come from `occasion`
 * and the recipient, so telling the same news twice cannot make two.
 */
export const composeNotifications = async (
  server,
  { record, occasion, news, actorId = null, quote },
) => {
  if (news.length === 0) return [];
  const { db, company } = server;
  const [people, actor, place] = await Promise.all([
    peopleIn(db, news),
    actorId && readRecord(db, `profiles/${actorId}`),
    placeOf(db, record),
  ]);

  return listenersOf({ actorId, news }, people)
    .filter(({ person, heard }) => heard.isPersonal || canRead(person, record))
    .map(({ person, heard }) => ({
      ref: db.doc(`notifications/${derivedId(record.path, occasion, person.id)}`),
      fields: created({
        ...wordNews(heard.event, {
          reader: person,
          record,
          actor,
          place,
          quote,
          zone: company.zone,
        }),
        user_id: person.id,
        // Whoever it names, so that it is deleted with them.
        actor_id: actorId ?? record.person_id ?? null,
        type: heard.type,
        entity_type: ENTITY_TYPES[kindNameOf(record.path)],
        entity_id: record.id,
        urgent: record.priority === 'urgent',
        read: false,
      }),
    }));
};
