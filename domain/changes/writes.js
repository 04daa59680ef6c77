import { idOf } from '../records/paths.js';
import { differingFields } from '../shared/values.js';

/**
 * What a change does to one record.
 * @typedef {object} Write
 * @property {string} path
 * @property {object} [patch]
 * @property {boolean} [creates] The patch makes the record, unless it is there already.
 * @property {boolean} [replaces] The patch is the whole record.
 * @property {object} [activity] An entry for the record's log.
 */

/**
 * What an action reads besides its own record: a record's path, or the records of the collection
 * `path` whose fields equal those of `where`.
 * @typedef {string | { path: string, where?: object }} Lookup
 */

export const creating = (path, fields) => ({ path, patch: fields, creates: true });

export const updating = (path, patch) => ({ path, patch });

/** Every write in a plan for the record at `path`, its own first. */
export const writesOf = (path, { patch, replaces, activity, writes = [] }) => [
  { path, patch, replaces, activity },
  ...writes,
];

/**
 * The record after a write made at the time `at`, or the very same one if the write does nothing.
 * A new record is at version 0, so that whatever the server holds replaces it.
 */
export const afterWrite = (record, { path, patch, creates, replaces }, at) => {
  const identity = { id: idOf(path), path, updated_at: record?.updated_at ?? 0 };
  if (creates) return record ?? { ...patch, ...identity, tapped_at: at, created_at: at };
  if (!patch || !record || record.deleted) return record;
  return { ...(replaces ? identity : record), ...patch };
};

export const isFoundBy = ({ where = {} }, record) =>
  Boolean(record) && !record.deleted && differingFields(record, where).length === 0;
