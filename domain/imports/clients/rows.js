import { TITLE_LENGTH } from '../../input/fields.js';
import { indexById } from '../../shared/values.js';
import { joined, optionalCells, orSpare } from '../cells.js';
import { isDisplayHeading } from '../columns.js';
import { addressOf } from './addresses.js';
import { bringsContact, mergeClient } from './contacts.js';
import { isCompanyHeading, isGeneralNotesHeading } from './headings.js';
import { clientKeyOf, likenessesOf, siteKeyOf } from './keys.js';

const DITTO = /^(["”〃]|''|same( as above)?|ditto|[ií]dem)$/i;

/** A site's name and address, or only the address if the name was taken from it. */
export const describeSite = ({ name, address }) =>
  joined(' · ', name !== address.split(',')[0] && name, address);

const siteOf = (name, address, { notes, lat, lng }) =>
  name || address
    ? { name: name || address.split(/[,\n]/)[0].slice(0, TITLE_LENGTH), address, notes, lat, lng }
    : null;

/** Gives `read(cells, line)`, to be called on each row in turn: a client may be named only on its first. */
export const rowReader = ({ headings, owner, body }) => {
  // Where there is a column for the company, a row with none is a private customer.
  const listsPeople = isCompanyHeading(headings.client) && !headings.site;
  // Everyone reads a client's notes, and a site's hold its door codes.
  const areNotesGeneral = isGeneralNotesHeading(headings.notes);
  const isVerbatim = isDisplayHeading(headings.street);
  const listed = new Set(body.map(({ client }) => client));
  let above = null;

  // Accounting programs list a building as "Customer:Job", under a row for that customer.
  const namesIn = ({ client, site, street }) => {
    if (isVerbatim || !street) return [client, site];
    if (DITTO.test(client)) return ['', site];
    const [, parent, job] = client.match(/^(.+?):(.+)$/) ?? [];
    return listed.has(parent) && !site ? [parent, job.trim()] : [client, site];
  };

  return (cells, line) => {
    const { notes, phone, email } = optionalCells();
    const contact_name = cells.contact || joined(' ', cells.first, cells.last, cells.secondLast);
    const ownersName = owner && (owner.name ?? (cells.site || cells.street));
    const [clientName, siteName] = namesIn(cells);
    const ownName = clientName || ownersName || (listsPeople ? contact_name : '');
    if (ownName) above = { name: ownName, line, cells };
    else if (above) notes.push({ key: 'clientAbove', line: above.line });

    const name = above?.name ?? '';
    const address = addressOf(cells, { names: [name, contact_name, siteName], isVerbatim });
    const site = siteOf(siteName, address, cells);
    const other = {
      position: cells.otherPosition,
      phone: phone(cells.otherPhone),
      email: email(cells.otherEmail),
    };
    const hasOther = Boolean(cells.otherName || other.phone || other.email);
    const client = {
      name,
      contact_name,
      phone: phone(orSpare(cells.phone, cells.sparePhone)),
      email: email(orSpare(cells.email, cells.spareEmail)),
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

  const byId = indexById(clients);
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
