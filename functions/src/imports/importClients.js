import { Filter } from 'firebase-admin/firestore';
import { clientsIn } from '../../../domain/imports/clients/contacts.js';
import { clientKeyOf, siteKeyOf } from '../../../domain/imports/clients/keys.js';
import { BLANK_GUIDE, guidePathOf } from '../../../domain/kinds/guides.js';
import { newRecordFields } from '../../../domain/records/registry.js';
import { chunksOf } from '../../../domain/shared/values.js';
import { created, derivedId, readAll, retryOnContention } from '../shared/firestore.js';

const LATEST_CHANGES = 25;

// A query holds at most 30 alternatives, and 100 conditions in all.
const MATCHES_A_QUERY = 20;

/** The records whose `fields` equal those of any that is `wanted`, and then the latest changed. */
const readCandidates = async (collection, fields, wanted) => {
  const isExactly = (one) =>
    Filter.and(...fields.map((field) => Filter.where(field, '==', one[field])));
  const queries = [
    ...chunksOf(MATCHES_A_QUERY, wanted).map((some) =>
      collection.where(Filter.or(...some.map(isExactly))),
    ),
    collection.orderBy('updated_at', 'desc').limit(LATEST_CHANGES),
  ];
  return (await Promise.all(queries.map(readAll))).flat();
};

/** Makes, in one commit, those of some documents that do not exist. Resolves with their paths. */
const createAbsent = async (db, fieldsByPath) => {
  let refs = [...fieldsByPath.keys()].map((path) => db.doc(path));
  await retryOnContention(async () => {
    if (refs.length === 0) return;
    const batch = db.batch();
    for (const ref of refs) batch.create(ref, created(fieldsByPath.get(ref.path)));
    // They are nearly always all new, so they are read only after a refusal.
    await batch.commit().catch(async (error) => {
      refs = (await db.getAll(...refs)).filter(({ exists }) => !exists).map(({ ref }) => ref);
      throw error;
    });
  });
  return refs.map(({ path }) => path);
};

/**
 * The phone has compared its rows with the whole directory. So this reads only exact matches and
 * the latest changes, which the phone may not have heard. Ids come from names, so two imports at
 * once still make one record.
 */
export const importClients = async ({ db }, rows, actor) => {
  const additions = new Map();
  const add = (path, values, more) =>
    additions.set(path, { ...newRecordFields(path, values, actor), ...more });

  const clients = clientsIn(rows);
  const knownClients = await readCandidates(
    db.collection('clients'),
    ['name'],
    [...clients.values()],
  );
  const placeClient = (key, client) => {
    const known = knownClients.filter((each) => clientKeyOf(each) === key);
    const { id } = known.find(({ name }) => name === client.name) ??
      known[0] ?? { id: derivedId(key) };
    if (known.length === 0) add(`clients/${id}`, client, { contacts: client.contacts });
    return id;
  };
  const clientIds = new Map([...clients].map(([key, client]) => [key, placeClient(key, client)]));
  const clientIdOf = ({ client }) => clientIds.get(clientKeyOf(client));

  const sites = rows.map((row) => row.site && { ...row.site, client_id: clientIdOf(row) });
  const knownSites = await readCandidates(
    db.collection('sites'),
    ['client_id', 'name', 'address'],
    sites.filter(Boolean),
  );
  const siteIdOf = (site) => derivedId(site.client_id, siteKeyOf(site));
  const takenIds = new Set(knownSites.map(siteIdOf));
  const addSite = ({ notes = null, ...site }) => {
    const id = siteIdOf(site);
    if (takenIds.has(id)) return null;
    takenIds.add(id);
    additions.set(guidePathOf(id), { ...BLANK_GUIDE, notes });
    add(`sites/${id}`, site);
    return `sites/${id}`;
  };
  const sitePaths = sites.map((site) => site && addSite(site));

  const made = new Set(await createAbsent(db, additions));
  return rows.map((row, at) =>
    made.has(`clients/${clientIdOf(row)}`) || made.has(sitePaths[at]) ? 'added' : 'present',
  );
};
