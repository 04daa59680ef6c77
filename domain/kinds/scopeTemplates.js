import { object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { MOST_LINES, checklistField } from '../jobs/checklist.js';
import { isDeskStaff } from '../people/roles.js';
import { deskStaff } from '../records/readers.js';
import { withoutDebt } from '../scope/outcomes.js';

const schema = object({
  name: field.title(),
  checklist: checklistField
    // One may be saved from a night's checklist, and what that night owed is no other job's debt.
    .transform((lines) => lines.map(withoutDebt))
    .min(1, field.REQUIRED)
    .max(MOST_LINES, { key: 'tooManyLines', max: MOST_LINES }),
});

/** A scope to start jobs from. A job takes a copy of its lines, so changing it changes no job. */
export const scopeTemplates = {
  owner: 'created_by',
  schema,
  readers: [deskStaff],
  titleField: 'name',
  actions: {
    edit: editAction({ schema, allowed: isDeskStaff }),
    delete: deleteAction({ allowed: isDeskStaff, kept: ['created_by'] }),
  },
};
