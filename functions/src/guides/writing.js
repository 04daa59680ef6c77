import { notesSchema } from '../../../domain/guides/writing.js';
import { BLANK_GUIDE } from '../../../domain/kinds/guides.js';
import { differingFields, pick } from '../../../domain/shared/values.js';
import { serverTime } from '../shared/firestore.js';

/** Desk staff's phones follow `written_at`, so that they do not hear every crew come and go. */
export const dateWriting = async ({ db }, { before, after }) => {
  const notes = pick(after, Object.keys(notesSchema.fields));
  if (differingFields(before ?? BLANK_GUIDE, notes).length === 0) return;
  await db.doc(after.path).update({ written_at: serverTime(), updated_at: serverTime() });
};
