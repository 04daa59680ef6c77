import { FieldValue } from 'firebase-admin/firestore';
import { composeNotifications } from '../notifications/compose.js';
import { readRecord } from '../shared/firestore.js';

const activeAmong = async (db, ids) => {
  const people = await Promise.all(ids.map((id) => readRecord(db, `profiles/${id}`)));
  return ids.filter((id, index) => people[index]?.active);
};

export const inactiveCrewOf = async (db, { assignee_ids: crew = [] }) => {
  const active = await activeAmong(db, crew);
  return crew.filter((id) => !active.includes(id));
};

/**
 * Takes people off a new job and tells its creator. Rules cannot look up a crew of twenty, and a job
 * made offline should not be lost because one of them has left since.
 */
export const leaveOffCrew = async (server, batch, record, ids) => {
  const news = [{ type: 'assignment', event: 'inactiveCrew', to: [record.created_by] }];
  const notifications = await composeNotifications(server, {
    record,
    occasion: 'inactive crew',
    news,
  });
  notifications.forEach(({ ref, fields }) => batch.create(ref, fields));
  batch.update(server.db.doc(record.path), { assignee_ids: FieldValue.arrayRemove(...ids) });
};
