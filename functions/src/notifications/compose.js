import { ENTITY_TYPES } from '../../../domain/notifications/links.js';
import { kindNameOf } from '../../../domain/records/paths.js';
import { created, derivedId, readRecord } from '../shared/firestore.js';
import { findListeners } from './listeners.js';
import { wordNews } from './sentences.js';

const placeOf = async (db, { site_id, client_id, prospect_name, person_id }) => {
  if (person_id) return (await readRecord(db, `profiles/${person_id}`))?.full_name;
  const path = (site_id && `sites/${site_id}`) || (client_id && `clients/${client_id}`);
  return path ? (await readRecord(db, path))?.name : prospect_name;
};

/** Its id comes from `occasion` and its reader, so telling the same news twice cannot make two. */
export const notificationOf = (db, { person, record, occasion, type, actorId, words }) => ({
  ref: db.doc(`notifications/${derivedId(record.path, occasion, person.id)}`),
  fields: created({
    ...words,
    user_id: person.id,
    // Whoever it names, so that it is deleted with them.
    actor_id: actorId ?? record.person_id ?? null,
    type,
    entity_type: ENTITY_TYPES[kindNameOf(record.path)],
    entity_id: record.id,
    urgent: record.priority === 'urgent',
    read: false,
  }),
});

/** The notification documents of a story: `{ record, occasion, news, actorId, quote, now }`. */
export const composeNotifications = async (server, story) => {
  const { record, news, actorId, quote } = story;
  if (news.length === 0) return [];
  const { db, company } = server;
  const [listeners, actor, place] = await Promise.all([
    findListeners(server, story),
    actorId && readRecord(db, `profiles/${actorId}`),
    placeOf(db, record),
  ]);
  const facts = { actor, place, quote, zone: company.zone };

  return listeners.map(({ person, heard: { type, event, asKnown = record } }) =>
    notificationOf(db, {
      ...story,
      person,
      type,
      words: wordNews(event, { ...facts, reader: person, record: asKnown }),
    }),
  );
};
