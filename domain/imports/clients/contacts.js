import { MOST_CONTACTS } from '../../directory/contacts.js';
import { groupBy, mapValues } from '../../shared/values.js';
import { clientKeyOf, textKeyOf } from './keys.js';

const DETAILS = ['name', 'phone', 'email'];

const mainContactOf = ({ contact_name, phone, email }) => ({
  name: contact_name,
  position: null,
  phone,
  email,
});

const isBlank = (contact) => DETAILS.every((detail) => !contact[detail]);

const isAlike = (a, b) => textKeyOf(a) === textKeyOf(b);

const agrees = (a, b) =>
  DETAILS.every((detail) => !a[detail] || !b[detail] || isAlike(a[detail], b[detail]));

const contactsOf = (client) => [mainContactOf(client), ...(client.contacts ?? [])];

const holds = (client, contact) =>
  contactsOf(client).some((held) =>
    DETAILS.every((detail) => !contact[detail] || isAlike(held[detail], contact[detail])),
  );

/** Whether a row's client has a contact, or a detail of one, that `client` lacks. */
export const bringsContact = (client, given) =>
  contactsOf(given).some((contact) => !holds(client, contact));

const withFurther = (client, contact) => {
  if (isBlank(contact) || holds(client, contact) || client.contacts.length === MOST_CONTACTS)
    return client;
  return {
    ...client,
    contacts: [...client.contacts, { ...contact, name: contact.name ?? client.name }],
  };
};

/** A client with what a later row adds: details that were blank, and anyone else as a further contact. */
export const mergeClient = (client, given) => {
  const contact = mainContactOf(given);
  const merged = agrees(mainContactOf(client), contact)
    ? mapValues(client, (value, field) => value ?? given[field])
    : withFurther({ ...client, notes: client.notes ?? given.notes }, contact);
  return given.contacts.reduce(withFurther, merged);
};

/** Each client that these rows name, with all that they say of it, by its key. */
export const clientsIn = (rows) =>
  new Map(
    [
      ...groupBy(
        rows.map(({ client }) => client),
        clientKeyOf,
      ),
    ].map(([key, given]) => [key, given.reduce(mergeClient)]),
  );
