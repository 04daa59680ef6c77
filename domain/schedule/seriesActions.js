import { array, object } from 'yup';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import { creating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { CANCEL_REASONS } from '../jobs/orderStatus.js';
import { isManager } from '../people/roles.js';
import { shortHash } from '../shared/shortHash.js';
import { unique, without } from '../shared/values.js';
import { canEverRun, ruleOn } from './rules.js';
import { spanFields } from './spans.js';

const MOST_COPIES = 50;
const MOST_PAUSES = 50;

/** Nights to come cannot have been missed. */
export const ENDING_REASONS = without(CANCEL_REASONS, ['missed']);

export const NEW_SERIES = { changes: [], pauses: [], made_days: [] };

const managerAction = (schema, fields, rest) => ({
  schema,
  allowed: isManager,
  describe: (series, input) => ({
    fields,
    values: schema.validateSync(input, { stripUnknown: true }),
    seen: { ends_on: series.ends_on },
  }),
  ...rest,
});

export const pauseSchema = object({ ...spanFields, last_day: spanFields.last_day.notRequired() });

export const pause = managerAction(pauseSchema, ['pauses'], {
  plan: ({ id, record: { pauses }, values, at }) =>
    pauses.length < MOST_PAUSES
      ? applied({ pauses: [...pauses, { last_day: null, ...values, id, at }] })
      : refused('invalid'),
});

/** Takes back a pause, or a change to the rule. */
export const undo = managerAction(object({ entry_id: field.reference().required() }), ['entries'], {
  plan: ({ record: { pauses, changes }, values }) => {
    const stays = ({ id }) => id !== values.entry_id;
    if ([...pauses, ...changes].every(stays)) return UNCHANGED;
    return applied({ pauses: pauses.filter(stays), changes: changes.filter(stays) });
  },
});

export const endSchema = object({
  ends_on: field.calendarDate(),
  reason: field.choice(ENDING_REASONS, 'other'),
});

/** With no last day, it starts the series again. */
export const end = managerAction(endSchema, ['ends_on'], {
  plan: ({ record, values: { ends_on = null, reason }, seen, at }) => {
    const prolongs = record.ends_on !== null && (ends_on === null || ends_on > record.ends_on);
    if (prolongs && record.ends_on !== seen.ends_on) return conflict(record, ['ends_on']);
    return applied({ ends_on, ending: ends_on && { at, reason } });
  },
});

export const copySchema = object({
  site_ids: array(field.reference().required())
    .required()
    .min(1, field.REQUIRED)
    .max(MOST_COPIES, { key: 'tooMany', max: MOST_COPIES })
    .default([]),
  keeps_crew: field.flag(),
  // The day whose rule is copied.
  day: field.calendarDate().required(),
});

export const copy = managerAction(copySchema, ['copies'], {
  reads: ({ values }) => Object.fromEntries(values.site_ids.map((id) => [id, `sites/${id}`])),
  plan: ({ id, record, related, values: { site_ids, keeps_crew, day }, actor }) => {
    const sites = unique(site_ids).map((siteId) => related[siteId]);
    if (sites.some((site) => !site || site.archived)) return refused('invalid');
    const original = {
      ...ruleOn(record, day),
      ...NEW_SERIES,
      ...(!keeps_crew && { assignee_ids: [] }),
      ends_on: record.ends_on,
      copy_id: id,
      created_by: actor.id,
    };
    if (!canEverRun(original, day)) return refused('neverRuns');
    const writes = sites.map((site) =>
      creating(`series/${id.slice(0, 36)}-${shortHash(site.id)}`, {
        ...original,
        client_id: site.client_id,
        site_id: site.id,
      }),
    );
    return applied(undefined, { writes });
  },
});
