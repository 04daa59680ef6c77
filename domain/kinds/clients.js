import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import { applied } from '../changes/outcomes.js';
import { changeContact, mainContactFields } from '../directory/contacts.js';
import * as field from '../input/fields.js';
import { isDeskStaff } from '../people/roles.js';
import { everyone } from '../records/readers.js';

const clientDetails = object({
  name: field.title(),
  ...mainContactFields,
  notes: field.text(field.NOTE_LENGTH),
});

const deskEdit = (schema) => editAction({ schema, allowed: isDeskStaff });
const archive = editAction({
  schema: object({ archived: field.flag() }),
  allowed: isDeskStaff,
  planFor: ({ archived }, { at }) => applied({ archived, archived_at: archived ? at : null }),
});

export const clients = {
  owner: 'created_by',
  schema: clientDetails,
  initial: () => ({ contacts: [], archived: false }),
  readers: [everyone],
  titleField: 'name',
  actions: {
    edit: deskEdit(clientDetails),
    changeContact,
    archive,
  },
};
