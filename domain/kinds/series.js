import { deskStaff } from '../records/readers.js';
import { revise } from '../schedule/revising.js';
import { lastDayField, ruleSchema } from '../schedule/ruleSchema.js';
import { NEW_SERIES, copy, end, pause, undo } from '../schedule/seriesActions.js';

/** A job that repeats. Its own fields are only its first rule: read it with `ruleOn`. */
export const series = {
  owner: 'created_by',
  schema: ruleSchema.shape({ ends_on: lastDayField() }),
  initial: () => NEW_SERIES,
  readers: [deskStaff],
  refersTo: { client_id: 'clients', site_id: 'sites', site_ids: 'sites' },
  titleField: 'title',
  actions: { edit: revise, pause, undo, end, copy },
};
