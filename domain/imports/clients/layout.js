import { array, object } from 'yup';
import { MOST_CONTACTS, contactSchema } from '../../directory/contacts.js';
import { notesSchema } from '../../guides/writing.js';
import { clients } from '../../kinds/clients.js';
import { siteDetails } from '../../kinds/sites.js';
import { isDeskStaff } from '../../people/roles.js';
import { clientsIn } from './contacts.js';
import { HEADINGS, changeMeaning, guessMeanings, questionOf } from './headings.js';
import { clientKeyOf } from './keys.js';
import { rowMatcher, rowReader } from './rows.js';

const schema = object({
  client: clients.schema
    .shape({ contacts: array(contactSchema.required()).max(MOST_CONTACTS).default([]) })
    .required(),
  site: siteDetails
    .concat(notesSchema.pick(['notes']))
    .nullable()
    .default(null),
});

export const clientLayout = {
  name: 'clients',
  isOpenTo: isDeskStaff,
  chunkSize: 100,
  meanings: [
    ...['client', 'site', 'street', 'house', 'unit', 'city', 'state', 'zip', 'spareAddress'],
    ...['contact', 'first', 'last', 'secondLast', 'phone', 'sparePhone', 'email', 'spareEmail'],
    ...['notes', 'clientNotes', 'status', 'ended'],
    ...['otherName', 'otherPosition', 'otherPhone', 'otherEmail', 'lat', 'lng'],
  ],
  multiline: ['street', 'spareAddress', 'notes', 'clientNotes'],
  headings: HEADINGS,
  guessMeanings,
  changeMeaning,
  questionOf,
  rowReader,
  rowMatcher,
  // A client is made once, by whichever of its rows arrives first, so each carries all of it.
  completerOf: (rows) => {
    const whole = clientsIn(rows);
    return ({ client, site }) => ({ client: whole.get(clientKeyOf(client)), site });
  },
  schema,
};
