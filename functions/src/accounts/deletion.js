import { settingsPathOf } from '../../../domain/kinds/notificationSettings.js';
import { newDeletionRequest, rejectionSchema } from '../../../domain/kinds/profiles.js';
import { Problem } from '../../../domain/shared/Problem.js';
import { deleteFilesAbout } from '../files/personFiles.js';
import { removeBytesOf } from '../media/cleanup.js';
import { tell } from '../notifications/announce.js';
import { devicesOf } from '../notifications/devices.js';
import { deleteAll, readAll, serverTime, stamped } from '../shared/firestore.js';
import { updateKeepingAnAdmin } from './access.js';
import { relistErased } from './formerStaff.js';
import { removeLogin } from './logins.js';

const ERASED = {
  active: false,
  erased: true,
  full_name: 'Former employee',
  email: null,
  username: null,
  phone: null,
  position: null,
  avatar_path: null,
};

const erase = async (server, person) => {
  const { db } = server;
  const theirs = (collection, field) => db.collection(collection).where(field, '==', person.id);

  await updateKeepingAnAdmin(server, person, ERASED);
  await relistErased(server, person);
  await removeLogin(server, person.id);
  await db.doc(`personnel/${person.id}`).delete();
  await db.doc(settingsPathOf(person)).delete();
  await deleteFilesAbout(server, person);

  const avatars = await readAll(db.collection(`${person.path}/photos`));
  await Promise.all(avatars.map((avatar) => removeBytesOf(server, avatar)));

  const located = await readAll(theirs('workOrders', 'located_by'));
  const nowhere = { start_lat: null, start_lng: null, start_accuracy: null, located_by: null };
  await Promise.all(located.map(({ path }) => db.doc(path).update(stamped(nowhere))));

  await Promise.all(
    [
      ...(await db.doc(person.path).listCollections()),
      theirs('tasks', 'owner_id'),
      theirs('notifications', 'user_id'),
      theirs('notifications', 'actor_id'),
      devicesOf(db, person.id),
    ].map(deleteAll),
  );
};

/** Its notifications name their actor, so they go with the rest when the deletion is completed. */
export const announceDeletionRequest = async (server, { before, after }) => {
  if (after.status !== 'pending' || before?.status === 'pending' || after.started_by) return;
  await tell(server, {
    record: after,
    occasion: after.requested_at,
    actorId: after.id,
    news: [{ type: 'assignment', event: 'deletionRequested', toRoles: ['admin'] }],
  });
};

/** Makes the request for someone who has left, and so can no longer make it. */
export const startDeletion = async ({ db }, person, values, actor) => {
  if (person.active) throw new Problem('personActive');
  const ref = db.doc(`deletionRequests/${person.id}`);
  if ((await ref.get()).get('status') === 'pending') return { isUnchanged: true };
  await ref.set({
    ...stamped({ ...newDeletionRequest(person), started_by: actor.id }),
    requested_at: serverTime(),
  });
  return {};
};

// The request is closed last, so one that fails halfway is still pending and can be run again.
const processRequest = async ({ db }, person, work) => {
  const request = await db.doc(`deletionRequests/${person.id}`).get();
  if (request.get('status') !== 'pending') throw new Problem('notPending');
  await request.ref.update({ ...stamped(await work()), processed_at: serverTime() });
};

export const completeDeletion = (server, person) =>
  processRequest(server, person, async () => {
    await erase(server, person);
    return { status: 'completed' };
  });

export const rejectDeletion = (server, person, values) =>
  processRequest(server, person, () => ({
    status: 'rejected',
    reason: rejectionSchema.validateSync(values).reason,
  }));
