import { HINT_LIFE } from '../../../domain/kinds/hints.js';
import { derivedId, stamped } from '../shared/firestore.js';

/** Has some people's phones look at a path again. Hints alike share a document, so few are kept. */
export const hint = async (db, about, { user_ids = [], roles = [] }) => {
  if (user_ids.length + roles.length === 0) return;
  const id = derivedId(about, ...roles, ...[...user_ids].sort());
  const expires_at = Date.now() + HINT_LIFE;
  await db.doc(`hints/${id}`).set(stamped({ about, user_ids, roles, expires_at }));
};
