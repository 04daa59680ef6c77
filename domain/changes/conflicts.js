import { same } from '../shared/values.js';

/** Of `fields`, those that someone else has changed since the user saw them. The server's stand. */
export const contestedFields = ({ record, seen }, fields) =>
  fields.filter((field) => !same(record[field], seen[field]));

/**
 * Whether `later` was made on top of what `earlier` lost, and touches nothing else. It is then lost
 * too: judged alone, it could overwrite a version that its user never saw.
 */
export const restsOnLostFields = (later, earlier, verdict) =>
  later.path === earlier.path &&
  later.fields.length > 0 &&
  later.fields.every((field) => (verdict?.fields ?? earlier.fields).includes(field));
