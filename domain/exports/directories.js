import { groupBy } from '../shared/values.js';

// Columns are named as the import names their meanings, so an export imports again as it is.
const CLIENT_COLUMNS = [
  ...['client', 'site', 'street', 'lat', 'lng', 'contact', 'phone', 'email', 'clientNotes'],
  ...['otherName', 'otherPosition', 'otherPhone', 'otherEmail', 'status'],
];
const STAFF_COLUMNS = [
  ...['name', 'email', 'username', 'payrollId'],
  ...['role', 'position', 'phone', 'language', 'status'],
];

// Under these headings the import leaves "Ruiz, Ana" and an address's lines as they are.
const DISPLAYED = ['name', 'street'];

const tableOf = (columns, rows, t) => [
  columns.map((column) =>
    t(`import:${DISPLAYED.includes(column) ? 'display' : 'meaning'}.${column}`),
  ),
  ...rows.map(({ isActive, ...row }) => {
    const cells = { ...row, status: t(isActive ? 'import:active' : 'import:inactive') };
    return columns.map((column) => cells[column] ?? null);
  }),
];

const rowsOfClient = (client, sites) => {
  const own = {
    client: client.name,
    contact: client.contact_name,
    phone: client.phone,
    email: client.email,
    clientNotes: client.notes,
    isActive: !client.archived,
  };
  return [
    ...(sites.every(({ archived }) => archived) ? [own] : []),
    // A site's notes hold door and alarm codes, and are in no export.
    ...sites.map(({ name, address, lat, lng, archived }) => ({
      ...own,
      ...{ site: name, street: address, lat, lng },
      isActive: own.isActive && !archived,
    })),
    ...client.contacts.map(({ name, position, phone, email }) => ({
      ...own,
      ...{ otherName: name, otherPosition: position, otherPhone: phone, otherEmail: email },
    })),
  ];
};

/** The table of clients for `csvOf`, in the language of `t`: a row a site, and one a further contact. */
export const clientTableOf = ({ clients, sites }, t) => {
  const sitesOf = groupBy(sites, ({ client_id }) => client_id);
  const rows = clients.flatMap((client) => rowsOfClient(client, sitesOf.get(client.id) ?? []));
  return tableOf(CLIENT_COLUMNS, rows, t);
};

/** The table of staff for `csvOf`, in the language of `t`. `payrollIds` maps a person's id to theirs. */
export const staffTableOf = ({ staff, payrollIds }, t) =>
  tableOf(
    STAFF_COLUMNS,
    staff
      .filter(({ erased }) => !erased)
      .map(({ id, full_name, email, username, role, position, phone, language, active }) => ({
        ...{ name: full_name, email, username, position, phone },
        payrollId: payrollIds.get(id),
        role: t(`common:role.${role}`),
        language: language && t(`import:languageName.${language}`),
        isActive: active,
      })),
    t,
  );
