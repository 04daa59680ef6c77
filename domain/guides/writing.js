import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import { creating, updating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { BLANK_GUIDE, guidePathOf } from '../kinds/guides.js';
import { isDeskStaff } from '../people/roles.js';
import { kindNameOf } from '../records/paths.js';

export const notesSchema = object({
  notes: field.text(field.NOTE_LENGTH),
  notes_es: field.text(field.NOTE_LENGTH),
});

export const captionsSchema = object({ caption: field.text(200), caption_es: field.text(200) });

/** The versions that there are of a guide's "notes" or a photo's "caption", the reader's own first. */
export const wordingsOf = (record, name, language) => {
  const wordings = [
    { language: 'en', text: record[name] },
    { language: 'es', text: record[`${name}_es`] },
  ].filter(({ text }) => text);
  return language === 'es' ? wordings.reverse() : wordings;
};

export const isGuide = ({ path }) => kindNameOf(path) === 'guides';

const editNotes = editAction({ schema: notesSchema, allowed: isDeskStaff });

/** An action on the site, so that one added with no signal has its notes before its guide is made. */
export const editGuide = {
  ...editNotes,
  describe: (site, { guide, ...input }) => editNotes.describe(guide ?? BLANK_GUIDE, input),
  reads: ({ record }) => ({ guide: guidePathOf(record.id) }),
  plan: (change) => {
    const { guide } = change.related;
    const path = guidePathOf(change.record.id);
    const { patch, ...verdict } = editNotes.plan({ ...change, record: guide ?? BLANK_GUIDE });
    if (!patch) return verdict;
    const making = guide ? [] : [creating(path, BLANK_GUIDE)];
    return { ...verdict, writes: [...making, updating(path, patch)] };
  },
};

export const editCaptions = editAction({
  schema: captionsSchema,
  allowed: (person, photo, { parent }) => isGuide(parent) && isDeskStaff(person),
});
