import { ENTITY_TYPES } from '../../../domain/notifications/links.js';
import { isField } from '../../../domain/people/roles.js';
import { kindOf } from '../../../domain/records/registry.js';
import { deleteAll } from '../shared/firestore.js';

/** Old notifications would go on naming RFPs and contracts that their reader may no longer see. */
export const dropDeskNotifications = async ({ db }, { before, after }) => {
  if (!before || isField(before) || !isField(after)) return;
  const theirs = db.collection('notifications').where('user_id', '==', after.id);
  await deleteAll(theirs.where('entity_type', 'in', [ENTITY_TYPES.rfps, ENTITY_TYPES.files]));
};

/** What was said of a deleted record would lead nowhere. */
export const dropNotificationsOfDeleted = async ({ db }, { before, after }) => {
  if (!after.deleted || before?.deleted) return;
  const about = db.collection('notifications').where('entity_id', '==', after.id);
  await deleteAll(about.where('entity_type', '==', kindOf(after.path).entityType));
};
