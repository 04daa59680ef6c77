import { describeChange } from '#domain/changes/judging';
import { newRecordFields, referencesOf, subjectOf } from '#domain/records/registry';

/**
 * One thing to send. A repository drafts it, and the outbox adds `id`, `user_id`, `order`,
 * `tapped_at` and `foreseen`.
 * @typedef {object} Operation
 * @property {'create' | 'update' | 'change' | 'upload'} type A create and an update are written
 *   directly, and a change is judged by the server. One with `media` then becomes an upload.
 * @property {string} path Its record.
 * @property {object} values
 * @property {string[]} fields What it touches.
 * @property {string[]} refs Records that must reach the server before it.
 * @property {{ title: ?string, number: ?number }} subject Names it once its record is out of sight.
 * @property {string} [action] A change's action.
 * @property {object} [seen] What the user saw when they made a change.
 * @property {{ related: object, writes: object[] }} [foreseen] What a change read and wrote on the
 *   phone besides its own record. It is only shown: the server works it out afresh.
 * @property {object} [basis] Its record as the phone worked it out, to show while it holds none.
 * @property {string} [media] The name on the disk of its record's bytes.
 * @property {string} [mediaPath] Whose bytes they are instead, when a change makes that record.
 * @property {boolean} [withdraws] A deletion that destroys, at once, all that its record still had
 *   to send. It cannot be discarded, because those bytes will then never come.
 * @property {object} [loss] The verdict that turned it into a notice.
 */

export { subjectOf };

export const createOperation = (actor, path, input, extras) => {
  const values = newRecordFields(path, input, actor);
  const subject = subjectOf({ ...values, path });
  return { type: 'create', path, values, refs: referencesOf(path, values), subject, ...extras };
};

export const updateOperation = (record, values, extras) => ({
  type: 'update',
  path: record.path,
  values,
  fields: Object.keys(values),
  refs: referencesOf(record.path, values),
  subject: subjectOf(record),
  ...extras,
});

/** Null when nothing would change. */
export const changeOperation = (record, action, input, extras) => {
  const change = describeChange(record, action, input);
  if (change.fields.length === 0) return null;
  const refs = referencesOf(record.path, change.values);
  return { type: 'change', ...change, refs, subject: subjectOf(record), ...extras };
};

export const isDeletion = (operation) => operation.action === 'delete';

/** What an upload writes once its bytes are stored. */
export const UPLOADED = { upload_state: 'uploaded' };
