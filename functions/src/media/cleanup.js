import { stamped } from '../shared/firestore.js';

export const removeBytes = async (server, { after }) => {
  if (after.deleted) await server.mediaRemover(after.path);
};

export const dropOldAvatar = async ({ db }, { before, after }) => {
  if (!before?.avatar_path || before.avatar_path === after.avatar_path || after.erased) return;
  await db.doc(before.avatar_path).set(stamped({ deleted: true, uploaded_by: after.id }));
};
