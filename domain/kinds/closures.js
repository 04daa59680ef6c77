import { array, object } from 'yup';
import { deleteAction } from '../changes/actions.js';
import * as field from '../input/fields.js';
import { isManager } from '../people/roles.js';
import { deskStaff } from '../records/readers.js';
import { spanFields } from '../schedule/spans.js';

export const EXTENTS = ['all', 'clients', 'sites'];
const MOST_PLACES = 500;

const placesField = (extent) =>
  array(field.reference().required())
    .required()
    .max(MOST_PLACES, { key: 'tooMany', max: MOST_PLACES })
    .default([])
    .when('extent', { is: extent, then: (ids) => ids.min(1, field.REQUIRED) });

export const closes = ({ extent, client_ids, site_ids }, { client_id, site_id }) =>
  extent === 'all' ||
  (extent === 'clients' ? client_ids.includes(client_id) : site_ids.includes(site_id));

/** Days on which all buildings, some clients' or chosen ones are not cleaned. */
export const closures = {
  owner: 'created_by',
  schema: object({
    name: field.text(field.TITLE_LENGTH),
    ...spanFields,
    extent: field.choice(EXTENTS),
    client_ids: placesField('clients'),
    site_ids: placesField('sites'),
  }),
  readers: [deskStaff],
  refersTo: { client_ids: 'clients', site_ids: 'sites' },
  titleField: 'name',
  actions: { delete: deleteAction({ allowed: isManager, kept: ['created_by'] }) },
};
