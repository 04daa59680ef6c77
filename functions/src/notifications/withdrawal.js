import { ENTITY_TYPES } from '../../../domain/notifications/links.js';
import { isField } from '../../../domain/people/roles.js';
import { canRead, kindOf } from '../../../domain/records/registry.js';
import { deleteAll, readRecord } from '../shared/firestore.js';

const notificationsAbout = (db, { id, path }) =>
  db
    .collection('notifications')
    .where('entity_id', '==', id)
    .where('entity_type', '==', kindOf(path).entityType);

/** Old notifications would go on naming RFPs and contracts that their reader may no longer see. */
export const dropDeskNotifications = async ({ db }, { before, after }) => {
  if (!before || isField(before) || !isField(after)) return;
  const theirs = db.collection('notifications').where('user_id', '==', after.id);
  await deleteAll(theirs.where('entity_type', 'in', [ENTITY_TYPES.rfps, ENTITY_TYPES.files]));
};

/** What was said of a deleted record would lead nowhere. */
export const dropNotificationsOfDeleted = async ({ db }, { before, after }) => {
  if (!after.deleted || before?.deleted) return;
  await deleteAll(notificationsAbout(db, after));
};

/** A file that was put under the wrong person must not stay named in their reminders. */
export const dropNotificationsOfRefiled = async ({ db }, { before, after }) => {
  if (!before?.reader_id || before.reader_id === after.reader_id) return;
  const person = await readRecord(db, `profiles/${before.reader_id}`);
  if (!person || canRead(person, after)) return;
  await deleteAll(notificationsAbout(db, after).where('user_id', '==', person.id));
};
