import { object } from 'yup';
import { deleteAction, editAction } from '../changes/actions.js';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import { creating, updating } from '../changes/writes.js';
import {
  FILE_READERS,
  canFileAbout,
  canManageFile,
  firstReaderOf,
  isAlwaysHidden,
  readerOnceAbout,
} from '../files/access.js';
import { EXTENSION_PATTERN, mediaFields, pendingMediaAt } from '../files/media.js';
import * as field from '../input/fields.js';
import { idOf } from '../records/paths.js';
import { differingFields, pick } from '../shared/values.js';

export const FILE_CATEGORIES = ['contract', 'certificate', 'document'];

/*
 * A renewed file is a chain of versions, linked by `replaces_id` and `successor_id`, that share an
 * `original_id`. Only the server links them. Each has its own name, expiry and bytes. How the file
 * is filed, which decides who sees it, is one for them all.
 */

const filing = object({
  category: field.choice(FILE_CATEGORIES, 'document'),
  client_id: field.reference(),
  site_id: field.reference(),
  person_id: field.reference(),
  field_visible: field.flag(true),
});
const FILING_FIELDS = Object.keys(filing.fields);
const INHERITED = [...FILING_FIELDS, 'rfp_id', 'bid_id', 'original_id', 'person_left'];

const versionDetails = { name: field.requiredText(255), expires_on: field.calendarDate() };
const bytesFields = { ...mediaFields, extension: field.text(10).matches(EXTENSION_PATTERN) };
const versionSchema = object({ ...versionDetails, ...bytesFields });

export const fileDetailsSchema = filing.shape(versionDetails);

/** What a deleted version keeps: enough to say who may hear of it, and what took its place. */
export const FILE_TOMBSTONE = [
  'uploaded_by',
  'field_visible',
  'reader_id',
  'replaces_id',
  'successor_id',
];

const latestVersionAt = (path) => ({
  ...pendingMediaAt(path),
  successor_id: null,
  superseded: false,
});

const filingIn = (values) =>
  pick(
    values,
    FILING_FIELDS.filter((name) => name in values),
  );

const isSoundlyFiled = (file) =>
  !(isAlwaysHidden(file) && file.field_visible) &&
  !(file.person_id && (file.client_id || file.rfp_id)) &&
  // An RFP takes its files with it to another client.
  !(file.site_id && file.rfp_id);

const readVersions = ({ record }) => ({
  versions: { path: 'files', where: { original_id: record.original_id } },
});

// Or the uploader of an old version could show everyone a later one that the office has hidden.
const canRefile = (person, file, { values, related }) => {
  const isRefiled = Object.keys(filingIn(values)).length > 0;
  return (
    [file, ...(isRefiled ? related.versions : [])].every((each) => canManageFile(person, each)) &&
    canFileAbout(person, values.person_id)
  );
};

/** A plan that patches a version, and files all the others as it is then filed. */
const refiling = (wanted, { record, related }) => {
  const leavesClient = differingFields(record, wanted).includes('client_id');
  const patch = { ...(leavesClient && { site_id: null }), ...wanted };
  const shared = filingIn(patch);
  if (!isSoundlyFiled({ ...record, ...shared })) return refused('invalid');
  const filingOf = (version) =>
    'person_id' in shared
      ? { ...shared, reader_id: readerOnceAbout(version, shared.person_id) }
      : shared;
  const writes = related.versions
    .filter((other) => other.id !== record.id && differingFields(other, shared).length > 0)
    .map((other) => updating(other.path, filingOf(other)));
  return applied({ ...patch, ...filingOf(record) }, { writes });
};

const edit = editAction({
  schema: fileDetailsSchema,
  allowed: canRefile,
  linked: [['client_id', 'site_id']],
  planFor: refiling,
});

// The successor is made by the change that links it, so the loser of a race leaves nothing behind.
const renew = {
  schema: versionSchema
    .shape({ successor_id: field.reference().required() })
    .concat(filing.partial()),
  allowed: canRefile,
  describe: (file, { successor_id, ...input }) => {
    const wanted = filing.validateSync(pick({ ...file, ...input }, FILING_FIELDS));
    const values = {
      successor_id,
      ...versionSchema.validateSync(input, { stripUnknown: true }),
      ...pick(wanted, differingFields(file, wanted)),
    };
    return { fields: ['successor_id'], values, seen: {} };
  },
  reads: (change) => ({ ...readVersions(change), taken: `files/${change.values.successor_id}` }),
  plan: (change) => {
    const { record, related, values, actor } = change;
    const { successor_id } = values;
    if (record.successor_id === successor_id) return UNCHANGED;
    if (record.successor_id) return { ...conflict(record, ['successor_id']), reason: 'renewed' };
    if (related.taken || record.upload_state !== 'uploaded') return refused('invalid');

    const plan = refiling({ successor_id, ...filingIn(values) }, change);
    if (!plan.patch) return plan;
    const path = `files/${successor_id}`;
    const inherited = pick({ ...record, ...plan.patch }, INHERITED);
    const successor = creating(path, {
      ...inherited,
      ...pick(values, Object.keys(versionSchema.fields)),
      ...latestVersionAt(path),
      replaces_id: record.id,
      reader_id: firstReaderOf(inherited, actor),
      uploaded_by: actor.id,
    });
    return { ...plan, writes: [...plan.writes, successor] };
  },
};

const closingTheGap = ({ record: { replaces_id, successor_id, superseded }, related }) => {
  const later = related.versions.find(({ id }) => id === successor_id);
  const isReplaced = superseded || later?.upload_state === 'uploaded';
  return [
    replaces_id && updating(`files/${replaces_id}`, { successor_id, superseded: isReplaced }),
    successor_id && updating(`files/${successor_id}`, { replaces_id }),
  ].filter(Boolean);
};

export const files = {
  owner: 'uploaded_by',
  schema: fileDetailsSchema.shape({
    rfp_id: field.reference(),
    bid_id: field.reference(),
    ...bytesFields,
  }),
  initial: (values, { path, actor }) => ({
    ...latestVersionAt(path),
    original_id: idOf(path),
    replaces_id: null,
    person_left: false,
    field_visible: values.field_visible && !isAlwaysHidden(values),
    reader_id: firstReaderOf(values, actor),
  }),
  readers: FILE_READERS,
  refersTo: {
    client_id: 'clients',
    site_id: 'sites',
    rfp_id: 'rfps',
    bid_id: (id, { rfp_id }) => `rfps/${rfp_id}/bids/${id}`,
  },
  titleField: 'name',
  entityType: 'file',
  isSearched: true,
  hasBytes: true,
  actions: {
    edit: { ...edit, reads: readVersions },
    renew,
    delete: deleteAction({
      allowed: canManageFile,
      kept: FILE_TOMBSTONE,
      reads: readVersions,
      writesFor: closingTheGap,
    }),
  },
};
