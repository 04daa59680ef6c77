import { kindNameOf } from '../../domain/records/paths.js';
import { kindOf } from '../../domain/records/registry.js';

const ON_ANY = [
  'id',
  'path',
  'tapped_at',
  'sent_at',
  'created_at',
  'updated_at',
  'updated_by',
  'changed_by',
];

/** The fields that a record may gain after it is made. */
const GAINED = {
  photos: ['caption_es'],
  tickets: ['inspection_id', 'findings', 'unvouched_ids', 'order_ids'],
  workOrders: [
    'unvouched_ids',
    'start_missed',
    'located_by',
    'start_accuracy',
    'crew_removals',
    'lines_done',
    'unseen_line_ids',
    'cancel_reason',
    'ticket',
    'ticket_ids',
    'inspection_id',
    'findings',
    'signature',
    'series_id',
    'series_day',
    'repeat',
    'announced_with',
    'usual_ids',
    'own_changes',
  ],
  profiles: ['sessions_from', 'code_expires_at'],
  series: ['next_at', 'line_outcomes'],
};

/** How a stored record differs from what its kind makes today. */
export const shapeFaultsOf = (record) => {
  const { path } = record;
  const { schema, initial, owner } = kindOf(path) ?? {};
  if (!schema || record.deleted) return [];

  const entered = Object.keys(schema.fields);
  const values = Object.fromEntries(entered.map((field) => [field, record[field]]));
  try {
    schema.validateSync(values, { strict: true });
  } catch (error) {
    return [`${path} has an invalid ${error.path}`];
  }
  const first = initial?.(values, { path, actor: { id: record[owner] } }) ?? {};
  const needed = [...entered, ...Object.keys(first), ...(owner ? [owner] : [])];
  const known = [...needed, ...ON_ANY, ...(GAINED[kindNameOf(path)] ?? [])];
  return [
    ...needed.filter((field) => !(field in record)).map((field) => `${path} lacks ${field}`),
    ...Object.keys(record)
      .filter((field) => !known.includes(field))
      .map((field) => `${path} still has ${field}`),
  ];
};
