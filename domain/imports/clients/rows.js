import { TITLE_LENGTH } from '../../input/fields.js';
import { joined, optionalCells, unlessNothing, plainDigitsOf } from '../cells.js';
import { bringsContact, mergeClient } from './contacts.js';
import { isCompanyHeading, isGeneralNotesHeading } from './headings.js';
import { clientKeyOf, likenessesOf, siteKeyOf } from './keys.js';

const zipOf = (cell) => plainDigitsOf(cell).replace(/^\d{3,4}$/, (zip) => zip.padStart(5, '0'));

// An address written as on an envelope starts with whom it is for.
const linesOf = (address, addressees) =>
  unlessNothing(address)
    .split('\n')
    .map((line) => line.trim())
    .filter((line, at, lines) => line && (at === lines.length - 1 || !addressees.includes(line)))
    .map((line, at, lines) => (at < lines.length - 1 ? line.replace(/,$/, '') : line));

/** A site's name and address, or only the address if the name was taken from it. */
export const describeSite = ({ name, address }) =>
  joined(' · ', name !== address.split(',')[0] && name, address);

const siteOf = (cells, addressees) => {
  const { house, street, spareAddress, notes, lat, lng } = cells;
  const [unit, city, state, zip] = [cells.unit, cells.city, cells.state, cells.zip].map(
    unlessNothing,
  );
  const area = joined(', ', unit, city, joined(' ', state, zipOf(zip)));
  const lines = linesOf(street, addressees);
  const address =
    lines.length > 0
      ? joined(' ', house, joined(', ', ...lines, area))
      : joined(', ', ...linesOf(spareAddress, addressees));
  if (!cells.site && !address) return null;
  const name = cells.site || address.split(',')[0].slice(0, TITLE_LENGTH);
  return { name, address, notes, lat, lng };
};

/** Gives `read(cells, line)`, to be called on each row in turn: a client may be named only on its first. */
export const rowReader = ({ headings, owner }) => {
  // Where there is a column for the company, a row with none is a private customer.
  const listsPeople = isCompanyHeading(headings.client) && !headings.site;
  // Everyone reads a client's notes, and a site's hold its door codes.
  const areNotesGeneral = isGeneralNotesHeading(headings.notes);
  let above = null;

  return (cells, line) => {
    const { notes, phone, email } = optionalCells();
    const contact_name = cells.contact || joined(' ', cells.first, cells.last);
    const ownersName = owner && (owner.name ?? (cells.site || cells.street));
    const ownName = cells.client || ownersName || (listsPeople ? contact_name : '');
    if (ownName) above = { name: ownName, line, cells };
    else if (above) notes.push({ key: 'clientAbove', line: above.line });

    const name = above?.name ?? '';
    const site = siteOf(
      cells,
      [name, contact_name].filter((text) => !/^\d/.test(text)),
    );
    const other = {
      position: cells.otherPosition,
      phone: phone(cells.otherPhone),
      email: email(cells.otherEmail),
    };
    const hasOther = Boolean(cells.otherName || other.phone || other.email);
    const client = {
      name,
      contact_name,
      phone: phone(cells.phone),
      email: email(cells.email),
      notes: cells.clientNotes || (!site && areNotesGeneral ? cells.notes : null),
      contacts: hasOther ? [{ name: cells.otherName || name, ...other }] : [],
    };
    if (!site && !hasOther) notes.push({ key: 'noSite' });
    const activity = cells.status || cells.ended ? cells : above?.cells;
    return { values: { client, site }, notes, activity };
  };
};

/** Gives `match(values)`, which compares each row in turn with the company's records and the rows above. */
export const rowMatcher = ({ clients = [], sites = [] }) => {
  const stored = new Map(clients.map((client) => [clientKeyOf(client), client]));
  const listed = new Map();
  const siteKeys = new Set();
  const lookalikes = new Map();
  const keyOf = (client, site) => `${clientKeyOf(client)}|${siteKeyOf(site)}`;
  const remember = (client, site, likenesses) => {
    siteKeys.add(keyOf(client, site));
    const name = joined(' · ', client.name, describeSite(site));
    for (const likeness of likenesses) lookalikes.set(likeness, name);
  };

  const byId = new Map(clients.map((client) => [client.id, client]));
  for (const site of sites) {
    const client = byId.get(site.client_id);
    if (client) remember(client, site, likenessesOf(client, site));
  }

  const matchClient = (client) => {
    const key = clientKeyOf(client);
    if (stored.has(key))
      return { notes: bringsContact(stored.get(key), client) ? [{ key: 'clientUnchanged' }] : [] };
    const before = listed.get(key);
    listed.set(key, before ? mergeClient(before, client) : client);
    if (bringsContact(listed.get(key), client)) return { notes: [{ key: 'tooManyContacts' }] };
    return { isNew: !before || bringsContact(before, client), notes: [] };
  };

  const matchSite = (client, site) => {
    if (!site || siteKeys.has(keyOf(client, site))) return {};
    const likenesses = likenessesOf(client, site);
    // One file often lists several buildings at an address, so its own rows must be alike in every way.
    const everyWay = likenesses.join();
    const twin = [everyWay, ...likenesses].map((key) => lookalikes.get(key)).find(Boolean);
    remember(client, site, [everyWay]);
    return { isNew: true, twin };
  };

  return ({ client, site }) => {
    const { isNew: isNewClient, notes } = matchClient(client);
    const { isNew, twin } = matchSite(client, site);
    // The server finds a client by the name as it is stored.
    const { name } = stored.get(clientKeyOf(client)) ?? client;
    const values = { client: { ...client, name }, site };
    if (twin) return { values, state: 'twin', notes: [...notes, { key: 'twin', name: twin }] };
    return { values, state: isNew || isNewClient ? 'new' : 'present', notes };
  };
};
