import { describeChange } from '#domain/changes/judging';
import { isWithin } from '#domain/records/paths';
import { newRecordFields } from '#domain/records/registry';

/*
 * An operation is one thing to send:
 *   create  a new record, written directly. With `media`, it then turns into an upload.
 *   update  fields that their owner writes directly.
 *   change  an action that the server judges.
 *   upload  a record's bytes, and then its `uploaded` state.
 * `fields` are what it touches, `refs` the records that must reach the server before it, and
 * `subject` is how to name it to the user once the record itself is out of sight.
 */

export const subjectOf = ({ title, name, number }) => ({
  title: title ?? name ?? null,
  number: number ?? null,
});

export const createOperation = (actor, path, input, extras) => {
  const values = newRecordFields(path, input, actor);
  return { type: 'create', path, values, subject: subjectOf(values), ...extras };
};

export const updateOperation = (record, values, extras) => ({
  type: 'update',
  path: record.path,
  values,
  fields: Object.keys(values),
  subject: subjectOf(record),
  ...extras,
});

/** Null when nothing would change. */
export const changeOperation = (record, action, input, extras) => {
  const change = describeChange(record, action, input);
  if (change.fields.length === 0) return null;
  return { type: 'change', ...change, subject: subjectOf(record), ...extras };
};

const REFERENCES = { client_id: 'clients', site_id: 'sites', rfp_id: 'rfps', ticket_id: 'tickets' };

export const refsIn = (values) =>
  Object.entries(REFERENCES)
    .filter(([field]) => values[field])
    .map(([field, collection]) => `${collection}/${values[field]}`);

export const isDeletion = (operation) => operation.action === 'delete';

/** Whether `later` makes no sense unless `earlier` has been sent. */
export const buildsOn = (later, earlier) =>
  earlier.type === 'create'
    ? isWithin(later.path, earlier.path)
    : later.path === earlier.path && later.fields.some((field) => earlier.fields.includes(field));

/** Whether `later` is lost with `earlier`: it touches nothing but what `earlier` lost. */
export const fallsWith = (later, earlier, lostFields = earlier.fields) =>
  buildsOn(later, earlier) &&
  (earlier.type === 'create' || later.fields.every((field) => lostFields.includes(field)));
