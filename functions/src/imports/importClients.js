import { clientsIn } from '../../../domain/imports/clients/contacts.js';
import { clientKeyOf, siteKeyOf } from '../../../domain/imports/clients/keys.js';
import { BLANK_GUIDE, guidePathOf } from '../../../domain/kinds/guides.js';
import { newRecordFields } from '../../../domain/records/registry.js';
import { createIfAbsent, created, derivedId, readAll, whereEqual } from '../shared/firestore.js';

const LATEST_CHANGES = 25;

const latestOf = (collection) =>
  readAll(collection.orderBy('updated_at', 'desc').limit(LATEST_CHANGES));

const findExactly = async (collection, fields) =>
  (await readAll(whereEqual(collection, fields).limit(1)))[0];

/**
 * The phone has compared its rows with the whole directory. So this reads only exact matches and
 * the latest changes, which the phone may not have heard. Ids come from names, so two imports at
 * once still make one record.
 */
export const importClients = async ({ db }, rows, actor) => {
  const [clients, sites] = [db.collection('clients'), db.collection('sites')];
  const [latestClients, latestSites] = await Promise.all([clients, sites].map(latestOf));

  const create = (ref, values, more) =>
    createIfAbsent(ref, created({ ...newRecordFields(ref.path, values, actor), ...more }));

  const addClient = async (key, client) => {
    const found =
      (await findExactly(clients, { name: client.name })) ??
      latestClients.find((latest) => clientKeyOf(latest) === key);
    if (found) return { id: found.id, isAdded: false };
    const ref = clients.doc(derivedId(key));
    return { id: ref.id, isAdded: await create(ref, client, { contacts: client.contacts }) };
  };

  const addSite = async (client_id, { notes = null, ...site }) => {
    const key = siteKeyOf(site);
    const isPresent =
      latestSites.some((latest) => latest.client_id === client_id && siteKeyOf(latest) === key) ||
      (await findExactly(sites, { client_id, name: site.name, address: site.address }));
    if (isPresent) return false;
    const ref = sites.doc(derivedId(client_id, key));
    // First, or an import that was cut off would find the site present and drop its notes.
    await createIfAbsent(db.doc(guidePathOf(ref.id)), created({ ...BLANK_GUIDE, notes }));
    return create(ref, { ...site, client_id });
  };

  const outcomes = new Map(
    [...clientsIn(rows)].map(([key, client]) => [key, addClient(key, client)]),
  );
  return Promise.all(
    rows.map(async ({ client, site }) => {
      const { id, isAdded } = await outcomes.get(clientKeyOf(client));
      const isSiteAdded = site && (await addSite(id, site));
      return isAdded || isSiteAdded ? 'added' : 'present';
    }),
  );
};
