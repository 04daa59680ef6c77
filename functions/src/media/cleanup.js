import { possibleKeysOf } from '../../../domain/files/thumbnails.js';
import { finishAll } from '../shared/failures.js';
import { stamped } from '../shared/firestore.js';

export const removeBytesOf = (server, { path }) =>
  finishAll(possibleKeysOf(path).map((key) => server.mediaRemover(key)));

export const removeBytes = async (server, { after }) => {
  if (after.deleted) await removeBytesOf(server, after);
};

export const dropOldAvatar = async ({ db }, { before, after }) => {
  if (!before?.avatar_path || before.avatar_path === after.avatar_path || after.erased) return;
  await db.doc(before.avatar_path).set(stamped({ deleted: true, uploaded_by: after.id }));
};
