import { extensionOf } from '../../domain/files/media.js';
import { isField } from '../../domain/people/roles.js';
import { idOf } from '../../domain/records/paths.js';
import { pick } from '../../domain/shared/values.js';
import { versionsAround } from '../fileVersions.js';

const RENEWED_WITH = ['name', 'expires_on', 'mime', 'size_bytes', 'category', 'client_id'];

// Field staff had no way to hide a contract, so that it shows was nobody's choice.
const staysVisible = ({ field_visible, from_field, category }) =>
  field_visible && !(from_field && category === 'contract');

const convertFields = ({ from_field, ...file }, path) => ({
  site_id: null,
  person_id: null,
  person_left: false,
  reader_id: from_field ? file.uploaded_by : null,
  original_id: idOf(path),
  extension: extensionOf(file),
  ...file,
  field_visible: staysVisible({ ...file, from_field }),
});

const asRenewal = ({ path, values, ...operation }) => ({
  ...operation,
  type: 'change',
  action: 'renew',
  path: `files/${values.replaces_id}`,
  mediaPath: path,
  fields: ['successor_id'],
  seen: {},
  values: {
    ...pick(values, RENEWED_WITH),
    // What its user saw is not known, so it may hide the file but not show it.
    ...(!staysVisible(values) && { field_visible: false }),
    extension: extensionOf(values),
    successor_id: idOf(path),
  },
});

/**
 * A file gains `site_id`, `person_id`, `person_left`, `reader_id`, `original_id` and `extension`. Its
 * versions are linked past deleted ones and hidden with the latest, and it takes its RFP's client. A
 * renewal was a create and a change, and is now one change.
 */
export const files = {
  server: {
    files: async (file, { db }) => {
      if ('original_id' in file) return null;
      const { earlier, later } = await versionsAround(db, file);
      const rfp = file.rfp_id && (await db.doc(`rfps/${file.rfp_id}`).get()).data();
      const fields = {
        original_id: (earlier.at(-1) ?? file).id,
        replaces_id: earlier[0]?.id ?? null,
        successor_id: later[0]?.id ?? null,
        superseded: later[0]?.upload_state === 'uploaded',
        field_visible: [file, ...later].every(staysVisible),
        ...(rfp && { client_id: rfp.client_id }),
      };
      return { fields };
    },
  },
  records: { files: (file) => convertFields(file, file.path) },
  drafts: {
    FileForm: ({ values, ...draft }) => ({
      ...draft,
      values: values && {
        ...values,
        field_visible: staysVisible({ ...values, from_field: isField(draft) }),
      },
    }),
  },
  operations: {
    files: (operation) => {
      const { id, type, action, path, values, loss } = operation;
      // Its create now carries it, or has arrived and was linked above. Only its own notice stays.
      if (action === 'renew') return loss?.id === id ? operation : [];
      if (type !== 'create') return operation;
      return values.replaces_id
        ? asRenewal(operation)
        : { ...operation, values: convertFields(values, path) };
    },
  },
};
