import { object } from 'yup';
import { clients, siteDetails } from '../kinds/clients.js';
import { inviteSchema } from '../kinds/profiles.js';
import { isAdmin, isDeskStaff } from '../people/roles.js';
import { comparableOf } from '../records/search.js';

const list = (names) => names.split(', ');

const ROLE_NAMES = {
  field: list(
    'field, field staff, cleaner, janitor, custodian, crew lead, porter, campo, personal de campo, limpieza',
  ),
  supervisor: list('supervisor, supervisora, manager, gerente'),
  office: list('office, sales, oficina, ventas'),
  admin: list('admin, administrator, administrador, administradora'),
};
const LANGUAGE_NAMES = { en: list('en, english, ingles'), es: list('es, spanish, espanol') };

// An unknown word is passed on as it is, for the schema to refuse.
const meaningOf = (typed, names) =>
  Object.keys(names).find((key) => names[key].includes(comparableOf(typed))) ??
  (typed || undefined);

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator);

export const clientKeyOf = ({ name }) => comparableOf(name) || name;

export const siteKeyOf = ({ name, address }) => `${comparableOf(name)}|${comparableOf(address)}`;

/**
 * What can be imported. `columns` lists each field's headings, `valuesOf` turns a row's cells into
 * what `schema` takes, and `keyOf` says when two rows are the same thing.
 */
export const IMPORT_LAYOUTS = {
  clients: {
    name: 'clients',
    isOpenTo: isDeskStaff,
    chunkSize: 100,
    columns: {
      client: list(
        'client, client name, customer, customer name, company, company name, account, account name, cliente, empresa, name, nombre',
      ),
      site: list(
        'site, site name, location, location name, building, building name, facility, property, sitio, edificio, sucursal',
      ),
      street: list(
        'site address, service address, address, street address, address 1, address line 1, street, dirección, domicilio',
      ),
      unit: list('address 2, address line 2, suite, unit'),
      city: list('city, town, ciudad'),
      state: list('state, province, estado'),
      zip: list('zip, zip code, postal code, postcode, código postal'),
      contact: list('contact, contact name, main contact, contact person, contacto'),
      phone: list('phone, phone number, contact phone, telephone, tel, mobile, teléfono'),
      email: list('email, email address, contact email, correo, correo electrónico'),
      notes: list('notes, site notes, instructions, comments, notas'),
    },
    isHeader: (found) => found.includes('client'),
    schema: object({
      client: clients.schema.required(),
      site: siteDetails.nullable().default(null),
    }),
    valuesOf: ({ client, site, street, unit, city, state, zip, contact, phone, email, notes }) => {
      const address = joined(', ', street, unit, city, joined(' ', state, zip));
      const hasSite = Boolean(site || address);
      return {
        client: {
          name: client,
          contact_name: contact,
          phone,
          email,
          notes: hasSite ? null : notes,
        },
        site: hasSite ? { name: site || street || city, address: street && address, notes } : null,
      };
    },
    keyOf: ({ client, site }) => joined('|', clientKeyOf(client), site && siteKeyOf(site)),
  },

  staff: {
    name: 'staff',
    isOpenTo: isAdmin,
    // Each row sends an e-mail.
    chunkSize: 5,
    columns: {
      name: list('full name, name, employee name, employee, nombre completo, nombre'),
      first: list('first name, given name, first'),
      last: list('last name, surname, family name, last, apellido, apellidos'),
      email: list('email, email address, work email, correo, correo electrónico'),
      role: list('role, access, rol'),
      position: list('position, job title, title, puesto, cargo'),
      phone: list(
        'phone, phone number, mobile, mobile phone, cell, cell phone, telephone, teléfono, celular',
      ),
      language: list('language, idioma'),
    },
    isHeader: (found) =>
      found.includes('email') && (found.includes('name') || found.includes('first')),
    schema: inviteSchema,
    valuesOf: ({ name, first, last, email, role, position, phone, language }) => ({
      ...{ email, position, phone },
      full_name: name && name.includes(last) ? name : joined(' ', first || name, last),
      role: meaningOf(role, ROLE_NAMES),
      language: meaningOf(language, LANGUAGE_NAMES),
    }),
    keyOf: ({ email }) => email,
  },
};
