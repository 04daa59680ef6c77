import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import { editGuide } from '../guides/writing.js';
import * as field from '../input/fields.js';
import { isDeskStaff } from '../people/roles.js';
import { everyone } from '../records/readers.js';
import { clients } from './clients.js';

const pairedWith = (other) => ({
  name: 'pair',
  message: { key: 'coordinatePair' },
  test: (value, { parent }) => value != null || parent[other] == null,
});

export const siteDetails = object({
  name: field.title(),
  address: field.requiredText(300),
  lat: field.coordinate(90).test(pairedWith('lng')),
  lng: field.coordinate(180).test(pairedWith('lat')),
});

// The supervisor may since have left or been demoted, so whatever goes to them checks their profile.
const editable = siteDetails.shape({ supervisor_id: field.reference() });

export const sites = {
  owner: 'created_by',
  schema: editable.shape({ client_id: field.reference().required(field.REQUIRED) }),
  initial: () => ({ archived: false }),
  readers: [everyone],
  refersTo: { client_id: 'clients' },
  titleField: 'name',
  actions: {
    edit: editAction({ schema: editable, allowed: isDeskStaff, linked: [['lat', 'lng']] }),
    editGuide,
    archive: clients.actions.archive,
  },
};
