import { clientKeyOf, siteKeyOf } from '../../../domain/imports/layouts.js';
import { newRecordFields } from '../../../domain/records/registry.js';
import { groupBy } from '../../../domain/shared/values.js';
import { createIfAbsent, created, derivedId, readAll } from '../shared/firestore.js';

export const importClients = async ({ db }, rows, actor) => {
  const known = new Map(
    (await readAll(db.collection('clients').select('name'))).map((client) => [
      clientKeyOf(client),
      client.id,
    ]),
  );
  const added = new Set();

  // The id comes from the name, so two imports at once still make one record.
  const add = async (row, path, values) => {
    if (await createIfAbsent(db.doc(path), created(newRecordFields(path, values, actor))))
      added.add(row);
  };

  const importClient = async ([key, ownRows]) => {
    const client_id = known.get(key) ?? derivedId(key);
    // A client's details may be on any of its rows. The first to give each one wins.
    const given = ownRows
      .flatMap(({ client }) => Object.entries(client).filter(([, value]) => value))
      .reverse();
    if (!known.has(key)) await add(ownRows[0], `clients/${client_id}`, Object.fromEntries(given));

    const sites = new Set(
      (await readAll(db.collection('sites').where('client_id', '==', client_id))).map(siteKeyOf),
    );
    const missing = ownRows.filter(({ site }) => site && !sites.has(siteKeyOf(site)));
    await Promise.all(
      missing.map((row) =>
        add(row, `sites/${derivedId(client_id, siteKeyOf(row.site))}`, { ...row.site, client_id }),
      ),
    );
  };

  await Promise.all([...groupBy(rows, ({ client }) => clientKeyOf(client))].map(importClient));
  return rows.map((row) => (added.has(row) ? 'added' : 'present'));
};
