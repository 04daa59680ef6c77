import { object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { mediaFields, pendingMediaAt } from '../files/media.js';
import { UNCHANGED, applied, conflict } from '../changes/outcomes.js';
import { isField, isOffice } from '../people/roles.js';
import { deskStaff, everyoneIf, isReaderOf } from '../records/readers.js';

export const FILE_CATEGORIES = ['contract', 'certificate', 'document'];

/** What `field_visible` has to be for this file, or null when it is the user's choice. */
export const forcedVisibilityOf = ({ rfp_id, from_field }) => {
  if (rfp_id) return false;
  return from_field ? true : null;
};

export const usualVisibilityOf = (file) => forcedVisibilityOf(file) ?? file.category !== 'contract';

export const fileDetailsSchema = object({
  name: field.requiredText(255),
  category: field.choice(FILE_CATEGORIES, 'document'),
  client_id: field.reference(),
  expires_on: field.calendarDate(),
  field_visible: field.flag(true).test({
    name: 'forced',
    test: (visible, { options }) => forcedVisibilityOf(options.context ?? {}) !== !visible,
  }),
});

/** Each file lies in one folder: its RFP's, else its client's, else the company's. */
export const folderOf = ({ rfp_id, client_id }) => {
  if (rfp_id) return { kind: 'rfp', owner_id: rfp_id };
  return client_id ? { kind: 'client', owner_id: client_id } : { kind: 'company', owner_id: null };
};

export const folderFiltersOf = ({ kind, owner_id }) =>
  kind === 'rfp'
    ? [['rfp_id', '==', owner_id]]
    : [
        ['rfp_id', '==', null],
        ['client_id', '==', owner_id],
      ];

const readers = [deskStaff, everyoneIf('field_visible', true)];

export const canManageFile = (person, file) =>
  isOffice(person) || (file.uploaded_by === person.id && isReaderOf(readers, person, file));

const renew = {
  schema: object({ successor_id: field.reference().required() }),
  allowed: canManageFile,
  describe: (file, values) => ({ fields: ['successor_id'], values, seen: {} }),
  plan: ({ record, values }) => {
    if (record.successor_id === values.successor_id) return UNCHANGED;
    return record.successor_id ? conflict(record, ['successor_id']) : applied(values);
  },
};

export const files = {
  owner: 'uploaded_by',
  schema: fileDetailsSchema.shape({
    rfp_id: field.reference(),
    bid_id: field.reference(),
    replaces_id: field.reference(),
    ...mediaFields,
  }),
  initial: (values, { path, actor }) => {
    const from_field = isField(actor);
    return {
      ...pendingMediaAt(path),
      from_field,
      field_visible: forcedVisibilityOf({ ...values, from_field }) ?? values.field_visible,
      successor_id: null,
      superseded: false,
    };
  },
  readers,
  refersTo: {
    client_id: 'clients',
    rfp_id: 'rfps',
    bid_id: (id, { rfp_id }) => `rfps/${rfp_id}/bids/${id}`,
    replaces_id: 'files',
    successor_id: 'files',
  },
  titleField: 'name',
  entityType: 'file',
  isSearched: true,
  hasBytes: true,
  actions: {
    edit: editAction({ schema: fileDetailsSchema, allowed: canManageFile }),
    renew,
    delete: deleteAction({
      allowed: canManageFile,
      kept: ['uploaded_by', 'field_visible', 'replaces_id', 'successor_id'],
    }),
  },
};
