import { object } from 'yup';
import { contestedFields } from '../changes/conflicts.js';
import { UNCHANGED, applied, conflict, refused } from '../changes/outcomes.js';
import * as field from '../input/fields.js';
import { isDeskStaff } from '../people/roles.js';
import { differingFields, pick, same } from '../shared/values.js';

export const MOST_CONTACTS = 20;

export const contactSchema = object({
  name: field.title(),
  position: field.text(field.TITLE_LENGTH),
  phone: field.phone(),
  email: field.email(),
}).noUnknown();

/** The main contact of a client or an RFP. */
export const mainContactFields = {
  contact_name: field.text(field.TITLE_LENGTH),
  phone: field.phone(),
  email: field.email(),
};

const maybeContact = contactSchema.nullable().default(null);
const schema = object({ contact: maybeContact, former: maybeContact });

const add = ({ contacts }, contact) => {
  if (!contact || contacts.some((held) => same(held, contact))) return UNCHANGED;
  if (contacts.length >= MOST_CONTACTS) return refused('contactsFull');
  return applied({ contacts: [...contacts, contact] });
};

const replace = (client, former, contact) => {
  const { contacts } = client;
  const exact = contacts.find((each) => same(each, former));
  const held = exact ?? contacts.find(({ name }) => name === former.name);
  const inItsPlace = (...replacement) =>
    applied({ contacts: contacts.flatMap((each) => (each === held ? replacement : [each])) });
  const lost = conflict(client, ['contacts']);

  if (!held) return !contact || contacts.some((each) => same(each, contact)) ? UNCHANGED : lost;
  if (!contact) return exact ? inItsPlace() : lost;
  const changed = pick(contact, differingFields(former, contact));
  const contested = contestedFields({ record: held, seen: former }, differingFields(held, changed));
  return contested.length > 0 ? lost : inItsPlace({ ...held, ...changed });
};

/** Adds `contact`, removes `former`, or puts one in the place of the other. The rest are left alone. */
export const changeContact = {
  schema,
  allowed: isDeskStaff,
  describe: (client, input) => {
    const values = schema.validateSync(input);
    const { contact, former } = values;
    const fields = same(contact, former) ? [] : [`contact ${(former ?? contact).name}`];
    return { fields, values, seen: {} };
  },
  plan: ({ record, values: { contact, former } }) =>
    former ? replace(record, former, contact) : add(record, contact),
};
