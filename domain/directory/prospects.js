import { object } from 'yup';
import { UNCHANGED, applied, conflict } from '../changes/outcomes.js';
import { creating } from '../changes/writes.js';
import * as field from '../input/fields.js';
import { clients } from '../kinds/clients.js';
import { isDeskStaff } from '../people/roles.js';
import { pick } from '../shared/values.js';
import { mainContactFields } from './contacts.js';

export const BUYER_FIELDS = ['client_id', 'prospect_name'];

const clientFrom = (rfp, actor) => ({
  ...clients.schema.cast({ name: rfp.prospect_name, ...pick(rfp, Object.keys(mainContactFields)) }),
  ...clients.initial(),
  created_by: actor.id,
});

/** Gives an RFP the client `client_id`, which is made from its prospect unless it is there already. */
export const makeClient = {
  schema: object({ client_id: field.reference().required() }),
  allowed: isDeskStaff,
  describe: (rfp, values) => ({ fields: BUYER_FIELDS, values, seen: pick(rfp, BUYER_FIELDS) }),
  reads: ({ values }) => ({ client: `clients/${values.client_id}` }),
  plan: ({ record, related, values: { client_id }, seen, actor }) => {
    if (record.client_id === client_id) return UNCHANGED;
    if (record.client_id || record.prospect_name !== seen.prospect_name) {
      return conflict(record, BUYER_FIELDS);
    }
    const writes = related.client
      ? []
      : [creating(`clients/${client_id}`, clientFrom(record, actor))];
    return applied({ client_id, prospect_name: null }, { writes });
  },
};
