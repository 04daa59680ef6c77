import { object } from 'yup';
import { editAction } from '../changes/actions.js';
import { changeContact, mainContactFields } from '../directory/contacts.js';
import * as field from '../input/fields.js';
import { isDeskStaff } from '../people/roles.js';
import { everyone } from '../records/readers.js';

const clientDetails = object({
  name: field.title(),
  ...mainContactFields,
  notes: field.text(field.NOTE_LENGTH),
});

const pairedWith = (other) => ({
  name: 'pair',
  message: { key: 'coordinatePair' },
  test: (value, { parent }) => value != null || parent[other] == null,
});

export const siteDetails = object({
  name: field.title(),
  address: field.requiredText(300),
  notes: field.text(field.NOTE_LENGTH),
  lat: field.coordinate(90).test(pairedWith('lng')),
  lng: field.coordinate(180).test(pairedWith('lat')),
});

const deskEdit = (schema, linked) => editAction({ schema, linked, allowed: isDeskStaff });
const archive = deskEdit(object({ archived: field.flag() }));

export const clients = {
  owner: 'created_by',
  schema: clientDetails,
  initial: () => ({ contacts: [], archived: false }),
  readers: [everyone],
  titleField: 'name',
  actions: {
    edit: deskEdit(clientDetails),
    changeContact,
    archive,
  },
};

export const sites = {
  owner: 'created_by',
  schema: siteDetails.shape({ client_id: field.reference().required(field.REQUIRED) }),
  initial: () => ({ archived: false }),
  readers: [everyone],
  refersTo: { client_id: 'clients' },
  titleField: 'name',
  actions: { edit: deskEdit(siteDetails, [['lat', 'lng']]), archive },
};
